"""Users' text is stored as typed, and stays text wherever the server writes it."""

import csv
from dataclasses import replace
from datetime import timedelta
from email import message_from_bytes, policy
from io import StringIO

import pytest
from django.core import mail
from django.utils import timezone
from django.utils.html import escape

from slatebook.chat.tests.factories import create_link, publish_message
from slatebook.chat.tokens import build_token
from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.core.tests.request_schemas import get_body_schema, list_types
from slatebook.core.tests.route_cases import CASES, send_request
from slatebook.funnels.tests.factories import create_owned_funnel
from slatebook.media.tests.factories import create_ready_asset
from slatebook.messaging.tests.api import send_message
from slatebook.messaging.tests.factories import create_owned_conversation
from slatebook.messaging.video_links import get_or_create_video_url
from slatebook.scheduling.tests.api import build_booking_body
from slatebook.scheduling.tests.factories import create_service
from slatebook.scheduling.tests.mail import list_contact_emails, parse_event
from slatebook.workspaces.tests.factories import OwnerFactory

MARKUP = "<i>x</i>"
# Fits the shortest limit, a tag's 50 characters.
TEXT = f"🎬 مرحبا {MARKUP} 5% %s \"a\" 'b' \\;,\nBcc: é@x.io"
ONE_LINE_TEXT = TEXT.replace("\n", " ")
CODE_FIELDS = {
    "code",
    "currency",
    "idempotencyKey",
    "phone",
    "phoneRegion",
    "refreshToken",
    "timezone",
}
# The fields that select the variant of a request in which its text fields apply.
BODY_OVERRIDES = {
    "POST /conversations/{id}/messages": {"channel": "email", "body": "Hello"},
    "POST /custom-fields": {"kind": "select", "options": ["Barn"]},
}


def is_text_field(name, schema):
    is_string = "string" in list_types(schema) and not {"enum", "format"} & set(schema)
    return is_string and name not in CODE_FIELDS


def build_text_body(case):
    body = {}
    for name, schema in get_body_schema(case).get("properties", {}).items():
        if is_text_field(name, schema):
            body[name] = TEXT
        elif is_text_field(name, schema.get("items", {})):
            body[name] = [TEXT]
    return body


def count_text(value):
    if isinstance(value, dict | list):
        return sum(map(count_text, value.values() if isinstance(value, dict) else value))
    return value == TEXT


@pytest.fixture
def owner(db):
    return OwnerFactory(name=TEXT, workspace__name=TEXT)


@pytest.mark.parametrize("case", list(filter(build_text_body, CASES)), ids=str)
def test_every_text_field_returns_the_text_as_typed(case, db):
    owner = OwnerFactory()
    parts, text_body = case.build_request(owner), build_text_body(case)
    body = parts.body | BODY_OVERRIDES.get(str(case), {}) | text_body
    if "/conversations/" in case.path:
        del body["templateId"]
    if str(case) == "PATCH /custom-fields/{id}":
        parts.path_ids["id"] = create_field(owner.workspace, "select", options=["Barn"]).id
    response = send_request(create_client(owner), case, replace(parts, body=body))
    assert response.status_code < 300, response.content
    assert count_text(response.json()) >= len(text_body), response.json()


def test_custom_value_and_name_are_read_back_and_found(owner_client, workspace):
    field_id = str(create_field(workspace).id)
    body = {"firstName": TEXT, "email": "a@example.com", "customValues": {field_id: TEXT}}
    contact_id = owner_client.post("/contacts", body).json()["id"]
    assert owner_client.get(f"/contacts/{contact_id}").json()["customValues"] == {field_id: TEXT}
    [found] = owner_client.get("/contacts", {"search": TEXT}).json()["results"]
    assert found["firstName"] == TEXT


def test_public_pages_escape_the_text(owner, anonymous_client):
    link = create_link(owner, first_name=TEXT)
    form_path = f"/f/{create_owned_funnel(owner, name=TEXT).form_slug}"
    asset = create_ready_asset(owner)
    pages = [
        anonymous_client.get(f"/chat/{build_token(link.key)}"),
        anonymous_client.get(form_path),
        anonymous_client.get(f"{form_path}/thanks"),
        anonymous_client.post(form_path, {"name": TEXT, "message": TEXT}, format="multipart"),
        anonymous_client.get(
            get_or_create_video_url(contact=link.conversation.contact, asset=asset)
        ),
    ]
    for page in pages:
        assert escape(TEXT) in page.text
        assert MARKUP not in page.text


def test_emails_gain_no_header_and_no_markup(owner, owner_client):
    conversation = create_owned_conversation(owner, first_name=TEXT)
    send_message(owner_client, conversation, channel="email", subject=TEXT, body=TEXT)
    publish_message(create_link(owner, first_name=TEXT), body=TEXT)
    owner_client.post("/members", {"email": "ben@example.com"})
    book_appointment(owner_client, owner)
    assert len(mail.outbox) == 4
    for email in mail.outbox:
        message = message_from_bytes(email.message().as_bytes(), policy=policy.default)
        assert "Bcc" not in message
        assert len(message["From"].addresses) == 1
        assert ONE_LINE_TEXT in message["Subject"]
        assert MARKUP in message.get_body(["plain"]).get_content()
        assert MARKUP not in message.get_body(["html"]).get_content()


def book_appointment(client, owner):
    start = timezone.now().replace(second=0, microsecond=0) + timedelta(days=7)
    service = create_service(owner, name=TEXT)
    body = build_booking_body(owner, service=service, address=TEXT, startUtc=start)
    assert client.post("/appointments", body).status_code == 201


def test_calendar_attachment_keeps_the_text_in_its_property(owner, owner_client):
    book_appointment(owner_client, owner)
    event = parse_event(list_contact_emails()[0])
    assert (event["location"], event["summary"]) == (TEXT, f"{TEXT} with {ONE_LINE_TEXT}")


def test_csv_export_keeps_the_text_in_its_cell(owner, owner_client):
    create_owned_contact(owner, first_name=TEXT, last_name=TEXT, company=TEXT)
    content = owner_client.get("/contacts/export").getvalue().decode("utf-8-sig")
    _, row = csv.reader(StringIO(content, newline=""))
    assert row.count(TEXT) == 3
