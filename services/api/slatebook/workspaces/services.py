from django.db import transaction

from slatebook.accounts.models import User
from slatebook.core.errors import raise_field_error
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.membership import check_membership_limit
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.record_counts import has_stored_amounts
from slatebook.workspaces.regions import FALLBACK_PHONE_REGION, get_timezone_region
from slatebook.workspaces.team import save_member


@transaction.atomic
def create_workspace(
    *, user: User, name: str, timezone: str, currency: str, phone_region: str = ""
) -> Workspace:
    check_membership_limit(user)
    workspace = Workspace.objects.create(
        name=name,
        timezone=timezone,
        currency=currency,
        phone_region=phone_region or get_timezone_region(timezone) or FALLBACK_PHONE_REGION,
    )
    Member.objects.create(
        workspace=workspace,
        user=user,
        name=user.name,
        email=user.email,
        role=Member.Role.OWNER,
        timezone=timezone,
        status=Member.Status.ACTIVE,
    )
    return workspace


@retry_on_deadlock
@transaction.atomic
def update_workspace(*, workspace: Workspace, **changes: str) -> Workspace:
    # The lock waits for uncommitted inserts, whose foreign keys share-lock this row.
    workspace = Workspace.objects.select_for_update().get(id=workspace.id)
    is_currency_changed = changes.get("currency", workspace.currency) != workspace.currency
    if is_currency_changed and has_stored_amounts(workspace):
        raise_field_error(
            "currency",
            code="currency_locked",
            message="currency cannot change while amounts are stored.",
        )
    for field, value in changes.items():
        setattr(workspace, field, value)
    workspace.save(update_fields=changes)
    publish_event("workspace:changed", workspace_id=workspace.id, record_id=workspace.id)
    return workspace


@transaction.atomic
def rename_user(*, user: User, name: str) -> None:
    user.name = name
    user.save(update_fields=["name"])
    for member in user.memberships.all():
        save_member(member, name=name)
