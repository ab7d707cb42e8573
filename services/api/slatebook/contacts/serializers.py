from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import Activity, Contact
from slatebook.core.phone_numbers import normalize_phone
from slatebook.core.serializers import LowercaseEmailField, SearchField
from slatebook.workspaces.fields import ActiveMemberField

MAX_TAG_COUNT = 30
MAX_TAG_LENGTH = 50


class ContactSerializer(serializers.ModelSerializer[Contact]):
    workspace_id = serializers.UUIDField(read_only=True)
    email = LowercaseEmailField(required=False, allow_blank=True)
    phone = serializers.CharField(max_length=40, required=False, allow_blank=True)
    tags = serializers.ListField(
        child=serializers.CharField(max_length=MAX_TAG_LENGTH),
        max_length=MAX_TAG_COUNT,
        required=False,
    )
    owner_id = ActiveMemberField(source="owner", required=False, allow_null=True)

    class Meta:
        model = Contact
        fields = [
            "id",
            "workspace_id",
            "first_name",
            "last_name",
            "full_name",
            "email",
            "phone",
            "company",
            "type",
            "source",
            "tags",
            "owner_id",
            "created_at",
            "updated_at",
        ]

    def validate_phone(self, text: str) -> str:
        if not text:
            return ""
        region = self.context["member"].workspace.phone_region
        phone = normalize_phone(text, region=region)
        if phone is None:
            raise serializers.ValidationError(
                f"Not a possible phone number in region {region}.", code="invalid_phone"
            )
        return phone


class ContactQuerySerializer(serializers.Serializer[Any]):
    search = SearchField()
    type = serializers.ChoiceField(Contact.Type.choices, required=False)


class ActivitySerializer(serializers.ModelSerializer[Activity]):
    contact_id = serializers.UUIDField()
    actor_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Activity
        fields = [
            "id",
            "contact_id",
            "kind",
            "actor_id",
            "body",
            "subject",
            "subject_id",
            "subject_name",
            "from_value",
            "to_value",
            "scheduled_at",
            "outcome",
            "workflow_id",
            "workflow_name",
            "created_at",
        ]
