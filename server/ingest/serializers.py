from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from core.fields import IdentifierField, OptionalTextField, SiteDateTimeField
from core.serializers import CamelCaseSerializer, ErrorSerializer
from shipping.rules.identifiers import MAX_DOCK_LENGTH, MAX_MARKER_LENGTH
from shipping.rules.statuses import EventType, IngestStatus, MovementStatus, ShipmentStatus
from shipping.serializers.records import DimensionsSerializer

MAX_BATCH_SIZE = 1000
MAX_MANIFEST_SIZE = 5000
MAX_QUANTITY = 1_000_000_000
MAX_WEIGHT_KG = 1_000_000


class AssetInputSerializer(CamelCaseSerializer):
    wms_id = IdentifierField()
    marker_code = IdentifierField(
        max_length=MAX_MARKER_LENGTH, required=False, allow_blank=True, allow_null=True
    )
    sku = OptionalTextField(max_length=2000)
    quantity = serializers.IntegerField(
        min_value=0, max_value=MAX_QUANTITY, required=False, allow_null=True
    )
    weight_kg = serializers.FloatField(
        min_value=0, max_value=MAX_WEIGHT_KG, required=False, allow_null=True
    )
    dims = DimensionsSerializer(required=False, allow_null=True)
    location = OptionalTextField()


class StockInputSerializer(AssetInputSerializer):
    at = SiteDateTimeField(required=False)


class ShipmentInputSerializer(CamelCaseSerializer):
    wms_shipment_id = IdentifierField()
    at = SiteDateTimeField()
    number = IdentifierField(required=False)
    destination = serializers.CharField(max_length=300, required=False)
    truck_plate = OptionalTextField(max_length=50)
    carrier = OptionalTextField()
    order_reference = OptionalTextField(max_length=2000)
    seal_number = OptionalTextField()
    status = serializers.ChoiceField(ShipmentStatus.values, required=False)
    dock = OptionalTextField(max_length=MAX_DOCK_LENGTH)
    expected_asset_count = serializers.IntegerField(
        min_value=0, max_value=MAX_MANIFEST_SIZE, required=False, allow_null=True
    )
    assets = serializers.ListField(
        child=AssetInputSerializer(), max_length=MAX_MANIFEST_SIZE, required=False
    )


class EventInputSerializer(CamelCaseSerializer):
    event_id = IdentifierField(max_length=200)
    wms_id = IdentifierField(required=False, allow_blank=True, allow_null=True)
    marker_code = IdentifierField(
        max_length=MAX_MARKER_LENGTH, required=False, allow_blank=True, allow_null=True
    )
    type = serializers.ChoiceField(
        [value for value in EventType.values if value != EventType.DAMAGE_REPORTED]
    )
    status = serializers.ChoiceField(MovementStatus.values, required=False, allow_null=True)
    at = SiteDateTimeField()
    dock = OptionalTextField(max_length=MAX_DOCK_LENGTH)
    location = OptionalTextField()

    def validate(self, data: dict[str, Any]) -> dict[str, Any]:
        if not data.get("wms_id") and not data.get("marker_code"):
            raise serializers.ValidationError({"wmsId": "Send wmsId or markerCode."})
        if data["type"] == EventType.STATUS_CHANGED and not data.get("status"):
            raise serializers.ValidationError({"status": "A status_changed event needs a status."})
        return data


def create_batch_field(item_serializer: type[serializers.Serializer]) -> serializers.ListField:
    """Checks only the list's length. item_serializer describes the items in the OpenAPI file."""

    @extend_schema_field(item_serializer)
    class UnvalidatedItemField(serializers.Field):
        def run_validation(self, data: Any = None) -> Any:
            return data

    return serializers.ListField(child=UnvalidatedItemField(), max_length=MAX_BATCH_SIZE)


class ShipmentBatchSerializer(serializers.Serializer):
    shipments = create_batch_field(ShipmentInputSerializer)


class AssetBatchSerializer(serializers.Serializer):
    assets = create_batch_field(StockInputSerializer)


class EventBatchSerializer(serializers.Serializer):
    events = create_batch_field(EventInputSerializer)


class ItemResultSerializer(serializers.Serializer):
    status = serializers.ChoiceField(IngestStatus.values)
    id = serializers.UUIDField(required=False)
    error = ErrorSerializer(required=False)


class BatchResultSerializer(serializers.Serializer):
    results = ItemResultSerializer(many=True)


class HeartbeatSerializer(CamelCaseSerializer):
    dock = serializers.CharField(max_length=MAX_DOCK_LENGTH)
    is_streaming = serializers.BooleanField()


class ServerTimeSerializer(CamelCaseSerializer):
    server_time = serializers.DateTimeField()
