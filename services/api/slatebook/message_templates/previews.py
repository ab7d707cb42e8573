"""What the template picker shows: each template as one contact would receive it."""

from collections.abc import Mapping
from dataclasses import dataclass
from typing import TypeVar

from slatebook.contacts.models import Contact
from slatebook.message_templates.choices import list_appointment_choices, list_project_choices
from slatebook.message_templates.models import Template
from slatebook.message_templates.rendering import (
    Segment,
    check_record_contacts,
    join_segments,
    list_missing_variables,
    merge_values,
    split_segments,
)
from slatebook.message_templates.variables import (
    APPOINTMENT_VARIABLES,
    PROJECT_VARIABLES,
    collect_record_values,
    list_variable_names,
)
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.models import Member

MAX_CHOICE_COUNT = 50

Record = TypeVar("Record")


@dataclass(frozen=True)
class Preview:
    template: Template
    segments: list[Segment]
    project: Project | None
    appointment: Appointment | None
    project_choices: list[Project]
    appointment_choices: list[Appointment]

    @property
    def text(self) -> str:
        return join_segments(self.segments)

    @property
    def missing_variables(self) -> list[str]:
        return list_missing_variables(self.segments)


def get_only_choice(choices: list[Record]) -> Record | None:
    return choices[0] if len(choices) == 1 else None


def get_open_choices(choices: list[Record]) -> list[Record]:
    """The picker asks only when there are several."""
    return choices if len(choices) > 1 else []


def build_previews(
    templates: list[Template],
    *,
    member: Member,
    contact: Contact,
    project: Project | None = None,
    appointment: Appointment | None = None,
    variables: Mapping[str, str] | None = None,
) -> list[Preview]:
    """`project` and `appointment` default to the contact's only one that `member` may see."""
    check_record_contacts(contact, project=project, appointment=appointment)
    projects = list(list_project_choices(contact).filter_by_access(member)[:MAX_CHOICE_COUNT])
    visible_appointments = list_appointment_choices(contact).filter_by_access(member)
    appointments = list(visible_appointments.select_related("service")[:MAX_CHOICE_COUNT])
    project = project or get_only_choice(projects)
    appointment = appointment or get_only_choice(appointments)
    record_values = collect_record_values(
        contact=contact, sender=member, project=project, appointment=appointment
    )
    values = merge_values(record_values, variables)

    def build_preview(template: Template) -> Preview:
        names = list_variable_names(template.body)
        uses_project = not PROJECT_VARIABLES.isdisjoint(names)
        uses_appointment = not APPOINTMENT_VARIABLES.isdisjoint(names)
        return Preview(
            template=template,
            segments=split_segments(template.body, values),
            project=project if uses_project else None,
            appointment=appointment if uses_appointment else None,
            project_choices=get_open_choices(projects) if uses_project else [],
            appointment_choices=get_open_choices(appointments) if uses_appointment else [],
        )

    return [build_preview(template) for template in templates]
