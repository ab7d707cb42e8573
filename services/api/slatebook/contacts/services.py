from typing import Any

from django.db import transaction

from slatebook.contacts.events import publish_contact_change
from slatebook.contacts.indexing import create_index_rows, update_index_rows
from slatebook.contacts.models import MAX_TAG_COUNT, Contact
from slatebook.contacts.records import update_contact_records
from slatebook.contacts.signals import contact_address_replaced, contact_created
from slatebook.core.errors import raise_field_error
from slatebook.workspaces.access import Access
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member, Workspace


@retry_on_deadlock
@transaction.atomic
def create_contact(*, workspace: Workspace, actor: Member | None, **fields: Any) -> Contact:
    """Create a contact. `email` must be lowercase and `phone` in E.164."""
    contact = Contact(workspace=workspace, **fields)
    if actor is not None and not actor.has_access(Access.ALL_CONTACTS):
        contact.owner = actor
    contact.counts_as_new_lead = (
        contact.type == Contact.Type.LEAD and contact.source != Contact.Source.IMPORT
    )
    save_contact(contact)
    contact_created.send(Contact, contact=contact, actor=actor)
    return contact


@transaction.atomic
def bulk_create_contacts(contacts: list[Contact]) -> None:
    """Insert contacts of one workspace that passed `prepare_contact`. Sends no signal or event."""
    Contact.objects.bulk_create(contacts)
    create_index_rows(contacts)


@retry_on_deadlock
@transaction.atomic
def update_contact(
    *, contact: Contact, custom_values: dict[str, Any] | None = None, **changes: Any
) -> Contact:
    """Apply `changes`, and merge `custom_values` key by key; a None value clears its field."""
    contact = Contact.objects.select_for_update().get(id=contact.id)
    contact.custom_values |= custom_values or {}
    previous_addresses = {contact.email, contact.phone} - {""}
    for field, value in changes.items():
        setattr(contact, field, value)
    save_contact(contact)
    if previous_addresses - {contact.email, contact.phone}:
        contact_address_replaced.send(Contact, contact=contact)
    return contact


@transaction.atomic
def add_contact_tag(*, contact: Contact, tag: str) -> Contact:
    contact = Contact.objects.select_for_update().get(id=contact.id)
    return update_contact(contact=contact, tags=[*contact.tags, tag])


def find_contact_by_address(
    *, workspace: Workspace, email: str = "", phone: str = ""
) -> Contact | None:
    """Return the oldest live contact with `email`, or with `phone` when `email` is empty."""
    if not (email or phone):
        return None
    address = {"email": email} if email else {"phone": phone}
    contacts = Contact.objects.filter(workspace=workspace, deleted_at=None, **address)
    return contacts.order_by("created_at").first()


def save_contact(contact: Contact) -> None:
    prepare_contact(contact)
    is_new = contact._state.adding
    contact.save()
    if is_new:
        create_index_rows([contact])
    else:
        update_index_rows(contact)
        update_contact_records(contact)
    publish_contact_change(contact)


def prepare_contact(contact: Contact) -> None:
    """Set the derived fields, and raise a field error if `contact` is incomplete."""
    contact.full_name = build_full_name(contact.first_name, contact.last_name)
    contact.tags = deduplicate_labels(contact.tags)
    contact.custom_values = {
        field_id: value for field_id, value in contact.custom_values.items() if value is not None
    }
    if not contact.full_name:
        raise_field_error(
            "first_name", code="name_required", message="firstName or lastName is required."
        )
    if not (contact.email or contact.phone):
        raise_field_error("email", code="address_required", message="email or phone is required.")
    if len(contact.tags) > MAX_TAG_COUNT:
        raise_field_error(
            "tags", code="max_length", message=f"A contact is limited to {MAX_TAG_COUNT} tags."
        )


def build_full_name(first_name: str, last_name: str) -> str:
    return f"{first_name} {last_name}".strip()


def deduplicate_labels(labels: list[str]) -> list[str]:
    """Keep the first spelling of labels that differ only in case."""
    labels_by_key: dict[str, str] = {}
    for label in labels:
        labels_by_key.setdefault(label.casefold(), label)
    return list(labels_by_key.values())
