import json

import pytest
from django.conf import settings

from slatebook.contacts.models import Contact
from slatebook.contacts.services import add_contact_tag
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.phone_numbers import normalize_phone
from slatebook.core.tests.api_client import (
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed
from slatebook.workspaces.tests.factories import MemberFactory

FIXTURE_PATH = settings.BASE_DIR.parents[1] / "packages/contracts/fixtures/phone-numbers.json"
PHONE_CASES = json.loads(FIXTURE_PATH.read_text())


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


@pytest.mark.parametrize("case", PHONE_CASES, ids=lambda case: f"{case['region']} {case['input']}")
def test_phone_is_normalized_as_in_the_shared_fixture(case):
    assert normalize_phone(case["input"], region=case["region"]) == case["expected"]


def test_phone_is_stored_in_e164(owner_client):
    response = owner_client.post("/contacts", {"lastName": "Testa", "phone": "020 7946 0958"})
    assert response.json()["phone"] == "+442079460958"


def test_impossible_phone_is_refused(owner_client):
    response = owner_client.post("/contacts", {"lastName": "Testa", "phone": "12345"})
    assert get_field_error_codes(response) == {"phone": "invalid_phone"}


def test_tags_that_differ_in_case_are_merged(owner_client, owner):
    body = {"tags": ["Wedding", "wedding", "café", "cafe"]}
    response = owner_client.patch(f"/contacts/{create_owned_contact(owner).id}", body)
    assert response.json()["tags"] == ["Wedding", "café", "cafe"]


def test_adding_a_present_tag_changes_nothing(owner):
    contact = create_owned_contact(owner, tags=["wedding"])
    assert add_contact_tag(contact=contact, tag="Wedding").tags == ["wedding"]


def test_successor_takes_over_contacts(assigned_member, workspace):
    leaver = MemberFactory(workspace=workspace)
    contact = create_owned_contact(leaver, tags=["wedding"])
    member_removed.send(Member, member=leaver, successor=assigned_member)
    response = create_client(assigned_member).get("/contacts?tag=wedding")
    assert get_result_ids(response) == [str(contact.id)]


def test_contact_created_by_an_assigned_member_is_theirs(assigned_member, owner):
    body = {"firstName": "Mia", "email": "mia@example.com", "ownerId": owner.id}
    response = create_client(assigned_member).post("/contacts", body)
    assert response.json()["ownerId"] == str(assigned_member.id)


def test_name_that_grows_when_lowercased_is_saved(owner_client):
    response = owner_client.post("/contacts", {"firstName": "İ" * 100, "email": "i@example.com"})
    assert response.status_code == 201
