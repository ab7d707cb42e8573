from slatebook.core.routers import create_router
from slatebook.scheduling import catalog_views, views

router = create_router()
router.register("services", catalog_views.ServiceViewSet)
router.register("resources", catalog_views.ResourceViewSet)
router.register("appointments", views.AppointmentViewSet)

urlpatterns = router.urls
