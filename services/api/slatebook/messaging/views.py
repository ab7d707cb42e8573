from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from slatebook.contacts.models import Contact
from slatebook.messaging.conversations import get_or_create_conversation, mark_answered
from slatebook.messaging.device_sms import record_device_sms
from slatebook.messaging.models import (
    Conversation,
    ConversationQuerySet,
    Message,
    match_visible_entry,
)
from slatebook.messaging.previews import load_conversation_rows
from slatebook.messaging.request_serializers import (
    ConversationQuerySerializer,
    MarkReadSerializer,
    OpenConversationSerializer,
    RecordDeviceSmsSerializer,
    SendMessageSerializer,
)
from slatebook.messaging.serializers import (
    ConversationDetailSerializer,
    ConversationSerializer,
    DeviceSmsSerializer,
    MessageSerializer,
    UnreadTotalsSerializer,
)
from slatebook.messaging.services import retry_message, send_template_message, send_text_message
from slatebook.messaging.unread import get_unread_totals, mark_read
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet, get_accessible_record

LIST_COLUMNS = [
    "workspace_id",
    "created_at",
    "last_message_id",
    "last_message_at",
    "has_messages",
    "is_awaiting_reply",
    "contact__full_name",
]
MESSAGES = Message.objects.select_related("sender", "media_asset", "activity__actor")


class ConversationViewSet(WorkspaceViewSet[Any]):
    queryset = Conversation.objects.select_related("contact").order_by("-last_message_at", "-id")
    serializer_class = ConversationDetailSerializer
    required_access = dict.fromkeys(
        [
            "list",
            "retrieve",
            "create",
            "count_unread",
            "mark_read",
            "mark_answered",
            "list_messages",
            "send_message",
            "record_device_sms",
        ],
        Access.CONVERSATIONS,
    )

    def get_object(self) -> Conversation:
        """Raise 404 rather than 403 if the contact is deleted."""
        records = self.queryset.filter(contact__deleted_at=None)
        return get_accessible_record(records, member=self.member, record_id=self.kwargs["pk"])

    def filter_queryset(self, queryset: ConversationQuerySet) -> ConversationQuerySet:  # type: ignore[override]
        filters = self.validate_query(ConversationQuerySerializer)
        if filters["hide_activity_only"]:
            queryset = queryset.filter(has_messages=True)
        if filters["awaiting_reply"]:
            queryset = queryset.filter_awaiting_reply()
        if filters["unread"]:
            queryset = queryset.filter(unread_counters__member=self.member)
        if search := filters.get("search"):
            contacts = Contact.objects.filter_by_search(search, workspace=self.member.workspace)
            queryset = queryset.filter(contact__in=contacts)
        return queryset

    @extend_schema(
        parameters=[ConversationQuerySerializer], responses=ConversationSerializer(many=True)
    )
    def list(self, request: Request) -> Response:
        conversations = self.queryset.filter_page_by_access(self.member).only(*LIST_COLUMNS)
        page: Any = self.paginate_queryset(self.filter_queryset(conversations))
        rows: Any = load_conversation_rows(page, member=self.member)
        return self.get_paginated_response(ConversationSerializer(rows, many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_detail_response(self.get_object())

    @extend_schema(request=OpenConversationSerializer, responses={200: serializer_class})
    def create(self, request: Request) -> Response:
        """Return the contact's one conversation, created if needed."""
        fields = self.validate_body(OpenConversationSerializer)
        return self.build_detail_response(get_or_create_conversation(**fields))

    @extend_schema(responses=UnreadTotalsSerializer)
    @action(detail=False, url_path="unread")
    def count_unread(self, request: Request) -> Response:
        return Response(UnreadTotalsSerializer(get_unread_totals(self.member)).data)

    @extend_schema(request=MarkReadSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="read")
    def mark_read(self, request: Request, pk: UUID) -> Response:
        conversation = self.get_object()
        through = self.validate_body(MarkReadSerializer).get("through")
        mark_read(conversation=conversation, member=self.member, through=through)
        return Response(status=204)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="mark-answered")
    def mark_answered(self, request: Request, pk: UUID) -> Response:
        """Take the conversation off the list of those that await a reply."""
        mark_answered(conversation=self.get_object())
        return Response(status=204)

    @extend_schema(responses=MessageSerializer(many=True))
    @action(detail=True, url_path="messages")
    def list_messages(self, request: Request, pk: UUID) -> Response:
        """List messages and activity entries, newest first."""
        messages = MESSAGES.filter(match_visible_entry(self.member), conversation=self.get_object())
        page: Any = self.paginate_queryset(messages.order_by("-created_at", "-id"))
        return self.get_paginated_response(MessageSerializer(page, many=True).data)

    @extend_schema(request=SendMessageSerializer, responses={201: MessageSerializer})
    @list_messages.mapping.post
    def send_message(self, request: Request, pk: UUID) -> Response:
        fields = self.validate_send(SendMessageSerializer)
        if "template" in fields:
            message = send_template_message(**fields)
        else:
            message = send_text_message(**fields)
        return Response(MessageSerializer(message).data, status=201)

    @extend_schema(request=RecordDeviceSmsSerializer, responses={201: DeviceSmsSerializer})
    @action(detail=True, methods=["post"], url_path="device-sms")
    def record_device_sms(self, request: Request, pk: UUID) -> Response:
        activity = record_device_sms(**self.validate_send(RecordDeviceSmsSerializer))
        return Response(DeviceSmsSerializer(activity).data, status=201)

    def validate_send(self, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
        contact = self.get_object().contact
        return {**self.validate_body(serializer_class), "contact": contact, "sender": self.member}

    def build_detail_response(self, conversation: Conversation) -> Response:
        [row] = load_conversation_rows([conversation], member=self.member)
        return Response(self.get_serializer(row).data)


class MessageViewSet(RetrieveModelMixin, WorkspaceViewSet[Message]):
    queryset = MESSAGES.filter(conversation__contact__deleted_at=None)
    serializer_class = MessageSerializer
    required_access = dict.fromkeys(["retrieve", "retry"], Access.CONVERSATIONS)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def retry(self, request: Request, pk: UUID) -> Response:
        return Response(self.get_serializer(retry_message(message=self.get_object())).data)
