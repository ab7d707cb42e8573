from uuid import uuid4

import pytest
import socketio
from rest_framework_simplejwt.tokens import AccessToken

from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import OwnerFactory


def connect_socket(url, member, **auth_overrides):
    client = socketio.SimpleClient(reconnection=False)
    auth = {
        "token": str(AccessToken.for_user(member.user)),
        "workspaceId": str(member.workspace_id),
    }
    client.connect(url, auth=auth | auth_overrides, transports=["websocket"])
    return client


def test_socket_receives_events_of_its_workspace_only(live_server_url, owner):
    with connect_socket(live_server_url, owner) as client:
        create_owned_project(OwnerFactory())
        project = create_owned_project(owner)
        received = [client.receive(timeout=10) for _ in range(2)]
    assert received == [
        ["contact:changed", {"id": str(project.contact_id)}],
        ["project:changed", {"id": str(project.id)}],
    ]


@pytest.mark.parametrize(
    "auth", [{"token": "invalid"}, {"workspaceId": str(uuid4())}], ids=["token", "workspace"]
)
def test_socket_with_invalid_auth_is_refused(live_server_url, owner, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(live_server_url, owner, **auth)
