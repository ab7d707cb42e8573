"""The row type of the permission table. Each app lists its rows in tests/permission_cases.py."""

from collections.abc import Callable
from dataclasses import dataclass, field

# Requirements other than a `Permission` value.
PUBLIC = "public"
USER = "user"
MEMBER = "member"
OWNER = "owner"


@dataclass
class RequestParts:
    path_ids: dict = field(default_factory=dict)
    body: dict = field(default_factory=dict)
    query: dict = field(default_factory=dict)
    raw_body: bytes = b""


@dataclass
class RouteCase:
    method: str
    # The path as in openapi.yaml.
    path: str
    # A requirement, or a tuple of permissions of which any one is enough.
    requires: str | tuple
    # Given a member, creates records that belong to them and returns a request that succeeds.
    build_request: Callable = lambda member: RequestParts()
    # Whether the record in the path is hidden from a `contacts.assigned` member who lacks it.
    is_record_scoped: bool = False
    # The body fields whose IDs are hidden in the same way.
    scoped_body_fields: tuple = ()

    def __str__(self):
        return f"{self.method} {self.path}"
