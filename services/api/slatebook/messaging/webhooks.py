"""The signed endpoints that gateways call. See docs/operations/messaging-gateway.md."""

from typing import Any, ClassVar

from django.conf import settings
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.core.errors import ApiError
from slatebook.core.parsers import MAX_JSON_BODY_BYTES
from slatebook.core.phone_numbers import normalize_phone
from slatebook.core.serializers import LowercaseEmailField, validate_input
from slatebook.core.views import PublicView
from slatebook.messaging.inbound import apply_status_report, route_inbound_message
from slatebook.messaging.models import MAX_SUBJECT_LENGTH, Message
from slatebook.messaging.signatures import is_signature_valid

MAX_INBOUND_SMS_LENGTH = 10_000
MAX_INBOUND_EMAIL_LENGTH = 100_000
# RFC 5322 limits a header line to this length.
MAX_HEADER_LENGTH = 998


class InternationalPhoneField(serializers.CharField):
    def to_internal_value(self, data: Any) -> str:
        # Region ZZ accepts only numbers that start with a country code.
        phone = normalize_phone(super().to_internal_value(data), region="ZZ")
        if phone is None:
            raise serializers.ValidationError("Not an E.164 number.", code="invalid_phone")
        return phone


class InboundMessageSerializer(serializers.Serializer[Any]):
    address_field_class: ClassVar[type[serializers.CharField]]

    id = serializers.CharField(source="external_id", max_length=MAX_HEADER_LENGTH)

    def get_fields(self) -> dict[str, Any]:
        """Add the address fields here, because `from` is a Python keyword."""
        return {
            **super().get_fields(),
            "from": self.address_field_class(source="sender"),
            "to": self.address_field_class(source="recipient"),
        }


class InboundSmsSerializer(InboundMessageSerializer):
    address_field_class = InternationalPhoneField

    body = serializers.CharField(max_length=MAX_INBOUND_SMS_LENGTH, allow_blank=True)


class InboundEmailSerializer(InboundMessageSerializer):
    address_field_class = LowercaseEmailField

    from_name = serializers.CharField(
        source="sender_name", max_length=MAX_HEADER_LENGTH, required=False, allow_blank=True
    )
    subject = serializers.CharField(max_length=MAX_HEADER_LENGTH, required=False, allow_blank=True)
    body = serializers.CharField(max_length=MAX_INBOUND_EMAIL_LENGTH, allow_blank=True)

    def validate_subject(self, subject: str) -> str:
        return subject[:MAX_SUBJECT_LENGTH]


class StatusReportSerializer(serializers.Serializer[Any]):
    reference = serializers.CharField(max_length=200)
    status = serializers.ChoiceField(
        [Message.Status.SENT, Message.Status.DELIVERED, Message.Status.FAILED]
    )


class WebhookView(PublicView):
    """Verifies the signature before the body is parsed. Not part of the app's OpenAPI file."""

    schema = None

    def check_permissions(self, request: Request) -> None:
        if int(request.META.get("CONTENT_LENGTH") or 0) > MAX_JSON_BODY_BYTES:
            raise ApiError(
                status=413,
                code="body_too_large",
                message=f"A webhook body is limited to {MAX_JSON_BODY_BYTES} bytes.",
            )
        if not is_signature_valid(
            request.body, headers=request.headers, secret=settings.WEBHOOK_SECRET
        ):
            raise ApiError(
                status=401, code="invalid_signature", message="The signature is wrong or expired."
            )


class InboundSmsView(WebhookView):
    def post(self, request: Request) -> Response:
        fields = validate_input(InboundSmsSerializer, request.data)
        route_inbound_message(channel=Message.Channel.SMS, **fields)
        return Response(status=204)


class InboundEmailView(WebhookView):
    def post(self, request: Request) -> Response:
        fields = validate_input(InboundEmailSerializer, request.data)
        route_inbound_message(channel=Message.Channel.EMAIL, **fields)
        return Response(status=204)


class StatusReportView(WebhookView):
    def post(self, request: Request) -> Response:
        apply_status_report(**validate_input(StatusReportSerializer, request.data))
        return Response(status=204)
