from datetime import date
from typing import Any, Self

from django.db import models
from django.db.models.functions import Coalesce

from slatebook.contacts.models import Contact, match_live_contact, match_visible_contact
from slatebook.contacts.search import MAX_TERM_COUNT
from slatebook.core.conditions import match_per_row
from slatebook.core.models import BaseModel
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

# Below MySQL's max_sort_length of 1,024 bytes, beyond which ORDER BY ignores a key's suffix.
MAX_POSITION_LENGTH = 800
MAX_DELIVERABLE_COUNT = 100
MAX_DELIVERABLE_LENGTH = 200
MAX_TITLE_LENGTH = 200
CLOSED_STATUSES = ["delivered", "archived"]


class AsciiField(models.CharField[str, str]):
    def get_prep_value(self, value: Any) -> Any:
        """Raise ValueError for other text, which MySQL cannot compare with an ASCII column."""
        if isinstance(value, str) and not value.isascii():
            raise ValueError(f"{self.name} must be ASCII.")
        return super().get_prep_value(value)


def match_overdue(today: date) -> models.Q:
    return models.Q(open_due_date__lt=today)


def generate_date_column(expression: models.Expression) -> "models.GeneratedField":
    return models.GeneratedField(
        expression=expression, output_field=models.DateField(), db_persist=True
    )


def compute_days_overdue(due_date: date | None, *, status: str, today: date) -> int:
    if due_date is None or status in CLOSED_STATUSES:
        return 0
    return max((today - due_date).days, 0)


class ProjectQuerySet(models.QuerySet["Project"]):
    def filter_by_access(self, member: Member) -> Self:
        if member.has_access(Access.PROJECTS) and member.has_access(Access.ALL_CONTACTS):
            is_live = match_live_contact(member.workspace_id)
            return self.filter(is_live, workspace_id=member.workspace_id)
        return self.filter_page_by_access(member)

    def filter_page_by_access(self, member: Member) -> Self:
        """Keep the rows of `filter_by_access`, with a query plan for a sorted page."""
        if not member.has_access(Access.PROJECTS):
            return self.none()
        is_visible = match_visible_contact(member, prefix="contact__")
        if not member.has_access(Access.ALL_CONTACTS):
            assignment = Project.assignees.through.objects.filter(
                member_id=member.id, project_id=models.OuterRef("id")
            )
            is_visible |= models.Q(models.Exists(assignment), contact__deleted_at=None)
        return self.filter(match_per_row(is_visible), workspace_id=member.workspace_id)

    def filter_open(self) -> Self:
        return self.exclude(status__in=CLOSED_STATUSES)

    def filter_overdue(self, today: date) -> Self:
        return self.filter(match_overdue(today))

    def filter_by_search(self, text: str, *, member: Member) -> Self:
        """Keep projects with each word of `text` in the title or the client's name or company."""
        is_contact_visible = match_visible_contact(member, prefix="contact__")
        projects = self
        for word in text.split()[:MAX_TERM_COUNT]:
            projects = projects.filter(
                models.Q(title__icontains=word)
                | models.Q(contact__full_name__icontains=word)
                | (is_contact_visible & models.Q(contact__company__icontains=word))
            )
        return projects


class Project(WorkspaceModel):
    class Type(models.TextChoices):
        WEDDING = "wedding"
        CORPORATE = "corporate"
        EVENT = "event"
        COMMERCIAL = "commercial"
        OTHER = "other"

    class Status(models.TextChoices):
        INQUIRY = "inquiry"
        BOOKED = "booked"
        PRE_PRODUCTION = "pre_production"
        SHOOTING = "shooting"
        EDITING = "editing"
        DELIVERED = "delivered"
        ARCHIVED = "archived"

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="projects")
    title = models.CharField(max_length=MAX_TITLE_LENGTH)
    type = models.CharField(max_length=20, choices=Type, default=Type.OTHER)
    status = models.CharField(max_length=20, choices=Status, default=Status.INQUIRY)
    # A fractional index: the card's order within its status column.
    position = AsciiField(max_length=MAX_POSITION_LENGTH, db_collation="ascii_bin", editable=False)
    shoot_date = models.DateField(null=True)
    due_date = models.DateField(null=True)
    # Indexed forms of the two dates. A sort key puts undated projects last.
    shoot_date_sort_key = generate_date_column(Coalesce("shoot_date", models.Value(date.max)))
    due_date_sort_key = generate_date_column(Coalesce("due_date", models.Value(date.max)))
    open_due_date = generate_date_column(
        models.Case(models.When(~models.Q(status__in=CLOSED_STATUSES), then="due_date"))
    )
    value_minor = models.BigIntegerField(default=0)
    assignees = models.ManyToManyField(Member, related_name="+")
    notes = models.TextField(blank=True, max_length=10_000)
    # Derived from the deliverables, so that a card needs no join.
    deliverable_count = models.PositiveSmallIntegerField(default=0, editable=False)
    done_deliverable_count = models.PositiveSmallIntegerField(default=0, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ProjectQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "status", "position", "id"]),
            models.Index(fields=["workspace", "position", "id"]),
            models.Index(fields=["workspace", "shoot_date_sort_key", "id"]),
            models.Index(fields=["workspace", "due_date_sort_key", "id"]),
            models.Index(fields=["workspace", "open_due_date", "id", "contact"]),
            # Covers the totals of the board.
            models.Index(fields=["workspace", "status", "contact", "open_due_date", "value_minor"]),
        ]


class Deliverable(BaseModel):
    project = models.ForeignKey(Project, models.CASCADE, related_name="deliverables")
    text = models.CharField(max_length=MAX_DELIVERABLE_LENGTH)
    done = models.BooleanField(default=False)
    order = models.PositiveIntegerField()

    class Meta:
        ordering = ["order"]
