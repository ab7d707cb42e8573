from datetime import UTC, datetime, timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import Mock

import pytest
from django.core.mail import EmailMultiAlternatives
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.core.tests.concurrency import run_concurrently
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.notifications.emails import MAX_EMAILS_PER_WINDOW
from slatebook.notifications.models import Notification
from slatebook.notifications.services import update_preferences
from slatebook.notifications.tasks import enqueue_due_notification_emails, send_notification_email
from slatebook.notifications.tests.factories import create_imported_contact, create_notification
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.models import Member


@pytest.fixture
def advance_clock(time_machine):
    def shift_and_poll(minutes=0):
        time_machine.move_to(timezone.now() + timedelta(minutes=minutes))
        enqueue_due_notification_emails()

    return shift_and_poll


@pytest.fixture
def list_subjects(ana, mailoutbox):
    return lambda: [email.subject for email in mailoutbox if email.to == [ana.email]]


def post_lead(client, member):
    body = {"firstName": "Mia", "email": "mia@example.com", "ownerId": member.id}
    return client.post("/contacts", body)


def test_new_lead_is_emailed_at_once(owner_client, ana, list_subjects):
    post_lead(owner_client, ana)
    assert list_subjects() == ["New lead: Mia"]


def test_burst_of_messages_is_one_email(contact, advance_clock, list_subjects):
    for _ in range(10):
        create_inbound_message(contact)
        advance_clock(1)
    assert list_subjects() == ["2 new messages from Amara Nwosu"]


def test_message_after_the_burst_is_emailed(contact, advance_clock, list_subjects):
    for _ in range(2):
        create_inbound_message(contact)
        advance_clock(31)
    assert len(list_subjects()) == 2


def test_lead_and_its_first_message_share_one_email(ana, advance_clock, list_subjects):
    contact = create_owned_contact(ana, source="message")
    advance_clock()
    create_inbound_message(contact)
    advance_clock(2)
    assert list_subjects() == ["New message from Amara Nwosu, and 1 more"]


def test_notifications_past_the_rate_limit_share_one_email(ana, advance_clock, list_subjects):
    for _ in range(MAX_EMAILS_PER_WINDOW + 3):
        create_notification(ana)
        advance_clock()
    advance_clock(15)
    assert list_subjects()[MAX_EMAILS_PER_WINDOW:] == ["New lead: Amara Nwosu, and 2 more"]


@pytest.mark.parametrize(
    "apply_change",
    [
        lambda member: create_client(member).post("/notifications/read-all"),
        lambda member: update_preferences(member=member, new_message_email=False),
        lambda member: Member.objects.filter(id=member.id).update(status="removed"),
        lambda member: Member.objects.filter(id=member.id).update(permissions=["contacts.all"]),
        lambda member: Contact.objects.update(owner=None),
        lambda member: Contact.objects.update(deleted_at=timezone.now()),
    ],
    ids=["read", "opted_out", "removed", "permission_lost", "reassigned", "contact_deleted"],
)
def test_pending_email_is_dropped(ana, contact, advance_clock, list_subjects, apply_change):
    create_inbound_message(contact)
    apply_change(ana)
    advance_clock(2)
    assert list_subjects() == []
    assert Notification.objects.get(member=ana).email_due_at is None


def test_email_only_choice_is_emailed(ana, advance_clock, list_subjects):
    update_preferences(member=ana, new_lead_in_app=False)
    create_notification(ana)
    advance_clock()
    assert list_subjects() == ["New lead: Amara Nwosu"]


@pytest.mark.parametrize(
    ("target", "method_name", "error"),
    [
        (EmailMultiAlternatives, "send", SMTPServerDisconnected),
        (send_notification_email, "delay", ConnectionError),
    ],
    ids=["smtp", "redis"],
)
def test_email_is_sent_once_after_an_outage(
    owner_client, ana, advance_clock, list_subjects, monkeypatch, target, method_name, error
):
    def raise_error(*args):
        raise error

    with monkeypatch.context() as patch:
        patch.setattr(target, method_name, raise_error)
        assert post_lead(owner_client, ana).status_code == 201
    assert list_subjects() == []
    advance_clock(2)
    advance_clock(2)
    assert list_subjects() == ["New lead: Mia"]


def test_refused_address_is_not_retried(owner_client, ana, advance_clock, monkeypatch):
    error = SMTPRecipientsRefused({"a@example.com": (550, b"No such user")})
    monkeypatch.setattr(EmailMultiAlternatives, "send", send := Mock(side_effect=error))
    post_lead(owner_client, ana)
    advance_clock(2)
    advance_clock(2)
    assert send.call_count == 1


def test_booking_time_is_in_the_members_timezone(ana, contact, advance_clock, mailoutbox):
    Member.objects.filter(id=ana.id).update(timezone="America/New_York")
    start_utc = datetime(2027, 6, 12, 14, tzinfo=UTC)
    appointment = create_appointment(ana, contact=contact, start_utc=start_utc)
    create_notification(ana, kind="booking", contact=contact, appointment=appointment)
    advance_clock()
    assert "Saturday 12 June 2027, 10:00 (New York time)" in mailoutbox[0].body


def test_reminder_without_a_note_names_its_workflow(ana, contact, advance_clock, mailoutbox):
    create_notification(ana, kind="workflow", contact=contact, subject_name="Welcome")
    advance_clock()
    assert mailoutbox[0].subject == f"Reminder about {contact.full_name}"
    assert "From the workflow “Welcome”" in mailoutbox[0].body


def test_names_stay_text(ana, advance_clock, mailoutbox):
    create_notification(ana, contact=create_imported_contact(ana, first_name="<b>\nO'Neil"))
    advance_clock()
    [email] = mailoutbox
    assert email.subject == "New lead: <b> O'Neil Nwosu"
    assert "O'Neil" in email.body
    assert "<b>" not in email.alternatives[0].content


@pytest.mark.django_db(transaction=True)
def test_concurrent_workers_send_one_email(ana, contact, list_subjects):
    create_inbound_message(contact)
    Notification.objects.update(email_due_at=timezone.now())
    run_concurrently(*[enqueue_due_notification_emails] * 4)
    assert len(list_subjects()) == 1
