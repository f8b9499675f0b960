"""Parses HL7 v2 messages and their fields, and builds acknowledgments."""

import re
from datetime import datetime
from typing import NamedTuple

import hl7

from tidemark_kit.errors import MalformedMessageError
from tidemark_kit.mllp import MAX_MESSAGE_BYTES

# Every field that the kit reads is ASCII, and Latin-1 accepts any byte in the other fields.
ENCODING = "latin-1"
DELIMITER_COUNT = 5
HEADER_PATTERN = re.compile(rb"MSH([!-/:-@\[-`{-~]{%d})" % DELIMITER_COUNT)
EMPTY_HEADER = rb"MSH|^~\&|||||||||P|2.6"
TIME_PATTERN = re.compile(r"[12]\d{11}([0-5]\d(\.\d{1,6})?)?([+-](0\d|1[0-4])[0-5]\d)?", re.ASCII)
# Mindray writes milliseconds with no decimal point.
UNSEPARATED_FRACTION_PATTERN = re.compile(r"^(\d{14})(?=\d)")


class Segment(NamedTuple):
    """`fields` is indexed by field number. `component_separator` also matches between repetitions."""

    fields: list[str]
    component_separator: re.Pattern[str]


def parse_message(payload: bytes) -> list[Segment]:
    """Split into fields only. `hl7.parse` builds an object for every component, which dominates decoding."""
    if len(payload) > MAX_MESSAGE_BYTES:
        raise MalformedMessageError(f"the message exceeds the limit of {MAX_MESSAGE_BYTES} bytes")
    delimiters = _find_delimiters(payload)
    if delimiters is None:
        raise MalformedMessageError("the message does not begin with a valid MSH segment")
    field, component, repetition, _escape, subcomponent = list(delimiters)
    component_separator = re.compile(f"[{re.escape(component + repetition + subcomponent)}]")
    return [
        Segment(_split_fields(line.strip().decode(ENCODING), field), component_separator)
        for line in payload.lstrip().splitlines()
    ]


def build_acknowledgment(payload: bytes, code: str) -> bytes:
    """Read only the header of `payload`, so that the refusal of a message also carries its MSH-10."""
    header = re.split(rb"[\r\n]", payload.lstrip(), maxsplit=1)[0]
    if len(header) > MAX_MESSAGE_BYTES or _find_delimiters(header) is None:
        header = EMPTY_HEADER
    return str(hl7.parse(header, encoding=ENCODING).create_ack(code)).encode(ENCODING)


def list_components(segment: Segment, field_number: int) -> list[str]:
    """Return the components of every repetition of a field, in upper case. An absent field is `[""]`."""
    text = segment.fields[field_number] if field_number < len(segment.fields) else ""
    return [part.strip() for part in segment.component_separator.split(text.upper())]


def get_field(segment: Segment, field_number: int) -> str:
    """Return the first component of a field. Field 0 is the segment's name."""
    return list_components(segment, field_number)[0]


def parse_time(segment: Segment, field_number: int) -> datetime | None:
    """Return None for an empty field, and a naive time for one with no offset."""
    text = UNSEPARATED_FRACTION_PATTERN.sub(r"\1.", get_field(segment, field_number))
    try:
        # `parse_datetime` ignores trailing text, so it reads 2027-03-05 as January 1.
        if text and not TIME_PATTERN.fullmatch(text):
            raise ValueError
        time: datetime | None = hl7.parse_datetime(text)
    except ValueError:
        raise MalformedMessageError(
            f"{get_field(segment, 0)}-{field_number} is not a time in the format YYYYMMDDHHMM[SS][+ZZZZ]"
        ) from None
    return time


def _find_delimiters(payload: bytes) -> str | None:
    match = HEADER_PATTERN.match(payload.lstrip())
    return match[1].decode(ENCODING) if match and len(set(match[1])) == DELIMITER_COUNT else None


def _split_fields(line: str, separator: str) -> list[str]:
    # MSH-1 is the field separator itself.
    return ["MSH", separator, *line[4:].split(separator)] if line.startswith("MSH") else line.split(separator)
