from datetime import UTC, datetime

import pytest

from slatebook.contacts.models import Contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.funnels import services
from slatebook.funnels.models import Funnel, Opportunity
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed
from slatebook.workspaces.tests.factories import OwnerFactory

NEW_FUNNEL = {"name": "Weddings", "stageNames": ["New enquiry", "Call booked"]}


def test_new_funnel_has_ordered_stages(owner_client):
    stages = owner_client.post("/funnels", NEW_FUNNEL).json()["stages"]
    assert [(stage["order"], stage["name"]) for stage in stages] == [
        (0, "New enquiry"),
        (1, "Call booked"),
    ]


def test_creator_is_the_default_owner(owner_client):
    assert owner_client.post("/funnels", NEW_FUNNEL).json()["defaultOwnerName"] == "Maya Osei"


def test_form_url_opens_the_form(owner_client, client):
    form_url = owner_client.post("/funnels", NEW_FUNNEL).json()["formUrl"]
    assert "Send enquiry" in client.get(form_url).text


@pytest.mark.parametrize(("stage_count", "code"), [(0, "min_length"), (21, "max_length")])
def test_stage_count_is_limited(owner_client, stage_count, code):
    response = owner_client.post("/funnels", {"name": "A", "stageNames": ["B"] * stage_count})
    assert get_field_error_codes(response) == {"stageNames": code}


def test_funnel_count_is_limited(owner_client, funnel, monkeypatch):
    monkeypatch.setattr(services, "MAX_FUNNEL_COUNT", 1)
    assert owner_client.post("/funnels", NEW_FUNNEL).json()["code"] == "funnel_limit_reached"


def test_rename_keeps_the_form_url(owner_client, funnel, published_events):
    body = owner_client.patch(f"/funnels/{funnel.id}", {"name": "Elopements"}).json()
    assert (body["name"], body["formUrl"]) == ("Elopements", funnel.get_form_url())
    assert [name for name, *_ in published_events] == ["funnel:changed"]


def test_default_owner_can_be_cleared(owner_client, funnel):
    body = owner_client.patch(f"/funnels/{funnel.id}", {"defaultOwnerId": None}).json()
    assert (body["defaultOwnerId"], body["defaultOwnerName"]) == (None, None)


def test_changing_the_default_owner_requires_all_contacts(ana, funnel):
    response = create_client(ana).patch(f"/funnels/{funnel.id}", {"defaultOwnerId": ana.id})
    assert get_field_error_codes(response) == {"defaultOwnerId": "all_contacts_required"}


def test_successor_becomes_the_default_owner(owner, ana):
    funnel = create_owned_funnel(ana)
    member_removed.send(Member, member=ana, successor=owner)
    funnel.refresh_from_db()
    assert funnel.default_owner == owner


def test_open_totals_count_only_visible_open_opportunities(owner, owner_client, ana, funnel):
    create_owned_opportunity(ana, funnel=funnel, value_minor=120000)
    create_owned_opportunity(owner, funnel=funnel, value_minor=450000)
    create_owned_opportunity(ana, funnel=funnel, value_minor=9, status="won")
    [ana_row] = create_client(ana).get("/funnels").json()["results"]
    [owner_row] = owner_client.get("/funnels").json()["results"]
    assert (ana_row["openCount"], ana_row["openValueMinor"]) == (1, 120000)
    assert (owner_row["openCount"], owner_row["openValueMinor"]) == (2, 570000)


def test_form_leads_count_from_the_start_of_the_local_month(db, time_machine):
    time_machine.move_to("2027-06-10T00:00Z")
    owner = OwnerFactory(workspace__timezone="Pacific/Auckland")
    funnel = create_owned_funnel(owner)
    for source, hour in [("form", 11), ("form", 12), ("manual", 12)]:
        created_at = datetime(2027, 5, 31, hour, tzinfo=UTC)
        create_owned_opportunity(owner, funnel=funnel, source=source, created_at=created_at)
    assert create_client(owner).get(f"/funnels/{funnel.id}").json()["formLeadsThisMonth"] == 1


def test_delete_removes_opportunities_and_keeps_contacts(owner_client, funnel, opportunity):
    assert owner_client.delete(f"/funnels/{funnel.id}").status_code == 204
    assert (Opportunity.objects.count(), Contact.objects.count()) == (0, 1)


def test_member_cannot_delete_opportunities_that_they_cannot_see(ana, funnel, opportunity):
    response = create_client(ana).delete(f"/funnels/{funnel.id}")
    assert response.json()["code"] == "funnel_has_hidden_opportunities"


def test_deleting_the_workspace_cascades(workspace, opportunity):
    workspace.delete()
    assert not Funnel.objects.exists()


def test_board_has_totals_per_stage_and_status(owner, owner_client, funnel, stages):
    create_owned_opportunity(owner, stage=stages[0], value_minor=320000)
    create_owned_opportunity(owner, stage=stages[0], value_minor=420000)
    create_owned_opportunity(owner, stage=stages[2], value_minor=510000)
    create_owned_opportunity(owner, stage=stages[2], value_minor=100, status="won")
    board = owner_client.get(f"/funnels/{funnel.id}/board").json()
    assert [
        (stage["count"], stage["totalMinor"], len(stage["opportunities"]))
        for stage in board["stages"]
    ] == [(2, 740000, 2), (0, 0, 0), (1, 510000, 1)]
    assert board["statusTotals"] == {
        "open": {"count": 3, "totalMinor": 1250000},
        "won": {"count": 1, "totalMinor": 100},
        "lost": {"count": 0, "totalMinor": 0},
    }


def test_board_filters_by_status(owner, owner_client, funnel, opportunity):
    lost = create_owned_opportunity(owner, funnel=funnel, status="lost")
    stage = owner_client.get(f"/funnels/{funnel.id}/board?status=lost").json()["stages"][0]
    assert [row["id"] for row in stage["opportunities"]] == [str(lost.id)]


def test_board_omits_hidden_opportunities(ana, funnel, opportunity):
    stage = create_client(ana).get(f"/funnels/{funnel.id}/board").json()["stages"][0]
    assert (stage["count"], stage["totalMinor"], stage["opportunities"]) == (0, 0, [])


def test_board_cursor_continues_in_the_opportunity_list(owner, owner_client, funnel, opportunity):
    create_owned_opportunity(owner, funnel=funnel)
    stage = owner_client.get(f"/funnels/{funnel.id}/board?limit=1").json()["stages"][0]
    query = {"stageId": stage["id"], "status": "open", "cursor": stage["nextCursor"]}
    assert get_result_ids(owner_client.get("/opportunities", query)) == [str(opportunity.id)]


@pytest.mark.parametrize("path", ["/funnels", "/funnels/{id}/board", "/opportunities"])
def test_query_count_does_not_grow_with_rows(owner, owner_client, ana, funnel, opportunity, path):
    url = path.format(id=funnel.id)
    expected_count = count_queries(owner_client, url)
    for stage in funnel.stages.all():
        create_owned_opportunity(owner, stage=stage)
        create_owned_opportunity(ana)
    assert count_queries(owner_client, url) == expected_count
