"""Writes to a conversation's summary. Each holds the conversation's row lock."""

from typing import Any

from django.db import transaction

from slatebook.contacts.models import Activity, Contact
from slatebook.messaging.models import Conversation, Message
from slatebook.realtime.events import publish_event


def get_or_create_conversation(*, contact: Contact) -> Conversation:
    return Conversation.objects.get_or_create(
        contact=contact, defaults={"workspace_id": contact.workspace_id}
    )[0]


def lock_conversation(contact: Contact) -> Conversation:
    conversation_id = get_or_create_conversation(contact=contact).id
    return Conversation.objects.select_for_update().get(id=conversation_id)


def append_message(conversation: Conversation, **fields: Any) -> Message:
    """Add a message or an activity entry to a locked `conversation`, and save its summary."""
    message = Message.objects.create(
        workspace_id=conversation.workspace_id, conversation=conversation, **fields
    )
    if is_newest_entry(conversation, message):
        conversation.last_message = message
        conversation.last_message_at = message.created_at
    if message.kind == Message.Kind.MESSAGE:
        conversation.has_messages = True
    if message.direction == Message.Direction.IN:
        conversation.is_awaiting_reply = True
        conversation.last_inbound_at = message.created_at
        if message.channel == Message.Channel.CHAT:
            conversation.last_inbound_chat_at = message.created_at
    conversation.save()
    publish_event("message:new", workspace_id=message.workspace_id, record_id=message.id)
    return message


def is_newest_entry(conversation: Conversation, message: Message) -> bool:
    """An activity never replaces a message in the summary, and a replayed call can be older."""
    if message.kind == Message.Kind.MESSAGE or conversation.last_message_id is None:
        return True
    return not conversation.has_messages and message.created_at >= conversation.last_message_at


@transaction.atomic(savepoint=False)
def mirror_activity(*, activity: Activity, **kwargs: Any) -> None:
    append_message(
        lock_conversation(activity.contact),
        kind=Message.Kind.ACTIVITY,
        activity=activity,
        created_at=activity.created_at,
    )


def mark_answered(*, conversation: Conversation) -> None:
    set_awaiting_reply(conversation, is_awaiting=False)


def set_awaiting_reply(conversation: Conversation, *, is_awaiting: bool) -> None:
    stale = Conversation.objects.filter(id=conversation.id, is_awaiting_reply=not is_awaiting)
    if stale.update(is_awaiting_reply=is_awaiting):
        publish_event(
            "conversation:changed",
            workspace_id=conversation.workspace_id,
            record_id=conversation.id,
        )
