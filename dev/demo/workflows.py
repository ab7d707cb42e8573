from datetime import timedelta
from typing import Any

from django.db.models import F

from demo.studio import DemoStudio
from slatebook.contacts.models import Contact
from slatebook.message_templates.models import Template
from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workflows.runner import advance_run
from slatebook.workflows.services import create_workflow, start_workflow

MINUTES_PER_DAY = 24 * 60


def create_demo_workflows(studio: DemoStudio) -> None:
    """Needs the demo templates."""
    follow_up = create_workflow(
        actor=studio.owner,
        name="Follow-up",
        trigger=Workflow.Trigger.CALL_LOGGED,
        stop_on_reply=True,
        steps=[
            build_template_step(studio, "Follow-up after a call"),
            {"type": "delay", "minutes": 2 * MINUTES_PER_DAY},
            build_notify_step("No reply for two days. Try another call."),
        ],
    )
    welcome = create_workflow(
        actor=studio.owner,
        name="Welcome a wedding couple",
        trigger=Workflow.Trigger.MANUAL,
        steps=[
            {"type": "add_tag", "tag": "wedding"},
            build_template_step(studio, "Wedding showreel"),
            build_notify_step("The showreel has gone out. Book the planning call."),
        ],
    )
    hand_over = create_workflow(
        actor=studio.owner,
        name="Hand over to Jo",
        trigger=Workflow.Trigger.MANUAL,
        steps=[
            {"type": "assign_owner", "member_id": str(studio.members["Jo"].id)},
            build_notify_step("This one is yours now. Say hello today."),
        ],
    )
    create_workflow(
        actor=studio.owner,
        name="New enquiry",
        trigger=Workflow.Trigger.FORM_SUBMITTED,
        steps=[
            {"type": "add_tag", "tag": "website"},
            {"type": "delay", "minutes": MINUTES_PER_DAY},
            build_notify_step("This enquiry is a day old. Have they heard from us?"),
        ],
    )
    create_workflow(
        actor=studio.owner,
        name="Tag booked clients",
        trigger=Workflow.Trigger.APPOINTMENT_BOOKED,
        steps=[{"type": "add_tag", "tag": "booked"}],
    )

    # Still waiting; completed; failed, because Marco has no project to give a shoot date.
    create_past_run(studio, follow_up, studio.contacts["Callum"], age=timedelta(hours=20))
    create_past_run(studio, hand_over, studio.contacts["Aisha"], age=timedelta(days=4))
    create_past_run(studio, welcome, studio.contacts["Marco"], age=timedelta(hours=5))


def build_template_step(studio: DemoStudio, name: str) -> dict[str, Any]:
    template = Template.objects.get(workspace=studio.workspace, name=name)
    return {"type": "send_template", "template_id": str(template.id)}


def build_notify_step(note: str) -> dict[str, Any]:
    return {"type": "notify_member", "member_id": None, "note": note}


def create_past_run(
    studio: DemoStudio, workflow: Workflow, contact: Contact, *, age: timedelta
) -> None:
    run = start_workflow(workflow=workflow, contact=contact, actor=studio.owner)
    advance_run(str(run.id))
    WorkflowRun.objects.filter(id=run.id).update(
        created_at=F("created_at") - age,
        due_at=F("due_at") - age,
        finished_at=F("finished_at") - age,
    )
