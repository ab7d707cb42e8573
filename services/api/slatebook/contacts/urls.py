from django.urls import path

from slatebook.contacts.activity_views import ContactActivityViewSet, NoteViewSet
from slatebook.contacts.custom_field_views import CustomFieldViewSet
from slatebook.contacts.views import ContactViewSet
from slatebook.core.routers import create_router

router = create_router()
router.register("contacts", ContactViewSet)
router.register("custom-fields", CustomFieldViewSet)
router.register("notes", NoteViewSet, basename="note")

urlpatterns = [
    path("contacts/<uuid:pk>/activities", ContactActivityViewSet.as_view({"get": "list"})),
    path("contacts/<uuid:pk>/notes", ContactActivityViewSet.as_view({"post": "create_note"})),
    path("contacts/<uuid:pk>/calls", ContactActivityViewSet.as_view({"post": "create_call"})),
    *router.urls,
]
