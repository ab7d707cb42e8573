from uuid import UUID

from django.db import transaction
from django.utils import timezone

from slatebook.chat.links import lock_link, publish_chat_change
from slatebook.chat.models import ChatLink
from slatebook.chat.notices import schedule_notice, schedule_notice_for_messages
from slatebook.chat.tasks import send_chat_notice
from slatebook.chat.tokens import generate_key
from slatebook.core.tasks import enqueue_on_commit
from slatebook.messaging.models import Message
from slatebook.messaging.services import receive_message
from slatebook.messaging.status import advance_message_status

# Keeps the page's keys apart from those of inbound e-mail and SMS in the same conversation.
REPLY_KEY_PREFIX = "chat:"


@transaction.atomic
def announce_message(*, message: Message) -> None:
    """Show a published message on open pages, and send a notice unless it is read first."""
    link = lock_link(message.conversation_id)
    publish_chat_change(link)
    schedule_notice(link, covers_from=message.created_at)
    enqueue_on_commit(send_chat_notice, str(link.id))


@transaction.atomic
def reset_link(*, conversation_id: UUID, should_unmute: bool = False) -> ChatLink:
    """Revoke the link and issue another, which a notice carries if messages are unread."""
    link = lock_link(conversation_id)
    publish_chat_change(link)
    link.key = generate_key()
    link.last_seen_at = None
    if should_unmute:
        link.is_muted = False
    link.save()
    schedule_notice_for_messages(link, link.filter_unread_messages())
    enqueue_on_commit(send_chat_notice, str(link.id))
    return link


def record_presence(*, link: ChatLink) -> None:
    ChatLink.objects.filter(id=link.id).update(last_seen_at=timezone.now())


def set_notices_muted(*, link: ChatLink, is_muted: bool) -> None:
    ChatLink.objects.filter(id=link.id).update(is_muted=is_muted)


def record_receipts(*, link: ChatLink, status: str, message_ids: list[UUID]) -> None:
    for message in link.filter_unread_messages().filter(id__in=message_ids):
        advance_message_status(message=message, status=status)


def post_reply(*, link: ChatLink, body: str, idempotency_key: str) -> Message:
    message = receive_message(
        contact=link.conversation.contact,
        channel=Message.Channel.CHAT,
        body=body,
        idempotency_key=REPLY_KEY_PREFIX + idempotency_key,
    )
    publish_chat_change(link)
    return message
