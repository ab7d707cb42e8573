"""Closes a socket when its access token expires or its membership ends."""

import asyncio
import logging
import time
from uuid import UUID

import socketio
from django.db import Error as DatabaseError

from slatebook.realtime.database import run_with_database
from slatebook.realtime.revocation import watch_revocations
from slatebook.workspaces.models import Member

logger = logging.getLogger(__name__)


def find_inactive_member_ids(member_ids: set[UUID]) -> set[UUID]:
    active_members = Member.objects.filter_active().filter(id__in=member_ids)
    return member_ids - set(active_members.values_list("id", flat=True))


class SocketAuthorizations:
    """The member behind each socket of this process."""

    def __init__(self, server: socketio.AsyncServer) -> None:
        self.server = server
        self.member_ids_by_sid: dict[str, UUID] = {}
        self.revocation_task: asyncio.Task[None] | None = None

    def add_socket(self, sid: str, *, member_id: UUID, expiry_timestamp: float) -> None:
        self.member_ids_by_sid[sid] = member_id
        self.server.start_background_task(self.close_on_expiry, sid, expiry_timestamp)
        if self.revocation_task is None:
            self.revocation_task = asyncio.create_task(self.close_on_revocation())

    def remove_socket(self, sid: str, reason: str) -> None:
        self.member_ids_by_sid.pop(sid, None)

    async def close_socket(self, sid: str) -> None:
        if self.member_ids_by_sid.pop(sid, None):
            await self.server.disconnect(sid)

    async def close_on_expiry(self, sid: str, expiry_timestamp: float) -> None:
        await asyncio.sleep(expiry_timestamp - time.time())
        await self.close_socket(sid)

    async def close_on_revocation(self) -> None:
        async for _ in watch_revocations():
            sockets = dict(self.member_ids_by_sid)
            try:
                revoked = await run_with_database(find_inactive_member_ids, set(sockets.values()))
            except DatabaseError:
                logger.exception("The membership check of open sockets failed.")
                continue
            for sid, member_id in sockets.items():
                if member_id in revoked:
                    await self.close_socket(sid)
