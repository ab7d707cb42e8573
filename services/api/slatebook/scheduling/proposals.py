"""Turns an editor's fields into a proposal, and checks the rules that a proposal must meet."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any

from django.utils import timezone

from slatebook.core.errors import raise_field_error
from slatebook.scheduling.catalog import validate_resources_not_archived
from slatebook.scheduling.clashes import ClashError, Proposal, Slot, find_clashes
from slatebook.scheduling.models import MAX_DURATION, Appointment, Resource, Service
from slatebook.workspaces.models import Member


def apply_changes(
    appointment: Appointment,
    *,
    service: Service | None = None,
    members: list[Member] | None = None,
    resources: list[Resource] | None = None,
    **changes: Any,
) -> Proposal:
    """Set the changes on `appointment` without saving it.

    A new service supplies the buffer and the default length; otherwise the length is kept.
    A new appointment takes its default resources from the service. Only an appointment that has
    started keeps its removed members.
    """
    if service is not None and service.id != appointment.service_id:
        appointment.service, appointment.buffer_min = service, service.buffer_min
        duration = timedelta(minutes=service.duration_min)
    else:
        duration = appointment.end_utc - appointment.start_utc
    for field, value in changes.items():
        setattr(appointment, field, value)
    if "end_utc" not in changes:
        appointment.end_utc = appointment.start_utc + duration
    validate_interval(appointment)
    if members is None:
        members = list(appointment.members.all())
    if appointment.start_utc > timezone.now():
        members = list_active_members(members)
    if resources is None:
        source = appointment.service if appointment._state.adding else appointment
        resources = list(source.resources.all())
    return Proposal(appointment, Slot.from_appointment(appointment), members, resources)


def validate_interval(appointment: Appointment) -> None:
    if appointment.end_utc <= appointment.start_utc:
        raise_field_error(
            "end_utc", code="end_before_start", message="endUtc must be after startUtc."
        )
    if appointment.end_utc - appointment.start_utc > MAX_DURATION:
        raise_field_error(
            "end_utc",
            code="duration_too_long",
            message=f"endUtc must be within {MAX_DURATION.days} days of startUtc.",
        )


def validate_project(appointment: Appointment) -> None:
    if appointment.project and appointment.project.contact_id != appointment.contact_id:
        raise_field_error(
            "project_id",
            code="project_contact_mismatch",
            message="projectId must be a project of the appointment's contact.",
        )


def validate_not_archived(proposal: Proposal, *, previous: Proposal | None = None) -> None:
    """Refuse an archived service or resource unless `previous` already has it."""
    service_id = proposal.appointment.service_id
    is_service_kept = previous is not None and previous.appointment.service_id == service_id
    if not (is_service_kept or Service.objects.filter(id=service_id, is_archived=False).exists()):
        raise_field_error("service_id", code="archived", message="serviceId is archived.")
    kept_resources = previous.resources if previous else []
    validate_resources_not_archived(
        [row for row in proposal.resources if row not in kept_resources]
    )


def list_active_members(members: Sequence[Member]) -> list[Member]:
    """Read the statuses again: a member may have been removed since the request was validated."""
    active_members = Member.objects.filter_active().in_bulk([member.id for member in members])
    return [member for member in members if member.id in active_members]


def count_missing_members(proposal: Proposal) -> int:
    active_count = len(list_active_members(proposal.members))
    return max(0, proposal.appointment.service.required_members - active_count)


def validate_availability(proposal: Proposal) -> None:
    """The check for creating, moving and reactivating. The caller holds the calendar lock."""
    if count_missing_members(proposal):
        required_members = proposal.appointment.service.required_members
        raise_field_error(
            "member_ids",
            code="too_few_members",
            message=f"memberIds needs at least {required_members} distinct active members.",
        )
    if clashes := find_clashes(proposal):
        raise ClashError(proposal, clashes)
