from enum import Enum, auto

from django.db import models


class Permission(models.TextChoices):
    """What an owner can grant to a member."""

    CONTACTS_ALL = "contacts.all"
    CONTACTS_ASSIGNED = "contacts.assigned"
    PROJECTS = "projects"
    FUNNELS = "funnels"
    CONVERSATIONS = "conversations"
    CALENDAR = "calendar"
    SETTINGS = "settings"


class Access(Enum):
    """What an endpoint or a queryset can require of a member."""

    MEMBER = auto()
    OWNER = auto()
    CONTACTS = auto()
    ALL_CONTACTS = auto()
    PROJECTS = auto()
    FUNNELS = auto()
    CONVERSATIONS = auto()
    CALENDAR = auto()
    SETTINGS = auto()
    TEMPLATES = auto()
    CATALOG = auto()


# A member who is not an owner needs any one of the permissions.
GRANTING_PERMISSIONS: dict[Access, set[str]] = {
    Access.OWNER: set(),
    Access.CONTACTS: {Permission.CONTACTS_ALL, Permission.CONTACTS_ASSIGNED},
    Access.ALL_CONTACTS: {Permission.CONTACTS_ALL},
    Access.PROJECTS: {Permission.PROJECTS},
    Access.FUNNELS: {Permission.FUNNELS},
    Access.CONVERSATIONS: {Permission.CONVERSATIONS},
    Access.CALENDAR: {Permission.CALENDAR},
    Access.SETTINGS: {Permission.SETTINGS},
    Access.TEMPLATES: {Permission.CONVERSATIONS, Permission.SETTINGS},
    Access.CATALOG: {Permission.CALENDAR, Permission.SETTINGS},
}
