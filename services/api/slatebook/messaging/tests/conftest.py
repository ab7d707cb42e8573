import json
from dataclasses import dataclass, field

import httpx
import pytest

from slatebook.messaging.signatures import is_signature_valid
from slatebook.messaging.tests.api import WEBHOOK_SECRET
from slatebook.messaging.tests.factories import assign_sms_number, create_owned_conversation


@dataclass
class MockGateway:
    status_code: int = 202
    payloads: list = field(default_factory=list)

    def post(self, url, *, content, headers, timeout):
        assert is_signature_valid(content, headers=headers, secret=WEBHOOK_SECRET)
        self.payloads.append(json.loads(content))
        return httpx.Response(self.status_code)


@pytest.fixture
def conversation(owner):
    return create_owned_conversation(owner, email="amara@example.com", phone="+447700900123")


@pytest.fixture
def contact(conversation):
    return conversation.contact


@pytest.fixture
def sms_gateway(settings, monkeypatch, workspace):
    settings.SMS_GATEWAY_URL = "http://gateway.invalid/messages"
    settings.WEBHOOK_SECRET = WEBHOOK_SECRET
    assign_sms_number(workspace)
    gateway = MockGateway()
    monkeypatch.setattr(httpx, "post", gateway.post)
    return gateway
