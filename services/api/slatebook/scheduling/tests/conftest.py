import pytest
import time_machine

from slatebook.scheduling.tests.api import NOW
from slatebook.workspaces.tests.factories import MemberFactory

ASSIGNED_PERMISSIONS = ["contacts.assigned", "calendar"]


@pytest.fixture(autouse=True)
def clock(request):
    """Starts the clock at `NOW`, except in tests whose server runs in another process."""
    if "live_server_url" in request.fixturenames:
        yield None
        return
    with time_machine.travel(NOW, tick=True) as traveller:
        yield traveller


@pytest.fixture
def ana(workspace):
    return MemberFactory(workspace=workspace, name="Ana Silva", permissions=ASSIGNED_PERMISSIONS)


@pytest.fixture
def ben(workspace):
    return MemberFactory(workspace=workspace, name="Ben Carter", permissions=ASSIGNED_PERMISSIONS)
