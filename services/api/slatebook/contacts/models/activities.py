from typing import Self

from django.db import models

from slatebook.contacts.models.contacts import Contact, match_visible_contact
from slatebook.core.models import BINARY_COLLATION
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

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
