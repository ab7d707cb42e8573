from datetime import date
from typing import Any, Self

from django.db import models
from django.db.models.functions import Coalesce

from slatebook.contacts.models import Contact
from slatebook.contacts.records import ContactRecord, match_visible_record
from slatebook.contacts.search import MAX_TERM_COUNT, MAX_TOKEN_LENGTH, split_words
from slatebook.core.conditions import match_per_row, match_search_term
from slatebook.core.models import BaseModel
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace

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


def match_visible_project(member: Member, *, is_assigned: models.Q) -> models.Q:
    if not member.has_access(Access.PROJECTS):
        return models.Q(pk__in=[])
    if member.has_access(Access.ALL_CONTACTS):
        return match_visible_record(member)
    return match_visible_record(member) | (is_assigned & models.Q(is_contact_live=True))


def list_assigned_project_ids(member: Member) -> models.QuerySet[Any, Any]:
    return ProjectAssignment.objects.filter(member_id=member.id).values("project_id")


class ProjectQuerySet(models.QuerySet["Project"]):
    def filter_by_access(self, member: Member) -> Self:
        is_assigned = models.Q(id__in=list_assigned_project_ids(member))
        is_visible = match_visible_project(member, is_assigned=is_assigned)
        return self.filter(is_visible, workspace_id=member.workspace_id)

    def filter_page_by_access(self, member: Member) -> Self:
        """Keep the rows of `filter_by_access`, with a query plan for a sorted page."""
        assignment = list_assigned_project_ids(member).filter(project_id=models.OuterRef("id"))
        is_visible = match_visible_project(member, is_assigned=models.Q(models.Exists(assignment)))
        return self.filter(match_per_row(is_visible), workspace_id=member.workspace_id)

    def filter_open(self) -> Self:
        return self.exclude(status__in=CLOSED_STATUSES)

    def filter_overdue(self, today: date) -> Self:
        return self.filter(match_overdue(today))

    def filter_by_search(self, text: str, *, member: Member, is_total: bool = False) -> Self:
        """Keep projects that have a search token starting with each word of `text`."""
        tokens = ProjectSearchToken.objects.all()
        if not member.has_access(Access.ALL_CONTACTS):
            project = Project.objects.filter(id=models.OuterRef("project_id"))
            is_contact_visible = models.Exists(project.filter(match_visible_record(member)))
            tokens = tokens.filter(models.Q(is_company=False) | is_contact_visible)
        conditions = [
            match_search_term(
                term,
                tokens=tokens,
                foreign_key="project_id",
                workspace_id=member.workspace_id,
                is_total=is_total,
            )
            for term in split_words(text)[:MAX_TERM_COUNT] or text.split()[:1]
        ]
        return self.filter(*conditions)


class Project(ContactRecord):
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
    assignees = models.ManyToManyField(Member, through="ProjectAssignment", related_name="+")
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
            models.Index(fields=["workspace", "open_due_date", "id"]),
            # Covers the totals of the board.
            models.Index(
                fields=[
                    "workspace",
                    "status",
                    "is_contact_live",
                    "contact_owner",
                    "open_due_date",
                    "value_minor",
                ]
            ),
        ]


class ProjectAssignment(models.Model):
    project = models.ForeignKey(Project, models.CASCADE, related_name="+")
    member = models.ForeignKey(Member, models.CASCADE, related_name="+")

    class Meta:
        db_table = "projects_project_assignees"
        unique_together = [("project", "member")]
        indexes = [
            models.Index(fields=["member", "project"], name="projects_assignment_member_idx")
        ]


class ProjectSearchToken(models.Model):
    """One word of a project's title, or of its client's name or company."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    project = models.ForeignKey(Project, models.CASCADE, related_name="+", db_index=False)
    token = models.CharField(max_length=MAX_TOKEN_LENGTH)
    # The word is only in the company, which an assignee who cannot see the contact may not search.
    is_company = models.BooleanField()

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "token", "project", "is_company"]),
            models.Index(fields=["project", "token", "is_company"]),
        ]


class Deliverable(BaseModel):
    project = models.ForeignKey(Project, models.CASCADE, related_name="deliverables")
    text = models.CharField(max_length=MAX_DELIVERABLE_LENGTH)
    done = models.BooleanField(default=False)
    order = models.PositiveIntegerField()

    class Meta:
        ordering = ["order"]
