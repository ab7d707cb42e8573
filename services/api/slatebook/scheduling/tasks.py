import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from slatebook.core.emails import is_recipient_refused
from slatebook.core.tasks import schedule_periodic_task
from slatebook.scheduling.emails import build_appointment_email, should_email_contact
from slatebook.scheduling.models import PendingEmail

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY_SECONDS = 30
MAX_RETRY_DELAY_SECONDS = 60 * 60
MAX_ATTEMPT_COUNT = 100
RECOVERY_BATCH_SIZE = 500


@shared_task
def send_appointment_email(pending_email_id: str) -> None:
    """Send the appointment's current state. The row lock makes a repeated task a no-op."""
    with transaction.atomic():
        pending_email = (
            PendingEmail.objects.select_for_update(skip_locked=True)
            .filter(id=pending_email_id, due_at__lte=timezone.now())
            .first()
        )
        if pending_email is None:
            return
        # Read before the check below: a state that has a newer e-mail must wait for that e-mail.
        appointment = pending_email.appointment
        if appointment.pending_emails.filter(id__gt=pending_email.id).exists():
            return
        if attempt_delivery(pending_email) or pending_email.attempt_count >= MAX_ATTEMPT_COUNT:
            # A range DELETE also locks the next row, and deadlocks with the worker that holds it.
            for finished_email in appointment.pending_emails.filter(id__lte=pending_email.id):
                finished_email.delete()


def attempt_delivery(pending_email: PendingEmail) -> bool:
    """Return whether nothing is left to send. After an SMTP failure, set the next attempt."""
    if not should_email_contact(pending_email.appointment):
        return True
    try:
        build_appointment_email(pending_email).send()
    except OSError as error:
        delay_seconds = FIRST_RETRY_DELAY_SECONDS * 2**pending_email.attempt_count
        delay = timedelta(seconds=min(delay_seconds, MAX_RETRY_DELAY_SECONDS))
        pending_email.due_at = timezone.now() + delay
        pending_email.attempt_count += 1
        pending_email.save(update_fields=["due_at", "attempt_count"])
        logger.warning(
            "E-mail for appointment_id=%s failed with %s; attempt_count=%d of %d.",
            pending_email.appointment_id,
            type(error).__name__,
            pending_email.attempt_count,
            MAX_ATTEMPT_COUNT,
        )
        return is_recipient_refused(error)
    return True


@shared_task
def enqueue_due_appointment_emails() -> None:
    due_emails = PendingEmail.objects.filter(due_at__lte=timezone.now()).order_by("-id")
    for pending_email_id in due_emails.values_list("id", flat=True)[:RECOVERY_BATCH_SIZE]:
        send_appointment_email.delay(str(pending_email_id))


schedule_periodic_task(enqueue_due_appointment_emails, interval=timedelta(seconds=15))
