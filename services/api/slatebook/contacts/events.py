from uuid import UUID

from slatebook.contacts.models import Contact
from slatebook.realtime.events import publish_event


def publish_contact_change(contact: Contact) -> None:
    publish_event("contact:changed", workspace_id=contact.workspace_id, record_id=contact.id)


def publish_bulk_contact_change(workspace_id: UUID) -> None:
    """Publish one event, with the workspace's ID, for a change to many contacts."""
    publish_event("contact:changed", workspace_id=workspace_id, record_id=workspace_id)
