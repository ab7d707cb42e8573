from django.urls import path

from slatebook.dashboard.views import DashboardView

urlpatterns = [path("dashboard", DashboardView.as_view())]
