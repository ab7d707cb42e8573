from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.calls import log_call
from slatebook.contacts.deletion import delete_contact
from slatebook.core.tests.api_client import count_queries, get_field_error_codes, get_result_ids
from slatebook.funnels.signals import form_submitted
from slatebook.message_templates.models import Template
from slatebook.message_templates.tests.factories import create_pending_template
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.notifications.models import Notification
from slatebook.scheduling.signals import appointment_booked
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workflows.services import start_workflow
from slatebook.workflows.tasks import advance_workflow_run, enqueue_due_workflow_runs
from slatebook.workflows.tests.factories import (
    DAY_DELAY_STEP,
    WorkflowFactory,
    build_notify_step,
    build_tag_step,
    build_template_step,
    create_failed_run,
    create_run,
)
from slatebook.workspaces.models import Workspace

TAG_STEP = build_tag_step("chased")


def post_run(client, contact, workflow):
    return client.post(f"/contacts/{contact.id}/workflow-runs", {"workflowId": workflow.id})


@pytest.fixture
def advance_clock(time_machine, contact):
    def shift_and_poll(**duration):
        time_machine.move_to(timezone.now() + timedelta(**duration))
        enqueue_due_workflow_runs()
        contact.refresh_from_db()

    return shift_and_poll


@pytest.fixture
def workflow_of_each_trigger(workspace):
    for trigger in Workflow.Trigger.values:
        WorkflowFactory(workspace=workspace, trigger=trigger)


def test_manual_start_executes_the_steps(owner_client, workspace, contact, published_events):
    workflow = WorkflowFactory(workspace=workspace, steps=[TAG_STEP])
    run_id = post_run(owner_client, contact, workflow).json()["id"]
    contact.refresh_from_db()
    assert (WorkflowRun.objects.get().status, contact.tags) == ("completed", ["chased"])
    assert ("workflow-run:changed", {"id": run_id}, f"workspace:{workspace.id}") in published_events


def test_manual_start_refuses_another_trigger(owner_client, workspace, contact):
    workflow = WorkflowFactory(workspace=workspace, trigger="form_submitted")
    response = post_run(owner_client, contact, workflow)
    assert get_field_error_codes(response) == {"workflowId": "trigger_not_manual"}


def test_second_start_returns_the_running_run(owner_client, contact):
    run = create_run(contact, DAY_DELAY_STEP)
    assert post_run(owner_client, contact, run.workflow).json()["id"] == str(run.id)


def test_workflow_starts_again_after_its_run_finished(owner_client, contact):
    run = create_run(contact, TAG_STEP)
    assert post_run(owner_client, contact, run.workflow).json()["id"] != str(run.id)


def test_run_without_steps_completes_at_once(contact):
    assert create_run(contact).status == "completed"


def test_call_starts_only_its_linked_workflow(owner, contact, workflow_of_each_trigger):
    workflow = WorkflowFactory(workspace=owner.workspace, trigger="call_logged")
    log_call(
        contact=contact, actor=owner, outcome="no_answer", idempotency_key="a", workflow=workflow
    )
    assert WorkflowRun.objects.get().workflow == workflow


def test_form_submission_starts_form_workflows_only(contact, workflow_of_each_trigger):
    form_submitted.send(None, contact=contact, opportunity=None, is_new_contact=False)
    assert WorkflowRun.objects.get().trigger == "form_submitted"


def test_each_booking_starts_its_own_run(owner, contact, workflow_of_each_trigger):
    appointments = [create_appointment(owner, contact=contact) for _ in range(2)]
    for appointment in appointments:
        appointment_booked.send(None, appointment=appointment, actor=owner)
    runs = WorkflowRun.objects.order_by("created_at")
    expected_runs = [("appointment_booked", appointment.id) for appointment in appointments]
    assert list(runs.values_list("trigger", "appointment_id")) == expected_runs


def test_delay_holds_the_next_step_until_it_ends(contact, advance_clock):
    create_run(contact, DAY_DELAY_STEP, TAG_STEP)
    advance_clock(hours=23, minutes=59)
    assert contact.tags == []
    advance_clock(minutes=1)
    assert contact.tags == ["chased"]


def test_run_started_while_redis_is_down_is_recovered(
    owner_client, workspace, contact, advance_clock, monkeypatch
):
    def raise_connection_error(*args):
        raise ConnectionError

    workflow = WorkflowFactory(workspace=workspace, steps=[TAG_STEP])
    with monkeypatch.context() as patch:
        patch.setattr(advance_workflow_run, "delay", raise_connection_error)
        assert post_run(owner_client, contact, workflow).status_code == 201
    advance_clock(seconds=15)
    assert contact.tags == ["chased"]


