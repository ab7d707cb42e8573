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
            name="ContactImport",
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
                ("file_name", models.CharField(blank=True, max_length=255)),
                (
                    "format",
                    models.CharField(choices=[("csv", "Csv"), ("vcard", "Vcard")], max_length=10),
                ),
                ("columns", models.JSONField()),
                (
                    "default_type",
                    models.CharField(
                        choices=[("lead", "Lead"), ("client", "Client")],
                        default="lead",
                        max_length=10,
                    ),
                ),
                (
                    "date_order",
                    models.CharField(
                        blank=True,
                        choices=[("day_first", "Day First"), ("month_first", "Month First")],
                        max_length=20,
                    ),
                ),
                (
                    "decimal_separator",
                    models.CharField(
                        blank=True, choices=[("point", "Point"), ("comma", "Comma")], max_length=10
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("preview", "Preview"),
                            ("running", "Running"),
                            ("completed", "Completed"),
                            ("failed", "Failed"),
                        ],
                        default="preview",
                        max_length=10,
                    ),
                ),
                (
                    "error_code",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("access_lost", "Access Lost"),
                            ("processing_failed", "Processing Failed"),
                        ],
                        max_length=20,
                    ),
                ),
                ("row_count", models.PositiveIntegerField()),
                ("created_count", models.PositiveIntegerField(default=0)),
                ("matched_count", models.PositiveIntegerField(default=0)),
                ("refused_count", models.PositiveIntegerField(default=0)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                (
                    "created_by",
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
        ),
        migrations.CreateModel(
            name="PendingBatch",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("rows", models.JSONField()),
                (
                    "contact_import",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="batches",
                        to="contact_files.contactimport",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="RefusedRow",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("row_number", models.PositiveIntegerField()),
                ("name", models.CharField(blank=True, max_length=100)),
                (
                    "reason",
                    models.CharField(
                        choices=[
                            ("name_required", "Name Required"),
                            ("address_required", "Address Required"),
                            ("invalid_email", "Invalid Email"),
                            ("invalid_phone", "Invalid Phone"),
                            ("invalid_type", "Invalid Type"),
                            ("invalid_number", "Invalid Number"),
                            ("ambiguous_number", "Ambiguous Number"),
                            ("invalid_date", "Invalid Date"),
                            ("ambiguous_date", "Ambiguous Date"),
                            ("unknown_option", "Unknown Option"),
                            ("too_long", "Too Long"),
                            ("too_many_tags", "Too Many Tags"),
                            ("extra_cells", "Extra Cells"),
                        ],
                        max_length=20,
                    ),
                ),
                ("header", models.CharField(blank=True, max_length=100)),
                ("value", models.CharField(blank=True, max_length=100)),
                (
                    "contact_import",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="refused_rows",
                        to="contact_files.contactimport",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="contactimport",
            index=models.Index(
                fields=["status", "updated_at"], name="contact_fil_status_0b31e2_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="refusedrow",
            constraint=models.UniqueConstraint(
                fields=("contact_import", "row_number"), name="unique_refused_row"
            ),
        ),
    ]
