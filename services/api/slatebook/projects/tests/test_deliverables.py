import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import get_field_error_codes
from slatebook.projects.models import MAX_DELIVERABLE_COUNT
from slatebook.projects.tests.factories import create_owned_project


@pytest.fixture
def project(owner):
    return create_owned_project(owner, deliverables=[{"text": text} for text in "ABC"])


def get_item_path(project, text):
    return f"/projects/{project.id}/deliverables/{project.deliverables.get(text=text).id}"


def get_texts(response):
    return "".join(item["text"] for item in response.json()["deliverables"])


def get_progress(response):
    return response.json()["doneDeliverableCount"], response.json()["deliverableCount"]


def test_project_is_created_with_its_deliverables(owner_client, owner):
    body = {
        "title": "Film",
        "contactId": create_owned_contact(owner).id,
        "deliverables": [{"text": "B", "done": True}, {"text": "A"}],
    }
    response = owner_client.post("/projects", body)
    assert (get_texts(response), get_progress(response)) == ("BA", (1, 2))


def test_added_items_go_last(owner_client, project):
    owner_client.delete(get_item_path(project, "A"))
    response = owner_client.post(f"/projects/{project.id}/deliverables", {"texts": ["D", "E"]})
    assert (get_texts(response), get_progress(response)) == ("BCDE", (0, 4))


def test_tick_and_rename_do_not_overwrite_each_other(owner_client, project):
    path = get_item_path(project, "B")
    owner_client.patch(path, {"done": True})
    response = owner_client.patch(path, {"text": "X"})
    assert (get_texts(response), get_progress(response)) == ("AXC", (1, 3))


def test_removing_a_ticked_item_updates_the_progress(owner_client, project):
    path = get_item_path(project, "B")
    owner_client.patch(path, {"done": True})
    assert get_progress(owner_client.delete(path)) == (0, 2)


@pytest.mark.parametrize(
    ("text", "after_text", "expected"), [("C", None, "CAB"), ("A", "B", "BAC"), ("A", "C", "BCA")]
)
def test_item_moves_below_another(owner_client, project, text, after_text, expected):
    after_id = project.deliverables.get(text=after_text).id if after_text else None
    response = owner_client.post(f"{get_item_path(project, text)}/move", {"afterId": after_id})
    assert get_texts(response) == expected


def test_item_of_another_project_is_not_found(owner_client, owner, project):
    path = f"/projects/{create_owned_project(owner).id}/deliverables"
    assert owner_client.delete(f"{path}/{project.deliverables.first().id}").status_code == 404


def test_checklist_length_is_limited(owner_client, project):
    texts = ["Clip"] * (MAX_DELIVERABLE_COUNT - 2)
    response = owner_client.post(f"/projects/{project.id}/deliverables", {"texts": texts})
    assert get_field_error_codes(response) == {"texts": "too_many_deliverables"}
