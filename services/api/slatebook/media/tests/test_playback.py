from datetime import timedelta

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.utils import timezone

from slatebook.core.tests.api_client import create_client
from slatebook.media.playback import build_playback_url
from slatebook.media.tests.factories import create_ready_asset
from slatebook.message_templates.tests.factories import create_approved_template
from slatebook.workspaces.tests.factories import MemberFactory

CONTENT = bytes(range(250)) * 4


@pytest.fixture
def asset(owner):
    asset = create_ready_asset(owner)
    default_storage.save(asset.playback_key, ContentFile(CONTENT))
    return asset


def get_asset_status_code(member, asset):
    return create_client(member).get(f"/media/{asset.id}").status_code


@pytest.mark.parametrize(
    ("byte_range", "status", "content_range", "content"),
    [
        ("0-1", 206, "bytes 0-1/1000", CONTENT[:2]),
        ("900-", 206, "bytes 900-999/1000", CONTENT[900:]),
        ("1000-", 416, "bytes */1000", b""),
    ],
    ids=["start", "end", "past the end"],
)
def test_range_request(file_client, asset, byte_range, status, content_range, content):
    response = file_client.get(build_playback_url(asset), headers={"Range": f"bytes={byte_range}"})
    assert (response.status_code, response.headers["content-range"]) == (status, content_range)
    assert response.content == content


def test_url_expires(file_client, asset):
    url, now = build_playback_url(asset), timezone.now()
    with time_machine.travel(now + timedelta(minutes=59)):
        assert file_client.head(url).status_code == 200
    with time_machine.travel(now + timedelta(minutes=76)):
        assert file_client.get(url).json()["code"] == "url_expired"


def test_url_is_stable_across_refetches(asset):
    with time_machine.travel("2027-06-01T12:01Z"):
        first_url = build_playback_url(asset)
    with time_machine.travel("2027-06-01T12:14Z"):
        assert build_playback_url(asset) == first_url


@pytest.mark.parametrize(
    ("old", "new"),
    [("expires=", "expires=9"), ("original.mp4", "poster.jpg"), ("signature=", "other=")],
)
def test_edited_url_is_refused(file_client, asset, old, new):
    response = file_client.get(build_playback_url(asset).replace(old, new))
    assert (response.status_code, response.json()["code"]) == (403, "invalid_signature")


def test_deleted_asset_is_not_found(file_client, asset):
    url = build_playback_url(asset)
    asset.delete()
    assert file_client.get(url).status_code == 404


def test_template_video_is_visible_to_members_who_use_templates(owner, workspace, asset):
    create_approved_template(owner, media_asset=asset)
    sender = MemberFactory(workspace=workspace, permissions=["conversations"])
    planner = MemberFactory(workspace=workspace, permissions=["contacts.all", "calendar"])
    assert get_asset_status_code(sender, asset) == 200
    assert get_asset_status_code(planner, asset) == 403


def test_uploader_loses_a_video_that_only_hidden_records_hold(owner, workspace):
    uploader = MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
    asset = create_ready_asset(uploader)
    create_approved_template(owner, media_asset=None)
    assert get_asset_status_code(uploader, asset) == 200

    create_approved_template(owner, media_asset=asset)
    assert get_asset_status_code(uploader, asset) == 403
