"""Publishes realtime events from views and tasks, through Redis, to every API process."""

from functools import cache
from typing import Literal
from uuid import UUID

import socketio
from django.conf import settings
from django.db import transaction

# Keep in step with packages/contracts/src/events.ts.
EventName = Literal[
    "activity:changed",
    "appointment:changed",
    "contact:changed",
    "conversation:changed",
    "custom-field:changed",
    "funnel:changed",
    "import:changed",
    "media:changed",
    "member:changed",
    "message:new",
    "message:status",
    "notification:new",
    "notification:read",
    "opportunity:changed",
    "project:changed",
    "resource:changed",
    "service:changed",
    "template:changed",
    "workflow-run:changed",
    "workflow:changed",
    "workspace:changed",
]


def get_channel_name() -> str:
    return f"{settings.REDIS_NAMESPACE}:socketio"


def get_workspace_room(workspace_id: UUID) -> str:
    return f"workspace:{workspace_id}"


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


@cache
def get_publisher() -> socketio.RedisManager:
    return socketio.RedisManager(
        settings.REDIS_URL,
        channel=get_channel_name(),
        write_only=True,
        redis_options=settings.REDIS_CONNECTION_OPTIONS,
    )


def emit_on_commit(name: str, payload: dict[str, str], *, room: str, namespace: str = "/") -> None:
    """A Redis failure is logged and does not fail the write: clients refetch on reconnect."""
    transaction.on_commit(
        lambda: get_publisher().emit(name, payload, room=room, namespace=namespace), robust=True
    )


def publish_event(name: EventName, *, workspace_id: UUID, record_id: UUID) -> None:
    """Tell the workspace that a record changed. Not every member may see more than its ID."""
    emit_on_commit(name, {"id": str(record_id)}, room=get_workspace_room(workspace_id))


def publish_member_event(name: EventName, *, member_id: UUID, record_id: UUID) -> None:
    emit_on_commit(name, {"id": str(record_id)}, room=get_member_room(member_id))
