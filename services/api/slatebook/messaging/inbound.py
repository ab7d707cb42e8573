"""Applies what the SMS and e-mail gateways report."""

import hashlib
import re
from uuid import UUID

from django.db import transaction

from slatebook.contacts.models import Contact
from slatebook.contacts.services import create_contact, find_contact_by_address
from slatebook.core.errors import ApiError
from slatebook.messaging.models import Message, MessagingAddress
from slatebook.messaging.services import receive_message
from slatebook.messaging.status import advance_message_status
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Workspace

MAX_NAME_LENGTH = 100
REFERENCE_PATTERN = re.compile(r"([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.([0-9]{1,9})")


@retry_on_deadlock
@transaction.atomic
def route_inbound_message(
    *,
    channel: str,
    external_id: str,
    sender: str,
    recipient: str,
    body: str,
    subject: str = "",
    sender_name: str = "",
) -> None:
    # The lock keeps parallel webhooks from creating two leads for one new sender.
    addresses = MessagingAddress.objects.select_for_update()
    address = addresses.filter(channel=channel, address=recipient).first()
    if address is None:
        raise ApiError(
            status=404, code="unknown_recipient", message="No workspace has the address in `to`."
        )
    key = hashlib.sha256(f"{channel}:{sender}:{external_id}".encode()).hexdigest()
    if Message.objects.filter(idempotency_key=key, workspace_id=address.workspace_id).exists():
        return
    contact = get_or_create_sender(
        address.workspace, channel=channel, address=sender, name=sender_name
    )
    receive_message(
        contact=contact, channel=channel, subject=subject, body=body, idempotency_key=key
    )


def get_or_create_sender(workspace: Workspace, *, channel: str, address: str, name: str) -> Contact:
    address_fields = {"email" if channel == Message.Channel.EMAIL else "phone": address}
    if contact := find_contact_by_address(workspace=workspace, **address_fields):
        return contact
    first_name, _, last_name = (name or address).partition(" ")
    return create_contact(
        workspace=workspace,
        actor=None,
        type=Contact.Type.LEAD,
        source=Contact.Source.MESSAGE,
        first_name=first_name[:MAX_NAME_LENGTH],
        last_name=last_name.strip()[:MAX_NAME_LENGTH],
        **address_fields,
    )


def apply_status_report(*, reference: str, status: str) -> None:
    """Ignore a `reference` that names no message: chat notices also go through the gateway."""
    match = REFERENCE_PATTERN.fullmatch(reference)
    if match is None:
        return
    messages = Message.objects.filter(id=UUID(match[1])).exclude(channel=Message.Channel.CHAT)
    if status != Message.Status.DELIVERED:
        # A report from before a Retry counts only if it proves delivery.
        messages = messages.filter(retry_count=int(match[2]))
    if message := messages.first():
        error = Message.Error.UNDELIVERABLE if status == Message.Status.FAILED else ""
        advance_message_status(message=message, status=status, error=error)
