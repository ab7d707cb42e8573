from django.urls import path

from slatebook.chat import public_views, views

urlpatterns = [
    path("conversations/<uuid:pk>/chat-link", views.ChatLinkView.as_view()),
    path("conversations/<uuid:pk>/chat-link/reset", views.ChatLinkResetView.as_view()),
    path("chat/<str:token>", public_views.PageView.as_view()),
    path("chat/<str:token>/messages", public_views.MessageListView.as_view()),
    path("chat/<str:token>/messages/<uuid:message_id>", public_views.MessageView.as_view()),
    path("chat/<str:token>/receipts", public_views.ReceiptView.as_view()),
    path("chat/<str:token>/notices", public_views.NoticeSettingsView.as_view()),
]
