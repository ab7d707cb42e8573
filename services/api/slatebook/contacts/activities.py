from typing import Any

from django.db import transaction

from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.signals import activity_recorded
from slatebook.realtime.events import publish_event
from slatebook.workspaces.locking import retry_on_deadlock
from slatebook.workspaces.models import Member


@retry_on_deadlock
@transaction.atomic(savepoint=False)
def record_activity(
    *, contact: Contact, kind: Activity.Kind, actor: Member | None, **fields: Any
) -> Activity:
    activity = Activity.objects.create(
        workspace_id=contact.workspace_id, contact=contact, kind=kind, actor=actor, **fields
    )
    activity_recorded.send(Activity, activity=activity)
    publish_activity_change(activity)
    return activity


@transaction.atomic
def update_note(*, note: Activity, body: str) -> None:
    note.body = body
    note.save(update_fields=["body"])
    publish_activity_change(note)


@transaction.atomic
def delete_note(*, note: Activity) -> None:
    publish_activity_change(note)
    note.delete()


def publish_activity_change(activity: Activity) -> None:
    publish_event("activity:changed", workspace_id=activity.workspace_id, record_id=activity.id)
