"""Appointments as the API returns them. The rows must come from `select_details`."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer
from rest_framework import serializers

from slatebook.scheduling.models import Appointment, Resource
from slatebook.workspaces.models import Member


class BookedMemberSerializer(serializers.ModelSerializer[Member]):
    class Meta:
        model = Member
        fields = ["id", "name", "status"]


class BookedResourceSerializer(serializers.ModelSerializer[Resource]):
    class Meta:
        model = Resource
        fields = ["id", "name", "kind", "is_archived"]


class BusyAppointmentSerializer(serializers.ModelSerializer[Appointment]):
    """An appointment that the member may not see: only when, and whom and what it occupies."""

    visibility = serializers.ChoiceField(["busy"], default="busy")
    member_ids = serializers.SerializerMethodField()
    resource_ids = serializers.SerializerMethodField()

    class Meta:
        model = Appointment
        fields = ["id", "visibility", "start_utc", "end_utc", "member_ids", "resource_ids"]

    def get_member_ids(self, appointment: Any) -> list[UUID]:
        return [member.id for member in appointment.booked_members]

    def get_resource_ids(self, appointment: Any) -> list[UUID]:
        return [resource.id for resource in appointment.booked_resources]


class AppointmentSerializer(BusyAppointmentSerializer):
    """An appointment with the names that a calendar shows."""

    visibility = serializers.ChoiceField(["full"], default="full")
    workspace_id = serializers.UUIDField()
    service_id = serializers.UUIDField()
    service_name = serializers.CharField(source="service.name")
    color_index = serializers.IntegerField(source="service.color_index")
    required_members = serializers.IntegerField(source="service.required_members")
    contact_id = serializers.UUIDField()
    contact_name = serializers.CharField()
    is_contact_visible = serializers.BooleanField(
        help_text="False when the member may see only the contact's name."
    )
    project_id = serializers.UUIDField(allow_null=True)
    # Null if the member may not see the project.
    project_title = serializers.CharField(allow_null=True)
    members = BookedMemberSerializer(source="booked_members", many=True)
    resources = BookedResourceSerializer(source="booked_resources", many=True)

    class Meta(BusyAppointmentSerializer.Meta):
        fields = [
            *BusyAppointmentSerializer.Meta.fields,
            "workspace_id",
            "service_id",
            "service_name",
            "color_index",
            "required_members",
            "contact_id",
            "contact_name",
            "is_contact_visible",
            "project_id",
            "project_title",
            "timezone",
            "buffer_min",
            "members",
            "resources",
            "status",
            "address",
            "notes",
            "created_at",
            "updated_at",
        ]


CALENDAR_ENTRY_SCHEMA = PolymorphicProxySerializer(
    component_name="CalendarEntry",
    serializers={"full": AppointmentSerializer, "busy": BusyAppointmentSerializer},
    resource_type_field_name="visibility",
    many=True,
)


def serialize_calendar_entries(appointments: Sequence[Any]) -> list[dict[str, Any]]:
    """Serialize rows of `filter_by_access_or_busy`, each by its `is_visible` annotation."""
    full_serializer, busy_serializer = AppointmentSerializer(), BusyAppointmentSerializer()
    return [
        (full_serializer if row.is_visible else busy_serializer).to_representation(row)
        for row in appointments
    ]
