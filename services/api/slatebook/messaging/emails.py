from email.utils import parseaddr

from django.conf import settings
from django.core.mail import EmailMultiAlternatives

from slatebook.core.emails import build_email, is_recipient_refused
from slatebook.messaging.addresses import get_workspace_address
from slatebook.messaging.errors import DeliveryError
from slatebook.messaging.models import MAX_SUBJECT_LENGTH, Conversation, Message
from slatebook.messaging.video_links import get_or_create_video_url
from slatebook.workspaces.models import Member


def build_default_subject(conversation: Conversation) -> str:
    """Continue the thread of the contact's last e-mail, if there is one."""
    emails = conversation.messages.filter(
        channel=Message.Channel.EMAIL, direction=Message.Direction.IN
    )
    subject = emails.order_by("-created_at").values_list("subject", flat=True).first()
    if not subject:
        return f"A message from {conversation.workspace.name}"
    return subject if subject.lower().startswith("re:") else f"Re: {subject}"[:MAX_SUBJECT_LENGTH]


def send_message_email(message: Message) -> None:
    try:
        build_message_email(message).send()
    except OSError as error:
        if is_recipient_refused(error):
            raise DeliveryError(Message.Error.RECIPIENT_REFUSED) from error
        raise DeliveryError(Message.Error.TRANSPORT_UNAVAILABLE) from error


def build_message_email(message: Message) -> EmailMultiAlternatives:
    contact, asset = message.conversation.contact, message.media_asset
    email = build_email(
        to=contact.email,
        subject=message.subject,
        template_name="emails/message",
        context={
            "body": message.body,
            "video_url": get_or_create_video_url(contact=contact, asset=asset) if asset else "",
        },
        sender_name=message.workspace.name,
        reply_to=get_reply_address(message),
    )
    # A stable ID lets mail systems drop the copy from an attempt that is repeated after a crash.
    domain = parseaddr(settings.DEFAULT_FROM_EMAIL)[1].rpartition("@")[2]
    email.extra_headers["Message-ID"] = f"<{message.id}.{message.retry_count}@{domain}>"
    return email


def get_reply_address(message: Message) -> str:
    """Return the inbound address, else the sender's, the contact owner's or a workspace owner's."""
    if inbound_address := get_workspace_address(message.workspace, Message.Channel.EMAIL):
        return inbound_address
    for member in (message.sender, message.conversation.contact.owner):
        if member is not None and member.status == Member.Status.ACTIVE:
            return member.email
    owners = Member.objects.filter_active_owners().filter(workspace=message.workspace)
    # A workspace that is pending deletion has no owner.
    return owners.order_by("created_at").values_list("email", flat=True).first() or ""
