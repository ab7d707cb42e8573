from typing import cast

from drf_spectacular.utils import extend_schema
from rest_framework.mixins import ListModelMixin
from rest_framework.permissions import IsAuthenticated
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from slatebook.accounts.models import User
from slatebook.core.serializers import validate_input
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView, WorkspaceViewSet
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.regions import list_regional_options
from slatebook.workspaces.serializers import (
    MemberSerializer,
    MeSerializer,
    RegionalOptionsSerializer,
    WorkspaceSerializer,
)
from slatebook.workspaces.services import create_workspace, rename_user


class UserView(APIView):
    """An endpoint for a signed-in user, outside any workspace."""

    permission_classes = [IsAuthenticated]

    @property
    def user(self) -> User:
        return cast(User, self.request.user)


class MeView(UserView):
    @extend_schema(responses=MeSerializer)
    def get(self, request: Request) -> Response:
        user = self.user
        memberships = Member.objects.filter_active().filter(user=user).select_related("workspace")
        me = {
            "id": user.id,
            "email": user.email,
            "name": user.name,
            "memberships": memberships.order_by("created_at"),
        }
        return Response(MeSerializer(me).data)

    @extend_schema(request=MeSerializer, responses=MeSerializer)
    def patch(self, request: Request) -> Response:
        rename_user(user=self.user, **validate_input(MeSerializer, request.data))
        return self.get(request)


class RegionalOptionsView(UserView):
    @extend_schema(responses=RegionalOptionsSerializer)
    def get(self, request: Request) -> Response:
        return Response(list_regional_options())


class WorkspaceCollectionView(UserView):
    @extend_schema(request=WorkspaceSerializer, responses={201: WorkspaceSerializer})
    def post(self, request: Request) -> Response:
        fields = validate_input(WorkspaceSerializer, request.data)
        workspace = create_workspace(user=self.user, **fields)
        return Response(WorkspaceSerializer(workspace).data, status=201)


class CurrentWorkspaceView(WorkspaceView[Workspace]):
    serializer_class = WorkspaceSerializer
    required_access = {"get": Access.MEMBER}

    def get(self, request: Request) -> Response:
        return Response(self.get_serializer(self.member.workspace).data)


class MemberViewSet(ListModelMixin, WorkspaceViewSet[Member]):
    queryset = Member.objects.order_by("created_at", "id")
    serializer_class = MemberSerializer
    required_access = {"list": Access.MEMBER}
