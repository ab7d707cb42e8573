import factory

from slatebook.contacts.models import Contact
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
