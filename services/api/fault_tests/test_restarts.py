"""The API or MySQL is killed and restarted while clients write."""

import time
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from threading import Event

import httpx
import pytest
import socketio

from fault_tests.device import generate_email
from fault_tests.pending_work import assert_work_is_done_once, queue_work
from slatebook.core.tests.live_server import wait_until

WRITER_COUNT = 4
WRITE_INTERVAL_SECONDS = 0.05
WRITES_PER_PHASE = 30


@contextmanager
def write_contacts(device):
    """Create contacts from several threads, and yield the growing list of acknowledged IDs."""
    acknowledged_ids, should_stop = [], Event()

    def write_until_stopped():
        while not should_stop.is_set():
            with suppress(httpx.TransportError):
                body = {"firstName": "Amara", "email": generate_email()}
                response = device.client.post("/contacts", json=body)
                if response.status_code == 201:
                    acknowledged_ids.append(response.json()["id"])
            time.sleep(WRITE_INTERVAL_SECONDS)

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        writers = [executor.submit(write_until_stopped) for _ in range(WRITER_COUNT)]
        try:
            yield acknowledged_ids
        finally:
            should_stop.set()
    for writer in writers:
        writer.result()


def wait_for_more_writes(acknowledged_ids):
    expected_count = len(acknowledged_ids) + WRITES_PER_PHASE
    wait_until(lambda: len(acknowledged_ids) >= expected_count)


def assert_restart_loses_no_write(deployment, device, process):
    with device.connect_socket(deployment.api_urls[0]) as (client, events):
        with write_contacts(device) as acknowledged_ids:
            wait_for_more_writes(acknowledged_ids)
            process.kill()
            deployment.start()
            wait_for_more_writes(acknowledged_ids)
        assert set(acknowledged_ids) <= {row["id"] for row in device.list_all("/contacts")}
        wait_until(lambda: client.connected)
        device.wait_for_contact_event(events)


def test_api_restart_loses_no_acknowledged_write(deployment, device):
    assert_restart_loses_no_write(deployment, device, deployment.apis[0])


def test_mysql_restart_loses_no_acknowledged_write(deployment, device):
    assert_restart_loses_no_write(deployment, device, deployment.mysql)
    assert_work_is_done_once(deployment, device, queue_work(device, contact_count=1))


def test_requests_and_sockets_are_refused_while_mysql_is_down(deployment, device):
    """A client retries a refused socket, but waits indefinitely for one that gets no reply."""
    deployment.mysql.kill()
    response = device.client.get("/contacts")
    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")
    client, refusals = socketio.Client(reconnection=False, handle_sigint=False), []
    client.on("connect_error", refusals.append)
    with pytest.raises(socketio.exceptions.ConnectionError):
        device.open_socket(client, deployment.api_urls[0])
    assert refusals == [{"message": "unavailable"}]
