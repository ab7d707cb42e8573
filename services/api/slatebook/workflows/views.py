from typing import Any
from uuid import UUID

from django.db.models import Count
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts.access import get_visible_contact
from slatebook.contacts.models import Contact
from slatebook.workflows import services
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workflows.serializers import (
    StartRunSerializer,
    WorkflowRunQuerySerializer,
    WorkflowRunSerializer,
    WorkflowSerializer,
)
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet

RUNS = WorkflowRun.objects.select_related("started_by").order_by("-created_at", "-id")


class WorkflowViewSet(WorkspaceViewSet[Workflow]):
    queryset = Workflow.objects.order_by("name", "id")
    serializer_class = WorkflowSerializer
    required_access = {
        # `filter_by_access` limits reading to members with a contacts or the settings permission.
        **dict.fromkeys(["list", "retrieve"], Access.MEMBER),
        **dict.fromkeys(["create", "partial_update", "destroy"], Access.SETTINGS),
    }

    def serialize_workflows(self, workflows: Any) -> Any:
        runs = WorkflowRun.objects.filter_by_access(self.member).filter_running()
        counts = (
            runs.filter(workflow__in=workflows).values_list("workflow_id").annotate(Count("id"))
        )
        running_counts = dict(counts)
        for workflow in workflows:
            workflow.running_count = running_counts.get(workflow.id, 0)
        return self.get_serializer(workflows, many=True).data

    def build_response(self, workflow: Workflow, *, status: int = 200) -> Response:
        return Response(self.serialize_workflows([workflow])[0], status=status)

    def list(self, request: Request) -> Response:
        page = self.paginate_queryset(self.get_queryset())
        return self.get_paginated_response(self.serialize_workflows(page))

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    def create(self, request: Request) -> Response:
        fields = self.validate_body(WorkflowSerializer)
        workflow = services.create_workflow(actor=self.member, **fields)
        return self.build_response(workflow, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        workflow = services.update_workflow(
            workflow=self.get_object(), actor=self.member, **self.validate_body(WorkflowSerializer)
        )
        return self.build_response(workflow)

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_workflow(workflow=self.get_object())
        return Response(status=204)


class WorkflowRunViewSet(WorkspaceViewSet[WorkflowRun]):
    queryset = RUNS.filter(contact__deleted_at=None)
    serializer_class = WorkflowRunSerializer
    required_access = dict.fromkeys(["stop", "retry"], Access.CONTACTS)

    @extend_schema(request=None)
    @action(methods=["post"], detail=True)
    def stop(self, request: Request, pk: UUID) -> Response:
        runs = WorkflowRun.objects.filter(id=self.get_object().id)
        services.stop_runs(runs=runs, reason=WorkflowRun.StopReason.STOPPED_BY_MEMBER)
        return Response(self.get_serializer(self.get_object()).data)

    @extend_schema(request=None)
    @action(methods=["post"], detail=True)
    def retry(self, request: Request, pk: UUID) -> Response:
        services.retry_run(run=self.get_object())
        return Response(self.get_serializer(self.get_object()).data)


class ContactRunViewSet(WorkspaceViewSet[WorkflowRun]):
    """The runs of the contact in the path, newest first."""

    queryset = RUNS
    serializer_class = WorkflowRunSerializer
    required_access = dict.fromkeys(["list", "create"], Access.CONTACTS)

    def get_contact(self) -> Contact:
        return get_visible_contact(member=self.member, contact_id=self.kwargs["pk"])

    @extend_schema(parameters=[WorkflowRunQuerySerializer])
    def list(self, request: Request, pk: UUID) -> Response:
        filters = self.validate_query(WorkflowRunQuerySerializer)
        runs = self.get_queryset().filter(contact=self.get_contact(), **filters)
        page = self.paginate_queryset(runs)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=StartRunSerializer, responses={201: WorkflowRunSerializer})
    def create(self, request: Request, pk: UUID) -> Response:
        run = services.start_workflow(
            contact=self.get_contact(), actor=self.member, **self.validate_body(StartRunSerializer)
        )
        return Response(self.get_serializer(run).data, status=201)
