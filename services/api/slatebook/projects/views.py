from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.projects.models import Project
from slatebook.projects.serializers import (
    ProjectMoveSerializer,
    ProjectQuerySerializer,
    ProjectSerializer,
)
from slatebook.projects.services import create_project, move_project, update_project
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


@extend_schema_view(list=extend_schema(parameters=[ProjectQuerySerializer]))
class ProjectViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[Project]):
    queryset = (
        Project.objects.filter(contact__deleted_at=None)
        .select_related("contact")
        .prefetch_related("assignees")
        .order_by("position", "id")
    )
    serializer_class = ProjectSerializer
    required_access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "move"], Access.PROJECTS
    )

    def filter_queryset(self, queryset: QuerySet[Any, Any]) -> QuerySet[Any, Any]:
        return queryset.filter(**self.validate_query(ProjectQuerySerializer))

    def create(self, request: Request) -> Response:
        project = create_project(actor=self.member, **self.validate_body(ProjectSerializer))
        return Response(self.get_serializer(project).data, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        project = update_project(
            project=self.get_object(), actor=self.member, **self.validate_body(ProjectSerializer)
        )
        return Response(self.get_serializer(project).data)

    @extend_schema(request=ProjectMoveSerializer)
    @action(detail=True, methods=["post"])
    def move(self, request: Request, pk: UUID) -> Response:
        project = move_project(
            project=self.get_object(),
            actor=self.member,
            **self.validate_body(ProjectMoveSerializer),
        )
        return Response(self.get_serializer(project).data)
