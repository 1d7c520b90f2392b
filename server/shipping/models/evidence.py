from django.db import models
from django.db.models import Q

from accounts.models import FeedSource, Site
from core.models import UuidModel
from shipping.models.assets import Asset
from shipping.models.events import AssetEvent
from shipping.models.shipments import Shipment


class EvidenceKind(models.TextChoices):
    VIDEO = "video"
    IMAGE = "image"


class LoadEvidence(UuidModel):
    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    source = models.TextField(choices=FeedSource)
    # The sender's evidenceId.
    external_id = models.TextField()
    kind = models.TextField(choices=EvidenceKind)
    dock = models.TextField()
    captured_at = models.DateTimeField()
    received_at = models.DateTimeField(auto_now_add=True)

    # The sender names either an event (one pallet) or a shipment (the whole truck).
    external_event_id = models.TextField(default="")
    wms_shipment_id = models.TextField(default="")
    # Each link is null until its record arrives.
    event = models.ForeignKey(
        AssetEvent, on_delete=models.PROTECT, null=True, related_name="evidence"
    )
    asset = models.ForeignKey(
        Asset, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, null=True, related_name="evidence"
    )

    # The bytes as received. They are never changed or deleted.
    file = models.FileField(max_length=200)
    size_bytes = models.PositiveBigIntegerField()
    sha256 = models.CharField(max_length=64)

    thumbnail = models.FileField(max_length=200, blank=True)
    # Set only where a phone cannot play the original clip.
    playable_file = models.FileField(max_length=200, blank=True)
    duration_sec = models.FloatField(null=True)
    processed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["external_id", "site", "source"], name="evidence_external_id"
            )
        ]
        indexes = [
            models.Index(
                fields=["site"], condition=Q(event=None, shipment=None), name="evidence_pending"
            ),
            models.Index(
                fields=["received_at"], condition=Q(processed_at=None), name="evidence_unprocessed"
            ),
        ]

    @property
    def is_pending(self) -> bool:
        return self.event_id is None and self.shipment_id is None

    @property
    def media_url(self) -> str:
        return f"/evidence/{self.id}/media"

    @property
    def thumb_url(self) -> str | None:
        return f"/evidence/{self.id}/thumbnail" if self.thumbnail else None
