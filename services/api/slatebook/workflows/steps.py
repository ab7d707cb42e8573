"""What each step type does to the run's contact."""

from collections.abc import Sequence
from typing import Any, TypeVar

from django.db.models import Model, QuerySet
from rest_framework.exceptions import ValidationError

from slatebook.contacts.services import add_contact_tag, update_contact
from slatebook.core.errors import ApiError
from slatebook.message_templates.choices import list_appointment_choices, list_project_choices
from slatebook.message_templates.models import Template
from slatebook.messaging.services import send_template_message
from slatebook.notifications.models import Notification
from slatebook.notifications.recipients import can_see_contact, list_responsible_members
from slatebook.notifications.services import notify_members
from slatebook.workflows.models import StepType, WorkflowRun
from slatebook.workspaces.models import Member

ErrorCode = WorkflowRun.ErrorCode
ModelT = TypeVar("ModelT", bound=Model)


class StepError(Exception):
    def __init__(self, code: ErrorCode, missing_variables: Sequence[str] = ()) -> None:
        super().__init__(code)
        self.code = code
        self.missing_variables = list(missing_variables)


def execute_step(run: WorkflowRun, step: dict[str, Any]) -> None:
    """Apply `step`, or raise `StepError`. A delay has no effect: it is due when it has ended."""
    match step["type"]:
        case StepType.SEND_TEMPLATE:
            send_template(run, template_id=step["template_id"])
        case StepType.ADD_TAG:
            add_tag(run, tag=step["tag"])
        case StepType.ASSIGN_OWNER:
            update_contact(contact=run.contact, owner=get_active_member(run, step["member_id"]))
        case StepType.NOTIFY_MEMBER:
            notify_member(run, member_id=step["member_id"], note=step["note"])


def send_template(run: WorkflowRun, *, template_id: str) -> None:
    template = Template.objects.filter(workspace_id=run.workspace_id, id=template_id).first()
    if template is None:
        raise StepError(ErrorCode.TEMPLATE_DELETED)
    triggering_project = run.appointment.project if run.appointment else None
    try:
        send_template_message(
            contact=run.contact,
            template=template,
            sender=None,
            idempotency_key=f"workflow:{run.id}:{run.current_step_index}",
            project=triggering_project or find_only(list_project_choices(run.contact)),
            appointment=run.appointment or find_only(list_appointment_choices(run.contact)),
        )
    except ApiError as error:
        missing_variables = (error.details or {}).get("missing_variables", [])
        raise StepError(ErrorCode(error.code), missing_variables) from error


def find_only(queryset: QuerySet[ModelT]) -> ModelT | None:
    records = list(queryset[:2])
    return records[0] if len(records) == 1 else None


def add_tag(run: WorkflowRun, *, tag: str) -> None:
    try:
        add_contact_tag(contact=run.contact, tag=tag)
    except ValidationError as error:
        raise StepError(ErrorCode.TAG_LIMIT_REACHED) from error


def notify_member(run: WorkflowRun, *, member_id: str | None, note: str) -> None:
    if member_id is None:
        members = list_responsible_members(run.contact)
    else:
        member = get_active_member(run, member_id)
        if not can_see_contact(member, run.contact):
            raise StepError(ErrorCode.MEMBER_LACKS_ACCESS)
        members = [member]
    notify_members(
        members=members,
        kind=Notification.Kind.WORKFLOW,
        contact=run.contact,
        subject_name=run.workflow_name,
        body=note,
    )


def get_active_member(run: WorkflowRun, member_id: str) -> Member:
    members = Member.objects.filter_active().filter(workspace_id=run.workspace_id)
    member = members.filter(id=member_id).first()
    if member is None:
        raise StepError(ErrorCode.MEMBER_REMOVED)
    return member
