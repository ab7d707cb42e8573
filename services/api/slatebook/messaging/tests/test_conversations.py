from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.media.models import MediaAsset
from slatebook.media.tests.factories import create_ready_asset
from slatebook.messaging.models import Message
from slatebook.messaging.tests.factories import (
    create_inbound_message,
    create_outbound_message,
    create_owned_conversation,
)
from slatebook.messaging.video_links import get_or_create_video_url
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def member(workspace):
    return MemberFactory(workspace=workspace, permissions=["contacts.all", "conversations"])


def record_note(contact, body="Prefers mornings", **fields):
    return record_activity(contact=contact, kind="note", actor=None, body=body, **fields)


def record_project_activity(contact):
    return record_activity(contact=contact, kind="status_change", actor=None, subject="project")


def get_first_row(client):
    return client.get("/conversations").json()["results"][0]


def get_detail(client, conversation):
    return client.get(f"/conversations/{conversation.id}").json()


def test_open_returns_the_one_conversation_of_a_contact(owner, owner_client):
    body = {"contactId": create_owned_contact(owner).id}
    first, second = (owner_client.post("/conversations", body).json() for _ in range(2))
    assert first["id"] == second["id"]


def test_list_puts_the_newest_message_first(owner, owner_client, conversation):
    other = create_owned_conversation(owner)
    create_inbound_message(conversation.contact)
    assert get_result_ids(owner_client.get("/conversations")) == [
        str(conversation.id),
        str(other.id),
    ]


@pytest.mark.parametrize(("is_hiding", "expected_count"), [("true", 0), ("false", 1)])
def test_activity_only_conversation_can_be_hidden(owner_client, contact, is_hiding, expected_count):
    record_note(contact)
    response = owner_client.get("/conversations", {"hideActivityOnly": is_hiding})
    assert len(get_result_ids(response)) == expected_count


def test_activity_does_not_replace_a_message_in_the_preview(owner_client, contact):
    create_inbound_message(contact, body="Are you\nfree?")
    record_note(contact)
    row = get_first_row(owner_client)
    assert (row["lastMessage"]["body"], row["unreadCount"]) == ("Are you free?", 1)


def test_preview_skips_an_activity_that_the_member_may_not_see(member, contact):
    note = record_note(contact)
    record_project_activity(contact)
    assert get_first_row(create_client(member))["lastMessage"]["activity"]["id"] == str(note.id)


def test_preview_is_null_when_every_activity_is_hidden(member, contact):
    record_project_activity(contact)
    assert get_first_row(create_client(member))["lastMessage"] is None


def test_replayed_activity_keeps_its_time_in_the_history(owner_client, conversation, contact):
    record_note(contact, "Newer")
    record_note(contact, "Older", created_at=timezone.now() - timedelta(hours=1))
    entries = owner_client.get(f"/conversations/{conversation.id}/messages").json()["results"]
    assert [entry["activity"]["body"] for entry in entries] == ["Newer", "Older"]


def test_history_omits_an_activity_that_the_member_may_not_see(member, conversation, contact):
    message = create_inbound_message(contact)
    record_project_activity(contact)
    response = create_client(member).get(f"/conversations/{conversation.id}/messages")
    assert get_result_ids(response) == [str(message.id)]


def test_hidden_activity_entry_is_forbidden_by_id(member, contact):
    entry = Message.objects.get(activity=record_project_activity(contact))
    assert create_client(member).get(f"/messages/{entry.id}").status_code == 403


def test_history_is_paginated(owner_client, conversation, contact):
    older, _ = create_inbound_message(contact), create_inbound_message(contact)
    path = f"/conversations/{conversation.id}/messages"
    cursor = owner_client.get(path, {"limit": 1}).json()["nextCursor"]
    assert get_result_ids(owner_client.get(path, {"cursor": cursor})) == [str(older.id)]


@pytest.mark.parametrize("text", ["amara nw", "07700 900123", "amara@example.com"])
def test_search_matches_the_contact(owner, owner_client, conversation, text):
    create_owned_conversation(owner, first_name="Noor", last_name="Haddad")
    response = owner_client.get("/conversations", {"search": text})
    assert get_result_ids(response) == [str(conversation.id)]


