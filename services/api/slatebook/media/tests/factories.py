from django.utils import timezone

from slatebook.media.models import MediaAsset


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
