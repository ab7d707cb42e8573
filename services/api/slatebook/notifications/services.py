from collections.abc import Sequence
from datetime import timedelta
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F
from django.utils import timezone
from django.utils.text import Truncator

from slatebook.contacts.models import Contact
from slatebook.core.tasks import enqueue_on_commit
from slatebook.notifications.models import (
    MAX_BODY_LENGTH,
    Notification,
    NotificationPreferences,
    NotificationQuerySet,
)
from slatebook.notifications.tasks import send_notification_email
from slatebook.realtime.events import publish_member_event
from slatebook.workspaces.models import Member

# A client can repeat these events at will, so they merge into one unread notification.
MERGED_KINDS = {Notification.Kind.NEW_MESSAGE, Notification.Kind.FORM_SUBMISSION}
# Merged events with a shorter gap than this are one burst, which gets one e-mail.
BURST_GAP = timedelta(minutes=30)


@transaction.atomic
def notify_members(
    *,
    members: Sequence[Member],
    kind: Notification.Kind,
    contact: Contact,
    actor: Member | None = None,
    body: str = "",
    email_delay: timedelta = timedelta(0),
    **fields: Any,
) -> None:
    """Notify each of `members` except `actor`, on the channels that they chose for `kind`."""
    recipients = [member for member in members if member != actor]
    stored = NotificationPreferences.objects.in_bulk([member.id for member in recipients])
    for member in recipients:
        channels = stored.get(member.id, NotificationPreferences()).get_channels(kind)
        if not (channels.in_app or channels.email):
            continue
        notification = Notification(
            workspace_id=contact.workspace_id,
            member=member,
            kind=kind,
            contact=contact,
            body=Truncator(body).chars(MAX_BODY_LENGTH)[:MAX_BODY_LENGTH],
            is_in_app=channels.in_app,
            email_due_at=timezone.now() + email_delay if channels.email else None,
            **fields,
        )
        notification_id = merge_into_unread(notification) if kind in MERGED_KINDS else None
        if notification_id is None:
            notification.save(force_insert=True)
            notification_id = notification.id
        if channels.in_app:
            publish_member_event("notification:new", member_id=member.id, record_id=notification_id)
        if channels.email and not email_delay:
            enqueue_on_commit(send_notification_email, str(member.id))


def merge_into_unread(notification: Notification) -> UUID | None:
    """Add unsaved `notification` to an unread one like it and return that one's ID, if any."""
    candidates = Notification.objects.filter_unread().filter(
        member=notification.member,
        contact=notification.contact,
        kind=notification.kind,
        is_in_app=notification.is_in_app,
    )
    previous = candidates.order_by("created_at").last()
    if previous is None:
        return None
    changes = {
        "body": notification.body,
        "created_at": notification.created_at,
        "event_count": F("event_count") + 1,
    }
    if notification.created_at - previous.created_at >= BURST_GAP:
        changes["email_due_at"] = notification.email_due_at
    # The member may have read `previous` since it was selected.
    is_merged = Notification.objects.filter_unread().filter(id=previous.id).update(**changes)
    return previous.id if is_merged else None


@transaction.atomic
def mark_notifications_read(*, member: Member, notifications: NotificationQuerySet) -> None:
    """Mark those of `notifications` that belong to `member` read, and drop their pending e-mail."""
    unread_ids = list(
        notifications.filter(member=member).filter_unread().values_list("id", flat=True)
    )
    if unread_ids:
        Notification.objects.filter(id__in=unread_ids).update(
            read_at=timezone.now(), email_due_at=None
        )
        publish_member_event("notification:read", member_id=member.id, record_id=member.id)


def get_preferences(*, member: Member) -> NotificationPreferences:
    return NotificationPreferences.objects.get_or_create(member=member)[0]


def update_preferences(*, member: Member, **changes: bool) -> NotificationPreferences:
    return NotificationPreferences.objects.update_or_create(member=member, defaults=changes)[0]
