from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.scheduling.availability import (
    AvailabilitySerializer,
    ClashErrorSerializer,
    build_clash_api_error,
    describe_availability,
)
from slatebook.scheduling.clashes import ClashError, find_clashes
from slatebook.scheduling.entries import build_entries, build_entries_or_busy, select_entry_rows
from slatebook.scheduling.models import (
    Appointment,
    AppointmentQuerySet,
    match_booked_member,
    match_booked_resource,
)
from slatebook.scheduling.proposals import apply_changes
from slatebook.scheduling.request_serializers import (
    AppointmentCreateSerializer,
    AppointmentQuerySerializer,
    AppointmentUpdateSerializer,
    AvailabilityCheckSerializer,
)
from slatebook.scheduling.serializers import CALENDAR_ENTRY_SCHEMA, AppointmentSerializer
from slatebook.scheduling.services import book_appointment, build_appointment, update_appointment
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet
from slatebook.workspaces.models import Member

ORDERINGS = {"asc": ("start_utc", "id"), "desc": ("-start_utc", "-id")}


def filter_calendar(member: Member, filters: dict[str, Any]) -> AppointmentQuerySet:
    appointments = Appointment.objects.filter_by_access_or_busy(member)
    link_filters = {name: filters[name] for name in ("contact_id", "project_id") if name in filters}
    # A busy entry in a list filtered by contact or project would reveal whose it is.
    if link_filters or filters["exclude_busy"]:
        appointments = appointments.filter_by_access(member).filter(**link_filters)
    if "range_start" in filters:
        appointments = appointments.filter_ending_after(filters["range_start"])
    if "range_end" in filters:
        appointments = appointments.filter(start_utc__lt=filters["range_end"])
    if "member_id" in filters:
        appointments = appointments.filter(match_booked_member(filters["member_id"]))
    if "resource_id" in filters:
        appointments = appointments.filter(match_booked_resource(filters["resource_id"]))
    if filters["exclude_cancelled"]:
        appointments = appointments.exclude_cancelled()
    return appointments.order_by(*ORDERINGS[filters["order"]])


class AppointmentViewSet(WorkspaceViewSet[Appointment]):
    queryset = Appointment.objects.filter(contact__deleted_at=None)
    serializer_class = AppointmentSerializer
    required_access = dict.fromkeys(
        ["list", "retrieve", "create", "partial_update", "check_availability"], Access.CALENDAR
    )

    def handle_exception(self, exc: Exception) -> Response:
        # Converted here, after the rollback, so that the slot search does not hold the lock.
        if isinstance(exc, ClashError):
            exc = build_clash_api_error(exc, viewer=self.member)
        return super().handle_exception(exc)

    def build_response(self, appointment: Appointment, *, status: int = 200) -> Response:
        rows = select_entry_rows(Appointment.objects.filter(id=appointment.id), member=self.member)
        return Response(build_entries([rows.get()])[0], status=status)

    @extend_schema(parameters=[AppointmentQuerySerializer], responses=CALENDAR_ENTRY_SCHEMA)
    def list(self, request: Request) -> Response:
        appointments = filter_calendar(self.member, self.validate_query(AppointmentQuerySerializer))
        rows = select_entry_rows(appointments, "is_visible", member=self.member)
        return self.get_paginated_response(
            build_entries_or_busy(self.paginate_queryset(rows) or [])
        )

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return self.build_response(self.get_object())

    @extend_schema(
        request=AppointmentCreateSerializer,
        responses={201: AppointmentSerializer, 409: ClashErrorSerializer},
    )
    def create(self, request: Request) -> Response:
        fields = self.validate_body(AppointmentCreateSerializer)
        return self.build_response(book_appointment(actor=self.member, **fields), status=201)

    @extend_schema(
        request=AppointmentUpdateSerializer,
        responses={200: AppointmentSerializer, 409: ClashErrorSerializer},
    )
    def partial_update(self, request: Request, pk: UUID) -> Response:
        appointment = update_appointment(
            appointment=self.get_object(),
            actor=self.member,
            **self.validate_body(AppointmentUpdateSerializer),
        )
        return self.build_response(appointment)

    @extend_schema(request=AvailabilityCheckSerializer, responses=AvailabilitySerializer)
    @action(detail=False, methods=["post"], url_path="availability")
    def check_availability(self, request: Request) -> Response:
        fields = self.validate_body(AvailabilityCheckSerializer)
        appointment = fields.pop("appointment", None) or build_appointment(self.member.workspace)
        proposal = apply_changes(appointment, **fields)
        return Response(describe_availability(proposal, find_clashes(proposal), viewer=self.member))
