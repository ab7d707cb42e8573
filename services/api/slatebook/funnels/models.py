import secrets
from typing import Self, TypeVar

from django.conf import settings
from django.db import models
from django.db.models.functions import Coalesce
from django.utils import timezone

from slatebook.contacts.models import Contact, match_visible_contact_for_page
from slatebook.contacts.records import ContactRecord, match_visible_record
from slatebook.core.models import BINARY_COLLATION
from slatebook.funnels.periods import get_month_bounds
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace, WorkspaceModel

ModelT = TypeVar("ModelT", bound=models.Model)

MAX_NOTES_LENGTH = 5000
# Aggregates over opportunities, for `aggregate` and `annotate`.
TOTALS = {"count": models.Count("*"), "total_minor": Coalesce(models.Sum("value_minor"), 0)}
TOTAL_INDEX_FIELDS = ["status", "funnel", "stage", "is_contact_live", "value_minor"]


def generate_form_slug() -> str:
    return secrets.token_hex(8)


class FunnelQuerySet(models.QuerySet[ModelT]):
    """Funnels or stages."""

    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.FUNNELS):
            return self.none()
        return self.filter(workspace_id=member.workspace_id)


class Funnel(WorkspaceModel):
    name = models.CharField(max_length=100)
    form_slug = models.CharField(
        max_length=32, unique=True, default=generate_form_slug, editable=False
    )
    # The owner of each contact that the lead form creates.
    default_owner = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    objects = FunnelQuerySet["Funnel"].as_manager()

    class Meta:
        indexes = [models.Index(fields=["workspace", "created_at", "id"])]

    def get_form_url(self) -> str:
        return f"{settings.PUBLIC_URL}/f/{self.form_slug}"


class Stage(WorkspaceModel):
    funnel = models.ForeignKey(Funnel, models.CASCADE, related_name="stages")
    name = models.CharField(max_length=100)
    # The zero-based index within the funnel, without gaps.
    order = models.PositiveSmallIntegerField(editable=False)

    objects = FunnelQuerySet["Stage"].as_manager()

    class Meta:
        ordering = ["order"]


class OpportunityQuerySet(models.QuerySet["Opportunity"]):
    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.FUNNELS):
            return self.none()
        return self.filter(match_visible_record(member), workspace_id=member.workspace_id)

    def filter_page_by_access(self, member: Member) -> Self:
        """Keep the rows of `filter_by_access`, with a query plan for a sorted page."""
        if not member.has_access(Access.FUNNELS):
            return self.none()
        return self.filter(match_visible_contact_for_page(member), workspace_id=member.workspace_id)

    def select_display_fields(self) -> Self:
        # Joined, the small tables lead the query plan and a page sorts every opportunity.
        return self.select_related("contact").prefetch_related("funnel", "stage")

    def order_by_newest(self) -> Self:
        return self.order_by("-created_at", "-id")

    def filter_open(self) -> Self:
        return self.filter(status=Opportunity.Status.OPEN)

    def filter_won_this_month(self, workspace: Workspace) -> Self:
        start, end = get_month_bounds(workspace)
        return self.filter(status=Opportunity.Status.WON, updated_at__gte=start, updated_at__lt=end)

    def filter_submitted_this_month(self, workspace: Workspace) -> Self:
        start, end = get_month_bounds(workspace)
        return self.filter(
            source=Opportunity.Source.FORM, created_at__gte=start, created_at__lt=end
        )


class Opportunity(ContactRecord):
    class Status(models.TextChoices):
        OPEN = "open"
        WON = "won"
        LOST = "lost"

    class Source(models.TextChoices):
        MANUAL = "manual"
        FORM = "form"

    funnel = models.ForeignKey(Funnel, models.CASCADE, related_name="opportunities")
    stage = models.ForeignKey(Stage, models.RESTRICT, related_name="opportunities")
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="opportunities")
    value_minor = models.BigIntegerField(default=0)
    status = models.CharField(max_length=10, choices=Status, default=Status.OPEN, editable=False)
    source = models.CharField(max_length=10, choices=Source, default=Source.MANUAL, editable=False)
    event_date = models.DateField(null=True)
    notes = models.TextField(blank=True, max_length=MAX_NOTES_LENGTH)
    # The hash of the lead form's values, by which a repeated submission is recognised.
    submission_hash = models.CharField(
        max_length=64, blank=True, editable=False, db_collation=BINARY_COLLATION
    )
    stage_entered_at = models.DateTimeField(default=timezone.now, editable=False)
    # For a won or lost opportunity, the time at which it was closed.
    updated_at = models.DateTimeField(auto_now=True)

    objects = OpportunityQuerySet.as_manager()

    class Meta:
        indexes = [
            # Pages.
            models.Index(fields=["workspace", "created_at", "id"]),
            models.Index(fields=["workspace", "status", "created_at", "id"]),
            models.Index(fields=["funnel", "status", "created_at", "id"]),
            models.Index(fields=["stage", "status", "created_at", "id"]),
            # Totals.
            models.Index(fields=["workspace", *TOTAL_INDEX_FIELDS]),
            models.Index(fields=["contact_owner", "workspace", *TOTAL_INDEX_FIELDS]),
            models.Index(fields=["workspace", "status", "updated_at"]),
            models.Index(fields=["workspace", "source", "created_at"]),
        ]
