from uuid import UUID

from slatebook.accounts.models import User
from slatebook.core.errors import ApiError
from slatebook.workspaces.models import Member

MAX_MEMBERSHIP_COUNT = 50


def find_active_member(*, user_id: UUID | str, workspace_id: UUID) -> Member | None:
    """Read the membership from the database, so that a change applies to the next request."""
    members = Member.objects.filter_active().select_related("workspace")
    return members.filter(user_id=user_id, workspace_id=workspace_id).first()


def check_membership_limit(user: User) -> None:
    if Member.objects.filter_active().filter(user=user).count() >= MAX_MEMBERSHIP_COUNT:
        raise ApiError(
            status=409,
            code="workspace_limit_reached",
            message=f"A user is limited to {MAX_MEMBERSHIP_COUNT} workspaces.",
        )
