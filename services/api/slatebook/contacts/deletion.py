from typing import Any

from django.db import transaction
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.contacts.services import save_contact
from slatebook.contacts.signals import contact_deleted, contact_restored
from slatebook.funnels.models import Opportunity
from slatebook.messaging.models import Conversation
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workflows.models import WorkflowRun
from slatebook.workspaces.access import Access
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member


def summarize_deletion(*, contact: Contact, member: Member) -> dict[str, Any]:
    """Count what deleting `contact` hides, cancels or stops; None where `member` lacks access."""

    def count_records(records: Any, access: Access) -> int | None:
        return records.filter(contact=contact).count() if member.has_access(access) else None

    future_appointments = Appointment.objects.filter_future().exclude_cancelled()
    conversation_count = count_records(
        Conversation.objects.filter(has_messages=True), Access.CONVERSATIONS
    )
    return {
        "project_count": count_records(Project.objects, Access.PROJECTS),
        "opportunity_count": count_records(Opportunity.objects, Access.FUNNELS),
        "future_appointment_count": count_records(future_appointments, Access.CALENDAR),
        "has_conversation": None if conversation_count is None else conversation_count > 0,
        "running_workflow_count": WorkflowRun.objects.filter_running()
        .filter(contact=contact)
        .count(),
    }


@retry_on_deadlock
@transaction.atomic
def delete_contact(*, contact: Contact, actor: Member) -> None:
    contact = Contact.objects.select_for_update().get(id=contact.id)
    if contact.deleted_at is not None:
        return
    contact.deleted_at = timezone.now()
    save_contact(contact)
    contact_deleted.send(Contact, contact=contact, actor=actor)


@retry_on_deadlock
@transaction.atomic
def restore_contact(*, contact: Contact, actor: Member) -> tuple[Contact, list[dict[str, Any]]]:
    """Return the contact and the cancelled appointments that could not be reinstated."""
    contact = Contact.objects.select_for_update().get(id=contact.id)
    if contact.deleted_at is None:
        return contact, []
    contact.deleted_at = None
    save_contact(contact)
    responses = contact_restored.send(Contact, contact=contact, actor=actor)
    appointments: list[Any] = [row for _, rows in responses for row in rows or []]
    return contact, appointments if actor.has_access(Access.CALENDAR) else []
