from django.db.models import F

from demo.studio import DemoStudio
from slatebook.notifications.models import Notification

KEPT_COUNT_PER_KIND = 2
UNREAD_COUNT = 3


def trim_demo_notifications(studio: DemoStudio) -> None:
    """Call last: every demo lead, booking and message has notified the team."""
    Notification.objects.filter(workspace=studio.workspace).update(email_due_at=None)
    for member in studio.members.values():
        notifications = Notification.objects.filter(member=member).order_by("-created_at")
        for kind in Notification.Kind:
            ids = list(notifications.filter(kind=kind).values_list("id", flat=True))
            notifications.filter(id__in=ids[KEPT_COUNT_PER_KIND:]).delete()
        ids = list(notifications.values_list("id", flat=True))
        notifications.filter(id__in=ids[UNREAD_COUNT:]).update(read_at=F("created_at"))
