from functools import cache
from urllib.parse import urlsplit

from django.conf import settings
from django.core.files.storage import default_storage


def get_origin(url: str) -> str:
    parts = urlsplit(url)
    return f"{parts.scheme}://{parts.netloc}" if parts.netloc else ""


@cache
def build_privacy_headers() -> dict[str, str]:
    """Return the headers of every response under a chat link."""
    server_origin = get_origin(settings.PUBLIC_URL)
    # With S3, a media URL redirects to the bucket, and the policy applies to the redirect.
    media_sources = f"'self' {server_origin} {get_origin(default_storage.url('file'))}".strip()
    directives = [
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        "font-src 'self'",
        f"img-src data: {media_sources}",
        f"media-src {media_sources}",
        # Safari before 15.4 does not count a WebSocket as 'self'.
        f"connect-src 'self' {server_origin.replace('http', 'ws', 1)}",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    ]
    return {
        "Cache-Control": "no-store",
        "Content-Security-Policy": "; ".join(directives),
        "Referrer-Policy": "no-referrer",
        "X-Robots-Tag": "noindex, nofollow",
    }
