"""Funnels with the counts and totals of the opportunities that a member may see."""

from typing import Any

from django.db.models import Count, prefetch_related_objects

from slatebook.core.pagination import get_page
from slatebook.funnels.models import TOTALS, Funnel, Opportunity
from slatebook.workspaces.models import Member

BOARD_PAGE_SIZE = 10
ZERO_TOTALS = {"count": 0, "total_minor": 0}


def summarize_funnels(funnels: list[Funnel], *, member: Member) -> list[dict[str, Any]]:
    """Return the data of `FunnelSerializer` for each funnel, in a fixed number of queries."""
    prefetch_related_objects(funnels, "stages", "default_owner")
    opportunities = Opportunity.objects.filter_by_access(member).filter(funnel__in=funnels)
    open_rows = opportunities.filter_open().values("funnel_id").annotate(**TOTALS)
    open_totals = {row["funnel_id"]: row for row in open_rows}
    submissions = opportunities.filter_submitted_this_month(member.workspace)
    submission_counts = dict(submissions.values_list("funnel_id").annotate(count=Count("*")))
    return [
        {
            "funnel": funnel,
            "open_totals": open_totals.get(funnel.id, ZERO_TOTALS),
            "form_leads_this_month": submission_counts.get(funnel.id, 0),
        }
        for funnel in funnels
    ]


def build_board(
    funnel: Funnel, *, member: Member, status: str, limit: int = BOARD_PAGE_SIZE
) -> dict[str, Any]:
    """Return the data of `FunnelBoardSerializer`: each stage's opportunities with `status`."""
    [summary] = summarize_funnels([funnel], member=member)
    opportunities = Opportunity.objects.filter_by_access(member)
    # Naming every status lets the query use the covering index.
    in_funnel = opportunities.filter(funnel=funnel, status__in=Opportunity.Status.values)
    rows: list[Any] = list(in_funnel.values("status", "stage_id").annotate(**TOTALS))
    stage_totals = {row["stage_id"]: row for row in rows if row["status"] == status}
    listed = Opportunity.objects.filter_page_by_access(member).filter(status=status)
    listed = listed.select_related("contact").order_by_newest()
    stages = []
    for stage in funnel.stages.all():
        page, next_cursor = get_page(listed.filter(stage=stage), limit=limit)
        for opportunity in page:
            opportunity.funnel, opportunity.stage = funnel, stage
        stages.append(
            {
                "stage": stage,
                "totals": stage_totals.get(stage.id, ZERO_TOTALS),
                "opportunities": page,
                "next_cursor": next_cursor,
            }
        )
    status_totals = {
        value: {key: sum(row[key] for row in rows if row["status"] == value) for key in TOTALS}
        for value in Opportunity.Status.values
    }
    return {"funnel": summary, "status_totals": status_totals, "stages": stages}
