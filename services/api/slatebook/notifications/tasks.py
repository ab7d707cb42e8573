from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from slatebook.core.tasks import schedule_periodic_task
from slatebook.notifications.emails import send_pending_email
from slatebook.notifications.models import Notification

RETENTION_PERIOD = timedelta(days=60)


@shared_task
def send_notification_email(member_id: str) -> None:
    send_pending_email(member_id)


@shared_task
def enqueue_due_notification_emails() -> None:
    """Enqueue e-mails that were delayed, rate limited, refused by SMTP or lost by Redis."""
    due = Notification.objects.filter(email_due_at__lte=timezone.now())
    for member_id in due.values_list("member_id", flat=True).distinct():
        send_notification_email.delay(str(member_id))


@shared_task
def delete_old_notifications() -> None:
    Notification.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()


schedule_periodic_task(enqueue_due_notification_emails, interval=timedelta(seconds=30))
schedule_periodic_task(delete_old_notifications, interval=timedelta(hours=1))
