from typing import Any

from rest_framework import serializers

from slatebook.contacts.models import Contact
from slatebook.core.serializers import MoneyMinorField
from slatebook.projects.models import Project
from slatebook.workspaces.fields import AccessibleRelatedField, ActiveMemberField


class ProjectSerializer(serializers.ModelSerializer[Project]):
    workspace_id = serializers.UUIDField(read_only=True)
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())
    contact_name = serializers.CharField(source="contact.full_name", read_only=True)
    value_minor = MoneyMinorField(required=False)
    assignee_ids = ActiveMemberField(source="assignees", many=True, required=False)

    class Meta:
        model = Project
        fields = [
            "id",
            "workspace_id",
            "contact_id",
            "contact_name",
            "title",
            "type",
            "status",
            "shoot_date",
            "due_date",
            "value_minor",
            "assignee_ids",
            "notes",
            "created_at",
            "updated_at",
        ]


class ProjectQuerySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Project.Status.choices, required=False)
    contact_id = serializers.UUIDField(required=False)


class ProjectMoveSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Project.Status.choices)
    after_id = AccessibleRelatedField(
        source="after", queryset=Project.objects.all(), required=False, allow_null=True
    )
