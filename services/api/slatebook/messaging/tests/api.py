"""Requests that several messaging test modules make."""

import json
from uuid import uuid4

from slatebook.core.tests.api_client import create_client
from slatebook.messaging.models import Message
from slatebook.messaging.signatures import build_signed_headers

WEBHOOK_SECRET = "test-webhook-secret"


def post_message(client, conversation, **body):
    path = f"/conversations/{conversation.id}/messages"
    return client.post(path, {"idempotencyKey": uuid4().hex, **body})


def send_message(client, conversation, **body):
    """Return the stored message, after its first delivery attempt."""
    response = post_message(client, conversation, **body)
    assert response.status_code == 201, response.content
    return Message.objects.get(id=response.json()["id"])


def get_refusal_code(response):
    assert response.status_code == 422, response.content
    return response.json()["code"]


def post_webhook(name, payload, *, secret=WEBHOOK_SECRET, headers=None):
    content = json.dumps(payload).encode()
    return create_client().post(
        f"/webhooks/{name}",
        content,
        content_type="application/json",
        headers=headers or build_signed_headers(content, secret=secret),
    )
