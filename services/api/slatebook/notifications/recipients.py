"""Selects the active members who may see the record that a notification is about."""

from collections.abc import Container
from uuid import UUID

from slatebook.contacts.models import Contact
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member


def list_active_members(contact: Contact) -> list[Member]:
    members = Member.objects.filter_active().filter(workspace_id=contact.workspace_id)
    return list(members.order_by("created_at"))


def can_see_contact(member: Member, contact: Contact) -> bool:
    return Contact.objects.filter_by_access(member).filter(id=contact.id).exists()


def list_viewer_candidates(contact: Contact, *, booked_ids: Container[UUID] = ()) -> list[Member]:
    """Skip the members with no tie to `contact`, because checking a viewer costs a query."""
    return [
        member
        for member in list_active_members(contact)
        if member.has_access(Access.ALL_CONTACTS)
        or member.id == contact.owner_id
        or member.id in booked_ids
    ]


def list_contact_viewers(contact: Contact) -> list[Member]:
    members = list_viewer_candidates(contact)
    return [member for member in members if can_see_contact(member, contact)]


def list_appointment_viewers(appointment: Appointment) -> list[Member]:
    appointments = Appointment.objects.filter(id=appointment.id)
    booked_ids = set(appointment.members.values_list("id", flat=True))
    members = list_viewer_candidates(appointment.contact, booked_ids=booked_ids)
    return [member for member in members if appointments.filter_by_access(member).exists()]


def list_responsible_members(contact: Contact) -> list[Member]:
    """Return the contact's owner, or the workspace's owners if it has none who may see it."""
    members = list_active_members(contact)
    for member in members:
        if member.id == contact.owner_id and can_see_contact(member, contact):
            return [member]
    return [member for member in members if member.role == Member.Role.OWNER]
