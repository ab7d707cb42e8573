"""Transfers through real uvicorn and worker processes, on disk and on S3."""

import os
import re
import socket
import sys
from contextlib import ExitStack, nullcontext
from pathlib import Path
from urllib.parse import urlsplit

import httpx
import pytest

from slatebook.core.tests.api_client import build_auth_headers
from slatebook.core.tests.live_server import run_live_server, wait_until
from slatebook.media.tests.clips import encode_clip
from slatebook.media.tests.servers import run_s3_server, run_worker

pytestmark = pytest.mark.django_db(transaction=True)

MEGABYTE = 1024 * 1024
LARGE_FILE_MEGABYTES = int(os.environ.get("LARGE_FILE_MEGABYTES", "100"))


@pytest.fixture(scope="module", params=["disk", "s3"])
def storage_environment(request, tmp_path_factory):
    with run_s3_server() if request.param == "s3" else nullcontext({}) as s3_environment:
        yield {"MEDIA_ROOT": str(tmp_path_factory.mktemp("media")), **s3_environment}


@pytest.fixture(scope="module")
def server(django_db_setup, storage_environment):
    with run_worker(**storage_environment), run_live_server(**storage_environment) as server:
        yield server


@pytest.fixture
def api(server, owner):
    with httpx.Client(base_url=server.url, headers=build_auth_headers(owner)) as client:
        yield client


def start_upload(api, size_bytes):
    return api.post("/media", json={"mime": "video/mp4", "sizeBytes": size_bytes}).json()


def wait_for_outcome(api, upload):
    path = f"/media/{upload['id']}"
    wait_until(lambda: api.get(path).json()["status"] != "uploading")
    return api.get(path).json()


def upload_video(api, chunks, size_bytes):
    upload = start_upload(api, size_bytes)
    httpx.put(upload["uploadUrl"], content=chunks, timeout=120).raise_for_status()
    return wait_for_outcome(api, upload)


def send_put_headers(upload, *, content_length):
    url = urlsplit(upload["uploadUrl"])
    connection = socket.create_connection((url.hostname, url.port), timeout=30)
    headers = f"Host: {url.netloc}\r\nContent-Length: {content_length}\r\n"
    connection.sendall(f"PUT {url.path}?{url.query} HTTP/1.1\r\n{headers}\r\n".encode())
    return connection


def generate_padded_clip(size_bytes):
    """Yield a real clip followed by a `free` box that fills it to `size_bytes`."""
    clip = encode_clip()
    box_size = size_bytes - len(clip)
    yield clip + box_size.to_bytes(4) + b"free"
    for offset in range(8, box_size, MEGABYTE):
        yield bytes(min(MEGABYTE, box_size - offset))


def read_memory_megabytes(process, field):
    status = Path(f"/proc/{process.pid}/status").read_text()
    return int(re.search(rf"{field}:\s+(\d+)", status)[1]) / 1024


def test_hevc_upload_plays_as_h264_with_range(api, storage_environment):
    clip = encode_clip(codec="hevc")
    asset = upload_video(api, clip, len(clip))

    response = httpx.get(asset["url"], headers={"Range": "bytes=0-999"}, follow_redirects=True)

    assert (response.status_code, response.headers["content-type"]) == (206, "video/mp4")
    assert b"avc1" in response.content
    assert ("X-Amz-Signature" in response.url.params) == ("S3_BUCKET" in storage_environment)


def test_oversize_file_is_refused_before_its_body_is_sent(api):
    upload = start_upload(api, 1000)
    with send_put_headers(upload, content_length=600 * MEGABYTE) as connection:
        assert connection.recv(12) == b"HTTP/1.1 413"
    assert wait_for_outcome(api, upload)["errorCode"] == "file_too_large"


def test_dropped_connection_fails_the_asset(api):
    upload = start_upload(api, 1000)
    with send_put_headers(upload, content_length=1000) as connection:
        connection.sendall(bytes(500))
    assert wait_for_outcome(api, upload)["errorCode"] == "upload_incomplete"


def test_stalled_uploads_do_not_block_the_api(api):
    with ExitStack() as connections:
        # More than Django has threads.
        uploads = [start_upload(api, 1000) for _ in range(20)]
        for upload in uploads:
            connections.enter_context(send_put_headers(upload, content_length=1000))
        clip = encode_clip()
        assert upload_video(api, clip, len(clip))["status"] == "ready"
    assert {wait_for_outcome(api, upload)["status"] for upload in uploads} == {"failed"}


@pytest.mark.skipif(sys.platform != "linux", reason="Reads /proc.")
def test_large_transfer_adds_under_50_megabytes_of_memory(api, server):
    clip = encode_clip()
    upload_video(api, clip, len(clip))
    baseline = read_memory_megabytes(server.process, "VmRSS")
    size_bytes = LARGE_FILE_MEGABYTES * MEGABYTE

    asset = upload_video(api, generate_padded_clip(size_bytes), size_bytes)
    with httpx.stream("GET", asset["url"], follow_redirects=True, timeout=120) as response:
        assert sum(len(chunk) for chunk in response.iter_bytes()) == size_bytes

    added_megabytes = read_memory_megabytes(server.process, "VmHWM") - baseline
    print(f"{LARGE_FILE_MEGABYTES} MB up and down added {added_megabytes:.1f} MB at the peak.")
    assert added_megabytes < 50
