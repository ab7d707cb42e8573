import pytest

from slatebook.core.tests.concurrency import run_concurrently
from slatebook.message_templates.tests.factories import create_approved_template
from slatebook.messaging.models import Message
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.notifications.models import Notification
from slatebook.workflows.models import WorkflowRun
from slatebook.workflows.services import start_workflow
from slatebook.workflows.tasks import enqueue_due_workflow_runs
from slatebook.workflows.tests.factories import (
    DAY_DELAY_STEP,
    WorkflowFactory,
    build_notify_step,
    build_template_step,
    create_run,
)

pytestmark = pytest.mark.django_db(transaction=True)


def test_concurrent_starts_create_one_run(workspace, contact):
    workflow = WorkflowFactory(workspace=workspace)

    def start_run():
        return start_workflow(workflow=workflow, contact=contact, actor=None).id

    assert set(run_concurrently(*[start_run] * 4)) == {WorkflowRun.objects.get().id}


def test_concurrent_workers_execute_each_step_once(owner, contact):
    steps = [build_notify_step(), build_template_step(create_approved_template(owner))] * 3
    run = create_run(contact, DAY_DELAY_STEP, *steps)
    WorkflowRun.objects.update(due_at=run.created_at)
    run_concurrently(*[enqueue_due_workflow_runs] * 4)
    assert Notification.objects.filter(kind="workflow").count() == 3
    assert Message.objects.filter(direction="out").count() == 3


def test_no_step_executes_after_a_concurrent_reply(owner, contact):
    steps = [build_template_step(create_approved_template(owner))] * 10
    run = create_run(contact, DAY_DELAY_STEP, *steps, DAY_DELAY_STEP, stop_on_reply=True)
    WorkflowRun.objects.update(due_at=run.created_at)
    _, reply = run_concurrently(enqueue_due_workflow_runs, lambda: create_inbound_message(contact))
    assert WorkflowRun.objects.get().stop_reason == "contact_replied"
    assert not Message.objects.filter(created_at__gt=reply.created_at).exists()
