import asyncio
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import AbstractAsyncContextManager, contextmanager
from typing import NamedTuple, Protocol

MAX_QUEUED_MESSAGES = 5000


class Event(NamedTuple):
    channel: str
    message: str


class Subscription:
    """One subscriber's bounded queue. It closes when it overflows, so a publisher never waits."""

    def __init__(self) -> None:
        self._queue: asyncio.Queue[str | None] = asyncio.Queue()
        self._is_closed = False

    def add_message(self, message: str) -> None:
        if self._queue.qsize() >= MAX_QUEUED_MESSAGES:
            self.close()
        elif not self._is_closed:
            self._queue.put_nowait(message)

    def close(self) -> None:
        if not self._is_closed:
            self._is_closed = True
            self._queue.put_nowait(None)

    async def get_message(self) -> str | None:
        """Return the next message, or None when later messages were missed."""
        return await self._queue.get()


class SubscriptionRegistry:
    """The subscribers of this process. Every method must run on the event loop."""

    def __init__(self) -> None:
        self._by_channel: defaultdict[str, set[Subscription]] = defaultdict(set)

    @contextmanager
    def open_subscription(self, channel: str) -> Iterator[Subscription]:
        subscription = Subscription()
        self._by_channel[channel].add(subscription)
        try:
            yield subscription
        finally:
            self._by_channel[channel].remove(subscription)
            if not self._by_channel[channel]:
                del self._by_channel[channel]

    def dispatch_events(self, events: Sequence[Event]) -> None:
        for channel, message in events:
            for subscription in self._by_channel.get(channel, ()):
                subscription.add_message(message)

    def close_subscriptions(self) -> None:
        for subscriptions in self._by_channel.values():
            for subscription in subscriptions:
                subscription.close()


class EventBus(Protocol):
    """Carries events to the subscribers of every server process."""

    subscriptions: SubscriptionRegistry

    def publish_events(self, events: Sequence[Event]) -> None:
        """Publish from any thread. Never raises, because the events describe committed data."""

    def run_listener(self) -> AbstractAsyncContextManager[None]:
        """Deliver published events to `subscriptions` while the context is open."""
