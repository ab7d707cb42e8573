from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.chat.models import ChatLink
from slatebook.chat.notice_transports import get_notice_channel
from slatebook.chat.services import REPLY_KEY_PREFIX
from slatebook.media.serializers import MediaAssetSerializer
from slatebook.messaging.models import Message

MAX_REPLY_LENGTH = 4000
MAX_RECEIPT_COUNT = 100
NOTICE_CHANNELS = [Message.Channel.EMAIL.value, Message.Channel.SMS.value]


class ChatLinkSerializer(serializers.Serializer[ChatLink]):
    url = serializers.URLField()
    is_muted = serializers.BooleanField(help_text="The contact has turned notices off.")
    notice_channel = serializers.SerializerMethodField(
        help_text="Null when no notice can reach the contact, so a member has to share the link."
    )

    @extend_schema_field(serializers.ChoiceField(NOTICE_CHANNELS, allow_null=True))
    def get_notice_channel(self, link: ChatLink) -> str | None:
        return get_notice_channel(link.conversation.contact)


class PageMessageSerializer(serializers.Serializer[Message]):
    """A message as the contact sees it. It names no template and no member's ID."""

    id = serializers.UUIDField()
    body = serializers.CharField()
    created_at = serializers.DateTimeField()
    status = serializers.CharField()
    video = MediaAssetSerializer(source="media_asset")
    sender_name = serializers.SerializerMethodField()
    # Set on the contact's own messages only.
    reply_key = serializers.SerializerMethodField()

    def get_sender_name(self, message: Message) -> str:
        return message.sender.name.partition(" ")[0] if message.sender else ""

    def get_reply_key(self, message: Message) -> str | None:
        if message.direction == Message.Direction.OUT:
            return None
        return (message.idempotency_key or str(message.id)).removeprefix(REPLY_KEY_PREFIX)


class ReplySerializer(serializers.Serializer[Any]):
    body = serializers.CharField(max_length=MAX_REPLY_LENGTH)
    idempotency_key = serializers.RegexField(r"^[0-9a-f]{32}$")


class ReceiptSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField([Message.Status.DELIVERED, Message.Status.READ])
    message_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_RECEIPT_COUNT)


class NoticeSettingsSerializer(serializers.Serializer[Any]):
    is_muted = serializers.BooleanField()
