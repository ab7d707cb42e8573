from typing import Any
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.decorators import action
from rest_framework.mixins import RetrieveModelMixin
from rest_framework.request import Request
from rest_framework.response import Response

from slatebook.funnels import opportunities, serializers, services
from slatebook.funnels.models import TOTALS, Funnel, Opportunity, Stage
from slatebook.funnels.summaries import build_board, summarize_funnels
from slatebook.workspaces.access import Access
from slatebook.workspaces.base_views import WorkspaceViewSet, get_accessible_record

CRUD_ACTIONS = ["list", "retrieve", "create", "partial_update", "destroy"]


class FunnelViewSet(WorkspaceViewSet[Funnel]):
    queryset = Funnel.objects.order_by("created_at", "id")
    serializer_class = serializers.FunnelSerializer
    required_access = dict.fromkeys([*CRUD_ACTIONS, "get_board", "reorder_stages"], Access.FUNNELS)

    def serialize_funnel(self, funnel: Funnel) -> Any:
        return self.get_serializer(summarize_funnels([funnel], member=self.member)[0]).data

    def list(self, request: Request) -> Response:
        funnels = self.paginate_queryset(self.get_queryset()) or []
        summaries = summarize_funnels([*funnels], member=self.member)
        return self.get_paginated_response(self.get_serializer(summaries, many=True).data)

    def retrieve(self, request: Request, pk: UUID) -> Response:
        return Response(self.serialize_funnel(self.get_object()))

    @extend_schema(request=serializers.FunnelCreateSerializer)
    def create(self, request: Request) -> Response:
        fields = self.validate_body(serializers.FunnelCreateSerializer)
        funnel = services.create_funnel(actor=self.member, **fields)
        return Response(self.serialize_funnel(funnel), status=201)

    @extend_schema(request=serializers.FunnelUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        funnel = services.update_funnel(
            funnel=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.FunnelUpdateSerializer),
        )
        return Response(self.serialize_funnel(funnel))

    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_funnel(funnel=self.get_object(), actor=self.member)
        return Response(status=204)

    @extend_schema(
        parameters=[serializers.FunnelBoardQuerySerializer],
        responses=serializers.FunnelBoardSerializer,
    )
    @action(detail=True, url_path="board")
    def get_board(self, request: Request, pk: UUID) -> Response:
        options = self.validate_query(serializers.FunnelBoardQuerySerializer)
        board = build_board(self.get_object(), member=self.member, **options)
        return Response(serializers.FunnelBoardSerializer(board).data)

    @extend_schema(request=serializers.StageOrderSerializer)
    @action(detail=True, methods=["post"], url_path="reorder-stages")
    def reorder_stages(self, request: Request, pk: UUID) -> Response:
        funnel = self.get_object()
        services.reorder_stages(
            funnel=funnel, **self.validate_body(serializers.StageOrderSerializer)
        )
        return Response(self.serialize_funnel(funnel))


class StageViewSet(WorkspaceViewSet[Stage]):
    queryset = Stage.objects.all()
    serializer_class = serializers.StageSerializer
    required_access = dict.fromkeys(["create", "partial_update", "destroy"], Access.FUNNELS)

    @extend_schema(request=serializers.StageCreateSerializer)
    def create(self, request: Request) -> Response:
        stage = services.add_stage(**self.validate_body(serializers.StageCreateSerializer))
        return Response(self.get_serializer(stage).data, status=201)

    def partial_update(self, request: Request, pk: UUID) -> Response:
        stage = services.update_stage(
            stage=self.get_object(), **self.validate_body(serializers.StageSerializer)
        )
        return Response(self.get_serializer(stage).data)

    @extend_schema(parameters=[serializers.StageDeleteQuerySerializer])
    def destroy(self, request: Request, pk: UUID) -> Response:
        services.delete_stage(
            stage=self.get_object(), **self.validate_query(serializers.StageDeleteQuerySerializer)
        )
        return Response(status=204)


class OpportunityViewSet(RetrieveModelMixin, WorkspaceViewSet[Opportunity]):
    queryset = Opportunity.objects.select_display_fields().order_by_newest()
    serializer_class = serializers.OpportunitySerializer
    required_access = dict.fromkeys(
        [*CRUD_ACTIONS, "get_totals", "win", "lose", "reopen"], Access.FUNNELS
    )

    def filter_queryset(self, queryset: Any) -> Any:
        filters = self.validate_query(serializers.OpportunityQuerySerializer)
        if filters.pop("won_this_month", False):
            queryset = queryset.filter_won_this_month(self.member.workspace)
        return queryset.filter(**filters)

    def get_object(self) -> Opportunity:
        """Return the opportunity. One of a deleted contact is a 404, not a 403."""
        return get_accessible_record(
            self.queryset.filter(contact__deleted_at=None),
            member=self.member,
            record_id=self.kwargs["pk"],
        )

    @extend_schema(parameters=[serializers.OpportunityQuerySerializer])
    def list(self, request: Request) -> Response:
        rows = self.filter_queryset(self.queryset.filter_page_by_access(self.member))
        page = self.paginate_queryset(rows)
        return self.get_paginated_response(self.get_serializer(page, many=True).data)

    def create(self, request: Request) -> Response:
        fields = self.validate_body(serializers.OpportunitySerializer)
        opportunity = opportunities.create_opportunity(**fields)
        return Response(self.get_serializer(opportunity).data, status=201)

    @extend_schema(request=serializers.OpportunityUpdateSerializer)
    def partial_update(self, request: Request, pk: UUID) -> Response:
        opportunity = opportunities.update_opportunity(
            opportunity=self.get_object(),
            actor=self.member,
            **self.validate_body(serializers.OpportunityUpdateSerializer),
        )
        return Response(self.get_serializer(opportunity).data)

    def destroy(self, request: Request, pk: UUID) -> Response:
        opportunities.delete_opportunity(opportunity=self.get_object())
        return Response(status=204)

    @extend_schema(
        parameters=[serializers.OpportunityQuerySerializer],
        responses=serializers.OpportunityTotalsSerializer,
    )
    @action(detail=False, url_path="totals")
    def get_totals(self, request: Request) -> Response:
        return Response(self.filter_queryset(self.get_queryset()).aggregate(**TOTALS))

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def win(self, request: Request, pk: UUID) -> Response:
        return self.set_status(Opportunity.Status.WON)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def lose(self, request: Request, pk: UUID) -> Response:
        return self.set_status(Opportunity.Status.LOST)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"])
    def reopen(self, request: Request, pk: UUID) -> Response:
        return self.set_status(Opportunity.Status.OPEN)

    def set_status(self, status: Opportunity.Status) -> Response:
        opportunity = opportunities.set_opportunity_status(
            opportunity=self.get_object(), actor=self.member, status=status
        )
        return Response(self.get_serializer(opportunity).data)
