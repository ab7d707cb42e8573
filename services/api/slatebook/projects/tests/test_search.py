import pytest

from slatebook.contacts.services import update_contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core import conditions
from slatebook.projects.models import Project
from slatebook.projects.services import update_project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture(autouse=True, params=[0, 100], ids=["common", "rare"])
def common_term_token_count(request, monkeypatch):
    monkeypatch.setattr(conditions, "COMMON_TERM_TOKEN_COUNT", request.param)


@pytest.fixture
def project(owner):
    contact = create_owned_contact(owner, first_name="Zoë", last_name="O'Neil", company="Harbour")
    return create_owned_project(owner, title="Gin launch 2027-28", contact=contact)


def search_projects(member, text):
    projects = Project.objects.filter_by_access(member)
    matches = list(projects.filter_by_search(text, member=member))
    assert projects.filter_by_search(text, member=member, is_total=True).count() == len(matches)
    return matches


@pytest.mark.parametrize("text", ["lau", "o'neil gin", "2027-28", "harb"])
def test_search_matches_the_start_of_each_word(owner, project, text):
    assert search_projects(owner, text) == [project]


@pytest.mark.parametrize("text", ["aunch", "gin rum", "%", "_"])
def test_search_rejects_other_text(owner, project, text):
    assert search_projects(owner, text) == []


def test_search_follows_a_new_title(owner, project):
    update_project(project=project, actor=owner, title="Rum tasting")
    assert (search_projects(owner, "rum"), search_projects(owner, "gin")) == ([project], [])


def test_search_follows_a_renamed_client(owner, project):
    update_contact(contact=project.contact, first_name="Mia")
    assert (search_projects(owner, "mia"), search_projects(owner, "zoe")) == ([project], [])


def test_search_follows_a_replaced_client(owner, project):
    contact = create_owned_contact(owner, first_name="Mia")
    update_project(project=project, actor=owner, contact=contact)
    assert (search_projects(owner, "mia"), search_projects(owner, "zoe")) == ([project], [])


def test_assignee_finds_the_company_only_as_the_owner_of_the_client(owner, project):
    member = MemberFactory(workspace=owner.workspace, permissions=["projects", "contacts.assigned"])
    project.assignees.add(member)
    assert search_projects(member, "harbour") == []
    update_contact(contact=project.contact, owner=member)
    assert search_projects(member, "harbour") == [project]
