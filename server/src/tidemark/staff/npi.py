"""National Provider Identifiers."""

from tidemark.core.identifiers import parse_digits

# An NPI's check digit also covers this prefix, which stands for US health care.
ISSUER_PREFIX = "80840"


def compute_npi_check_digit(base_digits: str) -> str:
    """Return the Luhn check digit for an NPI's first nine digits."""
    total = 0
    for index, digit in enumerate(reversed(ISSUER_PREFIX + base_digits)):
        product = int(digit) * (2 if index % 2 == 0 else 1)
        total += product // 10 + product % 10
    return str(-total % 10)


def normalize_npi(text: str) -> str:
    """Return the ten digits. Empty text clears the NPI."""
    if not text:
        return ""
    digits = parse_digits(text, digit_count=10)
    if digits[-1] != compute_npi_check_digit(digits[:-1]):
        raise ValueError("npi has an incorrect check digit")
    return digits
