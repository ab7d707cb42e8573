from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.accounts.models import Session
from slatebook.accounts.sessions import start_session
from slatebook.accounts.tasks import delete_expired_credentials


@pytest.fixture
def tokens(owner):
    return start_session(user=owner.user)


def send_refresh(client, refresh_token):
    return client.post("/auth/refresh", {"refreshToken": refresh_token})


def test_token_stays_valid_until_its_successor_is_used(anonymous_client, tokens):
    send_refresh(anonymous_client, tokens.refresh_token)
    assert send_refresh(anonymous_client, tokens.refresh_token).status_code == 200


def test_using_the_successor_revokes_the_token(anonymous_client, tokens):
    successor = send_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
    send_refresh(anonymous_client, successor)
    assert send_refresh(anonymous_client, tokens.refresh_token).status_code == 401


def test_late_duplicate_request_does_not_revoke_the_successor(anonymous_client, tokens):
    successor = send_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
    send_refresh(anonymous_client, tokens.refresh_token)
    assert send_refresh(anonymous_client, successor).status_code == 200


def test_using_a_successor_revokes_its_siblings(anonymous_client, tokens):
    first, second = (
        send_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
        for _ in range(2)
    )
    send_refresh(anonymous_client, first)
    assert send_refresh(anonymous_client, second).status_code == 401


def test_sign_out_revokes_the_whole_session(anonymous_client, tokens):
    successor = send_refresh(anonymous_client, tokens.refresh_token).json()["refreshToken"]
    anonymous_client.post("/auth/sign-out", {"refreshToken": tokens.refresh_token})
    assert send_refresh(anonymous_client, successor).status_code == 401


def test_access_token_expires_after_fifteen_minutes(anonymous_client, tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15, seconds=1))
    headers = {"Authorization": f"Bearer {tokens.access_token}"}
    assert anonymous_client.get("/me", headers=headers).status_code == 401


def test_expired_sessions_are_deleted(tokens, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=91))
    delete_expired_credentials()
    assert not Session.objects.exists()
