"""An invitation is a member row with the status `invited`, matched to a user by e-mail address."""

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils.timezone import now
from rest_framework.exceptions import NotFound

from slatebook.accounts.models import User
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.core.tasks import enqueue_on_commit
from slatebook.workspaces.locking import lock_team, lock_team_as_owner
from slatebook.workspaces.membership import check_membership_limit
from slatebook.workspaces.models import Member
from slatebook.workspaces.tasks import send_invitation_email
from slatebook.workspaces.team import publish_member_change, save_member

INVITATION_LIFETIME = timedelta(days=7)
MAX_TEAM_SIZE = 200
CLEARED_INVITATION_FIELDS = {
    "inviter_name": "",
    "invitation_expires_at": None,
    "invitation_email_status": None,
}


@transaction.atomic
def invite_member(*, actor: Member, email: str, role: str, permissions: list[str]) -> Member:
    """Invite `email`. A removed member's row is reused, so their history stays theirs."""
    lock_team_as_owner(actor)
    team = Member.objects.filter(workspace_id=actor.workspace_id)
    member = team.filter(email=email).first()
    if member and member.status == Member.Status.ACTIVE:
        raise_field_error("email", code="already_member", message="email is an active member's.")
    if member and member.status == Member.Status.INVITED:
        raise_field_error("email", code="already_invited", message="email is already invited.")
    if team.exclude(status=Member.Status.REMOVED).count() >= MAX_TEAM_SIZE:
        raise ApiError(
            status=409,
            code="team_limit_reached",
            message=f"A workspace is limited to {MAX_TEAM_SIZE} members and invitations.",
        )
    member, _ = team.update_or_create(
        workspace_id=actor.workspace_id,
        email=email,
        defaults={
            "role": role,
            "permissions": permissions,
            "status": Member.Status.INVITED,
            "timezone": actor.workspace.timezone,
        },
    )
    return issue_invitation(member, inviter=actor)


@transaction.atomic
def resend_invitation(*, actor: Member, member: Member) -> Member:
    """Send the e-mail again and restart the lifetime, also of an expired invitation."""
    lock_team_as_owner(actor, member)
    check_invited(member)
    return issue_invitation(member, inviter=actor)


@transaction.atomic
def revoke_invitation(*, actor: Member, member: Member) -> None:
    lock_team_as_owner(actor, member)
    check_invited(member)
    discard_invitation(member)


@transaction.atomic
def accept_invitation(*, user: User, invitation_id: UUID, timezone: str = "") -> Member:
    """Accepting twice returns the membership, so a client can repeat a request that timed out."""
    member = lock_received_invitation(user, invitation_id)
    if member.status == Member.Status.ACTIVE:
        return member
    if member.is_invitation_expired:
        raise ApiError(status=409, code="invitation_expired", message="The invitation has expired.")
    check_membership_limit(user)
    return save_member(
        member,
        user=user,
        name=user.name,
        status=Member.Status.ACTIVE,
        timezone=timezone or member.timezone,
        **CLEARED_INVITATION_FIELDS,
    )


@transaction.atomic
def decline_invitation(*, user: User, invitation_id: UUID) -> None:
    member = lock_received_invitation(user, invitation_id)
    check_invited(member)
    discard_invitation(member)


def issue_invitation(member: Member, *, inviter: Member) -> Member:
    save_member(
        member,
        inviter_name=inviter.name or inviter.email,
        invitation_expires_at=now() + INVITATION_LIFETIME,
        invitation_email_status=Member.EmailStatus.QUEUED,
    )
    enqueue_on_commit(send_invitation_email, str(member.id))
    return member


def discard_invitation(member: Member) -> None:
    """Delete the row of someone who never joined. A former member's row keeps their history."""
    if member.user_id is None:
        publish_member_change(member)
        member.delete()
    else:
        save_member(member, status=Member.Status.REMOVED, **CLEARED_INVITATION_FIELDS)


def lock_received_invitation(user: User, invitation_id: UUID) -> Member:
    member = get_object_or_404(Member, id=invitation_id, email=user.email)
    lock_team(member)
    if member.status == Member.Status.REMOVED:
        raise NotFound
    return member


def check_invited(member: Member) -> None:
    if member.status != Member.Status.INVITED:
        raise ApiError(
            status=409, code="not_invited", message=f"The member's status is {member.status}."
        )
