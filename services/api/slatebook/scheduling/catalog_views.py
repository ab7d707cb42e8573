from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Exists, OuterRef, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.scheduling import catalog
from slatebook.scheduling.catalog_serializers import (
    CatalogQuerySerializer,
    ResourceSerializer,
    ServiceSerializer,
)
from slatebook.scheduling.models import Appointment, Resource, Service
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet

ItemT = TypeVar("ItemT", Service, Resource)


@extend_schema_view(list=extend_schema(parameters=[CatalogQuerySerializer]))
class CatalogViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[ItemT]):
    required_access = {
        **dict.fromkeys(["list", "retrieve"], Access.CATALOG),
        **dict.fromkeys(["create", "partial_update", "destroy"], Access.SETTINGS),
    }

    def filter_queryset(self, queryset: QuerySet[Any, Any]) -> QuerySet[Any, Any]:
        include_archived = self.validate_query(CatalogQuerySerializer)["include_archived"]
        items = queryset if include_archived else queryset.filter(is_archived=False)
        return items.order_by("created_at", "id")

    def build_response(self, item: ItemT, *, status: int = 200) -> Response:
        annotated_item = self.get_queryset().get(id=item.id)
        return Response(self.get_serializer(annotated_item).data, status=status)

    def destroy(self, request: Request, pk: UUID) -> Response:
        catalog.delete_catalog_item(item=self.get_object())
        return Response(status=204)


class ServiceViewSet(CatalogViewSet[Service]):
    queryset = Service.objects.prefetch_related("resources").annotate(
        is_in_use=Exists(Appointment.objects.filter(service_id=OuterRef("id")))
    )
    serializer_class = ServiceSerializer

    def create(self, request: Request) -> Response:
        fields = self.validate_body(ServiceSerializer)
        service = catalog.create_service(workspace=self.member.workspace, **fields)
        return self.build_response(service, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        service = catalog.update_service(
            service=self.get_object(), **self.validate_body(ServiceSerializer)
        )
        return self.build_response(service)


class ResourceViewSet(CatalogViewSet[Resource]):
    queryset = Resource.objects.annotate(
        is_in_use=Exists(Appointment.resources.through.objects.filter(resource_id=OuterRef("id")))
    )
    serializer_class = ResourceSerializer

    def create(self, request: Request) -> Response:
        fields = self.validate_body(ResourceSerializer)
        resource = catalog.create_resource(workspace=self.member.workspace, **fields)
        return self.build_response(resource, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        resource = catalog.update_resource(
            resource=self.get_object(), **self.validate_body(ResourceSerializer)
        )
        return self.build_response(resource)
