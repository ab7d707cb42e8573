from datetime import timedelta
from typing import Self

from django.db import models
from django.utils import timezone

from slatebook.contacts.search import MAX_TOKEN_LENGTH, split_search_terms
from slatebook.core.models import BINARY_COLLATION
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace, WorkspaceModel


def match_visible_contact(member: Member, *, prefix: str = "") -> models.Q:
    """Return the condition for a contact that `member` may see, reached through `prefix`."""
    is_live = models.Q(**{f"{prefix}deleted_at": None})
    if member.has_access(Access.ALL_CONTACTS):
        return is_live
    if member.has_access(Access.CONTACTS):
        return is_live & models.Q(**{f"{prefix}owner_id": member.id})
    return models.Q(pk__in=[])


class ContactQuerySet(models.QuerySet["Contact"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(match_visible_contact(member), workspace_id=member.workspace_id)

    def filter_new_leads(self, days: int) -> Self:
        """Keep contacts created as leads in the last `days` days, imports excluded."""
        start = timezone.now() - timedelta(days=days)
        return self.filter(counts_as_new_lead=True, created_at__gte=start)

    def filter_by_search(self, text: str, *, workspace: Workspace) -> Self:
        """Keep contacts that have a search token starting with each term of `text`."""
        contacts = self
        for term in split_search_terms(text):
            tokens = ContactSearchToken.objects.filter(workspace=workspace, token__istartswith=term)
            contacts = contacts.filter(id__in=tokens.values("contact_id"))
        return contacts


class Contact(WorkspaceModel):
    class Type(models.TextChoices):
        LEAD = "lead"
        CLIENT = "client"

    class Source(models.TextChoices):
        MANUAL = "manual"
        FORM = "form"
        IMPORT = "import"
        MESSAGE = "message"

    first_name = models.CharField(max_length=100, blank=True)
    last_name = models.CharField(max_length=100, blank=True)
    # Derived from the two names on save; lists sort by it.
    full_name = models.CharField(max_length=201, editable=False)
    email = models.EmailField(blank=True, db_collation=BINARY_COLLATION)
    phone = models.CharField(max_length=20, blank=True)
    company = models.CharField(max_length=200, blank=True)
    type = models.CharField(max_length=10, choices=Type, default=Type.LEAD)
    source = models.CharField(max_length=10, choices=Source, default=Source.MANUAL)
    tags = models.JSONField(default=list)
    owner = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    # Set once: the contact was created as a lead and not by an import.
    counts_as_new_lead = models.BooleanField(default=False, editable=False)
    updated_at = models.DateTimeField(auto_now=True)
    deleted_at = models.DateTimeField(null=True, editable=False)

    objects = ContactQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "deleted_at", "full_name", "id"]),
            models.Index(fields=["owner", "deleted_at", "full_name", "id"]),
            models.Index(fields=["workspace", "counts_as_new_lead", "created_at"]),
            models.Index(fields=["workspace", "email"]),
            models.Index(fields=["workspace", "phone"]),
        ]


class ContactSearchToken(models.Model):
    """One searchable word of a contact. The column's collation ignores case and accents."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="search_tokens")
    token = models.CharField(max_length=MAX_TOKEN_LENGTH)

    class Meta:
        indexes = [models.Index(fields=["workspace", "token", "contact"])]


# The access that a member needs, beyond seeing the contact, for activities about each subject.
ACTIVITY_SUBJECT_ACCESS = {
    "contact": Access.CONTACTS,
    "project": Access.PROJECTS,
    "opportunity": Access.FUNNELS,
    "appointment": Access.CALENDAR,
}


def list_visible_subjects(member: Member) -> list[str]:
    return [name for name, access in ACTIVITY_SUBJECT_ACCESS.items() if member.has_access(access)]


class ActivityQuerySet(models.QuerySet["Activity"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(
            match_visible_contact(member, prefix="contact__"),
            workspace_id=member.workspace_id,
            subject__in=list_visible_subjects(member),
        )


class Activity(WorkspaceModel):
    class Kind(models.TextChoices):
        CALL = "call"
        NOTE = "note"
        STAGE_CHANGE = "stage_change"
        BOOKING = "booking"
        STATUS_CHANGE = "status_change"
        FORM_SUBMISSION = "form_submission"
        DEVICE_SMS = "device_sms"

    class Subject(models.TextChoices):
        CONTACT = "contact"
        PROJECT = "project"
        OPPORTUNITY = "opportunity"
        APPOINTMENT = "appointment"

    class Outcome(models.TextChoices):
        CONNECTED = "connected"
        NO_ANSWER = "no_answer"
        VOICEMAIL = "voicemail"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="activities")
    kind = models.CharField(max_length=20, choices=Kind)
    actor = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    body = models.TextField(blank=True)
    subject = models.CharField(max_length=20, choices=Subject, default=Subject.CONTACT)
    subject_id = models.UUIDField(null=True, db_index=True)
    # The subject's name at the time: a project's title, or a funnel's or a service's name.
    subject_name = models.CharField(max_length=200, blank=True)
    # Status values for a project or an appointment; stage names or statuses for an opportunity.
    from_value = models.CharField(max_length=100, blank=True)
    to_value = models.CharField(max_length=100, blank=True)
    # The start of the appointment that a booking activity is about.
    scheduled_at = models.DateTimeField(null=True)
    outcome = models.CharField(max_length=10, choices=Outcome, blank=True)
    # Not a foreign key: the call keeps the workflow's name after the workflow is deleted.
    workflow_id = models.UUIDField(null=True)
    workflow_name = models.CharField(max_length=100, blank=True)
    idempotency_key = models.CharField(max_length=64, null=True, db_collation=BINARY_COLLATION)  # noqa: DJ001

    objects = ActivityQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["contact", "created_at", "id"])]
        constraints = [
            models.UniqueConstraint(fields=["actor", "idempotency_key"], name="unique_activity_key")
        ]
