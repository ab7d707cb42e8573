"""Sends a member's pending notifications as one e-mail."""

import logging
from datetime import timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from django.core.mail import EmailMultiAlternatives
from django.db import transaction
from django.utils import dateformat, timezone

from slatebook.core.emails import build_email, is_recipient_refused
from slatebook.notifications.models import (
    Notification,
    NotificationPreferences,
    NotificationQuerySet,
)
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.models import Member
from slatebook.workspaces.regions import format_timezone_label

logger = logging.getLogger(__name__)

RATE_WINDOW = timedelta(minutes=15)
MAX_EMAILS_PER_WINDOW = 5
RETRY_DELAY = timedelta(minutes=2)
MAX_EMAIL_AGE = timedelta(days=3)
MAX_LISTED_COUNT = 20


def send_pending_email(member_id: str) -> None:
    """Send if a notification is due and the rate limit allows. Otherwise they stay pending."""
    pending = Notification.objects.filter(member_id=member_id, email_due_at__isnull=False)
    due = pending.filter(email_due_at__lte=timezone.now())
    if not due.exists():
        return
    NotificationPreferences.objects.get_or_create(member_id=member_id)
    with transaction.atomic():
        # No other row references this one, so holding it during SMTP blocks no incoming event.
        unlocked_preferences = NotificationPreferences.objects.select_for_update(skip_locked=True)
        preferences = unlocked_preferences.filter(member_id=member_id).first()
        if preferences is None or not due.exists() or is_rate_limited(member_id):
            return
        send_batch(preferences, list(pending.values_list("id", flat=True)))


def is_rate_limited(member_id: str) -> bool:
    recently_emailed = Notification.objects.filter(
        member_id=member_id, emailed_at__gt=timezone.now() - RATE_WINDOW
    )
    # The notifications of one e-mail share its `emailed_at`.
    return recently_emailed.values("emailed_at").distinct().count() >= MAX_EMAILS_PER_WINDOW


def send_batch(preferences: NotificationPreferences, notification_ids: list[UUID]) -> None:
    batch = Notification.objects.filter(id__in=notification_ids)
    notifications = list_sendable_notifications(preferences, batch)
    if not notifications:
        batch.update(email_due_at=None)
        return
    try:
        build_notification_email(preferences.member, notifications).send()
    except OSError as error:
        logger.warning(
            "The notification e-mail of member %s failed with %s.",
            preferences.member_id,
            type(error).__name__,
        )
        retry_at = None if is_recipient_refused(error) else timezone.now() + RETRY_DELAY
        batch.update(email_due_at=retry_at)
    else:
        batch.update(email_due_at=None, emailed_at=timezone.now())


def list_sendable_notifications(
    preferences: NotificationPreferences, batch: NotificationQuerySet
) -> list[Notification]:
    """Check membership, access and choices again: each can change while an e-mail is pending."""
    member = preferences.member
    if member.status != Member.Status.ACTIVE:
        return []
    kinds = [kind for kind in Notification.Kind if preferences.get_channels(kind).email]
    notifications = (
        batch.filter_by_access(member)
        .filter_unread()
        .filter(kind__in=kinds, created_at__gt=timezone.now() - MAX_EMAIL_AGE)
        .exclude(appointment__status=Appointment.Status.CANCELLED)
    )
    return list(notifications.select_related("contact", "appointment").order_by("-created_at"))


def build_notification_email(
    member: Member, notifications: list[Notification]
) -> EmailMultiAlternatives:
    items = [
        {"title": format_title(notification), "detail": format_detail(notification, member)}
        for notification in notifications[:MAX_LISTED_COUNT]
    ]
    other_count = len(notifications) - 1
    subject = items[0]["title"] + (f", and {other_count} more" if other_count else "")
    return build_email(
        to=member.email,
        subject=subject,
        template_name="emails/notifications",
        context={
            "items": items,
            "unlisted_count": len(notifications) - len(items),
            "workspace_name": member.workspace.name,
        },
    )


def format_title(notification: Notification) -> str:
    name = notification.contact.full_name
    match notification.kind:
        case Notification.Kind.NEW_LEAD:
            return f"New lead: {name}"
        case Notification.Kind.FORM_SUBMISSION:
            return f"New enquiry from {name}"
        case Notification.Kind.NEW_MESSAGE if notification.event_count > 1:
            return f"{notification.event_count} new messages from {name}"
        case Notification.Kind.NEW_MESSAGE:
            return f"New message from {name}"
        case Notification.Kind.BOOKING:
            return f"New booking: {notification.subject_name} with {name}"
        case _:
            return f"Reminder about {name}"


def format_detail(notification: Notification, member: Member) -> str:
    if notification.kind == Notification.Kind.WORKFLOW:
        return notification.body or f"From the workflow “{notification.subject_name}”"
    if notification.appointment is None:
        return notification.body
    start = notification.appointment.start_utc.astimezone(ZoneInfo(member.timezone))
    return f"{dateformat.format(start, 'l j F Y, H:i')} ({format_timezone_label(member.timezone)})"
