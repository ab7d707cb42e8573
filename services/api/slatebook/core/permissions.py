from rest_framework.permissions import BasePermission
from rest_framework.request import Request


class DenyAll(BasePermission):
    """The default permission class, so a view that declares none is unreachable."""

    def has_permission(self, request: Request, view: object) -> bool:
        return False
