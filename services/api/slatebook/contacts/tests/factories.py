import factory

from slatebook.contacts.activities import record_activity
from slatebook.contacts.custom_fields import create_custom_field
from slatebook.contacts.models import Contact, CustomField
from slatebook.contacts.services import create_contact
from slatebook.workspaces.tests.factories import WorkspaceFactory


class ContactFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Contact

    workspace = factory.SubFactory(WorkspaceFactory)
    first_name = "Amara"
    last_name = "Nwosu"
    email = factory.Sequence(lambda index: f"contact{index}@example.com")

    @classmethod
    def _create(cls, model_class, **fields):
        return create_contact(actor=None, **fields)


def create_owned_contact(member, **fields):
    return ContactFactory(workspace=member.workspace, owner=member, **fields)


def create_field(workspace, kind="text", **fields):
    label = fields.pop("label", f"Field {CustomField.objects.count() + 1}")
    return create_custom_field(workspace=workspace, kind=kind, label=label, **fields)


def create_note(member, contact=None, **fields):
    contact = contact or create_owned_contact(member)
    return record_activity(contact=contact, kind="note", actor=member, body="Barn venue", **fields)
