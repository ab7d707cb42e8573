from datetime import timedelta
from functools import partial

import pytest
from django.db import transaction
from hypothesis import given
from hypothesis import strategies as st

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.scheduling.clashes import ClashError, suggest_slots
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.services import book_appointment
from slatebook.scheduling.tests.api import parse_time, post_availability_check, post_booking
from slatebook.scheduling.tests.factories import create_appointment, create_resource, create_service

TICK_MINUTES = 15


def get_next_starts(availability):
    return [slot["startUtc"] for slot in availability["nextSlots"]]


def test_free_slot_is_available_and_nothing_is_saved(ana):
    availability = post_availability_check(ana).json()
    assert (availability["isAvailable"], availability["clashes"]) == (True, [])
    assert not Appointment.objects.exists()


def test_missing_members_are_counted(ana):
    service = create_service(ana, required_members=3)
    availability = post_availability_check(ana, service=service).json()
    assert (availability["isAvailable"], availability["missingMemberCount"]) == (False, 2)


def test_edited_appointment_does_not_clash_with_itself(ana):
    appointment = create_appointment(ana, start_utc=parse_time("10:00"))
    response = post_availability_check(ana, "10:15", appointmentId=appointment.id)
    assert response.json()["isAvailable"]


def test_next_slots_avoid_every_member_resource_and_buffer(ana, ben, owner):
    drone = create_resource(ana)
    create_appointment(ana, start_utc=parse_time("10:00"))
    create_appointment(ben, start_utc=parse_time("11:30"), buffer_min=30)
    create_appointment(owner, start_utc=parse_time("14:30"), resources=[drone])
    response = post_availability_check(ana, members=[ana, ben], resourceIds=[drone.id])
    assert get_next_starts(response.json()) == [
        f"2027-06-15T{clock_time}:00Z" for clock_time in ("13:00", "13:30", "15:30", "16:00")
    ]


def test_next_slots_skip_the_night_of_the_given_timezone(ana):
    create_appointment(ana, start_utc=parse_time("10:00"), end_utc=parse_time("15:00"))
    response = post_availability_check(ana, timezone="Asia/Kathmandu")
    assert get_next_starts(response.json())[0] == "2027-06-16T02:15:00Z"


def test_next_slots_are_in_the_future(ana, clock):
    create_appointment(ana, start_utc=parse_time("10:00"))
    clock.move_to(parse_time("14:10"))
    assert get_next_starts(post_availability_check(ana).json())[0] == "2027-06-15T14:30:00Z"


def test_conflict_response_carries_the_availability(ana):
    create_appointment(ana, start_utc=parse_time("10:00"))
    assert post_booking(ana).json()["details"] == post_availability_check(ana).json()


def list_minutes(start, end, padding_min=0):
    origin, minute = parse_time("00:00"), timedelta(minutes=1)
    return set(
        range((start - origin) // minute - padding_min, (end - origin) // minute + padding_min)
    )


def find_clashes_by_brute_force(bookings, start, end, buffer_min, participants):
    """Compare sets of minutes: neither appointment may enter the other's padded interval."""
    return {
        (booking.id, participant)
        for booking, booked_participants in bookings
        for participant in participants & booked_participants
        if list_minutes(start, end, buffer_min) & list_minutes(booking.start_utc, booking.end_utc)
        or list_minutes(start, end)
        & list_minutes(booking.start_utc, booking.end_utc, booking.buffer_min)
    }


REQUEST_STRATEGY = st.tuples(
    st.integers(0, 40),
    st.integers(1, 12),
    st.sampled_from([0, 15, 45]),
    st.sets(st.integers(0, 2), min_size=1),
    st.sets(st.integers(0, 1)),
)


def test_clashes_and_suggestions_agree_with_brute_force(owner, ana, ben):
    all_members, all_resources = [owner, ana, ben], [create_resource(owner), create_resource(owner)]
    services = {minutes: create_service(owner, buffer_min=minutes) for minutes in (0, 15, 45)}
    contact = create_owned_contact(owner, email="", phone="+442079460958")

    def check_request(
        bookings, start_tick, tick_count, buffer_min, member_indexes, resource_indexes
    ):
        start = parse_time("08:00") + timedelta(minutes=start_tick * TICK_MINUTES)
        end = start + timedelta(minutes=tick_count * TICK_MINUTES)
        members = [all_members[index] for index in member_indexes]
        resources = [all_resources[index] for index in resource_indexes]
        participants = {*members, *resources}
        expected = find_clashes_by_brute_force(bookings, start, end, buffer_min, participants)
        book_request = partial(
            book_appointment,
            actor=owner,
            contact=contact,
            service=services[buffer_min],
            start_utc=start,
            end_utc=end,
            members=members,
            resources=resources,
        )
        if not expected:
            bookings.append((book_request(), participants))
            return
        with pytest.raises(ClashError) as raised:
            book_request()
        clashes = {(clash.appointment.id, clash.participant) for clash in raised.value.clashes}
        assert clashes == expected
        for slot in suggest_slots(raised.value.proposal):
            assert not find_clashes_by_brute_force(
                bookings, slot.start_utc, slot.end_utc, buffer_min, participants
            )

    @given(st.lists(REQUEST_STRATEGY, min_size=2, max_size=8))
    def check_requests(requests):
        with transaction.atomic():
            bookings = []
            for request in requests:
                check_request(bookings, *request)
            transaction.set_rollback(True)

    check_requests()
