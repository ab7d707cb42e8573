from uuid import uuid4

from slatebook.message_templates.models import Template


def create_pending_template(member, **fields):
    defaults = {
        "channel": Template.Channel.CHAT,
        "name": "Wedding showreel",
        "body": "Hi {{first_name}}, here is our showreel.",
    }
    return Template.objects.create(workspace=member.workspace, **{**defaults, **fields})


def create_approved_template(member, **fields):
    defaults = {"approval": Template.Approval.APPROVED, "provider_template_id": uuid4().hex}
    return create_pending_template(member, **{**defaults, **fields})
