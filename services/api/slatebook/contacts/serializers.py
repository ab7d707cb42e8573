from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.contacts.custom_values import CustomValuesField, validate_required_values
from slatebook.contacts.models import MAX_TAG_COUNT, MAX_TAG_LENGTH, Activity, Contact, ContactVideo
from slatebook.core.phone_numbers import normalize_phone
from slatebook.core.serializers import LowercaseEmailField, SearchField
from slatebook.media.serializers import MediaAssetSerializer
from slatebook.workspaces.fields import ActiveMemberField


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
    custom_values = CustomValuesField(required=False)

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
            "custom_values",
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

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_required_values(
            attrs.get("custom_values", {}), member=self.context["member"], is_partial=self.partial
        )
        return attrs


class ContactVideoSerializer(serializers.ModelSerializer[ContactVideo]):
    field_id = serializers.UUIDField()
    asset = MediaAssetSerializer()

    class Meta:
        model = ContactVideo
        fields = ["field_id", "asset"]


class ContactDetailSerializer(ContactSerializer):
    owner_name = serializers.CharField(source="owner.name", read_only=True, allow_null=True)
    videos = serializers.SerializerMethodField()

    class Meta(ContactSerializer.Meta):
        fields = [*ContactSerializer.Meta.fields, "owner_name", "videos"]

    @extend_schema_field(ContactVideoSerializer(many=True))
    def get_videos(self, contact: Contact) -> Any:
        videos = list(contact.videos.select_related("asset")) if contact.custom_values else []
        return ContactVideoSerializer(videos, many=True).data


class ContactQuerySerializer(serializers.Serializer[Any]):
    search = SearchField()
    type = serializers.ChoiceField(Contact.Type.choices, required=False)
    tag = serializers.CharField(max_length=MAX_TAG_LENGTH, required=False)
    owner_id = serializers.UUIDField(required=False)
    new_lead_days = serializers.ChoiceField([7, 30], required=False)


class TagQuerySerializer(serializers.Serializer[Any]):
    search = SearchField()


class TagSuggestionsSerializer(serializers.Serializer[Any]):
    tags = serializers.ListField(child=serializers.CharField())


class DuplicateQuerySerializer(serializers.Serializer[Any]):
    """Takes the editor's text as typed: an incomplete address matches nothing."""

    email = serializers.CharField(max_length=254, default="", allow_blank=True)
    phone = serializers.CharField(max_length=40, default="", allow_blank=True)
    exclude_id = serializers.UUIDField(required=False)


class DuplicateContactSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    full_name = serializers.CharField()
    matched_field = serializers.ChoiceField(["email", "phone"])


class DuplicateContactsSerializer(serializers.Serializer[Any]):
    duplicates = DuplicateContactSerializer(many=True)


class DeletionSummarySerializer(serializers.Serializer[Any]):
    """A value is null if the member lacks the permission for those records."""

    project_count = serializers.IntegerField(allow_null=True)
    opportunity_count = serializers.IntegerField(allow_null=True)
    future_appointment_count = serializers.IntegerField(allow_null=True)
    has_conversation = serializers.BooleanField(allow_null=True)
    running_workflow_count = serializers.IntegerField()


class UnrestoredAppointmentSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    service_name = serializers.CharField()
    start_utc = serializers.DateTimeField()


class ContactRestorationSerializer(serializers.Serializer[Any]):
    contact = ContactDetailSerializer()
    unrestored_appointments = UnrestoredAppointmentSerializer(many=True)


class ActivitySerializer(serializers.ModelSerializer[Activity]):
    contact_id = serializers.UUIDField()
    actor_id = serializers.UUIDField(allow_null=True)
    actor_name = serializers.CharField(source="actor.name", read_only=True, allow_null=True)

    class Meta:
        model = Activity
        fields = [
            "id",
            "contact_id",
            "kind",
            "actor_id",
            "actor_name",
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
