"""Links that play a video sent by e-mail or SMS. They outlive any signed playback URL."""

import secrets

from django.conf import settings

from slatebook.contacts.models import Contact
from slatebook.media.models import MediaAsset
from slatebook.messaging.models import VideoLink

TOKEN_BYTE_COUNT = 16


def get_or_create_video_url(*, contact: Contact, asset: MediaAsset) -> str:
    link, _ = VideoLink.objects.get_or_create(
        contact=contact, media_asset=asset, defaults={"token": secrets.token_hex(TOKEN_BYTE_COUNT)}
    )
    return f"{settings.PUBLIC_URL}/v/{link.token}"


def build_sms_text(*, contact: Contact, body: str, asset: MediaAsset | None) -> str:
    if asset is None:
        return body
    return f"{body}\n{get_or_create_video_url(contact=contact, asset=asset)}"
