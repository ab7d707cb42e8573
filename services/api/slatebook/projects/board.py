"""The read side: filters, orderings and the board's seven columns."""

from typing import Any
from uuid import UUID

from django.db.models import Count, F, QuerySet, Sum

from slatebook.core.pagination import get_page
from slatebook.projects.cards import build_cards, select_card_rows
from slatebook.projects.models import Project, ProjectQuerySet, match_overdue
from slatebook.workspaces.models import Member

DEFAULT_COLUMN_PAGE_SIZE = 20
SORT_FIELDS_BY_ORDERING = {
    "position": "position",
    "shootDate": "shoot_date_sort_key",
    "dueDate": "due_date_sort_key",
}


def filter_projects(
    projects: ProjectQuerySet,
    member: Member,
    *,
    search: str = "",
    assignee_id: UUID | None = None,
    overdue: bool = False,
    open_only: bool = False,
    is_total: bool = False,
    **exact_values: Any,
) -> ProjectQuerySet:
    projects = projects.filter(**exact_values)
    if assignee_id:
        projects = projects.filter(assignees=assignee_id)
    if open_only:
        projects = projects.filter_open()
    if overdue:
        projects = projects.filter_overdue(member.workspace.get_today())
    return projects.filter_by_search(search, member=member, is_total=is_total)


def list_cards(member: Member, *, ordering: str = "position", **filters: Any) -> QuerySet[Any, Any]:
    """Return the rows for `build_cards` by board position, or by a date with undated ones last."""
    sort_field = SORT_FIELDS_BY_ORDERING[ordering]
    if ordering == "dueDate" and filters.get("overdue"):
        # The same order, from the index that holds no delivered or archived project's date.
        sort_field = "open_due_date"
    projects = filter_projects(Project.objects.filter_page_by_access(member), member, **filters)
    return select_card_rows(projects.annotate(sort_key=F(sort_field)).order_by("sort_key", "id"))


def total_by_status(member: Member, **filters: Any) -> dict[str, dict[str, int]]:
    """Return `count`, `value_sum` and `overdue_count` for every status."""
    projects = filter_projects(
        Project.objects.filter_by_access(member), member, is_total=True, **filters
    )
    aggregates = {
        "count": Count("*"),
        "value_sum": Sum("value_minor"),
        "overdue_count": Count("status", filter=match_overdue(member.workspace.get_today())),
    }
    rows: Any = projects.values("status").annotate(**aggregates)
    zero_totals = dict.fromkeys(Project.Status.values, dict.fromkeys(aggregates, 0))
    return zero_totals | {row["status"]: row for row in rows}


def build_board(
    member: Member, *, limit: int = DEFAULT_COLUMN_PAGE_SIZE, **filters: Any
) -> dict[str, Any]:
    totals = total_by_status(member, **filters)
    card_rows = list_cards(member, **filters)
    pages = {
        status: get_page(card_rows.filter(status=status), limit=limit)
        for status in Project.Status.values
    }
    today = member.workspace.get_today()
    cards = build_cards([row for rows, _ in pages.values() for row in rows], today=today)
    columns = [
        {
            "status": status,
            "count": totals[status]["count"],
            "total_value_minor": totals[status]["value_sum"],
            "results": [card for card in cards if card["status"] == status],
            "next_cursor": next_cursor,
        }
        for status, (_, next_cursor) in pages.items()
    ]
    return {
        "columns": columns,
        "count": sum(row["count"] for row in totals.values()),
        "total_value_minor": sum(row["value_sum"] for row in totals.values()),
        "overdue_count": sum(row["overdue_count"] for row in totals.values()),
    }
