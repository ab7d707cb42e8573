import pytest
import socketio

from slatebook.chat.tokens import build_token
from slatebook.messaging.delivery import publish_chat_message
from slatebook.messaging.tests.factories import create_outbound_message
from slatebook.projects.tests.factories import create_owned_project


def connect_socket(url, token):
    client = socketio.SimpleClient(reconnection=False)
    client.connect(url, auth={"token": token}, namespace="/chat", transports=["websocket"])
    return client


def test_page_hears_of_a_published_message_and_of_no_workspace_event(live_server_url, link, owner):
    with connect_socket(live_server_url, build_token(link.key)) as client:
        create_owned_project(owner)
        publish_chat_message(create_outbound_message(link.conversation.contact, status="queued"))
        assert client.receive(timeout=10) == ["chat:changed", {}]


def test_socket_with_an_invalid_token_is_refused(live_server_url, link):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(live_server_url, link.key)
