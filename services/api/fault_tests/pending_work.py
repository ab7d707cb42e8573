from dataclasses import dataclass

from slatebook.core.tests.live_server import wait_until

RECOVERY_TIMEOUT_SECONDS = 120
EXPECTED_BODIES = ["Chat message", "E-mail message", "First step", "Second step"]


@dataclass
class PendingWork:
    contact: dict
    messages_path: str


def queue_work(device, *, contact_count=3):
    """For each new contact, send a chat message and an e-mail and start a two-message workflow."""
    chat_template, *step_templates = [
        device.create_template(channel="chat", body=body)
        for body in ("Chat message", "First step", "Second step")
    ]
    steps = [{"type": "send_template", "templateId": row["id"]} for row in step_templates]
    workflow = device.post("/workflows", name="Follow-up", steps=steps)
    work = []
    for _ in range(contact_count):
        contact = device.create_contact()
        device.send_message(contact, channel="email", body="E-mail message")
        device.send_message(contact, templateId=chat_template["id"])
        device.post(f"/contacts/{contact['id']}/workflow-runs", workflowId=workflow["id"])
        conversation = device.open_conversation(contact)
        work.append(PendingWork(contact, f"/conversations/{conversation['id']}/messages"))
    return work


def list_messages(device, item):
    return [row for row in device.list_all(item.messages_path) if row["kind"] == "message"]


def is_finished(device, item):
    [run] = device.list_all(f"/contacts/{item.contact['id']}/workflow-runs")
    statuses = {message["status"] for message in list_messages(device, item)}
    return run["status"] == "completed" and statuses == {"sent"}


def list_email_ids(deployment, item):
    """Return the Message-ID of each copy of the e-mail message, without the chat notices."""
    emails = deployment.smtp.list_messages(item.contact["email"])
    return [
        email["Message-ID"]
        for email in emails
        if "E-mail message" in email.get_body(["plain"]).get_content()
    ]


def assert_messages_are_sent_once(device, work):
    for item in work:
        wait_until(lambda item=item: is_finished(device, item), RECOVERY_TIMEOUT_SECONDS)
        assert sorted(row["body"] for row in list_messages(device, item)) == EXPECTED_BODIES


def assert_work_is_done_once(deployment, device, work):
    assert_messages_are_sent_once(device, work)
    assert [len(list_email_ids(deployment, item)) for item in work] == [1] * len(work)
