import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import slatebook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contacts", "0001_initial"),
        ("scheduling", "0001_initial"),
        ("workspaces", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Workflow",
            fields=[
                (
                    "id",
                    slatebook.core.models.AsciiUUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("name", models.CharField(max_length=100)),
                (
                    "trigger",
                    models.CharField(
                        choices=[
                            ("manual", "Manual"),
                            ("call_logged", "Call Logged"),
                            ("form_submitted", "Form Submitted"),
                            ("appointment_booked", "Appointment Booked"),
                        ],
                        default="manual",
                        max_length=20,
                    ),
                ),
                ("steps", models.JSONField(default=list)),
                ("stop_on_reply", models.BooleanField(default=False)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "workspace",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.workspace",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="WorkflowRun",
            fields=[
                (
                    "id",
                    slatebook.core.models.AsciiUUIDField(
                        default=uuid.uuid4, editable=False, primary_key=True, serialize=False
                    ),
                ),
                (
                    "created_at",
                    models.DateTimeField(default=django.utils.timezone.now, editable=False),
                ),
                ("workflow_name", models.CharField(max_length=100)),
                (
                    "trigger",
                    models.CharField(
                        choices=[
                            ("manual", "Manual"),
                            ("call_logged", "Call Logged"),
                            ("form_submitted", "Form Submitted"),
                            ("appointment_booked", "Appointment Booked"),
                        ],
                        max_length=20,
                    ),
                ),
                ("steps", models.JSONField()),
                ("stop_on_reply", models.BooleanField()),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("running", "Running"),
                            ("completed", "Completed"),
                            ("failed", "Failed"),
                            ("stopped", "Stopped"),
                        ],
                        default="running",
                        max_length=10,
                    ),
                ),
                ("current_step_index", models.PositiveSmallIntegerField(default=0)),
                ("due_at", models.DateTimeField(db_index=True, null=True)),
                ("running_key", models.UUIDField(null=True)),
                ("finished_at", models.DateTimeField(null=True)),
                (
                    "stop_reason",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("stopped_by_member", "Stopped By Member"),
                            ("contact_replied", "Contact Replied"),
                            ("contact_deleted", "Contact Deleted"),
                            ("workflow_deleted", "Workflow Deleted"),
                            ("appointment_cancelled", "Appointment Cancelled"),
                        ],
                        max_length=30,
                    ),
                ),
                (
                    "error_code",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("template_deleted", "Template Deleted"),
                            ("template_not_approved", "Template Not Approved"),
                            ("template_variable_missing", "Template Variable Missing"),
                            ("channel_unavailable", "Channel Unavailable"),
                            ("sms_not_configured", "Sms Not Configured"),
                            ("member_removed", "Member Removed"),
                            ("member_lacks_access", "Member Lacks Access"),
                            ("tag_limit_reached", "Tag Limit Reached"),
                            ("internal_error", "Internal Error"),
                        ],
                        max_length=40,
                    ),
                ),
                ("missing_variables", models.JSONField(default=list)),
                (
                    "appointment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="scheduling.appointment",
                    ),
                ),
                (
                    "contact",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="workflow_runs",
                        to="contacts.contact",
                    ),
                ),
                (
                    "started_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="workspaces.member",
                    ),
                ),
                (
                    "workflow",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="runs",
                        to="workflows.workflow",
                    ),
                ),
                (
                    "workspace",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.workspace",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="workflow",
            index=models.Index(
                fields=["workspace", "name", "id"], name="workflows_w_workspa_5e7421_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="workflowrun",
            index=models.Index(
                fields=["contact", "created_at", "id"], name="workflows_w_contact_558804_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="workflowrun",
            index=models.Index(
                fields=["workflow", "status"], name="workflows_w_workflo_92e6ff_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="workflowrun",
            constraint=models.UniqueConstraint(
                fields=("workflow", "running_key"), name="unique_running_run"
            ),
        ),
    ]
