from uuid import uuid4

import factory

from slatebook.workflows.models import Workflow
from slatebook.workflows.runner import advance_run
from slatebook.workflows.services import start_workflow
from slatebook.workspaces.tests.factories import WorkspaceFactory

DAY_DELAY_STEP = {"type": "delay", "minutes": 24 * 60}


class WorkflowFactory(factory.django.DjangoModelFactory):
    """The default step is a delay, so a started run stays running."""

    class Meta:
        model = Workflow

    workspace = factory.SubFactory(WorkspaceFactory)
    name = "Follow-up"
    trigger = Workflow.Trigger.MANUAL
    steps = [DAY_DELAY_STEP]


def build_tag_step(tag):
    return {"type": "add_tag", "tag": tag}


def build_template_step(template):
    return {"type": "send_template", "template_id": str(template.id)}


def build_assign_step(member):
    return {"type": "assign_owner", "member_id": str(member.id)}


def build_notify_step(member=None, note=""):
    return {"type": "notify_member", "member_id": member and str(member.id), "note": note}


def create_run(contact, *steps, appointment=None, **workflow_fields):
    """Start a new workflow for `contact` and execute the steps that are due."""
    workflow = WorkflowFactory(workspace=contact.workspace, steps=list(steps), **workflow_fields)
    run = start_workflow(workflow=workflow, contact=contact, actor=None, appointment=appointment)
    advance_run(str(run.id))
    run.refresh_from_db()
    contact.refresh_from_db()
    return run


def create_failed_run(contact):
    return create_run(contact, {"type": "send_template", "template_id": str(uuid4())})
