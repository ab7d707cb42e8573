from django.test import TestCase

from slatebook.chat.links import get_or_create_link
from slatebook.messaging.delivery import publish_chat_message
from slatebook.messaging.tests.factories import create_outbound_message, create_owned_conversation


def create_link(member, **contact_fields):
    return get_or_create_link(create_owned_conversation(member, **contact_fields).id)


def publish_message(link, **fields):
    """Publish a chat message as the worker does, and run the tasks that it enqueues."""
    message = create_outbound_message(link.conversation.contact, status="queued", **fields)
    with TestCase.captureOnCommitCallbacks(execute=True):
        publish_chat_message(message)
    return message
