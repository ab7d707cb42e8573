import pytest

from slatebook.contacts import custom_fields
from slatebook.contacts.models import Contact
from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.media.models import MediaAsset
from slatebook.media.tests.factories import create_ready_asset


def create_field_of_kind(workspace, kind):
    return create_field(workspace, kind, options=["Gold", "Silver"] if kind == "select" else [])


def patch_values(client, contact, values):
    body = {"customValues": {str(field.id): value for field, value in values.items()}}
    return client.patch(f"/contacts/{contact.id}", body)


def create_contact_with_value(member, field, value):
    return create_owned_contact(member, custom_values={str(field.id): value})


def get_stored_values(contact):
    return list(Contact.objects.get(id=contact.id).custom_values.values())


@pytest.mark.parametrize(
    ("kind", "value"),
    [
        ("text", "🎬 <b>50%"),
        ("number", 0),
        ("number", -1.5),
        ("date", "2027-06-12"),
        ("select", "Gold"),
    ],
)
def test_value_is_stored(owner_client, owner, kind, value):
    field = create_field_of_kind(owner.workspace, kind)
    response = patch_values(owner_client, create_owned_contact(owner), {field: value})
    assert response.json()["customValues"] == {str(field.id): value}


@pytest.mark.parametrize(
    ("kind", "value", "expected_code"),
    [
        ("text", "x" * 2001, "max_length"),
        ("text", ["a"], "invalid"),
        ("number", "12", "invalid"),
        ("number", True, "invalid"),
        ("number", 1e16, "invalid"),
        ("date", "2027-02-30", "invalid"),
        ("date", 5, "invalid"),
        ("select", "Bronze", "invalid_choice"),
        ("video", "not-an-id", "invalid"),
    ],
    ids=lambda value: str(value)[:12],
)
def test_invalid_value_is_refused(owner_client, owner, kind, value, expected_code):
    field = create_field_of_kind(owner.workspace, kind)
    response = patch_values(owner_client, create_owned_contact(owner), {field: value})
    assert get_field_error_codes(response) == {f"customValues.{field.id}": expected_code}


def test_unknown_field_is_refused(owner_client, owner):
    body = {"customValues": {"other": "x"}}
    response = owner_client.patch(f"/contacts/{create_owned_contact(owner).id}", body)
    assert get_field_error_codes(response) == {"customValues.other": "does_not_exist"}


def test_patch_merges_values_and_null_clears_one(owner_client, owner):
    kept, cleared, added = (create_field(owner.workspace) for _ in range(3))
    contact = create_owned_contact(owner, custom_values={str(kept.id): "a", str(cleared.id): "b"})
    response = patch_values(owner_client, contact, {cleared: None, added: "c"})
    assert response.json()["customValues"] == {str(kept.id): "a", str(added.id): "c"}


def test_new_contact_needs_required_values(owner_client, workspace):
    field = create_field(workspace, required=True)
    response = owner_client.post("/contacts", {"firstName": "Mia", "email": "mia@example.com"})
    assert get_field_error_codes(response) == {f"customValues.{field.id}": "required"}


def test_required_value_cannot_be_cleared(owner_client, owner):
    field = create_field(owner.workspace, required=True)
    response = patch_values(
        owner_client, create_contact_with_value(owner, field, "a"), {field: " "}
    )
    assert get_field_error_codes(response) == {f"customValues.{field.id}": "required"}


def test_patch_may_omit_a_required_value(owner_client, owner):
    create_field(owner.workspace, required=True)
    optional_field = create_field(owner.workspace)
    response = patch_values(owner_client, create_owned_contact(owner), {optional_field: None})
    assert response.status_code == 200


def test_details_include_a_playable_video(owner_client, owner):
    field, asset = create_field(owner.workspace, "video"), create_ready_asset(owner)
    response = patch_values(owner_client, create_owned_contact(owner), {field: asset.id})
    [video] = response.json()["videos"]
    assert (video["fieldId"], video["asset"]["id"]) == (str(field.id), str(asset.id))
    assert video["asset"]["url"].startswith("http")


