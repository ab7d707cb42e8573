"""The queries behind the contact list, tag suggestions and the duplicate warning."""

from typing import Any, cast
from uuid import UUID

from django.db.models import Case, F, Q, QuerySet, Value, When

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


def match_visible_tag(member: Member, *, prefix: str = "") -> Q:
    """Return the condition on the first column of the tag index that serves `member`."""
    if member.has_access(Access.ALL_CONTACTS):
        return Q(**{f"{prefix}workspace_id": member.workspace_id})
    return Q(**{f"{prefix}owner_id": member.id})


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
    names = tags.order_by("name").values_list("name", flat=True).distinct()
    return list(names[:MAX_TAG_SUGGESTION_COUNT])


def list_duplicates(
    *, member: Member, email: str, phone: str, exclude_id: UUID | None = None
) -> list[Any]:
    normalized_phone = normalize_phone(phone, region=member.workspace.phone_region)
    same_email = Q(email=email.lower()) if email else Q(pk__in=[])
    same_phone = Q(phone=normalized_phone) if normalized_phone else Q(pk__in=[])
    in_workspace = Q(workspace_id=member.workspace_id)
    duplicates = (
        # In this form, the only indexes that apply are those of the two addresses.
        Contact.objects.filter((in_workspace & same_email) | (in_workspace & same_phone))
        .filter(match_per_row(match_visible_contact(member)))
        .exclude(id__in=[exclude_id] if exclude_id else [])
        .annotate(matched_field=Case(When(same_email, then=Value("email")), default=Value("phone")))
    )
    return list(duplicates.order_by("created_at")[:MAX_DUPLICATE_COUNT])
