from datetime import timedelta

import pytest
from django.utils import timezone

from slatebook.contacts import listing
from slatebook.contacts.tests.factories import ContactFactory, create_owned_contact
from slatebook.core import conditions
from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.workspaces.tests.factories import MemberFactory


def list_names(client, **query):
    return [row["firstName"] for row in client.get("/contacts", query).json()["results"]]


def list_duplicates(client, **query):
    duplicates = client.get("/contacts/duplicates", query).json()["duplicates"]
    return [(row["id"], row["matchedField"]) for row in duplicates]


@pytest.mark.parametrize("common_term_token_count", [1, 3000])
@pytest.mark.parametrize(
    "search",
    [
        "zoe",
        "MÜLLER zo",
        "zm@example.com",
        "020 7946",
        "(020) 7946",
        "+44 20",
        "+44 (0)20 7946",
        "0044 20 7946",
        "0958",
        "\u202a+44\u00a020\u202c",
    ],
)
def test_search_finds_a_contact(owner_client, owner, monkeypatch, search, common_term_token_count):
    monkeypatch.setattr(conditions, "COMMON_TERM_TOKEN_COUNT", common_term_token_count)
    create_owned_contact(owner)
    create_owned_contact(
        owner, first_name="Zoë", last_name="Muller", phone="+442079460958", email="zm@example.com"
    )
    assert list_names(owner_client, search=search) == ["Zoë"]


@pytest.mark.parametrize("search", ["%", "_", "\\", "Amara Stone"])
def test_search_needs_every_term_literally(owner_client, owner, search):
    create_owned_contact(owner)
    assert list_names(owner_client, search=search) == []


@pytest.mark.parametrize("search", ["Amara", "020 7946", "amara@example.com"])
def test_search_hides_contacts_of_other_members(assigned_member, owner, search):
    create_owned_contact(owner, phone="+442079460958", email="amara@example.com")
    assert list_names(create_client(assigned_member), search=search) == []


def test_filters_combine(owner_client, owner, assigned_member):
    create_owned_contact(owner, first_name="Match", type="client", tags=["wedding", "barn"])
    create_owned_contact(owner, type="lead", tags=["wedding"])
    create_owned_contact(owner, type="client", tags=["weddings"])
    create_owned_contact(assigned_member, type="client", tags=["wedding"])
    assert list_names(owner_client, type="client", tag="Wedding", ownerId=owner.id) == ["Match"]


def test_tag_filter_pages_by_current_name(owner_client, owner):
    contacts = [create_owned_contact(owner, first_name=name, tags=["a", "b"]) for name in "ABC"]
    owner_client.patch(f"/contacts/{contacts[0].id}", {"firstName": "D"})
    cursor = owner_client.get("/contacts", {"tag": "a", "limit": 1}).json()["nextCursor"]
    assert list_names(owner_client, tag="a", cursor=cursor) == ["C", "D"]


@pytest.mark.parametrize(("days", "expected"), [(7, ["Won"]), (30, ["Won", "Older"])])
def test_new_leads_include_clients_won_since_but_no_imports(owner_client, owner, days, expected):
    won = create_owned_contact(owner, first_name="Won")
    owner_client.patch(f"/contacts/{won.id}", {"type": "client"})
    create_owned_contact(owner, first_name="Older", created_at=timezone.now() - timedelta(days=8))
    create_owned_contact(owner, source="import")
    create_owned_contact(owner, type="client")
    assert list_names(owner_client, newLeadDays=days) == expected


def test_total_counts_visible_contacts_beyond_the_page(assigned_member, owner):
    create_owned_contact(owner)
    ContactFactory.create_batch(2, workspace=owner.workspace, owner=assigned_member)
    page = create_client(assigned_member).get("/contacts", {"limit": 1}).json()
    assert (page["total"], page["isTotalCapped"]) == (2, False)


def test_total_stops_at_its_cap(owner_client, workspace, monkeypatch):
    monkeypatch.setattr(listing, "MAX_TOTAL", 2)
    ContactFactory.create_batch(3, workspace=workspace)
    page = owner_client.get("/contacts").json()
    assert (page["total"], page["isTotalCapped"]) == (2, True)


@pytest.mark.parametrize("query", ["", "tag=wedding", "search=amara", "newLeadDays=7"])
def test_query_count_does_not_grow_with_page_size(owner_client, owner, query):
    ContactFactory.create_batch(5, workspace=owner.workspace, owner=owner, tags=["wedding"])
    assert len(get_result_ids(owner_client.get(f"/contacts?{query}"))) == 5
    assert count_queries(owner_client, f"/contacts?{query}") == 4
    assert count_queries(owner_client, f"/contacts?{query}&limit=1") == 4


def test_tag_suggestions_are_distinct_and_match_the_prefix(owner_client, workspace):
    ContactFactory.create_batch(2, workspace=workspace, tags=["wedding", "web", "corporate"])
    assert owner_client.get("/contacts/tags?search=We").json() == {"tags": ["web", "wedding"]}


def test_tag_suggestions_omit_hidden_contacts(assigned_member, owner):
    create_owned_contact(owner, tags=["hidden"])
    create_owned_contact(assigned_member, tags=["wedding"])
    assert create_client(assigned_member).get("/contacts/tags").json() == {"tags": ["wedding"]}


def test_duplicates_match_addresses_as_typed(owner_client, owner):
    by_email = create_owned_contact(owner, email="mia@example.com")
    by_phone = create_owned_contact(owner, phone="+442079460958")
    assert list_duplicates(owner_client, email=" Mia@Example.com ", phone="020 7946 0958") == [
        (str(by_email.id), "email"),
        (str(by_phone.id), "phone"),
    ]


def test_duplicates_omit_the_edited_contact(owner_client, owner):
    contact = create_owned_contact(owner, phone="+442079460958")
    assert list_duplicates(owner_client, phone=contact.phone, excludeId=contact.id) == []


def test_duplicates_omit_hidden_contacts(assigned_member, owner):
    contact = create_owned_contact(owner)
    assert list_duplicates(create_client(assigned_member), email=contact.email) == []


def test_incomplete_phone_matches_no_duplicate(owner_client, owner):
    create_owned_contact(owner)
    assert list_duplicates(owner_client, phone="020") == []


def test_tag_suggestions_follow_edited_tags(owner, owner_client):
    contact = create_owned_contact(owner, tags=["wedding", "vip", "2027"])
    owner_client.patch(f"/contacts/{contact.id}", {"tags": ["Wedding", "2027", "barn"]})
    assert owner_client.get("/contacts/tags").json()["tags"] == ["2027", "barn", "Wedding"]


def test_tag_suggestions_follow_a_new_owner(owner, owner_client):
    member = MemberFactory(workspace=owner.workspace, permissions=["contacts.assigned"])
    contact = create_owned_contact(owner, tags=["wedding"])
    owner_client.patch(f"/contacts/{contact.id}", {"ownerId": member.id})
    assert create_client(member).get("/contacts/tags").json()["tags"] == ["wedding"]
