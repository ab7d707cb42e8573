"""Two API processes and two workers act as one server."""

from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta
from itertools import cycle, islice

import httpx

from fault_tests.deployment import SIGN_IN_REQUEST_LIMIT
from fault_tests.device import generate_email, generate_forwarding_header
from fault_tests.pending_work import assert_work_is_done_once, queue_work
from slatebook.core.tests.live_server import wait_until

BOOKING_COUNT = 20


def alternate_api_urls(deployment, request_count):
    return list(islice(cycle(deployment.api_urls), request_count))


def test_events_of_an_api_process_and_a_worker_reach_every_socket(deployment, device):
    with (
        device.connect_socket(deployment.api_urls[0]) as (_, first_events),
        device.connect_socket(deployment.api_urls[1]) as (_, second_events),
    ):
        device.wait_for_contact_event(first_events, second_events)
        message = device.send_message(device.create_contact(), channel="email", body="Hello")
        event = ("message:status", message["id"])
        wait_until(lambda: event in first_events and event in second_events)


def test_two_workers_do_each_piece_of_work_once(deployment, device):
    assert_work_is_done_once(deployment, device, queue_work(device, contact_count=10))


def test_throttle_counts_the_requests_of_both_processes(deployment):
    headers = generate_forwarding_header()
    statuses = [
        httpx.post(
            f"{url}/auth/code", json={"email": generate_email()}, headers=headers
        ).status_code
        for url in alternate_api_urls(deployment, SIGN_IN_REQUEST_LIMIT + 2)
    ]
    assert statuses == [204] * SIGN_IN_REQUEST_LIMIT + [429, 429]


def test_one_of_concurrent_bookings_on_both_processes_succeeds(deployment, device):
    body = {
        "serviceId": device.post("/services", name="Interview", durationMin=60)["id"],
        "contactId": device.create_contact()["id"],
        "startUtc": f"{datetime.now(UTC).date() + timedelta(days=7)}T10:00:00Z",
        "memberIds": [device.member_id],
    }

    def post_booking(url):
        return device.client.post(f"{url}/appointments", json=body).status_code

    with ThreadPoolExecutor(BOOKING_COUNT) as executor:
        statuses = executor.map(post_booking, alternate_api_urls(deployment, BOOKING_COUNT))
    assert sorted(statuses) == [201] + [409] * (BOOKING_COUNT - 1)
