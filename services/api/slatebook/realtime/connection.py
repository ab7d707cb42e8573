"""Helpers for the `connect` handler of a Socket.IO namespace."""

from collections.abc import Callable
from typing import Any

import socketio
from django.db import DatabaseError
from django.http import HttpRequest

from slatebook.realtime.database import Params, Result, run_with_database


async def query_or_refuse(
    function: Callable[Params, Result], *args: Params.args, **kwargs: Params.kwargs
) -> Result:
    """Socket.IO sends no reply when a handler raises another error, so the client would hang."""
    try:
        return await run_with_database(function, *args, **kwargs)
    except DatabaseError as error:
        raise socketio.exceptions.ConnectionRefusedError("unavailable") from error


def build_handshake_request(environ: dict[str, Any]) -> HttpRequest:
    """Engine.IO sets REMOTE_ADDR to 127.0.0.1 for every client; the ASGI scope has the real one."""
    host, _ = environ["asgi.scope"]["client"] or ("", 0)
    request = HttpRequest()
    request.META = {**environ, "REMOTE_ADDR": host}
    return request
