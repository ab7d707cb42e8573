from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts.models import Contact
from slatebook.dashboard.metrics import build_dashboard
from slatebook.dashboard.serializers import DashboardSerializer
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView


class DashboardView(WorkspaceView[Contact]):
    serializer_class = DashboardSerializer
    required_access = {"get": Access.MEMBER}

    def get(self, request: Request) -> Response:
        return Response(self.get_serializer(build_dashboard(self.member)).data)
