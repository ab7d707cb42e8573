from datetime import timedelta

import pytest
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st
from webauthn.helpers import bytes_to_base64url

from slatebook.accounts import passkeys
from slatebook.accounts.models import PasskeyChallenge
from slatebook.accounts.tasks import delete_expired_credentials
from slatebook.accounts.tests.authenticator import (
    USER_PRESENT,
    SoftwareAuthenticator,
    create_passkey,
)
from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.workspaces.tests.factories import OwnerFactory, UserFactory

REGISTER_PATH = "/auth/passkey/register/verify"
SIGN_IN_PATH = "/auth/passkey/sign-in/verify"
FINGERPRINT = ":".join(["FB"] * 32)
ANDROID_ORIGIN = "android:apk-key-hash:-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_v7-_s"


@pytest.fixture(autouse=True)
def raise_sign_in_rate(settings):
    settings.SIGN_IN_RATE_PER_IP = "1000/hour"


@pytest.fixture
def authenticator(owner):
    """An authenticator whose passkey is registered to `owner`."""
    authenticator = SoftwareAuthenticator()
    create_passkey(owner.user, authenticator)
    return authenticator


def build_registration_body(client, authenticator):
    options = client.post("/auth/passkey/register/options").json()
    credential = authenticator.create_credential(options["publicKey"])
    return {"challengeId": options["challengeId"], "credential": credential, "name": "Pixel 9"}


def build_sign_in_body(authenticator):
    options = create_client().post("/auth/passkey/sign-in/options").json()
    credential = authenticator.get_assertion(options["publicKey"])
    return {"challengeId": options["challengeId"], "credential": credential}


def sign_in(authenticator):
    return create_client().post(SIGN_IN_PATH, build_sign_in_body(authenticator))


def test_registered_passkey_signs_in_without_an_address(owner, owner_client, anonymous_client):
    authenticator = SoftwareAuthenticator()
    owner_client.post(REGISTER_PATH, build_registration_body(owner_client, authenticator))
    headers = {"Authorization": f"Bearer {sign_in(authenticator).json()['accessToken']}"}
    assert anonymous_client.get("/me", headers=headers).json()["email"] == owner.email


def test_registration_requires_a_discoverable_credential(owner_client):
    options = owner_client.post("/auth/passkey/register/options").json()["publicKey"]
    assert options["authenticatorSelection"]["residentKey"] == "required"


def test_registration_excludes_existing_credentials(owner_client, authenticator):
    options = owner_client.post("/auth/passkey/register/options").json()["publicKey"]
    excluded_ids = [credential["id"] for credential in options["excludeCredentials"]]
    assert excluded_ids == [bytes_to_base64url(authenticator.credential_id)]


def test_credential_cannot_be_registered_twice(authenticator):
    client = create_client(OwnerFactory())
    response = client.post(REGISTER_PATH, build_registration_body(client, authenticator))
    assert response.json()["code"] == "passkey_exists"


def test_registration_challenge_of_another_user_is_refused(owner_client):
    body = build_registration_body(create_client(OwnerFactory()), SoftwareAuthenticator())
    assert owner_client.post(REGISTER_PATH, body).json()["code"] == "challenge_expired"


def test_passkey_count_is_limited(owner_client, authenticator, monkeypatch):
    monkeypatch.setattr(passkeys, "MAX_PASSKEY_COUNT", 1)
    response = owner_client.post("/auth/passkey/register/options")
    assert response.json()["code"] == "passkey_limit_reached"


def test_challenge_works_once(anonymous_client, authenticator):
    body = build_sign_in_body(authenticator)
    anonymous_client.post(SIGN_IN_PATH, body)
    assert anonymous_client.post(SIGN_IN_PATH, body).json()["code"] == "challenge_expired"


def test_failed_verification_consumes_the_challenge(anonymous_client, authenticator):
    body = build_sign_in_body(authenticator)
    other_credential = build_sign_in_body(authenticator)["credential"]
    anonymous_client.post(SIGN_IN_PATH, {**body, "credential": other_credential})
    assert anonymous_client.post(SIGN_IN_PATH, body).json()["code"] == "challenge_expired"


