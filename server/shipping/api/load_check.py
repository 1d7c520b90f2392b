from uuid import UUID

from django.db.models import F
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.authentication import get_request_user
from core.fields import SiteDateTimeField
from core.permissions import SUPERVISOR_ROLES
from core.scoping import SiteScopedListView, SiteScopedView
from core.serializers import CamelCaseSerializer, validate_input
from shipping.models import FeedStatus, LoadDiscrepancy, Shipment
from shipping.rules.identifiers import MAX_DOCK_LENGTH
from shipping.selectors.load_alerts import filter_load_alerts
from shipping.selectors.load_check import get_load_check
from shipping.serializers.load_check import (
    FeedStatusSerializer,
    LoadAlertSerializer,
    LoadCheckSerializer,
)
from shipping.serializers.records import ShipmentSerializer
from shipping.services.supervision import assign_dock, dismiss_discrepancy


class DockInputSerializer(CamelCaseSerializer):
    dock = serializers.CharField(max_length=MAX_DOCK_LENGTH)
    started_at = SiteDateTimeField(required=False, allow_null=True)


class DismissalInputSerializer(CamelCaseSerializer):
    discrepancy_id = serializers.CharField(max_length=100)
    note = serializers.CharField(max_length=500)


class LoadCheckView(SiteScopedView):
    """Says whether every right pallet, and no wrong one, is on the shipment's truck."""

    queryset = Shipment.objects.all()

    @extend_schema(operation_id="getLoadCheck", responses=LoadCheckSerializer)
    def get(self, request: Request, id: UUID) -> Response:
        return Response(LoadCheckSerializer(get_load_check(self.get_object())).data)


class DockView(SiteScopedView):
    """Assigns a dock from now on. With startedAt, corrects the current assignment instead."""

    queryset = Shipment.objects.select_related("site")
    write_roles = SUPERVISOR_ROLES

    @extend_schema(
        operation_id="assignDock", request=DockInputSerializer, responses=ShipmentSerializer
    )
    def put(self, request: Request, id: UUID) -> Response:
        shipment = self.get_object()
        data = validate_input(DockInputSerializer, request.data, site=shipment.site)
        assign_dock(shipment, get_request_user(request), **data)
        return Response(ShipmentSerializer(shipment).data)


class DismissalView(SiteScopedView):
    """Dismisses a wrong_truck or unknown_marker discrepancy. No count changes."""

    queryset = Shipment.objects.all()
    write_roles = SUPERVISOR_ROLES

    @extend_schema(
        operation_id="dismissDiscrepancy",
        request=DismissalInputSerializer,
        responses={201: LoadCheckSerializer},
    )
    def post(self, request: Request, id: UUID) -> Response:
        shipment = self.get_object()
        data = validate_input(DismissalInputSerializer, request.data)
        dismiss_discrepancy(shipment, get_request_user(request), **data)
        return Response(LoadCheckSerializer(get_load_check(shipment)).data, status=201)


@extend_schema_view(get=extend_schema(operation_id="listLoadAlerts"))
class LoadAlertListView(SiteScopedListView):
    """Lists the undismissed wrong-truck and unknown-marker loads of open shipments."""

    queryset = filter_load_alerts(LoadDiscrepancy.objects.all()).annotate(at=F("event__at"))
    serializer_class = LoadAlertSerializer
    ordering = ("-at", "-id")


@extend_schema_view(get=extend_schema(operation_id="listFeedStatuses"))
class FeedStatusListView(SiteScopedListView):
    """Lists when the WMS and each camera last sent data."""

    queryset = FeedStatus.objects.all()
    serializer_class = FeedStatusSerializer
    ordering = ("-source", "dock_key", "id")
