"""A worker, Redis or SMTP fails while messages and workflow steps are pending."""

import signal

from fault_tests.pending_work import (
    assert_messages_are_sent_once,
    assert_work_is_done_once,
    list_email_ids,
    list_messages,
    queue_work,
)
from slatebook.core.tests.live_server import wait_until


def make_queued_messages_due(deployment):
    """Skip the rest of a lease or a retry delay, either of which lasts up to two minutes."""
    deployment.execute_sql(
        "UPDATE messaging_message SET next_attempt_at = UTC_TIMESTAMP() WHERE status = 'queued'"
    )


def test_work_is_completed_after_the_workers_are_killed_during_a_send(deployment, device):
    deployment.smtp.may_acknowledge.clear()
    work = queue_work(device)
    wait_until(lambda: any(list_email_ids(deployment, item) for item in work))
    for worker in deployment.workers:
        worker.kill()
    work += queue_work(device, contact_count=1)
    make_queued_messages_due(deployment)
    deployment.start()
    assert_messages_are_sent_once(device, work)
    # An e-mail that SMTP had not acknowledged is sent again, with the same Message-ID.
    assert [len(set(list_email_ids(deployment, item))) for item in work] == [1] * len(work)


def test_work_queued_while_redis_is_down_is_done_once(deployment, device):
    deployment.redis.kill()
    work = queue_work(device)
    deployment.start()
    assert_work_is_done_once(deployment, device, work)


def test_workers_with_prefetched_tasks_resume_after_redis_restarts(deployment, device):
    deployment.smtp.may_acknowledge.clear()
    contact = device.create_contact()
    # Twice as many sends as worker processes, so the rest wait unacknowledged in the workers.
    messages = [device.send_message(contact, channel="email", body="Hello") for _ in range(8)]
    wait_until(lambda: len(deployment.smtp.list_messages(contact["email"])) == 4)
    deployment.redis.kill()
    deployment.start()
    messages.append(device.send_message(contact, channel="email", body="After the fault"))
    wait_until(
        lambda: all(device.get(f"/messages/{item['id']}")["status"] == "sent" for item in messages)
    )
    assert all(worker.is_ready() for worker in deployment.workers)


def test_write_succeeds_while_redis_does_not_respond(deployment, device):
    contact = device.create_contact()
    device.send_message(contact, channel="email", body="Before the fault")
    deployment.redis.send_signal(signal.SIGSTOP)
    try:
        message = device.send_message(contact, channel="email", body="During the fault")
    finally:
        deployment.redis.send_signal(signal.SIGCONT)
    wait_until(lambda: device.get(f"/messages/{message['id']}")["status"] == "sent")


def test_socket_that_missed_events_is_closed_when_redis_returns(deployment, device):
    with device.connect_socket(deployment.api_urls[1]) as (client, events):
        device.wait_for_contact_event(events)
        deployment.redis.kill()
        device.create_contact()
        deployment.start()
        wait_until(lambda: not client.connected, timeout_seconds=20)
    with device.connect_socket(deployment.api_urls[1]) as (_, events):
        device.wait_for_contact_event(events)


def test_work_queued_while_smtp_is_down_is_done_once(deployment, device):
    deployment.smtp.stop()
    work = queue_work(device)
    wait_until(
        lambda: [row["status"] for row in list_messages(device, work[-1])].count("sent") == 3
    )
    deployment.start()
    assert_work_is_done_once(deployment, device, work)


def test_email_fails_visibly_in_a_long_smtp_outage_and_can_be_retried(deployment, device):
    deployment.smtp.stop()
    contact = device.create_contact()
    path = f"/messages/{device.send_message(contact, channel='email', body='Hello')['id']}"

    def has_failed():
        make_queued_messages_due(deployment)
        return device.get(path)["status"] == "failed"

    wait_until(has_failed)
    deployment.start()
    device.post(f"{path}/retry")
    wait_until(lambda: device.get(path)["status"] == "sent")
    assert len(deployment.smtp.list_messages(contact["email"])) == 1
