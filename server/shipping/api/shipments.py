from django.db.models import F, Prefetch, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers

from core.scoping import SiteScopedDetailView, SiteScopedListView
from core.serializers import SiteQuerySerializer
from shipping.models import LoadEvidence, ManifestEntry, Shipment
from shipping.rules.statuses import ShipmentStatus
from shipping.selectors.manifests import filter_manifest
from shipping.selectors.search import search_shipments
from shipping.serializers.records import (
    LoadEvidenceSerializer,
    OpenShipmentSerializer,
    ShipmentAssetSerializer,
    ShipmentSerializer,
)

# Named tuples of the response's columns cost a fraction of model instances.
SHIPMENT_ROWS = Shipment.objects.values_list(
    *(field.source_attrs[0] for field in ShipmentSerializer().fields.values()),
    "dock_sort_key",
    named=True,
)
MANIFEST_ENTRIES = (
    filter_manifest(ManifestEntry.objects.all())
    .annotate(
        shipment_number=F("shipment__number"),
        loaded_at=F("load_event__at"),
        load_dock=F("load_event__dock"),
        load_source=F("load_event__source"),
    )
    .defer("load_periods")
)


class ShipmentQuerySerializer(SiteQuerySerializer):
    q = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=200,
        help_text="Part of a number, WMS id, plate or order reference, or a pallet's whole WMS id.",
    )
    status = serializers.ChoiceField(ShipmentStatus.values, required=False)
    at_dock = serializers.BooleanField(
        required=False, help_text="Only the shipments now at a dock, in dock order."
    )
    date_from = serializers.DateField(required=False, help_text="The earliest shippingDate.")
    date_to = serializers.DateField(required=False, help_text="The latest shippingDate.")


@extend_schema_view(get=extend_schema(operation_id="listShipments"))
class ShipmentListView(SiteScopedListView):
    """Lists shipments, the most recently updated first."""

    queryset = SHIPMENT_ROWS
    serializer_class = ShipmentSerializer
    query_serializer_class = ShipmentQuerySerializer

    def get_ordering(self) -> tuple[str, ...]:
        if self.query.get("at_dock"):
            return ("dock_sort_key", "number", "id")
        return ("-updated_at", "-id")

    def filter_queryset(self, shipments: QuerySet) -> QuerySet:
        if self.query.get("q"):
            shipments = search_shipments(shipments, self.query["q"])
        if "status" in self.query:
            shipments = shipments.filter(status=self.query["status"])
        if self.query.get("at_dock"):
            shipments = shipments.filter(is_at_dock=True)
        if "date_from" in self.query:
            shipments = shipments.filter(shipping_date__gte=self.query["date_from"])
        if "date_to" in self.query:
            shipments = shipments.filter(shipping_date__lte=self.query["date_to"])
        return shipments


@extend_schema_view(get=extend_schema(operation_id="getShipment"))
class ShipmentDetailView(SiteScopedDetailView):
    """Returns one shipment."""

    queryset = SHIPMENT_ROWS
    serializer_class = ShipmentSerializer


@extend_schema_view(get=extend_schema(operation_id="listOpenShipments"))
class OpenShipmentListView(SiteScopedListView):
    """Lists the shipments that are neither dispatched nor cancelled, each with its assets."""

    queryset = Shipment.objects.filter(closed_at=None).prefetch_related(
        Prefetch("manifest_entries", MANIFEST_ENTRIES, "manifest")
    )
    serializer_class = OpenShipmentSerializer
    # A shipment's number rarely changes, so paging during a busy shift omits none.
    ordering = ("-number", "-id")


@extend_schema_view(get=extend_schema(operation_id="listShipmentAssets"))
class ShipmentAssetListView(SiteScopedListView):
    """Lists a shipment's manifest by WMS id."""

    queryset = MANIFEST_ENTRIES
    serializer_class = ShipmentAssetSerializer
    parent_model = Shipment
    ordering = ("wms_id",)

    def filter_queryset(self, entries: QuerySet) -> QuerySet:
        return entries.filter(shipment=self.kwargs["id"])


@extend_schema_view(get=extend_schema(operation_id="listShipmentEvidence"))
class ShipmentEvidenceListView(SiteScopedListView):
    """Lists the clips and stills of a shipment's loading, the oldest first."""

    queryset = LoadEvidence.objects.select_related("event__asset")
    serializer_class = LoadEvidenceSerializer
    parent_model = Shipment
    ordering = ("captured_at", "id")

    def filter_queryset(self, evidence: QuerySet) -> QuerySet:
        return evidence.filter(shipment=self.kwargs["id"])
