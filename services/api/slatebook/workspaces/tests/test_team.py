from functools import partial

import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.core.tests.concurrency import run_concurrently
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.models import Member
from slatebook.workspaces.tests.factories import InvitationFactory, MemberFactory, OwnerFactory


@pytest.fixture
def ana(workspace):
    return MemberFactory(workspace=workspace, permissions=["contacts.assigned"])


def demote_member(actor, member):
    return create_client(actor).patch(f"/members/{member.id}", {"role": "member"})


def remove_member(actor, member, successor=None):
    body = {"successorId": (successor or actor).id}
    return create_client(actor).post(f"/members/{member.id}/remove", body)


def test_permission_change_applies_to_the_next_request(owner_client, ana):
    ana_client = create_client(ana)
    owner_client.patch(f"/members/{ana.id}", {"permissions": []})
    assert ana_client.get("/contacts").status_code == 403


def test_permission_change_is_published(owner_client, ana, published_events):
    owner_client.patch(f"/members/{ana.id}", {"permissions": []})
    room = f"workspace:{ana.workspace_id}"
    assert published_events == [("member:changed", {"id": str(ana.id)}, room)]


def test_role_change_keeps_the_permissions(owner_client, ana):
    member = owner_client.patch(f"/members/{ana.id}", {"role": "owner"}).json()
    assert (member["role"], member["permissions"]) == ("owner", ["contacts.assigned"])


def test_permissions_are_sorted_without_repeats(owner_client, ana):
    body = {"permissions": ["projects", "calendar", "projects"]}
    response = owner_client.patch(f"/members/{ana.id}", body)
    assert response.json()["permissions"] == ["calendar", "projects"]


def test_unknown_permission_is_refused(owner_client, ana):
    response = owner_client.patch(f"/members/{ana.id}", {"permissions": ["billing"]})
    assert get_field_error_codes(response) == {"permissions.0": "invalid_choice"}


def test_last_owner_cannot_be_demoted(owner):
    InvitationFactory(workspace=owner.workspace, role="owner")
    assert demote_member(owner, owner).json()["code"] == "last_owner"


def test_last_owner_cannot_be_removed(owner, ana):
    assert remove_member(owner, owner, successor=ana).json()["code"] == "last_owner"


def test_owner_can_leave_when_another_remains(owner):
    successor = OwnerFactory(workspace=owner.workspace)
    assert remove_member(owner, owner, successor).json()["status"] == "removed"


@pytest.mark.parametrize("send_request", [demote_member, remove_member])
def test_owners_who_act_on_each_other_concurrently_leave_one_owner(transactional_db, send_request):
    first = OwnerFactory()
    second = OwnerFactory(workspace=first.workspace)
    run_concurrently(partial(send_request, first, second), partial(send_request, second, first))
    assert Member.objects.filter_active_owners().count() == 1


def test_owners_who_demote_themselves_concurrently_leave_one_owner(transactional_db, workspace):
    OwnerFactory.create_batch(5, workspace=workspace)
    owners = Member.objects.select_related("user")
    responses = run_concurrently(*(partial(demote_member, owner, owner) for owner in owners))
    assert sorted(response.status_code for response in responses) == [200] * 5 + [409]


def test_removed_member_is_refused_with_a_valid_token(owner, ana):
    ana_client = create_client(ana)
    remove_member(owner, ana)
    assert ana_client.get("/contacts").json()["code"] == "workspace_not_found"


def test_successor_takes_over_contacts_projects_and_appointments(owner, ana):
    ben = MemberFactory(workspace=owner.workspace)
    contact = create_owned_contact(ana)
    project = create_owned_project(ana, contact=contact, assignees=[ana])
    appointment = create_appointment(ana, contact=contact)
    remove_member(owner, ana, successor=ben)
    contact.refresh_from_db()
    assert [contact.owner, project.assignees.get(), appointment.members.get()] == [ben] * 3


def test_member_cannot_be_their_own_successor(owner, ana):
    response = remove_member(owner, ana, successor=ana)
    assert get_field_error_codes(response) == {"successorId": "invalid_successor"}


def test_invitee_cannot_be_a_successor(owner, ana):
    response = remove_member(owner, ana, successor=InvitationFactory(workspace=owner.workspace))
    assert get_field_error_codes(response) == {"successorId": "does_not_exist"}


def test_removed_member_cannot_be_changed(owner, ana):
    remove_member(owner, ana)
    assert demote_member(owner, ana).json()["code"] == "member_not_active"


def test_preview_counts_the_members_records(owner, owner_client, ana):
    create_owned_project(ana, assignees=[ana])
    create_appointment(ana)
    create_appointment(ana, contact=create_owned_contact(owner), status="cancelled")
    preview = owner_client.get(f"/members/{ana.id}/removal-preview").json()
    assert preview == {"contactCount": 2, "projectCount": 1, "appointmentCount": 1, "clashes": []}


def test_preview_names_the_successors_clashes(owner, owner_client, ana):
    appointment = create_appointment(ana)
    create_appointment(owner, start_utc=appointment.start_utc)
    response = owner_client.get(f"/members/{ana.id}/removal-preview", {"successorId": owner.id})
    assert [clash["id"] for clash in response.json()["clashes"]] == [str(appointment.id)]


def test_preview_refuses_a_successor_of_another_workspace(owner_client, ana):
    query = {"successorId": OwnerFactory().id}
    response = owner_client.get(f"/members/{ana.id}/removal-preview", query)
    assert get_field_error_codes(response) == {"successorId": "does_not_exist"}


def test_list_filters_by_status(owner, owner_client, ana):
    remove_member(owner, ana)
    assert get_result_ids(owner_client.get("/members", {"status": "active"})) == [str(owner.id)]


def test_list_has_a_constant_query_count(owner_client, workspace):
    MemberFactory.create_batch(5, workspace=workspace)
    assert count_queries(owner_client, "/members") == 3


def test_member_sets_their_own_timezone_only(ana):
    body = {"timezone": "America/New_York", "role": "owner"}
    member = create_client(ana).patch("/me/membership", body).json()
    assert (member["timezone"], member["role"]) == ("America/New_York", "member")
