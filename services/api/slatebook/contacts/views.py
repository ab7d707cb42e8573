from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts.models import Contact, ContactQuerySet
from slatebook.contacts.serializers import ContactQuerySerializer, ContactSerializer
from slatebook.contacts.services import create_contact, update_contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


@extend_schema_view(list=extend_schema(parameters=[ContactQuerySerializer]))
class ContactViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[Contact]):
    queryset = Contact.objects.filter(deleted_at=None).order_by("full_name", "id")
    serializer_class = ContactSerializer
    required_access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update"], Access.CONTACTS
    )

    def filter_queryset(self, queryset: ContactQuerySet) -> QuerySet[Contact]:  # type: ignore[override]
        filters = self.validate_query(ContactQuerySerializer)
        search = filters.pop("search", "")
        return queryset.filter(**filters).filter_by_search(search, workspace=self.member.workspace)

    def create(self, request: Request) -> Response:
        contact = create_contact(
            workspace=self.member.workspace,
            actor=self.member,
            **self.validate_body(ContactSerializer),
        )
        return Response(self.get_serializer(contact).data, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        contact = update_contact(contact=self.get_object(), **self.validate_body(ContactSerializer))
        return Response(self.get_serializer(contact).data)
