from datetime import timedelta
from smtplib import SMTPException
from unittest import mock

import pytest
from django.core import mail

from slatebook.accounts.models import SignInCode, User
from slatebook.core.tests.api_client import get_field_error_codes

EMAIL = "maya@example.com"


@pytest.fixture
def code(anonymous_client):
    return request_code(anonymous_client)


def request_code(client, email=EMAIL):
    assert client.post("/auth/code", {"email": email}).status_code == 204
    return mail.outbox[-1].subject[:6]


def verify_code(client, code, email=EMAIL):
    return client.post("/auth/verify", {"email": email, "code": code})


def get_other_code(code):
    return f"{(int(code) + 1) % 10**6:06d}"


def test_emailed_code_returns_a_working_access_token(anonymous_client, code):
    access_token = verify_code(anonymous_client, code).json()["accessToken"]
    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
    assert response.json()["email"] == EMAIL


def test_code_is_stored_hashed(code):
    assert len(SignInCode.objects.get().code_hash) == 64


def test_address_ignores_case(anonymous_client, code):
    assert verify_code(anonymous_client, code, " Maya@Example.com ").status_code == 200


def test_address_with_an_accent_is_another_user(anonymous_client):
    User.objects.create(email=EMAIL)
    verify_code(
        anonymous_client, request_code(anonymous_client, "maya@exämple.com"), "maya@exämple.com"
    )
    assert User.objects.count() == 2


def test_wrong_code_is_refused(anonymous_client, code):
    response = verify_code(anonymous_client, get_other_code(code))
    assert get_field_error_codes(response) == {"code": "code_incorrect"}


def test_code_works_once(anonymous_client, code):
    verify_code(anonymous_client, code)
    assert get_field_error_codes(verify_code(anonymous_client, code)) == {"code": "code_expired"}


def test_code_expires_after_ten_minutes(time_machine, anonymous_client, code):
    time_machine.move_to(SignInCode.objects.get().created_at + timedelta(minutes=10, seconds=1))
    assert get_field_error_codes(verify_code(anonymous_client, code)) == {"code": "code_expired"}


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, code, failure_count, expected_status):
    for _ in range(failure_count):
        verify_code(anonymous_client, get_other_code(code))
    assert verify_code(anonymous_client, code).status_code == expected_status


def test_requests_are_throttled_per_address(anonymous_client, settings, code):
    settings.SIGN_IN_CODES_PER_ADDRESS = 1
    assert anonymous_client.post("/auth/code", {"email": EMAIL}).status_code == 429


def test_forwarding_header_does_not_evade_the_ip_throttle(anonymous_client, settings, code):
    settings.SIGN_IN_RATE_PER_IP = "1/hour"
    response = anonymous_client.post(
        "/auth/code", {"email": "ben@example.com"}, headers={"X-Forwarded-For": "203.0.113.9"}
    )
    assert response.status_code == 429


def test_smtp_failure_is_reported(anonymous_client):
    with mock.patch("django.core.mail.EmailMessage.send", side_effect=SMTPException):
        response = anonymous_client.post("/auth/code", {"email": EMAIL})
    assert (response.status_code, response.json()["code"]) == (503, "email_unavailable")
