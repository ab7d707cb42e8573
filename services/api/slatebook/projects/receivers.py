from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from slatebook.contacts.models import Contact
from slatebook.projects.models import Project, ProjectAssignment
from slatebook.projects.search import update_search_tokens
from slatebook.projects.services import publish_project_change
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed


@receiver(member_removed)
def reassign_projects(member: Member, successor: Member, **kwargs: Any) -> None:
    projects = list(Project.objects.filter(assignees=member).only("workspace_id"))
    ProjectAssignment.objects.bulk_create(
        [ProjectAssignment(project_id=project.id, member_id=successor.id) for project in projects],
        ignore_conflicts=True,
    )
    ProjectAssignment.objects.filter(member_id=member.id).delete()
    for project in projects:
        publish_project_change(project)


@receiver(post_save, sender=Contact)
def refresh_contact_projects(instance: Contact, created: bool, **kwargs: Any) -> None:
    """Cards show the contact's name, and its owner and `deleted_at` decide who sees them."""
    if not created:
        projects = list(Project.objects.filter(contact=instance).only("workspace_id"))
        update_search_tokens([project.id for project in projects])
        for project in projects:
            publish_project_change(project)
