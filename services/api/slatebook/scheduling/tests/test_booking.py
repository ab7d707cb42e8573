import pytest

from slatebook.contacts.models import Activity
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.signals import appointment_booked
from slatebook.scheduling.tests.api import (
    get_clash_names,
    parse_time,
    patch_appointment,
    post_booking,
)
from slatebook.scheduling.tests.factories import create_appointment, create_resource, create_service
from slatebook.workspaces.tests.factories import MemberFactory


def test_two_members_are_booked_together(ana, ben):
    service = create_service(ana, required_members=2)
    response = post_booking(ana, service=service, members=[ana, ben])
    assert response.status_code == 201
    assert [member["name"] for member in response.json()["members"]] == ["Ana Silva", "Ben Carter"]


def test_end_resources_and_timezone_have_defaults(ana):
    drone = create_resource(ana)
    body = post_booking(ana, service=create_service(ana, duration_min=90, resources=[drone])).json()
    assert body["endUtc"] == "2027-06-15T11:30:00Z"
    assert body["resourceIds"] == [str(drone.id)]
    assert body["timezone"] == "Europe/London"


def test_empty_resource_list_overrides_the_service(ana):
    service = create_service(ana, resources=[create_resource(ana)])
    assert post_booking(ana, service=service, resourceIds=[]).json()["resourceIds"] == []


def test_true_duration_is_kept_across_a_clock_change(ana):
    service = create_service(ana, duration_min=300)
    response = post_booking(ana, service=service, startUtc="2027-10-30T22:00:00+01:00")
    assert response.json()["endUtc"] == "2027-10-31T02:00:00Z"


def test_overlap_names_the_member_and_the_time(ana):
    existing = create_appointment(ana, start_utc=parse_time("10:00"))
    response = post_booking(ana, "10:30")
    assert response.json()["message"] == "Already booked: Ana Silva."
    assert response.json()["details"]["clashes"] == [
        {
            "kind": "member",
            "id": str(ana.id),
            "name": "Ana Silva",
            "startUtc": "2027-06-15T10:00:00Z",
            "endUtc": "2027-06-15T11:00:00Z",
            "bufferMin": 0,
            "appointmentId": str(existing.id),
            "serviceName": "Studio interview",
        }
    ]
    assert Appointment.objects.count() == 1


def test_each_member_of_a_shared_appointment_is_busy(ana, ben):
    create_appointment(
        ana, start_utc=parse_time("10:00"), end_utc=parse_time("12:00"), members=[ana, ben]
    )
    assert get_clash_names(post_booking(ben, "11:00")) == ["Ben Carter"]


def test_overlap_names_the_resource(ana, ben):
    drone = create_resource(ana)
    create_appointment(ana, start_utc=parse_time("10:00"), resources=[drone])
    assert get_clash_names(post_booking(ben, "10:30", resourceIds=[drone.id])) == ["Mavic 3"]


@pytest.mark.parametrize(
    ("clock_time", "expected_status"),
    [("09:15", 409), ("11:15", 409), ("09:00", 201), ("11:30", 201)],
)
def test_buffer_of_the_existing_appointment_applies(ana, clock_time, expected_status):
    create_appointment(ana, start_utc=parse_time("10:00"), buffer_min=30)
    response = post_booking(ana, clock_time, service=create_service(ana, duration_min=30))
    assert response.status_code == expected_status


@pytest.mark.parametrize(("clock_time", "expected_status"), [("11:29", 409), ("11:30", 201)])
def test_larger_buffer_applies_rather_than_the_sum(ana, clock_time, expected_status):
    create_appointment(ana, start_utc=parse_time("10:00"), buffer_min=20)
    response = post_booking(ana, clock_time, service=create_service(ana, buffer_min=30))
    assert response.status_code == expected_status


def test_adjacent_appointments_do_not_clash(ana):
    create_appointment(ana, start_utc=parse_time("10:00"))
    assert post_booking(ana, "11:00").status_code == 201


def test_longest_appointment_blocks_its_last_minute(ana):
    post_booking(ana, startUtc="2027-05-15T10:01:00Z", endUtc="2027-06-15T10:01:00Z")
    assert get_clash_names(post_booking(ana, "10:00")) == ["Ana Silva"]


@pytest.mark.parametrize("status", Appointment.Status.values)
def test_every_status_but_cancelled_blocks_the_slot(ana, status):
    create_appointment(ana, start_utc=parse_time("10:00"), status=status)
    assert post_booking(ana).status_code == (201 if status == "cancelled" else 409)


def test_repeated_member_counts_once(ana):
    response = post_booking(
        ana, service=create_service(ana, required_members=2), members=[ana, ana]
    )
    assert get_field_error_codes(response) == {"memberIds": "too_few_members"}


@pytest.mark.parametrize("status", ["invited", "removed"])
def test_inactive_member_is_refused(ana, status):
    inactive_member = MemberFactory(workspace=ana.workspace, status=status)
    response = post_booking(ana, members=[ana, inactive_member])
    assert get_field_error_codes(response) == {"memberIds": "does_not_exist"}


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("memberIds", [], "too_few_members"),
        ("endUtc", "2027-06-15T10:00:00Z", "end_before_start"),
        ("endUtc", "2027-07-16T10:01:00Z", "duration_too_long"),
        ("startUtc", "9999-12-31T23:59:00Z", "out_of_range"),
        ("startUtc", "tomorrow", "invalid"),
        ("timezone", "Mars/Olympus", "invalid_timezone"),
        ("address", "x" * 301, "max_length"),
    ],
)
def test_invalid_field_is_refused(ana, field, value, expected_code):
    assert get_field_error_codes(post_booking(ana, **{field: value})) == {field: expected_code}


def test_project_of_another_contact_is_refused(owner):
    response = post_booking(owner, projectId=create_owned_project(owner).id)
    assert get_field_error_codes(response) == {"projectId": "project_contact_mismatch"}


def test_booking_records_an_activity(ana):
    contact = create_owned_contact(ana)
    post_booking(ana, contact=contact)
    activity = Activity.objects.get(contact=contact, kind="booking")
    assert (activity.actor, activity.subject_name) == (ana, "Studio interview")
    assert activity.scheduled_at == parse_time("10:00")


def test_booking_publishes_an_event(ana, published_events):
    appointment_id = post_booking(ana).json()["id"]
    expected_event = (
        "appointment:changed",
        {"id": appointment_id},
        f"workspace:{ana.workspace_id}",
    )
    assert expected_event in published_events


def test_signal_is_sent_for_a_booking_and_not_for_a_move(ana):
    received = []

    def record_signal(appointment, actor, **kwargs):
        received.append((actor, list(appointment.members.all())))

    appointment_booked.connect(record_signal)
    patch_appointment(ana, post_booking(ana).json()["id"], startUtc=parse_time("14:00"))
    appointment_booked.disconnect(record_signal)
    assert received == [(ana, [ana])]
