from typing import Any

from drf_spectacular.utils import extend_schema_serializer
from rest_framework import serializers

from slatebook.notifications.models import Notification, NotificationPreferences


class NotificationSerializer(serializers.ModelSerializer[Notification]):
    contact_name = serializers.CharField(source="contact.full_name")
    appointment_start_utc = serializers.DateTimeField(
        source="appointment.start_utc", allow_null=True
    )
    record_type = serializers.ChoiceField(Notification.RecordType.choices)
    record_id = serializers.UUIDField()

    class Meta:
        model = Notification
        fields = [
            "id",
            "kind",
            "contact_name",
            "subject_name",
            "body",
            "appointment_start_utc",
            "event_count",
            "record_type",
            "record_id",
            "read_at",
            "created_at",
        ]


class UnreadCountSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()


@extend_schema_serializer(many=False)
class NotificationPageSerializer(UnreadCountSerializer):
    results = NotificationSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class NotificationPreferencesSerializer(serializers.ModelSerializer[NotificationPreferences]):
    class Meta:
        model = NotificationPreferences
        fields = [
            "new_lead_in_app",
            "new_lead_email",
            "new_message_in_app",
            "new_message_email",
            "booking_in_app",
            "booking_email",
        ]
