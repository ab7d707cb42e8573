from django.urls import path

from slatebook.core.routers import create_router
from slatebook.funnels import public_views, views

router = create_router()
router.register("funnels", views.FunnelViewSet)
router.register("stages", views.StageViewSet)
router.register("opportunities", views.OpportunityViewSet)

urlpatterns = [
    *router.urls,
    path("f/<str:slug>", public_views.LeadFormView.as_view(), name="lead-form"),
    path("f/<str:slug>/thanks", public_views.ThanksView.as_view(), name="lead-form-thanks"),
]
