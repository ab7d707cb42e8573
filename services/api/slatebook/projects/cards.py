"""Builds cards from plain rows: model instances and serializer fields cost more than the queries.

`ProjectCardSerializer` documents the result, and the test client checks responses against it.
"""

from collections import defaultdict
from datetime import date
from typing import Any
from uuid import UUID

from django.db.models import F, QuerySet

from slatebook.projects.models import Project, ProjectAssignment, compute_days_overdue

CARD_COLUMNS = [
    "id",
    "contact_id",
    "contact_name",
    "title",
    "type",
    "status",
    "shoot_date",
    "due_date",
    "value_minor",
    "deliverable_count",
    "done_deliverable_count",
]


def select_card_rows(projects: QuerySet[Project]) -> QuerySet[Any, Any]:
    """Select the card columns and the sort key of `projects`, which `list_cards` ordered."""
    rows = projects.annotate(contact_name=F("contact__full_name"))
    return rows.values_list(*CARD_COLUMNS, "sort_key", named=True)


def build_cards(rows: list[Any], *, today: date) -> list[dict[str, Any]]:
    assignees_by_project = fetch_assignees([row.id for row in rows])
    return [
        {
            **{column: getattr(row, column) for column in CARD_COLUMNS},
            "assignees": assignees_by_project[row.id],
            "assignee_ids": [assignee["id"] for assignee in assignees_by_project[row.id]],
            "days_overdue": compute_days_overdue(row.due_date, status=row.status, today=today),
        }
        for row in rows
    ]


def fetch_assignees(project_ids: list[UUID]) -> defaultdict[UUID, list[dict[str, Any]]]:
    assignments = ProjectAssignment.objects.filter(project_id__in=project_ids)
    rows = assignments.order_by("member__created_at").values_list(
        "project_id", "member_id", "member__name"
    )
    assignees_by_project = defaultdict(list)
    for project_id, member_id, name in rows:
        assignees_by_project[project_id].append({"id": member_id, "name": name})
    return assignees_by_project
