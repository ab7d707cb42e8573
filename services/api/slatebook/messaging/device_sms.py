from typing import Any

from django.db import transaction

from slatebook.contacts.activities import record_activity
from slatebook.contacts.models import Activity, Contact
from slatebook.core.errors import raise_field_error
from slatebook.message_templates.models import Template
from slatebook.message_templates.rendering import render_template
from slatebook.messaging.conversations import get_or_create_conversation, mark_answered
from slatebook.messaging.models import Message
from slatebook.messaging.rules import validate_address, validate_approval
from slatebook.messaging.video_links import build_sms_text
from slatebook.workspaces.models import Member


@transaction.atomic
def record_device_sms(
    *,
    contact: Contact,
    sender: Member,
    idempotency_key: str,
    body: str = "",
    template: Template | None = None,
    **variable_sources: Any,
) -> Activity:
    """Record that `sender` opened the phone's composer. The activity's body is the full text."""
    contact = Contact.objects.select_for_update().get(id=contact.id)
    if previous := Activity.objects.filter(actor=sender, idempotency_key=idempotency_key).first():
        if (previous.kind, previous.contact_id) != (Activity.Kind.DEVICE_SMS, contact.id):
            raise_field_error(
                "idempotency_key", code="key_reused", message="The key belongs to another request."
            )
        return previous
    validate_address(contact, Message.Channel.SMS)
    if template is not None:
        validate_approval(template)
        text = render_template(
            template=template, contact=contact, sender=sender, **variable_sources
        )
        body = build_sms_text(contact=contact, body=text, asset=template.media_asset)
    mark_answered(conversation=get_or_create_conversation(contact=contact))
    return record_activity(
        contact=contact,
        kind=Activity.Kind.DEVICE_SMS,
        actor=sender,
        body=body,
        idempotency_key=idempotency_key,
    )
