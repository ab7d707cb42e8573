from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.core.pagination import DEFAULT_PAGE_SIZE
from slatebook.core.serializers import MoneyMinorField
from slatebook.funnels.models import Funnel, Opportunity, Stage
from slatebook.funnels.services import MAX_STAGE_COUNT
from slatebook.workspaces.fields import AccessibleRelatedField, ActiveMemberField

MAX_NAME_LENGTH = 100


class OpportunityTotalsSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()
    total_minor = serializers.IntegerField()


class StageSerializer(serializers.ModelSerializer[Stage]):
    class Meta:
        model = Stage
        fields = ["id", "name", "order"]


class StageCreateSerializer(serializers.Serializer[Any]):
    funnel_id = AccessibleRelatedField(source="funnel", queryset=Funnel.objects.all())
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)


class StageDeleteQuerySerializer(serializers.Serializer[Any]):
    target_stage_id = serializers.UUIDField(required=False)


class StageOrderSerializer(serializers.Serializer[Any]):
    stage_ids = serializers.ListField(child=serializers.UUIDField(), max_length=MAX_STAGE_COUNT)


class FunnelSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="funnel.id")
    workspace_id = serializers.UUIDField(source="funnel.workspace_id")
    name = serializers.CharField(source="funnel.name")
    stages = StageSerializer(source="funnel.stages", many=True)
    form_slug = serializers.CharField(source="funnel.form_slug")
    form_url = serializers.URLField(source="funnel.get_form_url")
    default_owner_id = serializers.UUIDField(source="funnel.default_owner_id", allow_null=True)
    default_owner_name = serializers.CharField(source="funnel.default_owner.name", allow_null=True)
    open_count = serializers.IntegerField(source="open_totals.count")
    open_value_minor = serializers.IntegerField(source="open_totals.total_minor")
    form_leads_this_month = serializers.IntegerField()
    created_at = serializers.DateTimeField(source="funnel.created_at")


class FunnelUpdateSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=MAX_NAME_LENGTH)
    default_owner_id = ActiveMemberField(source="default_owner", required=False, allow_null=True)


class FunnelCreateSerializer(FunnelUpdateSerializer):
    stage_names = serializers.ListField(
        child=serializers.CharField(max_length=MAX_NAME_LENGTH),
        min_length=1,
        max_length=MAX_STAGE_COUNT,
    )


class OpportunitySerializer(serializers.ModelSerializer[Opportunity]):
    funnel_id = AccessibleRelatedField(source="funnel", queryset=Funnel.objects.all())
    funnel_name = serializers.CharField(source="funnel.name", read_only=True)
    stage_id = AccessibleRelatedField(source="stage", queryset=Stage.objects.all(), required=False)
    stage_name = serializers.CharField(source="stage.name", read_only=True)
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())
    contact_name = serializers.CharField(source="contact.full_name", read_only=True)
    contact_company = serializers.CharField(source="contact.company", read_only=True)
    contact_email = serializers.CharField(source="contact.email", read_only=True)
    contact_phone = serializers.CharField(source="contact.phone", read_only=True)
    value_minor = MoneyMinorField(required=False)

    class Meta:
        model = Opportunity
        fields = [
            "id",
            "funnel_id",
            "funnel_name",
            "stage_id",
            "stage_name",
            "contact_id",
            "contact_name",
            "contact_company",
            "contact_email",
            "contact_phone",
            "value_minor",
            "status",
            "source",
            "event_date",
            "notes",
            "stage_entered_at",
            "created_at",
            "updated_at",
        ]


class OpportunityUpdateSerializer(OpportunitySerializer):
    class Meta(OpportunitySerializer.Meta):
        fields = ["stage_id", "value_minor", "event_date", "notes"]


class OpportunityQuerySerializer(serializers.Serializer[Any]):
    funnel_id = serializers.UUIDField(required=False)
    stage_id = serializers.UUIDField(required=False)
    contact_id = serializers.UUIDField(required=False)
    status = serializers.ChoiceField(Opportunity.Status.choices, required=False)
    won_this_month = serializers.BooleanField(required=False)


class FunnelBoardQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Opportunity.Status.choices, default=Opportunity.Status.OPEN)
    limit = serializers.IntegerField(min_value=1, max_value=DEFAULT_PAGE_SIZE, required=False)


class FunnelBoardStageSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(source="stage.id")
    name = serializers.CharField(source="stage.name")
    order = serializers.IntegerField(source="stage.order")
    count = serializers.IntegerField(source="totals.count")
    total_minor = serializers.IntegerField(source="totals.total_minor")
    opportunities = OpportunitySerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class OpportunityStatusTotalsSerializer(serializers.Serializer[Any]):
    open = OpportunityTotalsSerializer()
    won = OpportunityTotalsSerializer()
    lost = OpportunityTotalsSerializer()


class FunnelBoardSerializer(serializers.Serializer[Any]):
    funnel = FunnelSerializer()
    status_totals = OpportunityStatusTotalsSerializer()
    stages = FunnelBoardStageSerializer(many=True)
