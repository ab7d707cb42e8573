"""Per-member unread counts."""

from django.db import transaction
from django.db.models import Count, F, Sum

from slatebook.contacts.access import has_contact_access
from slatebook.core.conditions import match_per_row
from slatebook.messaging.conversations import lock_conversation
from slatebook.messaging.models import (
    Conversation,
    Message,
    UnreadCounter,
    match_visible_conversation,
)
from slatebook.messaging.signals import conversation_read
from slatebook.realtime.events import publish_member_event
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member


def increment_unread_counts(conversation: Conversation) -> None:
    """Count one more unread message for each member who can see the locked `conversation`."""
    members = Member.objects.filter_active().filter(workspace_id=conversation.workspace_id)
    readers = [
        member
        for member in members
        if member.has_access(Access.CONVERSATIONS)
        and has_contact_access(member, conversation.contact)
    ]
    UnreadCounter.objects.bulk_create(
        [UnreadCounter(member=member, conversation=conversation) for member in readers],
        ignore_conflicts=True,
    )
    counters = conversation.unread_counters.filter(member__in=readers)
    counters.update(message_count=F("message_count") + 1)


@transaction.atomic
def mark_read(*, conversation: Conversation, member: Member, through: Message | None) -> None:
    """Mark messages up to `through` as read by `member`, or all of them when it is None."""
    conversation = lock_conversation(conversation.contact)
    inbound = conversation.messages.filter(direction=Message.Direction.IN)
    unread_count = inbound.filter(created_at__gt=through.created_at).count() if through else 0
    counters = conversation.unread_counters.filter(member=member, message_count__gt=unread_count)
    if unread_count:
        changed_row_count = counters.update(message_count=unread_count)
    else:
        changed_row_count, _ = counters.delete()
        conversation_read.send(Conversation, conversation=conversation, member=member)
    if changed_row_count:
        publish_member_event("conversation:changed", member_id=member.id, record_id=conversation.id)


def get_unread_totals(member: Member) -> dict[str, int]:
    counters = UnreadCounter.objects.filter(
        match_per_row(match_visible_conversation(member, prefix="conversation__")), member=member
    )
    return counters.aggregate(
        unread_count=Sum("message_count", default=0), conversation_count=Count("id")
    )
