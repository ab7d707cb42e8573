from datetime import timedelta
from typing import Any

from django.db import transaction
from django.utils import timezone

from slatebook.media.errors import ErrorCode, RejectedVideoError
from slatebook.media.models import MAX_VIDEO_BYTES, MediaAsset
from slatebook.realtime.events import publish_event
from slatebook.workspaces.models import Member

UNUSED_ASSET_RETENTION = timedelta(hours=24)


def create_asset(*, actor: Member, mime: str, size_bytes: int) -> MediaAsset:
    if size_bytes > MAX_VIDEO_BYTES:
        raise RejectedVideoError(
            ErrorCode.FILE_TOO_LARGE, f"sizeBytes is limited to {MAX_VIDEO_BYTES}."
        )
    return MediaAsset.objects.create(
        workspace_id=actor.workspace_id, uploaded_by=actor, mime=mime, size_bytes=size_bytes
    )


def update_uploading_asset(asset: MediaAsset, *, condition: dict[str, Any], **changes: Any) -> bool:
    """Apply `changes` if the asset is still uploading and matches `condition`."""
    assets = MediaAsset.objects.filter(id=asset.id, status=MediaAsset.Status.UPLOADING, **condition)
    if not assets.update(**changes):
        return False
    publish_event("media:changed", workspace_id=asset.workspace_id, record_id=asset.id)
    return True


def fail_asset(*, asset: MediaAsset, error_code: str, **condition: Any) -> None:
    """Mark an uploading asset as failed. A ready or failed asset stays as it is."""
    update_uploading_asset(
        asset, condition=condition, status=MediaAsset.Status.FAILED, error_code=error_code
    )


def delete_unused_assets() -> None:
    """Delete abandoned and failed uploads, and videos that no record holds, with their files."""
    cutoff = timezone.now() - UNUSED_ASSET_RETENTION
    unused_assets = MediaAsset.objects.filter(created_at__lt=cutoff).filter_unreferenced()
    for asset_id in unused_assets.values_list("id", flat=True):
        with transaction.atomic():
            # The row lock waits for a transaction that is adding a foreign key to the asset.
            MediaAsset.objects.select_for_update().filter(id=asset_id).first()
            unused_assets.filter(id=asset_id).delete()
