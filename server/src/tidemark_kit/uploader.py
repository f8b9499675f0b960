"""Delivers the buffer to the server, and checks the kit's clock against each acknowledgment."""

import asyncio
import logging
from contextlib import suppress
from random import SystemRandom
from typing import NoReturn

from tidemark_kit.buffer import ReadingBuffer
from tidemark_kit.clock import estimate_boot_time, get_uptime
from tidemark_kit.errors import ConnectionFailedError, TokenRejectedError
from tidemark_kit.ingest_client import IngestClient, open_ingest_client

HEARTBEAT_INTERVAL_SECONDS = 3
RETRY_DELAYS_SECONDS = (0.5, 1, 2, 4, 8, 15)

logger = logging.getLogger(__name__)


class Uploader:
    def __init__(self, buffer: ReadingBuffer, ingest_url: str, token: str) -> None:
        self._buffer = buffer
        self._ingest_url = ingest_url
        self._token = token
        self._readings_buffered = asyncio.Event()

    def notify_readings_buffered(self) -> None:
        self._readings_buffered.set()

    async def upload_with_reconnect(self) -> NoReturn:
        failure_count = 0
        while True:
            try:
                async with open_ingest_client(self._ingest_url, self._token) as client:
                    await upload_next_batch(self._buffer, client)
                    logger.info("Connected to the server")
                    failure_count = 0
                    while True:
                        await self._wait_until_frame_is_due()
                        await upload_next_batch(self._buffer, client)
            # Exiting on a rejected token would lose what the monitor sends until the token is replaced.
            except (ConnectionFailedError, TokenRejectedError) as error:
                delay_seconds = compute_retry_delay(failure_count)
                failure_count += 1
                logger.warning("Buffering readings and reconnecting in %.1f s. %s", delay_seconds, error)
                await asyncio.sleep(delay_seconds)

    async def _wait_until_frame_is_due(self) -> None:
        self._readings_buffered.clear()
        if not self._buffer.get_next_batch().readings:
            with suppress(TimeoutError):
                async with asyncio.timeout(HEARTBEAT_INTERVAL_SECONDS):
                    await self._readings_buffered.wait()


async def upload_next_batch(buffer: ReadingBuffer, client: IngestClient) -> None:
    """Send one frame, which is a heartbeat if no reading is deliverable."""
    batch = buffer.get_next_batch()
    request_uptime = get_uptime()
    server_time = await client.send_frame(batch.readings, batch.oldest_remaining_at)
    previous_boot_time = buffer.get_boot_time()
    boot_time = estimate_boot_time(previous_boot_time, server_time, request_uptime, get_uptime())
    if boot_time is None:
        logger.warning("The server's response was too slow to check the clock. Readings stay buffered")
    elif boot_time != previous_boot_time:
        buffer.set_boot_time(boot_time)
    buffer.delete_batch(batch)


def compute_retry_delay(failure_count: int) -> float:
    """The jitter spreads the reconnections of many kits after a server restart."""
    max_delay_seconds = RETRY_DELAYS_SECONDS[min(failure_count, len(RETRY_DELAYS_SECONDS) - 1)]
    return SystemRandom().uniform(max_delay_seconds / 2, max_delay_seconds)
