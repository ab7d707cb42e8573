import httpx

from slatebook.core.tests.live_server import wait_until
from slatebook.media.tests.clips import encode_clip


def upload_video(device):
    """Return the asset once a worker has processed it."""
    content = encode_clip()
    asset = device.post("/media", mime="video/mp4", sizeBytes=len(content))
    httpx.put(asset["uploadUrl"], content=content, timeout=60).raise_for_status()
    wait_until(lambda: device.get(f"/media/{asset['id']}")["status"] == "ready")
    return device.get(f"/media/{asset['id']}")
