"""Booking workflows, from the request that books to the message that the contact gets."""

from datetime import timedelta

import pytest

from slatebook.message_templates.tests.factories import create_approved_template
from slatebook.messaging.models import Message
from slatebook.scheduling.tests.api import parse_time, patch_appointment, post_booking
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workflows.models import WorkflowRun
from slatebook.workflows.tasks import enqueue_due_workflow_runs
from slatebook.workflows.tests.factories import DAY_DELAY_STEP, WorkflowFactory, build_template_step


@pytest.fixture(autouse=True)
def reminder_workflow(owner):
    template = create_approved_template(owner, body="See you on {{appointment_time}}.")
    steps = [DAY_DELAY_STEP, build_template_step(template)]
    return WorkflowFactory(workspace=owner.workspace, trigger="appointment_booked", steps=steps)


def list_messages_after_delay(clock):
    clock.shift(timedelta(days=1, minutes=1))
    enqueue_due_workflow_runs()
    return list(Message.objects.filter(kind="message").values_list("body", flat=True))


def test_booking_sends_the_time_of_the_appointment(ana, clock):
    post_booking(ana, "10:00")
    assert list_messages_after_delay(clock) == [
        "See you on Tuesday 15 June at 11:00 (London time)."
    ]


def test_moved_appointment_sends_its_new_time_once(ana, clock):
    patch_appointment(ana, post_booking(ana).json()["id"], startUtc=parse_time("14:00"))
    assert list_messages_after_delay(clock) == [
        "See you on Tuesday 15 June at 15:00 (London time)."
    ]


def test_cancelled_appointment_sends_nothing(ana, clock):
    patch_appointment(ana, post_booking(ana).json()["id"], status="cancelled")
    assert list_messages_after_delay(clock) == []


def test_refused_booking_starts_no_run(ana):
    create_appointment(ana, start_utc=parse_time("10:00"))
    assert post_booking(ana, "10:30").status_code == 409
    assert not WorkflowRun.objects.exists()
