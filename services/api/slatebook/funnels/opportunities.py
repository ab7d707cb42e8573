"""Writes to opportunities."""

from typing import Any

from django.db import transaction
from django.shortcuts import get_object_or_404
from django.utils import timezone

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.services import update_contact
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.funnels.models import Funnel, Opportunity, Stage
from slatebook.funnels.services import lock_funnel
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member


@retry_on_deadlock
@transaction.atomic
def create_opportunity(*, funnel: Funnel, stage: Stage | None = None, **fields: Any) -> Opportunity:
    """Open an opportunity in `stage`, or in the funnel's first stage."""
    funnel = lock_funnel(funnel.id)
    if stage is None:
        stage = funnel.stages.all()[0]
    else:
        require_stage_in_funnel(stage, funnel)
    opportunity = Opportunity(
        workspace_id=funnel.workspace_id, funnel=funnel, stage=stage, **fields
    )
    save_opportunity(opportunity)
    return opportunity


@retry_on_deadlock
@transaction.atomic
def update_opportunity(
    *, opportunity: Opportunity, actor: Member, stage: Stage | None = None, **changes: Any
) -> Opportunity:
    opportunity = lock_opportunity(opportunity)
    require_open(opportunity)
    for field, value in changes.items():
        setattr(opportunity, field, value)
    if stage is not None and stage.id != opportunity.stage_id:
        require_stage_in_funnel(stage, opportunity.funnel)
        record_opportunity_activity(
            opportunity,
            kind=Activity.Kind.STAGE_CHANGE,
            actor=actor,
            from_value=opportunity.stage.name,
            to_value=stage.name,
        )
        opportunity.stage, opportunity.stage_entered_at = stage, timezone.now()
    save_opportunity(opportunity)
    return opportunity


@retry_on_deadlock
@transaction.atomic
def set_opportunity_status(
    *, opportunity: Opportunity, actor: Member, status: Opportunity.Status
) -> Opportunity:
    """Win, lose or reopen. Repeating the current status changes nothing, `updated_at` included."""
    opportunity = lock_opportunity(opportunity)
    if status == opportunity.status:
        return opportunity
    if status != Opportunity.Status.OPEN:
        require_open(opportunity)
    if status == Opportunity.Status.WON and opportunity.contact.type == Contact.Type.LEAD:
        opportunity.contact = update_contact(contact=opportunity.contact, type=Contact.Type.CLIENT)
    record_opportunity_activity(
        opportunity,
        kind=Activity.Kind.STATUS_CHANGE,
        actor=actor,
        from_value=opportunity.status,
        to_value=status,
    )
    opportunity.status = status
    save_opportunity(opportunity)
    return opportunity


@transaction.atomic
def delete_opportunity(*, opportunity: Opportunity) -> None:
    opportunity = lock_opportunity(opportunity)
    require_open(opportunity)
    publish_opportunity_change(opportunity)
    opportunity.delete()


def lock_opportunity(opportunity: Opportunity) -> Opportunity:
    """Lock the opportunity's funnel and return the opportunity's current row."""
    lock_funnel(opportunity.funnel_id)
    return get_object_or_404(Opportunity.objects.select_display_fields(), id=opportunity.id)


def require_open(opportunity: Opportunity) -> None:
    if opportunity.status != Opportunity.Status.OPEN:
        raise ApiError(
            status=409,
            code="opportunity_closed",
            message=f"The opportunity is {opportunity.status} and read-only until it is reopened.",
        )


def require_stage_in_funnel(stage: Stage, funnel: Funnel) -> None:
    if not funnel.stages.filter(id=stage.id).exists():
        raise_field_error(
            "stage_id",
            code="stage_not_in_funnel",
            message=f"stageId is not a stage of funnel {funnel.id}.",
        )


def record_opportunity_activity(opportunity: Opportunity, **fields: Any) -> None:
    record_activity(
        contact=opportunity.contact,
        subject=Activity.Subject.OPPORTUNITY,
        subject_id=opportunity.id,
        subject_name=opportunity.funnel.name,
        **fields,
    )


def save_opportunity(opportunity: Opportunity) -> None:
    opportunity.save()
    publish_opportunity_change(opportunity)


def publish_opportunity_change(opportunity: Opportunity) -> None:
    publish_event(
        "opportunity:changed", workspace_id=opportunity.workspace_id, record_id=opportunity.id
    )
