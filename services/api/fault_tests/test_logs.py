import re

import httpx

from fault_tests.videos import upload_video
from slatebook.core.tests.live_server import wait_until


def test_process_logs_hold_no_secret_even_when_requests_fail(deployment, device):
    contact, asset = device.create_contact(), upload_video(device)
    template = device.create_template(channel="email", body="Showreel", mediaAssetId=asset["id"])
    device.send_message(contact, templateId=template["id"])
    wait_until(lambda: deployment.smtp.list_messages(contact["email"]))
    email_text = (
        deployment.smtp.list_messages(contact["email"])[0].get_body(["plain"]).get_content()
    )
    [video_url] = [word for word in email_text.split() if "/v/" in word]
    chat_url = device.get(f"/conversations/{device.open_conversation(contact)['id']}/chat-link")[
        "url"
    ]
    urls = [chat_url, video_url, asset["url"]]
    assert [httpx.get(url).status_code for url in urls] == [200, 200, 200]
    deployment.mysql.kill()
    assert [httpx.get(url).status_code for url in urls[:2]] == [500, 500]

    logs = deployment.read_application_logs()
    assert "GET /chat/[token]" in logs
    secrets = [*device.tokens.values(), *(url[-24:] for url in urls)]
    assert [secret for secret in secrets if secret in logs] == []
    assert device.code not in re.findall(r"\w+", logs)
