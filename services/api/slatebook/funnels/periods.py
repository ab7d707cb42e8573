"""Calendar periods in a workspace's timezone, as half-open intervals of instants."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from slatebook.workspaces.models import Workspace


def get_day_start(workspace: Workspace, day: date) -> datetime:
    return datetime.combine(day, time.min, ZoneInfo(workspace.timezone))


def get_day_bounds(workspace: Workspace) -> tuple[datetime, datetime]:
    today = workspace.get_today()
    return get_day_start(workspace, today), get_day_start(workspace, today + timedelta(days=1))


def get_month_bounds(workspace: Workspace) -> tuple[datetime, datetime]:
    first_day = workspace.get_today().replace(day=1)
    next_first_day = (first_day + timedelta(days=31)).replace(day=1)
    return get_day_start(workspace, first_day), get_day_start(workspace, next_first_day)
