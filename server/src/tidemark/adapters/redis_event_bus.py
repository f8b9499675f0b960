import asyncio
import json
import logging
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager

import redis
import redis.asyncio

from tidemark.adapters.event_bus import Event, SubscriptionRegistry

logger = logging.getLogger(__name__)

REDIS_CHANNEL = "tidemark:events"
PUBLISH_TIMEOUT_SECONDS = 1
RECONNECT_DELAY_SECONDS = 1


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self.subscriptions = SubscriptionRegistry()
        self._redis_url = redis_url
        self._publisher = redis.Redis.from_url(
            redis_url, socket_timeout=PUBLISH_TIMEOUT_SECONDS, socket_connect_timeout=PUBLISH_TIMEOUT_SECONDS
        )

    def publish_events(self, events: Sequence[Event]) -> None:
        try:
            self._publisher.publish(REDIS_CHANNEL, json.dumps(events))
        except redis.RedisError as error:
            logger.warning("Dropped event_count=%d: %s", len(events), type(error).__name__)

    @asynccontextmanager
    async def run_listener(self) -> AsyncIterator[None]:
        task = asyncio.create_task(self._listen_with_reconnect())
        try:
            yield
        finally:
            task.cancel()
            await asyncio.wait([task])

    async def _listen_with_reconnect(self) -> None:
        while True:
            try:
                await self._dispatch_messages()
            except redis.RedisError as error:
                logger.warning("Redis subscription failed: %s", type(error).__name__)
            # Subscribers have missed events. Closing them makes each client reconnect and read again.
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
            self.subscriptions.close_subscriptions()

    async def _dispatch_messages(self) -> None:
        client = redis.asyncio.Redis.from_url(self._redis_url, socket_timeout=None, socket_keepalive=True)
        async with client, client.pubsub(ignore_subscribe_messages=True) as pubsub:
            await pubsub.subscribe(REDIS_CHANNEL)
            async for message in pubsub.listen():
                self.subscriptions.dispatch_events([Event(*item) for item in json.loads(message["data"])])
