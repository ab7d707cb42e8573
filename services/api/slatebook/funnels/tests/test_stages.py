import pytest
from django.utils import timezone

from slatebook.contacts.models import Contact
from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity


def list_stages(funnel):
    return list(funnel.stages.values_list("order", "name"))


def test_new_stage_is_last(owner_client, funnel):
    owner_client.post("/stages", {"funnelId": funnel.id, "name": "Contract"})
    assert list_stages(funnel)[-1] == (3, "Contract")


def test_stage_count_is_limited(owner, owner_client):
    funnel = create_owned_funnel(owner, stage_names=["Stage"] * 20)
    response = owner_client.post("/stages", {"funnelId": funnel.id, "name": "Contract"})
    assert response.json()["code"] == "stage_limit_reached"


def test_rename(owner_client, funnel, stages):
    owner_client.patch(f"/stages/{stages[1].id}", {"name": "Met in person"})
    assert list_stages(funnel)[1] == (1, "Met in person")


def test_reorder(owner_client, funnel, stages):
    stage_ids = [str(stages[index].id) for index in (2, 0, 1)]
    response = owner_client.post(f"/funnels/{funnel.id}/reorder-stages", {"stageIds": stage_ids})
    assert [stage["id"] for stage in response.json()["stages"]] == stage_ids


@pytest.mark.parametrize("indexes", [(0, 1), (0, 1, 1), (0, 1, 2, 2)])
def test_reorder_must_list_each_stage_once(owner_client, funnel, stages, indexes):
    stage_ids = [stages[index].id for index in indexes]
    response = owner_client.post(f"/funnels/{funnel.id}/reorder-stages", {"stageIds": stage_ids})
    assert get_field_error_codes(response) == {"stageIds": "stages_changed"}


def test_delete_renumbers_the_remaining_stages(owner_client, funnel, stages):
    owner_client.delete(f"/stages/{stages[1].id}")
    assert list_stages(funnel) == [(0, "New enquiry"), (1, "Proposal sent")]


def test_last_stage_cannot_be_deleted(owner, owner_client):
    stage = create_owned_funnel(owner, stage_names=["New"]).stages.get()
    assert owner_client.delete(f"/stages/{stage.id}").json()["code"] == "last_stage"


def test_delete_with_opportunities_requires_a_target(owner_client, opportunity):
    response = owner_client.delete(f"/stages/{opportunity.stage_id}")
    assert (response.status_code, response.json()["code"]) == (409, "target_stage_required")


def test_delete_moves_opportunities_to_the_target(owner_client, stages, opportunity):
    previous_entry_time = opportunity.stage_entered_at
    owner_client.delete(f"/stages/{stages[0].id}?targetStageId={stages[2].id}")
    opportunity.refresh_from_db()
    assert opportunity.stage == stages[2]
    assert opportunity.stage_entered_at > previous_entry_time


def test_delete_keeps_the_closing_time_of_a_won_opportunity(owner, owner_client, stages):
    won = create_owned_opportunity(owner, stage=stages[0], status="won")
    won_at = won.updated_at
    owner_client.delete(f"/stages/{stages[0].id}?targetStageId={stages[2].id}")
    won.refresh_from_db()
    assert (won.stage, won.updated_at) == (stages[2], won_at)


def test_delete_keeps_the_opportunity_of_a_deleted_contact(owner_client, stages, opportunity):
    Contact.objects.update(deleted_at=timezone.now())
    owner_client.delete(f"/stages/{stages[0].id}")
    opportunity.refresh_from_db()
    assert opportunity.stage == stages[1]


def test_target_must_be_another_stage_of_the_funnel(owner, owner_client, opportunity):
    for target in [opportunity.stage, create_owned_funnel(owner).stages.first()]:
        response = owner_client.delete(f"/stages/{opportunity.stage_id}?targetStageId={target.id}")
        assert get_field_error_codes(response) == {"targetStageId": "stage_not_in_funnel"}
