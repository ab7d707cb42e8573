"""The Socket.IO namespace of the chat page, which connects with `auth: {token}`."""

from typing import Any

import socketio
from starlette.concurrency import run_in_threadpool

from slatebook.chat.links import SOCKET_NAMESPACE, find_link, get_link_room
from slatebook.core.throttling import IpRateThrottle
from slatebook.realtime.connection import build_handshake_request, query_or_refuse
from slatebook.realtime.server import socket_server


class ChatSocketThrottle(IpRateThrottle):
    scope = "chat-socket"
    rate = "60/minute"


async def handle_connect(sid: str, environ: dict[str, Any], auth: Any = None) -> None:
    request = build_handshake_request(environ)
    if not await run_in_threadpool(ChatSocketThrottle().allow_django_request, request):
        raise socketio.exceptions.ConnectionRefusedError("throttled")
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    link = await query_or_refuse(find_link, token)
    if link is None:
        raise socketio.exceptions.ConnectionRefusedError("unauthorized")
    await socket_server.enter_room(sid, get_link_room(link), namespace=SOCKET_NAMESPACE)


socket_server.on("connect", handle_connect, namespace=SOCKET_NAMESPACE)
