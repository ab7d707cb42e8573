from typing import Any

from django.db.models import QuerySet

from slatebook.messaging.models import Message, VideoLink
from slatebook.workspaces.models import Member


def list_message_asset_ids(member: Member | None) -> QuerySet[Any, Any]:
    messages = Message.objects.filter_by_access(member) if member else Message.objects.all()
    return messages.exclude(media_asset=None).values_list("media_asset_id", flat=True)


def list_video_link_asset_ids(member: Member | None) -> QuerySet[Any, Any]:
    """A link keeps its video from clean-up, and grants a member nothing."""
    links = VideoLink.objects.none() if member else VideoLink.objects.all()
    return links.values_list("media_asset_id", flat=True)
