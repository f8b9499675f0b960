import re

SEPARATORS = re.compile(r"[\s.\u2010-\u2015-]")


def parse_digits(text: str, digit_count: int) -> str:
    """Return the digits of an identifier that was typed with or without separators."""
    digits = SEPARATORS.sub("", text)
    if not (digits.isascii() and digits.isdigit() and len(digits) == digit_count):
        raise ValueError(f"text must have {digit_count} digits")
    return digits
