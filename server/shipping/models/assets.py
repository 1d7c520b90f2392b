from django.contrib.postgres.indexes import GinIndex
from django.db import models

from accounts.models import Site
from core.models import UuidModel
from shipping.models.shipments import Shipment
from shipping.rules.statuses import DAMAGED_STATUS, MovementStatus


class Asset(UuidModel):
    """The state derived from a pallet's records and events."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    wms_id = models.TextField()
    marker_code = models.TextField()
    normalized_marker_code = models.TextField()
    # The dispatch time of the asset's last shipment. Another asset may then take the marker.
    marker_released_at = models.DateTimeField(null=True)
    sku = models.TextField(default="")
    quantity = models.PositiveIntegerField(default=0)
    weight_kg = models.FloatField(null=True)
    # {"l", "w", "h"} in centimetres.
    dims = models.JSONField(null=True)
    wms_location = models.TextField(default="")

    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, null=True, related_name="+")
    movement_status = models.TextField(choices=MovementStatus, default=MovementStatus.RECEIVED)
    location = models.TextField(default="")
    open_report_count = models.PositiveIntegerField(default=0)

    # The upper-case WMS id, marker code and SKU, one on each line.
    search_text = models.TextField(default="")
    # The time of the latest message that changed the asset.
    updated_at = models.DateTimeField()

    class Meta:
        constraints = [models.UniqueConstraint(fields=["wms_id", "site"], name="asset_wms_id")]
        indexes = [
            models.Index(fields=["normalized_marker_code"], name="asset_marker"),
            models.Index(fields=["updated_at", "id"], name="asset_updated"),
            models.Index(fields=["site", "updated_at", "id"], name="asset_site_updated"),
            GinIndex(fields=["search_text"], opclasses=["gin_trgm_ops"], name="asset_search"),
        ]

    @property
    def status(self) -> str:
        return DAMAGED_STATUS if self.open_report_count else self.movement_status


class AssetRecord(models.Model):
    """What one message of the stock feed said about an asset."""

    asset = models.ForeignKey(Asset, on_delete=models.PROTECT, related_name="+")
    at = models.DateTimeField()
    # Only the fields that the message supplied.
    content = models.JSONField()
    content_hash = models.CharField(max_length=64)


class ManifestItem(models.Model):
    """What a manifest said about an asset, at the time of each ShipmentRecord with its hash.

    A recurring export repeats a manifest hundreds of times, so its items are stored once.
    """

    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, related_name="+")
    manifest_hash = models.CharField(max_length=64)
    asset = models.ForeignKey(Asset, on_delete=models.PROTECT, related_name="+")
    # Only the fields that the manifest supplied.
    content = models.JSONField()
