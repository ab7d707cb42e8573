from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import CustomField
from slatebook.contacts.services import deduplicate_labels
from slatebook.workspaces.fields import AccessibleRelatedField

MAX_OPTION_COUNT = 100
MAX_OPTION_LENGTH = 100


class CustomFieldSerializer(serializers.ModelSerializer[CustomField]):
    workspace_id = serializers.UUIDField(read_only=True)
    options = serializers.ListField(
        child=serializers.CharField(max_length=MAX_OPTION_LENGTH),
        max_length=MAX_OPTION_COUNT,
        required=False,
    )

    class Meta:
        model = CustomField
        fields = ["id", "workspace_id", "label", "kind", "options", "required", "position"]

    def validate_options(self, options: list[str]) -> list[str]:
        if deduplicate_labels(options) != options:
            raise serializers.ValidationError("Options must differ, ignoring case.", code="unique")
        return options


class RenamedOptionSerializer(serializers.Serializer[Any]):
    old_name = serializers.CharField(max_length=MAX_OPTION_LENGTH)
    new_name = serializers.CharField(max_length=MAX_OPTION_LENGTH)

    def validate(self, attrs: dict[str, str]) -> dict[str, str]:
        # PATCH makes nested fields optional as well.
        if len(attrs) != len(self.fields):
            raise serializers.ValidationError("oldName and newName are required.", code="required")
        return attrs


class CustomFieldUpdateSerializer(CustomFieldSerializer):
    renamed_options = serializers.ListField(
        child=RenamedOptionSerializer(), max_length=MAX_OPTION_COUNT, required=False
    )

    class Meta(CustomFieldSerializer.Meta):
        fields = [*CustomFieldSerializer.Meta.fields, "renamed_options"]


class CustomFieldOrderSerializer(serializers.Serializer[Any]):
    field_ids = AccessibleRelatedField(
        source="ordered_fields", queryset=CustomField.objects.all(), many=True
    )


class OptionUsageSerializer(serializers.Serializer[Any]):
    name = serializers.CharField()
    contact_count = serializers.IntegerField()


class CustomFieldUsageSerializer(serializers.Serializer[Any]):
    contact_count = serializers.IntegerField()
    options = OptionUsageSerializer(many=True)
