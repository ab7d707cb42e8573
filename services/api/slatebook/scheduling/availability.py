"""The answer to an availability check, which is also the `details` of a 409."""

from typing import Any

from rest_framework import serializers

from slatebook.core.errors import ApiError
from slatebook.scheduling.clashes import Clash, ClashError, Proposal, Slot, suggest_slots
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.proposals import count_missing_members
from slatebook.workspaces.models import Member


class SlotSerializer(serializers.Serializer[Slot]):
    start_utc = serializers.DateTimeField()
    end_utc = serializers.DateTimeField()


class ClashSerializer(serializers.Serializer[Any]):
    """A member or a resource that is taken. The nullable fields are null for a busy entry."""

    kind = serializers.ChoiceField(["member", "resource"])
    id = serializers.UUIDField()
    name = serializers.CharField()
    start_utc = serializers.DateTimeField()
    end_utc = serializers.DateTimeField()
    buffer_min = serializers.IntegerField(help_text="The gap that the two appointments need.")
    appointment_id = serializers.UUIDField(allow_null=True)
    service_name = serializers.CharField(allow_null=True)


class AvailabilitySerializer(SlotSerializer):
    is_available = serializers.BooleanField()
    missing_member_count = serializers.IntegerField()
    clashes = ClashSerializer(many=True)
    next_slots = SlotSerializer(many=True)


class ClashErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(["appointment_clash"])
    message = serializers.CharField()
    details = AvailabilitySerializer()


def describe_availability(
    proposal: Proposal, clashes: list[Clash], *, viewer: Member
) -> dict[str, Any]:
    visible_appointments = Appointment.objects.filter_by_access(viewer).filter(
        id__in={clash.appointment.id for clash in clashes}
    )
    service_names = dict(visible_appointments.values_list("id", "service__name"))
    missing_member_count = count_missing_members(proposal)
    availability: Any = {
        "start_utc": proposal.slot.start_utc,
        "end_utc": proposal.slot.end_utc,
        "is_available": not clashes and not missing_member_count,
        "missing_member_count": missing_member_count,
        "clashes": [
            describe_clash(clash, proposal.slot, service_names.get(clash.appointment.id))
            for clash in clashes
        ],
        "next_slots": suggest_slots(proposal) if clashes else [],
    }
    return AvailabilitySerializer(availability).data


def describe_clash(clash: Clash, slot: Slot, visible_service_name: str | None) -> dict[str, Any]:
    return {
        "kind": "member" if isinstance(clash.participant, Member) else "resource",
        "id": clash.participant.id,
        "name": clash.participant.name,
        "start_utc": clash.appointment.start_utc,
        "end_utc": clash.appointment.end_utc,
        "buffer_min": max(clash.appointment.buffer_min, slot.buffer_min),
        "appointment_id": clash.appointment.id if visible_service_name else None,
        "service_name": visible_service_name,
    }


def build_clash_api_error(error: ClashError, *, viewer: Member) -> ApiError:
    names = dict.fromkeys(clash.participant.name for clash in error.clashes)
    return ApiError(
        status=409,
        code="appointment_clash",
        message=f"Already booked: {', '.join(names)}.",
        details=describe_availability(error.proposal, error.clashes, viewer=viewer),
    )
