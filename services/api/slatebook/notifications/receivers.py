"""Creates notifications inside the transaction of the write that causes them."""

from datetime import timedelta
from typing import Any

from django.dispatch import receiver

from slatebook.contacts.models import Contact
from slatebook.contacts.signals import contact_created
from slatebook.funnels.signals import form_submitted
from slatebook.messaging.models import Conversation, Message
from slatebook.messaging.signals import conversation_read, message_received
from slatebook.notifications.models import Notification
from slatebook.notifications.recipients import (
    list_appointment_viewers,
    list_contact_viewers,
    list_responsible_members,
)
from slatebook.notifications.services import mark_notifications_read, notify_members
from slatebook.scheduling.models import Appointment
from slatebook.scheduling.signals import appointment_booked
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member

# Collects the rest of a burst, and lets a member who has the app open read the message first.
MESSAGE_EMAIL_DELAY = timedelta(minutes=2)


@receiver(contact_created)
def notify_of_new_lead(*, contact: Contact, actor: Member | None, **kwargs: Any) -> None:
    is_from_public_form = contact.source == Contact.Source.FORM and actor is None
    if not contact.counts_as_new_lead or is_from_public_form:
        return
    is_from_message = contact.source == Contact.Source.MESSAGE
    notify_members(
        members=list_contact_viewers(contact),
        kind=Notification.Kind.NEW_LEAD,
        contact=contact,
        actor=actor,
        # The lead and its first message share one e-mail.
        email_delay=MESSAGE_EMAIL_DELAY if is_from_message else timedelta(0),
    )


@receiver(form_submitted)
def notify_of_form_submission(*, contact: Contact, is_new_contact: bool, **kwargs: Any) -> None:
    notify_members(
        members=list_responsible_members(contact),
        kind=Notification.Kind.NEW_LEAD if is_new_contact else Notification.Kind.FORM_SUBMISSION,
        contact=contact,
    )


@receiver(message_received)
def notify_of_message(*, message: Message, **kwargs: Any) -> None:
    contact = message.conversation.contact
    viewers = list_contact_viewers(contact)
    notify_members(
        members=[member for member in viewers if member.has_access(Access.CONVERSATIONS)],
        kind=Notification.Kind.NEW_MESSAGE,
        contact=contact,
        conversation_id=message.conversation_id,
        body=message.body,
        email_delay=MESSAGE_EMAIL_DELAY,
    )


@receiver(appointment_booked)
def notify_of_booking(*, appointment: Appointment, actor: Member | None, **kwargs: Any) -> None:
    notify_members(
        members=list_appointment_viewers(appointment),
        kind=Notification.Kind.BOOKING,
        contact=appointment.contact,
        actor=actor,
        appointment=appointment,
        subject_name=appointment.service.name,
    )


@receiver(conversation_read)
def mark_message_notifications_read(
    *, conversation: Conversation, member: Member, **kwargs: Any
) -> None:
    notifications = Notification.objects.filter(
        contact_id=conversation.contact_id, kind=Notification.Kind.NEW_MESSAGE
    )
    mark_notifications_read(member=member, notifications=notifications)
