"""Writes a playable H.264 mp4 of an exact size: generate_video.py OUTPUT_PATH SIZE_BYTES."""

import random
import sys
from io import BytesIO
from pathlib import Path

import av
from PIL import Image, ImageOps

WIDTH, HEIGHT = 640, 360
FRAME_RATE = 24
GRADIENT_FRAME_COUNT = 4 * FRAME_RATE
# Exceeds one encoded noise frame plus the container's index.
RESERVED_BYTES = 600_000
BOX_HEADER_BYTES = 8
ENCODER_OPTIONS = {"preset": "ultrafast", "tune": "zerolatency", "qp": "18"}


def encode_video(max_bytes: int) -> bytes:
    """Encode a gradient, then incompressible noise until the file approaches `max_bytes`."""
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    gradient = ImageOps.colorize(gradient, "#4B92DB", "#FDD68D")
    generator = random.Random(0)
    buffer = BytesIO()
    with av.open(buffer, "w", format="mp4") as output:
        stream = output.add_stream("h264", rate=FRAME_RATE, options=ENCODER_OPTIONS)
        stream.cctx.width, stream.cctx.height, stream.cctx.pix_fmt = WIDTH, HEIGHT, "yuv420p"
        for _ in range(GRADIENT_FRAME_COUNT):
            output.mux(stream.encode(av.VideoFrame.from_image(gradient)))
        while buffer.tell() < max_bytes - RESERVED_BYTES:
            noise = Image.frombytes("L", (WIDTH, HEIGHT), generator.randbytes(WIDTH * HEIGHT))
            output.mux(stream.encode(av.VideoFrame.from_image(noise.convert("RGB"))))
        output.mux(stream.encode(None))
    return buffer.getvalue()


def pad_video(video: bytes, size_bytes: int) -> bytes:
    """Append a `free` box, which players skip, so that the file has exactly `size_bytes`."""
    box_bytes = size_bytes - len(video)
    if box_bytes < BOX_HEADER_BYTES:
        raise ValueError(f"size_bytes must be at least {len(video) + BOX_HEADER_BYTES}.")
    return video + box_bytes.to_bytes(4) + b"free" + bytes(box_bytes - BOX_HEADER_BYTES)


if __name__ == "__main__":
    output_path, size_bytes = Path(sys.argv[1]), int(sys.argv[2])
    output_path.write_bytes(pad_video(encode_video(size_bytes), size_bytes))
