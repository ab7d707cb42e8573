import pytest


@pytest.fixture
def upload_file(owner_client):
    def upload(content, client=owner_client):
        return client.generic("POST", "/contact-imports", content, content_type="text/csv")

    return upload


@pytest.fixture
def import_file(owner_client, upload_file):
    """Upload and start an import, and return its final state with `refusedRows`."""

    def run_import(content, client=owner_client, **options):
        preview = upload_file(content, client)
        assert preview.status_code == 201, preview.content
        path = f"/contact-imports/{preview.json()['id']}"
        start = client.post(f"{path}/start", options)
        assert start.status_code == 200, start.content
        refused_rows = client.get(f"{path}/refused-rows").json()["results"]
        return {**client.get(path).json(), "refusedRows": refused_rows}

    return run_import
