"""Writes a chat notice and hands it to SMTP or to the SMS gateway."""

from datetime import timedelta

from slatebook.chat.models import ChatLink
from slatebook.contacts.models import Contact
from slatebook.core.emails import build_email
from slatebook.media.playback import build_poster_url
from slatebook.messaging.emails import get_reply_address
from slatebook.messaging.models import Message
from slatebook.messaging.sms import get_sms_number, send_sms

# S3 signs a URL for at most 7 days.
POSTER_URL_LIFETIME = timedelta(days=6)


def get_notice_channel(contact: Contact) -> str | None:
    if contact.email:
        return Message.Channel.EMAIL
    if contact.phone and get_sms_number(contact.workspace):
        return Message.Channel.SMS
    return None


def describe_messages(messages: list[Message]) -> str:
    if len(messages) > 1:
        return f"{len(messages)} messages"
    return "a video" if messages[0].media_asset_id else "a message"


def transmit_notice(link: ChatLink, messages: list[Message]) -> None:
    """Announce `messages`, given oldest first. Raises `OSError` or `DeliveryError`."""
    contact, workspace = link.conversation.contact, link.conversation.workspace
    headline = f"{workspace.name} sent you {describe_messages(messages)}"
    newest = messages[-1]
    if get_notice_channel(contact) == Message.Channel.SMS:
        send_sms(
            workspace=workspace,
            to=contact.phone,
            body=f"{headline}. Open your private chat: {link.url}",
            reference=f"chat-notice.{newest.id}.{link.key[:4]}",
        )
        return
    asset = newest.media_asset
    build_email(
        to=contact.email,
        subject=headline,
        template_name="emails/chat_notice",
        context={
            "url": link.url,
            "body": newest.body,
            "poster_url": build_poster_url(asset, lifetime=POSTER_URL_LIFETIME) if asset else "",
        },
        sender_name=workspace.name,
        reply_to=get_reply_address(newest),
    ).send()
