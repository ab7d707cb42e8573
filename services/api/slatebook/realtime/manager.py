"""Receives events from Redis, and makes clients refetch after an interval without them."""

import asyncio
import logging
from collections.abc import AsyncIterator

import redis.asyncio
import socketio

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 15

logger = logging.getLogger(__name__)


class GapClosingRedisManager(socketio.AsyncRedisManager):  # type: ignore[misc]
    """Closes this process's sockets whenever its subscription is restored.

    Redis stores no event, and a client refetches only when it reconnects.
    """

    async def _listen(self) -> AsyncIterator[bytes]:
        client = redis.asyncio.Redis.from_url(
            self.redis_url, health_check_interval=PING_INTERVAL_SECONDS, **self.redis_options
        )
        has_gap = False
        while True:
            try:
                async with client.pubsub() as subscription:
                    await subscription.subscribe(self.channel)
                    while True:
                        message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                        if message and message["type"] == "message":
                            yield message["data"]
                        elif message and message["type"] == "subscribe":
                            if has_gap:
                                self.close_sockets()
                            # redis-py can also subscribe again by itself, without raising.
                            has_gap = True
            except redis.RedisError:
                logger.warning("Redis is unreachable; open sockets receive no events.")
                has_gap = True
                await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    def close_sockets(self) -> None:
        """Close the transport, not the namespace, so that clients reconnect by themselves."""
        for transport_id in list(self.server.eio.sockets):
            self.server.start_background_task(self.server.eio.disconnect, transport_id)
