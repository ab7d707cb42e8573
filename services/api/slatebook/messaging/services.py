from typing import Any

from django.db import transaction
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.core.errors import ApiError
from slatebook.core.tasks import enqueue_on_commit
from slatebook.message_templates.models import Template
from slatebook.message_templates.rendering import render_template
from slatebook.messaging.conversations import append_message, lock_conversation
from slatebook.messaging.emails import build_default_subject
from slatebook.messaging.models import Conversation, Message
from slatebook.messaging.rules import validate_approval, validate_channel, validate_chat_window
from slatebook.messaging.signals import message_received
from slatebook.messaging.tasks import deliver_message
from slatebook.messaging.unread import increment_unread_counts
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member


@transaction.atomic
def send_text_message(
    *,
    contact: Contact,
    channel: str,
    body: str,
    sender: Member,
    idempotency_key: str,
    subject: str = "",
) -> Message:
    conversation = lock_conversation(contact)
    if previous := find_message_by_key(conversation, Message.Direction.OUT, idempotency_key):
        return previous
    validate_channel(contact, channel)
    validate_chat_window(conversation, channel)
    return queue_message(
        conversation,
        channel=channel,
        subject=subject,
        body=body,
        sender=sender,
        idempotency_key=idempotency_key,
    )


@transaction.atomic
def send_template_message(
    *,
    contact: Contact,
    template: Template,
    sender: Member | None,
    idempotency_key: str,
    subject: str = "",
    **variable_sources: Any,
) -> Message:
    """`variable_sources` are the `project`, `appointment` and `variables` of `render_template`."""
    conversation = lock_conversation(contact)
    if previous := find_message_by_key(conversation, Message.Direction.OUT, idempotency_key):
        return previous
    validate_approval(template)
    validate_channel(contact, template.channel)
    return queue_message(
        conversation,
        channel=template.channel,
        subject=subject,
        body=render_template(template=template, contact=contact, sender=sender, **variable_sources),
        sender=sender,
        template_id=template.id,
        template_name=template.name,
        media_asset=template.media_asset,
        idempotency_key=idempotency_key,
    )


@transaction.atomic
def retry_message(*, message: Message) -> Message:
    """Queue a failed message again. Any other outbound message is returned unchanged."""
    conversation = lock_conversation(message.conversation.contact)
    message = Message.objects.select_for_update().get(id=message.id)
    if message.direction != Message.Direction.OUT:
        raise ApiError(status=409, code="not_retryable", message="The message is not outbound.")
    if message.status != Message.Status.FAILED:
        return message
    validate_channel(conversation.contact, message.channel)
    if message.template_id is None:
        validate_chat_window(conversation, message.channel)
    message.status, message.error = Message.Status.QUEUED, ""
    message.attempt_count = 0
    message.retry_count += 1
    message.next_attempt_at = timezone.now()
    message.save()
    publish_event("message:status", workspace_id=message.workspace_id, record_id=message.id)
    enqueue_on_commit(deliver_message, str(message.id))
    return message


@retry_on_deadlock
@transaction.atomic
def receive_message(
    *, contact: Contact, channel: str, body: str, idempotency_key: str, subject: str = ""
) -> Message:
    # Receivers of `message_received` write under the contact's lock, which is always taken first.
    contact = Contact.objects.select_for_update().get(id=contact.id)
    conversation = lock_conversation(contact)
    if previous := find_message_by_key(conversation, Message.Direction.IN, idempotency_key):
        return previous
    message = append_message(
        conversation,
        direction=Message.Direction.IN,
        status=Message.Status.DELIVERED,
        channel=channel,
        subject=subject,
        body=body,
        idempotency_key=idempotency_key,
    )
    increment_unread_counts(conversation)
    message_received.send(Message, message=message)
    return message


def find_message_by_key(conversation: Conversation, direction: str, key: str) -> Message | None:
    return conversation.messages.filter(direction=direction, idempotency_key=key).first()


def queue_message(
    conversation: Conversation, *, channel: str, subject: str, **fields: Any
) -> Message:
    is_email = channel == Message.Channel.EMAIL
    subject = (subject or build_default_subject(conversation)) if is_email else ""
    message = append_message(
        conversation,
        direction=Message.Direction.OUT,
        status=Message.Status.QUEUED,
        next_attempt_at=timezone.now(),
        channel=channel,
        subject=subject,
        **fields,
    )
    enqueue_on_commit(deliver_message, str(message.id))
    return message
