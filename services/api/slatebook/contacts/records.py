"""Copies a contact's owner and liveness to its records, so that totals need no join."""

from typing import Any

from django.db import models, transaction

from slatebook.contacts.models import Contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel


class ContactRecord(WorkspaceModel):
    """The base of a model with a `contact` foreign key. Copies are written under its row lock."""

    contact: Any
    contact_id: Any
    contact_owner = models.ForeignKey(
        Member, models.SET_NULL, null=True, editable=False, related_name="+", db_index=False
    )
    is_contact_live = models.BooleanField(default=True, editable=False)

    class Meta:
        abstract = True

    def save(self, **kwargs: Any) -> None:
        with transaction.atomic(savepoint=False):
            contacts = Contact.objects.select_for_update().only("owner_id", "deleted_at")
            for field, value in get_copied_values(contacts.get(id=self.contact_id)).items():
                setattr(self, field, value)
            super().save(**kwargs)


def get_copied_values(contact: Contact) -> dict[str, Any]:
    return {"contact_owner_id": contact.owner_id, "is_contact_live": contact.deleted_at is None}


def match_visible_record(member: Member) -> models.Q:
    """Return `match_visible_contact` as a condition on the copies in a `ContactRecord`."""
    is_live = models.Q(is_contact_live=True)
    if member.has_access(Access.ALL_CONTACTS):
        return is_live
    if member.has_access(Access.CONTACTS):
        return is_live & models.Q(contact_owner_id=member.id)
    return models.Q(pk__in=[])


def list_record_managers() -> list[Any]:
    return [model._default_manager for model in ContactRecord.__subclasses__()]


def update_contact_records(contact: Contact) -> None:
    """Update the copies of `contact`, whose row the transaction has locked."""
    values = get_copied_values(contact)
    for manager in list_record_managers():
        records = manager.filter(contact=contact)
        # An update of an index range would also lock the next contact's entry.
        stale_ids = list(records.exclude(**values).values_list("id", flat=True))
        records.filter(id__in=stale_ids).update(**values)


def reassign_contact_records(*, member: Member, successor: Member) -> None:
    """Update the copies after every contact of `member` has moved to `successor`."""
    for manager in list_record_managers():
        manager.filter(contact_owner=member).update(contact_owner=successor)
