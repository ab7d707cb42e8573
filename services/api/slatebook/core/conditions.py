from typing import Any
from uuid import UUID

from django.db.models import Case, Exists, OuterRef, Q, QuerySet, Subquery, When
from django.db.models.lookups import Exact, IsNull

COMMON_TERM_TOKEN_COUNT = 3000


def match_per_row(condition: Q | Exists) -> Q:
    """Return `condition` in a form from which the optimizer can derive no index range or join.

    The optimizer ignores LIMIT when it orders joins, so it may read and sort every matching row.
    Tested on each row in the order of the list's index, the condition stops at a full page.
    """
    return Q(Exact(Case(When(condition, then=1), default=0), 1))


def match_search_term(
    term: str,
    *,
    tokens: QuerySet[Any],
    foreign_key: str,
    workspace_id: UUID,
    is_total: bool = False,
) -> Q:
    """Match rows that have one of `tokens`, linked by `foreign_key`, starting with `term`.

    The rows of a rare term are read through the token index and sorted. A common term is tested
    on each row in list order, which fills a page early; the scalar subquery keeps the optimizer
    from turning that test into a join. With `is_total` every row is tested, so the common term's
    IDs are read once instead.
    """
    tokens = tokens.filter(token__istartswith=term)
    row_ids = tokens.filter(workspace_id=workspace_id).values(foreign_key)
    if row_ids[:COMMON_TERM_TOKEN_COUNT].count() < COMMON_TERM_TOKEN_COUNT:
        return Q(id__in=row_ids)
    if is_total:
        return match_per_row(Q(id__in=row_ids))
    first_token = tokens.filter(**{foreign_key: OuterRef("id")}).values("id")[:1]
    return Q(IsNull(Subquery(first_token), False))
