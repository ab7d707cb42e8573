import pytest

from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def funnel(owner):
    return create_owned_funnel(owner)


@pytest.fixture
def stages(funnel):
    return list(funnel.stages.all())


@pytest.fixture
def opportunity(owner, funnel):
    return create_owned_opportunity(owner, funnel=funnel, value_minor=320000)


@pytest.fixture
def ana(workspace):
    return MemberFactory(workspace=workspace, permissions=["contacts.assigned", "funnels"])
