"""Buffers the readings of each message from the monitor, and builds its acknowledgment."""

import logging
import sqlite3
from collections.abc import Callable
from datetime import datetime

from tidemark_kit.buffer import ReadingBuffer, UptimeReading
from tidemark_kit.clock import compute_age_seconds
from tidemark_kit.decoder import decode_message
from tidemark_kit.errors import MalformedMessageError
from tidemark_kit.held_readings import mark_held_readings
from tidemark_kit.hl7_message import build_acknowledgment
from tidemark_kit.readings import Reading

# Some monitors write MSH-7 a few seconds before the observation's time, or without seconds.
MAX_LEAD_SECONDS = 60

logger = logging.getLogger(__name__)


class MessageReceiver:
    def __init__(self, buffer: ReadingBuffer, on_readings_buffered: Callable[[], None]) -> None:
        self._buffer = buffer
        self._on_readings_buffered = on_readings_buffered
        self._logged_warnings: set[str] = set()

    def receive_message(self, payload: bytes, receipt_uptime: float) -> bytes:
        """Return the acknowledgment, which is AA only after the readings are on disk."""
        try:
            self._buffer_readings(payload, receipt_uptime)
        except MalformedMessageError as error:
            logger.warning("Refused a message: %s", error)
            return build_acknowledgment(payload, "AR")
        except sqlite3.Error as error:
            logger.error("Cannot write to the buffer: %s", error)
            return build_acknowledgment(payload, "AE")
        return build_acknowledgment(payload, "AA")

    def _buffer_readings(self, payload: bytes, receipt_uptime: float) -> None:
        message = decode_message(payload)
        # A wrong monitor setting repeats its warning in every message.
        for warning in set(message.warnings) - self._logged_warnings:
            self._logged_warnings.add(warning)
            logger.warning("Check the monitor's settings: %s", warning)
        if message.readings:
            readings, fingerprints = mark_held_readings(message.readings, self._buffer.get_fingerprints())
            self._buffer.add_readings(
                [_convert_to_uptime(reading, message.sent_at, receipt_uptime) for reading in readings],
                fingerprints,
            )
            self._on_readings_buffered()


def _convert_to_uptime(reading: Reading, sent_at: datetime, receipt_uptime: float) -> UptimeReading:
    age_seconds = compute_age_seconds(reading.measured_at, sent_at)
    # A time well after MSH-7 was recorded before the monitor's clock was set back, so the value is old.
    is_held = reading.held or age_seconds < -MAX_LEAD_SECONDS
    return UptimeReading(receipt_uptime - max(age_seconds, 0), reading.kind, reading.value, is_held)
