"""Starts and stops runs inside the transaction of the write that triggers them."""

from typing import Any

from django.dispatch import receiver

from slatebook.contacts.models import Contact
from slatebook.contacts.signals import contact_deleted
from slatebook.funnels.signals import form_submitted
from slatebook.messaging.models import Message
from slatebook.messaging.signals import message_received
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.signals import appointment_booked
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workflows.services import start_triggered_workflows, stop_runs
from slatebook.workspaces.models import Member


@receiver(form_submitted)
def start_form_workflows(*, contact: Contact, **kwargs: Any) -> None:
    start_triggered_workflows(trigger=Workflow.Trigger.FORM_SUBMITTED, contact=contact, actor=None)


@receiver(appointment_booked)
def start_booking_workflows(
    *, appointment: Appointment, actor: Member | None, **kwargs: Any
) -> None:
    start_triggered_workflows(
        trigger=Workflow.Trigger.APPOINTMENT_BOOKED,
        contact=appointment.contact,
        actor=actor,
        appointment=appointment,
    )


@receiver(message_received)
def stop_runs_on_reply(*, message: Message, **kwargs: Any) -> None:
    runs = WorkflowRun.objects.filter(
        contact_id=message.conversation.contact_id, stop_on_reply=True
    )
    stop_runs(runs=runs, reason=WorkflowRun.StopReason.CONTACT_REPLIED)


@receiver(contact_deleted)
def stop_runs_on_deletion(*, contact: Contact, **kwargs: Any) -> None:
    runs = WorkflowRun.objects.filter(contact=contact)
    stop_runs(runs=runs, reason=WorkflowRun.StopReason.CONTACT_DELETED)
