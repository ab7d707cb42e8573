import datetime
import uuid

import django.db.models.deletion
import django.db.models.functions.comparison
import django.utils.timezone
from django.db import migrations, models

import slatebook.core.models
import slatebook.projects.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contacts", "0001_initial"),
        ("workspaces", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="BoardLock",
            fields=[
                (
                    "workspace",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        primary_key=True,
                        related_name="+",
                        serialize=False,
                        to="workspaces.workspace",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="Project",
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
                ("title", models.CharField(max_length=200)),
                (
                    "type",
                    models.CharField(
                        choices=[
                            ("wedding", "Wedding"),
                            ("corporate", "Corporate"),
                            ("event", "Event"),
                            ("commercial", "Commercial"),
                            ("other", "Other"),
                        ],
                        default="other",
                        max_length=20,
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        choices=[
                            ("inquiry", "Inquiry"),
                            ("booked", "Booked"),
                            ("pre_production", "Pre Production"),
                            ("shooting", "Shooting"),
                            ("editing", "Editing"),
                            ("delivered", "Delivered"),
                            ("archived", "Archived"),
                        ],
                        default="inquiry",
                        max_length=20,
                    ),
                ),
                (
                    "position",
                    slatebook.projects.models.AsciiField(
                        db_collation="ascii_bin", editable=False, max_length=800
                    ),
                ),
                ("shoot_date", models.DateField(null=True)),
                ("due_date", models.DateField(null=True)),
                (
                    "shoot_date_sort_key",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.comparison.Coalesce(
                            "shoot_date", models.Value(datetime.date(9999, 12, 31))
                        ),
                        output_field=models.DateField(),
                    ),
                ),
                (
                    "due_date_sort_key",
                    models.GeneratedField(
                        db_persist=True,
                        expression=django.db.models.functions.comparison.Coalesce(
                            "due_date", models.Value(datetime.date(9999, 12, 31))
                        ),
                        output_field=models.DateField(),
                    ),
                ),
                (
                    "open_due_date",
                    models.GeneratedField(
                        db_persist=True,
                        expression=models.Case(
                            models.When(
                                models.Q(("status__in", ["delivered", "archived"]), _negated=True),
                                then="due_date",
                            )
                        ),
                        output_field=models.DateField(),
                    ),
                ),
                ("value_minor", models.BigIntegerField(default=0)),
                ("notes", models.TextField(blank=True, max_length=10000)),
                ("deliverable_count", models.PositiveSmallIntegerField(default=0, editable=False)),
                (
                    "done_deliverable_count",
                    models.PositiveSmallIntegerField(default=0, editable=False),
                ),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("assignees", models.ManyToManyField(related_name="+", to="workspaces.member")),
                (
                    "contact",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="projects",
                        to="contacts.contact",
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
            name="Deliverable",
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
                ("text", models.CharField(max_length=200)),
                ("done", models.BooleanField(default=False)),
                ("order", models.PositiveIntegerField()),
                (
                    "project",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="deliverables",
                        to="projects.project",
                    ),
                ),
            ],
            options={
                "ordering": ["order"],
            },
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "status", "position", "id"],
                name="projects_pr_workspa_8f0bba_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "position", "id"], name="projects_pr_workspa_6487fa_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "shoot_date_sort_key", "id"],
                name="projects_pr_workspa_b76300_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "due_date_sort_key", "id"],
                name="projects_pr_workspa_b48d17_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "open_due_date", "id", "contact"],
                name="projects_pr_workspa_2cdbda_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="project",
            index=models.Index(
                fields=["workspace", "status", "contact", "open_due_date", "value_minor"],
                name="projects_pr_workspa_33c98c_idx",
            ),
        ),
    ]
