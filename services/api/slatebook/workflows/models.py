from typing import Self

from django.db import models

from slatebook.contacts.models import Contact, match_visible_contact
from slatebook.scheduling.models import Appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, WorkspaceModel


class StepType(models.TextChoices):
    DELAY = "delay"
    SEND_TEMPLATE = "send_template"
    ADD_TAG = "add_tag"
    ASSIGN_OWNER = "assign_owner"
    NOTIFY_MEMBER = "notify_member"


class StepProblem(models.TextChoices):
    """Why a saved step would fail for every contact."""

    TEMPLATE_DELETED = "template_deleted"
    TEMPLATE_NOT_APPROVED = "template_not_approved"
    MEMBER_REMOVED = "member_removed"


class WorkflowQuerySet(models.QuerySet["Workflow"]):
    def filter_by_access(self, member: Member) -> Self:
        if not (member.has_access(Access.CONTACTS) or member.has_access(Access.SETTINGS)):
            return self.none()
        return self.filter(workspace_id=member.workspace_id)


class Workflow(WorkspaceModel):
    class Trigger(models.TextChoices):
        MANUAL = "manual"
        CALL_LOGGED = "call_logged"
        FORM_SUBMITTED = "form_submitted"
        APPOINTMENT_BOOKED = "appointment_booked"

    name = models.CharField(max_length=100)
    trigger = models.CharField(max_length=20, choices=Trigger, default=Trigger.MANUAL)
    # Objects with a `type` and that type's parameters; see step_serializers.py.
    steps = models.JSONField(default=list)
    stop_on_reply = models.BooleanField(default=False)
    updated_at = models.DateTimeField(auto_now=True)

    objects = WorkflowQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["workspace", "name", "id"])]


class WorkflowRunQuerySet(models.QuerySet["WorkflowRun"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(
            match_visible_contact(member, prefix="contact__"), workspace_id=member.workspace_id
        )

    def filter_running(self) -> Self:
        return self.filter(status=WorkflowRun.Status.RUNNING)


class WorkflowRun(WorkspaceModel):
    class Status(models.TextChoices):
        RUNNING = "running"
        COMPLETED = "completed"
        FAILED = "failed"
        STOPPED = "stopped"

    class StopReason(models.TextChoices):
        STOPPED_BY_MEMBER = "stopped_by_member"
        CONTACT_REPLIED = "contact_replied"
        CONTACT_DELETED = "contact_deleted"
        WORKFLOW_DELETED = "workflow_deleted"
        APPOINTMENT_CANCELLED = "appointment_cancelled"

    class ErrorCode(models.TextChoices):
        TEMPLATE_DELETED = "template_deleted"
        TEMPLATE_NOT_APPROVED = "template_not_approved"
        TEMPLATE_VARIABLE_MISSING = "template_variable_missing"
        CHANNEL_UNAVAILABLE = "channel_unavailable"
        SMS_NOT_CONFIGURED = "sms_not_configured"
        MEMBER_REMOVED = "member_removed"
        MEMBER_LACKS_ACCESS = "member_lacks_access"
        TAG_LIMIT_REACHED = "tag_limit_reached"
        INTERNAL_ERROR = "internal_error"

    workflow = models.ForeignKey(Workflow, models.SET_NULL, null=True, related_name="runs")
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="workflow_runs")
    # The appointment whose booking started the run.
    appointment = models.ForeignKey(Appointment, models.SET_NULL, null=True, related_name="+")
    started_by = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")

    # Copied from the workflow at the start, so an edit does not change a run in progress.
    workflow_name = models.CharField(max_length=100)
    trigger = models.CharField(max_length=20, choices=Workflow.Trigger)
    steps = models.JSONField()
    stop_on_reply = models.BooleanField()

    status = models.CharField(max_length=10, choices=Status, default=Status.RUNNING)
    # The step that is waiting, that failed, or at which the run stopped. Earlier steps are done.
    current_step_index = models.PositiveSmallIntegerField(default=0)
    # When the current step is due: for a delay, its end. Null unless the run is running.
    due_at = models.DateTimeField(null=True, db_index=True)
    # The appointment's ID, else the contact's, while running; then null. MySQL has no partial
    # unique index, so this column is what refuses a second concurrent run.
    running_key = models.UUIDField(null=True)
    finished_at = models.DateTimeField(null=True)
    stop_reason = models.CharField(max_length=30, choices=StopReason, blank=True)
    error_code = models.CharField(max_length=40, choices=ErrorCode, blank=True)
    missing_variables = models.JSONField(default=list)

    objects = WorkflowRunQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["contact", "created_at", "id"]),
            models.Index(fields=["workflow", "status"]),
        ]
        constraints = [
            models.UniqueConstraint(fields=["workflow", "running_key"], name="unique_running_run")
        ]

    @property
    def can_retry(self) -> bool:
        return self.status == WorkflowRun.Status.FAILED and self.workflow_id is not None
