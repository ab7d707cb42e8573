import pytest
from django.test import Client

from slatebook.chat import public_views
from slatebook.chat.tests.factories import create_link
from slatebook.contacts.services import update_contact


def get_link_path(link):
    return f"/conversations/{link.conversation_id}/chat-link"


def test_member_gets_the_same_link_each_time(owner_client, link):
    urls = [owner_client.get(get_link_path(link)).json()["url"] for _ in range(2)]
    assert urls == [link.url, link.url]


def test_member_learns_that_no_notice_can_reach_the_contact(owner_client, owner):
    link = create_link(owner, email="", phone="+447700900123")
    assert owner_client.get(get_link_path(link)).json()["noticeChannel"] is None


def test_reset_replaces_the_link(owner_client, anonymous_client, link):
    new_url = owner_client.post(f"{get_link_path(link)}/reset").json()["url"]
    assert anonymous_client.get(link.path).status_code == 404
    assert anonymous_client.get(f"{link.path}/messages").status_code == 404
    assert anonymous_client.get(new_url).status_code == 200


def test_reset_tells_open_pages(owner_client, link, published_events):
    owner_client.post(f"{get_link_path(link)}/reset")
    assert ("chat:changed", {}, f"chat:{link.key}") in published_events


@pytest.mark.parametrize(
    ("changes", "expected_status"),
    [({"email": "new@example.com"}, 404), ({"phone": ""}, 404), ({"first_name": "Ama"}, 200)],
)
def test_replacing_an_address_revokes_the_link(anonymous_client, link, changes, expected_status):
    update_contact(contact=link.conversation.contact, **changes)
    assert anonymous_client.get(link.path).status_code == expected_status


def test_link_of_a_deleted_contact_stays_revoked_after_undo(owner_client, anonymous_client, link):
    contact_path = f"/contacts/{link.conversation.contact_id}"
    assert owner_client.delete(contact_path).status_code < 300
    assert anonymous_client.get(link.path).status_code == 404
    assert owner_client.post(f"{contact_path}/restore").status_code == 200
    assert anonymous_client.get(link.path).status_code == 404


@pytest.mark.parametrize("suffix", ["", "0" * 24, "é"])
def test_stored_key_alone_opens_nothing(anonymous_client, link, suffix, django_assert_num_queries):
    with django_assert_num_queries(0):
        response = anonymous_client.get(f"/chat/{link.key}{suffix}")
    assert response.status_code == 404
    assert "This link no longer works" in response.text


def test_error_log_omits_the_token(link, monkeypatch, caplog):
    monkeypatch.setattr(public_views, "get_notice_channel", lambda contact: 1 / 0)
    assert Client(raise_request_exception=False).get(link.path).status_code == 500
    assert "/chat/[token]" in caplog.text
    assert link.key not in caplog.text
