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
            name="NotificationPreferences",
            fields=[
                (
                    "member",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="workspaces.member",
                    ),
                ),
                ("new_lead_in_app", models.BooleanField(default=True)),
                ("new_lead_email", models.BooleanField(default=True)),
                ("new_message_in_app", models.BooleanField(default=True)),
                ("new_message_email", models.BooleanField(default=True)),
                ("booking_in_app", models.BooleanField(default=True)),
                ("booking_email", models.BooleanField(default=True)),
            ],
        ),
        migrations.CreateModel(
            name="Notification",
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
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("new_lead", "New Lead"),
                            ("form_submission", "Form Submission"),
                            ("new_message", "New Message"),
                            ("booking", "Booking"),
                            ("workflow", "Workflow"),
                        ],
                        max_length=20,
                    ),
                ),
                ("conversation_id", models.UUIDField(null=True)),
                ("subject_name", models.CharField(blank=True, max_length=100)),
                ("body", models.CharField(blank=True, max_length=500)),
                ("event_count", models.PositiveIntegerField(default=1)),
                ("is_in_app", models.BooleanField()),
                ("read_at", models.DateTimeField(null=True)),
                ("email_due_at", models.DateTimeField(db_index=True, null=True)),
                ("emailed_at", models.DateTimeField(null=True)),
                (
                    "appointment",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="scheduling.appointment",
                    ),
                ),
                (
                    "contact",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="contacts.contact",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.member",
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
            options={
                "indexes": [
                    models.Index(
                        fields=["member", "is_in_app", "created_at", "id"],
                        name="notificatio_member__4e2849_idx",
                    ),
                    models.Index(
                        fields=["member", "read_at"], name="notificatio_member__206072_idx"
                    ),
                    models.Index(
                        fields=["member", "emailed_at"], name="notificatio_member__769632_idx"
                    ),
                    models.Index(fields=["created_at"], name="notificatio_created_46ad24_idx"),
                ],
            },
        ),
    ]
