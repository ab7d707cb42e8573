from django.db import transaction

from slatebook.messaging.conversations import set_awaiting_reply
from slatebook.messaging.models import Conversation, Message
from slatebook.realtime.events import publish_event

# A failure can follow `sent`, and proof of delivery overrides a failure.
STATUS_ORDER: list[str] = [
    Message.Status.QUEUED,
    Message.Status.SENT,
    Message.Status.FAILED,
    Message.Status.DELIVERED,
    Message.Status.READ,
]


@transaction.atomic
def advance_message_status(*, message: Message, status: str, error: str = "") -> bool:
    """Move an outbound `message` forward to `status`. Return False if it was there or past it."""
    conversation = Conversation.objects.select_for_update().get(id=message.conversation_id)
    is_advanced = Message.objects.filter(
        id=message.id,
        direction=Message.Direction.OUT,
        status__in=STATUS_ORDER[: STATUS_ORDER.index(status)],
    ).update(status=status, error=error, next_attempt_at=None, is_awaiting_status=False)
    if not is_advanced:
        return False
    message.status, message.error = status, error
    if is_answer(conversation, message):
        is_unanswered = status == Message.Status.FAILED and not has_sent_answer(conversation)
        set_awaiting_reply(conversation, is_awaiting=is_unanswered)
    publish_event("message:status", workspace_id=message.workspace_id, record_id=message.id)
    return True


def is_answer(conversation: Conversation, message: Message) -> bool:
    """Whether a member wrote `message` after the contact's newest message."""
    return (
        message.sender_id is not None
        and conversation.last_inbound_at is not None
        and message.created_at >= conversation.last_inbound_at
    )


def has_sent_answer(conversation: Conversation) -> bool:
    return conversation.messages.filter(
        sender__isnull=False,
        created_at__gte=conversation.last_inbound_at,
        status__in=[Message.Status.SENT, Message.Status.DELIVERED, Message.Status.READ],
    ).exists()
