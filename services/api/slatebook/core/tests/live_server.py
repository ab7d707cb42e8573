"""Runs the ASGI application in a real uvicorn process, against the test database."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from urllib.parse import urlsplit

import httpx
from django.conf import settings
from django.db import connection


@dataclass
class LiveServer:
    url: str
    process: subprocess.Popen


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def wait_until(predicate, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        assert time.monotonic() < deadline, f"Condition not met in {timeout_seconds} s."
        time.sleep(0.05)


def is_reachable(url):
    try:
        httpx.get(url)
    except httpx.TransportError:
        return False
    return True


def build_process_environment(**overrides):
    """Return the environment of a server process that shares the test's database and Redis."""
    database_url = urlsplit(os.environ["DATABASE_URL"])
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "DATABASE_URL": database_url._replace(path=connection.settings_dict["NAME"]).geturl(),
        **overrides,
    }


@contextmanager
def run_live_server(*, has_access_log=False, **environment_overrides):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    access_log_option = "--access-log" if has_access_log else "--no-access-log"
    options = ["--port", str(port), access_log_option, "--no-proxy-headers"]
    process = subprocess.Popen(
        [sys.executable, "-m", "uvicorn", "config.asgi:application", *options],
        cwd=settings.BASE_DIR,
        env=build_process_environment(PUBLIC_URL=url, **environment_overrides),
    )
    try:
        wait_until(lambda: is_reachable(f"{url}/health"))
        yield LiveServer(url, process)
    finally:
        process.kill()
        process.wait()
