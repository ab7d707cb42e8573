from slatebook.contacts import views
from slatebook.core.routers import create_router

router = create_router()
router.register("contacts", views.ContactViewSet)

urlpatterns = router.urls
