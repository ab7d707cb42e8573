"""Serializes the scheduling writes of a workspace."""

from collections.abc import Callable
from functools import wraps
from typing import ParamSpec, TypeVar
from uuid import UUID

from django.db import OperationalError, connection

from slatebook.scheduling.models import CalendarLock

Params = ParamSpec("Params")
Result = TypeVar("Result")

MYSQL_DEADLOCK_ERROR = 1213
MAX_DEADLOCK_RETRY_COUNT = 3


def lock_calendar(workspace_id: UUID) -> None:
    """Hold an exclusive lock on the workspace's `CalendarLock` row until the transaction ends.

    The upsert creates and locks the row in one statement. Member rows are not used as locks:
    every insert that references a member takes a shared lock on that row, so two members who
    book each other would deadlock.
    """
    CalendarLock.objects.bulk_create(
        [CalendarLock(workspace_id=workspace_id)],
        update_conflicts=True,
        update_fields=["locked_at"],
    )


def retry_on_deadlock(function: Callable[Params, Result]) -> Callable[Params, Result]:
    """Run an atomic `function` again if MySQL rolls it back to resolve a deadlock.

    A booking locks its contact before the calendar; removing a member locks them in reverse.
    """

    @wraps(function)
    def call_with_retries(*args: Params.args, **kwargs: Params.kwargs) -> Result:
        for _ in range(MAX_DEADLOCK_RETRY_COUNT):
            try:
                return function(*args, **kwargs)
            except OperationalError as error:
                if error.args[0] != MYSQL_DEADLOCK_ERROR or connection.in_atomic_block:
                    raise
        return function(*args, **kwargs)

    return call_with_retries
