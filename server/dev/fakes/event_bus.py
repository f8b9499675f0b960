import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

from tidemark.adapters.event_bus import Event, SubscriptionRegistry


class InProcessEventBus:
    def __init__(self) -> None:
        self.subscriptions = SubscriptionRegistry()
        self._loop: asyncio.AbstractEventLoop | None = None

    def publish_events(self, events: Sequence[Event]) -> None:
        if self._loop is not None:
            self._loop.call_soon_threadsafe(self.subscriptions.dispatch_events, events)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        self._loop = asyncio.get_running_loop()
        yield
        self._loop = None
