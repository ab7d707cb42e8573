from datetime import datetime, timedelta
from typing import Self
from uuid import UUID

from django.db import models
from django.utils import timezone as django_timezone

from slatebook.contacts.models import Contact, match_visible_contact
from slatebook.core.conditions import match_per_row
from slatebook.projects.models import Project
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

# These two limits bound the index range that an overlap query scans.
MAX_DURATION = timedelta(days=31)
MAX_BUFFER = timedelta(days=1)


class CatalogQuerySet(models.QuerySet["CatalogItem"]):
    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.CATALOG):
            return self.none()
        return self.filter(workspace_id=member.workspace_id)


class CatalogItem(WorkspaceModel):
    """A service or a resource. An archived one stays on its appointments and takes no new ones."""

    name = models.CharField(max_length=100)
    is_archived = models.BooleanField(default=False)

    objects = CatalogQuerySet.as_manager()

    class Meta:
        abstract = True


class Resource(CatalogItem):
    class Kind(models.TextChoices):
        ROOM = "room"
        CAMERA = "camera"
        DRONE = "drone"
        OTHER = "other"

    kind = models.CharField(max_length=10, choices=Kind, default=Kind.OTHER)

    class Meta:
        indexes = [models.Index(fields=["workspace", "created_at", "id"])]


class Service(CatalogItem):
    duration_min = models.PositiveIntegerField()
    buffer_min = models.PositiveIntegerField(default=0)
    required_members = models.PositiveSmallIntegerField(default=1)
    # The app takes this index modulo the length of its palette.
    color_index = models.PositiveSmallIntegerField(default=0)
    resources = models.ManyToManyField(Resource, related_name="services")

    class Meta:
        indexes = [models.Index(fields=["workspace", "created_at", "id"])]


def match_booked_member(member_id: UUID) -> models.Q:
    bookings = Appointment.members.through.objects.filter(appointment_id=models.OuterRef("id"))
    return match_per_row(models.Exists(bookings.filter(member_id=member_id)))


def match_booked_resource(resource_id: UUID) -> models.Q:
    bookings = Appointment.resources.through.objects.filter(appointment_id=models.OuterRef("id"))
    return match_per_row(models.Exists(bookings.filter(resource_id=resource_id)))


def match_visible_appointment(member: Member) -> models.Q:
    """Return the condition for an appointment that `member` sees in full, not just as busy."""
    is_visible = match_visible_contact(member, prefix="contact__")
    if not member.has_access(Access.ALL_CONTACTS):
        is_visible |= match_booked_member(member.id) & models.Q(contact__deleted_at=None)
    return match_per_row(is_visible)


class AppointmentQuerySet(models.QuerySet["Appointment"]):
    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.CALENDAR):
            return self.none()
        return self.filter(match_visible_appointment(member), workspace_id=member.workspace_id)

    def filter_by_access_or_busy(self, member: Member) -> Self:
        """Add the appointments that show only as busy. `is_visible` is false on those."""
        if not member.has_access(Access.CALENDAR):
            return self.none()
        is_visible = match_visible_appointment(member)
        return self.filter(
            is_visible | ~models.Q(status=Appointment.Status.CANCELLED),
            workspace_id=member.workspace_id,
        ).annotate(is_visible=models.Case(models.When(is_visible, then=True), default=False))

    def filter_ending_after(self, start: datetime) -> Self:
        return self.filter(start_utc__gt=start - MAX_DURATION, end_utc__gt=start)

    def filter_overlapping(self, start: datetime, end: datetime) -> Self:
        """Keep appointments of any status that intersect the half-open interval [start, end)."""
        return self.filter_ending_after(start).filter(start_utc__lt=end)

    def filter_future(self) -> Self:
        return self.filter(start_utc__gt=django_timezone.now())

    def exclude_cancelled(self) -> Self:
        return self.exclude(status=Appointment.Status.CANCELLED)


class Appointment(WorkspaceModel):
    class Status(models.TextChoices):
        SCHEDULED = "scheduled"
        CONFIRMED = "confirmed"
        CANCELLED = "cancelled"
        DONE = "done"
        NO_SHOW = "no_show"

    service = models.ForeignKey(Service, models.RESTRICT, related_name="appointments")
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="appointments")
    project = models.ForeignKey(Project, models.SET_NULL, null=True, related_name="appointments")
    start_utc = models.DateTimeField()
    end_utc = models.DateTimeField()
    timezone = models.CharField(max_length=64)
    # Copied from the service, so that editing the service cannot make two appointments clash.
    buffer_min = models.PositiveIntegerField(default=0)
    members = models.ManyToManyField(Member, related_name="+")
    resources = models.ManyToManyField(Resource, related_name="appointments")
    status = models.CharField(max_length=10, choices=Status, default=Status.SCHEDULED)
    # Set while the appointment is cancelled because its contact is deleted.
    status_before_deletion = models.CharField(max_length=10, choices=Status, blank=True)
    address = models.CharField(max_length=300, blank=True)
    notes = models.TextField(max_length=10_000, blank=True)
    # The iCalendar SEQUENCE. It rises with each change that the contact's calendar shows.
    sequence = models.PositiveIntegerField(default=0)
    # Whether an e-mail about this appointment was ever queued.
    is_contact_notified = models.BooleanField(default=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects = AppointmentQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "start_utc", "id", "end_utc"]),
            models.Index(fields=["contact", "start_utc", "id"]),
        ]

    @property
    def is_cancelled(self) -> bool:
        return self.status == Appointment.Status.CANCELLED


class PendingEmail(models.Model):
    """An e-mail about an appointment that the SMTP server has not accepted yet."""

    appointment = models.ForeignKey(Appointment, models.CASCADE, related_name="pending_emails")
    sender = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    # The appointment's `sequence` when the e-mail was queued.
    sequence = models.PositiveIntegerField()
    is_update = models.BooleanField(default=False)
    due_at = models.DateTimeField(db_index=True)
    attempt_count = models.PositiveIntegerField(default=0)
