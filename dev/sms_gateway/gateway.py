"""A stand-in for the operator's SMS gateway. It keeps messages in memory and sends no SMS."""

import json
import logging
from uuid import uuid4

import httpx
from starlette.applications import Starlette
from starlette.background import BackgroundTask
from starlette.requests import Request
from starlette.responses import JSONResponse, Response
from starlette.routing import Route

from slatebook.messaging.signatures import build_signed_headers, is_signature_valid

logger = logging.getLogger(__name__)

# A recipient that ends with these digits is reported as failed.
UNDELIVERABLE_SUFFIX = "999"


def parse_fields(content: bytes, names: list[str]) -> dict[str, str] | None:
    """Return the named strings of a JSON object, or None if one is missing."""
    try:
        payload = json.loads(content)
        fields = {name: payload[name] for name in names}
    except (ValueError, KeyError, TypeError):
        return None
    return fields if all(isinstance(value, str) for value in fields.values()) else None


class SmsGateway:
    def __init__(self, *, secret: str, public_url: str) -> None:
        self.secret = secret
        self.public_url = public_url.rstrip("/")
        self.messages_by_reference: dict[str, dict[str, str]] = {}

    def build_app(self) -> Starlette:
        return Starlette(
            routes=[
                Route("/messages", self.accept_message, methods=["POST"]),
                Route("/messages", self.list_messages, methods=["GET"]),
                Route("/inbound", self.inject_inbound_message, methods=["POST"]),
            ]
        )

    async def accept_message(self, request: Request) -> Response:
        content = await request.body()
        if not is_signature_valid(content, headers=request.headers, secret=self.secret):
            return JSONResponse({"code": "invalid_signature"}, status_code=401)
        message = parse_fields(content, ["reference", "from", "to", "body"])
        if message is None:
            return JSONResponse({"code": "invalid"}, status_code=400)
        self.messages_by_reference.setdefault(message["reference"], message)
        return Response(status_code=202, background=BackgroundTask(self.report_statuses, message))

    async def list_messages(self, request: Request) -> Response:
        return JSONResponse(list(self.messages_by_reference.values()))

    async def inject_inbound_message(self, request: Request) -> Response:
        """Forward `from`, `to` and `body` to the server, and return the server's response."""
        message = parse_fields(await request.body(), ["from", "to", "body"])
        if message is None:
            return JSONResponse({"code": "invalid"}, status_code=400)
        webhook_name = "email" if "@" in message["to"] else "sms"
        return await self.call_webhook(webhook_name, {"id": uuid4().hex, **message})

    async def report_statuses(self, message: dict[str, str]) -> None:
        final_status = "failed" if message["to"].endswith(UNDELIVERABLE_SUFFIX) else "delivered"
        for status in ("sent", final_status):
            await self.call_webhook("status", {"reference": message["reference"], "status": status})

    async def call_webhook(self, name: str, payload: dict[str, str]) -> Response:
        content = json.dumps(payload).encode()
        headers = build_signed_headers(content, secret=self.secret)
        try:
            async with httpx.AsyncClient(base_url=self.public_url, trust_env=False) as client:
                response = await client.post(f"/webhooks/{name}", content=content, headers=headers)
        except httpx.HTTPError:
            logger.warning("The server did not answer webhook name=%s.", name)
            return JSONResponse({"code": "server_unreachable"}, status_code=502)
        return Response(response.content, response.status_code, media_type="application/json")
