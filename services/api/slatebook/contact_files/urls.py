from django.urls import path

from slatebook.contact_files import views
from slatebook.core.routers import create_router

router = create_router()
router.register("contact-imports", views.ContactImportViewSet)

urlpatterns = [path("contacts/export", views.ContactExportView.as_view()), *router.urls]
