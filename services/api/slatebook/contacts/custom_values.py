"""Validates the values of custom fields, for the editor and for imports."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.contacts.models import CustomField
from slatebook.media.models import MediaAsset
from slatebook.workspaces.fields import AccessibleRelatedField
from slatebook.workspaces.models import Member

MAX_CUSTOM_FIELD_COUNT = 50
MAX_TEXT_LENGTH = 2000
MAX_NUMBER_MAGNITUDE = 10**15

CustomValue = str | int | float


class NumberValueField(serializers.Field[Any, Any, Any, Any]):
    def to_internal_value(self, data: Any) -> int | float:
        # The comparison is also false for NaN.
        if type(data) not in (int, float) or not abs(data) <= MAX_NUMBER_MAGNITUDE:
            raise serializers.ValidationError(
                f"Expected a number of magnitude {MAX_NUMBER_MAGNITUDE} or less.", code="invalid"
            )
        return int(data) if data == int(data) else float(data)


def validate_custom_value(field: CustomField, value: Any, *, member: Member) -> CustomValue | None:
    """Return `value` as it is stored, or None if it is empty. Raises `ValidationError`."""
    if value is None or (isinstance(value, str) and not value.strip()):
        return None
    match field.kind:
        case CustomField.Kind.NUMBER:
            return NumberValueField().to_internal_value(value)
        case CustomField.Kind.DATE:
            return str(serializers.DateField().run_validation(value))
        case CustomField.Kind.SELECT:
            return str(serializers.ChoiceField(field.options).run_validation(value))
        case CustomField.Kind.VIDEO:
            return validate_video_value(value, member=member)
        case _:
            return str(serializers.CharField(max_length=MAX_TEXT_LENGTH).run_validation(value))


def validate_video_value(value: Any, *, member: Member) -> str:
    asset_field = AccessibleRelatedField(queryset=MediaAsset.objects.all())
    asset_field.bind("asset", serializers.Serializer(context={"member": member}))
    asset = asset_field.run_validation(value)
    if not (asset.status == MediaAsset.Status.READY or asset.is_processing):
        raise serializers.ValidationError(
            f"Media asset {asset.id} has status {asset.status}.", code="media_not_ready"
        )
    return str(asset.id)


def validate_required_values(values: dict[str, Any], *, member: Member, is_partial: bool) -> None:
    """A new contact needs every required value; an update cannot clear one."""
    if is_partial and None not in values.values():
        return
    required_fields = CustomField.objects.filter_by_access(member).filter(required=True)
    missing_ids = [
        field_id
        for field_id in (str(field.id) for field in required_fields)
        if values.get(field_id) is None and (field_id in values or not is_partial)
    ]
    if missing_ids:
        errors = {field_id: ["This custom field is required."] for field_id in missing_ids}
        raise serializers.ValidationError({"custom_values": errors}, code="required")


@extend_schema_field(
    {
        "type": "object",
        "maxProperties": MAX_CUSTOM_FIELD_COUNT,
        "additionalProperties": {
            "type": ["string", "number", "null"],
            "maxLength": MAX_TEXT_LENGTH,
            "minimum": -MAX_NUMBER_MAGNITUDE,
            "maximum": MAX_NUMBER_MAGNITUDE,
        },
    }
)
class CustomValuesField(serializers.Field[Any, Any, Any, Any]):
    """Values keyed by custom field ID. In a request, null or blank text clears a value."""

    def to_representation(self, value: Any) -> Any:
        return value

    def to_internal_value(self, data: Any) -> dict[str, CustomValue | None]:
        if not isinstance(data, dict) or len(data) > MAX_CUSTOM_FIELD_COUNT:
            raise serializers.ValidationError(
                f"Expected an object with at most {MAX_CUSTOM_FIELD_COUNT} keys.", code="invalid"
            )
        member = self.context["member"]
        fields = {str(field.id): field for field in CustomField.objects.filter_by_access(member)}
        values, errors = {}, {}
        for field_id, value in data.items():
            try:
                if field_id not in fields:
                    raise serializers.ValidationError("Unknown custom field.", "does_not_exist")
                values[field_id] = validate_custom_value(fields[field_id], value, member=member)
            except serializers.ValidationError as error:
                errors[field_id] = error.detail
        if errors:
            raise serializers.ValidationError(errors)
        return values
