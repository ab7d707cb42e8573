from django.db import transaction

from slatebook.messaging.models import Message, MessagingAddress
from slatebook.realtime.events import publish_event
from slatebook.workspaces.models import Workspace


def get_workspace_address(workspace: Workspace, channel: Message.Channel) -> str:
    """Return the address that the workspace receives on, or an empty string."""
    addresses = MessagingAddress.objects.filter(workspace=workspace, channel=channel)
    return addresses.values_list("address", flat=True).first() or ""


@transaction.atomic
def assign_address(workspace: Workspace, channel: Message.Channel, address: str) -> None:
    """Replace the workspace's address on `channel`. An empty `address` removes it."""
    MessagingAddress.objects.filter(workspace=workspace, channel=channel).delete()
    if address:
        MessagingAddress.objects.create(workspace=workspace, channel=channel, address=address)
    publish_event("workspace:changed", workspace_id=workspace.id, record_id=workspace.id)
