import pytest

from slatebook.core.tests.api_client import count_queries, get_field_error_codes, get_result_ids
from slatebook.scheduling.models import Resource, Service
from slatebook.scheduling.tests.api import parse_time, patch_appointment, post_booking
from slatebook.scheduling.tests.factories import create_appointment, create_resource, create_service

SERVICE_BODY = {"name": "Drone survey", "durationMin": 60}


def test_new_services_get_different_colors(owner_client):
    responses = [owner_client.post("/services", SERVICE_BODY) for _ in range(2)]
    assert [response.json()["colorIndex"] for response in responses] == [0, 1]


@pytest.mark.parametrize(
    ("field", "value", "expected_code"),
    [
        ("name", "", "blank"),
        ("durationMin", 0, "min_value"),
        ("durationMin", 44_641, "max_value"),
        ("bufferMin", -1, "min_value"),
        ("bufferMin", 1441, "max_value"),
        ("requiredMembers", 0, "min_value"),
    ],
)
def test_invalid_service_is_refused(owner_client, field, value, expected_code):
    response = owner_client.post("/services", {**SERVICE_BODY, field: value})
    assert get_field_error_codes(response) == {field: expected_code}


def test_unused_items_are_deleted(owner, owner_client):
    resource = create_resource(owner)
    service = create_service(owner, resources=[resource])
    owner_client.delete(f"/resources/{resource.id}")
    owner_client.delete(f"/services/{service.id}")
    assert (Service.objects.count(), Resource.objects.count()) == (0, 0)


@pytest.mark.parametrize("path", ["/services", "/resources"])
def test_item_in_use_is_archived(owner, owner_client, path):
    create_appointment(owner, resources=[create_resource(owner)], status="cancelled")
    [item_id] = get_result_ids(owner_client.get(path))
    assert owner_client.delete(f"{path}/{item_id}").status_code == 204
    [item] = owner_client.get(path, {"includeArchived": True}).json()["results"]
    assert (item["isArchived"], item["isInUse"]) == (True, True)
    assert get_result_ids(owner_client.get(path)) == []


def test_archived_service_can_be_restored(owner, owner_client):
    service = create_service(owner, is_archived=True)
    owner_client.patch(f"/services/{service.id}", {"isArchived": False})
    assert post_booking(owner, service=service).status_code == 201


def test_archived_resource_leaves_its_services(owner, owner_client):
    resource = create_resource(owner)
    service = create_service(owner, resources=[resource])
    owner_client.patch(f"/resources/{resource.id}", {"isArchived": True})
    assert owner_client.get(f"/services/{service.id}").json()["resourceIds"] == []


def test_archived_service_cannot_be_booked(owner):
    response = post_booking(owner, service=create_service(owner, is_archived=True))
    assert get_field_error_codes(response) == {"serviceId": "archived"}


def test_archived_resource_cannot_be_booked(owner):
    response = post_booking(owner, resourceIds=[create_resource(owner, is_archived=True).id])
    assert get_field_error_codes(response) == {"resourceIds": "archived"}


def test_appointment_keeps_archived_items_when_moved(owner):
    service = create_service(owner, is_archived=True)
    resource = create_resource(owner, is_archived=True)
    appointment = create_appointment(owner, service=service, resources=[resource])
    response = patch_appointment(
        owner,
        appointment.id,
        startUtc=parse_time("10:00"),
        serviceId=service.id,
        resourceIds=[resource.id],
    )
    assert response.status_code == 200


def test_editing_a_service_leaves_the_buffer_of_its_appointments(owner, owner_client):
    appointment = create_appointment(owner, start_utc=parse_time("10:00"))
    owner_client.patch(f"/services/{appointment.service_id}", {"bufferMin": 60})
    assert post_booking(owner, "11:00").status_code == 201


def test_deleting_the_workspace_deletes_its_catalog(owner):
    post_booking(owner, resourceIds=[create_resource(owner).id])
    owner.workspace.delete()
    assert (Service.objects.count(), Resource.objects.count()) == (0, 0)


@pytest.mark.parametrize(("path", "expected_count"), [("/services", 4), ("/resources", 3)])
def test_query_count_does_not_grow_with_the_page(owner, owner_client, path, expected_count):
    for _ in range(5):
        create_service(owner, resources=[create_resource(owner)])
    assert count_queries(owner_client, path) == expected_count
