"""Maintains the search tokens of projects."""

from collections.abc import Sequence
from uuid import UUID

from slatebook.contacts.models import Contact
from slatebook.contacts.search import build_search_tokens
from slatebook.projects.models import Project, ProjectSearchToken


def build_token_rows(project: Project, contact: Contact) -> list[ProjectSearchToken]:
    name_tokens = build_search_tokens(texts=[project.title, contact.full_name], phone="")
    company_tokens = build_search_tokens(texts=[contact.company], phone="")
    return [
        ProjectSearchToken(
            workspace_id=project.workspace_id,
            project_id=project.id,
            token=token,
            is_company=token not in name_tokens,
        )
        for token in name_tokens | company_tokens
    ]


def update_search_tokens(project_ids: Sequence[UUID]) -> None:
    """Lock the projects with their contacts, and write only the tokens that differ."""
    projects = Project.objects.filter(id__in=project_ids).select_related("contact")
    missing_rows = {
        (row.project_id, row.token, row.is_company): row
        for project in projects.select_for_update()
        for row in build_token_rows(project, project.contact)
    }
    stale_ids = []
    for row in ProjectSearchToken.objects.filter(project_id__in=project_ids):
        if missing_rows.pop((row.project_id, row.token, row.is_company), None) is None:
            stale_ids.append(row.id)
    ProjectSearchToken.objects.filter(id__in=stale_ids).delete()
    ProjectSearchToken.objects.bulk_create(missing_rows.values())
