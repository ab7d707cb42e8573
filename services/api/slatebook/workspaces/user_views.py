from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.accounts.views import UserView
from slatebook.core.serializers import validate_input
from slatebook.workspaces.account_deletion import delete_account, preview_account_deletion
from slatebook.workspaces.invitations import accept_invitation, decline_invitation
from slatebook.workspaces.models import Member
from slatebook.workspaces.serializers import MembershipSerializer
from slatebook.workspaces.services import rename_user
from slatebook.workspaces.user_serializers import (
    AcceptInvitationSerializer,
    AccountDeletionPreviewSerializer,
    DeleteAccountSerializer,
    MeSerializer,
)

MAX_LISTED_INVITATION_COUNT = 50


class MeView(UserView):
    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        user = self.user
        members = Member.objects.select_related("workspace")
        invitations = members.filter_pending_invitations().filter(email=user.email)
        me = {
            "id": user.id,
            "email": user.email,
            "name": user.name,
            "memberships": members.filter_active().filter(user=user).order_by("created_at"),
            "invitations": invitations.order_by("-invitation_expires_at")[
                :MAX_LISTED_INVITATION_COUNT
            ],
        }
        return Response(MeSerializer(me).data)

    @extend_schema(request=MeSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        rename_user(user=self.user, **validate_input(MeSerializer, request.data))
        return self.get(request)


class AccountDeletionPreviewView(UserView):
    @extend_schema(responses=AccountDeletionPreviewSerializer)
    def get(self, request: Request) -> Response:
        preview = preview_account_deletion(user=self.user)
        return Response(AccountDeletionPreviewSerializer(preview).data)


class DeleteAccountView(UserView):
    @extend_schema(request=DeleteAccountSerializer, responses={204: None})
    def post(self, request: Request) -> Response:
        delete_account(user=self.user, **validate_input(DeleteAccountSerializer, request.data))
        return Response(status=204)


class AcceptInvitationView(UserView):
    @extend_schema(request=AcceptInvitationSerializer, responses=MembershipSerializer)
    def post(self, request: Request, pk: UUID) -> Response:
        fields = validate_input(AcceptInvitationSerializer, request.data)
        member = accept_invitation(user=self.user, invitation_id=pk, **fields)
        return Response(MembershipSerializer(member).data)


class DeclineInvitationView(UserView):
    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request, pk: UUID) -> Response:
        decline_invitation(user=self.user, invitation_id=pk)
        return Response(status=204)
