"""Kits that run in the development process and stream through the real ingest socket."""

import asyncio
import logging
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import Literal

from dev.fakes.vitals_script import VitalsScript
from tidemark.core.clock import floor_to_second, get_current_time
from tidemark.core.errors import NotFoundError
from tidemark.core.schemas import ApiModel, Instant
from tidemark.kits.schemas import KitId
from tidemark_kit.errors import ConnectionFailedError, TokenRejectedError
from tidemark_kit.ingest_client import IngestClient, open_ingest_client
from tidemark_kit.ingest_url import build_ingest_url
from tidemark_kit.readings import Reading, pack_frames

Fault = Literal["held", "late", "implausible"]

FAULT_INTERVALS_SECONDS: dict[Fault, int] = {"late": 47, "implausible": 71}
LATE_READING_DELAY_SECONDS = 360
RECONNECT_DELAY_SECONDS = 0.5
# Backfill is downsampled, so that hours of it take seconds. The step divides the cuff interval.
BACKFILL_STEP_SECONDS = 15
MAX_BACKFILL_SECONDS = 24 * 60 * 60

logger = logging.getLogger(__name__)


class FakeKitConfig(ApiModel):
    kit_id: KitId
    token: str
    started_at: Instant | None = None


class FakeKit:
    def __init__(self, server_url: str, config: FakeKitConfig) -> None:
        self.kit_id = config.kit_id
        self._ingest_url = build_ingest_url(server_url, config.kit_id, allow_unencrypted=True)
        self._token = config.token
        self._script = VitalsScript(floor_to_second(config.started_at or get_current_time()))
        self._first_unsent_second = 0

    async def send_backfill(self) -> None:
        async with open_ingest_client(self._ingest_url, self._token) as client:
            await self._send_due_readings(client)

    async def send_fault(self, fault: Fault) -> None:
        async with open_ingest_client(self._ingest_url, self._token) as client:
            await client.send_frame(self._build_fault(fault, get_current_time()))

    async def stream_readings(self) -> None:
        """Send one frame a second, and reconnect after a failure, until the token is rejected."""
        while True:
            try:
                async with open_ingest_client(self._ingest_url, self._token) as client:
                    while True:
                        await self._send_due_readings(client)
                        await asyncio.sleep(1 - get_current_time().microsecond / 1_000_000)
            except ConnectionFailedError:
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            except TokenRejectedError:
                logger.warning("The fake kit with kit_id=%s stopped: its token was rejected", self.kit_id)
                return

    async def _send_due_readings(self, client: IngestClient) -> None:
        now = get_current_time()
        frames = list(pack_frames(self._generate_due_readings(now)))
        oldest_times = [min(reading.measured_at for reading in frame) for frame in frames]
        for sent_count, frame in enumerate(frames, start=1):
            await client.send_frame(frame, min(oldest_times[sent_count:], default=None))
        self._first_unsent_second = max(0, self._get_elapsed_seconds(now) + 1)

    def _generate_due_readings(self, now: datetime) -> Iterator[Reading]:
        current_second = self._get_elapsed_seconds(now)
        first_second = max(self._first_unsent_second, current_second - MAX_BACKFILL_SECONDS)
        for second in range(first_second, current_second + 1):
            if second == current_second or second % BACKFILL_STEP_SECONDS == 0:
                yield from self._script.build_readings(second)
        for fault, interval_seconds in FAULT_INTERVALS_SECONDS.items():
            if current_second > 0 and current_second % interval_seconds == 0:
                yield from self._build_fault(fault, now)

    def _build_fault(self, fault: Fault, now: datetime) -> list[Reading]:
        match fault:
            case "held":
                return [Reading(now, "sbp", 180, held=True), Reading(now, "dbp", 110, held=True)]
            case "late":
                second = max(0, self._get_elapsed_seconds(now) - LATE_READING_DELAY_SECONDS)
                return [reading for reading in self._script.build_readings(second) if reading.kind == "hr"]
            case "implausible":
                # A detached probe measures the room.
                return [Reading(now, "temp", 22.4)]

    def _get_elapsed_seconds(self, now: datetime) -> int:
        return (now - self._script.started_at) // timedelta(seconds=1)


class FakeKitRegistry:
    """The running fake kits. Every method must run on the event loop."""

    def __init__(self, server_url: str) -> None:
        self.server_url = server_url
        self._kits: dict[str, FakeKit] = {}
        self._tasks: dict[str, asyncio.Task[None]] = {}

    def get_kit(self, kit_id: str) -> FakeKit:
        if kit_id not in self._kits:
            raise NotFoundError(FakeKit.__name__, kit_id)
        return self._kits[kit_id]

    def start_kit(self, kit: FakeKit) -> None:
        """Start streaming, replacing a running kit that has the same id."""
        if kit.kit_id in self._tasks:
            self._tasks[kit.kit_id].cancel()
        self._kits[kit.kit_id] = kit
        self._tasks[kit.kit_id] = asyncio.create_task(kit.stream_readings())

    async def stop_kit(self, kit_id: str) -> None:
        if self._kits.pop(kit_id, None) is not None:
            task = self._tasks.pop(kit_id)
            task.cancel()
            await asyncio.wait([task])

    async def stop_all_kits(self) -> None:
        for kit_id in list(self._kits):
            await self.stop_kit(kit_id)
