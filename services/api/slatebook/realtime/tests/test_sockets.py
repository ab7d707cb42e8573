from datetime import timedelta
from uuid import uuid4

import httpx
import pytest
import socketio
from rest_framework_simplejwt.tokens import AccessToken

from slatebook.core.tests.api_client import build_auth_headers, create_client
from slatebook.core.tests.live_server import run_live_server, wait_until
from slatebook.realtime.revocation import RECHECK_INTERVAL_SECONDS
from slatebook.workspaces.services import update_workspace
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory


def connect_socket(url, member, **auth_overrides):
    client = socketio.SimpleClient(reconnection=False)
    auth = {
        "token": str(AccessToken.for_user(member.user)),
        "workspaceId": str(member.workspace_id),
    }
    client.connect(url, auth=auth | auth_overrides, transports=["websocket"])
    return client


def wait_until_closed(client):
    """The timeout ends before the periodic recheck, so only a revocation or expiry satisfies it."""
    wait_until(lambda: not client.connected, timeout_seconds=RECHECK_INTERVAL_SECONDS / 2)


def test_socket_receives_events_of_its_workspace_only(live_server_url, owner):
    with connect_socket(live_server_url, owner) as client:
        update_workspace(workspace=OwnerFactory().workspace, name="Tern Films")
        update_workspace(workspace=owner.workspace, name="Kite Studio")
        assert client.receive(timeout=10) == ["workspace:changed", {"id": str(owner.workspace_id)}]


@pytest.mark.parametrize(
    "auth", [{"token": "invalid"}, {"workspaceId": str(uuid4())}], ids=["token", "workspace"]
)
def test_socket_with_invalid_auth_is_refused(live_server_url, owner, auth):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(live_server_url, owner, **auth)


def test_removal_closes_the_members_sockets_in_every_process(live_server_url, owner):
    ana = MemberFactory(workspace=owner.workspace)
    with (
        run_live_server() as second_server,
        connect_socket(live_server_url, ana) as first_socket,
        connect_socket(second_server.url, ana) as second_socket,
        connect_socket(second_server.url, owner) as owner_socket,
    ):
        httpx.post(
            f"{live_server_url}/members/{ana.id}/remove",
            json={"successorId": str(owner.id)},
            headers=build_auth_headers(owner),
            timeout=30,
        ).raise_for_status()
        wait_until_closed(first_socket)
        wait_until_closed(second_socket)
        assert owner_socket.connected


def test_removed_member_cannot_reconnect(live_server_url, owner):
    ana = MemberFactory(workspace=owner.workspace, status="removed")
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(live_server_url, ana)


def test_workspace_deletion_closes_its_sockets(live_server_url, owner):
    with connect_socket(live_server_url, MemberFactory(workspace=owner.workspace)) as client:
        create_client(owner).post("/me/delete", {"confirmedWorkspaceIds": [owner.workspace_id]})
        wait_until_closed(client)


def test_socket_closes_when_its_token_expires(live_server_url, owner):
    token = AccessToken.for_user(owner.user)
    token.set_exp(lifetime=timedelta(seconds=5))
    with connect_socket(live_server_url, owner, token=str(token)) as client:
        wait_until_closed(client)
