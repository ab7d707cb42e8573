"""URLs that authorize one path until an expiry time, for clients that send no access token."""

from collections.abc import Mapping
from urllib.parse import urlencode

from django.conf import settings
from django.core.signing import Signer
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from slatebook.core.errors import ApiError


def compute_signature(path: str, expires: str) -> str:
    return Signer(salt="slatebook.media").signature(f"{expires}:{path}")


def build_signed_url(path: str, *, expires: int) -> str:
    """Sign `path` until `expires`, in Unix seconds."""
    query = urlencode({"expires": expires, "signature": compute_signature(path, str(expires))})
    return f"{settings.PUBLIC_URL}{path}?{query}"


def verify_signed_url(path: str, query: Mapping[str, str]) -> int:
    """Return the URL's remaining lifetime in seconds, or raise 403."""
    expires = query.get("expires", "")
    if not constant_time_compare(query.get("signature", ""), compute_signature(path, expires)):
        raise ApiError(status=403, code="invalid_signature", message="signature does not match.")
    remaining_seconds = int(expires) - int(timezone.now().timestamp())
    if remaining_seconds <= 0:
        raise ApiError(status=403, code="url_expired", message="The signed URL has expired.")
    return remaining_seconds
