"""Selects the active members who may see the record that a notification is about."""

from slatebook.contacts.access import has_contact_access
from slatebook.contacts.models import Contact
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member


def list_active_members(contact: Contact) -> list[Member]:
    members = Member.objects.filter_active().filter(workspace_id=contact.workspace_id)
    return list(members.order_by("created_at"))


def can_see_contact(member: Member, contact: Contact) -> bool:
    return contact.deleted_at is None and has_contact_access(member, contact)


def list_contact_viewers(contact: Contact) -> list[Member]:
    return [member for member in list_active_members(contact) if can_see_contact(member, contact)]


def list_appointment_viewers(appointment: Appointment) -> list[Member]:
    """Apply `match_visible_appointment` to loaded members, which takes no query for each."""
    booked_ids = set(appointment.members.values_list("id", flat=True))
    return [
        member
        for member in list_active_members(appointment.contact)
        if member.has_access(Access.CALENDAR)
        and (member.id in booked_ids or can_see_contact(member, appointment.contact))
    ]


def list_responsible_members(contact: Contact) -> list[Member]:
    """Return the contact's owner, or the workspace's owners if it has none who may see it."""
    members = list_active_members(contact)
    for member in members:
        if member.id == contact.owner_id and can_see_contact(member, contact):
            return [member]
    return [member for member in members if member.role == Member.Role.OWNER]
