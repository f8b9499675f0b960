import asyncio
from collections import deque
from collections.abc import Sequence
from functools import partial

from tidemark.auth.errors import UnauthenticatedError
from tidemark.core.context import AppContext
from tidemark.kits.ingest import ReceivedFrame, ingest_frames

MAX_BATCH_READINGS = 5000

QueuedFrame = tuple[ReceivedFrame, asyncio.Future[None]]


class FrameWriter:
    """Commits together the frames that arrive during the previous commit, so kits share its cost."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._queue: deque[QueuedFrame] = deque()
        self._task: asyncio.Task[None] | None = None

    def submit_frame(self, frame: ReceivedFrame) -> asyncio.Future[None]:
        """Return a future that resolves after the frame has been committed."""
        result: asyncio.Future[None] = asyncio.Future()
        self._queue.append((frame, result))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_queue())
        return result

    async def _drain_queue(self) -> None:
        while batch := self._take_batch():
            frames, results = zip(*batch, strict=True)
            for result, error in zip(results, await self._commit_frames(frames), strict=True):
                if result.cancelled():
                    continue
                if error is None:
                    result.set_result(None)
                else:
                    result.set_exception(error)

    async def _commit_frames(self, frames: Sequence[ReceivedFrame]) -> list[Exception | None]:
        """Return each frame's error, or None for a frame that was stored."""
        try:
            accepted_flags = await self._context.run_transaction(partial(ingest_frames, frames=frames))
        except Exception as error:
            return [error] * len(frames)
        return [
            None if is_accepted else UnauthenticatedError(f"The token of kit_id={frame.kit_id} is revoked")
            for frame, is_accepted in zip(frames, accepted_flags, strict=True)
        ]

    def _take_batch(self) -> list[QueuedFrame]:
        batch: list[QueuedFrame] = []
        reading_count = 0
        while self._queue and reading_count < MAX_BATCH_READINGS:
            frame, result = self._queue.popleft()
            batch.append((frame, result))
            reading_count += len(frame.measurements)
        return batch
