import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client, get_result_ids
from slatebook.projects.tests.factories import create_owned_project


@pytest.fixture
def contact(owner):
    return create_owned_contact(owner, tags=["wedding"])


def test_deleted_contact_is_hidden_with_its_projects_and_tags(owner_client, owner, contact):
    create_owned_project(owner, contact=contact)
    owner_client.delete(f"/contacts/{contact.id}")
    assert owner_client.get(f"/contacts/{contact.id}").status_code == 404
    assert get_result_ids(owner_client.get("/contacts?search=amara")) == []
    assert get_result_ids(owner_client.get("/projects")) == []
    assert owner_client.get("/contacts/tags").json() == {"tags": []}


def test_restore_brings_back_projects_and_tags(owner_client, owner, contact):
    project = create_owned_project(owner, contact=contact)
    owner_client.delete(f"/contacts/{contact.id}")
    owner_client.post(f"/contacts/{contact.id}/restore")
    assert get_result_ids(owner_client.get("/contacts?tag=wedding")) == [str(contact.id)]
    assert get_result_ids(owner_client.get("/projects")) == [str(project.id)]


def test_summary_counts_what_goes_with_the_contact(owner_client, owner, contact):
    create_owned_project(owner, contact=contact)
    create_owned_project(owner)
    assert owner_client.get(f"/contacts/{contact.id}/deletion-summary").json() == {
        "projectCount": 1,
        "opportunityCount": 0,
        "futureAppointmentCount": 0,
        "hasConversation": False,
        "runningWorkflowCount": 0,
    }


def test_summary_withholds_counts_without_permission(assigned_member):
    contact = create_owned_project(assigned_member).contact
    response = create_client(assigned_member).get(f"/contacts/{contact.id}/deletion-summary")
    assert response.json()["projectCount"] is None
