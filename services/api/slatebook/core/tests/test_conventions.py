import pytest
from django.db import connection

from slatebook.contacts.tests.factories import ContactFactory
from slatebook.core.tests.api_client import get_field_error_codes, get_result_ids


def test_health_reports_ok(anonymous_client):
    assert anonymous_client.get("/health").json() == {"status": "ok"}


def test_unknown_path_returns_the_error_envelope(anonymous_client):
    assert anonymous_client.get("/unknown").json()["code"] == "not_found"


def test_unknown_path_shows_a_page_to_a_browser(anonymous_client):
    response = anonymous_client.get("/unknown", headers={"Accept": "text/html"})
    assert "This page isn’t here" in response.text


def test_oversized_body_is_refused(owner_client):
    assert owner_client.post("/contacts", {"company": "x" * 1024 * 1024}).status_code == 413


def test_connection_is_read_committed(db):
    assert connection.isolation_level == "read committed"


def test_cursor_visits_rows_with_equal_sort_keys_once(owner_client, workspace):
    contacts = ContactFactory.create_batch(5, workspace=workspace)
    visited_ids, cursor = [], ""
    while cursor is not None:
        response = owner_client.get("/contacts", {"limit": 2, "cursor": cursor})
        visited_ids += get_result_ids(response)
        cursor = response.json()["nextCursor"]
    assert sorted(visited_ids) == sorted(str(contact.id) for contact in contacts)


@pytest.mark.parametrize("cursor", ["%%%", "MQ", "WyJhIl0", "WyJhIiwiYiJd"])
def test_malformed_cursor_is_refused(owner_client, cursor):
    response = owner_client.get("/contacts", {"cursor": cursor})
    assert get_field_error_codes(response) == {"cursor": "invalid"}
