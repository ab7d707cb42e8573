from typing import Self

from django.db import models

from slatebook.contacts.models.contacts import Contact
from slatebook.workspaces.models import Member, WorkspaceModel


class CustomFieldQuerySet(models.QuerySet["CustomField"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(workspace_id=member.workspace_id)


class CustomField(WorkspaceModel):
    class Kind(models.TextChoices):
        TEXT = "text"
        NUMBER = "number"
        DATE = "date"
        SELECT = "select"
        VIDEO = "video"

    label = models.CharField(max_length=60)
    kind = models.CharField(max_length=10, choices=Kind)
    options = models.JSONField(default=list)
    required = models.BooleanField(default=False)
    position = models.PositiveIntegerField(default=0, editable=False)

    objects = CustomFieldQuerySet.as_manager()

    class Meta:
        ordering = ["position", "id"]
        constraints = [
            models.UniqueConstraint(fields=["workspace", "label"], name="unique_custom_field_label")
        ]


class ContactVideo(models.Model):
    """The index of the video values in `Contact.custom_values`. It decides who sees an asset."""

    contact = models.ForeignKey(Contact, models.CASCADE, related_name="videos")
    field = models.ForeignKey(CustomField, models.CASCADE, related_name="+")
    asset = models.ForeignKey("media.MediaAsset", models.RESTRICT, related_name="+")
