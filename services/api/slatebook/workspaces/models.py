from datetime import date
from typing import Self
from zoneinfo import ZoneInfo

from django.db import models
from django.utils import timezone as django_timezone

from slatebook.accounts.models import User
from slatebook.core.models import BINARY_COLLATION, BaseModel
from slatebook.workspaces.access import GRANTING_PERMISSIONS, Access


class Workspace(BaseModel):
    name = models.CharField(max_length=100)
    timezone = models.CharField(max_length=64)
    currency = models.CharField(max_length=3)
    phone_region = models.CharField(max_length=2)
    # Set when its members lose access. The worker then deletes the row and every record.
    is_pending_deletion = models.BooleanField(default=False, db_index=True)

    def get_today(self) -> date:
        return django_timezone.localdate(timezone=ZoneInfo(self.timezone))


class WorkspaceModel(BaseModel):
    """A record of one workspace. Its queryset must define `filter_by_access(member)`."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+")

    class Meta:
        abstract = True


class MemberQuerySet(models.QuerySet["Member"]):
    def filter_by_access(self, member: "Member") -> Self:
        """Every member sees whoever has joined, since history names them. Owners see invitees."""
        team = self.filter(workspace_id=member.workspace_id)
        if member.has_access(Access.OWNER):
            return team
        return team.exclude(status=Member.Status.INVITED, user=None)

    def filter_active(self) -> Self:
        return self.filter(status=Member.Status.ACTIVE)

    def filter_active_owners(self) -> Self:
        return self.filter_active().filter(role=Member.Role.OWNER)

    def filter_pending_invitations(self) -> Self:
        return self.filter(
            status=Member.Status.INVITED, invitation_expires_at__gt=django_timezone.now()
        )


class Member(WorkspaceModel):
    class Role(models.TextChoices):
        OWNER = "owner"
        MEMBER = "member"

    class Status(models.TextChoices):
        INVITED = "invited"
        ACTIVE = "active"
        REMOVED = "removed"

    class EmailStatus(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        FAILED = "failed"

    user = models.ForeignKey(User, models.SET_NULL, null=True, related_name="memberships")
    name = models.CharField(max_length=100, blank=True)
    email = models.EmailField(db_collation=BINARY_COLLATION, db_index=True)
    role = models.CharField(max_length=10, choices=Role)
    permissions = models.JSONField(default=list)
    timezone = models.CharField(max_length=64)
    status = models.CharField(max_length=10, choices=Status)
    # These three are set only while `status` is invited.
    inviter_name = models.CharField(max_length=254, blank=True)
    invitation_expires_at = models.DateTimeField(null=True)
    invitation_email_status = models.CharField(  # noqa: DJ001
        max_length=10, choices=EmailStatus, null=True, db_index=True
    )

    objects = MemberQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workspace", "email"], name="unique_member_email")
        ]

    @property
    def is_active_owner(self) -> bool:
        return self.status == Member.Status.ACTIVE and self.role == Member.Role.OWNER

    @property
    def is_invitation_expired(self) -> bool:
        expires_at = self.invitation_expires_at
        return expires_at is not None and expires_at <= django_timezone.now()

    def has_access(self, access: Access) -> bool:
        if access is Access.MEMBER or self.role == Member.Role.OWNER:
            return True
        return not GRANTING_PERMISSIONS[access].isdisjoint(self.permissions)


class LockScope(models.TextChoices):
    BOARD = "board"
    CALENDAR = "calendar"
    CUSTOM_FIELDS = "custom_fields"
    IMPORTS = "imports"


class WorkspaceLock(models.Model):
    """The row that every write of one scope locks. See `locking.lock_workspace`."""

    # With a surrogate key, the upsert would also lock the gap before another workspace's row.
    pk = models.CompositePrimaryKey("workspace_id", "scope")
    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    scope = models.CharField(max_length=20, choices=LockScope)
    locked_at = models.DateTimeField(auto_now=True)
