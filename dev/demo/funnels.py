"""Two funnels with open opportunities, wins in this month and earlier, and one loss."""

from datetime import datetime, timedelta

from django.utils import timezone

from demo.studio import DemoStudio
from slatebook.contacts.models import Activity
from slatebook.funnels.models import Funnel, Opportunity
from slatebook.funnels.opportunities import (
    create_opportunity,
    set_opportunity_status,
    update_opportunity,
)
from slatebook.funnels.periods import get_month_bounds
from slatebook.funnels.services import create_funnel
from slatebook.funnels.submissions import Submission, submit_lead_form
from slatebook.messaging.models import Message

STAGE_NAMES = {
    "Weddings": ["New enquiry", "Call booked", "Proposal sent"],
    "Corporate": ["Brief received", "Discovery call", "Quote sent", "Negotiating"],
}
# Funnel, contact, value in pounds, stage index, status, days since the last change.
OPPORTUNITY_ROWS = [
    ("Weddings", "Rosa", 3200, 0, "open", 0),
    ("Weddings", "Marco", 4200, 0, "open", 1),
    ("Weddings", "Elif", 3900, 1, "open", 3),
    ("Weddings", "Jon", 3400, 1, "open", 5),
    ("Weddings", "Chloe", 5100, 2, "open", 8),
    ("Weddings", "Amara", 4800, 2, "won", 6),
    ("Weddings", "Isla", 3600, 2, "won", 100),
    ("Weddings", "Callum", 2800, 1, "lost", 1),
    ("Corporate", "Aisha", 6400, 0, "open", 5),
    ("Corporate", "Sofia", 3850, 1, "open", 4),
    ("Corporate", "Daniel", 8200, 2, "open", 6),
    ("Corporate", "Felix", 10000, 3, "open", 2),
    ("Corporate", "Priya", 2150, 2, "won", 2),
    ("Corporate", "Yusuf", 5950, 3, "won", 4),
]
# The contacts who used the lead form: days until the event, and the message.
ENQUIRIES = {
    "Rosa": (240, "We’re getting married at Elmore Court, with about 90 guests. Are you free?"),
    "Elif": (180, "Amara recommended you. We’d love a highlight film and the speeches in full."),
    "Aisha": (45, "We need three short patient stories for our new website."),
}


def create_demo_funnels(studio: DemoStudio) -> None:
    funnels = {
        name: create_funnel(actor=studio.owner, name=name, stage_names=stage_names)
        for name, stage_names in STAGE_NAMES.items()
    }
    month_start, _ = get_month_bounds(studio.workspace)
    for funnel_name, contact_name, pounds, stage_index, status, age_days in OPPORTUNITY_ROWS:
        funnel = funnels[funnel_name]
        opportunity = open_opportunity(studio, funnel, contact_name)
        stage = funnel.stages.get(order=stage_index)
        update_opportunity(
            opportunity=opportunity, actor=studio.owner, stage=stage, value_minor=pounds * 100
        )
        set_opportunity_status(
            opportunity=opportunity, actor=studio.owner, status=Opportunity.Status(status)
        )
        changed_at = timezone.now() - timedelta(days=age_days, hours=2)
        if stage_index == 0:
            changed_at = opportunity.contact.created_at
        elif status == "won" and age_days < 7:
            # Recently won rows stay in this month when the demo is loaded on its first days.
            changed_at = max(changed_at, month_start)
        backdate_opportunity(opportunity, changed_at=changed_at, has_moved=stage_index > 0)


def open_opportunity(studio: DemoStudio, funnel: Funnel, contact_name: str) -> Opportunity:
    contact = studio.contacts[contact_name]
    if contact_name not in ENQUIRIES:
        return create_opportunity(funnel=funnel, contact=contact)
    days_until_event, message = ENQUIRIES[contact_name]
    submission = Submission(
        name=contact.full_name,
        email=contact.email,
        phone=contact.phone,
        event_date=studio.workspace.get_today() + timedelta(days=days_until_event),
        message=message,
    )
    return submit_lead_form(funnel=funnel, submission=submission)


def backdate_opportunity(
    opportunity: Opportunity, *, changed_at: datetime, has_moved: bool
) -> None:
    created_at = opportunity.contact.created_at
    Opportunity.objects.filter(id=opportunity.id).update(
        created_at=created_at,
        stage_entered_at=changed_at if has_moved else created_at,
        updated_at=changed_at,
    )
    times_by_kind = {
        Activity.Kind.FORM_SUBMISSION: created_at,
        Activity.Kind.STAGE_CHANGE: changed_at - timedelta(minutes=1),
        Activity.Kind.STATUS_CHANGE: changed_at,
    }
    for kind, time in times_by_kind.items():
        Activity.objects.filter(subject_id=opportunity.id, kind=kind).update(created_at=time)
        Message.objects.filter(activity__subject_id=opportunity.id, activity__kind=kind).update(
            created_at=time
        )
