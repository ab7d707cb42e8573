"""The Socket.IO server. A client connects with `auth: {token, workspaceId}`."""

from typing import Any
from uuid import UUID

import socketio
from django.conf import settings
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken

from slatebook.realtime.authorizations import SocketAuthorizations
from slatebook.realtime.connection import query_or_refuse
from slatebook.realtime.events import get_channel_name, get_member_room, get_workspace_room
from slatebook.realtime.manager import GapClosingRedisManager
from slatebook.workspaces.membership import find_active_member

socket_server = socketio.AsyncServer(
    async_mode="asgi",
    transports=["websocket"],
    client_manager=GapClosingRedisManager(
        settings.REDIS_URL,
        channel=get_channel_name(),
        redis_options=settings.REDIS_CONNECTION_OPTIONS,
    ),
    # Sockets authenticate with a token, never a cookie, so the Origin header grants nothing.
    cors_allowed_origins=[],
    max_http_buffer_size=16 * 1024,
)
authorizations = SocketAuthorizations(socket_server)


async def handle_connect(sid: str, environ: dict[str, Any], auth: Any = None) -> None:
    try:
        token = AccessToken(str(auth["token"]))  # type: ignore[arg-type]
        workspace_id = UUID(str(auth["workspaceId"]))
    except (KeyError, TypeError, ValueError, TokenError) as error:
        raise socketio.exceptions.ConnectionRefusedError("unauthorized") from error
    member = await query_or_refuse(
        find_active_member, user_id=token["user_id"], workspace_id=workspace_id
    )
    if member is None:
        raise socketio.exceptions.ConnectionRefusedError("workspace_not_found")
    authorizations.add_socket(sid, member_id=member.id, expiry_timestamp=token["exp"])
    await socket_server.enter_room(sid, get_workspace_room(member.workspace_id))
    await socket_server.enter_room(sid, get_member_room(member.id))


socket_server.on("connect", handle_connect)
socket_server.on("disconnect", authorizations.remove_socket)
