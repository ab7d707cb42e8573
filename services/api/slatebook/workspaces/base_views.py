"""Base classes of every endpoint that acts inside a workspace."""

from typing import Any, ClassVar, Generic, TypeVar, cast
from uuid import UUID

from django.db.models import Model, QuerySet
from rest_framework.exceptions import NotFound, PermissionDenied
from rest_framework.generics import GenericAPIView
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.serializers import BaseSerializer
from rest_framework.viewsets import ViewSetMixin

from slatebook.core.errors import ApiError
from slatebook.core.schema import WORKSPACE_HEADER
from slatebook.core.serializers import validate_input
from slatebook.workspaces.access import Access
from slatebook.workspaces.membership import find_active_member
from slatebook.workspaces.models import Member

ModelT = TypeVar("ModelT", bound=Model)


def get_request_member(request: Request) -> Member:
    try:
        workspace_id = UUID(request.headers.get(WORKSPACE_HEADER, ""))
    except ValueError as error:
        raise ApiError(
            status=400, code="workspace_required", message=f"{WORKSPACE_HEADER} must be a UUID."
        ) from error
    member = find_active_member(user_id=cast(UUID, request.user.pk), workspace_id=workspace_id)
    if member is None:
        raise ApiError(
            status=404,
            code="workspace_not_found",
            message=f"The user is not an active member of workspace {workspace_id}.",
        )
    return member


def get_accessible_record(queryset: QuerySet[ModelT], *, member: Member, record_id: UUID) -> ModelT:
    """Return the record, or raise 403 if it is hidden and 404 if it is not in the workspace."""
    records: Any = queryset.filter(pk=record_id, workspace_id=member.workspace_id)
    for record in records.filter_by_access(member):
        return cast(ModelT, record)
    raise PermissionDenied if records.exists() else NotFound


class WorkspaceView(GenericAPIView[ModelT], Generic[ModelT]):
    """Resolves `self.member` and refuses every handler that `required_access` does not list.

    The keys of `required_access` are action names on a viewset and lowercase methods otherwise.
    """

    permission_classes = [IsAuthenticated]
    required_access: ClassVar[dict[str, Access]] = {}
    member: Member

    def check_permissions(self, request: Request) -> None:
        super().check_permissions(request)
        self.member = get_request_member(request)
        method = str(request.method).lower()
        if not hasattr(self, method):
            self.http_method_not_allowed(request)
        access = self.required_access.get(getattr(self, "action", None) or method)
        if access is None or not self.member.has_access(access):
            raise PermissionDenied

    def get_queryset(self) -> QuerySet[ModelT]:
        queryset: Any = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return cast(QuerySet[ModelT], queryset.none())
        return cast(QuerySet[ModelT], queryset.filter_by_access(self.member))

    def get_object(self) -> ModelT:
        return get_accessible_record(
            super().get_queryset(), member=self.member, record_id=self.kwargs["pk"]
        )

    def get_serializer_context(self) -> dict[str, Any]:
        return {**super().get_serializer_context(), "member": getattr(self, "member", None)}

    def validate_body(self, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
        """Return the validated body. For PATCH, only the fields that were sent."""
        return validate_input(
            serializer_class,
            self.request.data,
            context=self.get_serializer_context(),
            partial=self.request.method == "PATCH",
        )

    def validate_query(self, serializer_class: type[BaseSerializer[Any]]) -> dict[str, Any]:
        """Return the validated query parameters. Each takes one value."""
        return validate_input(
            serializer_class, self.request.query_params.dict(), context={"member": self.member}
        )


class WorkspaceViewSet(ViewSetMixin, WorkspaceView[ModelT]):
    lookup_value_converter = "uuid"
