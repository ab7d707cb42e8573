from typing import Any

from babel.numbers import get_currency_precision
from rest_framework import serializers

from slatebook.workspaces.fields import PermissionListField, TimezoneField
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.record_counts import has_stored_amounts
from slatebook.workspaces.regions import CURRENCY_CODES, PHONE_REGIONS


class WorkspaceSerializer(serializers.ModelSerializer[Workspace]):
    timezone = TimezoneField()
    phone_region = serializers.CharField(max_length=2, required=False)
    currency_digits = serializers.SerializerMethodField()

    class Meta:
        model = Workspace
        fields = [
            "id",
            "name",
            "timezone",
            "currency",
            "currency_digits",
            "phone_region",
            "created_at",
        ]

    def get_currency_digits(self, workspace: Workspace) -> int:
        return get_currency_precision(workspace.currency)

    def validate_currency(self, code: str) -> str:
        if code not in CURRENCY_CODES:
            raise serializers.ValidationError("Not an ISO 4217 code in use.", code="invalid_choice")
        return code

    def validate_phone_region(self, code: str) -> str:
        if code not in PHONE_REGIONS:
            raise serializers.ValidationError("Not an ISO 3166 region.", code="invalid_choice")
        return code


class WorkspaceSettingsSerializer(WorkspaceSerializer):
    is_currency_locked = serializers.SerializerMethodField()

    class Meta(WorkspaceSerializer.Meta):
        fields = [*WorkspaceSerializer.Meta.fields, "is_currency_locked"]

    def get_is_currency_locked(self, workspace: Workspace) -> bool:
        return has_stored_amounts(workspace)


class MemberSerializer(serializers.ModelSerializer[Member]):
    workspace_id = serializers.UUIDField(read_only=True)
    user_id = serializers.UUIDField(read_only=True, allow_null=True)
    permissions = PermissionListField()
    is_invitation_expired = serializers.BooleanField(read_only=True)

    class Meta:
        model = Member
        fields = [
            "id",
            "workspace_id",
            "user_id",
            "name",
            "email",
            "role",
            "permissions",
            "timezone",
            "status",
            "invitation_expires_at",
            "is_invitation_expired",
            "invitation_email_status",
        ]


class MembershipSerializer(MemberSerializer):
    workspace = WorkspaceSerializer()

    class Meta(MemberSerializer.Meta):
        fields = [*MemberSerializer.Meta.fields, "workspace"]


class MemberTimezoneSerializer(serializers.Serializer[Any]):
    timezone = TimezoneField()


class CurrencySerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()
    digits = serializers.IntegerField()


class PhoneRegionSerializer(serializers.Serializer[Any]):
    code = serializers.CharField()
    name = serializers.CharField()


class RegionalOptionsSerializer(serializers.Serializer[Any]):
    timezones = serializers.ListField(child=serializers.CharField())
    currencies = CurrencySerializer(many=True)
    phone_regions = PhoneRegionSerializer(many=True)
