from typing import Any
from uuid import UUID

from django.http import StreamingHttpResponse
from django.utils.http import content_disposition_header
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contact_files.export import stream_contacts_csv
from slatebook.contact_files.models import ContactImport
from slatebook.contact_files.serializers import (
    ContactImportSerializer,
    ImportFileErrorSerializer,
    ImportStartSerializer,
    ImportUploadQuerySerializer,
    RefusedRowSerializer,
)
from slatebook.contact_files.services import create_import, start_import
from slatebook.contact_files.tables import MAX_FILE_BYTES
from slatebook.contacts.models import Contact
from slatebook.core.errors import ApiError
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView, WorkspaceViewSet


def read_file_body(request: Request) -> bytes:
    """Refuse an oversized body before reading it. Django reads no more than Content-Length."""
    if int(request.headers.get("Content-Length") or 0) > MAX_FILE_BYTES:
        raise ApiError(
            status=413,
            code="file_too_large",
            message=f"A file is limited to {MAX_FILE_BYTES} bytes.",
        )
    return request.read()


class ContactImportViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[ContactImport]):
    queryset = ContactImport.objects.order_by("-created_at", "-id")
    serializer_class = ContactImportSerializer
    required_access = dict.fromkeys(
        ["list", "retrieve", "create", "start", "list_refused_rows"], Access.CONTACTS
    )

    @extend_schema(
        parameters=[ImportUploadQuerySerializer],
        request=dict.fromkeys(["text/csv", "text/vcard"], OpenApiTypes.BINARY),
        responses={201: ContactImportSerializer, 422: ImportFileErrorSerializer},
    )
    def create(self, request: Request) -> Response:
        query = self.validate_query(ImportUploadQuerySerializer)
        contact_import = create_import(actor=self.member, content=read_file_body(request), **query)
        return Response(self.get_serializer(contact_import).data, status=201)

    @extend_schema(request=ImportStartSerializer)
    @action(detail=True, methods=["post"])
    def start(self, request: Request, pk: UUID) -> Response:
        contact_import = start_import(
            contact_import=self.get_object(), **self.validate_body(ImportStartSerializer)
        )
        return Response(self.get_serializer(contact_import).data)

    @extend_schema(responses=RefusedRowSerializer(many=True))
    @action(detail=True, url_path="refused-rows")
    def list_refused_rows(self, request: Request, pk: UUID) -> Response:
        refused_rows: Any = self.get_object().refused_rows.order_by("row_number")
        page: Any = self.paginate_queryset(refused_rows)
        return self.get_paginated_response(RefusedRowSerializer(page, many=True).data)


class ContactExportView(WorkspaceView[Contact]):
    required_access = {"get": Access.OWNER}

    @extend_schema(responses={(200, "text/csv"): OpenApiTypes.STR})
    def get(self, request: Request) -> StreamingHttpResponse:
        file_name = f"contacts-{self.member.workspace.get_today()}.csv"
        headers = {
            "Content-Type": "text/csv; charset=utf-8",
            "Content-Disposition": content_disposition_header(True, file_name),
            "Cache-Control": "no-store",
        }
        return StreamingHttpResponse(stream_contacts_csv(self.member), headers=headers)

    def perform_content_negotiation(self, request: Request, force: bool = False) -> Any:
        """Errors are JSON even if the client accepts only `text/csv`."""
        return super().perform_content_negotiation(request, force=True)
