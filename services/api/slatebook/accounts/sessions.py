import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.utils import timezone
from rest_framework_simplejwt.tokens import AccessToken

from slatebook.accounts.models import RefreshToken, Session, User
from slatebook.core.errors import ApiError
from slatebook.core.tokens import hash_token

REFRESH_TOKEN_LIFETIME = timedelta(days=90)
MAX_SUCCESSOR_COUNT = 10


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


@transaction.atomic
def start_session(*, user: User) -> TokenPair:
    return issue_tokens(Session.objects.create(user=user))


@transaction.atomic
def refresh_session(*, refresh_token: str) -> TokenPair:
    """Issue a successor of `refresh_token`.

    Using a token revokes every token of its session except itself and its successors. So a client
    that lost the response can repeat the request, and the first request, if it reaches the server
    late, does not revoke the token that the repeat returned.
    """
    tokens = RefreshToken.objects.filter(
        token_hash=hash_token(refresh_token), expires_at__gt=timezone.now()
    )
    session_ids = list(tokens.values_list("session_id", flat=True))
    session = Session.objects.select_for_update().filter(id__in=session_ids).first()
    token = tokens.first()
    if session is None or token is None:
        raise ApiError(
            status=401, code="refresh_token_invalid", message="refreshToken is expired or revoked."
        )
    successors = session.refresh_tokens.filter(predecessor_id=token.id).order_by("-created_at")
    kept_ids = [token.id, *successors.values_list("id", flat=True)[: MAX_SUCCESSOR_COUNT - 1]]
    session.refresh_tokens.exclude(id__in=kept_ids).delete()
    return issue_tokens(session, predecessor_id=token.id)


def end_session(*, refresh_token: str) -> None:
    Session.objects.filter(refresh_tokens__token_hash=hash_token(refresh_token)).delete()


def issue_tokens(session: Session, *, predecessor_id: UUID | None = None) -> TokenPair:
    refresh_token = secrets.token_urlsafe(32)
    session.refresh_tokens.create(
        token_hash=hash_token(refresh_token),
        expires_at=timezone.now() + REFRESH_TOKEN_LIFETIME,
        predecessor_id=predecessor_id,
    )
    return TokenPair(str(AccessToken.for_user(session.user)), refresh_token)
