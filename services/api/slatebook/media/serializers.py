from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.media.models import MAX_VIDEO_BYTES, MediaAsset
from slatebook.media.playback import build_playback_url, build_poster_url
from slatebook.media.uploads import build_upload_url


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


class MediaUploadSerializer(MediaAssetSerializer):
    upload_url = serializers.SerializerMethodField()

    class Meta:
        model = MediaAsset
        fields = [*MediaAssetSerializer.Meta.fields, "upload_url"]

    def get_upload_url(self, asset: MediaAsset) -> str:
        return build_upload_url(asset)


@extend_schema_field({"type": "integer", "maximum": MAX_VIDEO_BYTES})
class VideoSizeField(serializers.IntegerField):
    """Has no `max_value`, because a larger size is refused with status 413 rather than 400."""


class MediaCreateSerializer(serializers.Serializer[Any]):
    mime = serializers.ChoiceField(MediaAsset.Mime.choices)
    size_bytes = VideoSizeField(min_value=1)


class MediaFailSerializer(serializers.Serializer[Any]):
    error_code = serializers.ChoiceField(
        [MediaAsset.ErrorCode.CANCELLED.value, MediaAsset.ErrorCode.UPLOAD_FAILED.value],
        default=MediaAsset.ErrorCode.UPLOAD_FAILED.value,
    )
