"""How damage reports show on an asset. The caller holds the site's lock."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone

from shipping.models import Asset, AssetEvent
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
from shipping.rules.movement import get_state_at, replay_events
from shipping.rules.statuses import EventSource, EventType
from shipping.rules.times import MIN_TIME


def add_damage_event(asset: Asset, report_id: UUID, at: datetime, shipment_id: UUID | None) -> None:
    state = get_state_at(replay_events(asset.events.all()), max(at, MIN_TIME))
    AssetEvent.objects.create(
        site_id=asset.site_id,
        source=EventSource.USER,
        external_id=str(report_id),
        type=EventType.DAMAGE_REPORTED,
        at=at,
        location=state.location or asset.wms_location,
        wms_id=asset.wms_id,
        lookup_key=asset.wms_id,
        asset=asset,
        shipment_id=shipment_id,
    )


def set_open_report_count(asset: Asset, count: int) -> None:
    """Also publishes the change to the asset and to the shipments on its truck."""
    asset.open_report_count = count
    asset.updated_at = timezone.now()
    asset.save(update_fields=["open_report_count", "updated_at"])
    recompute_state(asset.site, RecomputeScope(replay_asset_ids={asset.id}))
