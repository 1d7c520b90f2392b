from django.db import models
from django.db.models import Q

from accounts.models import Site
from core.models import UuidModel
from shipping.models.assets import Asset
from shipping.models.shipments import Shipment
from shipping.rules.statuses import EventSource, EventType, MovementStatus


class AssetEvent(UuidModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    source = models.TextField(choices=EventSource)
    # The sender's eventId.
    external_id = models.TextField()
    # True for an event that the server adds on a shipment's dispatch or delivery.
    is_derived = models.BooleanField(default=False)
    type = models.TextField(choices=EventType)
    # The status that a status_changed event carries.
    status = models.TextField(choices=MovementStatus, null=True)
    at = models.DateTimeField()
    location = models.TextField(default="")
    dock = models.TextField(null=True)
    dock_key = models.TextField(default="")

    # How the sender named the asset. lookup_key is wms_id, or else the normalized marker code.
    wms_id = models.TextField(default="")
    marker_code = models.TextField(default="")
    lookup_key = models.TextField(default="")

    # Null while the event is pending: the WMS has not sent its asset.
    asset = models.ForeignKey(
        Asset, on_delete=models.PROTECT, null=True, related_name="events", db_index=False
    )
    shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    # The first still of the event.
    frame = models.ForeignKey(
        "LoadEvidence", on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["external_id", "site", "source", "is_derived"], name="event_external_id"
            )
        ]
        indexes = [
            models.Index(fields=["asset", "at"], name="event_asset"),
            models.Index(fields=["lookup_key"], name="event_lookup_key"),
            models.Index(
                fields=["site", "dock_key", "at"], condition=~Q(dock_key=""), name="event_dock"
            ),
        ]

    @property
    def pallet_marker_code(self) -> str:
        """The asset's marker, or for a pending event the code by which the sender named it."""
        return self.asset.marker_code if self.asset else self.lookup_key

    @property
    def frame_url(self) -> str | None:
        return self.frame.media_url if self.frame else None

    @property
    def frame_thumb_url(self) -> str | None:
        return self.frame.thumb_url if self.frame else None
