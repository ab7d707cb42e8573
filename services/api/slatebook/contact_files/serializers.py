from typing import Any

from rest_framework import serializers

from slatebook.contact_files.models import ColumnTarget, ContactImport, RefusedRow
from slatebook.contact_files.tables import MAX_COLUMN_COUNT
from slatebook.contacts.models import CustomField
from slatebook.core.errors import raise_field_error
from slatebook.workspaces.fields import AccessibleRelatedField


class ImportUploadQuerySerializer(serializers.Serializer[Any]):
    file_name = serializers.CharField(max_length=255, required=False, allow_blank=True)


class ImportFileErrorDetailsSerializer(serializers.Serializer[Any]):
    line_number = serializers.IntegerField(allow_null=True)


class ImportFileErrorSerializer(serializers.Serializer[Any]):
    code = serializers.ChoiceField(
        ["empty_file", "unsupported_file", "unreadable_file", "too_many_columns"]
    )
    message = serializers.CharField()
    details = ImportFileErrorDetailsSerializer()


class ImportColumnSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField()
    header = serializers.CharField(help_text="Blank if the file has no header row.")
    samples = serializers.ListField(child=serializers.CharField())
    target = serializers.ChoiceField(ColumnTarget.choices)
    custom_field_id = serializers.UUIDField(allow_null=True)


class ContactImportSerializer(serializers.ModelSerializer[ContactImport]):
    columns = ImportColumnSerializer(many=True)
    processed_count = serializers.IntegerField()

    class Meta:
        model = ContactImport
        fields = [
            "id",
            "file_name",
            "format",
            "status",
            "error_code",
            "columns",
            "default_type",
            "date_order",
            "decimal_separator",
            "row_count",
            "processed_count",
            "created_count",
            "matched_count",
            "refused_count",
            "created_at",
        ]


class ColumnMappingSerializer(serializers.Serializer[Any]):
    index = serializers.IntegerField(min_value=0, max_value=MAX_COLUMN_COUNT - 1)
    target = serializers.ChoiceField(ColumnTarget.choices)
    custom_field_id = AccessibleRelatedField(
        source="custom_field", queryset=CustomField.objects.all(), required=False, allow_null=True
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["target"] == ColumnTarget.CUSTOM_FIELD and not attrs.get("custom_field"):
            raise_field_error(
                "custom_field_id", code="required", message="target=custom_field needs an ID."
            )
        return attrs


class ImportStartSerializer(serializers.ModelSerializer[ContactImport]):
    columns = ColumnMappingSerializer(many=True, max_length=MAX_COLUMN_COUNT, required=False)  # type: ignore[call-arg]

    class Meta:
        model = ContactImport
        fields = ["columns", "default_type", "date_order", "decimal_separator"]


class RefusedRowSerializer(serializers.ModelSerializer[RefusedRow]):
    class Meta:
        model = RefusedRow
        fields = ["row_number", "name", "reason", "header", "value"]
