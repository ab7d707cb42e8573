"""The locks that serialize one kind of write within a workspace, and the retry of deadlocks."""

import time
from collections.abc import Callable
from functools import wraps
from random import SystemRandom
from typing import ParamSpec, TypeVar
from uuid import UUID

from django.db import OperationalError, connection
from rest_framework.exceptions import NotFound, PermissionDenied

from slatebook.workspaces.models import LockScope, Member, WorkspaceLock

Params = ParamSpec("Params")
Result = TypeVar("Result")

MYSQL_DEADLOCK_ERROR = 1213
MAX_DEADLOCK_RETRY_COUNT = 5
MAX_DEADLOCK_RETRY_DELAY_SECONDS = 0.1


def lock_workspace(workspace_id: UUID, scope: LockScope) -> None:
    """Hold an exclusive lock on the workspace's row for `scope` until the transaction ends.

    The upsert creates and locks the row in one statement. Workspace and member rows are not used
    as locks: every insert that references one takes a shared lock on it, so it would block.
    """
    WorkspaceLock.objects.bulk_create(
        [WorkspaceLock(workspace_id=workspace_id, scope=scope)],
        update_conflicts=True,
        update_fields=["locked_at"],
    )


def lock_team(*members: Member) -> None:
    """Serialize team changes in the workspace of `members`, and reload each of them.

    The team shares the calendar's lock, because a removal reassigns appointments.
    """
    lock_workspace(members[0].workspace_id, LockScope.CALENDAR)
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


def retry_on_deadlock(function: Callable[Params, Result]) -> Callable[Params, Result]:
    """Run an atomic `function` again if MySQL rolls it back to resolve a deadlock.

    Features lock rows in different orders: a booking locks its contact and then the calendar, and
    removing a member does the reverse. MySQL may roll back either, so both need the retry.
    """

    @wraps(function)
    def call_with_retries(*args: Params.args, **kwargs: Params.kwargs) -> Result:
        for _ in range(MAX_DEADLOCK_RETRY_COUNT):
            try:
                return function(*args, **kwargs)
            except OperationalError as error:
                if error.args[0] != MYSQL_DEADLOCK_ERROR or connection.in_atomic_block:
                    raise
            # The jitter keeps several rolled-back transactions from colliding again.
            time.sleep(SystemRandom().uniform(0, MAX_DEADLOCK_RETRY_DELAY_SECONDS))
        return function(*args, **kwargs)

    return call_with_retries
