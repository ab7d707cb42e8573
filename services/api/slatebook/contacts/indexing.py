"""Maintains the rows that are derived from a contact: search tokens, tags and video references."""

from typing import Any

from django.db.models import QuerySet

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
    ContactSearchToken.objects.bulk_create(
        ContactSearchToken(workspace_id=contact.workspace_id, contact_id=contact.id, token=token)
        for contact in contacts
        for token in build_search_tokens(
            texts=[contact.full_name, contact.company, contact.email], phone=contact.phone
        )
    )
    tag_rows = [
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
    # Two tags that differ only in accents are equal in the column's collation.
    ContactTag.objects.bulk_create(tag_rows, ignore_conflicts=True)
    if any(contact.custom_values for contact in contacts):
        create_video_rows(contacts)


def create_video_rows(contacts: list[Contact]) -> None:
    video_fields = CustomField.objects.filter(
        workspace_id=contacts[0].workspace_id, kind=CustomField.Kind.VIDEO
    )
    ContactVideo.objects.bulk_create(
        ContactVideo(contact=contact, field=field, asset_id=contact.custom_values[str(field.id)])
        for field in video_fields
        for contact in contacts
        if str(field.id) in contact.custom_values
    )


def delete_index_rows(contact: Contact) -> None:
    contact.search_tokens.all().delete()
    contact.tag_rows.all().delete()
    contact.videos.all().delete()


def list_contact_asset_ids(member: Member | None) -> QuerySet[Any, Any]:
    """Return the IDs of the videos on the contacts that `member` sees, or on all contacts."""
    videos = ContactVideo.objects.all()
    if member is not None:
        videos = videos.filter(match_visible_contact(member, prefix="contact__"))
    return videos.values("asset_id")
