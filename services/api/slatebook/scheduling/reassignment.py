"""Hands the future appointments of a removed member to their successor."""

from typing import Any

from rest_framework import serializers

from slatebook.scheduling.clashes import Proposal, Slot, find_clashes
from slatebook.scheduling.models import Appointment, AppointmentQuerySet
from slatebook.scheduling.services import save_appointment
from slatebook.workspaces.locking import lock_workspace
from slatebook.workspaces.models import LockScope, Member


class ReassignmentClashSerializer(serializers.ModelSerializer[Appointment]):
    """An appointment that the successor cannot take over."""

    service_name = serializers.CharField(source="service.name")
    contact_name = serializers.CharField(source="contact.full_name")

    class Meta:
        model = Appointment
        fields = ["id", "service_name", "contact_name", "start_utc", "end_utc"]


def filter_future_appointments(member: Member) -> AppointmentQuerySet:
    appointments = Appointment.objects.filter(workspace_id=member.workspace_id, members=member)
    return appointments.filter_future().order_by("start_utc", "id")


def list_reassignment_clashes(*, member: Member, successor: Member) -> list[Appointment]:
    """Return the future appointments of `member` during which `successor` is booked elsewhere."""
    appointments = filter_future_appointments(member).exclude_cancelled()
    return [
        appointment
        for appointment in appointments.select_related("service", "contact")
        if find_clashes(Proposal(appointment, Slot.from_appointment(appointment), [successor], []))
    ]


def reassign_appointments(*, member: Member, successor: Member, **kwargs: Any) -> None:
    """Replace `member` with `successor`. Where that would clash, only remove `member`."""
    lock_workspace(member.workspace_id, LockScope.CALENDAR)
    clashing_appointments = list_reassignment_clashes(member=member, successor=successor)
    for appointment in filter_future_appointments(member):
        appointment.members.remove(member)
        if appointment not in clashing_appointments:
            appointment.members.add(successor)
        save_appointment(appointment)
