from datetime import timedelta

import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.scheduling.tasks import enqueue_due_appointment_emails
from slatebook.scheduling.tests.api import NOW, parse_time, post_booking
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.scheduling.tests.mail import list_contact_emails, parse_event, simulate_smtp_outage


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner)


def delete_contact(contact):
    response = create_client(contact.owner).delete(f"/contacts/{contact.id}")
    assert response.status_code < 300, response.content


def restore_contact(contact):
    response = create_client(contact.owner).post(f"/contacts/{contact.id}/restore")
    assert response.status_code == 200, response.content
    return response


def list_statuses(contact):
    return list(contact.appointments.order_by("start_utc").values_list("status", flat=True))


def send_emails_due_in(clock, *, seconds):
    clock.shift(timedelta(seconds=seconds))
    enqueue_due_appointment_emails()


def list_email_states():
    return [email.subject.partition(":")[0] for email in list_contact_emails()]


def test_deletion_cancels_only_future_appointments(owner, contact):
    create_appointment(owner, contact=contact, start_utc=NOW - timedelta(days=1), status="done")
    create_appointment(owner, contact=contact)
    delete_contact(contact)
    assert list_statuses(contact) == ["done", "cancelled"]


def test_past_appointment_of_a_deleted_contact_shows_as_busy(owner, owner_client, contact):
    create_appointment(owner, contact=contact, start_utc=NOW - timedelta(days=1))
    create_appointment(owner, contact=contact)
    delete_contact(contact)
    entries = owner_client.get("/appointments").json()["results"]
    assert [entry["visibility"] for entry in entries] == ["busy"]


def test_cancellation_email_waits_for_the_undo_period(owner, contact, clock):
    post_booking(owner, contact=contact)
    delete_contact(contact)
    send_emails_due_in(clock, seconds=10)
    assert list_email_states() == ["Booked"]
    send_emails_due_in(clock, seconds=30)
    assert list_email_states() == ["Booked", "Cancelled"]


def test_queued_confirmation_does_not_announce_the_deletion_early(owner, contact, clock):
    with simulate_smtp_outage():
        post_booking(owner, contact=contact)
    clock.shift(timedelta(minutes=1))
    delete_contact(contact)
    send_emails_due_in(clock, seconds=1)
    assert list_contact_emails() == []


def test_contact_who_was_never_notified_gets_no_cancellation(owner, contact, clock):
    post_booking(owner, contact=contact, notifyContact=False)
    delete_contact(contact)
    send_emails_due_in(clock, seconds=60)
    assert list_contact_emails() == []


def test_undo_restores_the_previous_statuses(owner, contact):
    for day, status in [(15, "confirmed"), (16, "cancelled"), (17, "scheduled")]:
        create_appointment(
            owner, contact=contact, start_utc=parse_time("10:00", day=day), status=status
        )
    delete_contact(contact)
    restore_contact(contact)
    assert list_statuses(contact) == ["confirmed", "cancelled", "scheduled"]


def test_undo_withdraws_the_cancellation_email(owner, contact, clock):
    post_booking(owner, contact=contact)
    delete_contact(contact)
    restore_contact(contact)
    send_emails_due_in(clock, seconds=60)
    assert list_email_states() == ["Booked"]


def test_undo_after_the_cancellation_email_sends_the_event_again(owner, contact, clock):
    post_booking(owner, contact=contact)
    delete_contact(contact)
    send_emails_due_in(clock, seconds=31)
    restore_contact(contact)
    assert list_email_states() == ["Booked", "Cancelled", "Updated"]
    assert [parse_event(email)["sequence"] for email in list_contact_emails()] == [0, 1, 2]


def test_undo_names_an_appointment_whose_slot_was_taken(owner, contact):
    appointment_id = post_booking(owner, contact=contact).json()["id"]
    delete_contact(contact)
    post_booking(owner, "10:30")
    assert restore_contact(contact).json()["unrestoredAppointments"] == [
        {
            "id": appointment_id,
            "serviceName": "Studio interview",
            "startUtc": "2027-06-15T10:00:00Z",
        }
    ]
    assert list_statuses(contact) == ["cancelled"]
