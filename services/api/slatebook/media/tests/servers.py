"""Real processes for the media tests: a Celery worker and an S3 server on loopback."""

import subprocess
import sys
from contextlib import contextmanager

import httpx
from django.conf import settings

from slatebook.core.tests.live_server import (
    build_process_environment,
    find_free_port,
    is_reachable,
    wait_until,
)


@contextmanager
def run_module(*arguments, environment=None):
    process = subprocess.Popen(
        [sys.executable, "-m", *arguments],
        cwd=settings.BASE_DIR,
        env=environment,
        stdout=subprocess.DEVNULL,
    )
    try:
        yield
    finally:
        process.kill()
        process.wait()


def run_worker(**environment_overrides):
    options = ["--pool=solo", "--without-mingle", "--without-gossip", "--without-heartbeat"]
    environment = build_process_environment(**environment_overrides)
    return run_module("celery", "-A", "config", "worker", *options, environment=environment)


@contextmanager
def run_s3_server():
    """Yield the environment variables that select the server's one bucket."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with run_module("moto.server", "-H", "127.0.0.1", "-p", str(port)):
        wait_until(lambda: is_reachable(url))
        httpx.put(f"{url}/videos").raise_for_status()
        yield {
            "S3_BUCKET": "videos",
            "S3_ENDPOINT_URL": url,
            "S3_ACCESS_KEY_ID": "test",
            "S3_SECRET_ACCESS_KEY": "test",
        }
