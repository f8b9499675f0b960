"""Runs the monitor listener and the uploader on one buffer."""

import asyncio
import logging
import signal
from contextlib import closing, suppress

from tidemark_kit.buffer import ReadingBuffer
from tidemark_kit.monitor_listener import ListenerConfig, start_monitor_listener
from tidemark_kit.receiver import MessageReceiver
from tidemark_kit.uploader import Uploader

logger = logging.getLogger(__name__)


async def run_service(buffer: ReadingBuffer, config: ListenerConfig, ingest_url: str, token: str) -> None:
    """Return on SIGTERM or SIGINT."""
    if reading_count := buffer.count_undeliverable_readings():
        logger.warning(
            "reading_count=%d from an earlier boot will not be charted: the kit never reached the server "
            "during that boot, so their times are unknown. They stay in the buffer",
            reading_count,
        )
    uploader = Uploader(buffer, ingest_url, token)
    receiver = MessageReceiver(buffer, uploader.notify_readings_buffered)
    with closing(await start_monitor_listener(config, receiver)), suppress(asyncio.CancelledError):
        upload_task = asyncio.create_task(uploader.upload_with_reconnect())
        asyncio.get_running_loop().add_signal_handler(signal.SIGTERM, upload_task.cancel)
        await upload_task
