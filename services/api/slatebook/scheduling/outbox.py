from datetime import timedelta

from django.utils import timezone

from slatebook.core.tasks import enqueue_on_commit
from slatebook.scheduling.emails import should_email_contact
from slatebook.scheduling.models import Appointment, PendingEmail
from slatebook.scheduling.tasks import send_appointment_email
from slatebook.workspaces.models import Member


def queue_email(
    appointment: Appointment, *, sender: Member | None, delay: timedelta = timedelta()
) -> None:
    """Queue an e-mail to the contact. A delayed one is enqueued by the periodic task."""
    if not should_email_contact(appointment):
        return
    pending_email = PendingEmail.objects.create(
        appointment=appointment,
        sender=sender,
        sequence=appointment.sequence,
        is_update=appointment.is_contact_notified,
        due_at=timezone.now() + delay,
    )
    appointment.is_contact_notified = True
    appointment.save(update_fields=["is_contact_notified"])
    if not delay:
        enqueue_on_commit(send_appointment_email, str(pending_email.id))
