from datetime import datetime

from django.db import transaction
from django.utils import timezone

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity, Contact
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.workflows.models import Workflow
from slatebook.workflows.services import start_workflow
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member

CALL_TRIGGERS = (Workflow.Trigger.MANUAL, Workflow.Trigger.CALL_LOGGED)


@retry_on_deadlock
@transaction.atomic
def log_call(
    *,
    contact: Contact,
    actor: Member,
    outcome: str,
    idempotency_key: str,
    body: str = "",
    workflow: Workflow | None = None,
    occurred_at: datetime | None = None,
) -> Activity:
    """Record a call and start its workflow. A repeated `idempotency_key` returns the first call."""
    # The lock serializes concurrent replays of one call.
    Contact.objects.select_for_update().get(id=contact.id)
    first_call = Activity.objects.filter(actor=actor, idempotency_key=idempotency_key).first()
    if first_call is not None:
        if first_call.contact_id != contact.id:
            raise ApiError(
                status=409,
                code="idempotency_key_reused",
                message="idempotencyKey belongs to a call with another contact.",
            )
        return first_call
    if workflow is not None and workflow.trigger not in CALL_TRIGGERS:
        raise_field_error(
            "workflow_id",
            code="invalid_trigger",
            message=f"A call cannot start a workflow with trigger={workflow.trigger}.",
        )
    now = timezone.now()
    call = record_activity(
        contact=contact,
        kind=Activity.Kind.CALL,
        actor=actor,
        outcome=outcome,
        body=body,
        workflow_id=workflow.id if workflow else None,
        workflow_name=workflow.name if workflow else "",
        idempotency_key=idempotency_key,
        # A device clock that runs ahead must not put the call in the future.
        created_at=min(occurred_at or now, now),
    )
    if workflow is not None:
        start_workflow(workflow=workflow, contact=contact, actor=actor)
    return call
