"""The queries behind the contact list, tag suggestions and the duplicate warning."""

from operator import attrgetter
from typing import Any, cast
from uuid import UUID

from django.db.models import F, Q, QuerySet, Value

from slatebook.contacts.models import Contact, ContactTag, match_visible_contact
from slatebook.core.conditions import match_per_row
from slatebook.core.pagination import KeysetPagination
from slatebook.core.phone_numbers import normalize_phone
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

MAX_TOTAL = 5000
NO_TOTAL = {"total": None, "is_total_capped": False}
MAX_TAG_SUGGESTION_COUNT = 100
MAX_DUPLICATE_COUNT = 5


def get_tag_scope(member: Member) -> tuple[str, UUID]:
    """Return the first column of the tag index that serves `member`, and its value."""
    if member.has_access(Access.ALL_CONTACTS):
        return "workspace_id", member.workspace_id
    return "owner_id", member.id


def match_visible_tag(member: Member, *, prefix: str = "") -> Q:
    column, value = get_tag_scope(member)
    return Q(**{f"{prefix}{column}": value})


def list_contacts(
    *, member: Member, search: str = "", tag: str = "", new_lead_days: int = 0, **filters: Any
) -> QuerySet[Contact]:
    """Return the visible contacts that match, by name; new leads come newest first."""
    contacts = (
        Contact.objects.filter_by_access(member)
        .filter(**filters)
        .filter_by_search(search, workspace=member.workspace)
    )
    if tag:
        contacts = contacts.filter(
            match_visible_tag(member, prefix="tag_rows__"), tag_rows__name=tag
        )
    if new_lead_days:
        return contacts.filter_new_leads(new_lead_days).order_by("-created_at", "-id")
    if tag:
        # The same order as below, on the columns of the tag index.
        return cast(
            QuerySet[Contact],
            contacts.annotate(
                sort_name=F("tag_rows__full_name"), sort_id=F("tag_rows__contact_id")
            ).order_by("sort_name", "sort_id"),
        )
    return contacts.order_by("full_name", "id")


def count_contacts(*, member: Member, **filters: Any) -> dict[str, Any]:
    """Return the `total` of a list that is not a search, counted up to `MAX_TOTAL`."""
    if filters.get("search"):
        return NO_TOTAL
    rows: QuerySet[Any] = list_contacts(member=member, **filters)
    if filters.keys() - {"search"} == {"tag"}:
        rows = ContactTag.objects.filter(match_visible_tag(member), name=filters["tag"])
    # Unordered, the count stops at the cap on whichever index the optimizer chooses.
    row_count = rows.order_by().values("id")[: MAX_TOTAL + 1].count()
    return {"total": min(row_count, MAX_TOTAL), "is_total_capped": row_count > MAX_TOTAL}


class ContactPagination(KeysetPagination):
    """Documents the fields of `count_contacts`, which only a first page fills."""

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        page_schema = super().get_paginated_response_schema(schema)
        page_schema["properties"]["total"] = {"type": ["integer", "null"]}
        page_schema["properties"]["is_total_capped"] = {"type": "boolean"}
        return page_schema


def list_tag_suggestions(*, member: Member, search: str = "") -> list[str]:
    tags = ContactTag.objects.filter(match_visible_tag(member))
    if search:
        tags = tags.filter(name__istartswith=search)
    # With the index's first column selected too, MySQL reads one index entry for each name.
    scope_column, _ = get_tag_scope(member)
    rows = tags.order_by("name").values_list(scope_column, "name").distinct()
    return [name for _, name in rows[:MAX_TAG_SUGGESTION_COUNT]]


def list_duplicates(
    *, member: Member, email: str, phone: str, exclude_id: UUID | None = None
) -> list[Any]:
    addresses = {
        "email": email.lower(),
        "phone": normalize_phone(phone, region=member.workspace.phone_region),
    }
    candidates = Contact.objects.filter(
        match_per_row(match_visible_contact(member)), workspace_id=member.workspace_id
    ).exclude(id__in=[exclude_id] if exclude_id else [])
    duplicates: dict[UUID, Contact] = {}
    # One query for each address, so that each uses its own index.
    for field, address in addresses.items():
        if address:
            matches = candidates.filter(**{field: address}).annotate(matched_field=Value(field))
            for contact in matches.order_by("created_at")[:MAX_DUPLICATE_COUNT]:
                duplicates.setdefault(contact.id, contact)
    return sorted(duplicates.values(), key=attrgetter("created_at"))[:MAX_DUPLICATE_COUNT]
