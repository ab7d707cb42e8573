import asyncio

from slatebook.core.tests.live_server import find_free_port
from slatebook.realtime import revocation


async def count_rechecks(expected_count):
    watcher = revocation.watch_revocations()
    results = [await asyncio.wait_for(anext(watcher), 30) for _ in range(expected_count)]
    await watcher.aclose()
    return len(results)


def test_memberships_are_rechecked_without_a_message(monkeypatch):
    monkeypatch.setattr(revocation, "RECHECK_INTERVAL_SECONDS", 0.01)
    assert asyncio.run(count_rechecks(3)) == 3


def test_memberships_are_rechecked_while_redis_is_unreachable(monkeypatch, settings):
    settings.REDIS_URL = f"redis://127.0.0.1:{find_free_port()}"
    monkeypatch.setattr(revocation, "RECONNECT_DELAY_SECONDS", 0)
    assert asyncio.run(count_rechecks(2)) == 2