def test_editing_a_workflow_does_not_change_its_runs(owner_client, contact, advance_clock):
    run = create_run(contact, DAY_DELAY_STEP, TAG_STEP)
    owner_client.patch(f"/workflows/{run.workflow_id}", {"steps": [build_tag_step("edited")]})
    advance_clock(days=1)
    assert contact.tags == ["chased"]


def test_stopped_run_executes_no_further_step(owner_client, contact, advance_clock):
    run = create_run(contact, DAY_DELAY_STEP, TAG_STEP)
    response = owner_client.post(f"/workflow-runs/{run.id}/stop")
    advance_clock(days=2)
    assert (response.json()["stopReason"], contact.tags) == ("stopped_by_member", [])


def test_stopping_a_finished_run_changes_nothing(owner_client, contact):
    response = owner_client.post(f"/workflow-runs/{create_run(contact).id}/stop")
    assert response.json()["status"] == "completed"


@pytest.mark.parametrize(
    ("stop_on_reply", "expected_status"), [(True, "stopped"), (False, "running")]
)
def test_reply_stops_a_run_if_the_workflow_says_so(contact, stop_on_reply, expected_status):
    create_run(contact, DAY_DELAY_STEP, stop_on_reply=stop_on_reply)
    create_inbound_message(contact, channel="email")
    assert WorkflowRun.objects.get().status == expected_status


def test_deleting_the_contact_stops_its_runs(owner, contact):
    create_run(contact, DAY_DELAY_STEP)
    delete_contact(contact=contact, actor=owner)
    assert WorkflowRun.objects.get().stop_reason == "contact_deleted"


def test_deleted_contacts_run_is_not_found(owner, owner_client, contact):
    run = create_run(contact, DAY_DELAY_STEP)
    delete_contact(contact=contact, actor=owner)
    assert owner_client.post(f"/workflow-runs/{run.id}/retry").status_code == 404


def test_run_started_after_the_deletion_executes_no_step(owner, contact):
    delete_contact(contact=contact, actor=owner)
    assert (create_run(contact, TAG_STEP).stop_reason, contact.tags) == ("contact_deleted", [])


def test_cancelled_appointment_stops_its_run(owner, contact, advance_clock):
    appointment = create_appointment(owner, contact=contact)
    create_run(contact, DAY_DELAY_STEP, TAG_STEP, appointment=appointment)
    appointment.status = "cancelled"
    appointment.save()
    advance_clock(days=1)
    assert (WorkflowRun.objects.get().stop_reason, contact.tags) == ("appointment_cancelled", [])


def test_retry_resumes_at_the_failed_step(owner, owner_client, contact):
    template = create_pending_template(owner)
    run = create_run(contact, build_notify_step(), build_template_step(template))
    Template.objects.update(approval="approved")
    owner_client.post(f"/workflow-runs/{run.id}/retry")
    run.refresh_from_db()
    assert (run.status, run.error_code) == ("completed", "")
    assert Notification.objects.filter(kind="workflow").count() == 1


def test_retry_refuses_a_run_that_did_not_fail(owner_client, contact):
    response = owner_client.post(f"/workflow-runs/{create_run(contact).id}/retry")
    assert response.json()["code"] == "run_not_retryable"


def test_retry_refuses_while_the_workflow_is_running(owner, owner_client, contact):
    run = create_failed_run(contact)
    start_workflow(workflow=run.workflow, contact=contact, actor=owner)
    response = owner_client.post(f"/workflow-runs/{run.id}/retry")
    assert response.json()["code"] == "workflow_already_running"


def test_runs_are_listed_newest_first_and_filter_by_status(owner_client, contact):
    running_id = str(create_run(contact, DAY_DELAY_STEP).id)
    failed_id = str(create_failed_run(contact).id)
    path = f"/contacts/{contact.id}/workflow-runs"
    assert get_result_ids(owner_client.get(path)) == [failed_id, running_id]
    assert get_result_ids(owner_client.get(path, {"status": "running"})) == [running_id]


def test_list_query_count_is_constant(owner, owner_client, contact):
    for _ in range(3):
        create_failed_run(contact)
        create_run(contact, build_notify_step(owner))
    assert count_queries(owner_client, f"/contacts/{contact.id}/workflow-runs") == 6


def test_deleting_the_workspace_deletes_its_runs(owner, contact):
    appointment = create_appointment(owner, contact=contact)
    create_run(contact, build_notify_step(), DAY_DELAY_STEP, appointment=appointment)
    Workspace.objects.all().delete()
    assert not WorkflowRun.objects.exists()
