from django.urls import include, path

from slatebook.core.views import HealthView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("slatebook.accounts.urls")),
    path("", include("slatebook.workspaces.urls")),
    path("", include("slatebook.contact_files.urls")),
    path("", include("slatebook.contacts.urls")),
    path("", include("slatebook.projects.urls")),
    path("", include("slatebook.funnels.urls")),
    path("", include("slatebook.media.urls")),
    path("", include("slatebook.message_templates.urls")),
    path("", include("slatebook.messaging.urls")),
    path("", include("slatebook.chat.urls")),
    path("", include("slatebook.scheduling.urls")),
    path("", include("slatebook.workflows.urls")),
    path("", include("slatebook.notifications.urls")),
    path("", include("slatebook.dashboard.urls")),
]

handler404 = "slatebook.core.views.render_not_found"
handler500 = "slatebook.core.views.render_server_error"
