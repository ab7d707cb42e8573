from datetime import datetime
from typing import Any
from uuid import uuid4

from django.db import transaction
from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from slatebook.core.errors import ApiError
from slatebook.message_templates.checks import check_template
from slatebook.message_templates.models import MAX_NAME_LENGTH, Template
from slatebook.realtime.events import publish_event
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

COPY_SUFFIX = " (copy)"
# An approval covers these fields.
CONTENT_FIELDS = ("channel", "body", "media_asset")


@transaction.atomic
def create_template(*, actor: Member, approve: bool = False, **fields: Any) -> Template:
    template = Template(workspace_id=actor.workspace_id, **fields)
    if approve:
        grant_approval(template, actor=actor)
    return save_template(template)


@transaction.atomic
def update_template(
    *, template: Template, actor: Member, approve: bool = False, **changes: Any
) -> Template:
    template = lock_template(template)
    for field, value in changes.items():
        if field in CONTENT_FIELDS and value != getattr(template, field):
            withdraw_approval(template, Template.Approval.PENDING)
        setattr(template, field, value)
    if approve:
        grant_approval(template, actor=actor)
    return save_template(template)


@transaction.atomic
def approve_template(
    *, template: Template, actor: Member, updated_at: datetime | None = None
) -> Template:
    """With `updated_at`, refuse to approve content that was edited after the owner read it."""
    template = lock_template(template)
    if template.approval == Template.Approval.APPROVED:
        return template
    if updated_at and updated_at != template.updated_at:
        raise ApiError(
            status=409, code="template_changed", message="The template changed after updatedAt."
        )
    grant_approval(template, actor=actor)
    return save_template(template)


@transaction.atomic
def reject_template(*, template: Template, reason: str) -> Template:
    template = lock_template(template)
    withdraw_approval(template, Template.Approval.REJECTED, reason=reason)
    return save_template(template)


def duplicate_template(*, template: Template, actor: Member) -> Template:
    return create_template(
        actor=actor,
        name=template.name[: MAX_NAME_LENGTH - len(COPY_SUFFIX)] + COPY_SUFFIX,
        **{field: getattr(template, field) for field in CONTENT_FIELDS},
    )


@transaction.atomic
def delete_template(*, template: Template) -> None:
    publish_event("template:changed", workspace_id=template.workspace_id, record_id=template.id)
    template.delete()


def lock_template(template: Template) -> Template:
    return get_object_or_404(Template.objects.select_for_update(), id=template.id)


def grant_approval(template: Template, *, actor: Member) -> None:
    if not actor.has_access(Access.OWNER):
        raise PermissionDenied
    template.approval = Template.Approval.APPROVED
    template.rejection_reason = ""
    template.provider_template_id = template.provider_template_id or f"tpl_{uuid4().hex}"


def withdraw_approval(template: Template, approval: str, *, reason: str = "") -> None:
    template.approval = approval
    template.rejection_reason = reason
    template.provider_template_id = None


def save_template(template: Template) -> Template:
    check_template(template)
    template.save()
    publish_event("template:changed", workspace_id=template.workspace_id, record_id=template.id)
    return template
