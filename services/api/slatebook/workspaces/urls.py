from django.urls import path

from slatebook.core.routers import create_router
from slatebook.workspaces import team_views, user_views, views

router = create_router()
router.register("members", team_views.MemberViewSet)

urlpatterns = [
    path("me", user_views.MeView.as_view()),
    path("me/deletion-preview", user_views.AccountDeletionPreviewView.as_view()),
    path("me/delete", user_views.DeleteAccountView.as_view()),
    path("me/membership", views.CurrentMembershipView.as_view()),
    path("invitations/<uuid:pk>/accept", user_views.AcceptInvitationView.as_view()),
    path("invitations/<uuid:pk>/decline", user_views.DeclineInvitationView.as_view()),
    path("regional-options", views.RegionalOptionsView.as_view()),
    path("workspaces", views.WorkspaceCollectionView.as_view()),
    path("workspace", views.CurrentWorkspaceView.as_view()),
    *router.urls,
]
