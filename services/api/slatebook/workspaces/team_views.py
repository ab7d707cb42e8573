from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.mixins import ListModelMixin, RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from slatebook.core.throttling import IpRateThrottle
from slatebook.scheduling.reassignment import list_reassignment_clashes
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet
from slatebook.workspaces.invitations import invite_member, resend_invitation, revoke_invitation
from slatebook.workspaces.models import Member
from slatebook.workspaces.record_counts import count_member_records
from slatebook.workspaces.serializers import MemberSerializer
from slatebook.workspaces.team import change_member_access, check_successor, remove_member
from slatebook.workspaces.team_serializers import (
    InviteMemberSerializer,
    MemberAccessSerializer,
    MemberQuerySerializer,
    RemovalPreviewQuerySerializer,
    RemovalPreviewSerializer,
    RemoveMemberSerializer,
)


class InvitationEmailThrottle(IpRateThrottle):
    """Counts per user instead of per IP address."""

    scope = "invitation_email"
    rate = "60/hour"

    def get_ident(self, request: Request) -> str:
        return str(request.user.pk)


@extend_schema_view(list=extend_schema(parameters=[MemberQuerySerializer]))
class MemberViewSet(ListModelMixin, RetrieveModelMixin, WorkspaceViewSet[Member]):
    queryset = Member.objects.order_by("created_at", "id")
    serializer_class = MemberSerializer
    required_access = {
        "list": Access.MEMBER,
        "retrieve": Access.MEMBER,
        "create": Access.OWNER,
        "partial_update": Access.OWNER,
        "resend": Access.OWNER,
        "revoke": Access.OWNER,
        "preview_removal": Access.OWNER,
        "remove": Access.OWNER,
    }

    def get_throttles(self) -> list[BaseThrottle]:
        return [InvitationEmailThrottle()] if self.action in ("create", "resend") else []

    def get_queryset(self) -> QuerySet[Member]:
        members = super().get_queryset()
        if getattr(self, "swagger_fake_view", False):
            return members
        return members.filter(**self.validate_query(MemberQuerySerializer))

    @extend_schema(request=InviteMemberSerializer, responses={201: MemberSerializer})
    def create(self, request: Request) -> Response:
        member = invite_member(actor=self.member, **self.validate_body(InviteMemberSerializer))
        return Response(self.get_serializer(member).data, status=201)

    @extend_schema(request=MemberAccessSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        member = change_member_access(
            actor=self.member,
            member=self.get_object(),
            **self.validate_body(MemberAccessSerializer),
        )
        return Response(self.get_serializer(member).data)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def resend(self, request: Request, pk: UUID) -> Response:
        member = resend_invitation(actor=self.member, member=self.get_object())
        return Response(self.get_serializer(member).data)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"])
    def revoke(self, request: Request, pk: UUID) -> Response:
        revoke_invitation(actor=self.member, member=self.get_object())
        return Response(status=204)

    @extend_schema(parameters=[RemovalPreviewQuerySerializer], responses=RemovalPreviewSerializer)
    @action(detail=True, url_path="removal-preview")
    def preview_removal(self, request: Request, pk: UUID) -> Response:
        member = self.get_object()
        clashes = []
        if successor := self.validate_query(RemovalPreviewQuerySerializer).get("successor"):
            check_successor(member=member, successor=successor)
            clashes = list_reassignment_clashes(member=member, successor=successor)
        preview = {**count_member_records(member, viewer=self.member), "clashes": clashes}
        context = self.get_serializer_context()
        return Response(RemovalPreviewSerializer(preview, context=context).data)

    @extend_schema(request=RemoveMemberSerializer)
    @action(detail=True, methods=["post"])
    def remove(self, request: Request, pk: UUID) -> Response:
        member = remove_member(
            actor=self.member,
            member=self.get_object(),
            **self.validate_body(RemoveMemberSerializer),
        )
        return Response(self.get_serializer(member).data)
