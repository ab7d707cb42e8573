"""Cancels the future appointments of a deleted contact, and restores them on Undo."""

from datetime import timedelta
from typing import Any

from slatebook.contacts.models import Activity, Contact
from slatebook.scheduling.clashes import Proposal, find_clashes
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.outbox import queue_email
from slatebook.scheduling.services import record_appointment_activity, save_appointment
from slatebook.workspaces.locking import lock_workspace
from slatebook.workspaces.models import LockScope, Member

# The app offers Undo for 10 seconds; the rest allows for a slow connection.
CANCELLATION_EMAIL_DELAY = timedelta(seconds=30)


def cancel_contact_appointments(*, contact: Contact, actor: Member | None, **kwargs: Any) -> None:
    lock_workspace(contact.workspace_id, LockScope.CALENDAR)
    for appointment in (
        Appointment.objects.filter(contact=contact).filter_future().exclude_cancelled()
    ):
        appointment.status_before_deletion = appointment.status
        change_status(appointment, Appointment.Status.CANCELLED, actor=actor)
        if appointment.is_contact_notified:
            queue_email(appointment, sender=actor, delay=CANCELLATION_EMAIL_DELAY)


def restore_contact_appointments(
    *, contact: Contact, actor: Member | None, **kwargs: Any
) -> list[dict[str, Any]]:
    """Reactivate what the deletion cancelled, and return the appointments that now clash."""
    lock_workspace(contact.workspace_id, LockScope.CALENDAR)
    appointments = Appointment.objects.filter(contact=contact).exclude(status_before_deletion="")
    unrestored = []
    for appointment in appointments.select_related("service").order_by("start_utc"):
        status, appointment.status_before_deletion = appointment.status_before_deletion, ""
        if find_clashes(Proposal.from_appointment(appointment)):
            save_appointment(appointment)
            unrestored.append(appointment)
        else:
            restore_appointment(appointment, status, actor=actor)
    return [
        {"id": row.id, "service_name": row.service.name, "start_utc": row.start_utc}
        for row in unrestored
    ]


def restore_appointment(appointment: Appointment, status: str, *, actor: Member | None) -> None:
    unsent_count, _ = appointment.pending_emails.filter(sequence=appointment.sequence).delete()
    change_status(appointment, status, actor=actor)
    is_cancellation_sent = appointment.is_contact_notified and not unsent_count
    if is_cancellation_sent:
        queue_email(appointment, sender=actor)


def change_status(appointment: Appointment, status: str, *, actor: Member | None) -> None:
    previous_status, appointment.status = appointment.status, status
    appointment.sequence += 1
    save_appointment(appointment)
    record_appointment_activity(
        appointment, kind=Activity.Kind.STATUS_CHANGE, actor=actor, from_value=previous_status
    )
