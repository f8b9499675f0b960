import asyncio
from collections import deque
from functools import partial

from tidemark.auth.errors import UnauthenticatedError
from tidemark.core.context import AppContext
from tidemark.kits.ingest import ReceivedFrame, ingest_frames

MAX_BATCH_READINGS = 5000

QueuedFrame = tuple[ReceivedFrame, asyncio.Future[bool]]


class FrameWriter:
    """Commits together the frames that arrive during the previous commit, so kits share its cost."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._queue: deque[QueuedFrame] = deque()
        self._task: asyncio.Task[None] | None = None

    async def write_frame(self, frame: ReceivedFrame) -> None:
        """Return after the frame has been committed."""
        result: asyncio.Future[bool] = asyncio.Future()
        self._queue.append((frame, result))
        if self._task is None or self._task.done():
            self._task = asyncio.create_task(self._drain_queue())
        # Shielded, so that the writer never sets a result on a cancelled future.
        if not await asyncio.shield(result):
            raise UnauthenticatedError(f"The token of kit_id={frame.kit_id} is revoked")

    async def _drain_queue(self) -> None:
        while batch := self._take_batch():
            frames, results = zip(*batch, strict=True)
            try:
                accepted_flags = await self._context.run_transaction(partial(ingest_frames, frames=frames))
            except Exception as error:
                for result in results:
                    result.set_exception(error)
            else:
                for result, is_accepted in zip(results, accepted_flags, strict=True):
                    result.set_result(is_accepted)

    def _take_batch(self) -> list[QueuedFrame]:
        batch: list[QueuedFrame] = []
        reading_count = 0
        while self._queue and reading_count < MAX_BATCH_READINGS:
            frame, result = self._queue.popleft()
            batch.append((frame, result))
            reading_count += len(frame.measurements)
        return batch
