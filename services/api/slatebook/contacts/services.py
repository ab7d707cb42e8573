from typing import Any

from django.db import transaction

from slatebook.contacts.models import Contact, ContactSearchToken
from slatebook.contacts.search import build_search_tokens
from slatebook.contacts.signals import contact_address_replaced, contact_created
from slatebook.core.errors import raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace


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
def update_contact(*, contact: Contact, **changes: Any) -> Contact:
    contact = Contact.objects.select_for_update().get(id=contact.id)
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
    if tag.casefold() in map(str.casefold, contact.tags):
        return contact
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
    contact.full_name = f"{contact.first_name} {contact.last_name}".strip()
    if not contact.full_name:
        raise_field_error(
            "first_name", code="name_required", message="firstName or lastName is required."
        )
    if not (contact.email or contact.phone):
        raise_field_error("email", code="address_required", message="email or phone is required.")
    contact.save()
    replace_search_tokens(contact)
    publish_event("contact:changed", workspace_id=contact.workspace_id, record_id=contact.id)


def replace_search_tokens(contact: Contact) -> None:
    tokens = build_search_tokens(
        texts=[contact.full_name, contact.company, contact.email], phone=contact.phone
    )
    contact.search_tokens.all().delete()
    ContactSearchToken.objects.bulk_create(
        ContactSearchToken(workspace_id=contact.workspace_id, contact=contact, token=token)
        for token in tokens
    )
