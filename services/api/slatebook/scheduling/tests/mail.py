from email import message_from_bytes, policy
from unittest.mock import patch

from icalendar import Calendar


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
