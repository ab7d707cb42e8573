from slatebook.core.routers import create_router
from slatebook.message_templates import views

router = create_router()
router.register("templates", views.TemplateViewSet)

urlpatterns = router.urls
