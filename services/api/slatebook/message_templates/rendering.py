"""Fills in a template body. The preview and the sent message share this code."""

from collections.abc import Mapping
from dataclasses import dataclass

from slatebook.contacts.models import Contact
from slatebook.core.errors import ApiError, raise_field_error
from slatebook.message_templates.models import Template
from slatebook.message_templates.variables import (
    PLACEHOLDER_PATTERN,
    collect_record_values,
)
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.models import Member


@dataclass(frozen=True)
class Segment:
    """A run of literal text, or one placeholder. A missing value keeps the placeholder as text."""

    text: str
    variable: str | None = None
    is_missing: bool = False


def split_segments(body: str, values: Mapping[str, str]) -> list[Segment]:
    """Substitute `values` in one pass, so braces inside a value stay text."""
    segments = []
    for index, part in enumerate(PLACEHOLDER_PATTERN.split(body)):
        if index % 2:
            name = part.strip()
            segments.append(Segment(values.get(name, "{{" + name + "}}"), name, name not in values))
        elif part:
            segments.append(Segment(part))
    return segments


def list_missing_variables(segments: list[Segment]) -> list[str]:
    return list(dict.fromkeys(str(segment.variable) for segment in segments if segment.is_missing))


def join_segments(segments: list[Segment]) -> str:
    return "".join(segment.text for segment in segments)


def merge_values(
    record_values: Mapping[str, str], typed_values: Mapping[str, str] | None
) -> dict[str, str]:
    """A non-blank typed value takes precedence over the record's."""
    stripped_values = {name: value.strip() for name, value in (typed_values or {}).items()}
    return {**record_values, **{name: value for name, value in stripped_values.items() if value}}


def check_record_contacts(
    contact: Contact, *, project: Project | None, appointment: Appointment | None
) -> None:
    """One client's details must not be sent to another."""
    for field, record in (("project_id", project), ("appointment_id", appointment)):
        if record and record.contact_id != contact.id:
            raise_field_error(
                field, code="wrong_contact", message="The record belongs to another contact."
            )


def render_template(
    *,
    template: Template,
    contact: Contact,
    sender: Member | None,
    project: Project | None = None,
    appointment: Appointment | None = None,
    variables: Mapping[str, str] | None = None,
) -> str:
    check_record_contacts(contact, project=project, appointment=appointment)
    record_values = collect_record_values(
        contact=contact, sender=sender, project=project, appointment=appointment
    )
    segments = split_segments(template.body, merge_values(record_values, variables))
    if missing_variables := list_missing_variables(segments):
        raise ApiError(
            status=422,
            code="template_variable_missing",
            message=f"The template has no value for {', '.join(missing_variables)}.",
            details={"missing_variables": missing_variables},
        )
    return join_segments(segments)