def test_challenge_expires_after_five_minutes(anonymous_client, authenticator, time_machine):
    body = build_sign_in_body(authenticator)
    time_machine.move_to(timezone.now() + timedelta(minutes=5, seconds=1))
    assert anonymous_client.post(SIGN_IN_PATH, body).json()["code"] == "challenge_expired"


def test_expired_challenges_are_deleted(db, time_machine):
    passkeys.start_passkey_sign_in()
    time_machine.move_to(timezone.now() + timedelta(minutes=6))
    delete_expired_credentials()
    assert not PasskeyChallenge.objects.exists()


@pytest.mark.parametrize("origin", [ANDROID_ORIGIN, "https://testserver", "http://localhost:5173"])
def test_configured_origin_is_accepted(authenticator, settings, origin):
    settings.ANDROID_CERTIFICATE_FINGERPRINTS = [FINGERPRINT]
    settings.PASSKEY_EXTRA_ORIGINS = ["http://localhost:5173"]
    authenticator.origin = origin
    assert sign_in(authenticator).status_code == 200


@pytest.mark.parametrize(
    ("attribute", "value"),
    [
        ("origin", "https://example.com"),
        ("flags", USER_PRESENT),
        ("private_key", SoftwareAuthenticator().private_key),
    ],
    ids=["origin", "unverified_user", "signature"],
)
def test_invalid_assertion_is_refused(authenticator, attribute, value):
    setattr(authenticator, attribute, value)
    assert sign_in(authenticator).json()["code"] == "passkey_invalid"


def test_user_handle_of_another_user_is_refused(authenticator):
    authenticator.user_handle = bytes_to_base64url(UserFactory().id.bytes)
    assert sign_in(authenticator).json()["code"] == "passkey_unknown"


@pytest.mark.parametrize(("sign_count", "expected_status"), [(0, 200), (7, 400)])
def test_only_a_zero_sign_count_may_repeat(authenticator, sign_count, expected_status):
    authenticator.sign_count = sign_count
    sign_in(authenticator)
    assert sign_in(authenticator).status_code == expected_status


@given(
    field=st.sampled_from(["clientDataJSON", "authenticatorData", "signature"]),
    value=st.text() | st.binary().map(bytes_to_base64url),
)
def test_malformed_assertion_is_refused(anonymous_client, authenticator, field, value):
    body = build_sign_in_body(authenticator)
    body["credential"]["response"][field] = value
    assert anonymous_client.post(SIGN_IN_PATH, body).status_code == 400


@given(
    field=st.sampled_from(["clientDataJSON", "attestationObject"]),
    value=st.text() | st.binary().map(bytes_to_base64url),
)
def test_malformed_attestation_is_refused(owner_client, field, value):
    body = build_registration_body(owner_client, SoftwareAuthenticator())
    body["credential"]["response"][field] = value
    assert owner_client.post(REGISTER_PATH, body).status_code == 400


def test_list_shows_only_the_users_passkeys(owner, owner_client):
    create_passkey(UserFactory())
    passkey = create_passkey(owner.user)
    assert get_result_ids(owner_client.get("/me/passkeys")) == [str(passkey.id)]


def test_sign_in_records_the_last_use(owner_client, authenticator):
    sign_in(authenticator)
    assert owner_client.get("/me/passkeys").json()["results"][0]["lastUsedAt"] is not None


def test_removed_passkey_cannot_sign_in(owner, owner_client, authenticator):
    owner_client.delete(f"/me/passkeys/{owner.user.passkeys.get().id}")
    assert sign_in(authenticator).json()["code"] == "passkey_unknown"


def test_passkey_list_takes_two_queries(owner_client, owner):
    for _ in range(3):
        create_passkey(owner.user, SoftwareAuthenticator())
    assert count_queries(owner_client, "/me/passkeys") == 2
