"""Tokenizes patients and search text. A patient matches when each search term is a prefix of a token."""

import calendar
import re
import unicodedata
from datetime import date
from itertools import accumulate

MAX_TOKEN_LENGTH = 40
# A North American number with its area code, without it, and its last four digits.
PHONE_SUFFIX_LENGTHS = (10, 7, 4)

# Unicode has no decomposition for these letters, and classifies the last two apostrophes as letters.
LETTER_REPLACEMENTS = str.maketrans(
    {"ø": "o", "ł": "l", "đ": "d", "æ": "ae", "œ": "oe", "\u0131": "i", "\u02bb": "'", "\u02bc": "'"}
)
ALPHANUMERIC_RUN = re.compile(r"[^\W_]+")
MONTH_NUMBERS = {
    name.lower()[:length]: number
    for number, name in enumerate(calendar.month_name[1:], start=1)
    for length in (3, 4, None)
}
DATE_PATTERNS = (
    re.compile(r"\b(?P<year>(19|20)\d\d)[/.-](?P<month>\d\d?)[/.-](?P<day>\d\d?)\b"),
    re.compile(rf"\b(?P<month>{'|'.join(MONTH_NUMBERS)})\.? (?P<day>\d\d?),? (?P<year>\d{{4}})\b"),
    re.compile(r"\b(?P<month>\d\d?)[/. -](?P<day>\d\d?)([/. -](?P<year>\d{1,4}))?\b"),
)


def list_patient_tokens(name: str, dob: date, phone: str) -> set[str]:
    tokens = {f"{dob:%m%d%Y}", f"{dob:%m%d%y}", f"{dob:%Y%m%d}", *_list_name_tokens(name)}
    if digit_groups := re.findall(r"\d+", phone):
        digits = "".join(digit_groups)
        tokens |= _join_suffixes(digit_groups)
        tokens |= {digits[-length:] for length in PHONE_SUFFIX_LENGTHS} | {f"1{digits[-10:]}"}
    return {token[:MAX_TOKEN_LENGTH] for token in tokens}


def list_name_prefixes(name: str) -> set[str]:
    return {prefix for token in _list_name_tokens(name) for prefix in accumulate(token[:MAX_TOKEN_LENGTH])}


def list_search_terms(text: str) -> set[str]:
    text = _normalize_text(text)
    for pattern in DATE_PATTERNS:
        text = pattern.sub(_format_date_term, text)
    return {term[:MAX_TOKEN_LENGTH] for term in ALPHANUMERIC_RUN.findall(text)}


def is_same_name(first_name: str, second_name: str) -> bool:
    """Compare without case, accents, punctuation or word order."""
    first_parts = ALPHANUMERIC_RUN.findall(_normalize_text(first_name))
    second_parts = ALPHANUMERIC_RUN.findall(_normalize_text(second_name))
    return sorted(first_parts) == sorted(second_parts) or "".join(first_parts) == "".join(second_parts)


def _list_name_tokens(name: str) -> set[str]:
    words = _normalize_text(name).split()
    return {token for word in words for token in _join_suffixes(ALPHANUMERIC_RUN.findall(word))}


def _normalize_text(text: str) -> str:
    decomposed = unicodedata.normalize("NFKD", text).casefold().translate(LETTER_REPLACEMENTS)
    return " ".join("".join(item for item in decomposed if not unicodedata.combining(item)).split())


def _join_suffixes(parts: list[str]) -> set[str]:
    """Return "obrien" and "brien" for the parts of "o'brien"."""
    return {"".join(parts[index:]) for index in range(len(parts))}


def _format_date_term(match: re.Match[str]) -> str:
    month = MONTH_NUMBERS.get(match["month"]) or int(match["month"])
    return f"{month:02}{int(match['day']):02}{match['year'] or ''}"
