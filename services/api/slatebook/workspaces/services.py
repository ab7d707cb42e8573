from django.db import transaction

from slatebook.accounts.models import User
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.regions import FALLBACK_PHONE_REGION, get_timezone_region


@transaction.atomic
def create_workspace(
    *, user: User, name: str, timezone: str, currency: str, phone_region: str = ""
) -> Workspace:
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


@transaction.atomic
def rename_user(*, user: User, name: str) -> None:
    user.name = name
    user.save(update_fields=["name"])
    user.memberships.update(name=name)
