from uuid import UUID

from slatebook.chat.models import ChatLink
from slatebook.chat.tokens import extract_verified_key
from slatebook.realtime.events import emit_on_commit

SOCKET_NAMESPACE = "/chat"


def get_or_create_link(conversation_id: UUID) -> ChatLink:
    return ChatLink.objects.get_or_create(conversation_id=conversation_id)[0]


def lock_link(conversation_id: UUID) -> ChatLink:
    return ChatLink.objects.select_for_update().get(id=get_or_create_link(conversation_id).id)


def find_link(token: str) -> ChatLink | None:
    """Return the live link that `token` opens. A forged token costs no query."""
    key = extract_verified_key(token)
    if key is None:
        return None
    links = ChatLink.objects.select_related("conversation__contact", "conversation__workspace")
    return links.filter(key=key, conversation__contact__deleted_at=None).first()


def get_link_room(link: ChatLink) -> str:
    """The room follows the key, so a socket of a revoked link hears nothing more."""
    return f"chat:{link.key}"


def publish_chat_change(link: ChatLink) -> None:
    """Tell the link's open pages to refetch."""
    emit_on_commit("chat:changed", {}, room=get_link_room(link), namespace=SOCKET_NAMESPACE)
