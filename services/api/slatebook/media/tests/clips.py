"""Encodes tiny real videos."""

from functools import cache
from io import BytesIO

import av
from PIL import Image

FRAME_RATE = 10
SAMPLE_RATE = 44_100


@cache
def encode_clip(
    *,
    container="mp4",
    codec="h264",
    pixel_format="yuv420p",
    audio_codec=None,
    rotation=0,
    size=(128, 72),
):
    """Return two seconds of video: black for half a second, then red on the left half."""
    clip = BytesIO()
    with av.open(clip, "w", format=container) as output:
        options = {"x265-params": "log-level=none"} if codec == "hevc" else {}
        video = output.add_stream(codec, rate=FRAME_RATE, options=options)
        video.cctx.width, video.cctx.height = size
        video.cctx.pix_fmt = pixel_format
        if rotation:
            video.set_display_rotation(rotation)
        audio = audio_codec and output.add_stream(audio_codec, rate=SAMPLE_RATE, layout="mono")
        for index in range(2 * FRAME_RATE):
            image = Image.new("RGB", size)
            if index >= FRAME_RATE // 2:
                image.paste("red", (0, 0, size[0] // 2, size[1]))
            output.mux(video.encode(av.VideoFrame.from_image(image)))
        output.mux(video.encode(None))
        if audio:
            write_silence(output, audio)
    return clip.getvalue()


def encode_audio_only_clip():
    clip = BytesIO()
    with av.open(clip, "w", format="mp4") as output:
        write_silence(output, output.add_stream("aac", rate=SAMPLE_RATE, layout="mono"))
    return clip.getvalue()


def write_silence(output, stream):
    frame = av.AudioFrame(format="s16", layout="mono", samples=2 * SAMPLE_RATE)
    frame.planes[0].update(bytes(frame.planes[0].buffer_size))
    frame.sample_rate, frame.pts = SAMPLE_RATE, 0
    output.mux(stream.encode(frame))
    output.mux(stream.encode(None))
