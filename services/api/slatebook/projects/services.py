from typing import Any

from django.db import transaction
from fractional_indexing import generate_key_between

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity
from slatebook.core.errors import raise_field_error
from slatebook.projects.models import Project
from slatebook.realtime.events import publish_event
from slatebook.workspaces.models import Member


@transaction.atomic
def create_project(
    *, actor: Member, assignees: list[Member] | None = None, **fields: Any
) -> Project:
    project = Project(workspace_id=actor.workspace_id, **fields)
    project.position = compute_position(project, after=None)
    save_project(project)
    project.assignees.set(assignees or [])
    return project


@transaction.atomic
def update_project(
    *, project: Project, actor: Member, assignees: list[Member] | None = None, **changes: Any
) -> Project:
    project = Project.objects.select_for_update().get(id=project.id)
    status = changes.pop("status", project.status)
    for field, value in changes.items():
        setattr(project, field, value)
    save_project(project)
    if assignees is not None:
        project.assignees.set(assignees)
    if status != project.status:
        return move_project(project=project, actor=actor, status=status)
    return project


@transaction.atomic
def move_project(
    *, project: Project, actor: Member, status: str, after: Project | None = None
) -> Project:
    """Put `project` in the `status` column, below `after` or at the top."""
    project = Project.objects.select_for_update().get(id=project.id)
    previous_status, project.status = project.status, status
    project.position = compute_position(project, after=after)
    save_project(project)
    if status != previous_status:
        record_activity(
            contact=project.contact,
            kind=Activity.Kind.STATUS_CHANGE,
            actor=actor,
            subject=Activity.Subject.PROJECT,
            subject_id=project.id,
            subject_name=project.title,
            from_value=previous_status,
            to_value=status,
        )
    return project


def compute_position(project: Project, *, after: Project | None) -> str:
    column = Project.objects.filter(workspace_id=project.workspace_id, status=project.status)
    lower = after.position if after and after.status == project.status else None
    following = column.exclude(id=project.id).filter(position__gt=lower or "")
    upper = following.order_by("position").values_list("position", flat=True).first()
    return str(generate_key_between(lower, upper))


def save_project(project: Project) -> None:
    if project.shoot_date and project.due_date and project.due_date < project.shoot_date:
        raise_field_error(
            "due_date", code="due_before_shoot", message="dueDate must not be before shootDate."
        )
    project.save()
    publish_event("project:changed", workspace_id=project.workspace_id, record_id=project.id)
