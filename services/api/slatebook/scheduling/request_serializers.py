"""The bodies and query parameters of the appointment endpoints."""

from datetime import UTC, datetime
from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment, Resource, Service
from slatebook.workspaces.fields import AccessibleRelatedField, ActiveMemberField, TimezoneField

MIN_YEAR = 2000
MAX_YEAR = 2099


class InstantField(serializers.DateTimeField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(default_timezone=UTC, **kwargs)

    def to_internal_value(self, value: Any) -> datetime:
        instant = super().to_internal_value(value)
        if not MIN_YEAR <= instant.year <= MAX_YEAR:
            raise serializers.ValidationError(
                f"The year must be from {MIN_YEAR} to {MAX_YEAR}.", code="out_of_range"
            )
        return instant


class ProposalSerializer(serializers.Serializer[Any]):
    service_id = AccessibleRelatedField(source="service", queryset=Service.objects.all())
    start_utc = InstantField()
    end_utc = InstantField(required=False)
    timezone = TimezoneField(required=False)
    member_ids = ActiveMemberField(source="members", many=True)
    resource_ids = AccessibleRelatedField(
        source="resources", queryset=Resource.objects.all(), many=True, required=False
    )


class AvailabilityCheckSerializer(ProposalSerializer):
    appointment_id = AccessibleRelatedField(
        source="appointment",
        queryset=Appointment.objects.all(),
        required=False,
        help_text="The appointment that is being edited.",
    )


class AppointmentCreateSerializer(ProposalSerializer):
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())
    project_id = AccessibleRelatedField(
        source="project", queryset=Project.objects.all(), required=False, allow_null=True
    )
    address = serializers.CharField(max_length=300, required=False, allow_blank=True)
    notes = serializers.CharField(max_length=10_000, required=False, allow_blank=True)
    notify_contact = serializers.BooleanField(required=False, help_text="Defaults to true.")


class AppointmentUpdateSerializer(AppointmentCreateSerializer):
    status = serializers.ChoiceField(Appointment.Status.choices)


class AppointmentQuerySerializer(serializers.Serializer[Any]):
    range_start = InstantField(required=False)
    range_end = InstantField(required=False)
    member_id = serializers.UUIDField(required=False)
    resource_id = serializers.UUIDField(required=False)
    contact_id = serializers.UUIDField(required=False)
    project_id = serializers.UUIDField(required=False)
    exclude_cancelled = serializers.BooleanField(default=False)
    exclude_busy = serializers.BooleanField(default=False)
    order = serializers.ChoiceField(["asc", "desc"], default="asc")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        range_start, range_end = attrs.get("range_start"), attrs.get("range_end")
        if range_start and range_end and range_end <= range_start:
            raise serializers.ValidationError(
                {"range_end": "rangeEnd must be after rangeStart."}, code="end_before_start"
            )
        return attrs
