import pytest
from hypothesis import given, strategies

from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.message_templates.tests.factories import (
    create_approved_template,
    create_pending_template,
)
from slatebook.workflows.models import StepType, Workflow
from slatebook.workflows.serializers import MAX_STEP_COUNT
from slatebook.workflows.services import MAX_WORKFLOW_COUNT
from slatebook.workflows.tests.factories import (
    DAY_DELAY_STEP,
    WorkflowFactory,
    build_assign_step,
    build_notify_step,
    build_template_step,
    create_run,
)
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory


def post_steps(client, *steps):
    return client.post("/workflows", {"name": "Follow-up", "steps": steps})


def test_steps_are_returned_with_display_names(owner, owner_client):
    template = create_approved_template(owner)
    response = post_steps(
        owner_client,
        {"type": "delay", "minutes": 60},
        {"type": "send_template", "templateId": template.id},
        {"type": "add_tag", "tag": " chased "},
        {"type": "assign_owner", "memberId": owner.id},
        {"type": "notify_member"},
    )
    template_fields = {"templateId": str(template.id), "templateName": "Wedding showreel"}
    owner_fields = {"memberId": str(owner.id), "memberName": "Maya Osei"}
    no_member_fields = {"memberId": None, "memberName": None}
    assert response.json()["steps"] == [
        {"type": "delay", "minutes": 60},
        {"type": "send_template", **template_fields, "problem": None},
        {"type": "add_tag", "tag": "chased"},
        {"type": "assign_owner", **owner_fields, "problem": None},
        {"type": "notify_member", **no_member_fields, "note": "", "problem": None},
    ]


def test_workflow_may_have_no_steps(owner_client):
    assert owner_client.post("/workflows", {"name": "Follow-up"}).json()["steps"] == []


def test_returned_steps_can_be_saved_unchanged(owner, owner_client, workspace):
    steps = [build_template_step(create_approved_template(owner)), build_notify_step(owner)]
    path = f"/workflows/{WorkflowFactory(workspace=workspace, steps=steps).id}"
    response = owner_client.patch(path, {"steps": owner_client.get(path).json()["steps"]})
    assert (response.status_code, Workflow.objects.get().steps) == (200, steps)


@pytest.mark.parametrize(
    ("step", "expected_errors"),
    [
        ("delay", {"steps.1": "not_a_dict"}),
        ({"type": "webhook"}, {"steps.1.type": "invalid_choice"}),
        ({"type": "delay"}, {"steps.1.minutes": "required"}),
        ({"type": "delay", "minutes": 0}, {"steps.1.minutes": "min_value"}),
        ({"type": "delay", "minutes": 10**9}, {"steps.1.minutes": "max_value"}),
        ({"type": "add_tag", "tag": " "}, {"steps.1.tag": "blank"}),
        ({"type": "send_template"}, {"steps.1.templateId": "required"}),
        ({"type": "assign_owner", "memberId": None}, {"steps.1.memberId": "null"}),
        ({"type": "notify_member", "note": "x" * 501}, {"steps.1.note": "max_length"}),
    ],
)
def test_invalid_step_is_refused_by_its_path(owner_client, workspace, step, expected_errors):
    path = f"/workflows/{WorkflowFactory(workspace=workspace).id}"
    response = owner_client.patch(path, {"steps": [DAY_DELAY_STEP, step]})
    assert get_field_error_codes(response) == expected_errors


JSON_VALUES = strategies.sampled_from([None, True, 0, 5, 1.5, "", "text", [], ["delay"], {}])


@given(
    strategies.fixed_dictionaries(
        {"type": strategies.sampled_from(StepType.values) | JSON_VALUES},
        optional=dict.fromkeys(["minutes", "tag", "templateId", "memberId", "note"], JSON_VALUES),
    )
)
def test_any_step_is_saved_or_refused_with_400(owner_client, step):
    Workflow.objects.all().delete()
    assert post_steps(owner_client, step).status_code in (201, 400)


