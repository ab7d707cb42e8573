"""Contacts, with the tables that index their words and tags."""

from datetime import timedelta
from typing import Self

from django.db import models
from django.utils import timezone

from slatebook.contacts.search import MAX_TOKEN_LENGTH, split_search_terms
from slatebook.core.conditions import match_per_row, match_search_term
from slatebook.core.models import BINARY_COLLATION
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace, WorkspaceModel

MAX_TAG_COUNT = 30
MAX_TAG_LENGTH = 50
MAX_SORTED_CONTACT_COUNT = 1000


def match_visible_contact(member: Member, *, prefix: str = "") -> models.Q:
    """Return the condition for a contact that `member` may see, reached through `prefix`."""
    is_live = models.Q(**{f"{prefix}deleted_at": None})
    if member.has_access(Access.ALL_CONTACTS):
        return is_live
    if member.has_access(Access.CONTACTS):
        return is_live & models.Q(**{f"{prefix}owner_id": member.id})
    return models.Q(pk__in=[])


def match_visible_contact_for_page(member: Member) -> models.Q:
    """Return the same condition on a row's `contact`, in the faster form for a sorted page.

    The rows of a few contacts are read through those contacts and sorted. Otherwise each row is
    tested in list order, which fills a page early.
    """
    is_visible = match_visible_contact(member, prefix="contact__")
    further_contacts = Contact.objects.filter_by_access(member)[MAX_SORTED_CONTACT_COUNT:]
    if member.has_access(Access.ALL_CONTACTS) or further_contacts.exists():
        return match_per_row(is_visible)
    return is_visible


class ContactQuerySet(models.QuerySet["Contact"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(match_visible_contact(member), workspace_id=member.workspace_id)

    def filter_new_leads(self, days: int) -> Self:
        """Keep contacts created as leads in the last `days` days, imports excluded."""
        start = timezone.now() - timedelta(days=days)
        return self.filter(counts_as_new_lead=True, created_at__gte=start)

    def filter_by_search(self, text: str, *, workspace: Workspace) -> Self:
        """Keep contacts that have a search token starting with each term of `text`."""
        tokens = ContactSearchToken.objects.all()
        conditions = [
            match_search_term(
                term, tokens=tokens, foreign_key="contact_id", workspace_id=workspace.id
            )
            for term in split_search_terms(text)
        ]
        return self.filter(*conditions)


class Contact(WorkspaceModel):
    class Type(models.TextChoices):
        LEAD = "lead"
        CLIENT = "client"

    class Source(models.TextChoices):
        MANUAL = "manual"
        FORM = "form"
        IMPORT = "import"
        MESSAGE = "message"

    first_name = models.CharField(max_length=100, blank=True)
    last_name = models.CharField(max_length=100, blank=True)
    # Derived from the two names on save; lists sort by it.
    full_name = models.CharField(max_length=201, editable=False)
    email = models.EmailField(blank=True, db_collation=BINARY_COLLATION)
    phone = models.CharField(max_length=20, blank=True)
    company = models.CharField(max_length=200, blank=True)
    type = models.CharField(max_length=10, choices=Type, default=Type.LEAD)
    source = models.CharField(max_length=10, choices=Source, default=Source.MANUAL)
    tags = models.JSONField(default=list)
    # Keyed by custom field ID. An empty field has no key.
    custom_values = models.JSONField(default=dict)
    owner = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    # Set once: the contact was created as a lead and not by an import.
    counts_as_new_lead = models.BooleanField(default=False, editable=False)
    updated_at = models.DateTimeField(auto_now=True)
    deleted_at = models.DateTimeField(null=True, editable=False)

    objects = ContactQuerySet.as_manager()

    class Meta:
        indexes = [
            # The columns after `id` let a filtered list be counted from the index alone.
            models.Index(fields=["workspace", "deleted_at", "full_name", "id", "type"]),
            models.Index(fields=["owner", "deleted_at", "full_name", "id", "workspace", "type"]),
            models.Index(fields=["workspace", "deleted_at", "type", "full_name", "id"]),
            models.Index(
                fields=[
                    "workspace",
                    "counts_as_new_lead",
                    "deleted_at",
                    "created_at",
                    "id",
                    "owner",
                ]
            ),
            models.Index(fields=["workspace", "email"]),
            models.Index(fields=["workspace", "phone"]),
        ]


class ContactSearchToken(models.Model):
    """One searchable word of a contact. The column's collation ignores case and accents."""

    # The contact's constraint implies this one, whose check for each token slows an import.
    workspace = models.ForeignKey(
        Workspace, models.CASCADE, related_name="+", db_index=False, db_constraint=False
    )
    contact = models.ForeignKey(
        Contact, models.CASCADE, related_name="search_tokens", db_index=False
    )
    token = models.CharField(max_length=MAX_TOKEN_LENGTH)

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "token", "contact"]),
            models.Index(fields=["contact", "token"]),
        ]


class ContactTag(models.Model):
    """The index of `Contact.tags`, for contacts that are not deleted."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="tag_rows", db_index=False)
    name = models.CharField(max_length=MAX_TAG_LENGTH)
    # Copied from the contact, so that one index both filters by tag and sorts the list.
    owner = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+", db_index=False)
    full_name = models.CharField(max_length=201)

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "name", "full_name", "contact"]),
            models.Index(fields=["owner", "name", "full_name", "contact"]),
        ]
        constraints = [
            models.UniqueConstraint(fields=["contact", "name"], name="unique_contact_tag")
        ]
