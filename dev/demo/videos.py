"""Draws short landscape clips and stores them as ready media assets."""

import math
from dataclasses import dataclass
from functools import cache
from io import BytesIO

import av
from django.core.files.base import ContentFile
from django.utils import timezone
from PIL import Image, ImageDraw, ImageOps

from slatebook.media.models import MediaAsset
from slatebook.media.processing import process_asset
from slatebook.media.services import create_asset
from slatebook.media.storage import store_file
from slatebook.workspaces.models import Member

WIDTH, HEIGHT = 960, 540
FRAME_RATE = 24
FRAME_COUNT = 4 * FRAME_RATE
SUN_RADIUS = 78
SUN_COLOR = "#FFF3D6"
# Shapes are drawn this many times larger and reduced, which smooths their edges.
SUPERSAMPLING = 3


@dataclass(frozen=True)
class Palette:
    sky: str
    horizon: str
    far_hill: str
    near_hill: str


PALETTES = {
    "sunset": Palette("#E9738C", "#FDD68D", "#8F6C78", "#3B2A63"),
    "ocean": Palette("#4B92DB", "#D3EEF7", "#5C8CA6", "#17405F"),
    "meadow": Palette("#6BBE97", "#F3F4C0", "#6E9770", "#1F4D3A"),
    "dusk": Palette("#4A3F96", "#F6AE9A", "#6B5591", "#221C4A"),
}


def draw_sun_mask() -> Image.Image:
    side = 2 * SUN_RADIUS * SUPERSAMPLING
    mask = Image.new("L", (side, side))
    ImageDraw.Draw(mask).ellipse((0, 0, side, side), fill=255)
    return mask.reduce(SUPERSAMPLING)


def draw_hill_mask(*, ridge_y: float, amplitude: float, phase: float) -> Image.Image:
    """Return a mask twice as wide as a frame, so the camera can pan across it."""
    width, height = 2 * WIDTH * SUPERSAMPLING, HEIGHT * SUPERSAMPLING
    ridge = [
        (x, height * (ridge_y - amplitude * math.sin(phase + 5 * math.pi * x / width)))
        for x in range(0, width + 1, 12)
    ]
    mask = Image.new("L", (width, height))
    ImageDraw.Draw(mask).polygon([*ridge, (width, height), (0, height)], fill=255)
    return mask.reduce(SUPERSAMPLING)


@cache
def encode_clip(palette: Palette) -> bytes:
    gradient = Image.linear_gradient("L").resize((WIDTH, HEIGHT))
    sky = ImageOps.colorize(gradient, palette.sky, palette.horizon, whitepoint=215)
    sun = draw_sun_mask()
    far_hill = draw_hill_mask(ridge_y=0.69, amplitude=0.09, phase=-0.4)
    near_hill = draw_hill_mask(ridge_y=0.85, amplitude=0.06, phase=-1.6)

    clip = BytesIO()
    with av.open(clip, "w", format="mp4") as output:
        stream = output.add_stream("h264", rate=FRAME_RATE, options={"preset": "superfast"})
        stream.cctx.width, stream.cctx.height, stream.cctx.pix_fmt = WIDTH, HEIGHT, "yuv420p"
        for index in range(FRAME_COUNT):
            image = sky.copy()
            image.paste(SUN_COLOR, (600, 205 + index), sun)
            image.paste(palette.far_hill, (-index, 0), far_hill)
            image.paste(palette.near_hill, (-2 * index, 0), near_hill)
            output.mux(stream.encode(av.VideoFrame.from_image(image)))
        output.mux(stream.encode(None))
    return clip.getvalue()


def create_demo_video(member: Member, palette: str = "sunset") -> MediaAsset:
    """Return a new ready asset uploaded by `member`. `palette` is a key of `PALETTES`."""
    clip = encode_clip(PALETTES[palette])
    asset = create_asset(actor=member, mime=MediaAsset.Mime.MP4, size_bytes=len(clip))
    asset.key = store_file(asset, "original.mp4", ContentFile(clip))
    asset.uploaded_at = timezone.now()
    asset.save()
    process_asset(str(asset.id))
    asset.refresh_from_db()
    return asset
