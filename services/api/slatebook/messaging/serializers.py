"""Response bodies. Request bodies are in request_serializers.py."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.contacts.serializers import ActivitySerializer
from slatebook.core.emails import collapse_whitespace
from slatebook.media.playback import build_playback_url
from slatebook.media.serializers import MediaAssetSerializer
from slatebook.messaging.models import Message
from slatebook.messaging.previews import ConversationRow
from slatebook.messaging.rules import list_available_channels
from slatebook.messaging.sms import get_sms_number
from slatebook.projects.models import Project

MAX_PREVIEW_LENGTH = 160


class NullableChoiceField(serializers.ChoiceField):
    """Writes a blank column as null."""

    def __init__(self, choices: Any, **kwargs: Any) -> None:
        super().__init__(choices, **{"allow_null": True, **kwargs})

    def to_representation(self, value: Any) -> Any:
        return value or None


class MessageSerializer(serializers.ModelSerializer[Message]):
    """A message, or an activity entry, which has `activity` and no channel, direction or status."""

    conversation_id = serializers.UUIDField()
    channel = NullableChoiceField(Message.Channel.choices)
    direction = NullableChoiceField(Message.Direction.choices)
    status = NullableChoiceField(Message.Status.choices)
    error = NullableChoiceField(Message.Error.choices)
    sender_id = serializers.UUIDField(allow_null=True)
    sender_name = serializers.CharField(source="sender.name", allow_null=True)
    media = MediaAssetSerializer(source="media_asset", allow_null=True)
    media_url = serializers.SerializerMethodField()
    activity = ActivitySerializer(allow_null=True)

    class Meta:
        model = Message
        fields = [
            "id",
            "conversation_id",
            "kind",
            "channel",
            "direction",
            "status",
            "error",
            "subject",
            "body",
            "sender_id",
            "sender_name",
            "template_id",
            "template_name",
            "media",
            "media_url",
            "activity",
            "idempotency_key",
            "created_at",
        ]

    def get_media_url(self, message: Message) -> str | None:
        return build_playback_url(message.media_asset) if message.media_asset else None


class MessagePreviewSerializer(MessageSerializer):
    """`body` is shortened to one line."""

    body = serializers.SerializerMethodField()
    has_media = serializers.SerializerMethodField()

    class Meta:
        model = Message
        fields = [
            "id",
            "kind",
            "channel",
            "direction",
            "status",
            "subject",
            "body",
            "has_media",
            "activity",
        ]

    def get_body(self, message: Message) -> str:
        return collapse_whitespace(message.body[:MAX_PREVIEW_LENGTH])

    def get_has_media(self, message: Message) -> bool:
        return message.media_asset_id is not None


class ConversationSerializer(serializers.Serializer[ConversationRow]):
    id = serializers.UUIDField(source="conversation.id")
    workspace_id = serializers.UUIDField(source="conversation.workspace_id")
    contact_id = serializers.UUIDField(source="conversation.contact_id")
    contact_name = serializers.CharField(source="conversation.contact.full_name")
    has_messages = serializers.BooleanField(source="conversation.has_messages")
    is_awaiting_reply = serializers.BooleanField(source="conversation.is_awaiting_reply")
    unread_count = serializers.IntegerField()
    last_message_at = serializers.DateTimeField()
    last_message = MessagePreviewSerializer(allow_null=True)


class ConversationContactSerializer(serializers.ModelSerializer[Contact]):
    class Meta:
        model = Contact
        fields = ["id", "first_name", "full_name", "company", "type", "email", "phone"]


class ConversationProjectSerializer(serializers.ModelSerializer[Project]):
    class Meta:
        model = Project
        fields = ["id", "title", "status", "shoot_date"]


class ConversationDetailSerializer(ConversationSerializer):
    contact = ConversationContactSerializer(source="conversation.contact")
    current_project = serializers.SerializerMethodField()
    is_chat_window_open = serializers.BooleanField(source="conversation.is_chat_window_open")
    chat_window_ends_at = serializers.DateTimeField(
        source="conversation.chat_window_ends_at", allow_null=True
    )
    available_channels = serializers.SerializerMethodField()
    default_channel = serializers.SerializerMethodField()
    sms_mode = serializers.SerializerMethodField()

    @extend_schema_field(ConversationProjectSerializer(allow_null=True))
    def get_current_project(self, row: ConversationRow) -> dict[str, Any] | None:
        project = (
            Project.objects.filter_by_access(self.context["member"])
            .filter(contact_id=row.conversation.contact_id)
            .filter_open()
            .order_by("-created_at")
            .first()
        )
        return ConversationProjectSerializer(project).data if project else None

    @extend_schema_field(
        serializers.ListField(child=serializers.ChoiceField(Message.Channel.choices))
    )
    def get_available_channels(self, row: ConversationRow) -> list[str]:
        return list_available_channels(row.conversation.contact)

    @extend_schema_field(serializers.ChoiceField(Message.Channel.choices))
    def get_default_channel(self, row: ConversationRow) -> str:
        channels = self.get_available_channels(row)
        if row.last_message and row.last_message.channel in channels:
            return row.last_message.channel
        return Message.Channel.CHAT if Message.Channel.EMAIL in channels else Message.Channel.SMS

    @extend_schema_field(serializers.ChoiceField(["gateway", "device"]))
    def get_sms_mode(self, row: ConversationRow) -> str:
        return "gateway" if get_sms_number(self.context["member"].workspace) else "device"


class UnreadTotalsSerializer(serializers.Serializer[Any]):
    unread_count = serializers.IntegerField()
    conversation_count = serializers.IntegerField()


class DeviceSmsSerializer(serializers.Serializer[Any]):
    """What the app fills into the phone's composer."""

    phone = serializers.CharField(source="contact.phone")
    body = serializers.CharField()
