from datetime import timedelta
from io import BytesIO

import pytest
import time_machine
from django.core.files.base import ContentFile
from django.utils import timezone
from hypothesis import given
from hypothesis import strategies as st

from slatebook.contacts.tests.factories import create_field, create_owned_contact
from slatebook.core.tests.api_client import create_client, get_field_error_codes
from slatebook.media.container import check_container
from slatebook.media.errors import RejectedVideoError
from slatebook.media.models import MAX_VIDEO_BYTES, MediaAsset
from slatebook.media.tests.clips import encode_clip
from slatebook.media.tests.factories import create_ready_asset, create_uploading_asset
from slatebook.media.uploads import UploadClosedError, complete_upload
from slatebook.workspaces.models import Member
from slatebook.workspaces.tests.factories import MemberFactory

CLIP = encode_clip()


def start_upload(client, size_bytes, mime="video/mp4"):
    return client.post("/media", {"mime": mime, "sizeBytes": size_bytes})


def get_outcome(client, upload):
    asset = client.get(f"/media/{upload['id']}").json()
    return asset["status"], asset["errorCode"]


def test_uploaded_video_becomes_playable(owner_client, file_client, published_events):
    upload = start_upload(owner_client, len(CLIP)).json()
    assert (upload["status"], upload["url"]) == ("uploading", None)

    assert file_client.put(upload["uploadUrl"], content=CLIP).status_code == 204

    asset = owner_client.get(f"/media/{upload['id']}").json()
    assert (asset["status"], asset["durationSec"], asset["width"]) == ("ready", 2, 128)
    assert file_client.get(asset["url"]).content == CLIP
    assert file_client.get(asset["posterUrl"]).headers["content-type"] == "image/jpeg"
    assert published_events[-1][:2] == ("media:changed", {"id": upload["id"]})


def test_other_mime_type_is_refused(owner_client):
    response = start_upload(owner_client, 1000, mime="video/webm")
    assert get_field_error_codes(response) == {"mime": "invalid_choice"}


def test_declared_size_is_limited(owner_client):
    assert start_upload(owner_client, MAX_VIDEO_BYTES).status_code == 201
    response = start_upload(owner_client, MAX_VIDEO_BYTES + 1)
    assert (response.status_code, response.json()["code"]) == (413, "file_too_large")


@pytest.mark.parametrize("is_chunked", [False, True])
@pytest.mark.parametrize(
    ("content", "size_bytes", "status", "code"),
    [
        (b"x" * 100, 100, 400, "unsupported_type"),
        (CLIP[:8] + b"heic" + CLIP[12:], len(CLIP), 400, "unsupported_type"),
        (CLIP[:-1], len(CLIP), 400, "upload_incomplete"),
        (CLIP[:-50], len(CLIP) - 50, 400, "upload_incomplete"),
        (CLIP, len(CLIP) - 1, 413, "file_too_large"),
    ],
    ids=["text", "image", "short body", "truncated file", "long body"],
)
def test_bad_body_fails_the_asset(
    owner_client, file_client, list_stored_files, content, size_bytes, status, code, is_chunked
):
    upload = start_upload(owner_client, size_bytes).json()

    body = iter([content]) if is_chunked else content
    response = file_client.put(upload["uploadUrl"], content=body)

    assert (response.status_code, response.json()["code"]) == (status, code)
    assert get_outcome(owner_client, upload) == ("failed", code)
    assert list_stored_files() == []


@given(length=st.integers(0, len(CLIP) - 1))
def test_every_truncation_is_detected(length):
    with pytest.raises(RejectedVideoError):
        check_container(BytesIO(CLIP[:length]))


def test_upload_url_works_once(owner_client, file_client):
    upload = start_upload(owner_client, len(CLIP)).json()
    file_client.put(upload["uploadUrl"], content=CLIP)

    response = file_client.put(upload["uploadUrl"], content=b"other")

    assert (response.status_code, response.json()["code"]) == (409, "upload_closed")
    assert get_outcome(owner_client, upload) == ("ready", "")


def test_upload_url_expires(owner_client, file_client):
    upload = start_upload(owner_client, len(CLIP)).json()
    with time_machine.travel(timezone.now() + timedelta(minutes=61)):
        assert file_client.put(upload["uploadUrl"], content=CLIP).json()["code"] == "url_expired"


def test_upload_url_fits_only_its_asset(owner_client, file_client):
    first, second = (start_upload(owner_client, len(CLIP)).json() for _ in range(2))
    response = file_client.put(first["uploadUrl"].replace(first["id"], second["id"]), content=CLIP)
    assert (response.status_code, response.json()["code"]) == (403, "invalid_signature")


def test_removed_member_cannot_upload(owner_client, file_client):
    upload = start_upload(owner_client, len(CLIP)).json()
    Member.objects.update(status=Member.Status.REMOVED)
    assert file_client.put(upload["uploadUrl"], content=CLIP).status_code == 409


def test_cancelled_upload_takes_no_file(owner_client, file_client):
    upload = start_upload(owner_client, len(CLIP)).json()
    owner_client.post(f"/media/{upload['id']}/fail", {"errorCode": "cancelled"})
    assert file_client.put(upload["uploadUrl"], content=CLIP).status_code == 409
    assert get_outcome(owner_client, upload) == ("failed", "cancelled")


def test_cancel_during_the_transfer_discards_the_file(owner, owner_client, list_stored_files):
    asset = create_uploading_asset(owner)
    owner_client.post(f"/media/{asset.id}/fail")
    with pytest.raises(UploadClosedError):
        complete_upload(asset=asset, file=ContentFile(CLIP))
    assert list_stored_files() == []


def test_second_of_two_concurrent_uploads_is_discarded(owner, list_stored_files):
    asset = create_uploading_asset(owner)
    complete_upload(asset=asset, file=ContentFile(CLIP))
    with pytest.raises(UploadClosedError):
        complete_upload(asset=asset, file=ContentFile(CLIP))
    assert len(list_stored_files()) == 1
    assert MediaAsset.objects.get().is_processing


def test_ready_asset_cannot_be_failed(owner, owner_client):
    response = owner_client.post(f"/media/{create_ready_asset(owner).id}/fail")
    assert response.json()["status"] == "ready"


@pytest.mark.parametrize(
    ("origin", "expected"), [("http://preview.test",) * 2, ("http://other.test", None)]
)
def test_preflight_allows_only_configured_origins(owner_client, file_client, origin, expected):
    headers = {
        "Origin": origin,
        "Access-Control-Request-Method": "PUT",
        "Access-Control-Request-Headers": "content-type",
    }
    response = file_client.options(
        start_upload(owner_client, 1).json()["uploadUrl"], headers=headers
    )
    assert response.headers.get("access-control-allow-origin") == expected


def test_browser_can_read_an_upload_error(owner_client, file_client):
    url = start_upload(owner_client, 1).json()["uploadUrl"]
    response = file_client.put(url, content=b"xx", headers={"Origin": "http://preview.test"})
    assert response.status_code == 413
    assert response.headers["access-control-allow-origin"] == "http://preview.test"


def test_member_cannot_fail_the_upload_of_another(owner, workspace):
    asset = create_uploading_asset(owner, uploaded_at=timezone.now())
    field = create_field(workspace, "video")
    create_owned_contact(owner, custom_values={str(field.id): str(asset.id)})
    viewer = MemberFactory(workspace=workspace, permissions=["contacts.all"])
    assert create_client(viewer).post(f"/media/{asset.id}/fail", {}).status_code == 403
