from typing import Any

from rest_framework import serializers

from accounts.models import FeedSource
from core.row_serializer import RowSerializer
from core.serializers import CamelCaseSerializer
from shipping.models import LoadDiscrepancy
from shipping.rules.statuses import DiscrepancyType, ShipmentStatus, WarningType


class TruckShipmentSerializer(RowSerializer):
    id = serializers.UUIDField()
    number = serializers.CharField()
    status = serializers.ChoiceField(ShipmentStatus.values)
    expected_asset_count = serializers.IntegerField()
    loaded_asset_count = serializers.IntegerField()


class DiscrepancySerializer(RowSerializer):
    id = serializers.CharField()
    type = serializers.ChoiceField(DiscrepancyType.values)
    asset_id = serializers.UUIDField(source="asset.id", allow_null=True)
    wms_id = serializers.CharField(source="asset.wms_id", allow_null=True)
    marker_code = serializers.CharField(allow_null=True)
    shipment_id = serializers.UUIDField(
        source="shipment.id", allow_null=True, help_text="The shipment that lists the pallet."
    )
    shipment_number = serializers.CharField(source="shipment.number", allow_null=True)
    location = serializers.CharField(allow_null=True)
    dock = serializers.CharField(source="load.dock", allow_null=True)
    at = serializers.DateTimeField(source="load.at", allow_null=True)
    is_aboard = serializers.BooleanField(help_text="The pallet is on the truck being checked.")
    frame_url = serializers.CharField(source="load.frame_url", allow_null=True)
    frame_thumb_url = serializers.CharField(source="load.frame_thumb_url", allow_null=True)


class DismissedDiscrepancySerializer(DiscrepancySerializer):
    note = serializers.CharField(source="dismissal.note")
    dismissed_by_name = serializers.CharField(source="dismissal.user.display_name")
    dismissed_at = serializers.DateTimeField(source="dismissal.dismissed_at")


class LoadWarningSerializer(RowSerializer):
    type = serializers.ChoiceField(WarningType.values)
    asset_id = serializers.UUIDField(source="asset.id", allow_null=True)
    wms_id = serializers.CharField(source="asset.wms_id", allow_null=True)
    dock = serializers.CharField(allow_null=True)
    last_seen_at = serializers.DateTimeField(allow_null=True)


class LoadCheckSerializer(RowSerializer):
    """Covers a truck: the shipment, and any other open shipment on it."""

    is_ready = serializers.BooleanField()
    expected_asset_count = serializers.IntegerField()
    loaded_asset_count = serializers.IntegerField()
    shipments = TruckShipmentSerializer(many=True)
    discrepancies = DiscrepancySerializer(many=True)
    dismissals = DismissedDiscrepancySerializer(many=True)
    warnings = LoadWarningSerializer(many=True)


# Also a socket message, so it converts ids and times to strings itself.
class LoadAlertSerializer(CamelCaseSerializer):
    discrepancy_id = serializers.CharField()
    discrepancy_type = serializers.ChoiceField(
        [DiscrepancyType.WRONG_TRUCK.value, DiscrepancyType.UNKNOWN_MARKER.value], source="type"
    )
    site_id = serializers.UUIDField()
    shipment_id = serializers.UUIDField()
    shipment_number = serializers.CharField(source="shipment.number")
    is_aboard = serializers.BooleanField()
    asset_id = serializers.UUIDField(source="event.asset_id", allow_null=True)
    wms_id = serializers.CharField(source="event.asset.wms_id", allow_null=True)
    marker_code = serializers.CharField(source="event.pallet_marker_code")
    dock = serializers.CharField(source="event.dock", allow_null=True)
    at = serializers.DateTimeField(source="event.at", format="iso-8601")


def serialize_alert_message(discrepancy: LoadDiscrepancy) -> dict[str, Any]:
    return {"type": "load_discrepancy", **LoadAlertSerializer(discrepancy).data}


class FeedStatusSerializer(RowSerializer):
    id = serializers.UUIDField()
    site_id = serializers.UUIDField()
    source = serializers.ChoiceField(FeedSource.values)  # type: ignore[assignment]
    dock = serializers.CharField(allow_null=True)
    last_seen_at = serializers.DateTimeField()
    is_online = serializers.BooleanField(allow_null=True, help_text="Null for the WMS.")
