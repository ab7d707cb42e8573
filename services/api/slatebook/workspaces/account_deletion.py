from typing import Any
from uuid import UUID

from django.db import transaction

from slatebook.accounts.models import User
from slatebook.core.errors import ApiError
from slatebook.core.tasks import enqueue_on_commit
from slatebook.realtime.revocation import publish_revocation
from slatebook.workspaces.invitations import CLEARED_INVITATION_FIELDS, discard_invitation
from slatebook.workspaces.locking import lock_team, retry_on_deadlock
from slatebook.workspaces.models import Member, MemberQuerySet, Workspace
from slatebook.workspaces.record_counts import count_workspace_records
from slatebook.workspaces.tasks import delete_pending_workspaces
from slatebook.workspaces.team import end_membership, find_other_owner, save_member


def filter_memberships(user: User) -> MemberQuerySet:
    return Member.objects.filter_active().filter(user=user).order_by("workspace_id")


def preview_account_deletion(*, user: User) -> dict[str, Any]:
    deleted_workspaces, left_workspaces = [], []
    for member in filter_memberships(user).select_related("workspace"):
        workspace = {"id": member.workspace_id, "name": member.workspace.name}
        if successor := find_other_owner(member):
            left_workspaces.append({**workspace, "successor_name": successor.name})
        else:
            deleted_workspaces.append({**workspace, **count_workspace_records(member)})
    return {"deleted_workspaces": deleted_workspaces, "left_workspaces": left_workspaces}


@retry_on_deadlock
@transaction.atomic
def delete_account(*, user: User, confirmed_workspace_ids: list[UUID]) -> None:
    """Delete `user` and each workspace of which they are the only owner.

    In any other workspace, the longest-standing owner takes over their records.
    """
    # Blocks the user from joining or creating a workspace meanwhile: both reference this row.
    if not User.objects.select_for_update().filter(id=user.id).exists():
        return
    for member in filter_memberships(user):
        lock_team(member)
    successors = {member: find_other_owner(member) for member in filter_memberships(user)}
    deleted_ids = {member.workspace_id for member, owner in successors.items() if owner is None}
    if not deleted_ids.issubset(confirmed_workspace_ids):
        raise ApiError(
            status=409,
            code="workspace_deletion_unconfirmed",
            message="confirmedWorkspaceIds must list each workspace that has no other owner.",
        )
    for member, successor in successors.items():
        if successor:
            end_membership(member=member, successor=successor)
        else:
            schedule_workspace_deletion(member.workspace_id)
    for invitation in Member.objects.filter(email=user.email, status=Member.Status.INVITED):
        discard_invitation(invitation)
    for member in user.memberships.all():
        # History keeps the name. The address is unique per workspace, so it cannot be blank.
        save_member(member, email=f"{member.id}@deleted.invalid")
    user.delete()


def schedule_workspace_deletion(workspace_id: UUID) -> None:
    """End every membership and invitation now, and leave the records to the worker."""
    Member.objects.filter(workspace_id=workspace_id).update(
        status=Member.Status.REMOVED, **CLEARED_INVITATION_FIELDS
    )
    Workspace.objects.filter(id=workspace_id).update(is_pending_deletion=True)
    publish_revocation()
    enqueue_on_commit(delete_pending_workspaces)
