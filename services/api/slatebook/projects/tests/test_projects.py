from datetime import date

from slatebook.core.tests.api_client import create_client, get_field_error_codes, get_result_ids
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import MemberFactory


def test_patch_of_one_date_is_checked_against_the_other(owner_client, owner):
    project = create_owned_project(owner, shoot_date=date(2027, 6, 12))
    response = owner_client.patch(f"/projects/{project.id}", {"dueDate": "2027-06-11"})
    assert get_field_error_codes(response) == {"dueDate": "due_before_shoot"}


def test_member_sees_a_project_assigned_to_them(owner):
    member = MemberFactory(workspace=owner.workspace, permissions=["projects"])
    create_owned_project(owner)
    assigned = create_owned_project(owner, assignees=[member])
    assert get_result_ids(create_client(member).get("/projects")) == [str(assigned.id)]


def test_move_publishes_only_the_project_id(owner_client, owner, published_events):
    project = create_owned_project(owner, status="booked")
    owner_client.post(f"/projects/{project.id}/move", {"status": "editing"})
    room = f"workspace:{owner.workspace_id}"
    assert ("project:changed", {"id": str(project.id)}, room) in published_events


def test_move_changes_the_dashboard_counts(owner_client, owner):
    project = create_owned_project(owner, status="pre_production")
    owner_client.post(f"/projects/{project.id}/move", {"status": "editing"})
    counts = owner_client.get("/dashboard").json()["projectsByStatus"]
    assert (counts["pre_production"], counts["editing"]) == (0, 1)
