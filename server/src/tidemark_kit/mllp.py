"""MLLP framing: a start byte, one HL7 message, an end byte and a carriage return.

The reader in `hl7.mllp` joins a truncated frame to the next one, which would turn a truncated 98 into a 9.
"""

import logging
import re

START_BYTE = b"\x0b"
END_BYTE = b"\x1c"
DELIMITER_PATTERN = re.compile(b"([" + START_BYTE + END_BYTE + b"])")
PADDING_BYTES = b"\r\n\t \x00"
MAX_MESSAGE_BYTES = 1_000_000

logger = logging.getLogger(__name__)


def encode_frame(payload: bytes) -> bytes:
    return START_BYTE + payload + END_BYTE + b"\r"


class FrameReader:
    """Reassembles the frames of one byte stream."""

    def __init__(self) -> None:
        self._payload: bytearray | None = None
        self._has_reported_unframed_bytes = False

    def read_payloads(self, data: bytes) -> list[bytes]:
        """Return the payloads that `data` completes.

        An oversized payload is truncated to `MAX_MESSAGE_BYTES + 1`, which bounds memory and still
        exceeds the parser's limit.
        """
        payloads = []
        for part in DELIMITER_PATTERN.split(data):
            if part == START_BYTE:
                self.discard_incomplete_frame()
                self._payload = bytearray()
            elif self._payload is None:
                self._report_unframed_bytes(part)
            elif part == END_BYTE:
                payloads.append(bytes(self._payload))
                self._payload = None
            else:
                self._payload += part[: MAX_MESSAGE_BYTES + 1 - len(self._payload)]
        return payloads

    def discard_incomplete_frame(self) -> None:
        if self._payload:
            logger.warning("Discarded a frame with no end byte: byte_count=%d", len(self._payload))
        self._payload = None

    def _report_unframed_bytes(self, data: bytes) -> None:
        if data.strip(PADDING_BYTES) and not self._has_reported_unframed_bytes:
            self._has_reported_unframed_bytes = True
            logger.warning("Discarding bytes outside MLLP frames")
