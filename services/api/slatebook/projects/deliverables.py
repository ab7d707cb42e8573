"""Edits a project's checklist one item at a time. Each function returns the updated project."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import Max
from rest_framework.generics import get_object_or_404

from slatebook.core.errors import raise_field_error
from slatebook.projects.models import MAX_DELIVERABLE_COUNT, Deliverable, Project
from slatebook.projects.services import lock_project, save_project


@transaction.atomic
def add_deliverables(*, project: Project, texts: list[str]) -> Project:
    project = lock_project(project)
    if project.deliverable_count + len(texts) > MAX_DELIVERABLE_COUNT:
        raise_field_error(
            "texts",
            code="too_many_deliverables",
            message=f"A project is limited to {MAX_DELIVERABLE_COUNT} deliverables.",
        )
    last_order = project.deliverables.aggregate(order=Max("order", default=0))["order"]
    Deliverable.objects.bulk_create(
        Deliverable(project=project, text=text, order=order)
        for order, text in enumerate(texts, start=last_order + 1)
    )
    return save_progress(project)


@transaction.atomic
def update_deliverable(*, project: Project, deliverable_id: UUID, **changes: Any) -> Project:
    project = lock_project(project)
    deliverable = get_deliverable(project, deliverable_id)
    for field, value in changes.items():
        setattr(deliverable, field, value)
    deliverable.save()
    return save_progress(project)


@transaction.atomic
def move_deliverable(
    *, project: Project, deliverable_id: UUID, after_id: UUID | None = None
) -> Project:
    """Put the deliverable below the one with `after_id`, or at the top."""
    project = lock_project(project)
    deliverable = get_deliverable(project, deliverable_id)
    items = list(project.deliverables.exclude(id=deliverable.id))
    preceding_ids = [None, *(item.id for item in items)]
    if after_id not in preceding_ids:
        raise_field_error(
            "after_id",
            code="does_not_exist",
            message="afterId must be another deliverable of this project.",
        )
    items.insert(preceding_ids.index(after_id), deliverable)
    for order, item in enumerate(items):
        item.order = order
    Deliverable.objects.bulk_update(items, ["order"])
    return save_progress(project)


@transaction.atomic
def remove_deliverable(*, project: Project, deliverable_id: UUID) -> Project:
    project = lock_project(project)
    get_deliverable(project, deliverable_id).delete()
    return save_progress(project)


def get_deliverable(project: Project, deliverable_id: UUID) -> Deliverable:
    return get_object_or_404(project.deliverables.all(), id=deliverable_id)


def save_progress(project: Project) -> Project:
    done_flags = list(project.deliverables.values_list("done", flat=True))
    project.deliverable_count = len(done_flags)
    project.done_deliverable_count = sum(done_flags)
    save_project(project)
    return project
