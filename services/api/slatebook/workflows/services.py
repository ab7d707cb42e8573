from typing import Any

from django.db import IntegrityError, transaction
from django.shortcuts import get_object_or_404

from slatebook.contacts.models import Contact
from slatebook.core.errors import ApiError
from slatebook.core.tasks import enqueue_on_commit
from slatebook.realtime.events import publish_event
from slatebook.scheduling.models import Appointment
from slatebook.workflows.models import StepType, Workflow, WorkflowRun, WorkflowRunQuerySet
from slatebook.workflows.run_state import enter_step, stop_run
from slatebook.workflows.tasks import advance_workflow_run
from slatebook.workspaces.access import Access
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member

MAX_WORKFLOW_COUNT = 50


@transaction.atomic
def create_workflow(*, actor: Member, **fields: Any) -> Workflow:
    if Workflow.objects.filter(workspace_id=actor.workspace_id).count() >= MAX_WORKFLOW_COUNT:
        raise ApiError(
            status=409,
            code="workflow_limit_reached",
            message=f"A workspace is limited to {MAX_WORKFLOW_COUNT} workflows.",
        )
    workflow = Workflow(workspace_id=actor.workspace_id, **fields)
    save_workflow(workflow, actor=actor)
    return workflow


@transaction.atomic
def update_workflow(*, workflow: Workflow, actor: Member, **changes: Any) -> Workflow:
    workflow = get_object_or_404(Workflow.objects.select_for_update(), id=workflow.id)
    for field, value in changes.items():
        setattr(workflow, field, value)
    save_workflow(workflow, actor=actor)
    return workflow


def save_workflow(workflow: Workflow, *, actor: Member) -> None:
    assigns_owner = any(step["type"] == StepType.ASSIGN_OWNER for step in workflow.steps)
    if assigns_owner and not actor.has_access(Access.ALL_CONTACTS):
        raise ApiError(
            status=403,
            code="assign_owner_forbidden",
            message="Saving a workflow with an assign_owner step requires contacts.all.",
        )
    workflow.save()
    publish_event("workflow:changed", workspace_id=workflow.workspace_id, record_id=workflow.id)


@retry_on_deadlock
@transaction.atomic
def delete_workflow(*, workflow: Workflow) -> None:
    """Delete `workflow` and stop its runs. They stay on their contacts as history."""
    runs = WorkflowRun.objects.filter(workflow=workflow)
    stop_runs(runs=runs, reason=WorkflowRun.StopReason.WORKFLOW_DELETED)
    publish_event("workflow:changed", workspace_id=workflow.workspace_id, record_id=workflow.id)
    workflow.delete()


@transaction.atomic
def start_workflow(
    *,
    workflow: Workflow,
    contact: Contact,
    actor: Member | None,
    appointment: Appointment | None = None,
) -> WorkflowRun:
    """Start a run, or return the one that is running for `appointment`, else for `contact`."""
    run, is_created = WorkflowRun.objects.get_or_create(
        workflow=workflow,
        running_key=(appointment or contact).id,
        defaults={
            "workspace_id": contact.workspace_id,
            "contact": contact,
            "appointment": appointment,
            "started_by": actor,
            "workflow_name": workflow.name,
            "trigger": workflow.trigger,
            "steps": workflow.steps,
            "stop_on_reply": workflow.stop_on_reply,
        },
    )
    if is_created:
        enter_step(run, 0)
        enqueue_on_commit(advance_workflow_run, str(run.id))
    return run


def start_triggered_workflows(
    *,
    trigger: Workflow.Trigger,
    contact: Contact,
    actor: Member | None,
    appointment: Appointment | None = None,
) -> None:
    workflows = Workflow.objects.filter(workspace_id=contact.workspace_id, trigger=trigger)
    for workflow in workflows.order_by("created_at"):
        start_workflow(workflow=workflow, contact=contact, actor=actor, appointment=appointment)


@transaction.atomic
def stop_runs(*, runs: WorkflowRunQuerySet, reason: WorkflowRun.StopReason) -> None:
    """Stop those of `runs` that are running. A step in progress commits first."""
    # Locking by primary key alone takes index locks in the same order as a worker does.
    run_ids = list(runs.filter_running().values_list("id", flat=True))
    for run in WorkflowRun.objects.select_for_update().filter(id__in=run_ids).order_by("id"):
        if run.status == WorkflowRun.Status.RUNNING:
            stop_run(run, reason)


@transaction.atomic
def retry_run(*, run: WorkflowRun) -> None:
    """Resume a failed run at its failed step, whose effects were rolled back."""
    run = WorkflowRun.objects.select_for_update().get(id=run.id)
    if not run.can_retry:
        raise ApiError(
            status=409,
            code="run_not_retryable",
            message="Only a failed run of an existing workflow can be retried.",
        )
    run.status = WorkflowRun.Status.RUNNING
    run.running_key = run.appointment_id or run.contact_id
    run.error_code, run.missing_variables, run.finished_at = "", [], None
    try:
        enter_step(run, run.current_step_index)
    except IntegrityError as error:
        raise ApiError(
            status=409,
            code="workflow_already_running",
            message=f"Workflow {run.workflow_id} is already running for the contact.",
        ) from error
    enqueue_on_commit(advance_workflow_run, str(run.id))
