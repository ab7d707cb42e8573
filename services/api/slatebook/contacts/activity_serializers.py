"""The bodies of the note and call endpoints."""

from datetime import UTC, datetime
from typing import Any

from django.core.validators import MinValueValidator
from rest_framework import serializers

from slatebook.contacts.models import Activity
from slatebook.workflows.models import Workflow
from slatebook.workspaces.fields import AccessibleRelatedField

MAX_NOTE_LENGTH = 10_000
EARLIEST_CALL_TIME = datetime(2000, 1, 1, tzinfo=UTC)


class NoteSerializer(serializers.Serializer[Any]):
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH)


class CallKeySerializer(serializers.Serializer[Any]):
    idempotency_key = serializers.CharField(max_length=64)


class CallSerializer(CallKeySerializer):
    outcome = serializers.ChoiceField(Activity.Outcome.choices)
    body = serializers.CharField(max_length=MAX_NOTE_LENGTH, required=False, allow_blank=True)
    workflow_id = AccessibleRelatedField(
        source="workflow", queryset=Workflow.objects.all(), required=False, allow_null=True
    )
    occurred_at = serializers.DateTimeField(
        required=False, validators=[MinValueValidator(EARLIEST_CALL_TIME)]
    )
