from django.urls import path

from slatebook.core.routers import create_router
from slatebook.messaging import video_pages, views, webhooks

router = create_router()
router.register("conversations", views.ConversationViewSet)
router.register("messages", views.MessageViewSet)

urlpatterns = [
    *router.urls,
    path("webhooks/sms", webhooks.InboundSmsView.as_view()),
    path("webhooks/email", webhooks.InboundEmailView.as_view()),
    path("webhooks/status", webhooks.StatusReportView.as_view()),
    path("v/<slug:token>", video_pages.render_video_page),
    path("v/<slug:token>/poster", video_pages.redirect_to_poster),
]
