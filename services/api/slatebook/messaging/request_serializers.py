from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.core.errors import raise_field_error
from slatebook.core.serializers import SearchField
from slatebook.message_templates.models import Template
from slatebook.message_templates.serializers import VariableSourcesSerializer
from slatebook.messaging.models import MAX_SUBJECT_LENGTH, Message
from slatebook.workspaces.fields import AccessibleRelatedField

MAX_BODY_LENGTHS: dict[str, int] = {
    Message.Channel.CHAT: 4096,
    Message.Channel.SMS: 1600,
    Message.Channel.EMAIL: 20_000,
}
TEMPLATE_ONLY_FIELDS = ["project", "appointment", "variables"]


class ConversationQuerySerializer(serializers.Serializer[Any]):
    search = SearchField()
    hide_activity_only = serializers.BooleanField(default=False)
    awaiting_reply = serializers.BooleanField(default=False)
    unread = serializers.BooleanField(default=False)


class OpenConversationSerializer(serializers.Serializer[Any]):
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())


class MarkReadSerializer(serializers.Serializer[Any]):
    message_id = AccessibleRelatedField(
        source="through",
        queryset=Message.objects.all(),
        required=False,
        help_text="The newest entry on screen. Later messages stay unread.",
    )


class MessageContentSerializer(VariableSourcesSerializer):
    """Either `body` or `templateId`."""

    idempotency_key = serializers.CharField(max_length=64)
    body = serializers.CharField(max_length=max(MAX_BODY_LENGTHS.values()), required=False)
    template_id = AccessibleRelatedField(
        source="template", queryset=Template.objects.all(), required=False
    )

    def validate_content(self, attrs: dict[str, Any], channel: str | None) -> dict[str, Any]:
        if "template" in attrs:
            self.validate_template_content(attrs, channel)
            return {name: value for name, value in attrs.items() if name != "channel"}
        self.validate_text_content(attrs, channel)
        return {name: value for name, value in attrs.items() if name not in TEMPLATE_ONLY_FIELDS}

    def validate_template_content(self, attrs: dict[str, Any], channel: str | None) -> None:
        if "body" in attrs:
            raise_field_error("body", code="not_allowed", message="Send body or templateId.")
        if channel not in (None, attrs["template"].channel):
            raise_field_error(
                "template_id", code="channel_mismatch", message=f"Not a {channel} template."
            )

    def validate_text_content(self, attrs: dict[str, Any], channel: str | None) -> None:
        if "body" not in attrs:
            raise_field_error("body", code="required", message="body or templateId is required.")
        if channel is None:
            raise_field_error("channel", code="required", message="body needs a channel.")
        if len(attrs["body"]) > MAX_BODY_LENGTHS[channel]:
            raise_field_error(
                "body",
                code="max_length",
                message=f"body is limited to {MAX_BODY_LENGTHS[channel]} characters on {channel}.",
            )


class SendMessageSerializer(MessageContentSerializer):
    """Either `channel` and `body`, or `templateId`. `subject` applies to e-mail."""

    channel = serializers.ChoiceField(Message.Channel.choices, required=False)
    subject = serializers.CharField(max_length=MAX_SUBJECT_LENGTH, required=False, allow_blank=True)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return self.validate_content(attrs, attrs.get("channel"))


class RecordDeviceSmsSerializer(MessageContentSerializer):
    """Either `body`, or the `templateId` of an SMS template."""

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return self.validate_content(attrs, Message.Channel.SMS)
