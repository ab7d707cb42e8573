"""Funnels with the counts and totals of the opportunities that a member may see."""

from typing import Any

from django.db.models import Count, prefetch_related_objects

from slatebook.core.pagination import get_page
from slatebook.funnels.models import TOTALS, Funnel, Opportunity, OpportunityQuerySet
from slatebook.workspaces.models import Member

BOARD_PAGE_SIZE = 10


def total_by_stage(opportunities: OpportunityQuerySet) -> list[Any]:
    return list(opportunities.values("status", "funnel_id", "stage_id").annotate(**TOTALS))


def add_totals(rows: list[Any], **expected: Any) -> dict[str, int]:
    """Add the rows of `total_by_stage` that have the `expected` values."""
    matches = [row for row in rows if expected.items() <= row.items()]
    return {key: sum(row[key] for row in matches) for key in TOTALS}


def summarize_funnels(
    funnels: list[Funnel], *, member: Member, stage_totals: list[Any] | None = None
) -> list[dict[str, Any]]:
    """Return the data of `FunnelSerializer` for each funnel, in a fixed number of queries."""
    prefetch_related_objects(funnels, "stages", "default_owner")
    opportunities = Opportunity.objects.filter_by_access(member).filter(funnel__in=funnels)
    if stage_totals is None:
        stage_totals = total_by_stage(opportunities.filter_open())
    submissions = opportunities.filter_submitted_this_month(member.workspace)
    submission_counts = dict(submissions.values_list("funnel_id").annotate(count=Count("*")))
    return [
        {
            "funnel": funnel,
            "open_totals": add_totals(
                stage_totals, funnel_id=funnel.id, status=Opportunity.Status.OPEN
            ),
            "form_leads_this_month": submission_counts.get(funnel.id, 0),
        }
        for funnel in funnels
    ]


def build_board(
    funnel: Funnel, *, member: Member, status: str, limit: int = BOARD_PAGE_SIZE
) -> dict[str, Any]:
    """Return the data of `FunnelBoardSerializer`: each stage's opportunities with `status`."""
    opportunities = Opportunity.objects.filter_by_access(member)
    # Naming every status lets the query use the covering index.
    in_funnel = opportunities.filter(funnel=funnel, status__in=Opportunity.Status.values)
    rows = total_by_stage(in_funnel)
    [summary] = summarize_funnels([funnel], member=member, stage_totals=rows)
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
                "totals": add_totals(rows, stage_id=stage.id, status=status),
                "opportunities": page,
                "next_cursor": next_cursor,
            }
        )
    status_totals = {value: add_totals(rows, status=value) for value in Opportunity.Status.values}
    return {"funnel": summary, "status_totals": status_totals, "stages": stages}
