import os
import secrets
import subprocess
import sys

import httpx

from slatebook.chat.tests.factories import create_link
from slatebook.chat.tokens import build_token
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.live_server import run_live_server
from slatebook.media.playback import build_playback_url
from slatebook.media.tests.factories import create_ready_asset
from slatebook.messaging.video_links import get_or_create_video_url

PASSKEY_OPTIONS_PATH = "/auth/passkey/sign-in/options"


def test_deployment_check_is_clean_with_only_the_required_settings(settings):
    environment = {
        "SECRET_KEY": secrets.token_urlsafe(50),
        "PUBLIC_URL": "https://slatebook.example.com",
        "DATABASE_URL": os.environ["DATABASE_URL"],
        "REDIS_URL": settings.REDIS_URL,
        "EMAIL_URL": "smtp+tls://smtp.example.com:587",
        "EMAIL_FROM": "slatebook@example.com",
    }
    command = [sys.executable, "manage.py", "check", "--deploy"]
    result = subprocess.run(
        command, cwd=settings.BASE_DIR, env=environment, capture_output=True, text=True
    )
    assert result.stdout == "System check identified no issues (0 silenced).\n", result.stderr


def raise_error(*args, **kwargs):
    raise RuntimeError


def test_error_log_omits_the_video_link(owner, anonymous_client, monkeypatch, caplog):
    contact = create_owned_contact(owner)
    url = get_or_create_video_url(contact=contact, asset=create_ready_asset(owner))
    monkeypatch.setattr("slatebook.messaging.video_pages.build_playback_url", raise_error)
    anonymous_client.raise_request_exception = False
    assert anonymous_client.get(url).status_code == 500
    assert "/v/[token]" in caplog.text
    assert url.rpartition("/")[2] not in caplog.text


def test_error_log_omits_the_sign_in_code(anonymous_client, monkeypatch, caplog, mailoutbox):
    anonymous_client.post("/auth/code", {"email": "ana@example.com"})
    body = {"email": "ana@example.com", "code": mailoutbox[0].subject.split()[0]}
    monkeypatch.setattr("slatebook.accounts.views.start_session", raise_error)
    anonymous_client.raise_request_exception = False
    assert anonymous_client.post("/auth/verify", body).status_code == 500
    assert "RuntimeError" in caplog.text
    assert body["code"] not in caplog.text


def test_access_log_omits_links_and_signatures(transactional_db, owner, capfd):
    link, asset = create_link(owner), create_ready_asset(owner)
    paths = [
        f"/chat/{build_token(link.key)}",
        get_or_create_video_url(contact=link.conversation.contact, asset=asset),
        build_playback_url(asset),
    ]
    with run_live_server(has_access_log=True) as server:
        for path in paths:
            httpx.get(server.url + path.removeprefix("http://testserver"), timeout=30)
    access_log = capfd.readouterr().out
    assert access_log.count("[token]") == len(paths)
    assert [path for path in paths if path[-24:] in access_log] == []


def test_forwarding_header_is_ignored_without_a_trusted_proxy(anonymous_client, settings):
    settings.SIGN_IN_RATE_PER_IP = "1/hour"
    responses = [
        anonymous_client.post(PASSKEY_OPTIONS_PATH, headers={"X-Forwarded-For": address})
        for address in ("192.0.2.1", "192.0.2.2")
    ]
    assert [response.status_code for response in responses] == [200, 429]


def test_only_the_address_that_the_trusted_proxy_wrote_is_throttled(transactional_db):
    with run_live_server(TRUSTED_PROXY_COUNT="1", SIGN_IN_RATE_PER_IP="1/hour") as server:

        def post_with_headers(*headers):
            url = server.url + PASSKEY_OPTIONS_PATH
            return httpx.post(url, headers=headers, timeout=30).status_code

        proxy_header = ("X-Forwarded-For", "192.0.2.1")
        assert post_with_headers(proxy_header) == 200
        assert post_with_headers(("X-Forwarded-For", "192.0.2.2, 192.0.2.1")) == 429
        assert post_with_headers(("X-Forwarded-For", "192.0.2.3"), proxy_header) == 429
        assert post_with_headers(proxy_header, ("X_Forwarded_For", "192.0.2.4")) == 429
        assert post_with_headers(("X-Forwarded-For", "192.0.2.5")) == 200
