"""The dashboard's figures. Each uses the queryset method of the list that its card opens."""

from datetime import timedelta
from typing import Any

from django.db.models import Count, Q
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.funnels.models import TOTALS, Opportunity
from slatebook.funnels.periods import get_day_bounds, get_day_start
from slatebook.messaging.models import Conversation
from slatebook.messaging.previews import load_conversation_rows
from slatebook.projects.board import list_cards, total_by_status
from slatebook.projects.cards import build_cards
from slatebook.scheduling.entries import build_entries, select_entry_rows
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

CHART_WEEK_COUNT = 8
MAX_PREVIEW_ROWS = 5
MAX_APPOINTMENT_ROWS = 20


def build_dashboard(member: Member) -> dict[str, Any]:
    """Return the data of `DashboardSerializer`."""
    return {
        "today": member.workspace.get_today(),
        **get_lead_metrics(member),
        **get_opportunity_metrics(member),
        **get_project_metrics(member),
        **get_appointment_metrics(member),
        **get_conversation_metrics(member),
    }


def get_lead_metrics(member: Member) -> dict[str, Any]:
    contacts = Contact.objects.filter_by_access(member)
    can_see_contacts = member.has_access(Access.CONTACTS)
    return {
        "has_contacts": contacts.exists(),
        "new_leads_week": contacts.filter_new_leads(7).count(),
        "new_leads_month": contacts.filter_new_leads(30).count(),
        "leads_per_week": count_leads_per_week(member) if can_see_contacts else [],
    }


def count_leads_per_week(member: Member) -> list[dict[str, Any]]:
    """Count new leads by week, oldest first. Weeks start on Monday in the workspace timezone."""
    workspace, week = member.workspace, timedelta(weeks=1)
    today = workspace.get_today()
    this_monday = today - timedelta(days=today.weekday())
    mondays = [this_monday - week * offset for offset in reversed(range(CHART_WEEK_COUNT))]
    aggregates = {
        monday.isoformat(): Count(
            "id",
            filter=Q(
                created_at__gte=get_day_start(workspace, monday),
                created_at__lt=get_day_start(workspace, monday + week),
            ),
        )
        for monday in mondays
    }
    # One extra day covers a daylight-saving change within the chart's range.
    leads = Contact.objects.filter_by_access(member).filter_new_leads(CHART_WEEK_COUNT * 7 + 1)
    counts = leads.aggregate(**aggregates)
    return [{"week_start": monday, "count": counts[monday.isoformat()]} for monday in mondays]


def get_opportunity_metrics(member: Member) -> dict[str, Any]:
    opportunities = Opportunity.objects.filter_by_access(member)
    open_totals = opportunities.filter_open().aggregate(**TOTALS)
    won_totals = opportunities.filter_won_this_month(member.workspace).aggregate(**TOTALS)
    metrics = {
        "open_count": open_totals["count"],
        "open_value_minor": open_totals["total_minor"],
        "won_this_month_count": won_totals["count"],
        "won_this_month_minor": won_totals["total_minor"],
    }
    return metrics if member.has_access(Access.FUNNELS) else dict.fromkeys(metrics)


def get_project_metrics(member: Member) -> dict[str, Any]:
    totals = total_by_status(member)
    overdue_count = sum(row["overdue_count"] for row in totals.values())
    overdue_rows = list_cards(member, overdue=True, ordering="dueDate")[:MAX_PREVIEW_ROWS]
    return {
        "projects_by_status": {status: row["count"] for status, row in totals.items()},
        "overdue_project_count": overdue_count if member.has_access(Access.PROJECTS) else None,
        "overdue_projects": build_cards(list(overdue_rows), today=member.workspace.get_today()),
    }


def get_appointment_metrics(member: Member) -> dict[str, Any]:
    start, end = get_day_bounds(member.workspace)
    visible = Appointment.objects.filter_by_access(member).exclude_cancelled()
    appointments = visible.filter_overlapping(start, end).order_by("start_utc", "id")
    rows = list(select_entry_rows(appointments, member=member))
    now = timezone.now()
    return {
        "today_start_utc": start,
        "today_end_utc": end,
        "appointments_today": len(rows) if member.has_access(Access.CALENDAR) else None,
        "next_appointment_start_utc": next(
            (row.start_utc for row in rows if row.start_utc >= now), None
        ),
        "today_appointments": build_entries(rows[:MAX_APPOINTMENT_ROWS]),
    }


def get_conversation_metrics(member: Member) -> dict[str, Any]:
    conversations = Conversation.objects.filter_page_by_access(member).filter_awaiting_reply()
    newest = conversations.select_related("contact").order_by("-last_message_at", "-id")
    rows = load_conversation_rows(list(newest[:MAX_PREVIEW_ROWS]), member=member)
    can_see_conversations = member.has_access(Access.CONVERSATIONS)
    return {
        "awaiting_reply_count": conversations.count() if can_see_conversations else None,
        "awaiting_reply_conversations": rows,
    }
