from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.core.serializers import SearchField
from slatebook.media.models import MediaAsset
from slatebook.media.serializers import MediaAssetSerializer
from slatebook.message_templates.models import Template
from slatebook.message_templates.variables import MAX_VALUE_LENGTH, Variable
from slatebook.projects.models import Project
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.fields import AccessibleRelatedField


class TemplateSerializer(serializers.ModelSerializer[Template]):
    workspace_id = serializers.UUIDField(read_only=True)
    media_asset_id = AccessibleRelatedField(
        source="media_asset", queryset=MediaAsset.objects.all(), required=False, allow_null=True
    )
    media = MediaAssetSerializer(source="media_asset", read_only=True, allow_null=True)

    class Meta:
        model = Template
        fields = [
            "id",
            "workspace_id",
            "channel",
            "name",
            "body",
            "media_asset_id",
            "media",
            "approval",
            "rejection_reason",
            "provider_template_id",
            "created_at",
            "updated_at",
        ]
        read_only_fields = ["approval", "rejection_reason", "provider_template_id"]


class TemplateWriteSerializer(TemplateSerializer):
    approve = serializers.BooleanField(
        required=False, help_text="Approve in the same step. Owners only."
    )

    class Meta:
        model = Template
        fields = ["channel", "name", "body", "media_asset_id", "approve"]


class TemplateQuerySerializer(serializers.Serializer[Any]):
    search = SearchField()
    channel = serializers.ChoiceField(Template.Channel.choices, required=False)
    approval = serializers.ChoiceField(Template.Approval.choices, required=False)


class TemplateApproveSerializer(serializers.Serializer[Any]):
    updated_at = serializers.DateTimeField(
        required=False, help_text="The `updatedAt` of the version that the owner read."
    )


class TemplateRejectSerializer(serializers.Serializer[Any]):
    reason = serializers.CharField(max_length=500)


class TemplateVariableSerializer(serializers.Serializer[Any]):
    name = serializers.ChoiceField(Variable.choices)
    example = serializers.CharField()


class TemplateBodyLimitsSerializer(serializers.Serializer[Any]):
    chat = serializers.IntegerField()
    sms = serializers.IntegerField()
    email = serializers.IntegerField()


class TemplateOptionsSerializer(serializers.Serializer[Any]):
    variables = TemplateVariableSerializer(many=True)
    max_body_lengths = TemplateBodyLimitsSerializer()


@extend_schema_field(
    {
        "type": "object",
        "maxProperties": len(Variable),
        "additionalProperties": {"type": "string", "maxLength": MAX_VALUE_LENGTH},
    }
)
class VariableValuesField(serializers.DictField):
    """Values that the sender typed, keyed by variable name."""

    child = serializers.CharField(max_length=MAX_VALUE_LENGTH, allow_blank=True)

    def to_internal_value(self, data: Any) -> dict[str, str]:
        if isinstance(data, dict) and not data.keys() <= set(Variable.values):
            raise serializers.ValidationError("A key is not a variable.", code="unknown_variable")
        return super().to_internal_value(data)


class VariableSourcesSerializer(serializers.Serializer[Any]):
    """The fields that a preview and a send share."""

    project_id = AccessibleRelatedField(
        source="project", queryset=Project.objects.all(), required=False, allow_null=True
    )
    appointment_id = AccessibleRelatedField(
        source="appointment", queryset=Appointment.objects.all(), required=False, allow_null=True
    )
    variables = VariableValuesField(required=False)


class MissingVariablesSerializer(serializers.Serializer[Any]):
    """The `details` of a 422 `template_variable_missing`."""

    missing_variables = serializers.ListField(child=serializers.ChoiceField(Variable.choices))


class TemplatePreviewInputSerializer(VariableSourcesSerializer):
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())


class TemplatePreviewQuerySerializer(TemplatePreviewInputSerializer):
    variables = None  # type: ignore[assignment]


class TemplateSegmentSerializer(serializers.Serializer[Any]):
    text = serializers.CharField()
    variable = serializers.ChoiceField(Variable.choices, allow_null=True)
    is_missing = serializers.BooleanField()


class TemplateProjectChoiceSerializer(serializers.ModelSerializer[Project]):
    class Meta:
        model = Project
        fields = ["id", "title", "shoot_date"]


class TemplateAppointmentChoiceSerializer(serializers.ModelSerializer[Appointment]):
    service_name = serializers.CharField(source="service.name")

    class Meta:
        model = Appointment
        fields = ["id", "service_name", "start_utc", "timezone"]


class TemplatePreviewSerializer(MissingVariablesSerializer):
    """A template as one contact would receive it. Send with its `projectId` and `appointmentId`."""

    template = TemplateSerializer()
    text = serializers.CharField()
    segments = TemplateSegmentSerializer(many=True)
    project_id = serializers.UUIDField(source="project.id", allow_null=True)
    appointment_id = serializers.UUIDField(source="appointment.id", allow_null=True)
    project_choices = TemplateProjectChoiceSerializer(many=True)
    appointment_choices = TemplateAppointmentChoiceSerializer(many=True)
