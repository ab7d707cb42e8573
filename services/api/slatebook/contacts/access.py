"""Access to a single contact. `models.match_visible_contact` is the same rule for querysets."""

from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.exceptions import PermissionDenied

from slatebook.contacts.models import Contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import get_accessible_record
from slatebook.workspaces.models import Member


def has_contact_access(member: Member, contact: Contact) -> bool:
    """Return whether the permissions of `member` cover `contact`, deleted or not."""
    is_assigned = member.has_access(Access.CONTACTS) and contact.owner_id == member.id
    return is_assigned or member.has_access(Access.ALL_CONTACTS)


def get_visible_contact(*, member: Member, contact_id: UUID) -> Contact:
    """Raise 403 for a hidden contact, and 404 for a deleted one."""
    contacts = Contact.objects.filter(deleted_at=None)
    return get_accessible_record(contacts, member=member, record_id=contact_id)


def get_restorable_contact(*, member: Member, contact_id: UUID) -> Contact:
    """Return the contact, deleted or not, if `member` would see it once restored."""
    contact = get_object_or_404(Contact, workspace_id=member.workspace_id, id=contact_id)
    if not has_contact_access(member, contact):
        raise PermissionDenied
    return contact
