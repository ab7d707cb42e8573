from rest_framework import serializers

from slatebook.media.models import MediaAsset
from slatebook.media.playback import build_playback_url, build_poster_url


class MediaAssetSerializer(serializers.ModelSerializer[MediaAsset]):
    """A video. `url` and `posterUrl` are null until it is ready, and expire after an hour."""

    is_processing = serializers.BooleanField(read_only=True)
    error_code = serializers.ChoiceField(
        MediaAsset.ErrorCode.choices, read_only=True, allow_blank=True
    )
    url = serializers.SerializerMethodField()
    poster_url = serializers.SerializerMethodField()

    class Meta:
        model = MediaAsset
        fields = [
            "id",
            "mime",
            "status",
            "is_processing",
            "error_code",
            "size_bytes",
            "duration_sec",
            "width",
            "height",
            "url",
            "poster_url",
        ]

    def get_url(self, asset: MediaAsset) -> str | None:
        return build_playback_url(asset) if asset.status == MediaAsset.Status.READY else None

    def get_poster_url(self, asset: MediaAsset) -> str | None:
        return build_poster_url(asset) if asset.status == MediaAsset.Status.READY else None
