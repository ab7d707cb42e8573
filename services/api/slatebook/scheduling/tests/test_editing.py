from datetime import timedelta

import pytest

from slatebook.contacts.models import Activity
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.tests.api import NOW, get_clash_names, parse_time, patch_appointment
from slatebook.scheduling.tests.factories import create_appointment, create_service
from slatebook.workspaces.models import Member


@pytest.fixture
def appointment(ana):
    return create_appointment(ana, start_utc=parse_time("10:00"), end_utc=parse_time("12:00"))


def test_move_keeps_the_length_and_ignores_the_appointment_itself(ana, appointment):
    response = patch_appointment(ana, appointment.id, startUtc=parse_time("10:15"))
    assert (response.status_code, response.json()["endUtc"]) == (200, "2027-06-15T12:15:00Z")


def test_refused_move_changes_nothing(ana, appointment):
    create_appointment(ana, start_utc=parse_time("14:00"))
    response = patch_appointment(ana, appointment.id, startUtc=parse_time("13:00"), notes="Late")
    appointment.refresh_from_db()
    assert get_clash_names(response) == ["Ana Silva"]
    assert (appointment.start_utc, appointment.notes) == (parse_time("10:00"), "")


def test_adding_a_busy_member_is_refused(ana, ben, appointment):
    create_appointment(ben, start_utc=parse_time("11:00"))
    response = patch_appointment(ana, appointment.id, memberIds=[ana.id, ben.id])
    assert get_clash_names(response) == ["Ben Carter"]


def test_reactivation_into_a_taken_slot_is_refused(ana, appointment):
    patch_appointment(ana, appointment.id, status="cancelled")
    create_appointment(ana, start_utc=parse_time("11:00"))
    response = patch_appointment(ana, appointment.id, status="confirmed")
    assert get_clash_names(response) == ["Ana Silva"]


def test_new_service_supplies_its_length_and_buffer(ana, appointment):
    service = create_service(ana, duration_min=30, buffer_min=15)
    body = patch_appointment(ana, appointment.id, serviceId=service.id).json()
    assert (body["endUtc"], body["bufferMin"]) == ("2027-06-15T10:30:00Z", 15)


def test_new_service_enforces_its_required_members(ana, appointment):
    service = create_service(ana, duration_min=120, required_members=2)
    response = patch_appointment(ana, appointment.id, serviceId=service.id)
    assert get_field_error_codes(response) == {"memberIds": "too_few_members"}


def test_understaffed_appointment_can_be_marked_done(ana):
    appointment = create_appointment(ana, service=create_service(ana, required_members=2))
    assert patch_appointment(ana, appointment.id, status="done").status_code == 200


@pytest.mark.parametrize("status", Appointment.Status.values[1:])
def test_status_change_is_saved_and_recorded(ana, appointment, status):
    assert patch_appointment(ana, appointment.id, status=status).json()["status"] == status
    activity = Activity.objects.get(subject_id=appointment.id)
    assert (activity.kind, activity.from_value, activity.to_value) == (
        "status_change",
        "scheduled",
        status,
    )


def test_move_records_the_new_start(ana, appointment):
    patch_appointment(ana, appointment.id, startUtc=parse_time("15:00"))
    activity = Activity.objects.get(subject_id=appointment.id)
    assert (activity.kind, activity.from_value) == ("booking", "scheduled")
    assert activity.scheduled_at == parse_time("15:00")


def test_contact_cannot_be_changed(ana, appointment):
    response = patch_appointment(ana, appointment.id, contactId=create_owned_contact(ana).id)
    assert get_field_error_codes(response) == {"contactId": "contact_immutable"}


def test_moving_a_past_appointment_does_not_book_a_removed_member(ana, ben):
    no_show = create_appointment(ana, start_utc=NOW - timedelta(days=1), members=[ana, ben])
    Member.objects.filter(id=ben.id).update(status=Member.Status.REMOVED)
    response = patch_appointment(ana, no_show.id, startUtc=parse_time("10:00"))
    assert response.json()["memberIds"] == [str(ana.id)]


def test_past_appointment_keeps_a_removed_member(ana, ben):
    past = create_appointment(ana, start_utc=NOW - timedelta(days=1), members=[ana, ben])
    Member.objects.filter(id=ben.id).update(status=Member.Status.REMOVED)
    response = patch_appointment(ana, past.id, status="done")
    assert response.json()["memberIds"] == [str(ana.id), str(ben.id)]
