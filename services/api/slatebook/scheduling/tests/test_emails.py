from datetime import timedelta
from unittest.mock import patch

import pytest
from kombu.exceptions import OperationalError

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.scheduling import tasks
from slatebook.scheduling.models import PendingEmail
from slatebook.scheduling.tests.api import parse_time, patch_appointment, post_booking
from slatebook.scheduling.tests.factories import create_service
from slatebook.scheduling.tests.mail import (
    list_contact_emails,
    parse_attachment,
    parse_event,
    simulate_smtp_outage,
)
from slatebook.workspaces.models import Member


def test_confirmation_shows_local_time_and_no_internal_notes(ana):
    contact = create_owned_contact(ana)
    post_booking(ana, contact=contact, address="4 Quay Street", notes="Slow payer")
    [email] = list_contact_emails()
    assert (email.to, email.reply_to) == ([contact.email], [ana.email])
    assert email.subject == "Booked: Studio interview, Tue 15 June"
    assert "Tuesday 15 June 2027, 11:00–12:00 (London time)\n4 Quay Street" in email.body
    assert "Slow payer" not in email.message().as_string()


def test_multi_day_confirmation_shows_both_dates(ana):
    post_booking(ana, endUtc=parse_time("16:00", day=17), timezone="America/New_York")
    assert "06:00 to Thursday 17 June 2027, 12:00 (New York time)" in list_contact_emails()[0].body


def test_each_change_replaces_the_same_event(ana):
    appointment_id = post_booking(ana).json()["id"]
    patch_appointment(ana, appointment_id, startUtc=parse_time("14:00"))
    patch_appointment(ana, appointment_id, status="cancelled")
    patch_appointment(ana, appointment_id, status="scheduled")
    events = [parse_event(email) for email in list_contact_emails()]
    methods = [parse_attachment(email)["method"] for email in list_contact_emails()]
    assert methods == ["REQUEST", "REQUEST", "CANCEL", "REQUEST"]
    assert {event["uid"] for event in events} == {appointment_id}
    assert [event["sequence"] for event in events] == [0, 1, 2, 3]
    assert (events[1].start, events[1].end) == (parse_time("14:00"), parse_time("15:00"))


@pytest.mark.parametrize("changes", [{"notes": "Bring lights"}, {"status": "confirmed"}])
def test_internal_change_sends_nothing(ana, changes):
    patch_appointment(ana, post_booking(ana).json()["id"], **changes)
    assert len(list_contact_emails()) == 1


def test_opt_out_applies_to_one_save(ana):
    appointment_id = post_booking(ana, notifyContact=False).json()["id"]
    patch_appointment(ana, appointment_id, startUtc=parse_time("12:00"), notifyContact=False)
    assert list_contact_emails() == []
    patch_appointment(ana, appointment_id, startUtc=parse_time("14:00"))
    assert [email.subject for email in list_contact_emails()] == [
        "Booked: Studio interview, Tue 15 June"
    ]


def test_contact_without_an_address_gets_nothing(ana):
    contact = create_owned_contact(ana, email="", phone="+442079460958")
    assert post_booking(ana, contact=contact).status_code == 201
    assert list_contact_emails() == []


def test_past_appointment_sends_nothing(ana):
    assert post_booking(ana, startUtc="2027-05-01T10:00:00Z").status_code == 201
    assert list_contact_emails() == []


def test_user_text_stays_text(ana):
    address = "Café; Unit 2, <b>rear</b>\nSTATUS:CANCELLED"
    post_booking(ana, service=create_service(ana, name="Q&A\nBcc: x"), address=address)
    [email] = list_contact_emails()
    assert email.subject.startswith("Booked: Q&A Bcc: x")
    assert "<b>" not in email.alternatives[0].content
    assert (parse_event(email)["location"], parse_event(email)["status"]) == (address, "CONFIRMED")


def test_email_is_sent_once_after_an_smtp_outage(ana, clock):
    with simulate_smtp_outage():
        assert post_booking(ana).status_code == 201
    clock.shift(timedelta(minutes=1))
    tasks.enqueue_due_appointment_emails()
    tasks.enqueue_due_appointment_emails()
    assert len(list_contact_emails()) == 1


def test_email_is_sent_after_a_redis_outage(ana):
    with patch.object(tasks.send_appointment_email, "delay", side_effect=OperationalError):
        assert post_booking(ana).status_code == 201
    assert list_contact_emails() == []
    tasks.enqueue_due_appointment_emails()
    assert len(list_contact_emails()) == 1


def test_changes_during_an_outage_send_only_the_latest_state(ana, clock):
    with simulate_smtp_outage():
        patch_appointment(ana, post_booking(ana).json()["id"], startUtc=parse_time("14:00"))
    clock.shift(timedelta(minutes=1))
    tasks.enqueue_due_appointment_emails()
    assert [parse_event(email).start for email in list_contact_emails()] == [parse_time("14:00")]
    assert not PendingEmail.objects.exists()


def test_silent_cancellation_drops_a_queued_email(ana):
    with simulate_smtp_outage():
        appointment_id = post_booking(ana).json()["id"]
    patch_appointment(ana, appointment_id, status="cancelled", notifyContact=False)
    assert not PendingEmail.objects.exists()


def test_email_is_dropped_after_the_last_attempt(ana, clock):
    with simulate_smtp_outage():
        post_booking(ana)
        PendingEmail.objects.update(attempt_count=tasks.MAX_ATTEMPT_COUNT - 1)
        clock.shift(timedelta(minutes=1))
        tasks.enqueue_due_appointment_emails()
    assert not PendingEmail.objects.exists()


def test_replies_do_not_go_to_a_sender_who_was_removed(ana, clock):
    with simulate_smtp_outage():
        post_booking(ana)
    Member.objects.filter(id=ana.id).update(status=Member.Status.REMOVED)
    clock.shift(timedelta(minutes=1))
    tasks.enqueue_due_appointment_emails()
    [email] = list_contact_emails()
    assert ana.email not in email.reply_to
