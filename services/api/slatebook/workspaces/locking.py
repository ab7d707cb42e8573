from rest_framework.exceptions import NotFound, PermissionDenied

from slatebook.scheduling.locking import lock_calendar
from slatebook.workspaces.models import Member


def lock_team(*members: Member) -> None:
    """Serialize team changes in the workspace of `members`, and reload each of them.

    The team shares the calendar's lock, because a removal reassigns appointments. Locking the
    workspace or member rows instead would block every insert that references them.
    """
    lock_calendar(members[0].workspace_id)
    try:
        for member in members:
            member.refresh_from_db()
    except Member.DoesNotExist as error:
        raise NotFound from error


def lock_team_as_owner(actor: Member, *members: Member) -> None:
    """Also refuse an `actor` whom a concurrent request demoted or removed."""
    lock_team(actor, *members)
    if not actor.is_active_owner:
        raise PermissionDenied
