from typing import Any

from slatebook.projects.models import Project
from slatebook.scheduling.services import save_appointment
from slatebook.workspaces.locking import lock_workspace
from slatebook.workspaces.models import LockScope


def unlink_project_appointments(*, project: Project, **kwargs: Any) -> None:
    """Receive `project_contact_changed`. An appointment's project must be one of its contact's."""
    lock_workspace(project.workspace_id, LockScope.CALENDAR)
    for appointment in project.appointments.exclude(contact_id=project.contact_id):
        appointment.project = None
        save_appointment(appointment)
