"""Reads a video's duration, dimensions, codecs and poster frame."""

from dataclasses import dataclass
from io import BytesIO
from typing import IO

import av
from av.audio.stream import AudioStream
from av.container import InputContainer
from av.video.frame import VideoFrame

from slatebook.media.errors import ErrorCode, RejectedVideoError

MAX_SOURCE_SIDE_PIXELS = 8192
POSTER_SIDE_PIXELS = 1280
# Many films open on black.
POSTER_TIME_SECONDS = 1.0
BROWSER_PIXEL_FORMATS = {"yuv420p", "yuvj420p"}


@dataclass(frozen=True)
class VideoProperties:
    duration_sec: float
    width: int
    height: int
    # Counterclockwise degrees by which a player turns the stored frames.
    rotation: int
    is_browser_playable: bool
    poster_jpeg: bytes


def open_video(file: IO[bytes]) -> InputContainer:
    """Open `file` with the mp4 and mov demuxer only: other demuxers follow embedded URLs."""
    file.seek(0)
    return av.open(file, "r", format="mov")


def find_audio_stream(container: InputContainer) -> AudioStream | None:
    """Return the first track that has a decoder. An iPhone's spatial audio track has none."""
    return next((stream for stream in container.streams.audio if stream.cctx), None)


def inspect_video(file: IO[bytes]) -> VideoProperties:
    with open_video(file) as container:
        check_video_stream(container)
        duration_sec = (container.duration or 0) / av.time_base
        frame = decode_frame_at(container, min(POSTER_TIME_SECONDS, duration_sec / 2))
        image = frame.to_image().rotate(frame.rotation, expand=True)
        width, height = image.size
        image.thumbnail((POSTER_SIDE_PIXELS, POSTER_SIDE_PIXELS))
        poster = BytesIO()
        image.save(poster, "JPEG", quality=85)
        return VideoProperties(
            duration_sec=round(duration_sec, 3),
            width=width,
            height=height,
            rotation=frame.rotation,
            is_browser_playable=has_browser_codecs(container),
            poster_jpeg=poster.getvalue(),
        )


def check_video_stream(container: InputContainer) -> None:
    if not container.streams.video:
        raise RejectedVideoError(ErrorCode.UNSUPPORTED_TYPE, "The file has no video track.")
    decoder = container.streams.video[0].cctx
    if not decoder or max(decoder.width, decoder.height) > MAX_SOURCE_SIDE_PIXELS:
        raise RejectedVideoError(
            ErrorCode.UNREADABLE_VIDEO,
            f"The video has no decoder, or a side over {MAX_SOURCE_SIDE_PIXELS} pixels.",
        )


def decode_frame_at(container: InputContainer, time_seconds: float) -> VideoFrame:
    frame = None
    for frame in container.decode(video=0):
        if frame.time is None or frame.time >= time_seconds:
            break
    if frame is None:
        raise RejectedVideoError(ErrorCode.UNREADABLE_VIDEO, "The video track has no frames.")
    return frame


def has_browser_codecs(container: InputContainer) -> bool:
    video = container.streams.video[0].cctx
    audio = find_audio_stream(container)
    return (
        video.name == "h264"
        and video.pix_fmt in BROWSER_PIXEL_FORMATS
        and (audio is None or audio.cctx.name == "aac")
    )
