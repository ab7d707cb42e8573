from datetime import timedelta

import av
import pytest
import time_machine
from django.core.files.storage import default_storage
from django.utils import timezone
from PIL import Image

from slatebook.media import processing
from slatebook.media.models import MediaAsset
from slatebook.media.services import fail_asset
from slatebook.media.tasks import clean_up_media, enqueue_unprocessed_assets, process_media_asset
from slatebook.media.tests.clips import encode_audio_only_clip, encode_clip
from slatebook.media.tests.factories import (
    create_ready_asset,
    create_uploaded_asset,
    create_uploading_asset,
)
from slatebook.media.transcoding import compute_copy_size
from slatebook.message_templates.tests.factories import create_approved_template


def process_clip(member, content):
    asset = create_uploaded_asset(member, content)
    process_media_asset(str(asset.id))
    asset.refresh_from_db()
    return asset


def is_red(poster, position):
    red, green, _ = poster.getpixel(position)
    return red > 200 and green < 60


@pytest.mark.parametrize("container", ["mp4", "mov"])
def test_h264_with_aac_is_played_as_uploaded(owner, container):
    asset = process_clip(owner, encode_clip(container=container, audio_codec="aac"))
    assert (asset.status, asset.playback_key) == ("ready", asset.key)


@pytest.mark.parametrize(
    ("codec", "pixel_format", "audio_codec"),
    [
        ("hevc", "yuv420p", "aac"),
        ("prores", "yuv422p10le", "pcm_s24le"),
        ("h264", "yuv444p", "aac"),
        ("h264", "yuv420p", "pcm_s16le"),
    ],
)
def test_other_codecs_get_an_h264_copy(owner, codec, pixel_format, audio_codec):
    clip = encode_clip(
        container="mov", codec=codec, pixel_format=pixel_format, audio_codec=audio_codec
    )
    asset = process_clip(owner, clip)

    assert default_storage.open(asset.key).read() == clip
    with av.open(default_storage.path(asset.playback_key)) as copy:
        assert [stream.cctx.name for stream in copy.streams] == ["h264", "aac"]
        assert copy.duration / av.time_base == pytest.approx(2, abs=0.1)
        assert [frame.format.name for frame in copy.decode(video=0)] == ["yuv420p"] * 20


def test_poster_skips_a_black_opening(owner):
    asset = process_clip(owner, encode_clip())
    assert is_red(Image.open(default_storage.path(asset.poster_key)), (10, 10))


def test_portrait_video_keeps_its_orientation(owner):
    asset = process_clip(owner, encode_clip(container="mov", codec="hevc", rotation=-90))

    poster = Image.open(default_storage.path(asset.poster_key))
    assert (asset.width, asset.height) == poster.size == (72, 128)
    assert is_red(poster, (36, 10))
    with av.open(default_storage.path(asset.playback_key)) as copy:
        assert next(copy.decode(video=0)).rotation == -90


@pytest.mark.parametrize(
    ("size", "expected"),
    [((3840, 2160), (1920, 1080)), ((2160, 3840), (1080, 1920)), ((641, 361), (640, 360))],
)
def test_copy_size_is_bounded_and_even(size, expected):
    assert compute_copy_size(*size) == expected


def test_audio_without_video_fails(owner):
    asset = process_clip(owner, encode_audio_only_clip())
    assert (asset.status, asset.error_code) == ("failed", "unsupported_type")


def test_corrupt_frames_fail(owner):
    clip = encode_clip()
    start, end = clip.index(b"mdat") + 4, clip.index(b"moov") - 4
    asset = process_clip(owner, clip[:start] + b"\xff" * (end - start) + clip[end:])
    assert (asset.status, asset.error_code) == ("failed", "unreadable_video")


def test_repeated_task_stores_nothing_more(owner, list_stored_files):
    asset = process_clip(owner, encode_clip())
    process_media_asset(str(asset.id))
    assert len(list_stored_files()) == 2


@pytest.mark.parametrize("codec", ["h264", "hevc"])
def test_cancel_during_processing_leaves_no_new_file(owner, monkeypatch, list_stored_files, codec):
    inspect_video = processing.inspect_video

    def cancel_and_inspect(file):
        fail_asset(asset=MediaAsset.objects.get(), error_code="cancelled")
        return inspect_video(file)

    monkeypatch.setattr(processing, "inspect_video", cancel_and_inspect)
    asset = process_clip(owner, encode_clip(codec=codec))
    assert (asset.error_code, len(list_stored_files())) == ("cancelled", 1)


@pytest.mark.parametrize(
    ("lease_offset", "attempt_count", "status"),
    [
        (None, 0, "ready"),
        (timedelta(minutes=1), 1, "uploading"),
        (timedelta(minutes=-1), 1, "ready"),
        (timedelta(minutes=-1), 3, "failed"),
    ],
    ids=["lost task", "running worker", "stopped worker", "attempts exhausted"],
)
def test_recovery(owner, lease_offset, attempt_count, status):
    lease_expires_at = lease_offset and timezone.now() + lease_offset
    create_uploaded_asset(
        owner, encode_clip(), lease_expires_at=lease_expires_at, attempt_count=attempt_count
    )
    enqueue_unprocessed_assets()
    assert MediaAsset.objects.get().status == status


def test_clean_up_deletes_old_unreferenced_assets_and_their_files(
    owner, list_stored_files, django_capture_on_commit_callbacks
):
    create_uploading_asset(owner)
    create_uploaded_asset(owner, b"x", status="failed")
    process_clip(owner, encode_clip(codec="hevc"))
    referenced = create_ready_asset(owner)
    create_approved_template(owner, media_asset=referenced)
    create_approved_template(owner, media_asset=None)

    with time_machine.travel(timezone.now() + timedelta(hours=25)):
        recent = create_uploading_asset(owner)
        with django_capture_on_commit_callbacks(execute=True):
            clean_up_media()

    assert set(MediaAsset.objects.all()) == {referenced, recent}
    assert list_stored_files() == []


def test_deleting_a_workspace_deletes_its_files(
    owner, list_stored_files, django_capture_on_commit_callbacks
):
    create_approved_template(owner, media_asset=process_clip(owner, encode_clip()))
    with django_capture_on_commit_callbacks(execute=True):
        owner.workspace.delete()
    assert list_stored_files() == []
