from datetime import date, timedelta

import pytest
import time_machine
from django.utils.http import urlsafe_base64_encode

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import (
    count_queries,
    create_client,
    get_field_error_codes,
    get_result_ids,
)
from slatebook.projects.models import Project
from slatebook.projects.tests.factories import create_owned_project
from slatebook.workspaces.tests.factories import MemberFactory


def get_column(client, status, query=""):
    columns = client.get(f"/projects/board?{query}").json()["columns"]
    return next(column for column in columns if column["status"] == status)


def list_titles(client, query):
    return [row["title"] for row in client.get(f"/projects?{query}").json()["results"]]


def test_empty_board_has_seven_columns_in_order(owner_client):
    columns = owner_client.get("/projects/board").json()["columns"]
    assert [(column["status"], column["count"]) for column in columns] == [
        (status, 0) for status in Project.Status.values
    ]


def test_column_totals_cover_more_than_the_first_page(owner_client, owner):
    for value_minor in (100, 200, 400):
        create_owned_project(owner, status="booked", value_minor=value_minor)
    column = get_column(owner_client, "booked", "limit=2")
    assert (column["count"], column["totalValueMinor"], len(column["results"])) == (3, 700, 2)


def test_column_cursor_continues_in_the_list(owner_client, owner):
    for title in "CBA":
        create_owned_project(owner, status="booked", title=title)
    cursor = get_column(owner_client, "booked", "limit=2")["nextCursor"]
    assert list_titles(owner_client, f"status=booked&cursor={cursor}") == ["C"]


def test_cursor_with_a_non_ascii_position_is_refused(owner_client, owner):
    cursor = urlsafe_base64_encode(f'["é", "{owner.id}"]'.encode())
    response = owner_client.get(f"/projects?cursor={cursor}")
    assert get_field_error_codes(response) == {"cursor": "invalid"}


def test_totals_leave_out_hidden_projects(owner):
    member = MemberFactory(workspace=owner.workspace, permissions=["projects", "contacts.assigned"])
    create_owned_project(member, value_minor=120000)
    create_owned_project(owner, value_minor=450000, due_date=date(2020, 1, 1))
    board = create_client(member).get("/projects/board").json()
    assert (board["count"], board["totalValueMinor"], board["overdueCount"]) == (1, 120000, 0)


@pytest.mark.parametrize(("path", "expected"), [("/projects/board", 11), ("/projects", 4)])
def test_query_count_is_constant(owner_client, owner, path, expected):
    for status in Project.Status.values * 2:
        create_owned_project(owner, status=status, assignees=[owner], deliverables=[{"text": "A"}])
    assert count_queries(owner_client, path) == expected


@time_machine.travel("2027-06-12T23:30:00Z")
def test_overdue_follows_the_workspace_timezone_and_the_status(owner):
    due_date = date(2027, 6, 12)
    for status in ("editing", "delivered", "archived"):
        create_owned_project(owner, title=status, status=status, due_date=due_date)
    create_owned_project(owner, title="due today", due_date=due_date + timedelta(days=1))
    client = create_client(owner)
    days = {row["title"]: row["daysOverdue"] for row in client.get("/projects").json()["results"]}
    assert days == {"editing": 1, "delivered": 0, "archived": 0, "due today": 0}
    assert list_titles(client, "overdue=true") == ["editing"]
    assert client.get("/projects/board").json()["overdueCount"] == 1


@pytest.mark.parametrize("name", ["assigneeId", "contactId", "type"])
def test_filter_applies_to_the_board_and_the_list(owner_client, owner, name):
    create_owned_project(owner)
    project = create_owned_project(owner, type="wedding", assignees=[owner])
    values = {"assigneeId": owner.id, "contactId": project.contact_id, "type": "wedding"}
    query = f"{name}={values[name]}"
    assert get_result_ids(owner_client.get(f"/projects?{query}")) == [str(project.id)]
    assert get_column(owner_client, "inquiry", query)["count"] == 1


@pytest.mark.parametrize("text", ["LAUNCH", "zoe", "gin zoë", "harbour"])
def test_search_matches_the_title_and_the_client(owner_client, owner, text):
    contact = create_owned_contact(owner, first_name="Zoë", company="Harbour")
    create_owned_project(owner, title="Gin launch", contact=contact)
    create_owned_project(owner)
    assert list_titles(owner_client, f"search={text}") == ["Gin launch"]


def test_search_ignores_the_company_of_a_hidden_client(owner):
    member = MemberFactory(workspace=owner.workspace, permissions=["projects"])
    contact = create_owned_contact(owner, company="Harbour")
    create_owned_project(owner, contact=contact, assignees=[member])
    assert list_titles(create_client(member), "search=harbour") == []


@pytest.mark.parametrize(
    ("ordering", "field"), [("shootDate", "shoot_date"), ("dueDate", "due_date")]
)
def test_date_ordering_pages_with_undated_projects_last(owner_client, owner, ordering, field):
    dates = [date(2027, 6, 1), date(2027, 7, 1), None, None]
    for value in dates:
        create_owned_project(owner, **{field: value})
    rows, cursor = [], ""
    while cursor is not None:
        page = owner_client.get(f"/projects?ordering={ordering}&limit=1&cursor={cursor}").json()
        rows, cursor = rows + page["results"], page["nextCursor"]
    assert [row[ordering] for row in rows] == ["2027-06-01", "2027-07-01", None, None]


def test_card_agrees_with_the_project_details(owner_client, owner):
    project = create_owned_project(
        owner, assignees=[owner], due_date=date(2020, 1, 1), deliverables=[{"text": "Film"}]
    )
    (card,) = get_column(owner_client, "inquiry")["results"]
    assert card.items() <= owner_client.get(f"/projects/{project.id}").json().items()


def test_assignees_are_in_the_order_of_the_team(owner_client, owner):
    team = [owner, *MemberFactory.create_batch(4, workspace=owner.workspace)]
    project = create_owned_project(owner, assignees=team[::-1])
    (card,) = get_column(owner_client, "inquiry")["results"]
    details = owner_client.get(f"/projects/{project.id}").json()
    assert card["assigneeIds"] == details["assigneeIds"] == [str(member.id) for member in team]


def test_open_only_drops_delivered_and_archived_projects(owner_client, owner):
    for status in ("editing", "delivered", "archived"):
        create_owned_project(owner, title=status, status=status)
    assert list_titles(owner_client, "openOnly=true") == ["editing"]
