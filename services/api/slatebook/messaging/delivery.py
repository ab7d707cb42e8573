"""Hands queued messages to their transports. `Message.next_attempt_at` is the schedule."""

import logging
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, QuerySet
from django.utils import timezone

from slatebook.messaging.emails import send_message_email
from slatebook.messaging.errors import DeliveryError
from slatebook.messaging.models import Message
from slatebook.messaging.rules import list_available_channels
from slatebook.messaging.signals import chat_message_published
from slatebook.messaging.sms import send_sms
from slatebook.messaging.status import advance_message_status
from slatebook.messaging.video_links import build_sms_text

logger = logging.getLogger(__name__)

RETRY_DELAYS = [timedelta(seconds=10), timedelta(seconds=30), timedelta(minutes=2)]
MAX_ATTEMPT_COUNT = len(RETRY_DELAYS) + 1
# Longer than any attempt. After it, the worker that claimed the message is presumed dead.
LEASE_DURATION = timedelta(minutes=2)
SMS_STATUS_TIMEOUT = timedelta(hours=1)


def filter_due_messages() -> QuerySet[Message]:
    return Message.objects.filter(status=Message.Status.QUEUED, next_attempt_at__lte=timezone.now())


def attempt_delivery(message_id: UUID) -> None:
    message = claim_message(message_id)
    if message is None:
        return
    if message.is_awaiting_status:
        fail_message(message, Message.Error.STATUS_TIMEOUT)
    elif message.attempt_count > MAX_ATTEMPT_COUNT:
        fail_message(message, Message.Error.TRANSPORT_UNAVAILABLE)
    else:
        try:
            transmit_message(message)
        except DeliveryError as error:
            handle_delivery_error(message, error)
        except Exception:
            logger.exception("Delivery of message id=%s raised an unexpected error.", message.id)
            handle_delivery_error(message, DeliveryError(Message.Error.TRANSPORT_UNAVAILABLE))


def claim_message(message_id: UUID) -> Message | None:
    """Lease a due message, so that a duplicate task finds nothing to do."""
    due_messages = filter_due_messages().filter(id=message_id)
    if not due_messages.update(
        next_attempt_at=timezone.now() + LEASE_DURATION, attempt_count=F("attempt_count") + 1
    ):
        return None
    return Message.objects.select_related("workspace", "conversation__contact").get(id=message_id)


def transmit_message(message: Message) -> None:
    contact = message.conversation.contact
    if contact.deleted_at:
        raise DeliveryError(Message.Error.CONTACT_DELETED)
    if message.channel not in list_available_channels(contact):
        raise DeliveryError(Message.Error.ADDRESS_MISSING)
    if message.channel == Message.Channel.CHAT:
        publish_chat_message(message)
    elif message.channel == Message.Channel.EMAIL:
        send_message_email(message)
        advance_message_status(message=message, status=Message.Status.SENT)
    else:
        submit_sms_message(message)


@transaction.atomic
def publish_chat_message(message: Message) -> None:
    if advance_message_status(message=message, status=Message.Status.SENT):
        chat_message_published.send(Message, message=message)


def submit_sms_message(message: Message) -> None:
    contact = message.conversation.contact
    send_sms(
        workspace=message.workspace,
        to=contact.phone,
        body=build_sms_text(contact=contact, body=message.body, asset=message.media_asset),
        reference=f"{message.id}.{message.retry_count}",
    )
    filter_still_queued(message).update(
        is_awaiting_status=True, next_attempt_at=timezone.now() + SMS_STATUS_TIMEOUT
    )


def filter_still_queued(message: Message) -> QuerySet[Message]:
    """A status callback, and even a Retry after it, can arrive during an attempt."""
    return Message.objects.filter(
        id=message.id, status=Message.Status.QUEUED, retry_count=message.retry_count
    )


def handle_delivery_error(message: Message, error: DeliveryError) -> None:
    logger.warning(
        "Attempt %d for message id=%s failed with error=%s, cause=%s.",
        message.attempt_count,
        message.id,
        error.code,
        type(error.__cause__).__name__,
    )
    if error.is_transient and message.attempt_count < MAX_ATTEMPT_COUNT:
        delay = RETRY_DELAYS[message.attempt_count - 1]
        filter_still_queued(message).update(next_attempt_at=timezone.now() + delay)
    else:
        fail_message(message, error.code)


def fail_message(message: Message, error: Message.Error) -> None:
    advance_message_status(message=message, status=Message.Status.FAILED, error=error)
