import pytest

from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def assigned_member(workspace):
    return MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
