import pytest
from django.core.cache import cache
from hypothesis import HealthCheck, settings

from slatebook.core.tests.api_client import create_client
from slatebook.core.tests.live_server import run_live_server
from slatebook.realtime import events
from slatebook.workspaces.tests.factories import OwnerFactory

settings.register_profile(
    "seeded",
    derandomize=True,
    deadline=None,
    database=None,
    max_examples=50,
    suppress_health_check=[HealthCheck.function_scoped_fixture, HealthCheck.too_slow],
)
settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def clear_cache():
    cache.clear()


@pytest.fixture(autouse=True)
def published_events(request, monkeypatch):
    """The (name, payload, room) of each realtime event. Tests with `live_server_url` use Redis."""
    recorded = []

    def record_event(name, payload, room, namespace):
        recorded.append((name, payload, room))

    if "live_server_url" not in request.fixturenames:
        monkeypatch.setattr(events.get_publisher(), "emit", record_event)
    return recorded


@pytest.fixture
def owner(db):
    return OwnerFactory()


@pytest.fixture
def workspace(owner):
    return owner.workspace


@pytest.fixture
def owner_client(owner):
    return create_client(owner)


@pytest.fixture
def anonymous_client(db):
    return create_client()


@pytest.fixture
def live_server_url(transactional_db, live_server_process):
    """The address of a real uvicorn process on the test database."""
    return live_server_process.url


@pytest.fixture(scope="session")
def live_server_process(django_db_setup):
    with run_live_server() as server:
        yield server
