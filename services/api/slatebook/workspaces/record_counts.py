"""Read-only questions about a workspace's records, which belong to the feature apps."""

from slatebook.contacts.models import Contact
from slatebook.funnels.models import Opportunity
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.models import Member, Workspace


def has_stored_amounts(workspace: Workspace) -> bool:
    """Records of deleted contacts count, because restoring the contact shows them again."""
    return (
        Project.objects.filter(workspace=workspace, value_minor__gt=0).exists()
        or Opportunity.objects.filter(workspace=workspace, value_minor__gt=0).exists()
    )


def count_workspace_records(owner: Member) -> dict[str, int]:
    team = Member.objects.filter_active().filter_by_access(owner)
    return {
        "other_member_count": team.exclude(id=owner.id).count(),
        "contact_count": Contact.objects.filter_by_access(owner).count(),
        "project_count": Project.objects.filter_by_access(owner).count(),
    }


def count_member_records(member: Member, *, viewer: Member) -> dict[str, int]:
    appointments = Appointment.objects.filter_by_access(viewer).filter(members=member)
    return {
        "contact_count": Contact.objects.filter_by_access(viewer).filter(owner=member).count(),
        "project_count": Project.objects.filter_by_access(viewer).filter(assignees=member).count(),
        "appointment_count": appointments.filter_future().exclude_cancelled().count(),
    }
