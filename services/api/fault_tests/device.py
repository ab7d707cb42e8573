"""An owner's app, which reaches the deployment only through HTTP, Socket.IO and e-mail."""

from contextlib import contextmanager
from itertools import count
from uuid import uuid4

import httpx
import socketio

from slatebook.core.tests.live_server import wait_until

# The app's own timeout, after which it reports a write as failed.
REQUEST_TIMEOUT_SECONDS = 15
client_numbers = count(1)


def generate_email():
    return f"{uuid4().hex}@example.com"


def generate_forwarding_header():
    """Return the header that the proxy would add for a client that has not been seen before."""
    return {"X-Forwarded-For": f"192.0.2.{next(client_numbers)}"}


class Device:
    def __init__(self, deployment):
        self.email = generate_email()
        self.client = httpx.Client(
            base_url=deployment.api_urls[0],
            headers=generate_forwarding_header(),
            timeout=REQUEST_TIMEOUT_SECONDS,
        )
        self.post("/auth/code", email=self.email)
        self.code = deployment.smtp.list_messages(self.email)[0]["Subject"].split()[0]
        self.tokens = self.post("/auth/verify", email=self.email, code=self.code)
        self.client.headers["Authorization"] = f"Bearer {self.tokens['accessToken']}"
        self.post("/workspaces", name="Northlight", timezone="Europe/London", currency="GBP")
        [membership] = self.get("/me")["memberships"]
        self.member_id, self.workspace_id = membership["id"], membership["workspaceId"]
        self.client.headers["X-Workspace-Id"] = self.workspace_id

    def get(self, path, **query):
        return self.client.get(path, params=query).raise_for_status().json()

    def post(self, path, /, **body):
        response = self.client.post(path, json=body)
        assert response.is_success, response.text
        return response.json() if response.content else None

    def list_all(self, path):
        rows, cursor = [], ""
        while cursor is not None:
            page = self.get(path, limit=200, cursor=cursor)
            rows, cursor = rows + page["results"], page["nextCursor"]
        return rows

    def create_contact(self):
        return self.post("/contacts", firstName="Amara", email=generate_email())

    def open_conversation(self, contact):
        return self.post("/conversations", contactId=contact["id"])

    def create_template(self, *, channel, body, **fields):
        template = self.post("/templates", channel=channel, name=body, body=body, **fields)
        return self.post(f"/templates/{template['id']}/approve")

    def send_message(self, contact, **content):
        path = f"/conversations/{self.open_conversation(contact)['id']}/messages"
        return self.post(path, idempotencyKey=uuid4().hex, **content)

    def open_socket(self, client, url):
        auth = {"token": self.tokens["accessToken"], "workspaceId": self.workspace_id}
        client.connect(url, auth=auth, transports=["websocket"], wait_timeout=10)

    @contextmanager
    def connect_socket(self, url):
        """Yield a client that reconnects by itself, and the list of the events that it receives."""
        client, events = socketio.Client(handle_sigint=False), []
        client.on("*", lambda name, payload: events.append((name, payload["id"])))
        self.open_socket(client, url)
        try:
            yield client, events
        finally:
            client.shutdown()

    def wait_for_contact_event(self, *event_lists):
        event = ("contact:changed", self.create_contact()["id"])
        wait_until(lambda: all(event in events for events in event_lists))
