"""One serializer per step type. `Workflow.steps` stores their validated data."""

from functools import cached_property
from typing import Any
from uuid import UUID

from drf_spectacular.utils import PolymorphicProxySerializer, extend_schema_field
from rest_framework import serializers

from slatebook.contacts.models import MAX_TAG_LENGTH
from slatebook.core.errors import raise_field_error
from slatebook.core.serializers import validate_input
from slatebook.message_templates.models import Template
from slatebook.workflows.models import StepProblem, StepType
from slatebook.workspaces.fields import AccessibleRelatedField, ActiveMemberField
from slatebook.workspaces.models import Member, WorkspaceModel

MAX_DELAY_MINUTES = 2 * 365 * 24 * 60
MAX_NOTE_LENGTH = 500


class StepReferences:
    """The templates and members that steps can name, loaded once per response."""

    def __init__(self, workspace_id: UUID) -> None:
        self.workspace_id = workspace_id

    @cached_property
    def templates(self) -> dict[str, Template]:
        templates = Template.objects.filter(workspace_id=self.workspace_id).only("name", "approval")
        return {str(template.id): template for template in templates}

    @cached_property
    def members(self) -> dict[str, Member]:
        members = Member.objects.filter(workspace_id=self.workspace_id).only("name", "status")
        return {str(member.id): member for member in members}

    def describe_template(self, template_id: str) -> dict[str, str | None]:
        template = self.templates.get(template_id)
        if template is None:
            return {"template_name": None, "problem": StepProblem.TEMPLATE_DELETED}
        is_approved = template.approval == Template.Approval.APPROVED
        problem = None if is_approved else StepProblem.TEMPLATE_NOT_APPROVED
        return {"template_name": template.name, "problem": problem}

    def describe_member(self, member_id: str | None) -> dict[str, str | None]:
        if member_id is None:
            return {"member_name": None, "problem": None}
        member = self.members.get(member_id)
        is_active = member is not None and member.status == Member.Status.ACTIVE
        problem = None if is_active else StepProblem.MEMBER_REMOVED
        return {"member_name": member.name if member else None, "problem": problem}

    def describe_step(self, step: dict[str, Any]) -> dict[str, Any]:
        """Return `step` with the current name and problem of the record that it refers to."""
        if "template_id" in step:
            return {**step, **self.describe_template(step["template_id"])}
        if "member_id" in step:
            return {**step, **self.describe_member(step["member_id"])}
        return step


class DelayStepSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField([StepType.DELAY.value])
    minutes = serializers.IntegerField(min_value=1, max_value=MAX_DELAY_MINUTES)


class SendTemplateStepSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField([StepType.SEND_TEMPLATE.value])
    template_id = AccessibleRelatedField(queryset=Template.objects.all())
    template_name = serializers.CharField(read_only=True, allow_null=True)
    problem = serializers.ChoiceField(StepProblem.values, read_only=True, allow_null=True)


class AddTagStepSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField([StepType.ADD_TAG.value])
    tag = serializers.CharField(max_length=MAX_TAG_LENGTH)


class AssignOwnerStepSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField([StepType.ASSIGN_OWNER.value])
    member_id = ActiveMemberField()
    member_name = serializers.CharField(read_only=True, allow_null=True)
    problem = serializers.ChoiceField(StepProblem.values, read_only=True, allow_null=True)


class NotifyMemberStepSerializer(serializers.Serializer[Any]):
    type = serializers.ChoiceField([StepType.NOTIFY_MEMBER.value])
    member_id = ActiveMemberField(
        allow_null=True, default=None, help_text="Null is the contact's owner."
    )
    note = serializers.CharField(max_length=MAX_NOTE_LENGTH, allow_blank=True, default="")
    member_name = serializers.CharField(read_only=True, allow_null=True)
    problem = serializers.ChoiceField(StepProblem.values, read_only=True, allow_null=True)


STEP_SERIALIZERS: dict[str, Any] = {
    StepType.DELAY.value: DelayStepSerializer,
    StepType.SEND_TEMPLATE.value: SendTemplateStepSerializer,
    StepType.ADD_TAG.value: AddTagStepSerializer,
    StepType.ASSIGN_OWNER.value: AssignOwnerStepSerializer,
    StepType.NOTIFY_MEMBER.value: NotifyMemberStepSerializer,
}


@extend_schema_field(
    PolymorphicProxySerializer("WorkflowStep", STEP_SERIALIZERS, resource_type_field_name="type")
)
class StepField(serializers.DictField):
    """Needs `member` in the serializer context."""

    def to_internal_value(self, data: Any) -> dict[str, Any]:
        step = super().to_internal_value(data)
        if step.get("type") not in StepType.values:
            raise_field_error(
                "type", code="invalid_choice", message=f"type must be one of {StepType.values}."
            )
        fields = validate_input(STEP_SERIALIZERS[step["type"]], step, context=self.context)
        return {
            name: str(value.id) if isinstance(value, WorkspaceModel) else value
            for name, value in fields.items()
        }

    def to_representation(self, value: Any) -> dict[str, Any]:
        return self.references.describe_step(value)

    @cached_property
    def references(self) -> StepReferences:
        return StepReferences(self.context["member"].workspace_id)


class StepListField(serializers.ListField):
    child = StepField()

    def to_internal_value(self, data: Any) -> list[Any]:
        # ListField checks `max_length` after its children, each of which can cost a query.
        if isinstance(data, list):
            self.run_validators(data)
        return super().to_internal_value(data)
