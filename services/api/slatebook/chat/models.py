from django.conf import settings
from django.db import models

from slatebook.chat.tokens import KEY_LENGTH, build_token, generate_key
from slatebook.core.models import BINARY_COLLATION, BaseModel
from slatebook.messaging.models import Conversation, Message

UNREAD_STATUSES = [Message.Status.SENT, Message.Status.DELIVERED]


class ChatLink(BaseModel):
    """A contact's access to their chat page, and the state of the notices that lead to it."""

    conversation = models.OneToOneField(Conversation, models.CASCADE, related_name="+")
    key = models.CharField(
        max_length=KEY_LENGTH, unique=True, default=generate_key, db_collation=BINARY_COLLATION
    )
    is_muted = models.BooleanField(default=False)
    # When the page last fetched messages.
    last_seen_at = models.DateTimeField(null=True)
    last_notice_at = models.DateTimeField(null=True)
    # While a notice is pending: when a worker next acts on it, and its oldest message's time.
    notice_due_at = models.DateTimeField(null=True, db_index=True)
    notice_covers_from = models.DateTimeField(null=True)
    notice_attempt_count = models.PositiveSmallIntegerField(default=0)

    @property
    def path(self) -> str:
        return f"/chat/{build_token(self.key)}"

    @property
    def url(self) -> str:
        return f"{settings.PUBLIC_URL}{self.path}"

    def filter_messages(self) -> models.QuerySet[Message]:
        """Return what the contact may see: their own chat messages and the published ones."""
        return Message.objects.filter(
            conversation_id=self.conversation_id,
            channel=Message.Channel.CHAT,
            status__in=[*UNREAD_STATUSES, Message.Status.READ],
        )

    def filter_unread_messages(self) -> models.QuerySet[Message]:
        return self.filter_messages().filter(
            direction=Message.Direction.OUT, status__in=UNREAD_STATUSES
        )
