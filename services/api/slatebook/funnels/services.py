"""Writes to funnels and their stages."""

from typing import Any
from uuid import UUID

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from slatebook.core.errors import ApiError, raise_field_error
from slatebook.funnels.models import Funnel, Opportunity, Stage
from slatebook.realtime.events import publish_event
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

MAX_FUNNEL_COUNT = 100
MAX_STAGE_COUNT = 20


def lock_funnel(funnel_id: UUID) -> Funnel:
    """Lock the funnel's row. Every write to its stages or opportunities takes this lock first."""
    return get_object_or_404(Funnel.objects.select_for_update(), id=funnel_id)


def publish_funnel_change(funnel: Funnel) -> None:
    publish_event("funnel:changed", workspace_id=funnel.workspace_id, record_id=funnel.id)


@transaction.atomic
def create_funnel(*, actor: Member, name: str, stage_names: list[str], **fields: Any) -> Funnel:
    """Create a funnel with its stages. `default_owner` defaults to `actor`."""
    if Funnel.objects.filter(workspace_id=actor.workspace_id).count() >= MAX_FUNNEL_COUNT:
        raise ApiError(
            status=409,
            code="funnel_limit_reached",
            message=f"A workspace is limited to {MAX_FUNNEL_COUNT} funnels.",
        )
    funnel = Funnel.objects.create(workspace=actor.workspace, name=name, default_owner=actor)
    Stage.objects.bulk_create(
        Stage(workspace_id=actor.workspace_id, funnel=funnel, name=stage_name, order=order)
        for order, stage_name in enumerate(stage_names)
    )
    return update_funnel(funnel=funnel, actor=actor, **fields)


@transaction.atomic
def update_funnel(*, funnel: Funnel, actor: Member, **changes: Any) -> Funnel:
    funnel = lock_funnel(funnel.id)
    previous_owner_id = funnel.default_owner_id
    for field, value in changes.items():
        setattr(funnel, field, value)
    # The default owner decides who may see new leads.
    if funnel.default_owner_id != previous_owner_id and not actor.has_access(Access.ALL_CONTACTS):
        raise_field_error(
            "default_owner_id",
            code="all_contacts_required",
            message="Changing defaultOwnerId requires the contacts.all permission.",
        )
    funnel.save()
    publish_funnel_change(funnel)
    return funnel


@transaction.atomic
def delete_funnel(*, funnel: Funnel, actor: Member) -> None:
    """Delete the funnel with its stages and opportunities. Contacts and activities stay."""
    funnel = lock_funnel(funnel.id)
    opportunities = Opportunity.objects.filter(funnel=funnel, contact__deleted_at=None)
    if opportunities.count() > opportunities.filter_by_access(actor).count():
        raise ApiError(
            status=409,
            code="funnel_has_hidden_opportunities",
            message="The funnel has opportunities that the member may not see.",
        )
    publish_funnel_change(funnel)
    funnel.delete()


@transaction.atomic
def add_stage(*, funnel: Funnel, name: str) -> Stage:
    """Append a stage to the funnel."""
    funnel = lock_funnel(funnel.id)
    stage_count = funnel.stages.count()
    if stage_count >= MAX_STAGE_COUNT:
        raise ApiError(
            status=409,
            code="stage_limit_reached",
            message=f"A funnel is limited to {MAX_STAGE_COUNT} stages.",
        )
    publish_funnel_change(funnel)
    return funnel.stages.create(workspace_id=funnel.workspace_id, name=name, order=stage_count)


@transaction.atomic
def update_stage(*, stage: Stage, **changes: Any) -> Stage:
    funnel = lock_funnel(stage.funnel_id)
    funnel.stages.filter(id=stage.id).update(**changes)
    publish_funnel_change(funnel)
    return get_object_or_404(funnel.stages, id=stage.id)


@transaction.atomic
def reorder_stages(*, funnel: Funnel, stage_ids: list[UUID]) -> None:
    funnel = lock_funnel(funnel.id)
    stages_by_id = funnel.stages.in_bulk()
    if sorted(stage_ids) != sorted(stages_by_id):
        raise_field_error(
            "stage_ids",
            code="stages_changed",
            message="stageIds must list each stage of the funnel exactly once.",
        )
    save_stage_order([stages_by_id[stage_id] for stage_id in stage_ids])
    publish_funnel_change(funnel)


@transaction.atomic
def delete_stage(*, stage: Stage, target_stage_id: UUID | None = None) -> None:
    """Delete the stage after moving its opportunities, of any status, to the target stage."""
    funnel = lock_funnel(stage.funnel_id)
    remaining_stages = funnel.stages.exclude(id=stage.id).in_bulk()
    if not remaining_stages:
        raise ApiError(status=409, code="last_stage", message="A funnel needs one stage.")
    opportunities = Opportunity.objects.filter(stage=stage)
    if target_stage_id is None:
        if opportunities.filter(contact__deleted_at=None).exists():
            raise ApiError(
                status=409,
                code="target_stage_required",
                message="The stage has opportunities, so targetStageId is required.",
            )
        # Only opportunities of deleted contacts are left. They need a stage for an undo.
        target_stage_id = next(iter(remaining_stages))
    if target_stage_id not in remaining_stages:
        raise_field_error(
            "target_stage_id",
            code="stage_not_in_funnel",
            message="targetStageId must be another stage of the same funnel.",
        )
    now = timezone.now()
    opportunities.filter_open().update(stage_entered_at=now, updated_at=now)
    opportunities.update(stage_id=target_stage_id)
    stage.delete()
    save_stage_order(list(remaining_stages.values()))
    publish_funnel_change(funnel)


def save_stage_order(stages: list[Stage]) -> None:
    for order, stage in enumerate(stages):
        stage.order = order
    Stage.objects.bulk_update(stages, ["order"])


def reassign_default_owner(*, member: Member, successor: Member, **kwargs: Any) -> None:
    """Receive `member_removed`."""
    for funnel in Funnel.objects.filter(default_owner=member).select_for_update():
        funnel.default_owner = successor
        funnel.save(update_fields=["default_owner"])
        publish_funnel_change(funnel)
