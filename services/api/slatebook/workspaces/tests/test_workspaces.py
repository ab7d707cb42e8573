import pytest

from slatebook.core.tests.api_client import get_field_error_codes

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
