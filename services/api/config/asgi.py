"""The uvicorn entry point: Socket.IO outermost, then Starlette routes, then Django on threads."""

import gc
from importlib import import_module

import socketio
from a2wsgi import WSGIMiddleware
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from starlette.applications import Starlette
from starlette.routing import Mount
from starlette.types import ASGIApp

from slatebook.core.header_filter import drop_underscore_headers

DJANGO_THREAD_COUNT = 16


def create_application() -> ASGIApp:
    django_application = get_wsgi_application()

    # These modules import models, which requires the app registry loaded above.
    from slatebook.media.streaming import create_media_routes
    from slatebook.realtime.server import socket_server

    django_mount = Mount("", WSGIMiddleware(django_application, DJANGO_THREAD_COUNT))  # type: ignore[arg-type]
    http_application = Starlette(routes=[*create_media_routes(), django_mount])
    return drop_underscore_headers(socketio.ASGIApp(socket_server, http_application))


def freeze_loaded_objects() -> None:
    """Import every view, then exempt the loaded modules from garbage collection.

    A full collection would otherwise traverse them while every request and socket waits.
    """
    import_module(settings.ROOT_URLCONF)
    gc.freeze()


application = create_application()
freeze_loaded_objects()
