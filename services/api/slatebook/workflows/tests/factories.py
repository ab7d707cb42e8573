import factory

from slatebook.workflows.models import Workflow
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
