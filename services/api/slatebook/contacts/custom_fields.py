from collections import Counter
from typing import Any
from uuid import UUID

from django.db import transaction
from django.db.models import F, Func, JSONField, Value
from django.shortcuts import get_object_or_404

from slatebook.contacts.custom_values import MAX_CUSTOM_FIELD_COUNT
from slatebook.contacts.events import publish_bulk_contact_change
from slatebook.contacts.models import Contact, ContactQuerySet, CustomField
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import lock_workspace, retry_on_deadlock
from slatebook.workspaces.models import LockScope, Member, Workspace


@transaction.atomic
def create_custom_field(*, workspace: Workspace, **fields: Any) -> CustomField:
    existing_fields = lock_custom_fields(workspace.id)
    if len(existing_fields) >= MAX_CUSTOM_FIELD_COUNT:
        raise ApiError(
            status=409,
            code="custom_field_limit",
            message=f"A workspace is limited to {MAX_CUSTOM_FIELD_COUNT} custom fields.",
        )
    position = existing_fields[-1].position + 1 if existing_fields else 0
    field = CustomField(workspace=workspace, position=position, **fields)
    save_custom_field(field)
    return field


@retry_on_deadlock
@transaction.atomic
def update_custom_field(
    *, field: CustomField, renamed_options: list[dict[str, str]] | None = None, **changes: Any
) -> CustomField:
    """Values follow a renamed option, and are cleared with a removed one."""
    lock_workspace(field.workspace_id, LockScope.CUSTOM_FIELDS)
    field = get_object_or_404(CustomField, id=field.id)
    if changes.get("kind", field.kind) != field.kind:
        raise_field_error("kind", code="immutable", message="kind cannot be changed.")
    previous_options = field.options
    for name, value in changes.items():
        setattr(field, name, value)
    save_custom_field(field)

    replacements: dict[str, str | None] = {
        option: None for option in previous_options if option not in field.options
    }
    for rename in renamed_options or []:
        if rename["old_name"] not in previous_options or rename["new_name"] not in field.options:
            raise_field_error(
                "renamed_options",
                code="invalid_choice",
                message="oldName must be a current option and newName must be in options.",
            )
        replacements[rename["old_name"]] = rename["new_name"]
    if replacements:
        replace_option_values(field, replacements)
    return field


@retry_on_deadlock
@transaction.atomic
def delete_custom_field(*, field: CustomField) -> None:
    lock_workspace(field.workspace_id, LockScope.CUSTOM_FIELDS)
    filter_with_value(field).update(custom_values=build_value_update(field, None))
    publish_field_change(field)
    publish_bulk_contact_change(field.workspace_id)
    CustomField.objects.filter(id=field.id).delete()


@transaction.atomic
def reorder_custom_fields(*, workspace: Workspace, ordered_fields: list[CustomField]) -> None:
    """Put `ordered_fields` first. Fields that it omits follow in their current order."""
    current_fields = lock_custom_fields(workspace.id)
    fields = list(dict.fromkeys([*ordered_fields, *current_fields]))
    for position, field in enumerate(fields):
        field.position = position
    CustomField.objects.bulk_update(fields, ["position"])
    publish_event("custom-field:changed", workspace_id=workspace.id, record_id=workspace.id)


def count_field_usage(*, field: CustomField, member: Member) -> dict[str, Any]:
    """Count the values that removing `field`, or each of its options, would clear."""
    rows = filter_with_value(field).filter_by_access(member).values_list("custom_values", flat=True)
    counts = Counter(values[str(field.id)] for values in rows)
    return {
        "contact_count": counts.total(),
        "options": [{"name": name, "contact_count": counts[name]} for name in field.options],
    }


def lock_custom_fields(workspace_id: UUID) -> list[CustomField]:
    lock_workspace(workspace_id, LockScope.CUSTOM_FIELDS)
    return list(CustomField.objects.filter(workspace_id=workspace_id))


def save_custom_field(field: CustomField) -> None:
    if field.kind == CustomField.Kind.SELECT and not field.options:
        raise_field_error("options", code="required", message="A select field needs options.")
    if field.kind != CustomField.Kind.SELECT and field.options:
        raise_field_error("options", code="not_allowed", message="Only kind=select has options.")
    same_label = CustomField.objects.filter(workspace_id=field.workspace_id, label=field.label)
    if same_label.exclude(id=field.id).exists():
        raise_field_error("label", code="unique", message="Another custom field has this label.")
    field.save()
    publish_field_change(field)


def publish_field_change(field: CustomField) -> None:
    publish_event("custom-field:changed", workspace_id=field.workspace_id, record_id=field.id)


def filter_with_value(field: CustomField) -> ContactQuerySet:
    return Contact.objects.filter(
        workspace_id=field.workspace_id, custom_values__has_key=str(field.id)
    )


def build_value_update(field: CustomField, value: str | None) -> Func:
    """Return an expression that sets or removes one key and leaves the other values as they are."""
    target = [F("custom_values"), Value(f'$."{field.id}"')]
    if value is None:
        return Func(*target, function="JSON_REMOVE", output_field=JSONField())
    return Func(*target, Value(value), function="JSON_SET", output_field=JSONField())


def replace_option_values(field: CustomField, replacements: dict[str, str | None]) -> None:
    # Rows are selected before any update, so two options can swap names.
    rows = list(filter_with_value(field).values_list("id", "custom_values"))
    key = str(field.id)
    for option, replacement in replacements.items():
        contact_ids = [contact_id for contact_id, values in rows if values[key] == option]
        Contact.objects.filter(id__in=contact_ids).update(
            custom_values=build_value_update(field, replacement)
        )
    publish_bulk_contact_change(field.workspace_id)
