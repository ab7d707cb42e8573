from datetime import date, timedelta

import pytest
from django.utils import timezone

from slatebook.contacts.deletion import delete_contact
from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import count_queries, create_client
from slatebook.funnels.models import Opportunity
from slatebook.funnels.tests.factories import create_owned_funnel, create_owned_opportunity
from slatebook.messaging.tests.factories import create_inbound_message
from slatebook.projects.models import Project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.tests.factories import MemberFactory

FEATURE_PERMISSIONS = ["projects", "funnels", "conversations", "calendar"]
NULLABLE_FIGURES = [
    "openCount",
    "openValueMinor",
    "wonThisMonthCount",
    "wonThisMonthMinor",
    "overdueProjectCount",
    "appointmentsToday",
    "awaitingReplyCount",
]
PREVIEW_LISTS = ["overdueProjects", "todayAppointments", "awaitingReplyConversations"]


@pytest.fixture(autouse=True)
def fixed_time(time_machine):
    time_machine.move_to("2027-06-15T08:00Z")


@pytest.fixture
def ana(workspace):
    permissions = ["contacts.assigned", *FEATURE_PERMISSIONS]
    return MemberFactory(workspace=workspace, permissions=permissions)


def get_dashboard(member):
    return create_client(member).get("/dashboard").json()


def create_card_records(member):
    """Create a contact with one record that each card counts, and others that no card counts."""
    now = timezone.now()
    contact = create_owned_contact(member)
    create_owned_contact(member, created_at=now - timedelta(days=20))
    create_owned_contact(member, created_at=now - timedelta(days=70))
    create_owned_contact(member, source="import")
    create_owned_contact(member, type="client")
    for status, value in [("open", 120000), ("won", 480000), ("lost", 7)]:
        create_owned_opportunity(member, contact=contact, status=status, value_minor=value)
    for status in ["editing", "delivered"]:
        create_owned_project(member, contact=contact, status=status, due_date=date(2027, 6, 12))
    for status, hours in [("scheduled", 1), ("cancelled", 3), ("scheduled", 30)]:
        start = now + timedelta(hours=hours)
        create_appointment(member, contact=contact, status=status, start_utc=start)
    create_inbound_message(contact)
    return contact


def test_new_workspace_has_zero_for_every_figure(owner):
    dashboard = get_dashboard(owner)
    assert dashboard["hasContacts"] is False
    assert {dashboard[name] for name in [*NULLABLE_FIGURES, "newLeadsWeek", "newLeadsMonth"]} == {0}
    assert dashboard["projectsByStatus"] == dict.fromkeys(Project.Status.values, 0)
    assert [week["count"] for week in dashboard["leadsPerWeek"]] == [0] * 8


@pytest.mark.parametrize(("viewer_name", "owner_count"), [("owner", 2), ("ana", 1)])
def test_each_figure_equals_its_list(request, owner, ana, viewer_name, owner_count):
    create_card_records(owner)
    create_card_records(ana)
    deleted = create_card_records(ana)
    delete_contact(contact=deleted, actor=owner)
    client = create_client(request.getfixturevalue(viewer_name))
    dashboard = client.get("/dashboard").json()
    today_range = f"rangeStart={dashboard['todayStartUtc']}&rangeEnd={dashboard['todayEndUtc']}"
    paths = {
        "newLeadsWeek": "/contacts?newLeadDays=7",
        "newLeadsMonth": "/contacts?newLeadDays=30",
        "openCount": "/opportunities?status=open",
        "wonThisMonthCount": "/opportunities?wonThisMonth=true",
        "overdueProjectCount": "/projects?overdue=true&ordering=dueDate",
        "appointmentsToday": f"/appointments?{today_range}&excludeCancelled=true&excludeBusy=true",
        "awaitingReplyCount": "/conversations?awaitingReply=true",
    }
    rows = {name: client.get(path).json()["results"] for name, path in paths.items()}
    editing_rows = client.get("/projects?status=editing").json()["results"]

    assert {name: dashboard[name] for name in rows} == {name: len(rows[name]) for name in rows}
    assert {len(rows[name]) for name in rows if name != "newLeadsMonth"} == {owner_count}
    assert dashboard["projectsByStatus"]["editing"] == len(editing_rows)
    assert dashboard["openValueMinor"] == sum_values(rows["openCount"])
    assert dashboard["wonThisMonthMinor"] == sum_values(rows["wonThisMonthCount"])
    assert dashboard["overdueProjects"] == rows["overdueProjectCount"]
    assert dashboard["todayAppointments"] == rows["appointmentsToday"]
    assert dashboard["awaitingReplyConversations"] == rows["awaitingReplyCount"]


def sum_values(rows):
    return sum(row["valueMinor"] for row in rows)


def test_open_value_is_scoped_to_the_member(owner, ana):
    ben = MemberFactory(workspace=owner.workspace, name="Ben Carter")
    create_owned_opportunity(ana, value_minor=120000)
    create_owned_opportunity(ben, value_minor=450000)
    assert get_dashboard(ana)["openValueMinor"] == 120000
    assert get_dashboard(owner)["openValueMinor"] == 570000


def test_member_without_permissions_gets_nulls_and_empty_lists(workspace):
    member = MemberFactory(workspace=workspace)
    create_card_records(member)
    dashboard = get_dashboard(member)
    assert {dashboard[name] for name in [*NULLABLE_FIGURES, "nextAppointmentStartUtc"]} == {None}
    assert [dashboard[name] for name in [*PREVIEW_LISTS, "leadsPerWeek"]] == [[]] * 4
    assert (dashboard["newLeadsMonth"], sum(dashboard["projectsByStatus"].values())) == (0, 0)


def test_next_appointment_is_the_first_that_has_not_started(owner):
    midnight = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0)
    for hour in [6, 13, 9]:
        create_appointment(owner, start_utc=midnight + timedelta(hours=hour))
    assert get_dashboard(owner)["nextAppointmentStartUtc"] == "2027-06-15T09:00:00Z"


def test_preview_is_limited_and_the_count_is_not(owner):
    for day in range(1, 7):
        create_owned_project(owner, due_date=date(2027, 6, day))
    dashboard = get_dashboard(owner)
    assert dashboard["overdueProjectCount"] == 6
    assert [row["daysOverdue"] for row in dashboard["overdueProjects"]] == [14, 13, 12, 11, 10]


def test_form_lead_that_is_won_reaches_the_figures(owner, owner_client, client):
    form_url = create_owned_funnel(owner).get_form_url()
    client.post(form_url, {"name": "Mia Hart", "email": "mia@example.com"})
    url = f"/opportunities/{Opportunity.objects.get().id}"
    owner_client.patch(url, {"valueMinor": 480000})
    owner_client.post(f"{url}/win")
    dashboard = get_dashboard(owner)
    assert (dashboard["newLeadsWeek"], dashboard["leadsPerWeek"][-1]["count"]) == (1, 1)
    assert (dashboard["openValueMinor"], dashboard["wonThisMonthMinor"]) == (0, 480000)


def test_query_count_does_not_grow_with_rows(owner, owner_client, ana):
    create_card_records(owner)
    expected_count = count_queries(owner_client, "/dashboard")
    create_card_records(ana)
    assert count_queries(owner_client, "/dashboard") == expected_count
