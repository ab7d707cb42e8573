from slatebook.messaging.models import Message, MessagingAddress
from slatebook.workspaces.models import Workspace


def get_workspace_address(workspace: Workspace, channel: Message.Channel) -> str:
    """Return the address that the workspace receives on, or an empty string."""
    addresses = MessagingAddress.objects.filter(workspace=workspace, channel=channel)
    return addresses.values_list("address", flat=True).first() or ""
