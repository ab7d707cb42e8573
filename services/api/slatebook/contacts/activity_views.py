from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import PermissionDenied
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts.access import get_visible_contact
from slatebook.contacts.activities import delete_note, record_activity, update_note
from slatebook.contacts.activity_serializers import (
    CallKeySerializer,
    CallSerializer,
    NoteSerializer,
)
from slatebook.contacts.calls import log_call
from slatebook.contacts.models import Activity
from slatebook.contacts.serializers import ActivitySerializer
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet


class ContactActivityViewSet(WorkspaceViewSet[Activity]):
    """The timeline of the contact in the path."""

    queryset = Activity.objects.select_related("actor").order_by("-created_at", "-id")
    serializer_class = ActivitySerializer
    required_access = dict.fromkeys(["list", "create_note", "create_call"], Access.CONTACTS)

    def list(self, request: Request, pk: UUID) -> Response:
        contact = get_visible_contact(member=self.member, contact_id=pk)
        page = self.paginate_queryset(self.get_queryset().filter(contact=contact))
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    @extend_schema(request=NoteSerializer, responses={201: ActivitySerializer})
    def create_note(self, request: Request, pk: UUID) -> Response:
        note = record_activity(
            contact=get_visible_contact(member=self.member, contact_id=pk),
            kind=Activity.Kind.NOTE,
            actor=self.member,
            **self.validate_body(NoteSerializer),
        )
        return Response(self.get_serializer(note).data, status=201)

    @extend_schema(request=CallSerializer, responses={201: ActivitySerializer})
    def create_call(self, request: Request, pk: UUID) -> Response:
        # A replay succeeds even if the contact or the workflow was deleted after the first request.
        call = Activity.objects.filter(
            actor=self.member, contact_id=pk, **self.validate_body(CallKeySerializer)
        ).first() or log_call(
            contact=get_visible_contact(member=self.member, contact_id=pk),
            actor=self.member,
            **self.validate_body(CallSerializer),
        )
        return Response(self.get_serializer(call).data, status=201)


class NoteViewSet(WorkspaceViewSet[Activity]):
    queryset = Activity.objects.filter(kind=Activity.Kind.NOTE, contact__deleted_at=None)
    serializer_class = ActivitySerializer
    required_access = dict.fromkeys(["partial_update", "destroy"], Access.CONTACTS)

    def get_object(self) -> Activity:
        """Only its author or an owner may change a note."""
        note = super().get_object()
        if note.actor_id != self.member.id and not self.member.has_access(Access.OWNER):
            raise PermissionDenied
        return note

    @extend_schema(request=NoteSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        note = self.get_object()
        update_note(note=note, body=self.validate_body(NoteSerializer).get("body", note.body))
        return Response(self.get_serializer(note).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        delete_note(note=self.get_object())
        return Response(status=204)
