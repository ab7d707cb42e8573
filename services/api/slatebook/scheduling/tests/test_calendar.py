import pytest

from slatebook.core.tests.api_client import count_queries, create_client, get_result_ids
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.api import parse_time, post_availability_check, post_booking
from slatebook.scheduling.tests.factories import create_appointment, create_resource
from slatebook.workspaces.tests.factories import MemberFactory, OwnerFactory

DAY_RANGE = {"rangeStart": "2027-06-15T00:00:00Z", "rangeEnd": "2027-06-16T00:00:00Z"}


def list_ids(member, **query):
    return get_result_ids(create_client(member).get("/appointments", query))


def list_entries(member):
    return create_client(member).get("/appointments").json()["results"]


def test_range_is_half_open_and_includes_multi_day_appointments(ana):
    create_appointment(ana, start_utc=parse_time("23:00", day=14))
    create_appointment(ana, start_utc=parse_time("00:00", day=16))
    same_day = create_appointment(ana, start_utc=parse_time("10:00"))
    multi_day = create_appointment(
        ana, start_utc=parse_time("09:00", day=2), end_utc=parse_time("09:00", day=20)
    )
    assert list_ids(ana, **DAY_RANGE) == [str(multi_day.id), str(same_day.id)]


def test_inverted_range_is_refused(owner_client):
    query = {**DAY_RANGE, "rangeEnd": "2027-06-14T00:00:00Z"}
    assert owner_client.get("/appointments", query).status_code == 400


@pytest.mark.parametrize(("order", "step"), [("asc", 1), ("desc", -1)])
def test_pages_follow_the_start_time(owner, owner_client, order, step):
    appointments = [
        create_appointment(owner, start_utc=parse_time("10:00", day=day)) for day in (3, 4, 5)
    ]
    first_page = owner_client.get("/appointments", {"order": order, "limit": 2})
    remaining_ids = list_ids(owner, order=order, cursor=first_page.json()["nextCursor"])
    expected_ids = [str(appointment.id) for appointment in appointments[::step]]
    assert get_result_ids(first_page) + remaining_ids == expected_ids


@pytest.mark.parametrize("name", ["memberId", "resourceId", "contactId", "projectId"])
def test_filter_keeps_only_matching_appointments(owner, ana, name):
    project, drone = create_owned_project(ana), create_resource(ana)
    expected = create_appointment(ana, contact=project.contact, project=project, resources=[drone])
    create_appointment(owner)
    records = {
        "memberId": ana,
        "resourceId": drone,
        "contactId": project.contact,
        "projectId": project,
    }
    assert list_ids(owner, **{name: records[name].id}) == [str(expected.id)]


def test_cancelled_appointments_can_be_excluded(ana):
    appointment = create_appointment(ana, status="cancelled")
    assert list_ids(ana) == [str(appointment.id)]
    assert list_ids(ana, excludeCancelled=True) == []


def test_other_workspace_is_not_listed(owner):
    create_appointment(OwnerFactory())
    assert list_ids(owner) == []


def test_hidden_appointment_is_busy_with_no_names(ana, ben):
    appointment = create_appointment(ben, start_utc=parse_time("10:00"), notes="Private")
    assert list_entries(ana) == [
        {
            "id": str(appointment.id),
            "visibility": "busy",
            "startUtc": "2027-06-15T10:00:00Z",
            "endUtc": "2027-06-15T11:00:00Z",
            "memberIds": [str(ben.id)],
            "resourceIds": [],
        }
    ]


def test_hidden_cancelled_appointment_is_not_listed(ana, ben):
    create_appointment(ben, status="cancelled")
    assert list_ids(ana) == []


def test_busy_entries_can_be_excluded(ana, ben):
    create_appointment(ben)
    assert list_ids(ana, excludeBusy=True) == []


def test_contact_filter_does_not_reveal_a_hidden_appointment(ana, ben):
    assert list_ids(ana, contactId=create_appointment(ben).contact_id) == []


def test_owner_of_the_contact_sees_the_appointment_in_full(ana, ben):
    create_appointment(ana, members=[ben])
    assert list_entries(ana)[0]["contactName"] == "Amara Nwosu"


def test_member_without_contacts_sees_only_their_own_appointments_in_full(ben):
    member = MemberFactory(workspace=ben.workspace, permissions=["calendar"])
    create_appointment(ben, start_utc=parse_time("10:00"), members=[member])
    create_appointment(ben, start_utc=parse_time("12:00"))
    assert [entry["visibility"] for entry in list_entries(member)] == ["full", "busy"]


def test_project_title_needs_access_to_the_project(owner, ana):
    project = create_owned_project(ana)
    create_appointment(ana, contact=project.contact, project=project)
    assert list_entries(owner)[0]["projectTitle"] == "Brand film"
    assert list_entries(ana)[0]["projectTitle"] is None


@pytest.mark.parametrize("send_request", [post_booking, post_availability_check])
def test_clash_with_a_hidden_appointment_names_only_the_member(ana, ben, send_request):
    appointment = create_appointment(ben, start_utc=parse_time("10:00"))
    response_text = send_request(ana, members=[ben]).text
    assert "Ben Carter" in response_text
    for hidden_text in ("Studio interview", "Amara", appointment.id, appointment.contact_id):
        assert str(hidden_text) not in response_text


def test_query_count_does_not_grow_with_the_page(ana, ben):
    for member in [ana, ben] * 4:
        project = create_owned_project(member)
        create_appointment(
            member, contact=project.contact, project=project, resources=[create_resource(member)]
        )
    assert count_queries(create_client(ana), "/appointments") == 6


def test_entry_says_whether_the_member_may_open_its_contact(ana, ben):
    create_appointment(ana, members=[ben])
    assert [list_entries(member)[0]["isContactVisible"] for member in (ana, ben)] == [True, False]
