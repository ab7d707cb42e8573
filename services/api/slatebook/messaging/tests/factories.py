from uuid import uuid4

from django.db import transaction

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.messaging.conversations import (
    append_message,
    get_or_create_conversation,
    lock_conversation,
)
from slatebook.messaging.models import MessagingAddress
from slatebook.messaging.services import receive_message

SMS_NUMBER = "+447700900000"


def create_owned_conversation(member, **contact_fields):
    return get_or_create_conversation(contact=create_owned_contact(member, **contact_fields))


def create_inbound_message(contact, *, channel="chat", body="Are you free in June?"):
    return receive_message(contact=contact, channel=channel, body=body, idempotency_key=uuid4().hex)


@transaction.atomic
def create_outbound_message(contact, **fields):
    """Store a message, by default a sent chat message, without delivering it."""
    defaults = {"channel": "chat", "status": "sent", "body": "Yes, we are."}
    return append_message(lock_conversation(contact), direction="out", **defaults | fields)


def assign_sms_number(workspace, number=SMS_NUMBER):
    """Sending also needs the SMS_GATEWAY_URL and WEBHOOK_SECRET settings."""
    return MessagingAddress.objects.create(workspace=workspace, channel="sms", address=number)
