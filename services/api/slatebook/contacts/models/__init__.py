from slatebook.contacts.models.activities import Activity, list_visible_subjects
from slatebook.contacts.models.contacts import (
    MAX_TAG_COUNT,
    MAX_TAG_LENGTH,
    Contact,
    ContactQuerySet,
    ContactSearchToken,
    ContactTag,
    match_visible_contact,
    match_visible_contact_for_page,
)
from slatebook.contacts.models.custom_fields import ContactVideo, CustomField

__all__ = [
    "MAX_TAG_COUNT",
    "MAX_TAG_LENGTH",
    "Activity",
    "Contact",
    "ContactQuerySet",
    "ContactSearchToken",
    "ContactTag",
    "ContactVideo",
    "CustomField",
    "list_visible_subjects",
    "match_visible_contact",
    "match_visible_contact_for_page",
]
