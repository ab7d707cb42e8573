from slatebook.core.routers import create_router
from slatebook.projects import views

router = create_router()
router.register("projects", views.ProjectViewSet)

urlpatterns = router.urls
