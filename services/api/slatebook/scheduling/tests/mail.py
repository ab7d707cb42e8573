from email import message_from_bytes, policy
from unittest.mock import patch

from django.core import mail
from icalendar import Calendar

from slatebook.workspaces.models import Member


def simulate_smtp_outage():
    target = "django.core.mail.backends.locmem.EmailBackend.send_messages"
    return patch(target, side_effect=ConnectionRefusedError)


def parse_attachment(email):
    message = message_from_bytes(email.message().as_bytes(), policy=policy.default)
    [attachment] = message.iter_attachments()
    calendar = Calendar.from_ical(attachment.get_content())
    assert attachment.get_content_type() == "text/calendar"
    assert attachment.get_param("method") == calendar["method"]
    return calendar


def parse_event(email):
    return parse_attachment(email).events[0]


def list_contact_emails():
    """Return the sent e-mails except the team's notifications of leads and bookings."""
    return [
        email for email in mail.outbox if not Member.objects.filter(email__in=email.to).exists()
    ]
