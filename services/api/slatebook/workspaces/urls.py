from django.urls import path

from slatebook.core.routers import create_router
from slatebook.workspaces import views

router = create_router()
router.register("members", views.MemberViewSet)

urlpatterns = [
    path("me", views.MeView.as_view()),
    path("regional-options", views.RegionalOptionsView.as_view()),
    path("workspaces", views.WorkspaceCollectionView.as_view()),
    path("workspace", views.CurrentWorkspaceView.as_view()),
    *router.urls,
]
