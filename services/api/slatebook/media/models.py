from typing import Self

from django.db import models

from slatebook.media.references import match_referenced_asset
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

MAX_VIDEO_BYTES = 500 * 1024 * 1024


def match_unreferenced_asset() -> models.Q:
    # NOT EXISTS, because NOT IN matches no row if a reference column contains NULL.
    referenced = MediaAsset.objects.filter(match_referenced_asset(None), id=models.OuterRef("id"))
    return models.Q(~models.Exists(referenced))


class MediaAssetQuerySet(models.QuerySet["MediaAsset"]):
    def filter_by_access(self, member: Member) -> Self:
        """An asset is as visible as the records that hold it; until then, only to its uploader."""
        assets = self.filter(workspace_id=member.workspace_id)
        if member.has_access(Access.OWNER):
            return assets
        is_own_upload = models.Q(uploaded_by_id=member.id) & match_unreferenced_asset()
        return assets.filter(is_own_upload | match_referenced_asset(member))

    def filter_unreferenced(self) -> Self:
        return self.filter(match_unreferenced_asset())

    def filter_processing(self) -> Self:
        return self.filter(status=MediaAsset.Status.UPLOADING, uploaded_at__isnull=False)


class MediaAsset(WorkspaceModel):
    class Mime(models.TextChoices):
        MP4 = "video/mp4"
        MOV = "video/quicktime"

    class Status(models.TextChoices):
        UPLOADING = "uploading"
        READY = "ready"
        FAILED = "failed"

    class ErrorCode(models.TextChoices):
        CANCELLED = "cancelled"
        UPLOAD_FAILED = "upload_failed"
        UPLOAD_INCOMPLETE = "upload_incomplete"
        FILE_TOO_LARGE = "file_too_large"
        UNSUPPORTED_TYPE = "unsupported_type"
        UNREADABLE_VIDEO = "unreadable_video"
        PROCESSING_FAILED = "processing_failed"

    # Storage keys: the uploaded file, the file that is played (the same, or a copy), the poster.
    key = models.CharField(max_length=200, blank=True)
    playback_key = models.CharField(max_length=200, blank=True)
    poster_key = models.CharField(max_length=200, blank=True)
    mime = models.CharField(max_length=20, choices=Mime)
    size_bytes = models.BigIntegerField()
    duration_sec = models.FloatField(null=True)
    # Display dimensions, after rotation.
    width = models.IntegerField(null=True)
    height = models.IntegerField(null=True)
    status = models.CharField(max_length=10, choices=Status, default=Status.UPLOADING)
    error_code = models.CharField(max_length=20, choices=ErrorCode, blank=True)
    uploaded_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    uploaded_at = models.DateTimeField(null=True)
    # The worker that processes the asset renews this lease. After it expires, another may start.
    lease_expires_at = models.DateTimeField(null=True)
    attempt_count = models.PositiveSmallIntegerField(default=0)

    objects = MediaAssetQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["status", "uploaded_at"])]

    @property
    def is_processing(self) -> bool:
        """Whether the file has arrived and the worker has yet to make it playable."""
        return self.status == self.Status.UPLOADING and self.uploaded_at is not None

    def build_storage_key(self, file_name: str) -> str:
        return f"{self.workspace_id}/{self.id}-{file_name}"
