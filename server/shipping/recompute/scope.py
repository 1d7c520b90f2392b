from dataclasses import dataclass, field
from datetime import datetime
from uuid import UUID

from shipping.models import AssetEvent
from shipping.rules.times import MIN_TIME


@dataclass
class RecomputeScope:
    """What must be recomputed. Each stage adds what its results affect for the later stages."""

    # Shipments with a new record or dock command.
    record_shipment_ids: set[UUID] = field(default_factory=set)
    # Assets whose records, or whose shipments' manifests, changed.
    record_asset_ids: set[UUID] = field(default_factory=set)
    # Assets, and lookup keys of pending events, whose events must be replayed.
    replay_asset_ids: set[UUID] = field(default_factory=set)
    replay_lookup_keys: set[str] = field(default_factory=set)
    # Shipments to summarize, each with the time of the latest message that changed it.
    summary_times: dict[UUID, datetime] = field(default_factory=dict)

    def add_event(self, event: AssetEvent) -> None:
        if event.asset_id:
            self.replay_asset_ids.add(event.asset_id)
        else:
            self.replay_lookup_keys.add(event.lookup_key)

    def add_summary(self, shipment_id: UUID, changed_at: datetime = MIN_TIME) -> None:
        earlier_time = self.summary_times.get(shipment_id, MIN_TIME)
        self.summary_times[shipment_id] = max(earlier_time, changed_at)
