from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.media.models import MediaAsset
from slatebook.media.serializers import (
    MediaAssetSerializer,
    MediaCreateSerializer,
    MediaFailSerializer,
    MediaUploadSerializer,
)
from slatebook.media.services import create_asset, fail_asset
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


class MediaViewSet(RetrieveModelMixin, WorkspaceViewSet[MediaAsset]):
    queryset = MediaAsset.objects.all()
    serializer_class = MediaAssetSerializer
    required_access = dict.fromkeys(["create", "retrieve", "fail"], Access.MEMBER)

    @extend_schema(request=MediaCreateSerializer, responses={201: MediaUploadSerializer})
    def create(self, request: Request) -> Response:
        """Start an upload. PUT the file's bytes to `uploadUrl`, with no access token."""
        asset = create_asset(actor=self.member, **self.validate_body(MediaCreateSerializer))
        return Response(MediaUploadSerializer(asset).data, status=201)

    @extend_schema(request=MediaFailSerializer)
    @action(detail=True, methods=["post"])
    def fail(self, request: Request, pk: UUID) -> Response:
        """Report a cancelled or failed upload. A ready or failed asset is returned unchanged."""
        asset = self.get_object()
        if asset.uploaded_by_id != self.member.id and not self.member.has_access(Access.OWNER):
            raise PermissionDenied
        fail_asset(asset=asset, **self.validate_body(MediaFailSerializer))
        asset.refresh_from_db()
        return Response(self.get_serializer(asset).data)
