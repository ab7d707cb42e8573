from django.urls import path

from slatebook.core.routers import create_router
from slatebook.workflows import views

router = create_router()
router.register("workflows", views.WorkflowViewSet)
router.register("workflow-runs", views.WorkflowRunViewSet)

urlpatterns = [
    path(
        "contacts/<uuid:pk>/workflow-runs",
        views.ContactRunViewSet.as_view({"get": "list", "post": "create"}),
    ),
    *router.urls,
]
