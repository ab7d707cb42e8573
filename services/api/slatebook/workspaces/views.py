from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.accounts.views import UserView
from slatebook.core.serializers import validate_input
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView
from slatebook.workspaces.models import Member, Workspace
from slatebook.workspaces.regions import list_regional_options
from slatebook.workspaces.serializers import (
    MembershipSerializer,
    MemberTimezoneSerializer,
    RegionalOptionsSerializer,
    WorkspaceSerializer,
    WorkspaceSettingsSerializer,
)
from slatebook.workspaces.services import create_workspace, update_workspace
from slatebook.workspaces.team import save_member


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
    serializer_class = WorkspaceSettingsSerializer
    required_access = {"get": Access.MEMBER, "patch": Access.OWNER}

    def get(self, request: Request) -> Response:
        return Response(self.get_serializer(self.member.workspace).data)

    def patch(self, request: Request) -> Response:
        changes = self.validate_body(WorkspaceSettingsSerializer)
        workspace = update_workspace(workspace=self.member.workspace, **changes)
        return Response(self.get_serializer(workspace).data)


class CurrentMembershipView(WorkspaceView[Member]):
    serializer_class = MembershipSerializer
    required_access = {"patch": Access.MEMBER}

    @extend_schema(request=MemberTimezoneSerializer)
    def patch(self, request: Request) -> Response:
        member = save_member(self.member, **self.validate_body(MemberTimezoneSerializer))
        return Response(self.get_serializer(member).data)
