from uuid import UUID

from django.db.models import Prefetch, prefetch_related_objects
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.projects import deliverables, serializers, services
from slatebook.projects.board import build_board, list_cards
from slatebook.projects.cards import build_cards
from slatebook.projects.models import Project
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet
from slatebook.workspaces.models import Member

DELIVERABLE_PATH = "deliverables/<uuid:deliverable_id>"


class ProjectViewSet(WorkspaceViewSet[Project]):
    queryset = Project.objects.filter(contact__deleted_at=None).select_related("contact")
    serializer_class = serializers.ProjectSerializer
    required_access = dict.fromkeys(
        [
            "list",
            "get_board",
            "retrieve",
            "create",
            "partial_update",
            "destroy",
            "move",
            "duplicate",
            "add_deliverables",
            "update_deliverable",
            "remove_deliverable",
            "move_deliverable",
        ],
        Access.PROJECTS,
    )

    @extend_schema(
        parameters=[serializers.ProjectQuerySerializer],
        responses=serializers.ProjectCardSerializer(many=True),
    )
    def list(self, request: Request) -> Response:
        filters = self.validate_query(serializers.ProjectQuerySerializer)
        page = list(self.paginate_queryset(list_cards(self.member, **filters)) or [])
        return self.get_paginated_response(
            build_cards(page, today=self.member.workspace.get_today())
        )

    def render_project(self, project: Project, status: int = 200) -> Response:
        assignees = Prefetch("assignees", Member.objects.order_by("created_at"))
        prefetch_related_objects([project], assignees)
        return Response(self.get_serializer(project).data, status=status)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.render_project(self.get_object())

    @extend_schema(
        parameters=[serializers.BoardQuerySerializer], responses=serializers.BoardSerializer
    )
    @action(detail=False, url_path="board")
    def get_board(self, request: Request) -> Response:
        filters = self.validate_query(serializers.BoardQuerySerializer)
        return Response(build_board(self.member, **filters))

    @extend_schema(request=serializers.ProjectCreateSerializer)
    def create(self, request: Request) -> Response:
        fields = self.validate_body(serializers.ProjectCreateSerializer)
        return self.render_project(services.create_project(actor=self.member, **fields), 201)

    @extend_schema(request=serializers.ProjectUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        project = services.update_project(
            project=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.ProjectUpdateSerializer),
        )
        return self.render_project(project)

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_project(project=self.get_object())
        return Response(status=204)

    @extend_schema(request=serializers.ProjectMoveSerializer)
    @action(detail=True, methods=["post"])
    def move(self, request: Request, pk: UUID) -> Response:
        project = services.move_project(
            project=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.ProjectMoveSerializer),
        )
        return self.render_project(project)

    @extend_schema(request=None, responses={201: serializers.ProjectSerializer})
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: UUID) -> Response:
        project = services.duplicate_project(project=self.get_object(), actor=self.member)
        return self.render_project(project, 201)

    @extend_schema(
        request=serializers.DeliverableAddSerializer, responses={201: serializers.ProjectSerializer}
    )
    @action(detail=True, methods=["post"], url_path="deliverables")
    def add_deliverables(self, request: Request, pk: UUID) -> Response:
        project = deliverables.add_deliverables(
            project=self.get_object(), **self.validate_body(serializers.DeliverableAddSerializer)
        )
        return self.render_project(project, 201)

    @extend_schema(request=serializers.DeliverableSerializer)
    @action(detail=True, methods=["patch"], url_path=DELIVERABLE_PATH)
    def update_deliverable(self, request: Request, pk: UUID, deliverable_id: UUID) -> Response:
        project = deliverables.update_deliverable(
            project=self.get_object(),
            deliverable_id=deliverable_id,
            **self.validate_body(serializers.DeliverableSerializer),
        )
        return self.render_project(project)

    @extend_schema(responses={200: serializers.ProjectSerializer})
    @update_deliverable.mapping.delete
    def remove_deliverable(self, request: Request, pk: UUID, deliverable_id: UUID) -> Response:
        project = deliverables.remove_deliverable(
            project=self.get_object(), deliverable_id=deliverable_id
        )
        return self.render_project(project)

    @extend_schema(request=serializers.DeliverableMoveSerializer)
    @action(detail=True, methods=["post"], url_path=f"{DELIVERABLE_PATH}/move")
    def move_deliverable(self, request: Request, pk: UUID, deliverable_id: UUID) -> Response:
        project = deliverables.move_deliverable(
            project=self.get_object(),
            deliverable_id=deliverable_id,
            **self.validate_body(serializers.DeliverableMoveSerializer),
        )
        return self.render_project(project)
