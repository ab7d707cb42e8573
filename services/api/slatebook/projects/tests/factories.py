from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.projects.services import create_project


def create_owned_project(member, *, contact=None, title="Brand film", **fields):
    """Create a project at the top of its column, by default for a new contact of `member`."""
    contact = contact or create_owned_contact(member)
    return create_project(actor=member, contact=contact, title=title, **fields)
