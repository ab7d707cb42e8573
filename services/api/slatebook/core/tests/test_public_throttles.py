import pytest
import socketio
from asgiref.sync import async_to_sync

from slatebook.chat.sockets import ChatSocketThrottle, handle_connect
from slatebook.messaging.video_pages import VideoPageThrottle


def get_socket_refusal(client_address):
    environ = {"REMOTE_ADDR": "127.0.0.1", "asgi.scope": {"client": (client_address, 50000)}}
    with pytest.raises(socketio.exceptions.ConnectionRefusedError) as refusal:
        async_to_sync(handle_connect)("sid", environ, {"token": "unknown"})
    return refusal.value.error_args["message"]


@pytest.mark.django_db(transaction=True)
def test_chat_socket_connections_are_throttled_per_address(monkeypatch):
    monkeypatch.setattr(ChatSocketThrottle, "rate", "1/minute")
    refusals = [get_socket_refusal(address) for address in ("192.0.2.1", "192.0.2.1", "192.0.2.2")]
    assert refusals == ["unauthorized", "throttled", "unauthorized"]


@pytest.mark.parametrize("path", ["/v/unknown", "/v/unknown/poster"])
def test_video_pages_are_throttled(anonymous_client, monkeypatch, path):
    monkeypatch.setattr(VideoPageThrottle, "rate", "1/minute")
    assert [anonymous_client.get(path).status_code for _ in range(2)] == [404, 429]
