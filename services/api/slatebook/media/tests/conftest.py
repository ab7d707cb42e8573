import pytest
from starlette.applications import Starlette
from starlette.testclient import TestClient

from slatebook.media.streaming import create_media_routes


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = str(tmp_path)
    return tmp_path


@pytest.fixture
def list_stored_files(media_root):
    return lambda: [path for path in media_root.rglob("*") if path.is_file()]


@pytest.fixture
def file_client(transactional_db, settings):
    """A client of the Starlette routes, whose threads use their own database connections."""
    settings.CORS_ALLOWED_ORIGINS = ["http://preview.test"]
    return TestClient(Starlette(routes=create_media_routes()))
