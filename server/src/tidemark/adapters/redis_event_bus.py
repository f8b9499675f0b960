"""Carries events between server processes on one Redis channel.

Redis stores no events. Whenever some may be lost, subscriptions are closed, which makes each client
reconnect and read the current state from the database.
"""

import asyncio
import json
import logging
from collections.abc import AsyncIterator, Sequence
from concurrent.futures import ThreadPoolExecutor
from contextlib import asynccontextmanager
from threading import Lock

import redis
import redis.asyncio

from tidemark.adapters.event_bus import Event, SubscriptionRegistry

logger = logging.getLogger(__name__)

REDIS_CHANNEL = "tidemark:events"
MAX_PENDING_EVENTS = 100_000
PUBLISH_TIMEOUT_SECONDS = 2
RECONNECT_DELAY_SECONDS = 1
HEARTBEAT_INTERVAL_SECONDS = 1
RECEIVE_TIMEOUT_SECONDS = 5


class BackgroundPublisher:
    """Publishes in order on its own thread, so a commit never waits for Redis. It needs no event loop."""

    def __init__(self, redis_url: str) -> None:
        self._client = redis.Redis.from_url(
            redis_url, socket_timeout=PUBLISH_TIMEOUT_SECONDS, socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS
        )
        self._executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="redis-publisher")
        self._lock = Lock()
        self._pending_events: list[Event] = []
        self._has_dropped_events = False
        self._is_flush_scheduled = False

    def enqueue_events(self, events: Sequence[Event]) -> None:
        with self._lock:
            if len(self._pending_events) < MAX_PENDING_EVENTS:
                self._pending_events += events
            else:
                self._has_dropped_events = True
            if not self._is_flush_scheduled:
                self._is_flush_scheduled = True
                self._executor.submit(self._flush_events)

    def _flush_events(self) -> None:
        with self._lock:
            events, self._pending_events = self._pending_events, []
            has_dropped_events, self._has_dropped_events = self._has_dropped_events, False
            self._is_flush_scheduled = False
        try:
            self._client.publish(
                REDIS_CHANNEL, json.dumps({"events": events, "hasDroppedEvents": has_dropped_events})
            )
        except redis.RedisError as error:
            if events:
                logger.warning("Dropped event_count=%d: %s", len(events), type(error).__name__)
            with self._lock:
                self._has_dropped_events |= has_dropped_events or bool(events)


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self.subscriptions = SubscriptionRegistry()
        self._redis_url = redis_url
        self._publisher = BackgroundPublisher(redis_url)

    def publish_events(self, events: Sequence[Event]) -> None:
        self._publisher.enqueue_events(events)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        tasks = [
            asyncio.create_task(self._listen_with_reconnect()),
            asyncio.create_task(self._publish_heartbeats()),
        ]
        try:
            yield
        finally:
            for task in tasks:
                task.cancel()
            await asyncio.wait(tasks)

    async def _publish_heartbeats(self) -> None:
        """A heartbeat distinguishes an idle channel from a hung Redis, and reports dropped events."""
        while True:
            await asyncio.sleep(HEARTBEAT_INTERVAL_SECONDS)
            self.publish_events([])

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._receive_messages()
            except (redis.RedisError, OSError) as error:
                logger.warning("Redis subscription failed: %s", type(error).__name__)
            self.subscriptions.close_subscriptions()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        client = redis.asyncio.Redis.from_url(self._redis_url, socket_timeout=None)
        async with client, client.pubsub() as pubsub, asyncio.timeout(RECEIVE_TIMEOUT_SECONDS) as timeout:
            await pubsub.subscribe(REDIS_CHANNEL)
            async for message in pubsub.listen():
                timeout.reschedule(asyncio.get_running_loop().time() + RECEIVE_TIMEOUT_SECONDS)
                if message["type"] == "message":
                    self._dispatch_batch(message["data"])
                elif message["type"] == "subscribe":
                    # Subscriptions that were opened before this confirmation may have missed events.
                    self.subscriptions.close_subscriptions()

    def _dispatch_batch(self, payload: bytes) -> None:
        batch = json.loads(payload)
        if batch["hasDroppedEvents"]:
            self.subscriptions.close_subscriptions()
        self.subscriptions.dispatch_events([Event(*item) for item in batch["events"]])
