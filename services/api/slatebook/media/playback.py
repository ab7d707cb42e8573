import math
from datetime import timedelta

from django.utils import timezone

from slatebook.media.models import MediaAsset
from slatebook.media.signed_urls import build_signed_url

FILE_PATH_PREFIX = "/media/files/"
DEFAULT_URL_LIFETIME = timedelta(hours=1)
# Rounding the expiry up keeps a URL equal across refetches, so players and image caches keep it.
EXPIRY_STEP_SECONDS = 15 * 60


def build_file_url(key: str, lifetime: timedelta) -> str:
    step_count = math.ceil((timezone.now() + lifetime).timestamp() / EXPIRY_STEP_SECONDS)
    return build_signed_url(FILE_PATH_PREFIX + key, expires=step_count * EXPIRY_STEP_SECONDS)


def build_playback_url(asset: MediaAsset, lifetime: timedelta = DEFAULT_URL_LIFETIME) -> str:
    """Return the URL of a ready asset's video. The caller checks who may see it."""
    return build_file_url(asset.playback_key, lifetime)


def build_poster_url(asset: MediaAsset, lifetime: timedelta = DEFAULT_URL_LIFETIME) -> str:
    """Return the URL of a ready asset's poster. The caller checks who may see it."""
    return build_file_url(asset.poster_key, lifetime)
