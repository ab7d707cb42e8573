"""Decides when a contact hears about unread chat messages. `notice_due_at` is the schedule."""

import logging
from datetime import datetime, timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import F, Min, QuerySet
from django.utils import timezone

from slatebook.chat.links import lock_link
from slatebook.chat.models import ChatLink
from slatebook.chat.notice_transports import get_notice_channel, transmit_notice
from slatebook.core.emails import is_recipient_refused
from slatebook.messaging.errors import DeliveryError
from slatebook.messaging.models import Message

logger = logging.getLogger(__name__)

NOTICE_INTERVAL = timedelta(minutes=15)
# A visible page refetches every minute. Its reader gets this long before a notice is sent.
PRESENCE_TIMEOUT = timedelta(seconds=90)
# Also the lease of an attempt, so it is longer than any transport's timeout.
RETRY_DELAY = timedelta(minutes=2)
MAX_ATTEMPT_COUNT = 10


def schedule_notice(link: ChatLink, *, covers_from: datetime) -> None:
    """Make a notice pending on a locked `link`, for unread messages since `covers_from`."""
    link.notice_covers_from = min(covers_from, link.notice_covers_from or covers_from)
    if link.notice_due_at is None:
        earliest_times = [timezone.now()]
        if link.last_notice_at:
            earliest_times.append(link.last_notice_at + NOTICE_INTERVAL)
        if link.last_seen_at:
            earliest_times.append(link.last_seen_at + PRESENCE_TIMEOUT)
        link.notice_due_at = max(earliest_times)
    link.save()


def schedule_notice_for_messages(link: ChatLink, messages: QuerySet[Message]) -> None:
    if oldest_time := messages.aggregate(time=Min("created_at"))["time"]:
        schedule_notice(link, covers_from=oldest_time)


def filter_due_links() -> QuerySet[ChatLink]:
    return ChatLink.objects.filter(notice_due_at__lte=timezone.now())


def attempt_notice(link_id: UUID) -> None:
    link = claim_notice(link_id)
    if link is None:
        return
    messages = list(filter_covered_messages(link).order_by("created_at"))
    should_send = bool(messages) and is_notice_allowed(link)
    if should_send:
        try:
            transmit_notice(link, messages)
        except (OSError, DeliveryError) as error:
            logger.warning(
                "Attempt %d of the notice for chat link id=%s failed with %s.",
                link.notice_attempt_count,
                link.id,
                type(error).__name__,
            )
            if not is_recipient_refused(error):
                return
            should_send = False
    complete_notice(link, messages, was_sent=should_send)


def claim_notice(link_id: UUID) -> ChatLink | None:
    """Lease a due notice, so that a duplicate task finds nothing to do."""
    due_links = filter_due_links().filter(id=link_id)
    if not due_links.update(
        notice_due_at=timezone.now() + RETRY_DELAY,
        notice_attempt_count=F("notice_attempt_count") + 1,
    ):
        return None
    links = ChatLink.objects.select_related("conversation__contact", "conversation__workspace")
    return links.get(id=link_id)


def filter_covered_messages(link: ChatLink) -> QuerySet[Message]:
    return link.filter_unread_messages().filter(created_at__gte=link.notice_covers_from)


def is_notice_allowed(link: ChatLink) -> bool:
    contact = link.conversation.contact
    return (
        not link.is_muted
        and link.notice_attempt_count <= MAX_ATTEMPT_COUNT
        and contact.deleted_at is None
        and get_notice_channel(contact) is not None
    )


@transaction.atomic
def complete_notice(claimed_link: ChatLink, messages: list[Message], *, was_sent: bool) -> None:
    """Clear the notice, then schedule another for whatever changed during the attempt."""
    link = lock_link(claimed_link.conversation_id)
    remaining = filter_covered_messages(link)
    if link.key == claimed_link.key:
        remaining = remaining.exclude(id__in=[message.id for message in messages])
    link.notice_due_at = link.notice_covers_from = None
    link.notice_attempt_count = 0
    if was_sent:
        link.last_notice_at = timezone.now()
    link.save()
    schedule_notice_for_messages(link, remaining)
