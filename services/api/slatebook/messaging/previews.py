"""Loads what a conversation row shows to one member, in a fixed number of queries."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from django.db.models import OuterRef, Subquery

from slatebook.messaging.models import Conversation, Message, UnreadCounter, match_visible_entry
from slatebook.workspaces.models import Member


@dataclass
class ConversationRow:
    conversation: Conversation
    last_message: Message | None
    unread_count: int

    @property
    def last_message_at(self) -> datetime:
        return (self.last_message or self.conversation).created_at


def load_conversation_rows(
    conversations: Sequence[Conversation], *, member: Member
) -> list[ConversationRow]:
    counters = UnreadCounter.objects.filter(member=member, conversation__in=conversations)
    unread_counts = dict(counters.values_list("conversation_id", "message_count"))
    previews = load_previews(conversations, member=member)
    return [
        ConversationRow(item, previews.get(item.id), unread_counts.get(item.id, 0))
        for item in conversations
    ]


def load_previews(conversations: Sequence[Conversation], *, member: Member) -> dict[UUID, Message]:
    """Return each conversation's last message, else its last activity that `member` may see."""
    message_ids = [item.last_message_id for item in conversations if item.has_messages]
    if activity_only_ids := [item.id for item in conversations if not item.has_messages]:
        visible_entries = Message.objects.filter(
            match_visible_entry(member), conversation=OuterRef("id")
        ).order_by("-created_at", "-id")
        message_ids += (
            Conversation.objects.filter(id__in=activity_only_ids)
            .annotate(entry_id=Subquery(visible_entries.values("id")[:1]))
            .values_list("entry_id", flat=True)
        )
    messages = Message.objects.filter(id__in=list(filter(None, message_ids)))
    return {item.conversation_id: item for item in messages.select_related("activity__actor")}
