from typing import Any

from rest_framework import serializers

from slatebook.core.serializers import LowercaseEmailField
from slatebook.scheduling.reassignment import ReassignmentClashSerializer
from slatebook.workspaces.fields import ActiveMemberField, PermissionListField
from slatebook.workspaces.models import Member


class MemberQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Member.Status.choices, required=False)


class MemberAccessSerializer(serializers.Serializer[Any]):
    role = serializers.ChoiceField(Member.Role.choices, default=Member.Role.MEMBER)
    permissions = PermissionListField(default=list)


class InviteMemberSerializer(MemberAccessSerializer):
    email = LowercaseEmailField()


class RemoveMemberSerializer(serializers.Serializer[Any]):
    successor_id = ActiveMemberField(source="successor")


class RemovalPreviewQuerySerializer(serializers.Serializer[Any]):
    successor_id = ActiveMemberField(source="successor", required=False)


class RemovalPreviewSerializer(serializers.Serializer[Any]):
    contact_count = serializers.IntegerField()
    project_count = serializers.IntegerField()
    appointment_count = serializers.IntegerField()
    clashes = ReassignmentClashSerializer(many=True)
