import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import slatebook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("workspaces", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="MediaAsset",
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
                ("key", models.CharField(blank=True, max_length=200)),
                ("playback_key", models.CharField(blank=True, max_length=200)),
                ("poster_key", models.CharField(blank=True, max_length=200)),
                (
                    "mime",
                    models.CharField(
                        choices=[("video/mp4", "Mp4"), ("video/quicktime", "Mov")], max_length=20
                    ),
                ),
                ("size_bytes", models.BigIntegerField()),
                ("duration_sec", models.FloatField(null=True)),
                ("width", models.IntegerField(null=True)),
                ("height", models.IntegerField(null=True)),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("uploading", "Uploading"),
                            ("ready", "Ready"),
                            ("failed", "Failed"),
                        ],
                        default="uploading",
                        max_length=10,
                    ),
                ),
                (
                    "error_code",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("cancelled", "Cancelled"),
                            ("upload_failed", "Upload Failed"),
                            ("upload_incomplete", "Upload Incomplete"),
                            ("file_too_large", "File Too Large"),
                            ("unsupported_type", "Unsupported Type"),
                            ("unreadable_video", "Unreadable Video"),
                            ("processing_failed", "Processing Failed"),
                        ],
                        max_length=20,
                    ),
                ),
                ("uploaded_at", models.DateTimeField(null=True)),
                ("lease_expires_at", models.DateTimeField(null=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "uploaded_by",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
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
                        fields=["status", "uploaded_at"], name="media_media_status_021551_idx"
                    )
                ],
            },
        ),
    ]
