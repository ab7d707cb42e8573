import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import slatebook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("contacts", "0001_initial"),
        ("media", "0001_initial"),
        ("workspaces", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="Conversation",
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
                ("last_message_at", models.DateTimeField(default=django.utils.timezone.now)),
                ("has_messages", models.BooleanField(default=False)),
                ("is_awaiting_reply", models.BooleanField(default=False)),
                ("last_inbound_at", models.DateTimeField(null=True)),
                ("last_inbound_chat_at", models.DateTimeField(null=True)),
                (
                    "contact",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="conversation",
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
            name="Message",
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
                        choices=[("message", "Message"), ("activity", "Activity")],
                        default="message",
                        max_length=10,
                    ),
                ),
                (
                    "channel",
                    models.CharField(
                        blank=True,
                        choices=[("sms", "Sms"), ("email", "Email"), ("chat", "Chat")],
                        max_length=10,
                    ),
                ),
                (
                    "direction",
                    models.CharField(
                        blank=True, choices=[("in", "In"), ("out", "Out")], max_length=3
                    ),
                ),
                (
                    "status",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("queued", "Queued"),
                            ("sent", "Sent"),
                            ("delivered", "Delivered"),
                            ("read", "Read"),
                            ("failed", "Failed"),
                        ],
                        max_length=10,
                    ),
                ),
                (
                    "error",
                    models.CharField(
                        blank=True,
                        choices=[
                            ("address_missing", "Address Missing"),
                            ("contact_deleted", "Contact Deleted"),
                            ("recipient_refused", "Recipient Refused"),
                            ("sms_not_configured", "Sms Not Configured"),
                            ("status_timeout", "Status Timeout"),
                            ("transport_unavailable", "Transport Unavailable"),
                            ("undeliverable", "Undeliverable"),
                        ],
                        max_length=30,
                    ),
                ),
                ("subject", models.CharField(blank=True, max_length=200)),
                ("body", models.TextField(blank=True)),
                ("template_id", models.UUIDField(null=True)),
                ("template_name", models.CharField(blank=True, max_length=100)),
                (
                    "idempotency_key",
                    models.CharField(db_collation="utf8mb4_bin", max_length=128, null=True),
                ),
                ("next_attempt_at", models.DateTimeField(db_index=True, null=True)),
                ("attempt_count", models.PositiveSmallIntegerField(default=0)),
                ("retry_count", models.PositiveIntegerField(default=0)),
                ("is_awaiting_status", models.BooleanField(default=False)),
                (
                    "activity",
                    models.OneToOneField(
                        null=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="contacts.activity",
                    ),
                ),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="messages",
                        to="messaging.conversation",
                    ),
                ),
                (
                    "media_asset",
                    models.ForeignKey(
                        null=True,
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="media.mediaasset",
                    ),
                ),
                (
                    "sender",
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
        migrations.AddField(
            model_name="conversation",
            name="last_message",
            field=models.ForeignKey(
                null=True,
                on_delete=django.db.models.deletion.SET_NULL,
                related_name="+",
                to="messaging.message",
            ),
        ),
        migrations.CreateModel(
            name="MessagingAddress",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "channel",
                    models.CharField(
                        choices=[("sms", "Sms"), ("email", "Email"), ("chat", "Chat")],
                        max_length=10,
                    ),
                ),
                (
                    "address",
                    models.CharField(db_collation="utf8mb4_bin", max_length=254, unique=True),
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
            name="UnreadCounter",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("message_count", models.PositiveIntegerField(default=0)),
                (
                    "conversation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="unread_counters",
                        to="messaging.conversation",
                    ),
                ),
                (
                    "member",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="workspaces.member",
                    ),
                ),
            ],
        ),
        migrations.CreateModel(
            name="VideoLink",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("token", models.CharField(db_collation="utf8mb4_bin", max_length=32, unique=True)),
                (
                    "contact",
                    models.ForeignKey(
                        db_index=False,
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="contacts.contact",
                    ),
                ),
                (
                    "media_asset",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.RESTRICT,
                        related_name="+",
                        to="media.mediaasset",
                    ),
                ),
            ],
        ),
        migrations.AddIndex(
            model_name="message",
            index=models.Index(
                fields=["conversation", "created_at", "id"], name="messaging_m_convers_1f1ac3_idx"
            ),
        ),
        migrations.AddConstraint(
            model_name="message",
            constraint=models.UniqueConstraint(
                fields=("idempotency_key", "conversation", "direction"), name="unique_message_key"
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["workspace", "last_message_at", "id"], name="messaging_c_workspa_6c7885_idx"
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["workspace", "has_messages", "last_message_at", "id"],
                name="messaging_c_workspa_71b63a_idx",
            ),
        ),
        migrations.AddIndex(
            model_name="conversation",
            index=models.Index(
                fields=["workspace", "is_awaiting_reply", "last_message_at", "id"],
                name="messaging_c_workspa_592386_idx",
            ),
        ),
        migrations.AddConstraint(
            model_name="messagingaddress",
            constraint=models.UniqueConstraint(
                fields=("workspace", "channel"), name="unique_channel_address"
            ),
        ),
        migrations.AddConstraint(
            model_name="unreadcounter",
            constraint=models.UniqueConstraint(
                fields=("member", "conversation"), name="unique_unread_counter"
            ),
        ),
        migrations.AddConstraint(
            model_name="videolink",
            constraint=models.UniqueConstraint(
                fields=("contact", "media_asset"), name="unique_video_link"
            ),
        ),
    ]
