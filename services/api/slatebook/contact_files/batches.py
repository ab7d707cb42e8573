"""Imports one batch of rows in one transaction, so a restart neither loses nor repeats a row."""

import unicodedata
from collections.abc import Iterator

from django.db import transaction
from django.db.models import Q

from slatebook.contact_files.cells import CellError
from slatebook.contact_files.models import ContactImport, RefusedRow
from slatebook.contact_files.rows import RowConverter
from slatebook.contact_files.tables import MAX_LABEL_LENGTH, Row
from slatebook.contacts.events import publish_bulk_contact_change
from slatebook.contacts.models import Contact
from slatebook.contacts.services import bulk_create_contacts
from slatebook.realtime.events import publish_event
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

MAX_BATCH_ROW_COUNT = 500
# Keeps the JSON of a batch below MySQL's `max_allowed_packet`.
MAX_BATCH_CHARACTER_COUNT = 250_000


def split_into_batches(rows: list[Row]) -> Iterator[list[Row]]:
    batch: list[Row] = []
    character_count = 0
    for row in rows:
        batch.append(row)
        character_count += sum(map(len, row[1]))
        if len(batch) == MAX_BATCH_ROW_COUNT or character_count >= MAX_BATCH_CHARACTER_COUNT:
            yield batch
            batch, character_count = [], 0
    if batch:
        yield batch


@transaction.atomic
def import_next_batch(import_id: str) -> bool:
    """Return whether the import is still running. Its row lock serializes concurrent workers."""
    running_imports = ContactImport.objects.filter(status=ContactImport.Status.RUNNING)
    contact_import = running_imports.select_for_update().filter(id=import_id).first()
    if contact_import is None:
        return False
    actor = contact_import.created_by
    if not (actor and actor.status == Member.Status.ACTIVE and actor.has_access(Access.CONTACTS)):
        finish_import(contact_import, error_code=ContactImport.ErrorCode.ACCESS_LOST)
        return False
    batch = contact_import.batches.earliest("id")
    import_rows(contact_import, batch.rows, actor=actor)
    batch.delete()
    contact_import.attempt_count = 0
    if contact_import.processed_count == contact_import.row_count:
        finish_import(contact_import)
        return False
    save_import(contact_import)
    return True


def finish_import(contact_import: ContactImport, *, error_code: str = "") -> None:
    statuses = ContactImport.Status
    contact_import.status = statuses.FAILED if error_code else statuses.COMPLETED
    contact_import.error_code = error_code
    contact_import.batches.all().delete()
    save_import(contact_import)
    publish_bulk_contact_change(contact_import.workspace_id)


def save_import(contact_import: ContactImport) -> None:
    contact_import.save()
    publish_event(
        "import:changed", workspace_id=contact_import.workspace_id, record_id=contact_import.id
    )


def import_rows(contact_import: ContactImport, rows: list[Row], *, actor: Member) -> None:
    converter = RowConverter(contact_import, actor)
    contacts, refused_rows = [], []
    for row_number, cells in rows:
        try:
            contacts.append(converter.build_contact(cells))
        except CellError as error:
            refused_row = RefusedRow(
                contact_import=contact_import,
                row_number=row_number,
                name=converter.read_full_name(cells)[:MAX_LABEL_LENGTH],
                reason=error.reason,
                header=error.header,
                value=error.value[:MAX_LABEL_LENGTH],
            )
            refused_rows.append(refused_row)
    new_contacts = exclude_matches(contacts, actor=actor)
    bulk_create_contacts(new_contacts)
    RefusedRow.objects.bulk_create(refused_rows)
    contact_import.created_count += len(new_contacts)
    contact_import.matched_count += len(contacts) - len(new_contacts)
    contact_import.refused_count += len(refused_rows)


def build_match_keys(full_name: str, email: str, phone: str) -> set[tuple[str, str]]:
    name = " ".join(unicodedata.normalize("NFC", full_name).casefold().split())
    return {(name, address) for address in (email, phone) if address}


def exclude_matches(contacts: list[Contact], *, actor: Member) -> list[Contact]:
    """Drop contacts whose name and e-mail or phone match a visible contact or an earlier row."""
    visible_contacts = Contact.objects.filter_by_access(actor)
    known_keys: set[tuple[str, str]] = set()
    # One query for each address, so that each uses its own index.
    for same_address in (
        Q(email__in={contact.email for contact in contacts} - {""}),
        Q(phone__in={contact.phone for contact in contacts} - {""}),
    ):
        for row in visible_contacts.filter(same_address).values_list("full_name", "email", "phone"):
            known_keys |= build_match_keys(*row)
    new_contacts = []
    for contact in contacts:
        keys = build_match_keys(contact.full_name, contact.email, contact.phone)
        if keys.isdisjoint(known_keys):
            new_contacts.append(contact)
            known_keys |= keys
    return new_contacts
