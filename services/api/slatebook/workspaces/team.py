"""Changing and removing members."""

from typing import Any

from django.db import transaction

from slatebook.core.errors import ApiError, raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.realtime.revocation import publish_revocation
from slatebook.workspaces.locking import lock_team_as_owner, retry_on_deadlock
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed


def publish_member_change(member: Member) -> None:
    publish_event("member:changed", workspace_id=member.workspace_id, record_id=member.id)


def save_member(member: Member, **changes: Any) -> Member:
    for field, value in changes.items():
        setattr(member, field, value)
    member.save(update_fields=changes)
    publish_member_change(member)
    return member


@transaction.atomic
def change_member_access(*, actor: Member, member: Member, **changes: Any) -> Member:
    """Set the `role` or `permissions` of an active or invited member."""
    lock_team_as_owner(actor, member)
    if member.status == Member.Status.REMOVED:
        raise ApiError(status=409, code="member_not_active", message="The member is removed.")
    if changes.get("role") == Member.Role.MEMBER:
        check_other_owner_remains(member)
    return save_member(member, **changes)


@retry_on_deadlock
@transaction.atomic
def remove_member(*, actor: Member, member: Member, successor: Member) -> Member:
    lock_team_as_owner(actor, member, successor)
    if member.status != Member.Status.ACTIVE:
        raise ApiError(status=409, code="member_not_active", message="The member is not active.")
    check_other_owner_remains(member)
    check_successor(member=member, successor=successor)
    return end_membership(member=member, successor=successor)


def end_membership(*, member: Member, successor: Member) -> Member:
    """Give the records of `member` to `successor`. The caller holds the team lock."""
    save_member(member, status=Member.Status.REMOVED)
    publish_revocation()
    member_removed.send(Member, member=member, successor=successor)
    return member


def check_successor(*, member: Member, successor: Member) -> None:
    if successor == member or successor.status != Member.Status.ACTIVE:
        raise_field_error(
            "successor_id",
            code="invalid_successor",
            message="successorId must be another active member.",
        )


def find_other_owner(member: Member) -> Member | None:
    """Return the longest-standing active owner other than `member`."""
    owners = Member.objects.filter_active_owners().filter(workspace_id=member.workspace_id)
    return owners.exclude(id=member.id).order_by("created_at").first()


def check_other_owner_remains(member: Member) -> None:
    if member.is_active_owner and find_other_owner(member) is None:
        raise ApiError(
            status=409, code="last_owner", message="The last owner cannot be removed or demoted."
        )
