"""The overlap rule, and the search for slots that satisfy it."""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from datetime import UTC, datetime, time, timedelta
from itertools import islice
from typing import Self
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
class Proposal:
    """The slot, members and resources that a new or an existing appointment would occupy."""

    appointment: Appointment
    slot: Slot
    members: Sequence[Member]
    resources: Sequence[Resource]

    @classmethod
    def from_appointment(cls, appointment: Appointment) -> Self:
        members, resources = list(appointment.members.all()), list(appointment.resources.all())
        return cls(appointment, Slot.from_appointment(appointment), members, resources)

    def occupies_same_as(self, other: "Proposal") -> bool:
        participants = {*self.members, *self.resources}
        return self.slot == other.slot and participants == {*other.members, *other.resources}


@dataclass(frozen=True)
class Clash:
    """A member or a resource, and the existing appointment that occupies it."""

    participant: Member | Resource
    appointment: Appointment


class ClashError(Exception):
    def __init__(self, proposal: Proposal, clashes: list[Clash]) -> None:
        super().__init__(f"{proposal.slot} has {len(clashes)} clashes.")
        self.proposal = proposal
        self.clashes = clashes


def find_clashes(proposal: Proposal) -> list[Clash]:
    """Return the clashes of `proposal` in start order. A write must hold the calendar lock."""
    slot, appointment = proposal.slot, proposal.appointment
    nearby_appointments = (
        Appointment.objects.filter(workspace_id=appointment.workspace_id)
        .filter_overlapping(slot.start_utc - MAX_BUFFER, slot.end_utc + MAX_BUFFER)
        .exclude_cancelled()
        .exclude(id=appointment.id)
        .only("start_utc", "end_utc", "buffer_min")
        .order_by("start_utc", "id")
    )
    overlapping_appointments = [
        other for other in nearby_appointments if slot.clashes_with(Slot.from_appointment(other))
    ]
    member_bookings = Appointment.members.through.objects.filter(
        appointment__in=overlapping_appointments, member__in=proposal.members
    )
    resource_bookings = Appointment.resources.through.objects.filter(
        appointment__in=overlapping_appointments, resource__in=proposal.resources
    )
    bookings = {
        *member_bookings.values_list("appointment_id", "member_id"),
        *resource_bookings.values_list("appointment_id", "resource_id"),
    }
    participants: list[Member | Resource] = [*proposal.members, *proposal.resources]
    return [
        Clash(participant, other)
        for other in overlapping_appointments
        for participant in participants
        if (other.id, participant.id) in bookings
    ]


def suggest_slots(proposal: Proposal) -> list[Slot]:
    """Return the next future slots of the same length in which every participant is free."""
    slot = proposal.slot
    duration = slot.end_utc - slot.start_utc
    earliest = max(slot.start_utc, timezone.now())
    search_window = Slot(earliest, earliest + SUGGESTION_HORIZON + duration, slot.buffer_min)
    clashes = find_clashes(replace(proposal, slot=search_window))
    busy_slots = [Slot.from_appointment(clash.appointment) for clash in clashes]
    candidates = (
        Slot(start, start + duration, slot.buffer_min)
        for start in iterate_daytime_starts(earliest, ZoneInfo(proposal.appointment.timezone))
    )
    free_slots = (
        candidate for candidate in candidates if not any(map(candidate.clashes_with, busy_slots))
    )
    return list(islice(free_slots, SUGGESTION_COUNT))


def iterate_daytime_starts(after: datetime, zone: ZoneInfo) -> Iterator[datetime]:
    """Yield, in UTC, each daytime hour and half hour of `zone` within the horizon."""
    # Steps are added in UTC, so a skipped or repeated local hour needs no special case.
    start = after.astimezone(zone).replace(minute=0, second=0, microsecond=0).astimezone(UTC)
    while start <= after + SUGGESTION_HORIZON:
        local_time = start.astimezone(zone).time()
        if start > after and SUGGESTION_DAY_START <= local_time < SUGGESTION_DAY_END:
            yield start
        start += SUGGESTION_STEP
