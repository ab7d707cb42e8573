from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.message_templates import serializers, services
from slatebook.message_templates.checks import MAX_BODY_LENGTHS
from slatebook.message_templates.models import Template
from slatebook.message_templates.previews import build_previews
from slatebook.message_templates.variables import Variable, build_example_values
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


@extend_schema_view(list=extend_schema(parameters=[serializers.TemplateQuerySerializer]))
class TemplateViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[Template]):
    queryset = Template.objects.select_related("media_asset").order_by("name", "id")
    serializer_class = serializers.TemplateSerializer
    required_access = {
        **dict.fromkeys(["list", "retrieve", "list_variables"], Access.TEMPLATES),
        **dict.fromkeys(["preview", "list_previews"], Access.CONVERSATIONS),
        **dict.fromkeys(["create", "partial_update", "destroy", "duplicate"], Access.SETTINGS),
        **dict.fromkeys(["approve", "reject"], Access.OWNER),
    }

    def filter_queryset(self, queryset: Any) -> QuerySet[Any, Any]:
        filters = self.validate_query(serializers.TemplateQuerySerializer)
        if search := filters.pop("search", ""):
            queryset = queryset.filter_by_search(search)
        templates: QuerySet[Template] = queryset.filter(**filters)
        return templates

    @extend_schema(
        request=serializers.TemplateWriteSerializer, responses={201: serializers.TemplateSerializer}
    )
    def create(self, request: Request) -> Response:
        fields = self.validate_body(serializers.TemplateWriteSerializer)
        template = services.create_template(actor=self.member, **fields)
        return Response(self.get_serializer(template).data, status=201)

    @extend_schema(request=serializers.TemplateWriteSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        template = services.update_template(
            template=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.TemplateWriteSerializer),
        )
        return Response(self.get_serializer(template).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_template(template=self.get_object())
        return Response(status=204)

    @extend_schema(request=serializers.TemplateApproveSerializer)
    @action(detail=True, methods=["post"])
    def approve(self, request: Request, pk: UUID) -> Response:
        template = services.approve_template(
            template=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.TemplateApproveSerializer),
        )
        return Response(self.get_serializer(template).data)

    @extend_schema(request=serializers.TemplateRejectSerializer)
    @action(detail=True, methods=["post"])
    def reject(self, request: Request, pk: UUID) -> Response:
        template = services.reject_template(
            template=self.get_object(), **self.validate_body(serializers.TemplateRejectSerializer)
        )
        return Response(self.get_serializer(template).data)

    @extend_schema(request=None, responses={201: serializers.TemplateSerializer})
    @action(detail=True, methods=["post"])
    def duplicate(self, request: Request, pk: UUID) -> Response:
        template = services.duplicate_template(template=self.get_object(), actor=self.member)
        return Response(self.get_serializer(template).data, status=201)

    @extend_schema(responses=serializers.TemplateOptionsSerializer)
    @action(detail=False, url_path="variables")
    def list_variables(self, request: Request) -> Response:
        """The variables with example values, and each channel's body limit, for the editor."""
        examples = build_example_values(self.member)
        variables = [{"name": name, "example": examples.get(name, "")} for name in Variable.values]
        return Response({"variables": variables, "max_body_lengths": MAX_BODY_LENGTHS})

    @extend_schema(
        request=serializers.TemplatePreviewInputSerializer,
        responses=serializers.TemplatePreviewSerializer,
    )
    @action(detail=True, methods=["post"])
    def preview(self, request: Request, pk: UUID) -> Response:
        """Fill in the template for a contact, with the sender's choices and typed values."""
        [preview] = build_previews(
            [self.get_object()],
            member=self.member,
            **self.validate_body(serializers.TemplatePreviewInputSerializer),
        )
        return Response(serializers.TemplatePreviewSerializer(preview).data)

    @extend_schema(
        parameters=[
            serializers.TemplateQuerySerializer,
            serializers.TemplatePreviewQuerySerializer,
        ],
        responses=serializers.TemplatePreviewSerializer(many=True),
    )
    @action(detail=False, url_path="previews")
    def list_previews(self, request: Request) -> Response:
        """The picker's list: templates filled in for a contact, approved ones first."""
        sources = self.validate_query(serializers.TemplatePreviewQuerySerializer)
        templates = self.filter_queryset(self.get_queryset()).order_by("approval", "name", "id")
        page = list(self.paginate_queryset(templates) or [])
        previews = build_previews(page, member=self.member, **sources)
        return self.get_paginated_response(
            serializers.TemplatePreviewSerializer(previews, many=True).data
        )
