from typing import Any

from rest_framework import serializers

from slatebook.workflows.models import Workflow, WorkflowRun
from slatebook.workflows.step_serializers import StepListField
from slatebook.workspaces.fields import AccessibleRelatedField

MAX_STEP_COUNT = 30


class WorkflowSerializer(serializers.ModelSerializer[Workflow]):
    steps = StepListField(max_length=MAX_STEP_COUNT, required=False)
    running_count = serializers.IntegerField(
        read_only=True, help_text="Running runs on contacts that the member may see."
    )

    class Meta:
        model = Workflow
        fields = [
            "id",
            "name",
            "trigger",
            "steps",
            "stop_on_reply",
            "running_count",
            "created_at",
            "updated_at",
        ]


class WorkflowRunSerializer(serializers.ModelSerializer[WorkflowRun]):
    workflow_id = serializers.UUIDField(allow_null=True)
    contact_id = serializers.UUIDField()
    started_by_name = serializers.CharField(source="started_by.name", allow_null=True)
    steps = StepListField()
    missing_variables = serializers.ListField(child=serializers.CharField())
    can_retry = serializers.BooleanField()

    class Meta:
        model = WorkflowRun
        fields = [
            "id",
            "workflow_id",
            "workflow_name",
            "trigger",
            "contact_id",
            "started_by_name",
            "status",
            "steps",
            "current_step_index",
            "due_at",
            "stop_on_reply",
            "stop_reason",
            "error_code",
            "missing_variables",
            "can_retry",
            "created_at",
            "finished_at",
        ]


class WorkflowRunQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(WorkflowRun.Status.choices, required=False)


class StartRunSerializer(serializers.Serializer[Any]):
    workflow_id = AccessibleRelatedField(source="workflow", queryset=Workflow.objects.all())

    def validate_workflow_id(self, workflow: Workflow) -> Workflow:
        if workflow.trigger != Workflow.Trigger.MANUAL:
            raise serializers.ValidationError(
                f"The trigger must be manual, not {workflow.trigger}.", code="trigger_not_manual"
            )
        return workflow
