import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import slatebook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("media", "0001_initial"),
        ("workspaces", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Contact",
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
                ("first_name", models.CharField(blank=True, max_length=100)),
                ("last_name", models.CharField(blank=True, max_length=100)),
                ("full_name", models.CharField(editable=False, max_length=201)),
                (
                    "email",
                    models.EmailField(blank=True, db_collation="utf8mb4_bin", max_length=254),
                ),
                ("phone", models.CharField(blank=True, max_length=20)),
                ("company", models.CharField(blank=True, max_length=200)),
                (
                    "type",
                    models.CharField(
                        choices=[("lead", "Lead"), ("client", "Client")],
                        default="lead",
                        max_length=10,
                    ),
                ),
                (
                    "source",
                    models.CharField(
                        choices=[
                            ("manual", "Manual"),
                            ("form", "Form"),
                            ("import", "Import"),
                            ("message", "Message"),
                        ],
                        default="manual",
                        max_length=10,
                    ),
                ),
                ("tags", models.JSONField(default=list)),
                ("custom_values", models.JSONField(default=dict)),
                ("counts_as_new_lead", models.BooleanField(default=False, editable=False)),
                ("updated_at", models.DateTimeField(auto_now=True)),
                ("deleted_at", models.DateTimeField(editable=False, null=True)),
                (
                    "owner",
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
            name="Activity",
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
                            ("call", "Call"),
                            ("note", "Note"),
                            ("stage_change", "Stage Change"),
                            ("booking", "Booking"),
                            ("status_change", "Status Change"),
                            ("form_submission", "Form Submission"),
                            ("device_sms", "Device Sms"),
                        ],
                        max_length=20,
                    ),
                ),
                ("body", models.TextField(blank=True)),
                (
                    "subject",
                    models.CharField(
                        choices=[
                            ("contact", "Contact"),
                            ("project", "Project"),
                            ("opportunity", "Opportunity"),
                            ("appointment", "Appointment"),
                        ],
                        default="contact",
                        max_length=20,
                    ),
                ),
                ("subject_id", models.UUIDField(db_index=True, null=True)),
                ("subject_name", models.CharField(blank=True, max_length=200)),
                ("from_value", models.CharField(blank=True, max_length=100)),
                ("to_value", models.CharField(blank=True, max_length=100)),
                ("scheduled_at", models.DateTimeField(null=True)),
                (
                    "outcome",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("connected", "Connected"),
                            ("no_answer", "No Answer"),
                            ("voicemail", "Voicemail"),
                        ],
                        max_length=10,
                    ),
                ),
                ("workflow_id", models.UUIDField(null=True)),
                ("workflow_name", models.CharField(blank=True, max_length=100)),
                (
                    "idempotency_key",
                    models.CharField(db_collation="utf8mb4_bin", max_length=64, null=True),
                ),
                (
                    "actor",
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
                (
                    "contact",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="activities",
                        to="contacts.contact",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ContactSearchToken",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("token", models.CharField(max_length=64)),
                (
                    "contact",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="search_tokens",
                        to="contacts.contact",
                    ),
                ),
                (
                    "workspace",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.workspace",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="ContactTag",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("name", models.CharField(max_length=50)),
                ("full_name", models.CharField(max_length=201)),
                (
                    "contact",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="tag_rows",
                        to="contacts.contact",
                    ),
                ),
                (
                    "owner",
                    models.ForeignKey(
                        db_index=False,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to="workspaces.member",
                    ),
                ),
                (
                    "workspace",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.workspace",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="CustomField",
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
                ("label", models.CharField(max_length=60)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("text", "Text"),
                            ("number", "Number"),
                            ("date", "Date"),
                            ("select", "Select"),
                            ("video", "Video"),
                        ],
                        max_length=10,
                    ),
                ),
                ("options", models.JSONField(default=list)),
                ("required", models.BooleanField(default=False)),
                ("position", models.PositiveIntegerField(default=0, editable=False)),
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
                "ordering": ["position", "id"],
            },
        ),
        migrations.CreateModel(
            name="ContactVideo",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="media.mediaasset",
                    ),
                ),
                (
                    "contact",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="videos",
                        to="contacts.contact",
                    ),
                ),
                (
                    "field",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="contacts.customfield",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=["workspace", "deleted_at", "full_name", "id", "type"],
                name="contacts_co_workspa_7356f3_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=["owner", "deleted_at", "full_name", "id", "workspace", "type"],
                name="contacts_co_owner_i_d49bf6_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=["workspace", "deleted_at", "type", "full_name", "id"],
                name="contacts_co_workspa_54acbc_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=[
                    "workspace",
                    "counts_as_new_lead",
                    "deleted_at",
                    "created_at",
                    "id",
                    "owner",
                ],
                name="contacts_co_workspa_36614e_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=["workspace", "email"], name="contacts_co_workspa_9b7515_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="contact",
            index=models.Index(
                fields=["workspace", "phone"], name="contacts_co_workspa_99a09f_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="activity",
            index=models.Index(
                fields=["contact", "created_at", "id"], name="contacts_ac_contact_e7780b_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="activity",
            constraint=models.UniqueConstraint(
                fields=("actor", "idempotency_key"), name="unique_activity_key"
            ),
        ),
        migrations.AddIndex(
            model_name="contactsearchtoken",
            index=models.Index(
                fields=["workspace", "token", "contact"], name="contacts_co_workspa_e5bdd8_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="contactsearchtoken",
            index=models.Index(fields=["contact", "token"], name="contacts_co_contact_aab312_idx"),
        ),
        migrations.AddIndex(
            model_name="contacttag",
            index=models.Index(
                fields=["workspace", "name", "full_name", "contact"],
                name="contacts_co_workspa_ae2618_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="contacttag",
            index=models.Index(
                fields=["owner", "name", "full_name", "contact"],
                name="contacts_co_owner_i_0eab89_idx",
            ),
        ),
        migrations.AddConstraint(
            model_name="contacttag",
            constraint=models.UniqueConstraint(
                fields=("contact", "name"), name="unique_contact_tag"
            ),
        ),
        migrations.AddConstraint(
            model_name="customfield",
            constraint=models.UniqueConstraint(
                fields=("workspace", "label"), name="unique_custom_field_label"
            ),
        ),
    ]
