"""Booking and changing appointments."""

from copy import copy
from typing import Any

from django.db import transaction
from rest_framework.exceptions import NotFound

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity, Contact
from slatebook.core.errors import raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.scheduling.clashes import Proposal
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.outbox import queue_email
from slatebook.scheduling.proposals import (
    apply_changes,
    validate_availability,
    validate_not_archived,
    validate_project,
)
from slatebook.scheduling.signals import appointment_booked
from slatebook.workspaces.locking import lock_workspace, retry_on_deadlock
from slatebook.workspaces.models import LockScope, Member, Workspace

# What the contact's own calendar shows. A change to any of these raises the SEQUENCE.
CALENDAR_EVENT_FIELDS = ("service_id", "start_utc", "end_utc", "address", "is_cancelled")


@retry_on_deadlock
@transaction.atomic
def book_appointment(
    *, actor: Member, contact: Contact, notify_contact: bool = True, **fields: Any
) -> Appointment:
    """Create an appointment, or raise `ClashError`. `fields` are those of `apply_changes`."""
    appointment = build_appointment(actor.workspace)
    appointment.contact = lock_contact_and_calendar(contact)
    proposal = apply_changes(appointment, **fields)
    validate_project(appointment)
    validate_not_archived(proposal)
    validate_availability(proposal)
    save_proposal(proposal)
    record_appointment_activity(appointment, kind=Activity.Kind.BOOKING, actor=actor)
    if notify_contact:
        queue_email(appointment, sender=actor)
    appointment_booked.send(Appointment, appointment=appointment, actor=actor)
    return appointment


@retry_on_deadlock
@transaction.atomic
def update_appointment(
    *, appointment: Appointment, actor: Member, notify_contact: bool = True, **changes: Any
) -> Appointment:
    """Edit, move, cancel or reactivate an appointment, or raise `ClashError`."""
    contact = lock_contact_and_calendar(appointment.contact)
    if changes.pop("contact", contact) != contact:
        raise_field_error(
            "contact_id", code="contact_immutable", message="contactId cannot be changed."
        )
    appointment = Appointment.objects.get(id=appointment.id)
    previous = Proposal.from_appointment(copy(appointment))
    proposal = apply_changes(appointment, **changes)
    if "project" in changes:
        validate_project(appointment)
    validate_not_archived(proposal, previous=previous)
    if needs_availability_check(proposal, previous=previous):
        validate_availability(proposal)

    is_event_changed = any(
        getattr(appointment, field) != getattr(previous.appointment, field)
        for field in CALENDAR_EVENT_FIELDS
    )
    if is_event_changed:
        appointment.sequence += 1
    save_proposal(proposal)
    record_change_activities(appointment, previous=previous.appointment, actor=actor)
    stays_cancelled = appointment.is_cancelled and previous.appointment.is_cancelled
    if is_event_changed and notify_contact and not stays_cancelled:
        queue_email(appointment, sender=actor)
    elif appointment.is_cancelled and not stays_cancelled:
        # An earlier e-mail that is still queued would announce this silent cancellation.
        appointment.pending_emails.all().delete()
    return appointment


def build_appointment(workspace: Workspace) -> Appointment:
    return Appointment(workspace=workspace, timezone=workspace.timezone)


def lock_contact_and_calendar(contact: Contact) -> Contact:
    """Take the locks in the order in which deleting a contact does, and return the contact."""
    live_contact = (
        Contact.objects.select_for_update().filter(id=contact.id, deleted_at=None).first()
    )
    if live_contact is None:
        raise NotFound(f"Contact {contact.id} is deleted.")
    lock_workspace(contact.workspace_id, LockScope.CALENDAR)
    return live_contact


def needs_availability_check(proposal: Proposal, *, previous: Proposal) -> bool:
    if proposal.appointment.is_cancelled:
        return False
    return (
        previous.appointment.is_cancelled
        or proposal.appointment.service_id != previous.appointment.service_id
        or not proposal.occupies_same_as(previous)
    )


def save_proposal(proposal: Proposal) -> None:
    save_appointment(proposal.appointment)
    proposal.appointment.members.set(proposal.members)
    proposal.appointment.resources.set(proposal.resources)


def save_appointment(appointment: Appointment) -> None:
    appointment.save()
    publish_event(
        "appointment:changed", workspace_id=appointment.workspace_id, record_id=appointment.id
    )


def record_change_activities(
    appointment: Appointment, *, previous: Appointment, actor: Member | None
) -> None:
    if (appointment.start_utc, appointment.end_utc) != (previous.start_utc, previous.end_utc):
        record_appointment_activity(
            appointment, kind=Activity.Kind.BOOKING, actor=actor, from_value=previous.status
        )
    if appointment.status != previous.status:
        record_appointment_activity(
            appointment, kind=Activity.Kind.STATUS_CHANGE, actor=actor, from_value=previous.status
        )


def record_appointment_activity(
    appointment: Appointment, *, kind: Activity.Kind, actor: Member | None, from_value: str = ""
) -> None:
    record_activity(
        contact=appointment.contact,
        kind=kind,
        actor=actor,
        subject=Activity.Subject.APPOINTMENT,
        subject_id=appointment.id,
        subject_name=appointment.service.name,
        from_value=from_value,
        to_value=appointment.status,
        scheduled_at=appointment.start_utc,
    )
