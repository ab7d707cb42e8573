import pytest

from slatebook.contacts.tests.factories import create_owned_contact
from slatebook.message_templates.tests.factories import (
    create_approved_template,
    create_pending_template,
)
from slatebook.messaging.models import Message
from slatebook.notifications.models import Notification
from slatebook.projects.models import Project
from slatebook.scheduling.tests.factories import create_appointment
from slatebook.workflows import steps
from slatebook.workflows.tests.factories import (
    build_assign_step,
    build_notify_step,
    build_tag_step,
    build_template_step,
    create_failed_run,
    create_run,
)
from slatebook.workspaces.tests.factories import MemberFactory


def create_project(contact, title):
    return Project.objects.create(workspace=contact.workspace, contact=contact, title=title)


def get_sent_body():
    return Message.objects.get(direction="out").body


def test_send_template_queues_the_rendered_message(owner, contact):
    create_run(contact, build_template_step(create_approved_template(owner)))
    assert get_sent_body() == "Hi Amara, here is our showreel."


def test_send_template_uses_the_only_project(owner, contact):
    create_project(contact, "Highlights")
    template = create_approved_template(owner, body="{{project_title}}")
    create_run(contact, build_template_step(template))
    assert get_sent_body() == "Highlights"


def test_send_template_prefers_the_triggering_appointments_project(owner, contact):
    create_project(contact, "Highlights")
    appointment = create_appointment(
        owner, contact=contact, project=create_project(contact, "Teaser")
    )
    template = create_approved_template(owner, body="{{project_title}}")
    create_run(contact, build_template_step(template), appointment=appointment)
    assert get_sent_body() == "Teaser"


@pytest.mark.parametrize("project_count", [0, 2])
def test_send_template_fails_without_a_single_project(owner, contact, project_count):
    for _ in range(project_count):
        create_project(contact, "Highlights")
    template = create_approved_template(owner, body="{{project_title}}")
    run = create_run(contact, build_template_step(template))
    assert run.error_code == "template_variable_missing"
    assert run.missing_variables == ["project_title"]


def test_send_template_uses_the_only_appointment_that_is_not_cancelled(owner, contact):
    create_appointment(owner, contact=contact, status="cancelled")
    create_appointment(owner, contact=contact, timezone="Europe/Paris")
    template = create_approved_template(owner, body="{{appointment_time}}")
    create_run(contact, build_template_step(template))
    assert "Paris" in get_sent_body()


def test_deleted_template_fails_the_run(contact):
    run = create_failed_run(contact)
    assert (run.status, run.error_code) == ("failed", "template_deleted")


def test_pending_template_fails_the_run(owner, contact):
    run = create_run(contact, build_template_step(create_pending_template(owner)))
    assert run.error_code == "template_not_approved"


@pytest.mark.parametrize(
    ("phone", "expected_code"),
    [("", "channel_unavailable"), ("+447700900123", "sms_not_configured")],
)
def test_unusable_channel_fails_the_run(owner, phone, expected_code):
    step = build_template_step(create_approved_template(owner, channel="sms"))
    assert create_run(create_owned_contact(owner, phone=phone), step).error_code == expected_code


def test_add_tag_keeps_existing_tags(owner):
    contact = create_owned_contact(owner, tags=["wedding"])
    create_run(contact, build_tag_step("chased"), build_tag_step("Wedding"))
    assert contact.tags == ["wedding", "chased"]


def test_add_tag_fails_at_the_tag_limit(owner):
    contact = create_owned_contact(owner, tags=[f"tag{index}" for index in range(30)])
    assert create_run(contact, build_tag_step("chased")).error_code == "tag_limit_reached"


def test_notify_step_follows_the_owner_that_an_earlier_step_assigned(workspace, contact):
    member = MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
    create_run(contact, build_assign_step(member), build_notify_step(note="Call today"))
    notification = Notification.objects.get(kind="workflow")
    assert (notification.member, notification.body) == (member, "Call today")


@pytest.mark.parametrize("build_step", [build_assign_step, build_notify_step])
def test_removed_member_fails_the_run(workspace, contact, build_step):
    member = MemberFactory(workspace=workspace, status="removed", permissions=["contacts.all"])
    assert create_run(contact, build_step(member)).error_code == "member_removed"


def test_notifying_a_member_who_cannot_see_the_contact_fails(workspace, contact):
    member = MemberFactory(workspace=workspace, permissions=["contacts.assigned"])
    assert create_run(contact, build_notify_step(member)).error_code == "member_lacks_access"


def test_failure_keeps_earlier_steps_and_skips_later_ones(owner, contact):
    failing_step = build_template_step(create_pending_template(owner))
    run = create_run(contact, build_tag_step("before"), failing_step, build_tag_step("after"))
    assert (run.current_step_index, contact.tags) == (1, ["before"])


def test_unexpected_exception_rolls_the_step_back_and_fails_the_run(contact, monkeypatch):
    add_contact_tag = steps.add_contact_tag

    def add_tag_and_raise(**kwargs):
        add_contact_tag(**kwargs)
        raise RuntimeError

    monkeypatch.setattr(steps, "add_contact_tag", add_tag_and_raise)
    run = create_run(contact, build_tag_step("chased"))
    assert (run.error_code, contact.tags) == ("internal_error", [])
