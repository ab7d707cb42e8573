from datetime import timedelta
from typing import Any

from django.db.models import Count
from django.utils import timezone
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.contacts.models import Contact
from slatebook.projects.models import Project
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceView


class DashboardSerializer(serializers.Serializer[Any]):
    has_contacts = serializers.BooleanField()
    new_leads_week = serializers.IntegerField()
    new_leads_month = serializers.IntegerField()
    projects_by_status = serializers.DictField(child=serializers.IntegerField())


class DashboardView(WorkspaceView[Contact]):
    serializer_class = DashboardSerializer
    required_access = {"get": Access.MEMBER}

    def get(self, request: Request) -> Response:
        now = timezone.now()
        contacts = Contact.objects.filter_by_access(self.member)
        leads = contacts.filter(counts_as_new_lead=True)
        projects = Project.objects.filter_by_access(self.member)
        status_counts = dict(projects.values_list("status").annotate(Count("id")))
        dashboard = {
            "has_contacts": contacts.exists(),
            "new_leads_week": leads.filter(created_at__gte=now - timedelta(days=7)).count(),
            "new_leads_month": leads.filter(created_at__gte=now - timedelta(days=30)).count(),
            "projects_by_status": dict.fromkeys(Project.Status.values, 0) | status_counts,
        }
        return Response(self.get_serializer(dashboard).data)
