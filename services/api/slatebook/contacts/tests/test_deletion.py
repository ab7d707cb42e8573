from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client, get_result_ids
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment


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


def test_restore_names_the_appointment_whose_slot_is_taken(owner_client, owner, contact):
    appointment = create_appointment(owner, contact=contact)
    owner_client.delete(f"/contacts/{contact.id}")
    create_appointment(owner, start_utc=appointment.start_utc)
    restoration = owner_client.post(f"/contacts/{contact.id}/restore").json()
    assert [row["id"] for row in restoration["unrestoredAppointments"]] == [str(appointment.id)]


def test_summary_counts_what_goes_with_the_contact(owner_client, owner, contact):
    create_owned_project(owner, contact=contact)
    create_owned_project(owner)
    create_appointment(owner, contact=contact)
    create_appointment(owner, contact=contact, start_utc=timezone.now() - timedelta(days=1))
    assert owner_client.get(f"/contacts/{contact.id}/deletion-summary").json() == {
        "projectCount": 1,
        "opportunityCount": 0,
        "futureAppointmentCount": 1,
        "hasConversation": False,
        "runningWorkflowCount": 0,
    }


def test_summary_withholds_counts_without_permission(assigned_member):
    contact = create_owned_project(assigned_member).contact
    response = create_client(assigned_member).get(f"/contacts/{contact.id}/deletion-summary")
    assert response.json()["projectCount"] is None
