import asyncio
import json
from datetime import datetime

import pytest
from websockets.asyncio.server import serve

from tests.support.live_server import TIMEOUT_SECONDS
from tests.support.times import build_time
from tidemark_kit import uploader
from tidemark_kit.buffer import UptimeReading

SERVER_TIME = build_time("10:00")
CURRENT_UPTIME = 600


@pytest.fixture
def buffer(open_kit_buffer, monkeypatch):
    """Uptime 0 is 09:50 by the server's clock."""
    monkeypatch.setattr(uploader, "get_uptime", lambda: CURRENT_UPTIME)
    monkeypatch.setattr(uploader, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    monkeypatch.setattr(uploader, "RETRY_DELAYS_SECONDS", [0.01])
    with open_kit_buffer() as buffer:
        yield buffer


async def collect_frames(buffer, frame_count, close_codes=None):
    """Return the first frames that a server receives. `close_codes` maps a frame's index to a refusal."""
    frames = []
    is_complete = asyncio.Event()

    async def handle_connection(connection):
        await connection.recv()
        async for message in connection:
            close_code = (close_codes or {}).get(len(frames))
            frames.append(json.loads(message))
            if len(frames) == frame_count:
                is_complete.set()
            elif close_code:
                await connection.close(close_code)
            else:
                response = {"ackSequenceNumber": frames[-1]["sequenceNumber"], "serverTime": SERVER_TIME}
                await connection.send(json.dumps(response))

    async with serve(handle_connection, "127.0.0.1", 0) as server, asyncio.TaskGroup() as tasks:
        url = f"ws://127.0.0.1:{server.sockets[0].getsockname()[1]}"
        upload_task = tasks.create_task(uploader.Uploader(buffer, url, "token").upload_with_reconnect())
        await asyncio.wait_for(is_complete.wait(), TIMEOUT_SECONDS)
        upload_task.cancel()
    return frames


def list_times(frames):
    return [[reading["measuredAt"] for reading in frame["readings"]] for frame in frames]


def test_idle_kit_sends_heartbeats(buffer):
    frames = asyncio.run(collect_frames(buffer, 3))

    assert frames[2] == {"sequenceNumber": 3, "readings": [], "oldestBufferedAt": None}


def test_reading_is_sent_once_in_server_time(buffer):
    buffer.add_readings([UptimeReading(60, "hr", 80)], {})

    assert list_times(asyncio.run(collect_frames(buffer, 3))) == [[], [build_time("09:51")], []]


@pytest.mark.parametrize("close_code", [1013, 4401], ids=["server unavailable", "token rejected"])
def test_unacknowledged_reading_is_sent_again(buffer, close_code):
    buffer.add_readings([UptimeReading(60, "hr", 80)], {})

    frames = asyncio.run(collect_frames(buffer, 4, close_codes={1: close_code}))

    assert list_times(frames) == [[], [build_time("09:51")], [build_time("09:51")], []]


def test_each_frame_reports_the_oldest_reading_left_in_the_buffer(buffer):
    buffer.set_boot_time(datetime.fromisoformat(build_time("09:50")).timestamp())
    buffer.add_readings([UptimeReading(uptime, "hr", 80) for uptime in range(60, 260)], {})

    frames = asyncio.run(collect_frames(buffer, 2))

    assert [frame["oldestBufferedAt"] for frame in frames] == [build_time("09:51"), None]


@pytest.mark.parametrize(
    ("failure_count", "minimum", "maximum"), [(0, 0.25, 0.5), (3, 2, 4), (9999, 7.5, 15)]
)
def test_retry_delay_grows_to_a_limit(failure_count, minimum, maximum):
    assert minimum <= uploader.compute_retry_delay(failure_count) <= maximum
