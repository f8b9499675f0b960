"""Parses HL7 v2 messages and their fields, and builds acknowledgments."""

import re
from datetime import datetime
from functools import lru_cache
from typing import NamedTuple

import hl7

from tidemark_kit.errors import MalformedMessageError
from tidemark_kit.mllp import MAX_MESSAGE_BYTES

# Every field that the kit reads is ASCII, and Latin-1 accepts any byte in the other fields.
ENCODING = "latin-1"
DELIMITER_COUNT = 5
HEADER_PATTERN = re.compile(rb"MSH([!-/:-@\[-`{-~]{%d})" % DELIMITER_COUNT)
EMPTY_HEADER = rb"MSH|^~\&|||||||||P|2.6"
# Mindray writes milliseconds with no decimal point.
TIME_PATTERN = re.compile(
    r"([12]\d{7})(\d{4})(?:([0-5]\d)(?:\.?(\d{1,6}))?)?([+-](?:0\d|1[0-4])[0-5]\d)?", re.ASCII
)


class Segment(NamedTuple):
    """`fields` is in upper case, and indexed by field number."""

    name: str
    fields: list[str]
    component_separator: str


def parse_message(payload: bytes) -> list[Segment]:
    """Split into fields only. `hl7.parse` builds an object for every component, which dominates decoding."""
    if len(payload) > MAX_MESSAGE_BYTES:
        raise MalformedMessageError(f"the message exceeds the limit of {MAX_MESSAGE_BYTES} bytes")
    delimiters = _find_delimiters(payload)
    if delimiters is None:
        raise MalformedMessageError("the message does not begin with a valid MSH segment")
    field, component, repetition, _escape, subcomponent = list(delimiters)
    # Repetitions and subcomponents are read as components.
    separator_table = bytes.maketrans(f"{repetition}{subcomponent}".encode(), component.encode() * 2)
    lines = payload.strip().upper().translate(separator_table).splitlines()
    rows = [line.strip().decode(ENCODING).split(field) for line in lines]
    # MSH-1 is the field separator itself.
    rows[0].insert(1, field)
    return [Segment(fields[0].rstrip(), fields, component) for fields in rows]


def build_acknowledgment(payload: bytes, code: str) -> bytes:
    """Read only the header of `payload`, so that the refusal of a message also carries its MSH-10."""
    header = re.split(rb"[\r\n]", payload.lstrip(), maxsplit=1)[0]
    if len(header) > MAX_MESSAGE_BYTES or _find_delimiters(header) is None:
        header = EMPTY_HEADER
    return str(hl7.parse(header, encoding=ENCODING).create_ack(code)).encode(ENCODING)


def list_components(segment: Segment, field_number: int) -> list[str]:
    """Return the components of every repetition of a field. An absent field is `[""]`."""
    _, fields, separator = segment
    return list(map(str.strip, fields[field_number].split(separator))) if field_number < len(fields) else [""]


def get_field(segment: Segment, field_number: int) -> str:
    """Return the first component of a field."""
    _, fields, separator = segment
    return fields[field_number].partition(separator)[0].strip() if field_number < len(fields) else ""


def parse_time(segment: Segment, field_number: int) -> datetime | None:
    """Return None for an empty field, and a naive time for one with no offset."""
    text = get_field(segment, field_number)
    try:
        return _parse_time_text(text) if text else None
    except ValueError:
        raise MalformedMessageError(
            f"{segment.name}-{field_number} is not a time in the format YYYYMMDDHHMM[SS][+ZZZZ]"
        ) from None


# The observations of one message mostly share their time.
@lru_cache(maxsize=16)
def _parse_time_text(text: str) -> datetime:
    match = TIME_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError("text does not match TIME_PATTERN")
    date, hour_and_minute, second, fraction, offset = match.groups("")
    return datetime.fromisoformat(f"{date}T{hour_and_minute}{second or '00'}.{fraction or 0}{offset}")


def _find_delimiters(payload: bytes) -> str | None:
    match = HEADER_PATTERN.match(payload.lstrip())
    return match[1].decode(ENCODING) if match and len(set(match[1])) == DELIMITER_COUNT else None
