from unittest import mock

from slatebook.accounts.sessions import start_session
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.tasks import delete_pending_workspaces
from slatebook.workspaces.tests.factories import InvitationFactory, MemberFactory, OwnerFactory


def delete_account(member, *confirmed_workspaces):
    body = {"confirmedWorkspaceIds": [workspace.id for workspace in confirmed_workspaces]}
    return create_client(member).post("/me/delete", body)


def test_preview_tells_a_sole_owner_what_is_deleted(owner, owner_client, workspace):
    MemberFactory(workspace=workspace)
    create_owned_project(owner)
    assert owner_client.get("/me/deletion-preview").json()["deletedWorkspaces"] == [
        {
            "id": str(workspace.id),
            "name": "Northlight Films",
            "otherMemberCount": 1,
            "contactCount": 1,
            "projectCount": 1,
        }
    ]


def test_preview_names_the_successor(workspace):
    preview = create_client(MemberFactory(workspace=workspace)).get("/me/deletion-preview").json()
    assert [row["successorName"] for row in preview["leftWorkspaces"]] == ["Maya Osei"]


def test_sole_owner_must_confirm_every_workspace(owner, workspace):
    OwnerFactory(user=owner.user)
    assert delete_account(owner, workspace).json()["code"] == "workspace_deletion_unconfirmed"
    assert Workspace.objects.count() == 2


def test_workspace_with_another_owner_is_kept_even_if_confirmed(owner, workspace):
    other_owner = OwnerFactory(workspace=workspace)
    delete_account(owner, workspace)
    assert Member.objects.filter_active().get() == other_owner


def test_owner_takes_over_a_deleted_members_contacts(owner, workspace):
    ana = MemberFactory(workspace=workspace)
    contact = create_owned_contact(ana)
    delete_account(ana)
    contact.refresh_from_db()
    assert contact.owner == owner


def test_history_keeps_the_name_but_not_the_address(workspace):
    ana = MemberFactory(workspace=workspace)
    InvitationFactory(email=ana.email)
    delete_account(ana)
    assert Member.objects.get(id=ana.id).name == "Ana Silva"
    assert not Member.objects.filter(email=ana.email).exists()


def test_tokens_of_a_deleted_account_are_refused(owner, owner_client, workspace):
    body = {"refreshToken": start_session(user=owner.user).refresh_token}
    delete_account(owner, workspace)
    assert owner_client.get("/me").status_code == 401
    assert create_client().post("/auth/refresh", body).status_code == 401


def test_members_lose_access_before_the_worker_runs(owner, workspace):
    ana_client = create_client(MemberFactory(workspace=workspace))
    with mock.patch.object(delete_pending_workspaces, "delay"):
        delete_account(owner, workspace)
    assert ana_client.get("/workspace").json()["code"] == "workspace_not_found"


def test_periodic_task_completes_a_deletion_that_redis_lost(owner, workspace):
    with mock.patch.object(delete_pending_workspaces, "delay", side_effect=ConnectionError):
        assert delete_account(owner, workspace).status_code == 204
    delete_pending_workspaces()
    assert not Workspace.objects.exists()