def test_step_count_is_checked_before_the_steps(owner_client):
    response = post_steps(owner_client, *[{}] * (MAX_STEP_COUNT + 1))
    assert get_field_error_codes(response) == {"steps": "max_length"}


def test_workflow_count_is_limited(owner_client, workspace):
    WorkflowFactory.create_batch(MAX_WORKFLOW_COUNT, workspace=workspace)
    assert post_steps(owner_client).json()["code"] == "workflow_limit_reached"


def test_step_ids_of_another_workspace_are_refused(owner_client):
    other_owner = OwnerFactory()
    response = post_steps(
        owner_client,
        build_template_step(create_approved_template(other_owner)),
        build_assign_step(other_owner),
        build_notify_step(other_owner),
    )
    fields = ["steps.0.templateId", "steps.1.memberId", "steps.2.memberId"]
    assert get_field_error_codes(response) == dict.fromkeys(fields, "does_not_exist")


def test_removed_member_is_refused_in_a_step(owner_client, workspace):
    step = build_assign_step(MemberFactory(workspace=workspace, status="removed"))
    response = post_steps(owner_client, step)
    assert get_field_error_codes(response) == {"steps.0.memberId": "does_not_exist"}


@pytest.mark.parametrize(
    ("permission", "expected_status"), [("contacts.assigned", 403), ("contacts.all", 201)]
)
def test_assign_owner_step_needs_all_contacts(workspace, permission, expected_status):
    member = MemberFactory(workspace=workspace, permissions=["settings", permission])
    response = post_steps(create_client(member), build_assign_step(member))
    assert response.status_code == expected_status


def test_any_edit_of_an_assigning_workflow_needs_all_contacts(workspace):
    member = MemberFactory(workspace=workspace, permissions=["settings", "contacts.assigned"])
    workflow = WorkflowFactory(workspace=workspace, steps=[build_assign_step(member)])
    response = create_client(member).patch(
        f"/workflows/{workflow.id}", {"trigger": "form_submitted"}
    )
    assert response.json()["code"] == "assign_owner_forbidden"


@pytest.mark.parametrize(
    ("permission", "expected_count"), [("contacts.assigned", 1), ("settings", 1), ("calendar", 0)]
)
def test_list_needs_contacts_or_settings(workspace, permission, expected_count):
    WorkflowFactory(workspace=workspace)
    client = create_client(MemberFactory(workspace=workspace, permissions=[permission]))
    assert len(get_result_ids(client.get("/workflows"))) == expected_count


def test_steps_report_their_problems(owner, owner_client, workspace):
    deleted_template = create_approved_template(owner)
    steps = [
        build_template_step(deleted_template),
        build_template_step(create_pending_template(owner)),
        build_assign_step(MemberFactory(workspace=workspace, status="removed")),
    ]
    workflow = WorkflowFactory(workspace=workspace, steps=steps)
    deleted_template.delete()
    returned_steps = owner_client.get(f"/workflows/{workflow.id}").json()["steps"]
    expected_problems = ["template_deleted", "template_not_approved", "member_removed"]
    assert [step["problem"] for step in returned_steps] == expected_problems


def test_running_count_covers_visible_contacts_only(owner_client, workspace, contact):
    path = f"/workflows/{create_run(contact, DAY_DELAY_STEP).workflow_id}"
    member = MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
    assert owner_client.get(path).json()["runningCount"] == 1
    assert create_client(member).get(path).json()["runningCount"] == 0


def test_list_query_count_is_constant(owner, owner_client, workspace):
    steps = [build_template_step(create_approved_template(owner)), build_notify_step(owner)]
    WorkflowFactory.create_batch(5, workspace=workspace, steps=steps)
    assert count_queries(owner_client, "/workflows") == 6


def test_deleting_a_workflow_stops_its_runs_and_keeps_them(owner_client, contact):
    run = create_run(contact, DAY_DELAY_STEP)
    owner_client.delete(f"/workflows/{run.workflow_id}")
    run.refresh_from_db()
    assert (run.stop_reason, run.workflow_name) == ("workflow_deleted", "Follow-up")
