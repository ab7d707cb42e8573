from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts import deletion, listing, serializers
from slatebook.contacts.access import get_restorable_contact
from slatebook.contacts.models import Contact
from slatebook.contacts.services import create_contact, update_contact
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


class ContactViewSet(RetrieveModelMixin, WorkspaceViewSet[Contact]):
    queryset = Contact.objects.filter(deleted_at=None).select_related("owner")
    serializer_class = serializers.ContactDetailSerializer
    pagination_class = listing.ContactPagination
    required_access = dict.fromkeys(
        [
            "list",
            "retrieve",
            "create",
            "partial_update",
            "destroy",
            "restore",
            "get_tags",
            "get_duplicates",
            "get_deletion_summary",
        ],
        Access.CONTACTS,
    )

    @extend_schema(
        parameters=[serializers.ContactQuerySerializer],
        responses=serializers.ContactSerializer(many=True),
    )
    def list(self, request: Request) -> Response:
        filters = self.validate_query(serializers.ContactQuerySerializer)
        page = self.paginate_queryset(listing.list_contacts(member=self.member, **filters))
        response = self.get_paginated_response(serializers.ContactSerializer(page, many=True).data)
        if request.query_params.get("cursor"):
            response.data |= listing.NO_TOTAL
        else:
            response.data |= listing.count_contacts(member=self.member, **filters)
        return response

    @extend_schema(request=serializers.ContactSerializer)
    def create(self, request: Request) -> Response:
        contact = create_contact(
            workspace=self.member.workspace,
            actor=self.member,
            **self.validate_body(serializers.ContactSerializer),
        )
        return Response(self.get_serializer(contact).data, status=201)

    @extend_schema(request=serializers.ContactSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        contact = update_contact(
            contact=self.get_object(), **self.validate_body(serializers.ContactSerializer)
        )
        return Response(self.get_serializer(contact).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        deletion.delete_contact(contact=self.get_object(), actor=self.member)
        return Response(status=204)

    @extend_schema(request=None, responses=serializers.ContactRestorationSerializer)
    @action(detail=True, methods=["post"])
    def restore(self, request: Request, pk: UUID) -> Response:
        contact, appointments = deletion.restore_contact(
            contact=get_restorable_contact(member=self.member, contact_id=pk),
            actor=self.member,
        )
        restoration = {"contact": contact, "unrestored_appointments": appointments}
        return Response(serializers.ContactRestorationSerializer(restoration).data)

    @extend_schema(responses=serializers.DeletionSummarySerializer)
    @action(detail=True, url_path="deletion-summary")
    def get_deletion_summary(self, request: Request, pk: UUID) -> Response:
        summary = deletion.summarize_deletion(contact=self.get_object(), member=self.member)
        return Response(serializers.DeletionSummarySerializer(summary).data)

    @extend_schema(
        parameters=[serializers.TagQuerySerializer], responses=serializers.TagSuggestionsSerializer
    )
    @action(detail=False, url_path="tags")
    def get_tags(self, request: Request) -> Response:
        query = self.validate_query(serializers.TagQuerySerializer)
        return Response({"tags": listing.list_tag_suggestions(member=self.member, **query)})

    @extend_schema(
        parameters=[serializers.DuplicateQuerySerializer],
        responses=serializers.DuplicateContactsSerializer,
    )
    @action(detail=False, url_path="duplicates")
    def get_duplicates(self, request: Request) -> Response:
        query = self.validate_query(serializers.DuplicateQuerySerializer)
        duplicates = listing.list_duplicates(member=self.member, **query)
        return Response(serializers.DuplicateContactsSerializer({"duplicates": duplicates}).data)
