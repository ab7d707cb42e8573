"""Requests that the scheduling tests share. Times are UTC on 15 June 2027."""

from datetime import UTC, datetime

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.scheduling.tests.factories import create_service

NOW = datetime(2027, 6, 1, 9, tzinfo=UTC)


def parse_time(clock_time, *, day=15):
    return datetime.fromisoformat(f"2027-06-{day:02}T{clock_time}Z")


def build_booking_body(
    actor, clock_time="10:00", *, service=None, contact=None, members=None, **fields
):
    return {
        "serviceId": str((service or create_service(actor)).id),
        "contactId": str((contact or create_owned_contact(actor)).id),
        "startUtc": parse_time(clock_time).isoformat(),
        "memberIds": [str(member.id) for member in members or [actor]],
        **fields,
    }


def post_booking(actor, clock_time="10:00", **options):
    return create_client(actor).post(
        "/appointments", build_booking_body(actor, clock_time, **options)
    )


def post_availability_check(actor, clock_time="10:00", **options):
    body = build_booking_body(actor, clock_time, **options)
    return create_client(actor).post("/appointments/availability", body)


def patch_appointment(actor, appointment_id, **changes):
    return create_client(actor).patch(f"/appointments/{appointment_id}", changes)


def get_clash_names(response):
    assert response.status_code == 409, response.content
    return [clash["name"] for clash in response.json()["details"]["clashes"]]
