import pytest

from slatebook.contacts.deletion import delete_contact
from slatebook.contacts.models import Activity, Contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import get_field_error_codes, get_result_ids
from slatebook.funnels.models import Opportunity
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity


@pytest.fixture
def url(opportunity):
    return f"/opportunities/{opportunity.id}"


@pytest.fixture
def new_opportunity(owner, funnel):
    return {"funnelId": funnel.id, "contactId": create_owned_contact(owner).id}


def list_activities():
    activities = Activity.objects.order_by("created_at")
    return list(activities.values_list("kind", "subject_name", "from_value", "to_value"))


def test_opportunity_opens_in_the_first_stage(owner_client, new_opportunity):
    body = owner_client.post("/opportunities", new_opportunity).json()
    assert (body["stageName"], body["status"], body["source"]) == ("New enquiry", "open", "manual")


def test_stage_of_another_funnel_is_refused(owner, owner_client, new_opportunity, url):
    change = {"stageId": create_owned_funnel(owner).stages.first().id}
    for response in [
        owner_client.post("/opportunities", new_opportunity | change),
        owner_client.patch(url, change),
    ]:
        assert get_field_error_codes(response) == {"stageId": "stage_not_in_funnel"}


@pytest.mark.parametrize(
    ("value", "code"), [(-1, "min_value"), (10**12 + 1, "max_value"), (10.5, "invalid")]
)
def test_value_is_a_bounded_integer(owner_client, url, value, code):
    response = owner_client.patch(url, {"valueMinor": value})
    assert get_field_error_codes(response) == {"valueMinor": code}


def test_value_beyond_32_bits_is_exact(owner_client, url):
    owner_client.patch(url, {"valueMinor": 10**12 - 1})
    assert owner_client.get("/opportunities/totals").json()["totalMinor"] == 10**12 - 1


def test_stage_change_is_recorded(owner_client, url, stages):
    owner_client.patch(url, {"stageId": stages[1].id})
    assert list_activities() == [("stage_change", "Weddings", "New enquiry", "Call booked")]


def test_stage_change_restarts_the_time_in_stage(owner_client, url, stages):
    previous = owner_client.get(url).json()["stageEnteredAt"]
    assert owner_client.patch(url, {"stageId": stages[1].id}).json()["stageEnteredAt"] > previous


def test_edit_within_a_stage_keeps_the_time_in_stage(owner_client, url, stages):
    previous = owner_client.get(url).json()["stageEnteredAt"]
    body = owner_client.patch(url, {"stageId": stages[0].id, "notes": "Two days"}).json()
    assert (body["stageEnteredAt"], body["notes"], list_activities()) == (previous, "Two days", [])


def test_edit_publishes_an_event(owner_client, url, opportunity, published_events):
    owner_client.patch(url, {"valueMinor": 1})
    assert published_events[0][:2] == ("opportunity:changed", {"id": str(opportunity.id)})


@pytest.mark.parametrize(("action", "contact_type"), [("win", "client"), ("lose", "lead")])
def test_only_winning_makes_the_lead_a_client(owner_client, url, action, contact_type):
    owner_client.post(f"{url}/{action}")
    assert Contact.objects.get().type == contact_type


def test_status_changes_are_recorded(owner_client, url):
    owner_client.post(f"{url}/lose")
    owner_client.post(f"{url}/reopen")
    assert list_activities() == [
        ("status_change", "Weddings", "open", "lost"),
        ("status_change", "Weddings", "lost", "open"),
    ]


def test_repeated_win_changes_nothing(owner_client, url):
    first_body = owner_client.post(f"{url}/win").json()
    assert owner_client.post(f"{url}/win").json() == first_body
    assert len(list_activities()) == 1


@pytest.mark.parametrize(("method", "suffix"), [("patch", ""), ("delete", ""), ("post", "/lose")])
def test_won_opportunity_is_read_only(owner_client, url, method, suffix):
    owner_client.post(f"{url}/win")
    response = getattr(owner_client, method)(url + suffix, {"valueMinor": 1})
    assert (response.status_code, response.json()["code"]) == (409, "opportunity_closed")


def test_reopened_opportunity_is_editable(owner_client, url):
    owner_client.post(f"{url}/win")
    owner_client.post(f"{url}/reopen")
    assert owner_client.patch(url, {"valueMinor": 1}).json()["valueMinor"] == 1


def test_delete(owner_client, url):
    owner_client.delete(url)
    assert not Opportunity.objects.exists()


def test_opportunity_of_a_deleted_contact_is_hidden(owner_client, owner, url):
    delete_contact(contact=Contact.objects.get(), actor=owner)
    assert owner_client.get(url).status_code == 404
    assert get_result_ids(owner_client.get("/opportunities")) == []
    assert owner_client.get("/opportunities/totals").json() == {"count": 0, "totalMinor": 0}


@pytest.mark.parametrize("name", ["funnelId", "stageId", "contactId", "status"])
def test_list_filter(owner, owner_client, url, name):
    create_owned_opportunity(owner, status="lost")
    expected = owner_client.get(url).json()
    response = owner_client.get("/opportunities", {name: expected[name]})
    assert get_result_ids(response) == [expected["id"]]
