"""Maintains the rows that are derived from a contact: search tokens, tags and video references."""

from typing import Any

from django.db.models import Model, QuerySet

from slatebook.contacts.models import (
    Contact,
    ContactSearchToken,
    ContactTag,
    ContactVideo,
    CustomField,
    match_visible_contact,
)
from slatebook.contacts.search import build_search_tokens
from slatebook.workspaces.models import Member


def create_index_rows(contacts: list[Contact]) -> None:
    """`contacts` must belong to one workspace and have no index rows."""
    for model, rows in build_index_rows(contacts).items():
        insert_rows(model, rows)


def update_index_rows(contact: Contact) -> None:
    """Write only the rows that differ, and delete each by its primary key.

    Deleting a range of an index also locks the next contact's entry, so edits of two contacts
    would deadlock.
    """
    for model, rows in build_index_rows([contact]).items():
        missing_rows = {get_row_values(row): row for row in rows}
        for stored_row in model.objects.filter(contact=contact):
            if missing_rows.pop(get_row_values(stored_row), None) is None:
                stored_row.delete()
        insert_rows(model, list(missing_rows.values()))


def insert_rows(model: Any, rows: list[Any]) -> None:
    # Two tags that differ only in accents are equal in the column's collation.
    model.objects.bulk_create(rows, ignore_conflicts=model is ContactTag)


def get_row_values(row: Model) -> tuple[str, ...]:
    fields = [field for field in row._meta.concrete_fields if not field.primary_key]
    return tuple(str(field.value_from_object(row)) for field in fields)


def build_index_rows(contacts: list[Contact]) -> dict[Any, list[Any]]:
    return {
        ContactSearchToken: build_token_rows(contacts),
        ContactTag: build_tag_rows(contacts),
        ContactVideo: build_video_rows(contacts),
    }


def build_token_rows(contacts: list[Contact]) -> list[ContactSearchToken]:
    return [
        ContactSearchToken(workspace_id=contact.workspace_id, contact_id=contact.id, token=token)
        for contact in contacts
        for token in build_search_tokens(
            texts=[contact.full_name, contact.company, contact.email], phone=contact.phone
        )
    ]


def build_tag_rows(contacts: list[Contact]) -> list[ContactTag]:
    return [
        ContactTag(
            workspace_id=contact.workspace_id,
            contact_id=contact.id,
            name=tag,
            owner_id=contact.owner_id,
            full_name=contact.full_name,
        )
        for contact in contacts
        if contact.deleted_at is None
        for tag in contact.tags
    ]


def build_video_rows(contacts: list[Contact]) -> list[ContactVideo]:
    if not any(contact.custom_values for contact in contacts):
        return []
    video_fields = CustomField.objects.filter(
        workspace_id=contacts[0].workspace_id, kind=CustomField.Kind.VIDEO
    )
    return [
        ContactVideo(contact=contact, field=field, asset_id=contact.custom_values[str(field.id)])
        for field in video_fields
        for contact in contacts
        if str(field.id) in contact.custom_values
    ]


def list_contact_asset_ids(member: Member | None) -> QuerySet[Any, Any]:
    """Return the IDs of the videos on the contacts that `member` sees, or on all contacts."""
    videos = ContactVideo.objects.all()
    if member is not None:
        videos = videos.filter(match_visible_contact(member, prefix="contact__"))
    return videos.values("asset_id")
