from collections.abc import Sequence
from typing import Any

from django.db import transaction
from rest_framework.generics import get_object_or_404

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity
from slatebook.core.errors import raise_field_error
from slatebook.projects.models import MAX_TITLE_LENGTH, Deliverable, Project
from slatebook.projects.positions import allocate_position
from slatebook.projects.search import update_search_tokens
from slatebook.projects.signals import project_contact_changed
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import lock_workspace, retry_on_deadlock
from slatebook.workspaces.models import LockScope, Member

COPY_TITLE_SUFFIX = " (copy)"
COPIED_FIELDS = ["contact", "type", "status", "shoot_date", "due_date", "value_minor", "notes"]


@retry_on_deadlock
@transaction.atomic
def create_project(
    *,
    actor: Member,
    assignees: Sequence[Member] = (),
    deliverables: Sequence[dict[str, Any]] = (),
    after: Project | None = None,
    **fields: Any,
) -> Project:
    """Create a project below `after`, or at the top of its column."""
    lock_workspace(actor.workspace_id, LockScope.BOARD)
    project = Project(workspace_id=actor.workspace_id, **fields)
    project.position = allocate_position(project, after=after)
    items = [
        Deliverable(project=project, order=index, **item) for index, item in enumerate(deliverables)
    ]
    project.deliverable_count = len(items)
    project.done_deliverable_count = sum(item.done for item in items)
    save_project(project)
    update_search_tokens([project.id])
    Deliverable.objects.bulk_create(items)
    project.assignees.set(assignees)
    return project


@retry_on_deadlock
@transaction.atomic
def update_project(
    *, project: Project, actor: Member, assignees: list[Member] | None = None, **changes: Any
) -> Project:
    project = lock_project(project)
    previous_contact_id = project.contact_id
    status = changes.pop("status", project.status)
    for field, value in changes.items():
        setattr(project, field, value)
    save_project(project)
    update_search_tokens([project.id])
    if project.contact_id != previous_contact_id:
        project_contact_changed.send(Project, project=project)
    if assignees is not None:
        project.assignees.set(assignees)
    if status != project.status:
        return move_project(project=project, actor=actor, status=status)
    return project


@retry_on_deadlock
@transaction.atomic
def move_project(
    *, project: Project, actor: Member, status: str, after: Project | None = None
) -> Project:
    """Put `project` in the `status` column, below `after` or at the top."""
    project = lock_project(project)
    previous_status, project.status = project.status, status
    project.position = allocate_position(project, after=after)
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


def duplicate_project(*, project: Project, actor: Member) -> Project:
    """Create a copy directly below `project`, with its deliverables unticked."""
    return create_project(
        actor=actor,
        after=project,
        title=project.title[: MAX_TITLE_LENGTH - len(COPY_TITLE_SUFFIX)] + COPY_TITLE_SUFFIX,
        assignees=list(project.assignees.all()),
        deliverables=[{"text": item.text} for item in project.deliverables.all()],
        **{field: getattr(project, field) for field in COPIED_FIELDS},
    )


@retry_on_deadlock
@transaction.atomic
def delete_project(*, project: Project) -> None:
    project = lock_project(project)
    publish_project_change(project)
    project.delete()


def lock_project(project: Project) -> Project:
    """Lock the board and return the project's current row. Raise 404 if it has been deleted."""
    lock_workspace(project.workspace_id, LockScope.BOARD)
    return get_object_or_404(Project.objects.all(), id=project.id)


def save_project(project: Project) -> None:
    if project.shoot_date and project.due_date and project.due_date < project.shoot_date:
        raise_field_error(
            "due_date", code="due_before_shoot", message="dueDate must not be before shootDate."
        )
    project.save()
    publish_project_change(project)


def publish_project_change(project: Project) -> None:
    publish_event("project:changed", workspace_id=project.workspace_id, record_id=project.id)
