from django.db.models import F, QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import serializers
from rest_framework.exceptions import NotFound

from core.scoping import SiteScopedDetailView, SiteScopedListView
from core.serializers import SiteQuerySerializer
from shipping.models import Asset, AssetEvent
from shipping.rules.identifiers import MAX_MARKER_LENGTH
from shipping.selectors.search import find_asset_by_marker, search_assets
from shipping.serializers.records import AssetEventSerializer, AssetSerializer

ASSETS = Asset.objects.annotate(shipment_number=F("shipment__number"))


class AssetQuerySerializer(SiteQuerySerializer):
    q = serializers.CharField(
        required=False,
        allow_blank=True,
        max_length=MAX_MARKER_LENGTH,
        help_text="Part of a WMS id, marker code or SKU.",
    )
    wms_id = serializers.CharField(
        required=False, max_length=MAX_MARKER_LENGTH, help_text="A whole WMS id."
    )


@extend_schema_view(get=extend_schema(operation_id="listAssets"))
class AssetListView(SiteScopedListView):
    """Lists assets, the most recently updated first."""

    queryset = ASSETS
    serializer_class = AssetSerializer
    query_serializer_class = AssetQuerySerializer
    ordering = ("-updated_at", "-id")

    def filter_queryset(self, assets: QuerySet) -> QuerySet:
        if self.query.get("q"):
            assets = search_assets(assets, self.query["q"])
        if "wms_id" in self.query:
            assets = assets.filter(wms_id=self.query["wms_id"])
        return assets


@extend_schema_view(get=extend_schema(operation_id="getAsset"))
class AssetDetailView(SiteScopedDetailView):
    """Returns one asset."""

    queryset = ASSETS
    serializer_class = AssetSerializer


@extend_schema_view(
    get=extend_schema(operation_id="getAssetByMarker", parameters=[SiteQuerySerializer])
)
class AssetByMarkerView(SiteScopedDetailView):
    """Returns the newest holder of a marker, matched exactly or else by its normalized form."""

    queryset = ASSETS
    serializer_class = AssetSerializer

    def get_object(self) -> Asset:
        asset = find_asset_by_marker(self.get_queryset(), self.kwargs["code"])
        if asset is None:
            raise NotFound("Marker not registered")
        return asset


@extend_schema_view(get=extend_schema(operation_id="listAssetEvents"))
class AssetEventListView(SiteScopedListView):
    """Lists an asset's events, the newest first."""

    queryset = AssetEvent.objects.select_related("frame")
    serializer_class = AssetEventSerializer
    parent_model = Asset
    ordering = ("-at", "-is_derived", "-external_id", "-source")

    def filter_queryset(self, events: QuerySet) -> QuerySet:
        return events.filter(asset=self.kwargs["id"])
