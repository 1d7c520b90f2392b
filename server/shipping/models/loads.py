from copy import copy
from functools import cached_property

from django.db import models

from accounts.models import Site, User
from core.models import UuidModel
from shipping.models.assets import Asset
from shipping.models.events import AssetEvent
from shipping.models.shipments import Shipment
from shipping.rules.statuses import DiscrepancyType


class ManifestEntry(UuidModel):
    """A period in which a shipment lists an asset. It is derived from the shipment records."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, related_name="manifest_entries"
    )
    asset = models.ForeignKey(Asset, on_delete=models.PROTECT, related_name="manifest_entries")
    started_at = models.DateTimeField()
    # Null for an entry of the current manifest, which is final once the shipment is closed.
    ended_at = models.DateTimeField(null=True)

    # The load that has the asset on this shipment's truck, now or at dispatch.
    load_event = models.ForeignKey(
        AssetEvent, on_delete=models.PROTECT, null=True, related_name="+"
    )
    # [[start, end or null]] in ISO 8601: each period that the asset spent on that truck.
    load_periods = models.JSONField(default=list)
    # The values of the asset's WMS fields at dispatch, or null before dispatch.
    dispatched_data = models.JSONField(null=True)
    # The asset's movement_status and location as this shipment left them, or null before dispatch.
    dispatched_outcome = models.JSONField(null=True)

    @property
    def is_loaded(self) -> bool:
        return self.load_event_id is not None

    @cached_property
    def listed_asset(self) -> Asset:
        """The asset as this shipment shows it: as it is now, or a copy of it as dispatched."""
        if self.dispatched_data is None or self.dispatched_outcome is None:
            return self.asset
        asset = copy(self.asset)
        for name, value in {**self.dispatched_data, **self.dispatched_outcome}.items():
            setattr(asset, name, value)
        return asset


class LoadFault(UuidModel):
    """A wrong_truck or unknown_marker load, as it concerns one shipment."""

    site = models.ForeignKey(Site, on_delete=models.PROTECT, related_name="+")
    type = models.TextField(choices=DiscrepancyType)
    event = models.ForeignKey(AssetEvent, on_delete=models.PROTECT, related_name="+")
    # The shipment that lists the pallet, if any.
    listing_shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    # True where the pallet is on this shipment's truck, false where it is on another truck.
    is_aboard = models.BooleanField()

    class Meta:
        abstract = True

    @property
    def discrepancy_id(self) -> str:
        return f"{self.type}:{self.event_id}"


class LoadDiscrepancy(LoadFault):
    """Derived. It exists while the fault lasts, and stays if the shipment is dispatched with it."""

    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, related_name="discrepancies")
    is_dismissed = models.BooleanField(default=False)


class Dismissal(LoadFault):
    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, related_name="dismissals")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    note = models.TextField()
    dismissed_at = models.DateTimeField(auto_now_add=True)
