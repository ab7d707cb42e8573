"""The read side: filters, orderings and the board's seven columns."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, F, QuerySet, Sum, Value
from django.db.models.functions import Coalesce

from slatebook.core.pagination import get_page
from slatebook.projects.cards import build_cards, select_card_rows
from slatebook.projects.models import Project, ProjectQuerySet, match_overdue
from slatebook.workspaces.models import Member

DEFAULT_COLUMN_PAGE_SIZE = 20
DATE_FIELDS_BY_ORDERING = {"shootDate": "shoot_date", "dueDate": "due_date"}


def filter_projects(
    member: Member,
    *,
    search: str = "",
    assignee_id: UUID | None = None,
    overdue: bool = False,
    **exact_values: Any,
) -> ProjectQuerySet:
    projects = Project.objects.filter_by_access(member).filter(**exact_values)
    if assignee_id:
        projects = projects.filter(assignees=assignee_id)
    if overdue:
        projects = projects.filter_overdue(member.workspace.get_today())
    return projects.filter_by_search(search, member=member)


def order_cards(projects: ProjectQuerySet, ordering: str = "position") -> QuerySet[Project]:
    """Order by board position, or by a date with the undated projects last."""
    date_field = DATE_FIELDS_BY_ORDERING.get(ordering)
    sort_key = Coalesce(date_field, Value(date.max)) if date_field else F("position")
    return projects.select_related("contact").annotate(sort_key=sort_key).order_by("sort_key", "id")


def build_board(
    member: Member, *, limit: int = DEFAULT_COLUMN_PAGE_SIZE, **filters: Any
) -> dict[str, Any]:
    projects = filter_projects(member, **filters)
    today = member.workspace.get_today()
    totals = projects.values("status").annotate(
        count=Count("id"),
        value_sum=Sum("value_minor"),
        overdue_count=Count("id", filter=match_overdue(today)),
    )
    totals_by_status: dict[str, Any] = {row["status"]: row for row in totals}
    card_rows = select_card_rows(order_cards(projects))
    pages = {
        status: get_page(card_rows.filter(status=status), limit=limit)
        for status in Project.Status.values
    }
    cards = build_cards([row for rows, _ in pages.values() for row in rows], today=today)
    columns = [
        {
            "status": status,
            "count": totals_by_status.get(status, {}).get("count", 0),
            "total_value_minor": totals_by_status.get(status, {}).get("value_sum", 0),
            "results": [card for card in cards if card["status"] == status],
            "next_cursor": next_cursor,
        }
        for status, (_, next_cursor) in pages.items()
    ]
    return {
        "columns": columns,
        "count": sum(row["count"] for row in totals),
        "total_value_minor": sum(row["value_sum"] for row in totals),
        "overdue_count": sum(row["overdue_count"] for row in totals),
    }
