import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from rest_framework.exceptions import Throttled

from slatebook.accounts.models import SignInCode, User
from slatebook.core.emails import build_email
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.core.tokens import hash_token

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPT_COUNT = 5
THROTTLE_WINDOW = timedelta(hours=1)


def send_sign_in_code(*, email: str) -> None:
    """E-mail a new code, which replaces earlier ones. It is sent inline so Redis never holds it."""
    code = f"{secrets.randbelow(10**6):06d}"
    stored_code = store_sign_in_code(email=email, code=code)
    try:
        build_email(
            to=email,
            subject=f"{code} is your Slatebook code",
            template_name="emails/sign_in_code",
            context={"code": code},
        ).send()
    except OSError as error:
        stored_code.delete()
        raise ApiError(
            status=503, code="email_unavailable", message="The SMTP server refused the message."
        ) from error


def store_sign_in_code(*, email: str, code: str) -> SignInCode:
    recent_codes = SignInCode.objects.filter(
        email=email, created_at__gte=timezone.now() - THROTTLE_WINDOW
    )
    if recent_codes.count() >= settings.SIGN_IN_CODES_PER_ADDRESS:
        raise Throttled
    stored_code = SignInCode.objects.create(email=email, code_hash=hash_token(f"{email}:{code}"))
    # Concurrent requests all pass the first count. This one includes their rows.
    if recent_codes.count() > settings.SIGN_IN_CODES_PER_ADDRESS:
        stored_code.delete()
        raise Throttled
    return stored_code


def verify_sign_in_code(*, email: str, code: str) -> User:
    """Consume the latest code for `email` and return its user, created on first sign-in."""
    with transaction.atomic():
        codes = SignInCode.objects.select_for_update().filter(email=email)
        stored_code = codes.order_by("-created_at").first()
        if stored_code is None or is_code_expired(stored_code):
            raise_field_error("code", code="code_expired", message="code is expired or used.")
        stored_code.attempt_count += 1
        stored_code.is_used = secrets.compare_digest(
            stored_code.code_hash, hash_token(f"{email}:{code}")
        )
        stored_code.save()
    # Raised after the commit, so that the failed attempt is counted.
    if not stored_code.is_used:
        raise_field_error("code", code="code_incorrect", message="code does not match.")
    user, _ = User.objects.get_or_create(email=email)
    return user


def is_code_expired(stored_code: SignInCode) -> bool:
    return (
        stored_code.is_used
        or stored_code.attempt_count >= MAX_ATTEMPT_COUNT
        or stored_code.created_at + CODE_LIFETIME < timezone.now()
    )
