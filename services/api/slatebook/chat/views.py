"""What members do with a chat link. The contact's side is in public_views.py."""

from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.chat.links import get_or_create_link
from slatebook.chat.serializers import ChatLinkSerializer
from slatebook.chat.services import reset_link
from slatebook.messaging.models import Conversation
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView


class ChatLinkBaseView(WorkspaceView[Conversation]):
    queryset = Conversation.objects.filter(contact__deleted_at=None)
    required_access = dict.fromkeys(["get", "post"], Access.CONVERSATIONS)


class ChatLinkView(ChatLinkBaseView):
    @extend_schema(responses=ChatLinkSerializer)
    def get(self, request: Request, pk: UUID) -> Response:
        link = get_or_create_link(self.get_object().id)
        return Response(ChatLinkSerializer(link).data, headers={"Cache-Control": "no-store"})


class ChatLinkResetView(ChatLinkBaseView):
    @extend_schema(request=None, responses=ChatLinkSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        return Response(ChatLinkSerializer(reset_link(conversation_id=self.get_object().id)).data)
