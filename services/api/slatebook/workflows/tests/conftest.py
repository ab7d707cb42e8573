import pytest

from slatebook.contacts.tests.factories import create_owned_contact


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner)
