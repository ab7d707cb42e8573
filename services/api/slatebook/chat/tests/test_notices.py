from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.core.mail import EmailMessage
from django.test import TestCase

from slatebook.chat import notice_transports, notices
from slatebook.chat.tasks import enqueue_due_notices, send_chat_notice
from slatebook.chat.tests.factories import create_link, publish_message
from slatebook.contacts.services import update_contact
from slatebook.media.tests.factories import create_ready_asset
from slatebook.messaging.status import advance_message_status
from slatebook.messaging.tests.factories import assign_sms_number


@pytest.fixture
def advance_clock(time_machine):
    """Freeze time, and return a function that moves it on and runs the periodic task."""
    time_machine.move_to("2027-06-14T09:00:00Z", tick=False)

    def advance(**duration):
        time_machine.shift(timedelta(**duration))
        enqueue_due_notices()

    return advance


def test_first_message_is_announced_by_email_at_once(link, owner, mailoutbox):
    publish_message(link, body="Tom & <Jo>", sender=owner, media_asset=create_ready_asset(owner))
    (email,) = mailoutbox
    assert (email.to, email.reply_to) == (["amara@example.com"], [owner.email])
    assert email.subject == "Northlight Films sent you a video"
    assert link.url in email.body
    assert "Tom & <Jo>" in email.body
    assert "Tom &amp; &lt;Jo&gt;" in email.alternatives[0].content


def test_contact_without_email_gets_an_sms(owner, settings, monkeypatch):
    settings.SMS_GATEWAY_URL, settings.WEBHOOK_SECRET = "http://gateway.invalid", "secret"
    assign_sms_number(owner.workspace)
    monkeypatch.setattr(notice_transports, "send_sms", send_sms := Mock())
    link = create_link(owner, email="", phone="+447700900123")
    publish_message(link)
    assert send_sms.call_args.kwargs["to"] == "+447700900123"
    assert send_sms.call_args.kwargs["body"].endswith(link.url)


def test_unreachable_contact_leaves_no_pending_notice(owner):
    link = create_link(owner, email="", phone="+447700900123")
    publish_message(link)
    link.refresh_from_db()
    assert (link.notice_due_at, link.last_notice_at) == (None, None)


def test_later_messages_share_one_notice_after_15_minutes(advance_clock, link, mailoutbox):
    for _ in range(3):
        publish_message(link)
        advance_clock(minutes=1)
    advance_clock(minutes=11, seconds=59)
    assert len(mailoutbox) == 1
    advance_clock(seconds=1)
    assert [email.subject for email in mailoutbox[1:]] == ["Northlight Films sent you 2 messages"]


def test_message_read_before_its_notice_is_not_announced(advance_clock, link, mailoutbox):
    publish_message(link)
    advance_clock(minutes=1)
    advance_message_status(message=publish_message(link), status="read")
    advance_clock(minutes=15)
    assert len(mailoutbox) == 1


def test_message_is_announced_only_once(advance_clock, link, mailoutbox):
    publish_message(link)
    send_chat_notice(str(link.id))
    advance_clock(hours=1)
    assert len(mailoutbox) == 1


def test_notice_waits_while_the_page_is_open(advance_clock, anonymous_client, link, mailoutbox):
    anonymous_client.get(f"{link.path}/messages")
    publish_message(link)
    assert mailoutbox == []
    advance_clock(seconds=90)
    assert len(mailoutbox) == 1


def test_muting_stops_notices_until_it_is_undone(anonymous_client, link, mailoutbox):
    email_counts = []
    for is_muted in (True, False):
        anonymous_client.put(f"{link.path}/notices", {"isMuted": is_muted})
        publish_message(link)
        email_counts.append(len(mailoutbox))
    assert email_counts == [0, 1]


def test_notice_is_retried_after_an_smtp_failure(advance_clock, link, mailoutbox, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(EmailMessage, "send", Mock(side_effect=ConnectionRefusedError))
        publish_message(link)
    advance_clock(minutes=2)
    assert len(mailoutbox) == 1


def test_refused_address_is_not_retried(advance_clock, link, monkeypatch):
    error = SMTPRecipientsRefused({"a@example.com": (550, b"No such user")})
    monkeypatch.setattr(EmailMessage, "send", send := Mock(side_effect=error))
    publish_message(link)
    advance_clock(minutes=2)
    assert send.call_count == 1


def test_retries_are_bounded(advance_clock, link, monkeypatch):
    monkeypatch.setattr(EmailMessage, "send", send := Mock(side_effect=ConnectionRefusedError))
    publish_message(link)
    for _ in range(notices.MAX_ATTEMPT_COUNT + 2):
        advance_clock(minutes=2)
    assert send.call_count == notices.MAX_ATTEMPT_COUNT
    assert not notices.filter_due_links().exists()


def test_message_published_during_an_attempt_gets_the_next_notice(
    advance_clock, link, mailoutbox, monkeypatch
):
    def publish_later_message(*args):
        advance_clock(seconds=1)
        publish_message(link, body="Late")

    with monkeypatch.context() as patch:
        patch.setattr(notices, "transmit_notice", publish_later_message)
        publish_message(link)
    advance_clock(minutes=15)
    assert ["Late" in email.body for email in mailoutbox] == [True]


def test_corrected_address_gets_the_new_link(advance_clock, link, mailoutbox):
    publish_message(link)
    with TestCase.captureOnCommitCallbacks(execute=True):
        update_contact(contact=link.conversation.contact, email="right@example.com")
    advance_clock(minutes=15)
    link.refresh_from_db()
    assert [(email.to, link.url in email.body) for email in mailoutbox] == [
        (["amara@example.com"], False),
        (["right@example.com"], True),
    ]


def test_deleted_contact_gets_no_notice(advance_clock, owner_client, link, mailoutbox):
    publish_message(link)
    owner_client.delete(f"/contacts/{link.conversation.contact_id}")
    advance_clock(minutes=15)
    assert len(mailoutbox) == 1
