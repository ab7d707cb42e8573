import smtplib
from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.mail import EmailMessage
from django.db import transaction
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st
from redis import RedisError

from slatebook.contacts.models import Contact
from slatebook.messaging import delivery
from slatebook.messaging.status import advance_message_status
from slatebook.messaging.tasks import deliver_message, enqueue_due_messages
from slatebook.messaging.tests.api import get_refusal_code, send_message
from slatebook.messaging.tests.factories import create_inbound_message, create_outbound_message


@pytest.fixture
def advance_time(time_machine, django_capture_on_commit_callbacks):
    """Return a function that moves the clock forward and runs the periodic task."""

    def advance(duration):
        time_machine.move_to(timezone.now() + duration)
        with django_capture_on_commit_callbacks(execute=True):
            enqueue_due_messages()

    return advance


def mock_smtp(monkeypatch, side_effect):
    send = Mock(side_effect=side_effect)
    monkeypatch.setattr(EmailMessage, "send", send)
    return send


def create_queued_email(contact):
    return create_outbound_message(
        contact, channel="email", status="queued", next_attempt_at=timezone.now()
    )


def get_state(message):
    message.refresh_from_db()
    return message.status, message.error


@pytest.mark.parametrize("error", [ConnectionRefusedError, ValueError])
def test_transport_error_ends_in_failure_after_four_attempts(
    contact, monkeypatch, advance_time, published_events, error
):
    send = mock_smtp(monkeypatch, error)
    message = create_queued_email(contact)
    for _ in range(6):
        advance_time(timedelta(minutes=3))
    assert (get_state(message), send.call_count) == (("failed", "transport_unavailable"), 4)
    assert published_events[-1][:2] == ("message:status", {"id": str(message.id)})


def test_next_attempt_waits_for_its_delay(contact, monkeypatch, advance_time):
    mock_smtp(monkeypatch, [ConnectionRefusedError, 1])
    message = create_queued_email(contact)
    advance_time(timedelta(seconds=1))
    advance_time(timedelta(seconds=1))
    assert get_state(message) == ("queued", "")
    advance_time(delivery.RETRY_DELAYS[0])
    assert get_state(message) == ("sent", "")


@pytest.mark.parametrize(
    ("smtp_code", "expected"), [(550, ("failed", "recipient_refused")), (450, ("queued", ""))]
)
def test_only_a_permanent_smtp_refusal_fails_at_once(contact, monkeypatch, smtp_code, expected):
    mock_smtp(monkeypatch, smtplib.SMTPRecipientsRefused({contact.email: (smtp_code, b"")}))
    message = create_queued_email(contact)
    deliver_message(str(message.id))
    assert get_state(message) == expected


def test_send_survives_a_redis_outage(owner_client, conversation, monkeypatch, advance_time):
    with monkeypatch.context() as outage:
        outage.setattr(deliver_message, "delay", Mock(side_effect=RedisError))
        message = send_message(owner_client, conversation, channel="email", body="Hello")
    assert get_state(message) == ("queued", "")
    advance_time(timedelta(seconds=10))
    assert get_state(message) == ("sent", "")


def test_duplicate_task_skips_a_claimed_message(contact, mailoutbox):
    message = create_queued_email(contact)
    delivery.claim_message(message.id)
    deliver_message(str(message.id))
    assert mailoutbox == []


def test_message_of_a_dead_worker_is_sent_after_the_lease(contact, advance_time):
    message = create_queued_email(contact)
    delivery.claim_message(message.id)
    advance_time(delivery.LEASE_DURATION + timedelta(seconds=1))
    assert get_state(message) == ("sent", "")


def test_chat_message_is_published_once(contact, monkeypatch):
    signal = Mock()
    monkeypatch.setattr(delivery, "chat_message_published", signal)
    message = create_outbound_message(contact, status="queued")
    for _ in range(2):
        delivery.publish_chat_message(message)
    assert signal.send.call_count == 1


@pytest.mark.parametrize(
    ("changes", "expected_error"),
    [({"deleted_at": timezone.now()}, "contact_deleted"), ({"email": ""}, "address_missing")],
)
def test_message_fails_if_its_recipient_is_gone(contact, changes, expected_error):
    message = create_queued_email(contact)
    Contact.objects.filter(id=contact.id).update(**changes)
    deliver_message(str(message.id))
    assert get_state(message) == ("failed", expected_error)


def test_sms_is_posted_to_the_gateway_and_awaits_its_status(
    owner_client, conversation, sms_gateway, advance_time
):
    message = send_message(owner_client, conversation, channel="sms", body="On our way 🎬")
    advance_time(timedelta(minutes=30))
    assert get_state(message) == ("queued", "")
    assert sms_gateway.payloads == [
        {
            "reference": f"{message.id}.0",
            "from": "+447700900000",
            "to": "+447700900123",
            "body": "On our way 🎬",
        }
    ]


def test_sms_without_a_status_report_times_out(
    owner_client, conversation, sms_gateway, advance_time
):
    message = send_message(owner_client, conversation, channel="sms", body="Hello")
    advance_time(timedelta(minutes=61))
    assert get_state(message) == ("failed", "status_timeout")


@pytest.mark.parametrize(
    ("status_code", "expected"), [(422, ("failed", "recipient_refused")), (503, ("queued", ""))]
)
def test_only_a_gateway_refusal_fails_at_once(
    owner_client, conversation, sms_gateway, status_code, expected
):
    sms_gateway.status_code = status_code
    message = send_message(owner_client, conversation, channel="sms", body="Hello")
    assert get_state(message) == expected


@given(statuses=st.permutations(["sent", "delivered", "read", "failed"] * 2))
def test_status_ends_at_read_in_every_order(contact, statuses):
    with transaction.atomic():
        message = create_outbound_message(contact, status="queued")
        for status in statuses:
            advance_message_status(message=message, status=status)
        assert get_state(message) == ("read", "")


def test_late_sent_report_does_not_clear_a_failure(contact):
    message = create_outbound_message(contact, status="failed", error="undeliverable")
    advance_message_status(message=message, status="sent")
    assert get_state(message) == ("failed", "undeliverable")


def test_repeated_retry_sends_once(owner_client, contact, mailoutbox):
    message = create_outbound_message(contact, channel="email", status="failed", attempt_count=4)
    responses = [owner_client.post(f"/messages/{message.id}/retry") for _ in range(2)]
    assert [response.json()["status"] for response in responses] == ["queued", "sent"]
    assert len(mailoutbox) == 1


def test_retry_of_free_chat_text_needs_an_open_window(owner_client, contact):
    message = create_outbound_message(contact, status="failed")
    assert get_refusal_code(owner_client.post(f"/messages/{message.id}/retry")) == "window_closed"


def test_inbound_message_cannot_be_retried(owner_client, contact):
    message = create_inbound_message(contact)
    assert owner_client.post(f"/messages/{message.id}/retry").status_code == 409
