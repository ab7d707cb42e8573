"""Signals that let other apps react to messages. Each is sent inside the write's transaction."""

from django.dispatch import Signal

# With `message`, once for each inbound message on any channel.
message_received = Signal()
# With `conversation` and `member`, when the member has no unread message left in it.
conversation_read = Signal()
# With `message`, once for each outbound chat message, when it moves from queued to sent.
chat_message_published = Signal()
