"""The Socket.IO namespace of the chat page, which connects with `auth: {token}`."""

from typing import Any

import socketio

from slatebook.chat.links import SOCKET_NAMESPACE, find_link, get_link_room
from slatebook.realtime.database import run_with_database
from slatebook.realtime.server import socket_server


async def handle_connect(sid: str, environ: dict[str, Any], auth: Any = None) -> None:
    token = str(auth.get("token")) if isinstance(auth, dict) else ""
    link = await run_with_database(find_link, token)
    if link is None:
        raise socketio.exceptions.ConnectionRefusedError("unauthorized")
    await socket_server.enter_room(sid, get_link_room(link), namespace=SOCKET_NAMESPACE)


socket_server.on("connect", handle_connect, namespace=SOCKET_NAMESPACE)
