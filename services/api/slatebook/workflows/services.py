from typing import Any

from django.db import transaction
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workspaces.models import Member


@transaction.atomic
def start_workflow(
    *, workflow: Workflow, contact: Contact, actor: Member | None, appointment: Any = None
) -> WorkflowRun:
    """Start a run, or return the one that is already running for `contact`."""
    Contact.objects.select_for_update().get(id=contact.id)
    run, _ = WorkflowRun.objects.get_or_create(
        workflow=workflow,
        contact=contact,
        appointment_id=appointment.id if appointment else None,
        status=WorkflowRun.Status.RUNNING,
        defaults={
            "workspace_id": contact.workspace_id,
            "started_by": actor,
            "workflow_name": workflow.name,
            "trigger": workflow.trigger,
            "steps": workflow.steps,
            "stop_on_reply": workflow.stop_on_reply,
            "due_at": timezone.now(),
        },
    )
    return run
