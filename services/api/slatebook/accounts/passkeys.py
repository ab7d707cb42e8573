"""WebAuthn registration and sign-in with discoverable credentials."""

import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

import webauthn
from django.conf import settings
from django.db import IntegrityError, transaction
from django.utils import timezone
from webauthn.helpers import options_to_json_dict, parse_authentication_credential_json
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from slatebook.accounts.app_association import list_passkey_origins
from slatebook.accounts.models import Passkey, PasskeyChallenge, User
from slatebook.core.emails import PRODUCT_NAME
from slatebook.core.errors import ApiError

CHALLENGE_LIFETIME = timedelta(minutes=5)
CEREMONY_TIMEOUT_MS = CHALLENGE_LIFETIME // timedelta(milliseconds=1)
MAX_PASSKEY_COUNT = 20


def start_passkey_registration(*, user: User) -> dict[str, Any]:
    check_passkey_limit(user)
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_RP_ID,
        rp_name=PRODUCT_NAME,
        user_id=user.id.bytes,
        user_name=user.email,
        user_display_name=user.name,
        timeout=CEREMONY_TIMEOUT_MS,
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(bytes(passkey.credential_id))
            for passkey in user.passkeys.all()
        ],
    )
    challenge_id = store_challenge(options.challenge, user=user)
    return {"challenge_id": challenge_id, "public_key": options_to_json_dict(options)}


def register_passkey(
    *, user: User, challenge_id: UUID, credential: dict[str, Any], name: str
) -> Passkey:
    challenge = consume_challenge(challenge_id, user=user)
    check_passkey_limit(user)
    with convert_webauthn_errors():
        registration = webauthn.verify_registration_response(
            credential=credential,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RP_ID,
            expected_origin=list_passkey_origins(),
            require_user_verification=True,
        )
    try:
        with transaction.atomic():
            return user.passkeys.create(
                name=name,
                credential_id=registration.credential_id,
                credential_id_hash=hash_credential_id(registration.credential_id),
                public_key=registration.credential_public_key,
                sign_count=registration.sign_count,
            )
    except IntegrityError as error:
        raise ApiError(
            status=409, code="passkey_exists", message="credential is already registered."
        ) from error


def start_passkey_sign_in() -> dict[str, Any]:
    """The options name no credential, so they reveal nothing about any account."""
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_RP_ID,
        timeout=CEREMONY_TIMEOUT_MS,
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    challenge_id = store_challenge(options.challenge, user=None)
    return {"challenge_id": challenge_id, "public_key": options_to_json_dict(options)}


def verify_passkey_sign_in(*, challenge_id: UUID, credential: dict[str, Any]) -> User:
    challenge = consume_challenge(challenge_id, user=None)
    with convert_webauthn_errors(), transaction.atomic():
        assertion = parse_authentication_credential_json(credential)
        passkeys = Passkey.objects.filter(credential_id_hash=hash_credential_id(assertion.raw_id))
        passkey = passkeys.select_for_update().first()
        user_handle = assertion.response.user_handle
        if passkey is None or (user_handle and user_handle != passkey.user_id.bytes):
            raise ApiError(
                status=400, code="passkey_unknown", message="credential is not registered."
            )
        authentication = webauthn.verify_authentication_response(
            credential=assertion,
            expected_challenge=challenge,
            expected_rp_id=settings.PASSKEY_RP_ID,
            expected_origin=list_passkey_origins(),
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            require_user_verification=True,
        )
        passkeys.update(sign_count=authentication.new_sign_count, last_used_at=timezone.now())
    return passkey.user


def check_passkey_limit(user: User) -> None:
    if user.passkeys.count() >= MAX_PASSKEY_COUNT:
        raise ApiError(
            status=409,
            code="passkey_limit_reached",
            message=f"A user is limited to {MAX_PASSKEY_COUNT} passkeys.",
        )


def hash_credential_id(credential_id: bytes) -> str:
    """Unkeyed, so that passkeys survive a change of SECRET_KEY."""
    return hashlib.sha256(credential_id).hexdigest()


def store_challenge(challenge: bytes, *, user: User | None) -> UUID:
    return PasskeyChallenge.objects.create(
        user=user, challenge=challenge, expires_at=timezone.now() + CHALLENGE_LIFETIME
    ).id


def consume_challenge(challenge_id: UUID, *, user: User | None) -> bytes:
    """Delete the challenge in its own transaction, so a failed verification also uses it up."""
    with transaction.atomic():
        stored = (
            PasskeyChallenge.objects.select_for_update()
            .filter(id=challenge_id, user=user, expires_at__gt=timezone.now())
            .first()
        )
        if stored is None:
            raise ApiError(
                status=400, code="challenge_expired", message="challengeId is expired or used."
            )
        stored.delete()
    return bytes(stored.challenge)


@contextmanager
def convert_webauthn_errors() -> Iterator[None]:
    try:
        yield
    except WebAuthnException as error:
        raise ApiError(
            status=400, code="passkey_invalid", message="credential failed verification."
        ) from error
