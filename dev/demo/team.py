from datetime import timedelta

from django.utils import timezone

from demo.studio import DemoStudio
from slatebook.workspaces.invitations import INVITATION_LIFETIME
from slatebook.workspaces.models import Member


def create_demo_team(studio: DemoStudio) -> None:
    """Add an invitation that was sent two days ago. Signing in with its address offers it."""
    Member.objects.create(
        workspace=studio.workspace,
        email="theo@northlight.example",
        role=Member.Role.MEMBER,
        permissions=["calendar", "contacts.assigned", "projects"],
        timezone=studio.workspace.timezone,
        status=Member.Status.INVITED,
        inviter_name=studio.owner.name,
        invitation_expires_at=timezone.now() - timedelta(days=2) + INVITATION_LIFETIME,
        invitation_email_status=Member.EmailStatus.SENT,
    )
