"""The schema of appointments as the API returns them. `entries.py` builds the values."""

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
    member_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)
    resource_ids = serializers.ListField(child=serializers.UUIDField(), read_only=True)

    class Meta:
        model = Appointment
        fields = ["id", "visibility", "start_utc", "end_utc", "member_ids", "resource_ids"]


class AppointmentSerializer(BusyAppointmentSerializer):
    """An appointment with the names that a calendar shows."""

    visibility = serializers.ChoiceField(["full"], default="full")
    workspace_id = serializers.UUIDField()
    service_id = serializers.UUIDField()
    service_name = serializers.CharField()
    color_index = serializers.IntegerField()
    required_members = serializers.IntegerField()
    contact_id = serializers.UUIDField()
    contact_name = serializers.CharField()
    is_contact_visible = serializers.BooleanField(
        help_text="False when the member may see only the contact's name."
    )
    project_id = serializers.UUIDField(allow_null=True)
    # Null if the member may not see the project.
    project_title = serializers.CharField(allow_null=True)
    members = BookedMemberSerializer(many=True)
    resources = BookedResourceSerializer(many=True)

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
