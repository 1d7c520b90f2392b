from datetime import datetime

from django.contrib.postgres.fields import ArrayField
from django.contrib.postgres.indexes import GinIndex
from django.db import models
from django.db.models import Q

from accounts.models import Site
from core.models import UuidModel
from shipping.rules.statuses import ShipmentStatus


class Shipment(UuidModel):
    """The state derived from a shipment's records, dock commands and pallets' events."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    wms_shipment_id = models.TextField()
    number = models.TextField()
    destination = models.TextField()
    truck_plate = models.TextField(null=True)
    carrier = models.TextField(null=True)
    order_reference = models.TextField(null=True)
    seal_number = models.TextField(null=True)

    status = models.TextField(choices=ShipmentStatus, default=ShipmentStatus.PLANNED)
    # [{"status", "at"}] in status order, with ISO 8601 times.
    status_history = models.JSONField(default=list)
    # The time of dispatch or cancellation. A shipment is open while it is null.
    closed_at = models.DateTimeField(null=True)
    # The site's date of dispatch, or before dispatch the date of the current status.
    shipping_date = models.DateField()

    # The WMS's own expectedAssetCount, or 0 where it sent none.
    reported_asset_count = models.PositiveIntegerField(default=0)
    expected_asset_count = models.PositiveIntegerField(default=0)
    loaded_asset_count = models.PositiveIntegerField(default=0)

    # The truck_id of the last dock assignment, or with no assignment the shipment's own id.
    truck_id = models.UUIDField(db_index=True)
    dock = models.TextField(null=True)
    dock_sort_key = models.TextField(default="")
    dock_started_at = models.DateTimeField(null=True)
    is_at_dock = models.BooleanField(default=False)
    has_discrepancy = models.BooleanField(default=False)
    has_evidence = models.BooleanField(default=False)

    # The upper-case number, WMS id and order reference, one on each line.
    search_text = models.TextField(default="")
    plate_key = models.TextField(default="")
    # The upper-case WMS ids of the manifest, so that a search needs one index and no join.
    asset_keys = ArrayField(models.TextField(), default=list)
    # The time of the latest message that changed the shipment.
    updated_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["site", "wms_shipment_id"], name="shipment_wms_id")
        ]
        indexes = [
            models.Index(fields=["updated_at", "id"], name="shipment_updated"),
            models.Index(fields=["site", "updated_at", "id"], name="shipment_site_updated"),
            models.Index(fields=["site", "status", "updated_at", "id"], name="shipment_status"),
            models.Index(fields=["site", "shipping_date"], name="shipment_date"),
            models.Index(fields=["site", "id"], condition=Q(closed_at=None), name="shipment_open"),
            models.Index(fields=["site"], condition=Q(is_at_dock=True), name="shipment_at_dock"),
            # Without the site column, a search also scans a B-tree for all of the site's rows.
            GinIndex(
                fields=["site", "search_text", "plate_key", "asset_keys"],
                opclasses=["uuid_ops", "gin_trgm_ops", "gin_trgm_ops", "array_ops"],
                fastupdate=False,
                name="shipment_search",
            ),
        ]

    @property
    def status_times(self) -> dict[str, datetime]:
        return {step["status"]: datetime.fromisoformat(step["at"]) for step in self.status_history}

    @property
    def cancelled_at(self) -> datetime | None:
        return self.closed_at if self.status == ShipmentStatus.CANCELLED else None

    @property
    def dispatched_at(self) -> datetime | None:
        return None if self.status == ShipmentStatus.CANCELLED else self.closed_at


class ShipmentRecord(UuidModel):
    """What one WMS message said about a shipment."""

    shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, related_name="records", db_index=False
    )
    at = models.DateTimeField()
    # Only the fields that the message supplied.
    content = models.JSONField()
    # Names the manifest's ManifestItems. Empty where the message had no manifest.
    manifest_hash = models.CharField(max_length=64)
    # Covers the whole message. It detects repeats and breaks ties on `at`.
    content_hash = models.CharField(max_length=64)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["shipment", "content_hash"], name="shipment_record_hash"
            )
        ]
