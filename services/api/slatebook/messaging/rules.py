"""The rules that refuse a send with status 422."""

from typing import NoReturn

from slatebook.contacts.models import Contact
from slatebook.core.errors import ApiError
from slatebook.message_templates.models import Template
from slatebook.messaging.models import Conversation, Message
from slatebook.messaging.sms import get_sms_number


def refuse_send(code: str, message: str) -> NoReturn:
    raise ApiError(status=422, code=code, message=message)


def list_available_channels(contact: Contact) -> list[str]:
    """Chat needs no address: a member can always share the chat link."""
    addresses = {Message.Channel.SMS: contact.phone, Message.Channel.EMAIL: contact.email}
    return [Message.Channel.CHAT, *(channel for channel, address in addresses.items() if address)]


def validate_address(contact: Contact, channel: str) -> None:
    if channel not in list_available_channels(contact):
        refuse_send("channel_unavailable", f"The contact has no address for channel={channel}.")


def validate_channel(contact: Contact, channel: str) -> None:
    validate_address(contact, channel)
    if channel == Message.Channel.SMS and not get_sms_number(contact.workspace):
        refuse_send("sms_not_configured", "The workspace has no SMS number.")


def validate_chat_window(conversation: Conversation, channel: str) -> None:
    if channel == Message.Channel.CHAT and not conversation.is_chat_window_open:
        refuse_send(
            "window_closed", "Free chat text needs an inbound chat message in the last 24 hours."
        )


def validate_approval(template: Template) -> None:
    if template.approval != Template.Approval.APPROVED:
        refuse_send("template_not_approved", f"The template has approval={template.approval}.")
