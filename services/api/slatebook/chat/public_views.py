"""The contact's chat page and its JSON endpoints. The token in the path is the only credential."""

from typing import Any
from uuid import UUID

from django.shortcuts import render
from rest_framework.exceptions import APIException, NotFound, Throttled
from rest_framework.generics import get_object_or_404
from rest_framework.renderers import StaticHTMLRenderer
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from slatebook.chat import serializers, services
from slatebook.chat.headers import build_privacy_headers
from slatebook.chat.links import find_link
from slatebook.chat.models import ChatLink
from slatebook.chat.notice_transports import get_notice_channel
from slatebook.core.pagination import KeysetPagination
from slatebook.core.serializers import validate_input
from slatebook.core.throttling import IpRateThrottle
from slatebook.core.views import PublicView, render_notice, render_throttle_notice


class ChatThrottle(IpRateThrottle):
    scope = "chat"
    rate = "300/minute"


class ReplyThrottle(IpRateThrottle):
    """Limits the replies of one conversation, from whichever address they come."""

    scope = "chat-reply"
    rate = "20/minute"

    def get_cache_key(self, request: Request, view: APIView) -> str:
        assert isinstance(view, ChatView)
        return f"throttle:{self.scope}:{view.link.id}"


class ChatView(PublicView):
    """Resolves `self.link`. Only the page calls these views, so the app's schema omits them."""

    schema = None
    throttle_classes = [ChatThrottle]
    link: ChatLink

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, **build_privacy_headers()}

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        link = find_link(kwargs["token"])
        if link is None:
            raise NotFound("The chat link is unknown or revoked.")
        self.link = link


class PageView(ChatView):
    """Renders no message and writes nothing, because link previews request this URL too."""

    renderer_classes = [StaticHTMLRenderer]

    def get(self, request: Request, token: str) -> Any:
        context = {
            "link": self.link,
            "token": token,
            "business_name": self.link.conversation.workspace.name,
            "notice_channel": get_notice_channel(self.link.conversation.contact),
            "max_reply_length": serializers.MAX_REPLY_LENGTH,
        }
        return render(request, "chat/page.html", context)

    def handle_exception(self, exc: Exception) -> Any:
        if isinstance(exc, Throttled):
            return render_throttle_notice(self.request)
        if not isinstance(exc, APIException):
            raise exc
        heading = "This link no longer works"
        text = "Use the link in your latest e-mail or text, or ask the sender for a new one."
        return render_notice(self.request, status=exc.status_code, heading=heading, text=text)


class MessageListView(ChatView):
    def get(self, request: Request, token: str) -> Response:
        messages = self.link.filter_messages().select_related("sender", "media_asset")
        paginator = KeysetPagination()
        page = paginator.paginate_queryset(messages.order_by("-created_at", "-id"), request)
        services.record_presence(link=self.link)
        return paginator.get_paginated_response(
            serializers.PageMessageSerializer(page, many=True).data  # type: ignore[arg-type]
        )

    def post(self, request: Request, token: str) -> Response:
        throttle = ReplyThrottle()
        if not throttle.allow_request(request, self):
            raise Throttled(throttle.wait())
        fields = validate_input(serializers.ReplySerializer, request.data)
        message = services.post_reply(link=self.link, **fields)
        return Response(serializers.PageMessageSerializer(message).data, status=201)


class MessageView(ChatView):
    """Gives the player a new video URL after the last one has expired."""

    def get(self, request: Request, token: str, message_id: UUID) -> Response:
        message = get_object_or_404(self.link.filter_messages(), id=message_id)
        return Response(serializers.PageMessageSerializer(message).data)


class ReceiptView(ChatView):
    def post(self, request: Request, token: str) -> Response:
        fields = validate_input(serializers.ReceiptSerializer, request.data)
        services.record_receipts(link=self.link, **fields)
        return Response(status=204)


class NoticeSettingsView(ChatView):
    def put(self, request: Request, token: str) -> Response:
        fields = validate_input(serializers.NoticeSettingsSerializer, request.data)
        services.set_notices_muted(link=self.link, **fields)
        return Response(status=204)
