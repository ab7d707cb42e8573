"""The database and storage steps of an upload. `streaming` receives its bytes."""

from datetime import timedelta
from typing import Any
from uuid import UUID

from django.core.files import File
from django.utils import timezone

from slatebook.core.errors import ApiError
from slatebook.core.tasks import enqueue_on_commit
from slatebook.media.container import check_container
from slatebook.media.errors import ErrorCode, RejectedVideoError
from slatebook.media.models import MediaAsset
from slatebook.media.services import fail_asset, update_uploading_asset
from slatebook.media.signed_urls import build_signed_url
from slatebook.media.storage import delete_files, store_file
from slatebook.media.tasks import process_media_asset
from slatebook.workspaces.models import Member

UPLOAD_URL_LIFETIME = timedelta(hours=1)
FILE_EXTENSIONS = {MediaAsset.Mime.MP4.value: "mp4", MediaAsset.Mime.MOV.value: "mov"}


class UploadClosedError(ApiError):
    def __init__(self) -> None:
        super().__init__(
            status=409, code="upload_closed", message="The asset no longer accepts a file."
        )


def build_upload_url(asset: MediaAsset) -> str:
    expires_at = asset.created_at + UPLOAD_URL_LIFETIME
    return build_signed_url(f"/media/{asset.id}/upload", expires=int(expires_at.timestamp()))


def get_uploadable_asset(asset_id: UUID) -> MediaAsset:
    asset = MediaAsset.objects.filter(
        id=asset_id,
        status=MediaAsset.Status.UPLOADING,
        uploaded_at=None,
        uploaded_by__status=Member.Status.ACTIVE,
    ).first()
    if asset is None:
        raise UploadClosedError
    return asset


def check_upload_size(asset: MediaAsset, byte_count: int) -> None:
    if byte_count != asset.size_bytes:
        is_larger = byte_count > asset.size_bytes
        raise RejectedVideoError(
            ErrorCode.FILE_TOO_LARGE if is_larger else ErrorCode.UPLOAD_INCOMPLETE,
            f"The body has {byte_count} bytes, but sizeBytes is {asset.size_bytes}.",
        )


def complete_upload(*, asset: MediaAsset, file: "File[Any]") -> None:
    """Store the received `file` and queue its inspection. Of concurrent uploads, one is kept."""
    check_container(file)
    key = store_file(asset, f"original.{FILE_EXTENSIONS[asset.mime]}", file)
    if not update_uploading_asset(
        asset, condition={"uploaded_at": None}, key=key, uploaded_at=timezone.now()
    ):
        delete_files(key)
        raise UploadClosedError
    enqueue_on_commit(process_media_asset, str(asset.id))


def reject_upload(*, asset: MediaAsset, error_code: str) -> None:
    """Fail the asset, unless a concurrent upload has completed."""
    fail_asset(asset=asset, error_code=error_code, uploaded_at=None)
