from datetime import date

import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client, get_field_error_codes, get_result_ids
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory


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


@pytest.mark.parametrize(
    ("permission", "expected_phone"),
    [("contacts.all", "+447700900123"), ("contacts.assigned", None)],
)
def test_phone_is_shown_only_for_a_visible_client(owner, permission, expected_phone):
    member = MemberFactory(workspace=owner.workspace, permissions=["projects", permission])
    contact = create_owned_contact(owner, phone="+447700900123")
    project = create_owned_project(owner, contact=contact, assignees=[member])
    details = create_client(member).get(f"/projects/{project.id}").json()
    assert details["contactName"] == "Amara Nwosu"
    assert (details["visibleContact"] or {}).get("phone") == expected_phone


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_date_does_not_pass_through_a_timezone(db, timezone):
    owner = OwnerFactory(workspace__timezone=timezone)
    project = create_owned_project(owner)
    response = create_client(owner).patch(f"/projects/{project.id}", {"shootDate": "2027-06-12"})
    assert response.json()["shootDate"] == "2027-06-12"


def test_status_history_says_who_changed_what(owner_client, owner):
    project = create_owned_project(owner, status="booked")
    owner_client.post(f"/projects/{project.id}/move", {"status": "booked"})
    owner_client.post(f"/projects/{project.id}/move", {"status": "editing"})
    details = owner_client.patch(f"/projects/{project.id}", {"status": "archived"}).json()
    assert [
        (change["fromStatus"], change["toStatus"], change["actorName"])
        for change in details["statusHistory"]
    ] == [("editing", "archived", "Maya Osei"), ("booked", "editing", "Maya Osei")]


def test_duplicate_sits_below_the_original_with_unticked_deliverables(owner_client, owner):
    last = create_owned_project(owner)
    project = create_owned_project(
        owner, assignees=[owner], value_minor=4800, deliverables=[{"text": "Film", "done": True}]
    )
    copy = owner_client.post(f"/projects/{project.id}/duplicate").json()
    assert (copy["title"], copy["valueMinor"]) == ("Brand film (copy)", 4800)
    assert copy["assigneeIds"] == [str(owner.id)]
    assert [(item["text"], item["done"]) for item in copy["deliverables"]] == [("Film", False)]
    expected_ids = [str(project.id), copy["id"], str(last.id)]
    assert get_result_ids(owner_client.get("/projects")) == expected_ids


def test_duplicate_of_the_longest_title_fits(owner_client, owner):
    project = create_owned_project(owner, title="a" * 200)
    assert len(owner_client.post(f"/projects/{project.id}/duplicate").json()["title"]) == 200


def test_delete_removes_the_project_and_publishes_it(owner_client, owner, published_events):
    project = create_owned_project(owner, deliverables=[{"text": "Film"}])
    assert owner_client.delete(f"/projects/{project.id}").status_code == 204
    assert owner_client.get(f"/projects/{project.id}").status_code == 404
    assert published_events[-1][:2] == ("project:changed", {"id": str(project.id)})


def test_successor_takes_over_the_projects_of_a_removed_member(owner):
    member = MemberFactory(workspace=owner.workspace)
    projects = [create_owned_project(owner, assignees=team) for team in ([member], [member, owner])]
    member_removed.send(Member, member=member, successor=owner)
    assert [list(project.assignees.all()) for project in projects] == [[owner], [owner]]


def test_contact_rename_publishes_its_projects(owner_client, owner, published_events):
    project = create_owned_project(owner)
    owner_client.patch(f"/contacts/{project.contact_id}", {"lastName": "Bell"})
    assert ("project:changed", {"id": str(project.id)}) in [item[:2] for item in published_events]


def test_contact_deletion_and_undo_change_the_board(owner_client, owner, published_events):
    project = create_owned_project(owner)
    event = ("project:changed", {"id": str(project.id)}, f"workspace:{owner.workspace_id}")
    path = f"/contacts/{project.contact_id}"
    for method, url, expected_count in [("DELETE", path, 0), ("POST", f"{path}/restore", 1)]:
        published_events.clear()
        owner_client.generic(method, url)
        assert event in published_events
        assert owner_client.get("/projects/board").json()["count"] == expected_count


def test_new_client_unlinks_the_appointments_of_the_previous_one(owner_client, owner):
    project = create_owned_project(owner)
    appointment = create_appointment(owner, contact=project.contact, project=project)
    owner_client.patch(f"/projects/{project.id}", {"contactId": create_owned_contact(owner).id})
    assert owner_client.get(f"/appointments/{appointment.id}").json()["projectId"] is None


def test_edit_keeps_the_appointments_of_the_client(owner_client, owner):
    project = create_owned_project(owner)
    appointment = create_appointment(owner, contact=project.contact, project=project)
    owner_client.patch(f"/projects/{project.id}", {"contactId": project.contact_id})
    assert list(project.appointments.all()) == [appointment]


def test_contact_deletion_publishes_each_project_once(owner_client, owner, published_events):
    project = create_owned_project(owner)
    owner_client.delete(f"/contacts/{project.contact_id}")
    assert [name for name, _, _ in published_events].count("project:changed") == 1
