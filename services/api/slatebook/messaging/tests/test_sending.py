from concurrent.futures import ThreadPoolExecutor

import pytest
from django.db import connection

from slatebook.contacts.models import Activity
from slatebook.core.tests.api_client import create_client, get_field_error_codes
from slatebook.media.tests.factories import create_ready_asset
from slatebook.message_templates.tests.factories import (
    create_approved_template,
    create_pending_template,
)
from slatebook.messaging.models import Message
from slatebook.messaging.services import send_text_message
from slatebook.messaging.tests.api import get_refusal_code, post_message, send_message
from slatebook.messaging.tests.factories import create_inbound_message, create_owned_conversation
from slatebook.projects.tests.factories import create_owned_project


def post_device_sms(client, conversation, **body):
    path = f"/conversations/{conversation.id}/device-sms"
    return client.post(path, {"idempotencyKey": "key-1", **body})


def test_media_template_moves_from_queued_to_sent(owner, owner_client, conversation):
    asset = create_ready_asset(owner)
    template = create_approved_template(owner, media_asset=asset)
    queued = post_message(owner_client, conversation, templateId=template.id).json()
    sent = owner_client.get(f"/messages/{queued['id']}").json()
    assert (queued["status"], sent["status"]) == ("queued", "sent")
    assert (sent["body"], sent["media"]["id"]) == ("Hi Amara, here is our showreel.", str(asset.id))


def test_send_emits_new_and_status_events(owner_client, conversation, published_events):
    message = send_message(owner_client, conversation, channel="email", body="Hello")
    names = [name for name, payload, _ in published_events if payload["id"] == str(message.id)]
    assert names == ["message:new", "message:status"]


def test_message_outlives_its_template(owner, owner_client, conversation):
    template = create_approved_template(owner, media_asset=create_ready_asset(owner))
    message = send_message(owner_client, conversation, templateId=template.id)
    template.delete()
    body = owner_client.get(f"/messages/{message.id}").json()
    assert (body["templateName"], body["media"]["status"]) == ("Wedding showreel", "ready")


def test_unapproved_template_is_refused(owner, owner_client, conversation):
    template = create_pending_template(owner)
    response = post_message(owner_client, conversation, templateId=template.id)
    assert get_refusal_code(response) == "template_not_approved"


def test_missing_variable_is_named(owner, owner_client, conversation):
    template = create_approved_template(owner, body="See you on {{shoot_date}}")
    response = post_message(owner_client, conversation, templateId=template.id)
    assert get_refusal_code(response) == "template_variable_missing"
    assert response.json()["details"] == {"missingVariables": ["shoot_date"]}


def test_project_and_typed_values_fill_a_template(owner, owner_client, conversation):
    message = send_message(
        owner_client,
        conversation,
        templateId=create_approved_template(owner, body="{{project_title}}: {{shoot_date}}").id,
        projectId=create_owned_project(owner, contact=conversation.contact).id,
        variables={"shoot_date": "Friday"},
    )
    assert message.body == "Brand film: Friday"


def test_project_of_another_contact_is_refused(owner, owner_client, conversation):
    response = post_message(
        owner_client,
        conversation,
        templateId=create_approved_template(owner).id,
        projectId=create_owned_project(owner).id,
    )
    assert get_field_error_codes(response) == {"projectId": "wrong_contact"}


def test_template_of_another_channel_is_refused(owner, owner_client, conversation):
    template = create_approved_template(owner, channel="chat")
    response = post_message(owner_client, conversation, channel="email", templateId=template.id)
    assert get_field_error_codes(response) == {"templateId": "channel_mismatch"}


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"channel": "email"}, {"body": "required"}),
        ({"channel": "email", "body": "  "}, {"body": "blank"}),
        ({"body": "Hello"}, {"channel": "required"}),
        ({"channel": "sms", "body": "x" * 1601}, {"body": "max_length"}),
    ],
)
def test_invalid_text_is_refused(owner_client, conversation, body, expected):
    assert get_field_error_codes(post_message(owner_client, conversation, **body)) == expected


def test_chat_window_is_closed_without_an_inbound_message(owner_client, conversation):
    response = post_message(owner_client, conversation, channel="chat", body="Hello")
    assert get_refusal_code(response) == "window_closed"


@pytest.mark.parametrize(("send_time", "expected_status"), [("09:00:00", 201), ("09:00:01", 422)])
def test_chat_window_ends_24_hours_after_the_last_inbound_chat_message(
    owner, conversation, time_machine, send_time, expected_status
):
    time_machine.move_to("2027-06-14T09:00:00Z", tick=False)
    create_inbound_message(conversation.contact, channel="chat")
    time_machine.move_to("2027-06-15T08:00:00Z", tick=False)
    create_inbound_message(conversation.contact, channel="email")
    time_machine.move_to(f"2027-06-15T{send_time}Z", tick=False)
    response = post_message(create_client(owner), conversation, channel="chat", body="Hello")
    assert response.status_code == expected_status


def test_channel_without_an_address_is_refused(owner, owner_client, sms_gateway):
    conversation = create_owned_conversation(owner)
    response = post_message(owner_client, conversation, channel="sms", body="Hello")
    assert get_refusal_code(response) == "channel_unavailable"


def test_sms_without_a_workspace_number_is_refused(owner_client, conversation):
    response = post_message(owner_client, conversation, channel="sms", body="Hello")
    assert get_refusal_code(response) == "sms_not_configured"


def test_repeated_key_sends_once(owner_client, conversation, mailoutbox):
    body = {"channel": "email", "body": "Hello", "idempotencyKey": "key-1"}
    first, second = (send_message(owner_client, conversation, **body) for _ in range(2))
    assert (first.id, len(mailoutbox)) == (second.id, 1)


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_with_one_key_send_once(owner, contact, mailoutbox):
    def send_email(_):
        try:
            return send_text_message(
                contact=contact, channel="email", body="Hi", sender=owner, idempotency_key="key-1"
            ).id
        finally:
            connection.close()

    with ThreadPoolExecutor(4) as executor:
        message_ids = set(executor.map(send_email, range(4)))
    contact_emails = [email for email in mailoutbox if email.to == [contact.email]]
    assert (len(message_ids), len(contact_emails)) == (1, 1)


def test_device_sms_records_an_activity_and_no_message(owner_client, conversation):
    response = post_device_sms(owner_client, conversation, body="On our way")
    assert response.json() == {"phone": "+447700900123", "body": "On our way"}
    entry = Message.objects.get()
    assert (entry.kind, entry.activity.kind) == ("activity", "device_sms")


def test_repeated_device_sms_records_once(owner_client, conversation):
    for _ in range(2):
        assert post_device_sms(owner_client, conversation, body="On our way").status_code == 201
    assert Activity.objects.count() == 1


def test_device_sms_template_links_its_video(owner, owner_client, conversation, client):
    template = create_approved_template(owner, channel="sms", media_asset=create_ready_asset(owner))
    response = post_device_sms(owner_client, conversation, templateId=template.id)
    text, video_url = response.json()["body"].splitlines()
    assert text == "Hi Amara, here is our showreel."
    assert "<video" in client.get(video_url).text


def test_device_sms_refuses_an_unapproved_template(owner, owner_client, conversation):
    template = create_pending_template(owner, channel="sms")
    response = post_device_sms(owner_client, conversation, templateId=template.id)
    assert get_refusal_code(response) == "template_not_approved"
