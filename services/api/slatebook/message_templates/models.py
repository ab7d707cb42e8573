from typing import Any, Self

from django.db import models

from slatebook.media.models import MediaAsset
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel

MAX_NAME_LENGTH = 100


class TemplateQuerySet(models.QuerySet["Template"]):
    def filter_by_access(self, member: Member) -> Self:
        if not member.has_access(Access.TEMPLATES):
            return self.none()
        return self.filter(workspace_id=member.workspace_id)

    def filter_by_search(self, text: str) -> Self:
        """Keep templates whose name or body contains `text`, ignoring case and accents."""
        return self.filter(models.Q(name__icontains=text) | models.Q(body__icontains=text))


class Template(WorkspaceModel):
    class Channel(models.TextChoices):
        CHAT = "chat"
        SMS = "sms"
        EMAIL = "email"

    class Approval(models.TextChoices):
        PENDING = "pending"
        APPROVED = "approved"
        REJECTED = "rejected"

    channel = models.CharField(max_length=10, choices=Channel)
    name = models.CharField(max_length=MAX_NAME_LENGTH)
    body = models.TextField(max_length=10_000)
    media_asset = models.ForeignKey(MediaAsset, models.RESTRICT, null=True, related_name="+")
    approval = models.CharField(max_length=10, choices=Approval, default=Approval.PENDING)
    rejection_reason = models.CharField(max_length=500, blank=True)
    # Identifies the approved content. Null unless the template is approved.
    provider_template_id = models.CharField(max_length=40, null=True)  # noqa: DJ001
    updated_at = models.DateTimeField(auto_now=True)

    objects = TemplateQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["workspace", "name", "id"])]


def list_template_asset_ids(member: Member | None) -> models.QuerySet[Any, Any]:
    templates = Template.objects.filter_by_access(member) if member else Template.objects.all()
    return templates.values("media_asset_id")
