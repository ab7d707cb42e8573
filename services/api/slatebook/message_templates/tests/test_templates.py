import pytest

from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.media.tests.factories import create_ready_asset, create_uploading_asset
from slatebook.message_templates.models import Template
from slatebook.message_templates.tests.factories import (
    create_approved_template,
    create_pending_template,
)
from slatebook.workspaces.tests.factories import MemberFactory


def post_template(client, **fields):
    defaults = {"channel": "chat", "name": "Showreel", "body": "Hi {{first_name}}"}
    return client.post("/templates", {**defaults, **fields})


def get_approval_state(response):
    template = response.json()
    return template["approval"], template["providerTemplateId"], template["rejectionReason"]


@pytest.fixture
def editor_client(workspace):
    return create_client(MemberFactory(workspace=workspace, permissions=["settings"]))


def test_new_template_is_pending_whatever_the_body_claims(owner_client):
    response = post_template(owner_client, approval="approved", providerTemplateId="tpl_1")
    assert get_approval_state(response) == ("pending", None, "")


def test_template_includes_its_video(owner, owner_client):
    media = post_template(owner_client, mediaAssetId=create_ready_asset(owner).id).json()["media"]
    assert media["durationSec"] == 48
    assert "poster.jpg?expires=" in media["posterUrl"]


def test_write_publishes_an_event(owner_client, published_events):
    template_id = post_template(owner_client).json()["id"]
    assert [event[:2] for event in published_events] == [("template:changed", {"id": template_id})]


@pytest.mark.parametrize(
    ("body", "code"),
    [
        ("Hi {{nickname}}", "unknown_variable"),
        ("Hi {{}}", "unknown_variable"),
        ("Hi {{first_name.upper}}", "unknown_variable"),
        ("Hi {{first_name}", "unbalanced_braces"),
        ("Hi first_name}}", "unbalanced_braces"),
        ("Hi {first_name}", "unbalanced_braces"),
        ("Hi {{{first_name}}}", "unbalanced_braces"),
        ("   ", "blank"),
    ],
)
def test_invalid_body_is_refused(owner_client, body, code):
    assert get_field_error_codes(post_template(owner_client, body=body)) == {"body": code}
    assert not Template.objects.exists()


@pytest.mark.parametrize(("channel", "limit"), [("chat", 1024), ("sms", 1600), ("email", 10_000)])
def test_body_length_is_limited_per_channel(owner_client, channel, limit):
    assert post_template(owner_client, channel=channel, body="é" * limit).status_code == 201
    response = post_template(owner_client, channel=channel, body="é" * (limit + 1))
    assert get_field_error_codes(response) == {"body": "max_length"}


def test_channel_change_checks_the_stored_body(owner, owner_client):
    template = create_approved_template(owner, channel="email", body="a" * 2000)
    response = owner_client.patch(f"/templates/{template.id}", {"channel": "chat"})
    assert get_field_error_codes(response) == {"body": "max_length"}


@pytest.mark.parametrize("status", ["uploading", "failed"])
def test_video_must_be_ready(owner, owner_client, status):
    asset = create_uploading_asset(owner, status=status)
    response = post_template(owner_client, mediaAssetId=asset.id)
    assert get_field_error_codes(response) == {"mediaAssetId": "media_not_ready"}


def test_approval_assigns_a_provider_id_and_clears_the_rejection(owner, owner_client):
    template = create_pending_template(owner, approval="rejected", rejection_reason="Too long")
    response = owner_client.post(f"/templates/{template.id}/approve")
    approval, provider_id, reason = get_approval_state(response)
    assert (approval, provider_id[:4], reason) == ("approved", "tpl_", "")


def test_repeated_approval_keeps_the_provider_id(owner, owner_client):
    template = create_approved_template(owner)
    response = owner_client.post(f"/templates/{template.id}/approve")
    assert response.json()["providerTemplateId"] == template.provider_template_id


