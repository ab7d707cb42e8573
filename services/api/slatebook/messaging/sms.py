"""The client of the operator's SMS gateway. See docs/operations/messaging-gateway.md."""

import json

import httpx
from django.conf import settings

from slatebook.messaging.addresses import get_workspace_address
from slatebook.messaging.errors import DeliveryError
from slatebook.messaging.models import Message
from slatebook.messaging.signatures import build_signed_headers
from slatebook.workspaces.models import Workspace

GATEWAY_TIMEOUT_SECONDS = 10
RECIPIENT_REFUSED_STATUSES = {400, 422}


def get_sms_number(workspace: Workspace) -> str:
    """Return the number that the workspace sends from, or an empty string if it cannot send."""
    if not (settings.SMS_GATEWAY_URL and settings.WEBHOOK_SECRET):
        return ""
    return get_workspace_address(workspace, Message.Channel.SMS)


def send_sms(*, workspace: Workspace, to: str, body: str, reference: str) -> None:
    """Hand one SMS to the gateway, which sends each `reference` once. Raises `DeliveryError`."""
    number = get_sms_number(workspace)
    if not number:
        raise DeliveryError(Message.Error.SMS_NOT_CONFIGURED)
    content = json.dumps({"reference": reference, "from": number, "to": to, "body": body}).encode()
    try:
        response = httpx.post(
            settings.SMS_GATEWAY_URL,
            content=content,
            headers=build_signed_headers(content, secret=settings.WEBHOOK_SECRET),
            timeout=GATEWAY_TIMEOUT_SECONDS,
        )
    except httpx.HTTPError as error:
        raise DeliveryError(Message.Error.TRANSPORT_UNAVAILABLE) from error
    if response.status_code in RECIPIENT_REFUSED_STATUSES:
        raise DeliveryError(Message.Error.RECIPIENT_REFUSED)
    if not response.is_success:
        raise DeliveryError(Message.Error.TRANSPORT_UNAVAILABLE)
