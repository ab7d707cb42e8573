from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.core.pagination import PageQuerySerializer, get_page
from slatebook.notifications.models import Notification, NotificationPreferences
from slatebook.notifications.serializers import (
    NotificationPageSerializer,
    NotificationPreferencesSerializer,
    NotificationSerializer,
    UnreadCountSerializer,
)
from slatebook.notifications.services import (
    get_preferences,
    mark_notifications_read,
    update_preferences,
)
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView, WorkspaceViewSet

MAX_UNREAD_COUNT = 100
SERIALIZED_COLUMNS = [
    "kind",
    "contact__full_name",
    "appointment__start_utc",
    "conversation_id",
    "subject_name",
    "body",
    "event_count",
    "read_at",
    "created_at",
]


class NotificationViewSet(RetrieveModelMixin, WorkspaceViewSet[Notification]):
    queryset = (
        Notification.objects.filter(is_in_app=True)
        .select_related("contact", "appointment")
        .only(*SERIALIZED_COLUMNS)
        .order_by("-created_at", "-id")
    )
    serializer_class = NotificationSerializer
    pagination_class = None
    required_access = dict.fromkeys(["list", "retrieve", "read", "read_all"], Access.MEMBER)

    def count_unread(self) -> int:
        return self.get_queryset().filter(read_at=None).order_by()[:MAX_UNREAD_COUNT].count()

    @extend_schema(
        operation_id="notifications_list",
        parameters=[PageQuerySerializer],
        responses=NotificationPageSerializer,
    )
    def list(self, request: Request) -> Response:
        results, cursor = get_page(self.get_queryset(), **self.validate_query(PageQuerySerializer))
        page = {"results": results, "next_cursor": cursor, "unread_count": self.count_unread()}
        return Response(NotificationPageSerializer(page).data)

    @extend_schema(request=None, responses=UnreadCountSerializer)
    @action(methods=["post"], detail=True)
    def read(self, request: Request, pk: UUID) -> Response:
        notifications = Notification.objects.filter(id=self.get_object().id)
        mark_notifications_read(member=self.member, notifications=notifications)
        return Response({"unread_count": self.count_unread()})

    @extend_schema(request=None, responses=UnreadCountSerializer)
    @action(methods=["post"], detail=False, url_path="read-all")
    def read_all(self, request: Request) -> Response:
        notifications = Notification.objects.filter(is_in_app=True)
        mark_notifications_read(member=self.member, notifications=notifications)
        return Response({"unread_count": self.count_unread()})


class NotificationPreferencesView(WorkspaceView[NotificationPreferences]):
    serializer_class = NotificationPreferencesSerializer
    required_access = dict.fromkeys(["get", "patch"], Access.MEMBER)

    def get(self, request: Request) -> Response:
        return Response(self.get_serializer(get_preferences(member=self.member)).data)

    def patch(self, request: Request) -> Response:
        changes = self.validate_body(NotificationPreferencesSerializer)
        preferences = update_preferences(member=self.member, **changes)
        return Response(self.get_serializer(preferences).data)