def test_failed_video_is_refused(owner_client, owner):
    field, asset = create_field(owner.workspace, "video"), create_ready_asset(owner)
    MediaAsset.objects.update(status="failed")
    response = patch_values(owner_client, create_owned_contact(owner), {field: asset.id})
    assert get_field_error_codes(response) == {f"customValues.{field.id}": "media_not_ready"}


def test_video_of_a_hidden_contact_cannot_be_attached(assigned_member, owner):
    field, asset = create_field(owner.workspace, "video"), create_ready_asset(owner)
    create_contact_with_value(owner, field, str(asset.id))
    contact = create_owned_contact(assigned_member)
    response = patch_values(create_client(assigned_member), contact, {field: asset.id})
    assert get_field_error_codes(response) == {f"customValues.{field.id}": "does_not_exist"}


def test_video_is_visible_with_its_contact(assigned_member, owner):
    field, asset = create_field(owner.workspace, "video"), create_ready_asset(owner)
    create_contact_with_value(assigned_member, field, str(asset.id))
    assert list(MediaAsset.objects.filter_by_access(assigned_member)) == [asset]


def test_video_of_a_hidden_contact_is_hidden(assigned_member, owner):
    field, asset = create_field(owner.workspace, "video"), create_ready_asset(owner)
    create_contact_with_value(owner, field, str(asset.id))
    assert not MediaAsset.objects.filter_by_access(assigned_member).exists()


@pytest.mark.parametrize(
    ("body", "expected"),
    [
        ({"label": "VENUE", "kind": "text"}, {"label": "unique"}),
        ({"label": "Package", "kind": "select"}, {"options": "required"}),
        ({"label": "Package", "kind": "select", "options": ["a", "A"]}, {"options": "unique"}),
        ({"label": "Package", "kind": "text", "options": ["a"]}, {"options": "not_allowed"}),
    ],
)
def test_invalid_field_is_refused(owner_client, workspace, body, expected):
    create_field(workspace, label="Venue")
    assert get_field_error_codes(owner_client.post("/custom-fields", body)) == expected


def test_field_count_is_limited(owner_client, workspace, monkeypatch):
    monkeypatch.setattr(custom_fields, "MAX_CUSTOM_FIELD_COUNT", 1)
    create_field(workspace)
    response = owner_client.post("/custom-fields", {"label": "Venue", "kind": "text"})
    assert response.json()["code"] == "custom_field_limit"


def test_kind_cannot_change(owner_client, workspace):
    response = owner_client.patch(f"/custom-fields/{create_field(workspace).id}", {"kind": "date"})
    assert get_field_error_codes(response) == {"kind": "immutable"}


def test_reorder_keeps_omitted_fields_last(owner_client, workspace):
    first, second, third = (str(create_field(workspace).id) for _ in range(3))
    owner_client.post("/custom-fields/reorder", {"fieldIds": [third, first]})
    assert get_result_ids(owner_client.get("/custom-fields")) == [third, first, second]
    assert count_queries(owner_client, "/custom-fields") == 3


def test_values_follow_a_renamed_option_and_go_with_a_removed_one(owner_client, owner):
    field = create_field_of_kind(owner.workspace, "select")
    gold, silver = (create_contact_with_value(owner, field, name) for name in field.options)
    body = {"options": ["Full 🎬"], "renamedOptions": [{"oldName": "Gold", "newName": "Full 🎬"}]}
    owner_client.patch(f"/custom-fields/{field.id}", body)
    assert (get_stored_values(gold), get_stored_values(silver)) == (["Full 🎬"], [])


def test_deleting_a_field_removes_only_its_values(owner_client, owner):
    kept, removed = create_field(owner.workspace), create_field(owner.workspace)
    contact = create_owned_contact(owner, custom_values={str(kept.id): "a", str(removed.id): "b"})
    owner_client.delete(f"/custom-fields/{removed.id}")
    assert get_stored_values(contact) == ["a"]


def test_usage_counts_each_option(owner_client, owner):
    field = create_field_of_kind(owner.workspace, "select")
    create_contact_with_value(owner, field, "Gold")
    assert owner_client.get(f"/custom-fields/{field.id}/usage").json() == {
        "contactCount": 1,
        "options": [{"name": "Gold", "contactCount": 1}, {"name": "Silver", "contactCount": 0}],
    }
