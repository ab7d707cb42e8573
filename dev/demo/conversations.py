"""Stores past messages directly, so loading the demo sends nothing."""

from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import F
from django.utils import timezone

from demo.studio import DemoStudio
from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity, Contact
from slatebook.message_templates.models import Template
from slatebook.message_templates.rendering import render_template
from slatebook.messaging.addresses import assign_address
from slatebook.messaging.conversations import append_message, lock_conversation, mark_answered
from slatebook.messaging.models import Message
from slatebook.messaging.unread import increment_unread_counts
from slatebook.notifications.receivers import notify_of_message
from slatebook.projects.models import Project
from slatebook.workflows.models import Workflow

SMS_NUMBER = "+447700900000"
INBOUND_EMAIL_ADDRESS = "hello@in.northlight.example"
EMAIL_SUBJECTS = {"Owen": "launch film storyboard"}

# By first name: age in hours, channel, state, text.
# The state is "in" or "unread" for an inbound message, and a status for an outbound one.
MESSAGE_ROWS: dict[str, list[tuple[float, str, str, str]]] = {
    "Amara": [(50, "chat", "in", "Hi! Could we see something you’ve filmed at a barn venue?")],
    "Noor": [
        (20, "sms", "delivered", "Hi Noor, we’ll be with you tomorrow with two cameras."),
        (0.7, "sms", "unread", "Morning! Your visitor passes are at the front desk."),
        (0.6, "sms", "unread", "We’re in reception whenever you’re ready."),
    ],
    "Owen": [
        (46, "email", "sent", "Hi Owen,\n\nHow does opening on the harbour at dawn sound?\n\nMaya"),
        (25, "email", "unread", "Love it. Could we hold the bottle shot a beat longer?\n\nOwen"),
    ],
    "Chloe": [
        (3.2, "chat", "in", "Do you have anything free in September?"),
        (3, "chat", "read", "We do, Chloe: the 11th and the 25th are both open."),
        (2.5, "chat", "in", "The 25th would be perfect. What happens next?"),
    ],
    "Lena": [
        (54, "chat", "in", "Could we start at the show home instead?"),
        (53, "chat", "read", "Of course. We’ll meet you there at ten."),
        (52, "chat", "in", "Perfect, see you then"),
    ],
    "Sam": [(75, "sms", "failed", "Hi Sam, which bank of the river should we set up on?")],
    "Isla": [
        (101, "chat", "in", "Any news on our teaser? We can’t wait."),
        (100, "chat", "read", "It’s just gone to your inbox, Isla. Enjoy!"),
        (98, "chat", "in", "We watched the teaser ten times!"),
    ],
}
# Their last message needs no reply.
ANSWERED_NAMES = ["Lena", "Isla"]
# By first name: age in hours, note. These contacts have no messages.
NOTE_ROWS = {
    "Felix": (30, "Wants a 30-second cut for social as well as the main film."),
    "Daniel": (70, "The partners decide on budget at their next meeting."),
}


@transaction.atomic
def create_demo_conversations(studio: DemoStudio) -> None:
    assign_address(studio.workspace, Message.Channel.SMS, SMS_NUMBER)
    assign_address(studio.workspace, Message.Channel.EMAIL, INBOUND_EMAIL_ADDRESS)
    for name, rows in MESSAGE_ROWS.items():
        for age_hours, channel, state, body in rows:
            create_message(studio.contacts[name], age_hours, channel, state, body=body)
    record_unanswered_call(studio)
    for name in MESSAGE_ROWS:
        backdate_recent_activities(studio.contacts[name])
    create_showreel_message(studio)
    for name in ANSWERED_NAMES:
        mark_answered(conversation=lock_conversation(studio.contacts[name]))
    for name, (age_hours, note) in NOTE_ROWS.items():
        record_activity(
            contact=studio.contacts[name],
            kind=Activity.Kind.NOTE,
            actor=studio.contacts[name].owner,
            body=note,
            created_at=timezone.now() - timedelta(hours=age_hours),
        )


def create_message(
    contact: Contact, age_hours: float, channel: str, state: str, **fields: Any
) -> None:
    conversation = lock_conversation(contact)
    is_inbound = state in ("in", "unread")
    if subject := EMAIL_SUBJECTS.get(contact.first_name):
        fields["subject"] = f"Re: {subject}" if is_inbound else subject.capitalize()
    message = append_message(
        conversation,
        channel=channel,
        direction=Message.Direction.IN if is_inbound else Message.Direction.OUT,
        status=Message.Status.DELIVERED if is_inbound else state,
        error=Message.Error.UNDELIVERABLE if state == Message.Status.FAILED else "",
        sender=None if is_inbound else contact.owner,
        created_at=timezone.now() - timedelta(hours=age_hours),
        **fields,
    )
    if state == "unread":
        increment_unread_counts(conversation)
        notify_of_message(message=message)
    if not is_inbound:
        mark_answered(conversation=conversation)


def record_unanswered_call(studio: DemoStudio) -> None:
    workflow = Workflow.objects.get(workspace=studio.workspace, name="Follow-up")
    record_activity(
        contact=studio.contacts["Amara"],
        kind=Activity.Kind.CALL,
        actor=studio.owner,
        outcome=Activity.Outcome.NO_ANSWER,
        workflow_id=workflow.id,
        workflow_name=workflow.name,
        created_at=timezone.now() - timedelta(hours=49),
    )


def backdate_recent_activities(contact: Contact) -> None:
    """Move the entries that loading the demo recorded to before the contact's messages."""
    recent = {"created_at__gt": timezone.now() - timedelta(days=1)}
    changes = {"created_at": F("created_at") - timedelta(days=4)}
    contact.activities.filter(**recent).update(**changes)
    Message.objects.filter(activity__contact=contact, **recent).update(**changes)


def create_showreel_message(studio: DemoStudio) -> None:
    contact = studio.contacts["Amara"]
    template = Template.objects.get(workspace=studio.workspace, name="Wedding showreel")
    project = Project.objects.filter(contact=contact).latest("shoot_date")
    create_message(
        contact,
        0.3,
        Message.Channel.CHAT,
        Message.Status.READ,
        body=render_template(
            template=template, contact=contact, sender=studio.owner, project=project
        ),
        template_id=template.id,
        template_name=template.name,
        media_asset=template.media_asset,
    )