def test_search_omits_a_contact_of_another_member(workspace, conversation):
    ana = MemberFactory(workspace=workspace, permissions=["contacts.assigned", "conversations"])
    assert get_result_ids(create_client(ana).get("/conversations", {"search": "amara"})) == []


def test_deleted_contact_hides_the_conversation(owner_client, contact):
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now())
    assert get_result_ids(owner_client.get("/conversations")) == []


def test_deleted_contacts_conversation_and_message_are_not_found(owner_client, contact):
    message = create_inbound_message(contact)
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now())
    assert owner_client.get(f"/conversations/{message.conversation_id}").status_code == 404
    assert owner_client.get(f"/messages/{message.id}").status_code == 404


def test_detail_lists_only_channels_with_an_address(owner, owner_client):
    detail = get_detail(owner_client, create_owned_conversation(owner))
    assert detail["availableChannels"] == ["chat", "email"]


def test_detail_defaults_to_the_channel_of_the_last_message(owner_client, conversation):
    create_inbound_message(conversation.contact, channel="sms")
    assert get_detail(owner_client, conversation)["defaultChannel"] == "sms"


@pytest.mark.parametrize(
    ("addresses", "expected"),
    [({"email": "kim@example.com"}, "chat"), ({"email": "", "phone": "+447700900123"}, "sms")],
)
def test_first_message_defaults_to_chat_unless_the_contact_has_only_a_phone(
    owner, owner_client, addresses, expected
):
    conversation = create_owned_conversation(owner, **addresses)
    assert get_detail(owner_client, conversation)["defaultChannel"] == expected


def test_detail_reports_the_end_of_the_chat_window(conversation, owner, time_machine):
    time_machine.move_to("2027-06-14T09:00:00Z", tick=False)
    create_inbound_message(conversation.contact)
    detail = get_detail(create_client(owner), conversation)
    assert (detail["isChatWindowOpen"], detail["chatWindowEndsAt"]) == (
        True,
        "2027-06-15T09:00:00Z",
    )


def test_sms_mode_is_device_without_a_number(owner_client, conversation):
    assert get_detail(owner_client, conversation)["smsMode"] == "device"


def test_sms_mode_is_gateway_with_a_number(owner_client, conversation, sms_gateway):
    assert get_detail(owner_client, conversation)["smsMode"] == "gateway"


def test_current_project_needs_the_projects_permission(owner, owner_client, member, conversation):
    create_owned_project(owner, contact=conversation.contact, title="Wedding")
    assert get_detail(owner_client, conversation)["currentProject"]["title"] == "Wedding"
    assert get_detail(create_client(member), conversation)["currentProject"] is None


def test_video_is_as_visible_as_its_conversation(owner, member, contact):
    asset = create_ready_asset(owner)
    create_outbound_message(contact, media_asset=asset)
    ana = MemberFactory(
        workspace=owner.workspace, permissions=["contacts.assigned", "conversations"]
    )
    assert list(MediaAsset.objects.filter_by_access(member)) == [asset]
    assert list(MediaAsset.objects.filter_by_access(ana)) == []


def test_deleting_the_workspace_deletes_its_messages(owner, contact):
    asset = create_ready_asset(owner)
    create_outbound_message(contact, media_asset=asset)
    get_or_create_video_url(contact=contact, asset=asset)
    record_note(contact)
    owner.workspace.delete()
    assert not Message.objects.exists()


def test_list_query_count_is_constant(owner, owner_client):
    for _ in range(3):
        create_inbound_message(create_owned_contact(owner))
        record_activity(contact=create_owned_contact(owner), kind="note", actor=owner)
    assert count_queries(owner_client, "/conversations") == 6


def test_history_query_count_is_constant(owner, owner_client, conversation, contact):
    for _ in range(3):
        create_outbound_message(contact, sender=owner, media_asset=create_ready_asset(owner))
        record_activity(contact=contact, kind="note", actor=owner)
    assert count_queries(owner_client, f"/conversations/{conversation.id}/messages") == 4
