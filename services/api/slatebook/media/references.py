"""A registry of the records that hold videos, which decides visibility and clean-up."""

from collections.abc import Callable
from typing import Any

from django.db.models import Q, QuerySet

from slatebook.workspaces.models import Member

MediaReference = Callable[[Member | None], QuerySet[Any, Any]]

media_references: list[MediaReference] = []


def register_media_reference(reference: MediaReference) -> None:
    """Register a function that returns a one-column queryset of asset IDs.

    Given a member, it returns the IDs that the member reaches; given None, all referenced IDs.
    """
    media_references.append(reference)


def match_referenced_asset(member: Member | None) -> Q:
    condition = Q(pk__in=[])
    for reference in media_references:
        condition |= Q(id__in=reference(member))
    return condition
