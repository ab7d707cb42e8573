from django.db import transaction

from demo.contact_details import create_demo_contact_details
from demo.conversations import create_demo_conversations
from demo.funnels import create_demo_funnels
from demo.notifications import trim_demo_notifications
from demo.projects import create_demo_projects
from demo.scheduling import create_demo_scheduling
from demo.studio import OWNER_EMAIL, create_demo_studio
from demo.team import create_demo_team
from demo.templates import create_demo_templates
from demo.workflows import create_demo_workflows
from slatebook.accounts.models import User


@transaction.atomic
def load_demo_workspace() -> None:
    """Create the demo workspace unless its owner already exists."""
    if User.objects.filter(email=OWNER_EMAIL).exists():
        return
    studio = create_demo_studio()
    create_demo_team(studio)
    create_demo_projects(studio)
    create_demo_templates(studio)
    create_demo_contact_details(studio)
    create_demo_workflows(studio)
    create_demo_scheduling(studio)
    create_demo_funnels(studio)
    create_demo_conversations(studio)
    trim_demo_notifications(studio)
