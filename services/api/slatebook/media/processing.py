"""The worker's job for an uploaded file: inspection, poster and playback copy."""

import logging
from datetime import timedelta
from tempfile import NamedTemporaryFile
from typing import IO

from av.error import FFmpegError
from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import F
from django.utils import timezone

from slatebook.media.errors import ErrorCode, RejectedVideoError
from slatebook.media.inspection import inspect_video
from slatebook.media.models import MediaAsset, MediaAssetQuerySet
from slatebook.media.services import fail_asset, update_uploading_asset
from slatebook.media.storage import delete_files, store_file
from slatebook.media.transcoding import write_playback_copy

logger = logging.getLogger(__name__)

LEASE_DURATION = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 3


class LeaseLostError(Exception):
    """The upload was cancelled or deleted, or another worker has claimed it."""


def list_claimable_assets() -> MediaAssetQuerySet:
    return MediaAsset.objects.filter_processing().exclude(lease_expires_at__gt=timezone.now())


def claim_asset(asset_id: str) -> MediaAsset | None:
    claimable_asset = list_claimable_assets().filter(id=asset_id)
    is_claimed = claimable_asset.update(
        lease_expires_at=timezone.now() + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    )
    return MediaAsset.objects.filter(id=asset_id).first() if is_claimed else None


def renew_lease(asset: MediaAsset) -> None:
    leased_asset = MediaAsset.objects.filter_processing().filter(
        id=asset.id, attempt_count=asset.attempt_count
    )
    if not leased_asset.update(lease_expires_at=timezone.now() + LEASE_DURATION):
        raise LeaseLostError


def process_asset(asset_id: str) -> None:
    """Make the asset ready or failed. A storage error propagates; the lease's expiry retries."""
    asset = claim_asset(asset_id)
    if asset is None:
        return
    if asset.attempt_count > MAX_ATTEMPT_COUNT:
        fail_asset(asset=asset, error_code=ErrorCode.PROCESSING_FAILED)
        return
    try:
        with default_storage.open(asset.key) as original:
            prepare_playback(asset, original)
    except RejectedVideoError as error:
        fail_asset(asset=asset, error_code=error.code)
    except FFmpegError as error:
        logger.warning("Decoding failed for asset_id=%s: %s", asset.id, error.strerror)
        fail_asset(asset=asset, error_code=ErrorCode.UNREADABLE_VIDEO)
    except LeaseLostError:
        logger.info("Processing stopped for asset_id=%s: the lease was lost.", asset.id)


def prepare_playback(asset: MediaAsset, original: IO[bytes]) -> None:
    video = inspect_video(original)
    copy_key = "" if video.is_browser_playable else store_copy(asset, original, video.rotation)
    poster_key = store_file(asset, "poster.jpg", ContentFile(video.poster_jpeg))
    is_updated = update_uploading_asset(
        asset,
        condition={},
        status=MediaAsset.Status.READY,
        playback_key=copy_key or asset.key,
        poster_key=poster_key,
        duration_sec=video.duration_sec,
        width=video.width,
        height=video.height,
    )
    if not is_updated:
        delete_files(copy_key, poster_key)


def store_copy(asset: MediaAsset, original: IO[bytes], rotation: int) -> str:
    with NamedTemporaryFile() as copy:
        write_playback_copy(
            original, copy.name, rotation=rotation, heartbeat=lambda: renew_lease(asset)
        )
        return store_file(asset, "playback.mp4", File(copy))
