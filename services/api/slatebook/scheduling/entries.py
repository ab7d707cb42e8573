"""Builds calendar entries from plain rows, which cost half as much as models and serializer fields.

`serializers.py` documents the result, and the test client checks responses against it.
"""

from collections import defaultdict
from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.db.models import Case, F, OuterRef, QuerySet, Subquery, When

from slatebook.contacts.models import match_visible_contact
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment, Service
from slatebook.workspaces.models import Member

ENTRY_COLUMNS = [
    "id",
    "workspace_id",
    "service_id",
    "contact_id",
    "contact_name",
    "is_contact_visible",
    "project_id",
    "project_title",
    "start_utc",
    "end_utc",
    "timezone",
    "buffer_min",
    "status",
    "address",
    "notes",
    "created_at",
    "updated_at",
]
BUSY_ENTRY_KEYS = ["id", "start_utc", "end_utc", "member_ids", "resource_ids"]
BOOKING_MODELS: dict[str, Any] = {
    "member": Appointment.members.through,
    "resource": Appointment.resources.through,
}


def select_entry_rows(
    appointments: QuerySet[Appointment], *extra_columns: str, member: Member
) -> QuerySet[Any, Any]:
    """Select what an entry shows to `member`."""
    project = Project.objects.filter_by_access(member).filter(id=OuterRef("project_id"))
    is_contact_visible = match_visible_contact(member, prefix="contact__")
    rows = appointments.annotate(
        contact_name=F("contact__full_name"),
        is_contact_visible=Case(When(is_contact_visible, then=True), default=False),
        project_title=Subquery(project.values("title")),
    )
    return rows.values_list(*ENTRY_COLUMNS, *extra_columns, named=True)


def build_entries(rows: Sequence[Any]) -> list[dict[str, Any]]:
    """Return the full entry of each row of `select_entry_rows`."""
    appointment_ids = [row.id for row in rows]
    services = fetch_services({row.service_id for row in rows})
    members = fetch_bookings(appointment_ids, "member", ["id", "name", "status"])
    resources = fetch_bookings(appointment_ids, "resource", ["id", "name", "kind", "is_archived"])
    return [
        {
            "visibility": "full",
            **{column: getattr(row, column) for column in ENTRY_COLUMNS},
            **services[row.service_id],
            "members": members[row.id],
            "member_ids": [member["id"] for member in members[row.id]],
            "resources": resources[row.id],
            "resource_ids": [resource["id"] for resource in resources[row.id]],
        }
        for row in rows
    ]


def build_entries_or_busy(rows: Sequence[Any]) -> list[dict[str, Any]]:
    """Also takes the `is_visible` column of `filter_by_access_or_busy`, and obeys it."""
    return [
        entry if row.is_visible else redact_entry(entry)
        for row, entry in zip(rows, build_entries(rows), strict=True)
    ]


def redact_entry(entry: dict[str, Any]) -> dict[str, Any]:
    return {"visibility": "busy", **{key: entry[key] for key in BUSY_ENTRY_KEYS}}


def fetch_services(service_ids: set[UUID]) -> dict[UUID, dict[str, Any]]:
    """Read apart from the appointments: joined, this small table would lead the query plan."""
    services = Service.objects.filter(id__in=service_ids)
    rows = services.values_list("id", "name", "color_index", "required_members")
    return {
        service_id: {"service_name": name, "color_index": color, "required_members": member_count}
        for service_id, name, color, member_count in rows
    }


def fetch_bookings(
    appointment_ids: list[UUID], relation: str, fields: list[str]
) -> defaultdict[UUID, list[dict[str, Any]]]:
    """Return the `fields` of each appointment's members or resources, as `relation` selects."""
    bookings = BOOKING_MODELS[relation].objects.filter(appointment_id__in=appointment_ids)
    columns = [f"{relation}__{field}" for field in fields]
    rows = bookings.order_by(f"{relation}__created_at").values_list("appointment_id", *columns)
    participants = defaultdict(list)
    for appointment_id, *values in rows:
        participants[appointment_id].append(dict(zip(fields, values, strict=True)))
    return participants
