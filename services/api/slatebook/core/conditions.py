from django.db.models import Case, Exists, Q, When
from django.db.models.lookups import Exact


def match_per_row(condition: Q | Exists) -> Q:
    """Return `condition` in a form from which the optimizer can derive no index range or join.

    The optimizer ignores LIMIT when it orders joins, so it may read and sort every matching row.
    Tested on each row in the order of the list's index, the condition stops at a full page.
    """
    return Q(Exact(Case(When(condition, then=1), default=0), 1))
