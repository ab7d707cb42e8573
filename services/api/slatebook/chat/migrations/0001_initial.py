import uuid

import django.db.models.deletion
import django.utils.timezone
from django.db import migrations, models

import slatebook.chat.tokens
import slatebook.core.models


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("messaging", "0001_initial"),
    ]

    operations = [
        migrations.CreateModel(
            name="ChatLink",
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
                    "key",
                    models.CharField(
                        db_collation="utf8mb4_bin",
                        default=slatebook.chat.tokens.generate_key,
                        max_length=16,
                        unique=True,
                    ),
                ),
                ("is_muted", models.BooleanField(default=False)),
                ("last_seen_at", models.DateTimeField(null=True)),
                ("last_notice_at", models.DateTimeField(null=True)),
                ("notice_due_at", models.DateTimeField(db_index=True, null=True)),
                ("notice_covers_from", models.DateTimeField(null=True)),
                ("notice_attempt_count", models.PositiveSmallIntegerField(default=0)),
                (
                    "conversation",
                    models.OneToOneField(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="+",
                        to="messaging.conversation",
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
        ),
    ]
