from typing import NamedTuple, Self
from uuid import UUID

from django.db import models

from slatebook.contacts.models import Contact, match_visible_contact
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

MAX_BODY_LENGTH = 500


class NotificationQuerySet(models.QuerySet["Notification"]):
    def filter_by_access(self, member: Member) -> Self:
        """Keep the notifications of `member` whose record they may see now."""
        contact_kinds = [
            kind for kind, access in CONTACT_KIND_ACCESS.items() if member.has_access(access)
        ]
        is_visible = match_visible_contact(member, prefix="contact__") & models.Q(
            kind__in=contact_kinds
        )
        appointments = Appointment.objects.filter_by_access(member)
        has_visible_appointment = models.Exists(
            appointments.filter(id=models.OuterRef("appointment_id"))
        )
        return self.filter(is_visible | has_visible_appointment, member=member)

    def filter_unread(self) -> Self:
        return self.filter(read_at=None)


class Notification(WorkspaceModel):
    class Kind(models.TextChoices):
        NEW_LEAD = "new_lead"
        FORM_SUBMISSION = "form_submission"
        NEW_MESSAGE = "new_message"
        BOOKING = "booking"
        WORKFLOW = "workflow"

    class RecordType(models.TextChoices):
        CONTACT = "contact"
        CONVERSATION = "conversation"
        APPOINTMENT = "appointment"

    member = models.ForeignKey(Member, models.CASCADE, related_name="+")
    kind = models.CharField(max_length=20, choices=Kind)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+")
    conversation_id = models.UUIDField(null=True)
    appointment = models.ForeignKey(Appointment, models.CASCADE, null=True, related_name="+")
    # The workflow's or the service's name at the time.
    subject_name = models.CharField(max_length=100, blank=True)
    # The start of the latest message, or the workflow step's note.
    body = models.CharField(max_length=MAX_BODY_LENGTH, blank=True)
    # The number of merged events. `created_at` is the time of the latest.
    event_count = models.PositiveIntegerField(default=1)
    # False when the member chose e-mail only.
    is_in_app = models.BooleanField()
    read_at = models.DateTimeField(null=True)
    # Null unless an e-mail is pending.
    email_due_at = models.DateTimeField(null=True, db_index=True)
    emailed_at = models.DateTimeField(null=True)

    objects = NotificationQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["member", "is_in_app", "created_at", "id"]),
            models.Index(fields=["member", "read_at"]),
            models.Index(fields=["member", "emailed_at"]),
            models.Index(fields=["created_at"]),
        ]

    @property
    def record_type(self) -> RecordType:
        if self.appointment_id:
            return Notification.RecordType.APPOINTMENT
        if self.conversation_id:
            return Notification.RecordType.CONVERSATION
        return Notification.RecordType.CONTACT

    @property
    def record_id(self) -> UUID:
        return self.appointment_id or self.conversation_id or self.contact_id


# The access that each kind needs beyond seeing the contact. A booking follows its appointment.
CONTACT_KIND_ACCESS = {
    Notification.Kind.NEW_LEAD: Access.CONTACTS,
    Notification.Kind.FORM_SUBMISSION: Access.CONTACTS,
    Notification.Kind.NEW_MESSAGE: Access.CONVERSATIONS,
    Notification.Kind.WORKFLOW: Access.CONTACTS,
}


class Channels(NamedTuple):
    in_app: bool
    email: bool


class NotificationPreferences(models.Model):
    """A member's choices. A member without a row has the defaults."""

    member = models.OneToOneField(Member, models.CASCADE, primary_key=True, related_name="+")
    new_lead_in_app = models.BooleanField(default=True)
    new_lead_email = models.BooleanField(default=True)
    new_message_in_app = models.BooleanField(default=True)
    new_message_email = models.BooleanField(default=True)
    booking_in_app = models.BooleanField(default=True)
    booking_email = models.BooleanField(default=True)

    def get_channels(self, kind: str) -> Channels:
        match kind:
            case Notification.Kind.NEW_LEAD | Notification.Kind.FORM_SUBMISSION:
                return Channels(self.new_lead_in_app, self.new_lead_email)
            case Notification.Kind.NEW_MESSAGE:
                return Channels(self.new_message_in_app, self.new_message_email)
            case Notification.Kind.BOOKING:
                return Channels(self.booking_in_app, self.booking_email)
            case _:
                return Channels(in_app=True, email=True)
