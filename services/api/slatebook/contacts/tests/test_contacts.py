import pytest

from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import ContactFactory, create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.workspaces.tests.factories import MemberFactory


@pytest.fixture
def assigned_member(workspace):
    return MemberFactory(workspace=workspace, permissions=["contacts.assigned"])


def test_contact_needs_an_email_or_a_phone(owner_client):
    response = owner_client.post("/contacts", {"firstName": "Mia"})
    assert get_field_error_codes(response) == {"email": "address_required"}
    assert not Contact.objects.exists()


def test_contact_needs_a_name(owner_client):
    response = owner_client.post("/contacts", {"email": "mia@example.com"})
    assert get_field_error_codes(response) == {"firstName": "name_required"}


def test_patch_cannot_clear_the_only_address(owner_client, owner):
    response = owner_client.patch(f"/contacts/{create_owned_contact(owner).id}", {"email": ""})
    assert get_field_error_codes(response) == {"email": "address_required"}


@pytest.mark.parametrize(
    ("typed", "expected"),
    [
        ("020 7946 0958", "+442079460958"),
        ("+44 (0)20 7946 0958", "+442079460958"),
        ("+39 02 1234 5678", "+390212345678"),
    ],
)
def test_phone_is_normalized(owner_client, typed, expected):
    response = owner_client.post("/contacts", {"lastName": "Testa", "phone": typed})
    assert response.json()["phone"] == expected


def test_contact_created_by_an_assigned_member_is_theirs(assigned_member, owner):
    body = {"firstName": "Mia", "email": "mia@example.com", "ownerId": owner.id}
    response = create_client(assigned_member).post("/contacts", body)
    assert response.json()["ownerId"] == str(assigned_member.id)


@pytest.mark.parametrize("search", ["zoe", "MÜLLER zo", "020 7946", "+44 20", "zm@example.com"])
def test_search_finds_a_contact(owner_client, workspace, search):
    ContactFactory(workspace=workspace)
    contact = ContactFactory(
        workspace=workspace,
        first_name="Zoë",
        last_name="Muller",
        phone="+442079460958",
        email="zm@example.com",
    )
    assert get_result_ids(owner_client.get("/contacts", {"search": search})) == [str(contact.id)]


@pytest.mark.parametrize("search", ["Amara", "020 7946", "amara@example.com"])
def test_search_hides_contacts_of_other_members(assigned_member, owner, search):
    create_owned_contact(owner, phone="+442079460958", email="amara@example.com")
    assert get_result_ids(create_client(assigned_member).get("/contacts", {"search": search})) == []


def test_query_count_does_not_grow_with_page_size(owner_client, workspace):
    ContactFactory.create_batch(5, workspace=workspace)
    assert count_queries(owner_client, "/contacts") == count_queries(
        owner_client, "/contacts?limit=1"
    )
