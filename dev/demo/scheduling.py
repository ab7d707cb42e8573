"""Services, resources and a calendar that runs from last week to two weeks from today."""

from datetime import UTC, datetime, time, timedelta
from typing import NamedTuple
from zoneinfo import ZoneInfo

from demo.studio import DemoStudio
from slatebook.scheduling.catalog import create_resource, create_service
from slatebook.scheduling.models import Appointment, Resource, Service
from slatebook.scheduling.services import book_appointment

RESOURCE_KINDS = {
    "Studio A": "room",
    "Studio B": "room",
    "FX6": "camera",
    "A7S III": "camera",
    "Mavic 3": "drone",
    "Edit suite": "room",
}

# Name, duration and buffer in minutes, required members, resources.
SERVICE_ROWS = [
    ("Studio interview", 120, 30, 2, ["Studio A", "FX6"]),
    ("Drone survey", 60, 30, 2, ["Mavic 3"]),
    ("Discovery call", 30, 0, 1, []),
    ("Location recce", 90, 30, 1, ["A7S III"]),
    ("Edit review", 60, 0, 1, ["Edit suite"]),
    ("Shoot day", 480, 60, 2, ["FX6", "A7S III"]),
]


class Row(NamedTuple):
    day_offset: int
    local_time: str
    service: str
    contact: str
    members: list[str]
    address: str = ""
    notes: str = ""
    status: str = ""
    resources: list[str] | None = None
    hours: int = 0


APPOINTMENT_ROWS = [
    Row(-6, "09:00", "Shoot day", "Priya", ["Maya", "Jo"], "Bristol Beacon, Trenchard Street"),
    Row(-5, "11:00", "Edit review", "Isla", ["Dev"]),
    Row(-4, "14:00", "Discovery call", "Felix", ["Jo"], status="no_show"),
    Row(-3, "10:00", "Studio interview", "Grace", ["Maya", "Dev"]),
    Row(-2, "09:30", "Location recce", "Yusuf", ["Jo"], "Copperleaf Hotel, Bath"),
    Row(-2, "15:00", "Discovery call", "Sofia", ["Maya"]),
    Row(-1, "11:00", "Edit review", "Tom", ["Maya"]),
    Row(-1, "14:00", "Discovery call", "Jon", ["Dev"]),
    Row(0, "08:00", "Location recce", "Sam", ["Jo"], "Avon Rowing Club, Saltford"),
    Row(
        0,
        "10:00",
        "Studio interview",
        "Noor",
        ["Maya", "Dev"],
        notes="Two speakers. Teleprompter for the second.",
        status="confirmed",
    ),
    Row(
        0,
        "13:00",
        "Drone survey",
        "Lena",
        ["Dev", "Jo"],
        "Fernhill Estate, Almondsbury",
        "Park by the stables. Check the wind at noon.",
    ),
    Row(0, "14:30", "Studio interview", "Owen", ["Dev", "Jo"], resources=["Studio B"]),
    Row(0, "15:00", "Discovery call", "Marco", ["Maya"]),
    Row(0, "17:00", "Edit review", "Hannah", ["Maya"], notes="First look at the highlights."),
    Row(1, "09:30", "Discovery call", "Rosa", ["Maya"], status="confirmed"),
    Row(1, "11:00", "Location recce", "Amara", ["Maya"], "Coombe Lodge, Blagdon"),
    Row(1, "11:30", "Edit review", "Priya", ["Jo"]),
    Row(1, "12:00", "Discovery call", "Callum", ["Dev"]),
    Row(
        2,
        "09:00",
        "Shoot day",
        "Yusuf",
        ["Dev", "Jo"],
        "Copperleaf Hotel, Bath",
        "Rooms and spa on day one, restaurant on day two.",
        "confirmed",
        hours=32,
    ),
    Row(2, "14:00", "Discovery call", "Elif", ["Maya"]),
    Row(3, "10:00", "Edit review", "Tom", ["Maya"], status="confirmed"),
    Row(4, "10:00", "Studio interview", "Grace", ["Maya", "Jo"]),
    Row(4, "15:00", "Discovery call", "Daniel", ["Dev"], status="cancelled"),
    Row(5, "09:00", "Drone survey", "Sam", ["Dev", "Jo"], "Avon Rowing Club, Saltford"),
    Row(5, "13:00", "Discovery call", "Chloe", ["Maya"]),
    Row(
        6,
        "11:00",
        "Shoot day",
        "Amara",
        ["Maya", "Dev", "Jo"],
        "Coombe Lodge, Blagdon",
        "Ceremony at 13:00.",
        "confirmed",
        hours=11,
    ),
    Row(8, "10:00", "Edit review", "Noor", ["Maya"]),
    Row(8, "10:30", "Discovery call", "Aisha", ["Jo"]),
    Row(9, "09:00", "Shoot day", "Owen", ["Maya", "Dev"], "Harbour Gin Distillery, Bristol"),
    Row(10, "14:00", "Location recce", "Felix", ["Jo"], "Moreau Cycles, Clifton"),
    Row(11, "11:00", "Edit review", "Lena", ["Dev"]),
    Row(13, "10:00", "Studio interview", "Daniel", ["Dev", "Jo"]),
]


def create_demo_scheduling(studio: DemoStudio) -> None:
    resources = {
        name: create_resource(workspace=studio.workspace, name=name, kind=kind)
        for name, kind in RESOURCE_KINDS.items()
    }
    services = {
        name: create_service(
            workspace=studio.workspace,
            name=name,
            duration_min=duration_min,
            buffer_min=buffer_min,
            required_members=required_members,
            resources=[resources[resource_name] for resource_name in resource_names],
        )
        for name, duration_min, buffer_min, required_members, resource_names in SERVICE_ROWS
    }
    for row in APPOINTMENT_ROWS:
        book_demo_appointment(studio, row, service=services[row.service], resources=resources)


def book_demo_appointment(
    studio: DemoStudio, row: Row, *, service: Service, resources: dict[str, Resource]
) -> None:
    day = studio.workspace.get_today() + timedelta(days=row.day_offset)
    zone = ZoneInfo(studio.workspace.timezone)
    start = datetime.combine(day, time.fromisoformat(row.local_time), zone).astimezone(UTC)
    duration = timedelta(hours=row.hours) if row.hours else timedelta(minutes=service.duration_min)
    default_status = Appointment.Status.DONE if row.day_offset < 0 else Appointment.Status.SCHEDULED
    contact = studio.contacts[row.contact]
    book_appointment(
        actor=studio.owner,
        contact=contact,
        project=contact.projects.first(),
        service=service,
        start_utc=start,
        end_utc=start + duration,
        members=[studio.members[name] for name in row.members],
        resources=row.resources and [resources[name] for name in row.resources],
        address=row.address,
        notes=row.notes,
        status=row.status or default_status,
        notify_contact=False,
    )
