"""Custom fields with values, notes and calls for the demo contacts."""

from datetime import timedelta
from typing import Any

from django.utils import timezone

from demo.studio import DemoStudio
from demo.videos import create_demo_video
from slatebook.contacts.activities import record_activity
from slatebook.contacts.calls import log_call
from slatebook.contacts.custom_fields import create_custom_field
from slatebook.contacts.models import Activity
from slatebook.contacts.services import update_contact

PACKAGES = ["Highlights", "Full day", "Brand film", "Event recap"]
FIELD_ROWS = [
    ("Venue walk-through", "video"),
    ("Venue", "text"),
    ("Event date", "date"),
    ("Guests", "number"),
    ("Package", "select"),
]
# Contact, venue, days until the event, guests, package.
VALUE_ROWS = [
    ("Amara", "Priston Mill, Bath", 13, 140, "Full day"),
    ("Lena", "Fernhill House", None, None, "Brand film"),
    ("Priya", "Bristol Beacon", 5, 600, "Event recap"),
    ("Isla", "Elmore Court", -45, 90, "Full day"),
    ("Chloe", "The Tithe Barn", 210, 120, "Highlights"),
    ("Marco", "A barn near Frome, not yet booked", 300, 80, None),
]
# Contact, age in hours, text.
NOTE_ROWS = [
    ("Amara", 900, "Referred by Hannah. Wants a relaxed, documentary feel with no posed shots."),
    ("Amara", 120, "The venue allows the drone until 18:00. Her grandmother is giving a speech."),
    ("Lena", 200, "Needs a 90-second cut for the website and three vertical edits."),
    ("Owen", 70, "The still house is loud before noon, so record interviews after lunch."),
    ("Chloe", 300, "Comparing us with one other studio. Deciding by the end of the month."),
]
# Contact, age in hours, outcome, notes.
CALL_ROWS = [
    ("Amara", 480, "connected", "Went through the running order. Ceremony at 14:00."),
    ("Noor", 50, "connected", "Happy with the script. Legal sign-off is due this week."),
    ("Felix", 96, "voicemail", "Left a message about the spring campaign quote."),
    ("Jon", 30, "no_answer", ""),
    ("Marco", 20, "connected", "Would like to see a barn wedding before booking."),
]


def create_demo_contact_details(studio: DemoStudio) -> None:
    create_custom_values(studio)
    now = timezone.now()
    for name, age_hours, body in NOTE_ROWS:
        contact = studio.contacts[name]
        record_activity(
            contact=contact,
            kind=Activity.Kind.NOTE,
            actor=contact.owner,
            body=body,
            created_at=now - timedelta(hours=age_hours),
        )
    for index, (name, age_hours, outcome, body) in enumerate(CALL_ROWS):
        contact = studio.contacts[name]
        log_call(
            contact=contact,
            actor=contact.owner or studio.owner,
            outcome=outcome,
            body=body,
            idempotency_key=f"demo-call-{index}",
            occurred_at=now - timedelta(hours=age_hours),
        )


def create_custom_values(studio: DemoStudio) -> None:
    field_ids = {}
    for label, kind in FIELD_ROWS:
        options = PACKAGES if kind == "select" else []
        field = create_custom_field(
            workspace=studio.workspace, label=label, kind=kind, options=options
        )
        field_ids[kind] = str(field.id)
    today = studio.workspace.get_today()
    for name, venue, day_offset, guest_count, package in VALUE_ROWS:
        values: dict[str, Any] = {
            "text": venue,
            "date": None if day_offset is None else str(today + timedelta(days=day_offset)),
            "number": guest_count,
            "select": package,
            "video": str(create_demo_video(studio.owner).id) if name == "Amara" else None,
        }
        studio.contacts[name] = update_contact(
            contact=studio.contacts[name],
            custom_values={field_ids[kind]: value for kind, value in values.items()},
        )