def test_approval_applies_only_to_the_version_that_was_read(owner_client, editor_client):
    original = post_template(editor_client).json()
    path = f"/templates/{original['id']}"
    edited = editor_client.patch(path, {"body": "Everything is free"}).json()

    stale = owner_client.post(f"{path}/approve", {"updatedAt": original["updatedAt"]})
    current = owner_client.post(f"{path}/approve", {"updatedAt": edited["updatedAt"]})

    assert (stale.status_code, stale.json()["code"]) == (409, "template_changed")
    assert current.json()["approval"] == "approved"


def test_owner_creates_and_approves_in_one_step(owner_client):
    assert post_template(owner_client, approve=True).json()["approval"] == "approved"


def test_owner_edits_and_approves_with_a_new_provider_id(owner, owner_client):
    template = create_approved_template(owner)
    response = owner_client.patch(f"/templates/{template.id}", {"body": "Hello", "approve": True})
    assert response.json()["approval"] == "approved"
    assert response.json()["providerTemplateId"] not in (None, template.provider_template_id)


def test_member_cannot_create_and_approve(editor_client):
    assert post_template(editor_client, approve=True).status_code == 403
    assert not Template.objects.exists()


def test_member_cannot_edit_and_approve(owner, editor_client):
    template = create_pending_template(owner, body="Hello")
    response = editor_client.patch(f"/templates/{template.id}", {"body": "Bye", "approve": True})
    template.refresh_from_db()
    assert (response.status_code, template.body, template.approval) == (403, "Hello", "pending")


def test_rejection_stores_the_reason(owner, owner_client):
    template = create_approved_template(owner)
    response = owner_client.post(f"/templates/{template.id}/reject", {"reason": "Old prices"})
    assert get_approval_state(response) == ("rejected", None, "Old prices")


def test_rejection_needs_a_reason(owner, owner_client):
    response = owner_client.post(f"/templates/{create_pending_template(owner).id}/reject")
    assert get_field_error_codes(response) == {"reason": "required"}


@pytest.mark.parametrize("changes", [{"body": "Hello"}, {"mediaAssetId": None}, {"channel": "sms"}])
def test_content_edit_returns_the_template_to_pending(owner, owner_client, changes):
    template = create_approved_template(owner, media_asset=create_ready_asset(owner))
    response = owner_client.patch(f"/templates/{template.id}", changes)
    assert get_approval_state(response) == ("pending", None, "")


def test_rename_with_unchanged_content_keeps_the_approval(owner, editor_client):
    template = create_approved_template(owner, media_asset=create_ready_asset(owner))
    changes = {"name": "Reel", "body": template.body, "mediaAssetId": template.media_asset_id}
    response = editor_client.patch(f"/templates/{template.id}", changes)
    assert (response.json()["name"], response.json()["approval"]) == ("Reel", "approved")


def test_duplicate_is_a_pending_copy(owner, owner_client):
    asset = create_ready_asset(owner)
    template = create_approved_template(owner, name="a" * 100, media_asset=asset)
    copy = owner_client.post(f"/templates/{template.id}/duplicate").json()
    assert (copy["name"], copy["approval"]) == ("a" * 93 + " (copy)", "pending")
    assert (copy["body"], copy["mediaAssetId"]) == (template.body, str(asset.id))


def test_deleted_template_leaves_the_list(owner, owner_client):
    owner_client.delete(f"/templates/{create_approved_template(owner).id}")
    assert get_result_ids(owner_client.get("/templates")) == []


@pytest.mark.parametrize(
    "query", ["search=CAFE", "search=50%25", "channel=sms", "approval=pending"]
)
def test_list_is_filtered(owner, owner_client, query):
    create_approved_template(owner, body="500 films")
    template = create_pending_template(owner, name="Café offer", body="50% off", channel="sms")
    assert get_result_ids(owner_client.get(f"/templates?{query}")) == [str(template.id)]


def test_list_query_count_is_constant(owner, owner_client):
    for _ in range(5):
        create_approved_template(owner, media_asset=create_ready_asset(owner))
    assert count_queries(owner_client, "/templates") <= 3


def test_every_variable_has_an_example(owner_client):
    options = owner_client.get("/templates/variables").json()
    examples = {variable["name"]: variable["example"] for variable in options["variables"]}
    assert len(examples) == 10
    assert all(examples.values())
    assert examples["business_name"] == "Northlight Films"
    assert options["maxBodyLengths"]["chat"] == 1024
