"""The state changes of a run. The caller holds the lock on the run's row."""

from datetime import timedelta

from django.utils import timezone

from slatebook.realtime.events import publish_event
from slatebook.workflows.models import StepType, WorkflowRun


def enter_step(run: WorkflowRun, index: int) -> None:
    """Make step `index` the current one, or complete the run if it has no such step."""
    run.current_step_index = index
    if index == len(run.steps):
        finish_run(run, WorkflowRun.Status.COMPLETED)
        return
    step = run.steps[index]
    delay_minutes = step["minutes"] if step["type"] == StepType.DELAY else 0
    run.due_at = timezone.now() + timedelta(minutes=delay_minutes)
    save_run(run)


def stop_run(run: WorkflowRun, reason: WorkflowRun.StopReason) -> None:
    run.stop_reason = reason
    finish_run(run, WorkflowRun.Status.STOPPED)


def fail_run(run: WorkflowRun, code: WorkflowRun.ErrorCode, missing_variables: list[str]) -> None:
    run.error_code = code
    run.missing_variables = missing_variables
    finish_run(run, WorkflowRun.Status.FAILED)


def finish_run(run: WorkflowRun, status: WorkflowRun.Status) -> None:
    run.status = status
    run.finished_at = timezone.now()
    run.due_at = run.running_key = None
    save_run(run)


def save_run(run: WorkflowRun) -> None:
    run.save()
    publish_event("workflow-run:changed", workspace_id=run.workspace_id, record_id=run.id)
