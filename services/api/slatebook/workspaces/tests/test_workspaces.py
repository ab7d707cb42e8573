import pytest

from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.funnels.tests.factories import create_owned_opportunity
from slatebook.projects.tests.factories import create_owned_project

BODY = {"name": "Kite Studio", "timezone": "Asia/Tokyo", "currency": "JPY"}


def test_creator_becomes_the_owner(owner_client):
    workspace_id = owner_client.post("/workspaces", BODY).json()["id"]
    membership = owner_client.get("/me").json()["memberships"][-1]
    assert (membership["workspaceId"], membership["role"]) == (workspace_id, "owner")


@pytest.mark.parametrize(
    ("timezone", "expected"), [("Asia/Tokyo", "JP"), ("Asia/Kolkata", "IN"), ("UTC", "US")]
)
def test_phone_region_defaults_from_the_timezone(owner_client, timezone, expected):
    response = owner_client.post("/workspaces", {**BODY, "timezone": timezone})
    assert response.json()["phoneRegion"] == expected


def test_workspace_reports_its_currency_digits(owner_client):
    assert owner_client.post("/workspaces", BODY).json()["currencyDigits"] == 0


@pytest.mark.parametrize("field", ["timezone", "currency", "phoneRegion"])
def test_unknown_regional_value_is_refused(owner_client, field):
    response = owner_client.post("/workspaces", {**BODY, field: "ZZ"})
    assert list(get_field_error_codes(response)) == [field]


def test_renaming_a_user_renames_their_memberships(owner_client):
    response = owner_client.patch("/me", {"name": "Maya Lee"})
    assert response.json()["memberships"][0]["name"] == "Maya Lee"


def test_owner_changes_the_settings(owner_client):
    changes = {**BODY, "phoneRegion": "JP"}
    owner_client.patch("/workspace", changes)
    assert changes.items() <= owner_client.get("/workspace").json().items()


def test_settings_change_is_published(owner_client, published_events):
    owner_client.patch("/workspace", {"name": "Kite Studio"})
    assert [name for name, _, _ in published_events] == ["workspace:changed"]


@pytest.mark.parametrize("create_record", [create_owned_project, create_owned_opportunity])
@pytest.mark.parametrize(("value_minor", "expected"), [(0, False), (1, True)])
def test_stored_amount_locks_the_currency(
    owner, owner_client, create_record, value_minor, expected
):
    create_record(owner, value_minor=value_minor)
    assert owner_client.get("/workspace").json()["isCurrencyLocked"] is expected


def test_locked_currency_cannot_change(owner, owner_client):
    create_owned_project(owner, value_minor=1)
    response = owner_client.patch("/workspace", {"currency": "EUR"})
    assert get_field_error_codes(response) == {"currency": "currency_locked"}


def test_locked_currency_can_be_sent_unchanged(owner, owner_client):
    create_owned_project(owner, value_minor=1)
    assert owner_client.patch("/workspace", {"currency": "GBP"}).status_code == 200


def test_workspace_count_is_limited(owner_client, monkeypatch):
    monkeypatch.setattr("slatebook.workspaces.membership.MAX_MEMBERSHIP_COUNT", 1)
    assert owner_client.post("/workspaces", BODY).json()["code"] == "workspace_limit_reached"


def test_timezone_options_omit_old_aliases(owner_client):
    timezones = set(owner_client.get("/regional-options").json()["timezones"])
    assert {"Africa/Asmara", "Asia/Kolkata", "Europe/Kyiv", "Europe/Oslo", "UTC"} <= timezones
    assert timezones.isdisjoint({"Africa/Asmera", "Asia/Calcutta", "Europe/Kiev"})
