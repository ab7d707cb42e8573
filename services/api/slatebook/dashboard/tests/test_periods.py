"""Day, week and month boundaries, in timezones far to each side of UTC."""

from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.core.tests.api_client import create_client
from slatebook.funnels.tests.factories import create_owned_opportunity
from slatebook.projects.tests.factories import create_owned_project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.tests.factories import OwnerFactory


@pytest.fixture(params=["Pacific/Auckland", "Pacific/Honolulu"])
def owner(request, db):
    return OwnerFactory(workspace__timezone=request.param, timezone="Europe/London")


def parse_local_time(member, text):
    zone = ZoneInfo(member.workspace.timezone)
    return datetime.fromisoformat(text).replace(tzinfo=zone).astimezone(UTC)


@pytest.fixture
def set_local_time(owner, time_machine):
    return lambda text: time_machine.move_to(parse_local_time(owner, text), tick=False)


def get_dashboard(member):
    return create_client(member).get("/dashboard").json()


@pytest.mark.parametrize(
    ("now", "expected_minor"),
    [("2026-12-31 23:59:59", 1), ("2027-01-01 00:00", 110), ("2027-01-31 23:59:59", 110)],
)
def test_won_this_month_follows_the_local_month(owner, set_local_time, now, expected_minor):
    for won_at, value in [
        ("2026-12-31 23:59:59", 1),
        ("2027-01-01 00:00", 10),
        ("2027-01-31 23:59:59", 100),
        ("2027-02-01 00:00", 1000),
    ]:
        set_local_time(won_at)
        create_owned_opportunity(owner, status="won", value_minor=value)
    set_local_time(now)
    assert get_dashboard(owner)["wonThisMonthMinor"] == expected_minor


def test_weeks_start_on_local_monday(owner, set_local_time):
    # Auckland leaves daylight-saving time on 4 April, inside this range.
    for created_at in [
        "2027-02-14 23:59:59",
        "2027-02-15 00:00",
        "2027-04-04 23:59:59",
        "2027-04-05 00:00",
        "2027-04-11 23:59:59",
    ]:
        create_owned_contact(owner, created_at=parse_local_time(owner, created_at))
    set_local_time("2027-04-11 23:59:59")
    weeks = get_dashboard(owner)["leadsPerWeek"]
    assert [week["count"] for week in weeks] == [1, 0, 0, 0, 0, 0, 1, 2]
    assert (weeks[0]["weekStart"], weeks[-1]["weekStart"]) == ("2027-02-15", "2027-04-05")


def test_new_week_appears_at_local_midnight(owner, set_local_time):
    set_local_time("2027-04-12 00:00")
    assert get_dashboard(owner)["leadsPerWeek"][-1]["weekStart"] == "2027-04-12"


@pytest.mark.parametrize("now", ["2027-04-04 00:00", "2027-04-04 23:59:59"])
def test_today_has_the_appointments_that_overlap_the_local_day(owner, set_local_time, now):
    starts = ["2027-04-03 23:00", "2027-04-03 23:30", "2027-04-04 23:30", "2027-04-05 00:00"]
    ids = [
        str(create_appointment(owner, start_utc=parse_local_time(owner, start)).id)
        for start in starts
    ]
    set_local_time(now)
    assert [row["id"] for row in get_dashboard(owner)["todayAppointments"]] == ids[1:3]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-06-12 23:59:59", 0), ("2027-06-13 00:00", 1)]
)
def test_project_becomes_overdue_at_local_midnight(owner, set_local_time, now, expected_count):
    create_owned_project(owner, due_date=date(2027, 6, 12))
    set_local_time(now)
    assert get_dashboard(owner)["overdueProjectCount"] == expected_count
