import json
from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.messaging.addresses import assign_address
from slatebook.messaging.models import Message
from slatebook.messaging.signatures import build_signed_headers
from slatebook.messaging.tests.api import WEBHOOK_SECRET, post_webhook
from slatebook.messaging.tests.factories import SMS_NUMBER, create_outbound_message
from slatebook.workspaces.tests.factories import WorkspaceFactory

pytestmark = pytest.mark.usefixtures("sms_gateway")

SMS = {"id": "sms-1", "from": "+447700900123", "to": SMS_NUMBER, "body": "We’re in reception"}
EMAIL = {
    "id": "<1@example.com>",
    "from": "Mia@Example.com",
    "fromName": "Mia van Dijk",
    "to": "Northlight@in.example.com",
    "subject": "June wedding",
    "body": "Are you free?",
}


def build_sms_headers():
    return build_signed_headers(json.dumps(SMS).encode(), secret=WEBHOOK_SECRET)


def report_status(message, status, *, retry_count=0):
    payload = {"reference": f"{message.id}.{retry_count}", "status": status}
    assert post_webhook("status", payload).status_code == 204
    message.refresh_from_db()


def test_sms_joins_the_conversation_of_its_sender(conversation):
    assert post_webhook("sms", SMS).status_code == 204
    message = conversation.messages.get()
    assert (message.channel, message.direction, message.body) == ("sms", "in", SMS["body"])


def test_repeated_webhook_is_ignored():
    assert [post_webhook("sms", SMS).status_code for _ in range(2)] == [204, 204]
    assert (Message.objects.count(), Contact.objects.count()) == (1, 1)


def test_unknown_sender_becomes_a_lead(workspace):
    assign_address(workspace, "email", "northlight@in.example.com")
    post_webhook("email", EMAIL)
    fields = Contact.objects.values_list("full_name", "email", "type", "source").get()
    assert fields == ("Mia van Dijk", "mia@example.com", "lead", "message")


def test_known_sender_is_unchanged(workspace, contact):
    assign_address(workspace, "email", "northlight@in.example.com")
    assert post_webhook("email", EMAIL | {"from": contact.email}).status_code == 204
    assert Contact.objects.get().full_name == "Amara Nwosu"


def test_deleted_contact_never_matches(contact):
    Contact.objects.filter(id=contact.id).update(deleted_at=timezone.now())
    post_webhook("sms", SMS)
    assert Message.objects.get().conversation.contact != contact


def test_message_is_routed_by_its_recipient(contact):
    other_workspace = WorkspaceFactory()
    assign_address(other_workspace, "sms", "+447700900001")
    post_webhook("sms", SMS | {"to": "+447700900001"})
    assert Message.objects.get().workspace == other_workspace


def test_unknown_recipient_is_refused():
    response = post_webhook("sms", SMS | {"to": "+447700900001"})
    assert (response.status_code, response.json()["code"]) == (404, "unknown_recipient")


def test_sender_must_be_an_international_number():
    response = post_webhook("sms", SMS | {"from": "07700 900123"})
    assert get_field_error_codes(response) == {"from": "invalid_phone"}


@pytest.mark.parametrize("name", ["sms", "email", "status"])
def test_wrong_secret_is_refused(name):
    assert post_webhook(name, SMS, secret="another-secret").status_code == 401


def test_unsigned_request_is_refused(anonymous_client):
    assert anonymous_client.post("/webhooks/sms", SMS).status_code == 401


def test_changed_body_is_refused():
    response = post_webhook("sms", SMS | {"body": "Changed"}, headers=build_sms_headers())
    assert response.status_code == 401


def test_expired_signature_is_refused(time_machine):
    headers = build_sms_headers()
    time_machine.move_to(timezone.now() + timedelta(minutes=6))
    assert post_webhook("sms", SMS, headers=headers).status_code == 401


def test_webhooks_are_closed_without_a_secret(settings):
    settings.WEBHOOK_SECRET = ""
    assert post_webhook("sms", SMS, secret="").status_code == 401


def test_oversized_body_is_refused():
    assert post_webhook("sms", SMS | {"body": "x" * 1024 * 1024}).status_code == 413


@pytest.mark.parametrize(
    ("status", "expected_error"), [("sent", ""), ("delivered", ""), ("failed", "undeliverable")]
)
def test_status_report_advances_the_message(contact, status, expected_error):
    message = create_outbound_message(contact, channel="sms", status="queued")
    report_status(message, status)
    assert (message.status, message.error) == (status, expected_error)


def test_failure_report_from_before_a_retry_is_ignored(contact):
    message = create_outbound_message(contact, channel="sms", status="queued", retry_count=1)
    report_status(message, "failed", retry_count=0)
    assert message.status == "queued"


def test_status_report_does_not_touch_a_chat_message(contact):
    message = create_outbound_message(contact, channel="chat")
    report_status(message, "delivered")
    assert message.status == "sent"


def test_unknown_reference_is_acknowledged():
    assert post_webhook("status", {"reference": "notice-1", "status": "sent"}).status_code == 204
