import pytest

from slatebook.notifications.tests.factories import create_imported_contact
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def ana(workspace):
    permissions = ["contacts.assigned", "conversations", "calendar"]
    return MemberFactory(workspace=workspace, permissions=permissions)


@pytest.fixture
def contact(ana):
    return create_imported_contact(ana)
