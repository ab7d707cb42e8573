"""Tells every API process, through Redis, that a membership has ended."""

import asyncio
import logging
from collections.abc import AsyncIterator
from functools import cache
from typing import Any

import redis
import redis.asyncio
from django.conf import settings
from django.db import transaction

RECHECK_INTERVAL_SECONDS = 60
RECONNECT_DELAY_SECONDS = 5

logger = logging.getLogger(__name__)


def get_revocation_channel() -> str:
    return f"{settings.REDIS_NAMESPACE}:revocations"


@cache
def get_redis_client() -> redis.Redis:
    return redis.Redis.from_url(settings.REDIS_URL, **settings.REDIS_CONNECTION_OPTIONS)


def publish_revocation() -> None:
    """The message is empty: each process reads from the database which sockets to close."""
    transaction.on_commit(
        lambda: get_redis_client().publish(get_revocation_channel(), ""), robust=True
    )


async def watch_revocations() -> AsyncIterator[None]:
    """Yield on each revocation, and at least every RECHECK_INTERVAL_SECONDS in case one is lost."""
    options: dict[str, Any] = settings.REDIS_CONNECTION_OPTIONS
    client = redis.asyncio.Redis.from_url(settings.REDIS_URL, **options)
    while True:
        try:
            async with client.pubsub() as subscription:
                await subscription.subscribe(get_revocation_channel())
                while True:
                    await subscription.get_message(timeout=RECHECK_INTERVAL_SECONDS)
                    yield
        except redis.RedisError:
            logger.warning("Redis is unreachable; socket memberships are polled.")
            yield
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)
