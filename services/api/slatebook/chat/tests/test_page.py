from uuid import uuid4

import pytest

from slatebook.chat.public_views import ChatThrottle, ReplyThrottle
from slatebook.chat.serializers import MAX_REPLY_LENGTH
from slatebook.chat.tests.factories import create_link, publish_message
from slatebook.contacts.activities import record_activity
from slatebook.core.tests.api_client import count_queries, get_field_error_codes, get_result_ids
from slatebook.media.tests.factories import create_ready_asset
from slatebook.messaging.tests.factories import create_inbound_message, create_outbound_message


def post_reply(client, link, *, body="Thank you!", key=None):
    reply = {"body": body, "idempotencyKey": key or uuid4().hex}
    return client.post(f"{link.path}/messages", reply)


def post_receipt(client, link, message, status):
    response = client.post(f"{link.path}/receipts", {"status": status, "messageIds": [message.id]})
    assert response.status_code == 204
    message.refresh_from_db()


@pytest.mark.parametrize("method", ["get", "head"])
def test_link_preview_changes_no_state(anonymous_client, link, method):
    message = publish_message(link, body="Private text")
    response = getattr(anonymous_client, method)(link.path)
    message.refresh_from_db()
    link.refresh_from_db()
    assert (response.status_code, message.status, link.last_seen_at) == (200, "sent", None)
    assert "Private text" not in response.text


@pytest.mark.parametrize("suffix", ["", "/messages", "0"], ids=["page", "json", "revoked"])
def test_response_has_the_privacy_headers(anonymous_client, link, suffix):
    headers = anonymous_client.get(link.path + suffix).headers
    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["X-Robots-Tag"] == "noindex, nofollow"
    assert headers["Cache-Control"] == "no-store"
    assert headers["Content-Security-Policy"].startswith("default-src 'none'; script-src 'self';")


def test_business_name_is_escaped(anonymous_client, link, workspace):
    workspace.name = "<b>Films</b>"
    workspace.save()
    assert '<h1 dir="auto">&lt;b&gt;Films&lt;/b&gt;</h1>' in anonymous_client.get(link.path).text


def test_only_published_chat_messages_of_this_contact_are_listed(anonymous_client, link, owner):
    contact = link.conversation.contact
    expected = [create_inbound_message(contact), publish_message(link)]
    record_activity(contact=contact, kind="note", actor=owner, body="Internal")
    create_inbound_message(contact, channel="email")
    for fields in [{"channel": "sms"}, {"status": "queued"}, {"status": "failed"}]:
        create_outbound_message(contact, **fields)
    publish_message(create_link(owner))
    response = anonymous_client.get(f"{link.path}/messages")
    assert get_result_ids(response) == [str(message.id) for message in reversed(expected)]


def test_cursor_leads_to_earlier_messages(anonymous_client, link):
    oldest, _ = publish_message(link), publish_message(link)
    cursor = anonymous_client.get(f"{link.path}/messages?limit=1").json()["nextCursor"]
    response = anonymous_client.get(f"{link.path}/messages?cursor={cursor}")
    assert get_result_ids(response) == [str(oldest.id)]


def test_list_query_count_is_constant(anonymous_client, link, owner):
    for _ in range(3):
        publish_message(link, sender=owner, media_asset=create_ready_asset(owner))
    assert count_queries(anonymous_client, f"{link.path}/messages") == 3


def test_message_has_a_signed_video_url(anonymous_client, link, owner):
    message = publish_message(link, media_asset=create_ready_asset(owner))
    video = anonymous_client.get(f"{link.path}/messages/{message.id}").json()["video"]
    assert "signature=" in video["url"]


def test_message_of_another_contact_is_out_of_reach(anonymous_client, link, owner):
    message = publish_message(create_link(owner))
    post_receipt(anonymous_client, link, message, "read")
    assert message.status == "sent"
    assert anonymous_client.get(f"{link.path}/messages/{message.id}").status_code == 404


@pytest.mark.parametrize(
    ("receipts", "expected"),
    [
        (["delivered"], "delivered"),
        (["delivered", "read"], "read"),
        (["read", "delivered"], "read"),
    ],
)
def test_receipts_move_the_status_forward(anonymous_client, link, receipts, expected):
    message = publish_message(link)
    for status in receipts:
        post_receipt(anonymous_client, link, message, status)
    assert message.status == expected


def test_reply_opens_the_chat_window(anonymous_client, link):
    assert post_reply(anonymous_client, link).status_code == 201
    link.conversation.refresh_from_db()
    assert link.conversation.is_chat_window_open


def test_repeated_reply_is_stored_once(anonymous_client, link):
    key = uuid4().hex
    replies = [post_reply(anonymous_client, link, key=key).json() for _ in range(2)]
    assert [reply["replyKey"] for reply in replies] == [key, key]
    assert link.filter_messages().count() == 1


@pytest.mark.parametrize(
    ("body", "code"), [(" \n", "blank"), ("a" * (MAX_REPLY_LENGTH + 1), "max_length")], ids=len
)
def test_invalid_reply_is_refused(anonymous_client, link, body, code):
    assert get_field_error_codes(post_reply(anonymous_client, link, body=body)) == {"body": code}


def test_replies_are_limited_per_link(anonymous_client, link, owner, monkeypatch):
    monkeypatch.setattr(ReplyThrottle, "rate", "1/minute")
    targets = [link, link, create_link(owner)]
    assert [post_reply(anonymous_client, item).status_code for item in targets] == [201, 429, 201]


def test_page_is_limited_per_ip(anonymous_client, link, monkeypatch):
    monkeypatch.setattr(ChatThrottle, "rate", "1/minute")
    anonymous_client.get("/chat/unknown")
    response = anonymous_client.get(link.path)
    assert response.status_code == 429
    assert "Try again in a minute" in response.text
