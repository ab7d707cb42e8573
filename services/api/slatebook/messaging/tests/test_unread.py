import pytest
from django.utils import timezone

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Contact
from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.messaging.status import advance_message_status
from slatebook.messaging.tests.factories import (
    create_inbound_message,
    create_outbound_message,
    create_owned_conversation,
)
from slatebook.workspaces.tests.factories import MemberFactory


def get_unread_count(client):
    return client.get("/conversations/unread").json()["unreadCount"]


def post_read(client, conversation, **body):
    assert client.post(f"/conversations/{conversation.id}/read", body).status_code == 204


def list_awaiting_ids(client):
    return get_result_ids(client.get("/conversations", {"awaitingReply": "true"}))


def test_totals_count_messages_and_conversations(owner, owner_client, contact):
    for sender in (contact, contact, create_owned_conversation(owner).contact):
        create_inbound_message(sender)
    totals = owner_client.get("/conversations/unread").json()
    assert totals == {"unreadCount": 3, "conversationCount": 2}


def test_total_takes_one_query_after_authentication(owner_client, contact):
    create_inbound_message(contact)
    assert count_queries(owner_client, "/conversations/unread") == 3


def test_outbound_messages_and_activities_are_not_unread(owner_client, contact):
    create_outbound_message(contact)
    record_activity(contact=contact, kind="note", actor=None)
    assert get_unread_count(owner_client) == 0


def test_read_state_is_kept_per_member(workspace, owner_client, conversation):
    ana = MemberFactory(workspace=workspace, permissions=["contacts.all", "conversations"])
    create_inbound_message(conversation.contact)
    post_read(owner_client, conversation)
    assert (get_unread_count(owner_client), get_unread_count(create_client(ana))) == (0, 1)


def test_message_after_the_one_on_screen_stays_unread(owner_client, conversation, contact):
    on_screen, _ = create_inbound_message(contact), create_inbound_message(contact)
    post_read(owner_client, conversation, messageId=on_screen.id)
    assert get_unread_count(owner_client) == 1


def test_stale_read_request_does_not_raise_the_count(owner_client, conversation, contact):
    older, _ = create_inbound_message(contact), create_inbound_message(contact)
    post_read(owner_client, conversation)
    post_read(owner_client, conversation, messageId=older.id)
    assert get_unread_count(owner_client) == 0


def test_reading_notifies_only_the_reader(owner, owner_client, conversation, published_events):
    create_inbound_message(conversation.contact)
    post_read(owner_client, conversation)
    expected = ("conversation:changed", {"id": str(conversation.id)}, f"member:{owner.id}")
    assert expected in published_events


def test_total_omits_a_contact_that_was_reassigned(workspace, owner):
    ana = MemberFactory(workspace=workspace, permissions=["contacts.assigned", "conversations"])
    contact = create_owned_conversation(ana).contact
    create_inbound_message(contact)
    assert get_unread_count(create_client(ana)) == 1
    Contact.objects.filter(id=contact.id).update(owner=owner)
    assert get_unread_count(create_client(ana)) == 0


def test_total_omits_a_deleted_contact(owner_client, contact):
    create_inbound_message(contact)
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now())
    assert get_unread_count(owner_client) == 0


def test_unread_filter_keeps_unread_conversations(owner, owner_client, conversation):
    create_owned_conversation(owner)
    create_inbound_message(conversation.contact)
    response = owner_client.get("/conversations", {"unread": "true"})
    assert get_result_ids(response) == [str(conversation.id)]


@pytest.mark.parametrize(
    ("has_sender", "status", "expected_count"),
    [(True, "sent", 0), (True, "failed", 1), (False, "sent", 1)],
)
def test_only_a_sent_message_from_a_member_is_a_reply(
    owner, owner_client, contact, has_sender, status, expected_count
):
    create_inbound_message(contact)
    reply = create_outbound_message(contact, status="queued", sender=owner if has_sender else None)
    advance_message_status(message=reply, status=status)
    assert len(list_awaiting_ids(owner_client)) == expected_count


@pytest.mark.parametrize(("answer_count", "expected_count"), [(1, 1), (2, 0)])
def test_conversation_awaits_a_reply_again_if_its_only_answer_fails(
    owner, owner_client, contact, answer_count, expected_count
):
    create_inbound_message(contact)
    for _ in range(answer_count):
        answer = create_outbound_message(contact, channel="sms", status="queued", sender=owner)
        advance_message_status(message=answer, status="sent")
    advance_message_status(message=answer, status="failed", error="undeliverable")
    assert len(list_awaiting_ids(owner_client)) == expected_count


def test_receipt_of_an_earlier_message_is_not_a_reply(owner, owner_client, conversation, contact):
    earlier = create_outbound_message(contact, sender=owner)
    create_inbound_message(contact)
    advance_message_status(message=earlier, status="read")
    assert list_awaiting_ids(owner_client) == [str(conversation.id)]


def test_conversation_can_be_marked_answered(owner_client, conversation):
    create_inbound_message(conversation.contact)
    owner_client.post(f"/conversations/{conversation.id}/mark-answered")
    assert list_awaiting_ids(owner_client) == []
