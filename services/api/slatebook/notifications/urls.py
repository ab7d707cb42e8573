from django.urls import path

from slatebook.core.routers import create_router
from slatebook.notifications import views

router = create_router()
router.register("notifications", views.NotificationViewSet)

urlpatterns = [
    path("notification-preferences", views.NotificationPreferencesView.as_view()),
    *router.urls,
]
