from datetime import date
from typing import Self

from django.db import models

from slatebook.contacts.models import Contact, match_visible_contact
from slatebook.core.models import BINARY_COLLATION
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel


class ProjectQuerySet(models.QuerySet["Project"]):
    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.PROJECTS):
            return self.none()
        projects = self.filter(workspace_id=member.workspace_id, contact__deleted_at=None)
        if member.has_access(Access.ALL_CONTACTS):
            return projects
        assignments = Project.assignees.through.objects.filter(member_id=member.id)
        return projects.filter(
            match_visible_contact(member, prefix="contact__")
            | models.Q(id__in=assignments.values("project_id"))
        )

    def filter_overdue(self, today: date) -> Self:
        return self.filter(due_date__lt=today).exclude(
            status__in=[Project.Status.DELIVERED, Project.Status.ARCHIVED]
        )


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
    title = models.CharField(max_length=200)
    type = models.CharField(max_length=20, choices=Type, default=Type.OTHER)
    status = models.CharField(max_length=20, choices=Status, default=Status.INQUIRY)
    # A fractional index: the card's order within its status column.
    position = models.CharField(max_length=255, db_collation=BINARY_COLLATION, editable=False)
    shoot_date = models.DateField(null=True)
    due_date = models.DateField(null=True)
    value_minor = models.BigIntegerField(default=0)
    assignees = models.ManyToManyField(Member, related_name="+")
    notes = models.TextField(blank=True, max_length=10_000)
    updated_at = models.DateTimeField(auto_now=True)

    objects = ProjectQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["workspace", "status", "position", "id"])]
