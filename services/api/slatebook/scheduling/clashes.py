"""The overlap rule, and the search for slots that satisfy it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import UTC, datetime, time, timedelta
from typing import Self
from uuid import UUID
from zoneinfo import ZoneInfo

from django.utils import timezone

from slatebook.scheduling.models import MAX_BUFFER, Appointment, Resource
from slatebook.workspaces.models import Member

SUGGESTION_COUNT = 4
SUGGESTION_STEP = timedelta(minutes=30)
SUGGESTION_HORIZON = timedelta(days=60)
SUGGESTION_DAY_START = time(8)
SUGGESTION_DAY_END = time(20)


@dataclass(frozen=True)
class Slot:
    """The half-open interval [start_utc, end_utc), with the gap that it needs on each side."""

    start_utc: datetime
    end_utc: datetime
    buffer_min: int

    @classmethod
    def from_appointment(cls, appointment: Appointment) -> Self:
        return cls(appointment.start_utc, appointment.end_utc, appointment.buffer_min)

    def clashes_with(self, other: "Slot") -> bool:
        gap = max(self.start_utc - other.end_utc, other.start_utc - self.end_utc)
        return gap < timedelta(minutes=max(self.buffer_min, other.buffer_min))


@dataclass(frozen=True)
class Clash:
    """A member or a resource, and the existing appointment that occupies it."""

    participant: Member | Resource
    appointment: Appointment


def find_clashes(
    *,
    workspace_id: UUID,
    slot: Slot,
    members: Sequence[Member],
    resources: Sequence[Resource] = (),
    ignored_id: UUID | None = None,
) -> list[Clash]:
    """Return the clashes of `slot` in start order. A write must hold the calendar lock."""
    candidates = (
        Appointment.objects.filter(workspace_id=workspace_id)
        .filter_overlapping(slot.start_utc - MAX_BUFFER, slot.end_utc + MAX_BUFFER)
        .exclude_cancelled()
        .exclude(id__in=[ignored_id] if ignored_id else [])
        .order_by("start_utc", "id")
    )
    appointments = [
        other for other in candidates if slot.clashes_with(Slot.from_appointment(other))
    ]
    member_bookings = Appointment.members.through.objects.filter(
        appointment__in=appointments, member__in=members
    )
    resource_bookings = Appointment.resources.through.objects.filter(
        appointment__in=appointments, resource__in=resources
    )
    bookings = {
        *member_bookings.values_list("appointment_id", "member_id"),
        *resource_bookings.values_list("appointment_id", "resource_id"),
    }
    participants: list[Member | Resource] = [*members, *resources]
    return [
        Clash(participant, appointment)
        for appointment in appointments
        for participant in participants
        if (appointment.id, participant.id) in bookings
    ]


def suggest_slots(
    *,
    workspace_id: UUID,
    slot: Slot,
    zone: ZoneInfo,
    members: Sequence[Member],
    resources: Sequence[Resource],
    ignored_id: UUID | None,
) -> list[Slot]:
    """Return the next future slots as long as `slot` in which every participant is free."""
    duration = slot.end_utc - slot.start_utc
    earliest = max(slot.start_utc, timezone.now())
    search_window = Slot(earliest, earliest + SUGGESTION_HORIZON + duration, slot.buffer_min)
    clashes = find_clashes(
        workspace_id=workspace_id,
        slot=search_window,
        members=members,
        resources=resources,
        ignored_id=ignored_id,
    )
    busy_slots = {Slot.from_appointment(clash.appointment) for clash in clashes}
    suggestions = []
    for start in iterate_daytime_starts(after=earliest, zone=zone):
        candidate = replace(slot, start_utc=start, end_utc=start + duration)
        if not any(candidate.clashes_with(busy_slot) for busy_slot in busy_slots):
            suggestions.append(candidate)
        if len(suggestions) == SUGGESTION_COUNT:
            break
    return suggestions


def iterate_daytime_starts(*, after: datetime, zone: ZoneInfo) -> Iterator[datetime]:
    """Yield, in UTC, each daytime hour and half hour of `zone` within the horizon."""
    # Steps are added in UTC, so a skipped or repeated local hour needs no special case.
    start = after.astimezone(zone).replace(minute=0, second=0, microsecond=0).astimezone(UTC)
    while start <= after + SUGGESTION_HORIZON:
        local_time = start.astimezone(zone).time()
        if start > after and SUGGESTION_DAY_START <= local_time < SUGGESTION_DAY_END:
            yield start
        start += SUGGESTION_STEP
