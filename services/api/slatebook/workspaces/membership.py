from uuid import UUID

from slatebook.workspaces.models import Member


def find_active_member(*, user_id: UUID | str, workspace_id: UUID) -> Member | None:
    """Read the membership from the database, so that a change applies to the next request."""
    members = Member.objects.filter_active().select_related("workspace")
    return members.filter(user_id=user_id, workspace_id=workspace_id).first()
