import json
from uuid import uuid4

import pytest
from django.db import connection
from django.utils.http import urlsafe_base64_encode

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


@pytest.mark.parametrize(
    ("path", "value"),
    [("/contacts", "\ud800"), ("/funnels", "9999-12-31 23:59:59-12:00")],
    ids=ascii,
)
def test_cursor_with_an_unstorable_value_is_refused(owner_client, path, value):
    cursor = urlsafe_base64_encode(json.dumps([value, str(uuid4())]).encode())
    assert get_field_error_codes(owner_client.get(path, {"cursor": cursor})) == {
        "cursor": "invalid"
    }


def test_error_that_quotes_a_lone_surrogate_is_rendered(owner_client):
    body = json.dumps({"type": "\ud800", "customValues": {"\ud800": "a"}})
    response = owner_client.post("/contacts", body, content_type="application/json")
    assert set(get_field_error_codes(response)) == {"type", "customValues.\\ud800"}


def test_name_that_grows_when_lowercased_is_stored(owner_client):
    body = {"firstName": "İ" * 100, "email": "ipek@example.com"}
    assert owner_client.post("/contacts", body).status_code == 201
