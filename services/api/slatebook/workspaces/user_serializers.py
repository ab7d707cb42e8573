"""A user's account, across workspaces."""

from typing import Any

from rest_framework import serializers

from slatebook.workspaces.fields import PermissionListField, TimezoneField
from slatebook.workspaces.membership import MAX_MEMBERSHIP_COUNT
from slatebook.workspaces.models import Member
from slatebook.workspaces.serializers import MembershipSerializer


class InvitationSerializer(serializers.ModelSerializer[Member]):
    workspace_id = serializers.UUIDField()
    workspace_name = serializers.CharField(source="workspace.name")
    permissions = PermissionListField()
    expires_at = serializers.DateTimeField(source="invitation_expires_at")

    class Meta:
        model = Member
        fields = [
            "id",
            "workspace_id",
            "workspace_name",
            "inviter_name",
            "role",
            "permissions",
            "expires_at",
        ]


class AcceptInvitationSerializer(serializers.Serializer[Any]):
    timezone = TimezoneField(required=False)


class MeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField(read_only=True)
    email = serializers.EmailField(read_only=True)
    name = serializers.CharField(max_length=100)
    memberships = MembershipSerializer(many=True, read_only=True)
    invitations = InvitationSerializer(many=True, read_only=True)


class DeletedWorkspaceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    other_member_count = serializers.IntegerField()
    contact_count = serializers.IntegerField()
    project_count = serializers.IntegerField()


class LeftWorkspaceSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    successor_name = serializers.CharField()


class AccountDeletionPreviewSerializer(serializers.Serializer[Any]):
    deleted_workspaces = DeletedWorkspaceSerializer(many=True)
    left_workspaces = LeftWorkspaceSerializer(many=True)


class DeleteAccountSerializer(serializers.Serializer[Any]):
    confirmed_workspace_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=MAX_MEMBERSHIP_COUNT, default=list
    )
