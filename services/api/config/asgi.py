"""The uvicorn entry point: Socket.IO outermost, then Starlette routes, then Django on threads."""

import socketio
from a2wsgi import WSGIMiddleware
from django.core.wsgi import get_wsgi_application
from starlette.applications import Starlette
from starlette.routing import Mount

DJANGO_THREAD_COUNT = 16


def create_application() -> socketio.ASGIApp:
    django_application = get_wsgi_application()

    # These modules import models, which requires the app registry loaded above.
    from slatebook.media.streaming import create_media_routes
    from slatebook.realtime.server import socket_server

    django_mount = Mount("", WSGIMiddleware(django_application, DJANGO_THREAD_COUNT))  # type: ignore[arg-type]
    return socketio.ASGIApp(socket_server, Starlette(routes=[*create_media_routes(), django_mount]))


application = create_application()
