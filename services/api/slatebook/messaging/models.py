from datetime import datetime, timedelta
from typing import Self

from django.db import models
from django.utils import timezone

from slatebook.contacts.models import (
    Activity,
    Contact,
    list_visible_subjects,
    match_visible_contact,
    match_visible_contact_for_page,
)
from slatebook.core.models import BINARY_COLLATION
from slatebook.workspaces.access import Access
from slatebook.workspaces.models import Member, Workspace, WorkspaceModel

CHAT_WINDOW = timedelta(hours=24)
MAX_SUBJECT_LENGTH = 200


def match_visible_conversation(member: Member, *, prefix: str = "") -> models.Q:
    """Return the condition for a conversation that `member` may see, reached through `prefix`."""
    if not member.has_access(Access.CONVERSATIONS):
        return models.Q(pk__in=[])
    return match_visible_contact(member, prefix=f"{prefix}contact__")


class ConversationQuerySet(models.QuerySet["Conversation"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(match_visible_conversation(member), workspace_id=member.workspace_id)

    def filter_page_by_access(self, member: Member) -> Self:
        """Keep the rows of `filter_by_access`, with a query plan for a sorted page."""
        if not member.has_access(Access.CONVERSATIONS):
            return self.none()
        return self.filter(match_visible_contact_for_page(member), workspace_id=member.workspace_id)

    def filter_awaiting_reply(self) -> Self:
        return self.filter(is_awaiting_reply=True)


class Conversation(WorkspaceModel):
    contact = models.OneToOneField(Contact, models.CASCADE, related_name="conversation")
    # The newest message, or the newest activity entry while `has_messages` is false.
    last_message = models.ForeignKey("Message", models.SET_NULL, null=True, related_name="+")
    last_message_at = models.DateTimeField(default=timezone.now)
    has_messages = models.BooleanField(default=False)
    # No member has answered the contact's newest message.
    is_awaiting_reply = models.BooleanField(default=False)
    last_inbound_at = models.DateTimeField(null=True)
    last_inbound_chat_at = models.DateTimeField(null=True)

    objects = ConversationQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(fields=["workspace", "last_message_at", "id"]),
            models.Index(fields=["workspace", "has_messages", "last_message_at", "id"]),
            # `contact` covers the count on the dashboard.
            models.Index(
                fields=["workspace", "is_awaiting_reply", "last_message_at", "id", "contact"]
            ),
        ]

    @property
    def chat_window_ends_at(self) -> datetime | None:
        return self.last_inbound_chat_at + CHAT_WINDOW if self.last_inbound_chat_at else None

    @property
    def is_chat_window_open(self) -> bool:
        return self.chat_window_ends_at is not None and timezone.now() <= self.chat_window_ends_at


def match_visible_entry(member: Member) -> models.Q:
    """Return the condition for a message, or an activity whose subject `member` may see."""
    return models.Q(activity=None) | models.Q(activity__subject__in=list_visible_subjects(member))


class MessageQuerySet(models.QuerySet["Message"]):
    def filter_by_access(self, member: Member) -> Self:
        return self.filter(
            match_visible_conversation(member, prefix="conversation__"),
            match_visible_entry(member),
            workspace_id=member.workspace_id,
        )


class Message(WorkspaceModel):
    class Channel(models.TextChoices):
        SMS = "sms"
        EMAIL = "email"
        CHAT = "chat"

    class Direction(models.TextChoices):
        IN = "in"
        OUT = "out"

    class Kind(models.TextChoices):
        MESSAGE = "message"
        ACTIVITY = "activity"

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        DELIVERED = "delivered"
        READ = "read"
        FAILED = "failed"

    class Error(models.TextChoices):
        ADDRESS_MISSING = "address_missing"
        CONTACT_DELETED = "contact_deleted"
        RECIPIENT_REFUSED = "recipient_refused"
        SMS_NOT_CONFIGURED = "sms_not_configured"
        STATUS_TIMEOUT = "status_timeout"
        TRANSPORT_UNAVAILABLE = "transport_unavailable"
        UNDELIVERABLE = "undeliverable"

    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="messages")
    kind = models.CharField(max_length=10, choices=Kind, default=Kind.MESSAGE)
    # An activity entry has `activity`, and no channel, direction or status.
    activity = models.OneToOneField(Activity, models.CASCADE, null=True, related_name="+")
    channel = models.CharField(max_length=10, choices=Channel, blank=True)
    direction = models.CharField(max_length=3, choices=Direction, blank=True)
    status = models.CharField(max_length=10, choices=Status, blank=True)
    error = models.CharField(max_length=30, choices=Error, blank=True)
    sender = models.ForeignKey(Member, models.SET_NULL, null=True, related_name="+")
    subject = models.CharField(max_length=MAX_SUBJECT_LENGTH, blank=True)
    body = models.TextField(blank=True)
    # Not a foreign key: the message keeps the template's name after the template is deleted.
    template_id = models.UUIDField(null=True)
    template_name = models.CharField(max_length=100, blank=True)
    media_asset = models.ForeignKey(
        "media.MediaAsset", models.RESTRICT, null=True, related_name="+"
    )
    idempotency_key = models.CharField(max_length=128, null=True, db_collation=BINARY_COLLATION)  # noqa: DJ001
    # When a worker next acts on the message. Set only while it is queued.
    next_attempt_at = models.DateTimeField(null=True, db_index=True)
    # Automatic attempts since the send or the last Retry.
    attempt_count = models.PositiveSmallIntegerField(default=0)
    retry_count = models.PositiveIntegerField(default=0)
    # The SMS gateway accepted the message and has yet to report a status.
    is_awaiting_status = models.BooleanField(default=False)

    objects = MessageQuerySet.as_manager()

    class Meta:
        indexes = [models.Index(fields=["conversation", "created_at", "id"])]
        constraints = [
            models.UniqueConstraint(
                fields=["idempotency_key", "conversation", "direction"], name="unique_message_key"
            )
        ]


class UnreadCounter(models.Model):
    """Exists only while the member has unread messages, so a total reads no other conversation."""

    member = models.ForeignKey(Member, models.CASCADE, related_name="+", db_index=False)
    conversation = models.ForeignKey(Conversation, models.CASCADE, related_name="unread_counters")
    message_count = models.PositiveIntegerField(default=0)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["member", "conversation"], name="unique_unread_counter")
        ]


class MessagingAddress(models.Model):
    """An SMS number or an inbound e-mail address that the operator assigned to a workspace."""

    workspace = models.ForeignKey(Workspace, models.CASCADE, related_name="+", db_index=False)
    channel = models.CharField(max_length=10, choices=Message.Channel)
    address = models.CharField(max_length=254, unique=True, db_collation=BINARY_COLLATION)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["workspace", "channel"], name="unique_channel_address")
        ]


class VideoLink(models.Model):
    """The public page on which a contact plays a video that was sent by e-mail or SMS."""

    token = models.CharField(max_length=32, unique=True, db_collation=BINARY_COLLATION)
    contact = models.ForeignKey(Contact, models.CASCADE, related_name="+", db_index=False)
    media_asset = models.ForeignKey("media.MediaAsset", models.RESTRICT, related_name="+")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["contact", "media_asset"], name="unique_video_link")
        ]
