from slatebook.core.routers import create_router
from slatebook.media import views

router = create_router()
router.register("media", views.MediaViewSet)

urlpatterns = router.urls
