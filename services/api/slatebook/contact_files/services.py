from typing import Any

from django.db import transaction

from slatebook.contact_files.batches import save_import, split_into_batches
from slatebook.contact_files.mapping import detect_columns
from slatebook.contact_files.models import ColumnTarget, ContactImport
from slatebook.contact_files.reading import read_table
from slatebook.contact_files.tasks import run_import
from slatebook.contacts.models import CustomField
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.core.tasks import enqueue_on_commit
from slatebook.workspaces.locking import lock_workspace
from slatebook.workspaces.models import LockScope, Member

NAME_TARGETS = {ColumnTarget.FIRST_NAME, ColumnTarget.LAST_NAME, ColumnTarget.FULL_NAME}
ADDRESS_TARGETS = {ColumnTarget.EMAIL, ColumnTarget.PHONE}


@transaction.atomic
def create_import(*, actor: Member, content: bytes, file_name: str = "") -> ContactImport:
    """Read the file and store its rows. The new preview replaces the actor's previous one."""
    table = read_table(content)
    ContactImport.objects.filter(created_by=actor, status=ContactImport.Status.PREVIEW).delete()
    contact_import = ContactImport.objects.create(
        workspace_id=actor.workspace_id,
        created_by=actor,
        file_name=file_name,
        format=table.format,
        columns=detect_columns(table, list(CustomField.objects.filter_by_access(actor))),
        decimal_separator=table.decimal_separator,
        row_count=len(table.rows),
    )
    for rows in split_into_batches(table.rows):
        contact_import.batches.create(rows=rows)
    return contact_import


@transaction.atomic
def start_import(
    *, contact_import: ContactImport, columns: list[dict[str, Any]] | None = None, **options: str
) -> ContactImport:
    """`columns` overrides the detected mapping. Starting again changes nothing."""
    contact_import = ContactImport.objects.select_for_update().get(id=contact_import.id)
    if contact_import.status != ContactImport.Status.PREVIEW:
        return contact_import
    # Two imports at once would not see each other's uncommitted contacts, and so not match them.
    lock_workspace(contact_import.workspace_id, LockScope.IMPORTS)
    if ContactImport.objects.filter(
        workspace_id=contact_import.workspace_id, status=ContactImport.Status.RUNNING
    ).exists():
        raise ApiError(
            status=409, code="import_in_progress", message="Another import is still running."
        )
    apply_mapping(contact_import, columns or [])
    for name, value in options.items():
        setattr(contact_import, name, value)
    contact_import.status = ContactImport.Status.RUNNING
    save_import(contact_import)
    enqueue_on_commit(run_import, str(contact_import.id))
    return contact_import


def apply_mapping(contact_import: ContactImport, columns: list[dict[str, Any]]) -> None:
    for column in columns:
        if column["index"] >= len(contact_import.columns):
            raise_field_error(
                "columns", code="unknown_column", message=f"No column has index {column['index']}."
            )
        is_custom = column["target"] == ColumnTarget.CUSTOM_FIELD
        contact_import.columns[column["index"]].update(
            target=column["target"],
            custom_field_id=str(column["custom_field"].id) if is_custom else None,
        )
    targets = {column["target"] for column in contact_import.columns}
    if targets.isdisjoint(NAME_TARGETS):
        raise_field_error("columns", code="name_required", message="No column maps to a name.")
    if targets.isdisjoint(ADDRESS_TARGETS):
        raise_field_error(
            "columns", code="address_required", message="No column maps to email or phone."
        )
