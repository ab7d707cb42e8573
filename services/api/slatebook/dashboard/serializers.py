from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.messaging.serializers import ConversationSerializer
from slatebook.projects.serializers import ProjectCardSerializer
from slatebook.scheduling.serializers import AppointmentSerializer


class WeeklyLeadCountSerializer(serializers.Serializer[Any]):
    week_start = serializers.DateField()
    count = serializers.IntegerField()


class PrebuiltListField(serializers.Field[Any, Any, Any, Any]):
    def to_representation(self, items: list[dict[str, Any]]) -> list[dict[str, Any]]:
        """`build_cards` and `build_entries` return items in their final form."""
        return items


@extend_schema_field(ProjectCardSerializer(many=True))
class ProjectCardListField(PrebuiltListField):
    pass


@extend_schema_field(AppointmentSerializer(many=True))
class AppointmentListField(PrebuiltListField):
    pass


class DashboardSerializer(serializers.Serializer[Any]):
    """A nullable figure is null, and its list empty, for a member who may not see it."""

    today = serializers.DateField(help_text="In the workspace timezone.")
    today_start_utc = serializers.DateTimeField()
    today_end_utc = serializers.DateTimeField()

    has_contacts = serializers.BooleanField()
    new_leads_week = serializers.IntegerField()
    new_leads_month = serializers.IntegerField()
    leads_per_week = WeeklyLeadCountSerializer(many=True)

    open_count = serializers.IntegerField(allow_null=True)
    open_value_minor = serializers.IntegerField(allow_null=True)
    won_this_month_count = serializers.IntegerField(allow_null=True)
    won_this_month_minor = serializers.IntegerField(allow_null=True)

    projects_by_status = serializers.DictField(child=serializers.IntegerField())
    overdue_project_count = serializers.IntegerField(allow_null=True)
    overdue_projects = ProjectCardListField()

    appointments_today = serializers.IntegerField(allow_null=True)
    next_appointment_start_utc = serializers.DateTimeField(allow_null=True)
    today_appointments = AppointmentListField()

    awaiting_reply_count = serializers.IntegerField(allow_null=True)
    awaiting_reply_conversations = ConversationSerializer(many=True)
