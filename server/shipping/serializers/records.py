from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.row_serializer import RowSerializer
from shipping.models import EvidenceKind
from shipping.rules.statuses import (
    ASSET_STATUSES,
    EventSource,
    EventType,
    MovementStatus,
    ShipmentStatus,
)


class StatusStepSerializer(serializers.Serializer):
    status = serializers.ChoiceField(ShipmentStatus.values)
    at = serializers.DateTimeField()


@extend_schema_field(StatusStepSerializer(many=True))
class StatusHistoryField(serializers.JSONField):
    """The stored JSON already has the response's form."""


class ShipmentSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    wms_shipment_id = serializers.CharField()
    number = serializers.CharField()
    truck_plate = serializers.CharField(allow_null=True)
    destination = serializers.CharField()
    carrier = serializers.CharField(allow_null=True)
    order_reference = serializers.CharField(allow_null=True)
    seal_number = serializers.CharField(allow_null=True)
    status = serializers.ChoiceField(ShipmentStatus.values)
    expected_asset_count = serializers.IntegerField()
    loaded_asset_count = serializers.IntegerField()
    status_history = StatusHistoryField()
    shipping_date = serializers.DateField(
        help_text="The site's date of dispatch, or before dispatch that of the current status."
    )
    dock = serializers.CharField(allow_null=True, help_text="The truck's current or last dock.")
    dock_started_at = serializers.DateTimeField(allow_null=True)
    is_at_dock = serializers.BooleanField()
    has_discrepancy = serializers.BooleanField(
        help_text="The truck has an undismissed wrong_truck or unknown_marker discrepancy."
    )
    has_evidence = serializers.BooleanField()
    updated_at = serializers.DateTimeField()


class DimensionsSerializer(serializers.Serializer):
    """Length, width and height in centimetres."""

    def get_fields(self) -> dict[str, serializers.Field]:
        return {axis: serializers.FloatField(min_value=0, max_value=100_000) for axis in "lwh"}


class AssetSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    wms_id = serializers.CharField()
    marker_code = serializers.CharField()
    shipment_id = serializers.UUIDField(allow_null=True)
    shipment_number = serializers.CharField(allow_null=True)
    sku = serializers.CharField()
    quantity = serializers.IntegerField()
    weight_kg = serializers.FloatField(allow_null=True)
    dims = DimensionsSerializer(allow_null=True)
    status = serializers.ChoiceField(ASSET_STATUSES)
    movement_status = serializers.ChoiceField(MovementStatus.values)
    location = serializers.CharField()
    updated_at = serializers.DateTimeField()


class ShipmentAssetSerializer(RowSerializer):
    """An asset on a manifest. After dispatch it has the data and outcome that it had then."""

    shipment_id = serializers.UUIDField()
    shipment_number = serializers.CharField()
    is_loaded = serializers.BooleanField()
    loaded_at = serializers.DateTimeField(allow_null=True)
    load_dock = serializers.CharField(allow_null=True)
    load_source = serializers.ChoiceField(EventSource.values, allow_null=True)

    def get_fields(self) -> dict[str, serializers.Field]:
        asset_fields = AssetSerializer().get_fields()
        for name, field in asset_fields.items():
            field.source = f"listed_asset.{field.source or name}"
        return {**asset_fields, **super().get_fields()}


class OpenShipmentSerializer(ShipmentSerializer):
    assets = ShipmentAssetSerializer(source="manifest", many=True)


class AssetEventSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    asset_id = serializers.UUIDField()
    shipment_id = serializers.UUIDField(allow_null=True)
    type = serializers.ChoiceField(EventType.values)
    status = serializers.ChoiceField(MovementStatus.values, allow_null=True)
    at = serializers.DateTimeField()
    location = serializers.CharField()
    dock = serializers.CharField(allow_null=True)
    source = serializers.ChoiceField(EventSource.values)  # type: ignore[assignment]
    frame_url = serializers.CharField(allow_null=True)
    frame_thumb_url = serializers.CharField(allow_null=True)


class LoadEvidenceSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    shipment_id = serializers.UUIDField()
    asset_id = serializers.UUIDField(allow_null=True)
    asset_wms_id = serializers.CharField(source="event.asset.wms_id", allow_null=True)
    marker_code = serializers.CharField(source="event.pallet_marker_code", allow_null=True)
    event_type = serializers.ChoiceField(EventType.values, source="event.type", allow_null=True)
    dock = serializers.CharField()
    kind = serializers.ChoiceField(EvidenceKind.values)
    media_url = serializers.CharField()
    thumb_url = serializers.CharField(allow_null=True)
    captured_at = serializers.DateTimeField()
    duration_sec = serializers.FloatField(allow_null=True)
    size_bytes = serializers.IntegerField()
    sha256 = serializers.CharField()
