from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts import custom_fields
from slatebook.contacts.custom_field_serializers import (
    CustomFieldOrderSerializer,
    CustomFieldSerializer,
    CustomFieldUpdateSerializer,
    CustomFieldUsageSerializer,
)
from slatebook.contacts.models import CustomField
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


class CustomFieldViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[CustomField]):
    queryset = CustomField.objects.order_by("position", "id")
    serializer_class = CustomFieldSerializer
    required_access = {
        **dict.fromkeys(["list", "retrieve"], Access.MEMBER),
        **dict.fromkeys(
            ["create", "partial_update", "destroy", "reorder", "get_usage"], Access.SETTINGS
        ),
    }

    def create(self, request: Request) -> Response:
        field = custom_fields.create_custom_field(
            workspace=self.member.workspace, **self.validate_body(CustomFieldSerializer)
        )
        return Response(self.get_serializer(field).data, status=201)

    @extend_schema(request=CustomFieldUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        field = custom_fields.update_custom_field(
            field=self.get_object(), **self.validate_body(CustomFieldUpdateSerializer)
        )
        return Response(self.get_serializer(field).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        custom_fields.delete_custom_field(field=self.get_object())
        return Response(status=204)

    @extend_schema(request=CustomFieldOrderSerializer, responses={204: None})
    @action(detail=False, methods=["post"])
    def reorder(self, request: Request) -> Response:
        custom_fields.reorder_custom_fields(
            workspace=self.member.workspace, **self.validate_body(CustomFieldOrderSerializer)
        )
        return Response(status=204)

    @extend_schema(responses=CustomFieldUsageSerializer)
    @action(detail=True, url_path="usage")
    def get_usage(self, request: Request, pk: UUID) -> Response:
        usage = custom_fields.count_field_usage(field=self.get_object(), member=self.member)
        return Response(CustomFieldUsageSerializer(usage).data)
