"""Decodes a capture: a file of HL7 messages, MLLP-framed or plain."""

import logging
from collections.abc import Iterator
from datetime import tzinfo
from itertools import pairwise
from pathlib import Path

from tidemark_kit.decoder import decode_message
from tidemark_kit.errors import KitError, MalformedMessageError
from tidemark_kit.held_readings import Fingerprints, mark_held_readings
from tidemark_kit.hl7_message import HEADER_PATTERN
from tidemark_kit.mllp import START_BYTE, FrameReader
from tidemark_kit.readings import Reading

MAX_FILE_MEGABYTES = 100

logger = logging.getLogger(__name__)


def decode_capture(path: Path, timezone: tzinfo) -> Iterator[Reading]:
    """Yield readings at the monitor's own times. `timezone` applies to a time with no offset."""
    fingerprints: Fingerprints = {}
    has_valid_message = False
    for message_number, payload in enumerate(_read_payloads(path), start=1):
        try:
            message = decode_message(payload)
        except MalformedMessageError as error:
            logger.warning("Message %d: refused: %s", message_number, error)
            continue
        has_valid_message = True
        for warning in message.warnings:
            logger.warning("Message %d: %s", message_number, warning)
        readings, fingerprints = mark_held_readings(message.readings, fingerprints)
        for measured_at, kind, value, held in readings:
            aware_time = measured_at if measured_at.tzinfo else measured_at.replace(tzinfo=timezone)
            yield Reading(aware_time, kind, value, held)
    if not has_valid_message:
        raise KitError("The file has no valid HL7 v2 message. Expected ASCII or UTF-8 text with MSH|^~\\&.")


def _read_payloads(path: Path) -> list[bytes]:
    if path.stat().st_size > MAX_FILE_MEGABYTES * 1_000_000:
        raise KitError(f"The file is larger than the limit of {MAX_FILE_MEGABYTES} MB.")
    data = path.read_bytes()
    if START_BYTE in data:
        frame_reader = FrameReader()
        payloads = frame_reader.read_payloads(data)
        frame_reader.discard_incomplete_frame()
        return payloads
    offsets = [header.start() for header in HEADER_PATTERN.finditer(data)]
    return [data[start:end] for start, end in pairwise([*offsets, len(data)])]
