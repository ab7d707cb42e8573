"""Turns the lead form's values into a contact, an opportunity and an activity."""

from dataclasses import astuple, dataclass
from datetime import date, timedelta

from django.db import transaction
from django.utils import timezone

from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.services import create_contact, find_contact_by_address
from slatebook.core.tokens import hash_token
from slatebook.funnels.models import Funnel, Opportunity
from slatebook.funnels.opportunities import create_opportunity, record_opportunity_activity
from slatebook.funnels.services import lock_funnel
from slatebook.funnels.signals import form_submitted
from slatebook.workspaces.locking import retry_on_deadlock

SUBMISSION_WINDOW = timedelta(hours=1)
MAX_SUBMISSIONS_PER_WINDOW = 300


class SubmissionLimitError(Exception):
    """The funnel had MAX_SUBMISSIONS_PER_WINDOW submissions within SUBMISSION_WINDOW."""


@dataclass(frozen=True, kw_only=True)
class Submission:
    """Validated form values: `email` is lowercase and `phone` is in E.164."""

    name: str
    email: str = ""
    phone: str = ""
    event_date: date | None = None
    message: str = ""

    def compute_hash(self) -> str:
        return hash_token(repr(astuple(self)))

    def format_activity_body(self) -> str:
        values = {
            "Name": self.name,
            "E-mail": self.email,
            "Phone": self.phone,
            "Event date": self.event_date and f"{self.event_date.day} {self.event_date:%B %Y}",
        }
        details = "\n".join(f"{label}: {value}" for label, value in values.items() if value)
        return f"{self.message}\n\n{details}".strip()


@retry_on_deadlock
@transaction.atomic
def submit_lead_form(*, funnel: Funnel, submission: Submission) -> Opportunity:
    """Open an opportunity. The same values within SUBMISSION_WINDOW return the first one."""
    funnel = lock_funnel(funnel.id)
    recent_submissions = Opportunity.objects.filter(
        workspace_id=funnel.workspace_id,
        funnel=funnel,
        source=Opportunity.Source.FORM,
        created_at__gt=timezone.now() - SUBMISSION_WINDOW,
    )
    submission_hash = submission.compute_hash()
    duplicates = recent_submissions.filter(
        submission_hash=submission_hash, contact__deleted_at=None
    )
    if duplicate := duplicates.first():
        return duplicate
    if recent_submissions.count() >= MAX_SUBMISSIONS_PER_WINDOW:
        raise SubmissionLimitError

    known_contact = find_contact_by_address(
        workspace=funnel.workspace, email=submission.email, phone=submission.phone
    )
    contact = known_contact or create_form_contact(funnel, submission)
    opportunity = create_opportunity(
        funnel=funnel,
        contact=contact,
        source=Opportunity.Source.FORM,
        event_date=submission.event_date,
        notes=submission.message,
        submission_hash=submission_hash,
    )
    record_opportunity_activity(
        opportunity,
        kind=Activity.Kind.FORM_SUBMISSION,
        actor=None,
        body=submission.format_activity_body(),
    )
    form_submitted.send(
        Opportunity, contact=contact, opportunity=opportunity, is_new_contact=known_contact is None
    )
    return opportunity


def create_form_contact(funnel: Funnel, submission: Submission) -> Contact:
    first_name, _, last_name = submission.name.partition(" ")
    return create_contact(
        workspace=funnel.workspace,
        actor=None,
        first_name=first_name,
        last_name=last_name,
        email=submission.email,
        phone=submission.phone,
        source=Contact.Source.FORM,
        owner=funnel.default_owner,
    )
