"""Streams a recording to the ingest socket at a multiple of real time."""

import asyncio
import time
from bisect import bisect_right
from collections.abc import AsyncIterator, Sequence
from datetime import UTC, datetime, timedelta

from tqdm import tqdm

from tidemark_kit.errors import KitError
from tidemark_kit.ingest_client import open_ingest_client
from tidemark_kit.readings import Reading, pack_frames
from tidemark_kit.recording import generate_readings
from tidemark_kit.recording_file import RecordingRow


async def replay_recording(
    rows: Sequence[RecordingRow], ingest_url: str, token: str, start: datetime | None, speed: float
) -> int:
    """Return the number of readings sent. `start` defaults to the server's current time."""
    local_time = datetime.now(UTC)
    if not any(generate_readings(rows, local_time)):
        raise KitError("The file has no readings.")
    duration = timedelta(seconds=rows[-1].elapsed_seconds)
    check_no_future_times(start or local_time, duration, speed, local_time)

    async with open_ingest_client(ingest_url, token) as client:
        server_time = await client.send_frame([])
        start = start or server_time
        # The server discards future readings by its own clock, which can be behind the local one.
        check_no_future_times(start, duration, speed, server_time)
        readings = list(generate_readings(rows, start))
        with tqdm(total=len(readings), unit=" readings", desc="Replaying") as progress_bar:
            async for frame in generate_due_frames(readings, start, speed):
                await client.send_frame(frame)
                progress_bar.update(len(frame))
    return len(readings)


def check_no_future_times(start: datetime, duration: timedelta, speed: float, now: datetime) -> None:
    """Above real time the last reading leads the clock the most; otherwise the first does."""
    latest_start = now - (duration - duration / max(speed, 1))
    if start > latest_start:
        suggestion = latest_start.astimezone(start.tzinfo).isoformat(timespec="seconds")
        raise KitError(
            f"This replay would send times in the future. At --speed {speed:g}, "
            f"use --start {suggestion} or earlier."
        )


async def generate_due_frames(
    readings: Sequence[Reading], start: datetime, speed: float
) -> AsyncIterator[list[Reading]]:
    """Yield each reading when it is due, together with those that became due during the last send."""
    origin = time.monotonic()
    due_times = [origin + (reading.measured_at - start).total_seconds() / speed for reading in readings]
    sent_count = 0
    while sent_count < len(readings):
        await asyncio.sleep(due_times[sent_count] - time.monotonic())
        due_count = bisect_right(due_times, time.monotonic())
        for frame in pack_frames(readings[sent_count:due_count]):
            yield frame
        sent_count = due_count
