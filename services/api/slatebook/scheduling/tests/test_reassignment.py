from datetime import timedelta

from slatebook.scheduling.reassignment import ReassignmentClashSerializer, list_reassignment_clashes
from slatebook.scheduling.tests.api import NOW, parse_time
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workspaces.models import Member
from slatebook.workspaces.signals import member_removed


def send_member_removed(member, *, successor):
    member_removed.send(Member, member=member, successor=successor)


def test_successor_takes_future_appointments_and_history_stays(ana, ben):
    past = create_appointment(ana, start_utc=NOW - timedelta(days=1))
    future = create_appointment(ana)
    send_member_removed(ana, successor=ben)
    assert (list(past.members.all()), list(future.members.all())) == ([ana], [ben])


def test_busy_successor_is_not_double_booked(ana, ben):
    appointment = create_appointment(ana, start_utc=parse_time("10:00"))
    create_appointment(ben, start_utc=parse_time("11:15"), buffer_min=30)
    send_member_removed(ana, successor=ben)
    assert list(appointment.members.all()) == []


def test_shared_appointment_is_not_a_clash(ana, ben):
    appointment = create_appointment(ana, members=[ana, ben])
    assert list_reassignment_clashes(member=ana, successor=ben) == []
    send_member_removed(ana, successor=ben)
    assert list(appointment.members.all()) == [ben]


def test_preview_lists_only_the_clashing_appointments(ana, ben):
    clashing = create_appointment(ana, start_utc=parse_time("10:00"))
    create_appointment(ana, start_utc=parse_time("10:00"), status="cancelled")
    create_appointment(ana, start_utc=parse_time("15:00"))
    create_appointment(ben, start_utc=parse_time("10:30"))
    clashes = list_reassignment_clashes(member=ana, successor=ben)
    [row] = ReassignmentClashSerializer(clashes, many=True).data
    assert (row["id"], row["service_name"]) == (str(clashing.id), "Studio interview")
