from typing import Any

from django.db import transaction

from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.signals import activity_recorded
from slatebook.realtime.events import publish_event
from slatebook.workspaces.models import Member


@transaction.atomic(savepoint=False)
def record_activity(
    *, contact: Contact, kind: Activity.Kind, actor: Member | None, **fields: Any
) -> Activity:
    activity = Activity.objects.create(
        workspace_id=contact.workspace_id, contact=contact, kind=kind, actor=actor, **fields
    )
    activity_recorded.send(Activity, activity=activity)
    publish_event("activity:changed", workspace_id=contact.workspace_id, record_id=activity.id)
    return activity
