"""The read side: filtered and ordered lists, and the board's seven columns."""

from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import Count, QuerySet, Sum, Value, prefetch_related_objects
from django.db.models.functions import Coalesce

from slatebook.core.pagination import get_page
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
    cards = projects.select_related("contact").defer("notes")
    if ordering == "position":
        return cards.order_by("position", "id")
    sort_date = Coalesce(DATE_FIELDS_BY_ORDERING[ordering], Value(date.max))
    return cards.annotate(sort_date=sort_date).order_by("sort_date", "id")


def build_board(
    member: Member, *, limit: int = DEFAULT_COLUMN_PAGE_SIZE, **filters: Any
) -> dict[str, Any]:
    projects = filter_projects(member, **filters)
    totals = projects.values("status").annotate(
        count=Count("id"),
        total_value_minor=Sum("value_minor"),
        overdue_count=Count("id", filter=match_overdue(member.workspace.get_today())),
    )
    totals_by_status: dict[str, Any] = {row["status"]: row for row in totals}
    columns = []
    for status in Project.Status.values:
        cards, next_cursor = get_page(order_cards(projects.filter(status=status)), limit=limit)
        column = {"status": status, "count": 0, "total_value_minor": 0, "overdue_count": 0}
        page = {"results": cards, "next_cursor": next_cursor}
        columns.append(column | totals_by_status.get(status, {}) | page)
    all_cards = [card for column in columns for card in column["results"]]
    prefetch_related_objects(all_cards, "assignees")
    return {
        "columns": columns,
        "count": sum(column["count"] for column in columns),
        "total_value_minor": sum(column["total_value_minor"] for column in columns),
        "overdue_count": sum(column["overdue_count"] for column in columns),
    }
