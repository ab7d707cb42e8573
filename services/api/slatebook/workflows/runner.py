"""Executes due steps.

A step only writes to MySQL, and its writes commit together with the run's new position while the
run's row is locked. So a step takes effect once, whatever the number of workers or crashes.
"""

import logging

from django.db import OperationalError, transaction
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.workflows.models import WorkflowRun
from slatebook.workflows.run_state import enter_step, fail_run, stop_run
from slatebook.workflows.steps import StepError, execute_step

logger = logging.getLogger(__name__)


def advance_run(run_id: str) -> None:
    """Execute steps until the run finishes or reaches a delay that has not ended."""
    while execute_due_step(run_id):
        pass


@transaction.atomic
def execute_due_step(run_id: str) -> bool:
    """Return whether a step succeeded, so that the next one may be due."""
    run = lock_due_run(run_id)
    if run is None:
        return False
    if stop_reason := find_stop_reason(run):
        stop_run(run, stop_reason)
        return False
    try:
        with transaction.atomic():
            execute_step(run, run.steps[run.current_step_index])
    except StepError as error:
        fail_run(run, error.code, error.missing_variables)
        return False
    except OperationalError:
        # A deadlock or a lost connection. The run stays due, and the periodic task enqueues it.
        raise
    except Exception:
        logger.exception("Step %s of workflow run %s raised.", run.current_step_index, run.id)
        fail_run(run, WorkflowRun.ErrorCode.INTERNAL_ERROR, [])
        return False
    enter_step(run, run.current_step_index + 1)
    return True


def lock_due_run(run_id: str) -> WorkflowRun | None:
    """Lock the contact and then the run: deletions and replies lock them in that order."""
    due_runs = WorkflowRun.objects.filter(id=run_id, due_at__lte=timezone.now())
    contact_id = due_runs.values_list("contact_id", flat=True).first()
    if contact_id is None:
        return None
    contact = Contact.objects.select_for_update().get(id=contact_id)
    run = due_runs.select_for_update().first()
    if run is not None:
        run.contact = contact
    return run


def find_stop_reason(run: WorkflowRun) -> WorkflowRun.StopReason | None:
    # A run can start in the instant in which its contact is deleted.
    if run.contact.deleted_at is not None:
        return WorkflowRun.StopReason.CONTACT_DELETED
    if run.appointment is not None and run.appointment.is_cancelled:
        return WorkflowRun.StopReason.APPOINTMENT_CANCELLED
    return None
