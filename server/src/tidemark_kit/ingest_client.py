"""The client of the server's ingest socket."""

import asyncio
import json
from collections.abc import AsyncIterator, Iterator, Sequence
from contextlib import asynccontextmanager, contextmanager
from datetime import datetime

from websockets.asyncio.client import ClientConnection, connect
from websockets.exceptions import ConnectionClosed, WebSocketException

from tidemark_kit.errors import ConnectionFailedError, TokenRejectedError
from tidemark_kit.ingest_url import is_loopback_url
from tidemark_kit.readings import Reading, format_time, serialize_reading

ACKNOWLEDGMENT_TIMEOUT_SECONDS = 30
UNAUTHENTICATED_CLOSE_CODE = 4401


class IngestClient:
    """Sends one frame at a time. Its methods raise `ConnectionFailedError` or `TokenRejectedError`."""

    def __init__(self, connection: ClientConnection) -> None:
        self._connection = connection
        self._sequence_number = 0

    async def send_frame(
        self, readings: Sequence[Reading], oldest_buffered_at: datetime | None = None
    ) -> datetime:
        """Return the server's time from the acknowledgment. An empty frame is a heartbeat.

        `oldest_buffered_at` is the time of the oldest reading that remains unsent after this frame.
        """
        self._sequence_number += 1
        message = json.dumps(
            {
                "sequenceNumber": self._sequence_number,
                "readings": [serialize_reading(reading) for reading in readings],
                "oldestBufferedAt": format_time(oldest_buffered_at) if oldest_buffered_at else None,
            }
        )
        with _translate_errors("The connection to the server was lost"):
            async with asyncio.timeout(ACKNOWLEDGMENT_TIMEOUT_SECONDS):
                await self._connection.send(message)
                return self._parse_acknowledgment(await self._connection.recv())

    def _parse_acknowledgment(self, message: str | bytes) -> datetime:
        try:
            acknowledgment = json.loads(message)
            ack_sequence_number = acknowledgment["ackSequenceNumber"]
            server_time = datetime.fromisoformat(acknowledgment["serverTime"])
        except (KeyError, TypeError, ValueError):
            raise ConnectionFailedError("The server's response is not an acknowledgment.") from None
        if ack_sequence_number != self._sequence_number:
            raise ConnectionFailedError(
                f"{ack_sequence_number=} does not match sequence_number={self._sequence_number}"
            )
        return server_time


@asynccontextmanager
async def open_ingest_client(ingest_url: str, token: str) -> AsyncIterator[IngestClient]:
    """Connect and send `token`. The server reports a wrong token when the first frame is sent."""
    with _translate_errors(f"Cannot connect to {ingest_url}"):
        # A proxy would carry unencrypted loopback traffic to another host.
        connection = await connect(ingest_url, proxy=None if is_loopback_url(ingest_url) else True)
        await connection.send(json.dumps({"token": token}))
    try:
        yield IngestClient(connection)
    finally:
        await connection.close()


@contextmanager
def _translate_errors(summary: str) -> Iterator[None]:
    try:
        yield
    except (OSError, WebSocketException) as error:
        close_frame = error.rcvd if isinstance(error, ConnectionClosed) else None
        if close_frame is not None and close_frame.code == UNAUTHENTICATED_CLOSE_CODE:
            raise TokenRejectedError("The server rejected the kit id or token.") from error
        raise ConnectionFailedError(f"{summary}: {str(error) or type(error).__name__}") from error
