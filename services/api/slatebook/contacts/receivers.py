from typing import Any

from django.utils import timezone

from slatebook.contacts.events import publish_bulk_contact_change
from slatebook.contacts.models import Contact, ContactTag
from slatebook.contacts.records import reassign_contact_records
from slatebook.workspaces.models import Member


def reassign_contacts(*, member: Member, successor: Member, **kwargs: Any) -> None:
    """Receive `member_removed`. Deleted contacts move too, because they can be restored."""
    ContactTag.objects.filter(owner=member).update(owner=successor)
    if Contact.objects.filter(owner=member).update(owner=successor, updated_at=timezone.now()):
        reassign_contact_records(member=member, successor=successor)
        publish_bulk_contact_change(member.workspace_id)
