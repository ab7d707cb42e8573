from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from slatebook.core.tasks import schedule_periodic_task
from slatebook.workflows.models import WorkflowRun
from slatebook.workflows.runner import advance_run

MAX_ENQUEUED_RUN_COUNT = 1000


@shared_task
def advance_workflow_run(run_id: str) -> None:
    advance_run(run_id)


@shared_task
def enqueue_due_workflow_runs() -> None:
    """Resume runs whose delay has ended, and those whose task was lost."""
    due_runs = WorkflowRun.objects.filter(due_at__lte=timezone.now()).order_by("due_at")
    for run_id in due_runs.values_list("id", flat=True)[:MAX_ENQUEUED_RUN_COUNT]:
        advance_workflow_run.delay(str(run_id))


schedule_periodic_task(enqueue_due_workflow_runs, interval=timedelta(seconds=15))
