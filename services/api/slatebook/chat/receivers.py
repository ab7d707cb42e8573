from typing import Any

from django.dispatch import receiver

from slatebook.chat.models import ChatLink
from slatebook.chat.services import announce_message, reset_link
from slatebook.contacts.models import Contact
from slatebook.contacts.signals import contact_address_replaced, contact_deleted, contact_restored
from slatebook.messaging.models import Message
from slatebook.messaging.signals import chat_message_published


@receiver(chat_message_published)
def announce_published_message(message: Message, **kwargs: Any) -> None:
    announce_message(message=message)


@receiver(contact_address_replaced)
def revoke_link_of_replaced_address(contact: Contact, **kwargs: Any) -> None:
    """The mute is lifted too: whoever had the old address may have set it."""
    for link in ChatLink.objects.filter(conversation__contact=contact):
        reset_link(conversation_id=link.conversation_id, should_unmute=True)


@receiver([contact_deleted, contact_restored])
def replace_link_of_contact(contact: Contact, **kwargs: Any) -> None:
    """A deletion revokes the link. After a restore, a notice of unread messages has a new one."""
    for link in ChatLink.objects.filter(conversation__contact=contact):
        reset_link(conversation_id=link.conversation_id)
