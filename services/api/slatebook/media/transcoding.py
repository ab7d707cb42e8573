"""Writes the H.264 and AAC copy of a video that browsers cannot play."""

from collections.abc import Callable
from typing import IO

import av
from av.audio.frame import AudioFrame
from av.container import OutputContainer
from av.video.frame import PictureType, VideoFrame
from av.video.stream import VideoStream

from slatebook.media.inspection import find_audio_stream, open_video

MAX_COPY_SIDE_PIXELS = 1920
PIXEL_FORMAT = "yuv420p"
ENCODER_OPTIONS = {"preset": "veryfast", "crf": "22", "maxrate": "8M", "bufsize": "16M"}
HEARTBEAT_FRAME_COUNT = 200


def compute_copy_size(width: int, height: int) -> tuple[int, int]:
    """Fit the frame within the maximum side. 4:2:0 chroma requires even dimensions."""
    scale = min(1.0, MAX_COPY_SIDE_PIXELS / max(width, height))
    return max(2, round(width * scale) // 2 * 2), max(2, round(height * scale) // 2 * 2)


def add_h264_stream(output: OutputContainer, source: VideoStream, *, rotation: int) -> VideoStream:
    stream = output.add_stream("h264", rate=source.guessed_rate, options=ENCODER_OPTIONS)
    stream.cctx.width, stream.cctx.height = compute_copy_size(source.cctx.width, source.cctx.height)
    stream.cctx.pix_fmt = PIXEL_FORMAT
    stream.set_display_rotation(rotation)
    for name in ("color_primaries", "color_trc", "colorspace"):
        setattr(stream.cctx, name, getattr(source.cctx, name))
    # Phones record at a variable frame rate, so frames keep their timestamps.
    stream.cctx.time_base = source.time_base
    return stream


def write_playback_copy(
    source_file: IO[bytes], output_path: str, *, rotation: int, heartbeat: Callable[[], None]
) -> None:
    """Call `heartbeat` every `HEARTBEAT_FRAME_COUNT` frames; it may raise to stop the work."""
    with (
        open_video(source_file) as source,
        av.open(output_path, "w", format="mp4", options={"movflags": "faststart"}) as output,
    ):
        source_video, source_audio = source.streams.video[0], find_audio_stream(source)
        source_video.cctx.thread_type = "AUTO"
        video = add_h264_stream(output, source_video, rotation=rotation)
        audio = output.add_stream("aac", rate=48_000, layout="stereo") if source_audio else None
        source_streams = [source_video, source_audio] if source_audio else [source_video]

        for index, frame in enumerate(source.decode(*source_streams)):
            if index % HEARTBEAT_FRAME_COUNT == 0:
                heartbeat()
            if isinstance(frame, VideoFrame):
                scaled_frame = frame.reformat(video.cctx.width, video.cctx.height, PIXEL_FORMAT)
                # Every ProRes frame is a keyframe, and the encoder would keep that type.
                scaled_frame.pict_type = PictureType.NONE
                output.mux(video.encode(scaled_frame))
            elif audio and isinstance(frame, AudioFrame):
                output.mux(audio.encode(frame))

        output.mux(video.encode(None))
        if audio:
            output.mux(audio.encode(None))
