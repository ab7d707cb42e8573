from django.core.files.base import ContentFile
from django.utils import timezone

from slatebook.media.models import MediaAsset
from slatebook.media.storage import store_file


def create_uploading_asset(member, **fields):
    defaults = {"mime": MediaAsset.Mime.MP4, "size_bytes": 1000}
    return MediaAsset.objects.create(
        workspace=member.workspace, uploaded_by=member, **{**defaults, **fields}
    )


def create_ready_asset(member, **fields):
    """Create the row of a ready asset. No file is stored."""
    defaults = {
        "status": MediaAsset.Status.READY,
        "duration_sec": 48,
        "width": 1280,
        "height": 720,
        "uploaded_at": timezone.now(),
    }
    asset = create_uploading_asset(member, **{**defaults, **fields})
    asset.key = asset.playback_key = asset.build_storage_key("original.mp4")
    asset.poster_key = asset.build_storage_key("poster.jpg")
    asset.save()
    return asset


def create_uploaded_asset(member, content, **fields):
    """Create an asset whose file is stored and that the worker has yet to process."""
    asset = create_uploading_asset(
        member, size_bytes=len(content), uploaded_at=timezone.now(), **fields
    )
    asset.key = store_file(asset, "original.mp4", ContentFile(content))
    asset.save()
    return asset
