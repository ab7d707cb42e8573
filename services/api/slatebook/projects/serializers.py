from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from slatebook.contacts.models import Activity, Contact
from slatebook.core.pagination import MAX_PAGE_SIZE
from slatebook.core.serializers import MoneyMinorField, SearchField
from slatebook.projects.board import SORT_FIELDS_BY_ORDERING
from slatebook.projects.models import (
    MAX_DELIVERABLE_COUNT,
    MAX_DELIVERABLE_LENGTH,
    Deliverable,
    Project,
    compute_days_overdue,
)
from slatebook.workspaces.fields import AccessibleRelatedField, ActiveMemberField

MAX_STATUS_HISTORY_LENGTH = 50
EDITABLE_FIELDS = [
    "contact_id",
    "title",
    "type",
    "status",
    "shoot_date",
    "due_date",
    "value_minor",
    "assignee_ids",
]


class DeliverableSerializer(serializers.ModelSerializer[Deliverable]):
    class Meta:
        model = Deliverable
        fields = ["id", "text", "done"]


class ProjectAssigneeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    name = serializers.CharField()


class ProjectStatusChangeSerializer(serializers.Serializer[Any]):
    id = serializers.UUIDField()
    from_status = serializers.ChoiceField(Project.Status.choices, source="from_value")
    to_status = serializers.ChoiceField(Project.Status.choices, source="to_value")
    actor_name = serializers.CharField(source="actor.name", allow_null=True)
    created_at = serializers.DateTimeField()


class ProjectCardSerializer(serializers.ModelSerializer[Project]):
    """A project as the board and lists show it."""

    contact_id = serializers.UUIDField()
    contact_name = serializers.CharField(source="contact.full_name")
    assignee_ids = serializers.PrimaryKeyRelatedField[Any](
        source="assignees", many=True, read_only=True, pk_field=serializers.UUIDField()
    )
    assignees = ProjectAssigneeSerializer(many=True)
    days_overdue = serializers.SerializerMethodField(help_text="0 unless the project is overdue.")

    class Meta:
        model = Project
        fields = [
            "id",
            *EDITABLE_FIELDS,
            "contact_name",
            "assignees",
            "days_overdue",
            "deliverable_count",
            "done_deliverable_count",
        ]

    def get_days_overdue(self, project: Project) -> int:
        today = self.context["member"].workspace.get_today()
        return compute_days_overdue(project.due_date, status=project.status, today=today)


class ProjectClientSerializer(serializers.Serializer[Any]):
    phone = serializers.CharField()
    email = serializers.CharField()
    company = serializers.CharField()


class ProjectSerializer(ProjectCardSerializer):
    """A project as its details screen shows it."""

    workspace_id = serializers.UUIDField()
    visible_contact = serializers.SerializerMethodField(
        help_text="Null when the member may see only the client's name."
    )
    deliverables = DeliverableSerializer(many=True)
    status_history = serializers.SerializerMethodField(help_text="Newest first.")

    class Meta:
        model = Project
        fields = [
            *ProjectCardSerializer.Meta.fields,
            "workspace_id",
            "visible_contact",
            "deliverables",
            "notes",
            "status_history",
            "created_at",
            "updated_at",
        ]

    @extend_schema_field(ProjectClientSerializer(allow_null=True))
    def get_visible_contact(self, project: Project) -> Any:
        contacts = Contact.objects.filter_by_access(self.context["member"])
        return contacts.filter(id=project.contact_id).values("phone", "email", "company").first()

    @extend_schema_field(ProjectStatusChangeSerializer(many=True))
    def get_status_history(self, project: Project) -> Any:
        changes = Activity.objects.filter(subject_id=project.id, kind=Activity.Kind.STATUS_CHANGE)
        latest = changes.select_related("actor").order_by("-created_at")[:MAX_STATUS_HISTORY_LENGTH]
        return ProjectStatusChangeSerializer(latest, many=True).data


class ProjectUpdateSerializer(serializers.ModelSerializer[Project]):
    contact_id = AccessibleRelatedField(source="contact", queryset=Contact.objects.all())
    value_minor = MoneyMinorField(required=False)
    assignee_ids = ActiveMemberField(source="assignees", many=True, required=False)

    class Meta:
        model = Project
        fields = [*EDITABLE_FIELDS, "notes"]


class ProjectCreateSerializer(ProjectUpdateSerializer):
    deliverables = serializers.ListField(
        child=DeliverableSerializer(), max_length=MAX_DELIVERABLE_COUNT, required=False
    )

    class Meta:
        model = Project
        fields = [*ProjectUpdateSerializer.Meta.fields, "deliverables"]


class ProjectMoveSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Project.Status.choices)
    after_id = AccessibleRelatedField(
        source="after", queryset=Project.objects.all(), required=False, allow_null=True
    )


class DeliverableAddSerializer(serializers.Serializer[Any]):
    texts = serializers.ListField(
        child=serializers.CharField(max_length=MAX_DELIVERABLE_LENGTH),
        min_length=1,
        max_length=MAX_DELIVERABLE_COUNT,
    )


class DeliverableMoveSerializer(serializers.Serializer[Any]):
    after_id = serializers.UUIDField(required=False, allow_null=True)


class ProjectFilterSerializer(serializers.Serializer[Any]):
    search = SearchField()
    assignee_id = serializers.UUIDField(required=False)
    contact_id = serializers.UUIDField(required=False)
    type = serializers.ChoiceField(Project.Type.choices, required=False)
    overdue = serializers.BooleanField(required=False)


class ProjectQuerySerializer(ProjectFilterSerializer):
    status = serializers.ChoiceField(Project.Status.choices, required=False)
    open_only = serializers.BooleanField(
        required=False, help_text="Leave out delivered and archived projects."
    )
    ordering = serializers.ChoiceField(list(SORT_FIELDS_BY_ORDERING), required=False)


class BoardQuerySerializer(ProjectFilterSerializer):
    limit = serializers.IntegerField(min_value=1, max_value=MAX_PAGE_SIZE, required=False)


class BoardColumnSerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(Project.Status.choices)
    count = serializers.IntegerField()
    total_value_minor = serializers.IntegerField()
    results = ProjectCardSerializer(many=True)
    next_cursor = serializers.CharField(allow_null=True)


class BoardSerializer(serializers.Serializer[Any]):
    columns = BoardColumnSerializer(many=True)
    count = serializers.IntegerField()
    total_value_minor = serializers.IntegerField()
    overdue_count = serializers.IntegerField()
