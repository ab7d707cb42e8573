"""Races between requests that each run on their own database connection."""

from functools import partial
from threading import Barrier
from unittest.mock import DEFAULT, Mock, patch

import pytest
from django.db import transaction
from django.utils import timezone

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.core.tests.concurrency import run_concurrently
from slatebook.projects import services as project_services
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling import services as scheduling_services
from slatebook.scheduling.models import Appointment, PendingEmail
from slatebook.scheduling.tasks import send_appointment_email
from slatebook.scheduling.tests.api import build_booking_body, parse_time, patch_appointment
from slatebook.scheduling.tests.factories import create_appointment, create_resource
from slatebook.scheduling.tests.mail import list_contact_emails

pytestmark = pytest.mark.django_db(transaction=True)


def send_concurrently(senders):
    """Call each sender in its own thread, and return the sorted response statuses."""
    return sorted(response.status_code for response in run_concurrently(*senders))


def build_booking_sender(actor, clock_time="10:00", **options):
    body = build_booking_body(actor, clock_time, **options)
    return partial(create_client(actor).post, "/appointments", body)


def wait_before_first_call(module, function_name, barrier):
    def wait_for_barrier(*args, **kwargs):
        if spy.call_count == 1:
            barrier.wait()
        return DEFAULT

    spy = Mock(wraps=getattr(module, function_name), side_effect=wait_for_barrier)
    return patch.object(module, function_name, spy)


def test_one_of_50_requests_for_a_slot_is_booked(ana):
    statuses = send_concurrently([build_booking_sender(ana) for _ in range(50)])
    assert statuses == [201] + [409] * 49
    assert (Appointment.objects.count(), len(list_contact_emails())) == (1, 1)


def test_overlapping_requests_for_a_member_book_one(ana):
    senders = [build_booking_sender(ana, "10:00"), build_booking_sender(ana, "10:30")]
    assert send_concurrently(senders) == [201, 409]
    assert Appointment.objects.count() == 1


def test_overlapping_requests_for_a_resource_book_one(ana, ben):
    resource_ids = [create_resource(ana).id]
    senders = [
        build_booking_sender(ana, "10:00", resourceIds=resource_ids),
        build_booking_sender(ben, "10:30", resourceIds=resource_ids),
    ]
    assert send_concurrently(senders) == [201, 409]
    assert Appointment.objects.count() == 1


def test_members_who_book_each_other_both_succeed(ana, ben):
    senders = [build_booking_sender(ana, members=[ben]), build_booking_sender(ben, members=[ana])]
    assert send_concurrently(senders) == [201, 201]


def test_move_reactivation_and_booking_compete_for_one_slot(ana):
    moved = create_appointment(ana)
    cancelled = create_appointment(ana, start_utc=parse_time("10:00"), status="cancelled")
    senders = [
        partial(patch_appointment, ana, moved.id, startUtc=parse_time("10:00")),
        partial(patch_appointment, ana, cancelled.id, status="scheduled"),
        build_booking_sender(ana),
    ]
    assert send_concurrently(senders)[1:] == [409, 409]
    assert (
        Appointment.objects.exclude_cancelled().filter(start_utc=parse_time("10:00")).count() == 1
    )


def test_contact_deleted_during_bookings_keeps_no_active_appointment(owner):
    contact = create_owned_contact(owner)
    senders = [build_booking_sender(owner, f"{hour}:00", contact=contact) for hour in range(10, 15)]
    delete_contact = partial(create_client(owner).delete, f"/contacts/{contact.id}")
    assert max(send_concurrently([*senders, delete_contact])) < 500
    assert not Appointment.objects.exclude_cancelled().exists()


def test_sending_an_email_does_not_wait_for_the_lock_of_another(ana):
    pending_emails = [
        PendingEmail.objects.create(
            appointment=create_appointment(ana), sequence=0, due_at=timezone.now()
        )
        for _ in range(2)
    ]
    with transaction.atomic():
        PendingEmail.objects.select_for_update().get(id=pending_emails[1].id)
        run_concurrently(partial(send_appointment_email, str(pending_emails[0].id)))
    assert list(PendingEmail.objects.all()) == pending_emails[1:]


def test_project_move_and_booking_for_that_project_both_succeed(owner):
    """The move holds the board's lock and waits for the contact, which the booking holds."""
    project = create_owned_project(owner)
    book = build_booking_sender(owner, contact=project.contact, projectId=project.id)
    move = partial(create_client(owner).post, f"/projects/{project.id}/move", {"status": "booked"})
    barrier = Barrier(2, timeout=30)
    with (
        wait_before_first_call(project_services, "save_project", barrier),
        wait_before_first_call(scheduling_services, "save_proposal", barrier),
    ):
        assert send_concurrently([book, move]) == [200, 201]
