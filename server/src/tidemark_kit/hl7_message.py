"""Parses HL7 v2 messages and their fields, and builds acknowledgments."""

import re
from collections.abc import Callable
from datetime import datetime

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


def parse_message(payload: bytes, segment_filter: Callable[[bytes], object] = bool) -> hl7.Message:
    """Parse the header and the segments that pass `segment_filter`."""
    if len(payload) > MAX_MESSAGE_BYTES:
        raise MalformedMessageError(f"the message exceeds the limit of {MAX_MESSAGE_BYTES} bytes")
    match = HEADER_PATTERN.match(payload.lstrip())
    if match is None or len(set(match[1])) != DELIMITER_COUNT:
        raise MalformedMessageError("the message does not begin with a valid MSH segment")
    header, *segments = (line.strip() for line in payload.lstrip().splitlines())
    return hl7.parse(b"\r".join([header, *filter(segment_filter, segments)]), encoding=ENCODING)


def build_acknowledgment(payload: bytes, code: str) -> bytes:
    """Read only the header of `payload`, so that the refusal of a message also carries its MSH-10."""
    try:
        header = parse_message(re.split(rb"[\r\n]", payload.lstrip(), maxsplit=1)[0])
    except MalformedMessageError:
        header = parse_message(EMPTY_HEADER)
    return str(header.create_ack(code)).encode(ENCODING)


def list_components(segment: hl7.Segment, field_number: int) -> list[str]:
    """Return the components of every repetition of a field, in upper case. An absent field is `[""]`."""
    text = str(segment[field_number]) if field_number < len(segment) else ""
    return [part.strip().upper() for part in re.split(f"[{re.escape(segment.separators)}]", text)]


def get_field(segment: hl7.Segment, field_number: int) -> str:
    """Return the first component of a field. Field 0 is the segment's name."""
    return list_components(segment, field_number)[0]


def parse_time(segment: hl7.Segment, field_number: int) -> datetime | None:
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
