"""The signature of requests to the SMS gateway and of the webhooks that the server receives."""

import hmac
import re
import time
from collections.abc import Mapping

TIMESTAMP_HEADER = "X-Slatebook-Timestamp"
SIGNATURE_HEADER = "X-Slatebook-Signature"
MAX_CLOCK_SKEW_SECONDS = 300


def compute_signature(body: bytes, *, timestamp: str, secret: str) -> str:
    return hmac.new(secret.encode(), f"{timestamp}.".encode() + body, "sha256").hexdigest()


def build_signed_headers(body: bytes, *, secret: str) -> dict[str, str]:
    timestamp = str(int(time.time()))
    return {
        "Content-Type": "application/json",
        TIMESTAMP_HEADER: timestamp,
        SIGNATURE_HEADER: compute_signature(body, timestamp=timestamp, secret=secret),
    }


def is_signature_valid(body: bytes, *, headers: Mapping[str, str], secret: str) -> bool:
    """No signature is valid while `secret` is empty."""
    timestamp = headers.get(TIMESTAMP_HEADER, "")
    if not secret or not re.fullmatch(r"[0-9]{1,12}", timestamp):
        return False
    if abs(time.time() - int(timestamp)) > MAX_CLOCK_SKEW_SECONDS:
        return False
    expected = compute_signature(body, timestamp=timestamp, secret=secret)
    return hmac.compare_digest(expected.encode(), headers.get(SIGNATURE_HEADER, "").encode())
