"""What ties the native apps to this domain: their WebAuthn origins and association files."""

from urllib.parse import urlsplit

from django.conf import settings
from django.http import Http404, HttpRequest, JsonResponse
from django.views.decorators.http import require_safe
from webauthn.helpers import bytes_to_base64url


def build_android_origin(fingerprint: str) -> str:
    """`fingerprint` is the signing certificate's SHA-256 digest, in colon-separated hex."""
    digest = bytes.fromhex(fingerprint.replace(":", ""))
    return f"android:apk-key-hash:{bytes_to_base64url(digest)}"


def list_passkey_origins() -> list[str]:
    public_url = urlsplit(settings.PUBLIC_URL)
    return [
        f"{public_url.scheme}://{public_url.netloc}",
        # The origin that iOS reports for an associated app.
        f"https://{settings.PASSKEY_RP_ID}",
        *map(build_android_origin, settings.ANDROID_CERTIFICATE_FINGERPRINTS),
        *settings.PASSKEY_EXTRA_ORIGINS,
    ]


@require_safe
def serve_apple_association(request: HttpRequest) -> JsonResponse:
    if not settings.APPLE_APP_ID:
        raise Http404
    return JsonResponse({"webcredentials": {"apps": [settings.APPLE_APP_ID]}})


@require_safe
def serve_android_asset_links(request: HttpRequest) -> JsonResponse:
    fingerprints = settings.ANDROID_CERTIFICATE_FINGERPRINTS
    if not fingerprints:
        raise Http404
    statement = {
        "relation": [
            "delegate_permission/common.handle_all_urls",
            "delegate_permission/common.get_login_creds",
        ],
        "target": {
            "namespace": "android_app",
            "package_name": settings.ANDROID_PACKAGE_NAME,
            "sha256_cert_fingerprints": [fingerprint.upper() for fingerprint in fingerprints],
        },
    }
    return JsonResponse([statement], safe=False)
