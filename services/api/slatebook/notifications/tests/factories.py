from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.notifications.models import Notification
from slatebook.notifications.services import notify_members


def create_imported_contact(member, **fields):
    """Create a contact of `member` whose creation notifies nobody."""
    return create_owned_contact(member, source=Contact.Source.IMPORT, **fields)


def create_notification(member, *, kind="new_lead", contact=None, **fields):
    contact = contact or create_imported_contact(member)
    notify_members(members=[member], kind=kind, contact=contact, **fields)
    return Notification.objects.filter(member=member).latest("created_at")
