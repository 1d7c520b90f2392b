"""Links events to the assets that they name."""

from django.db.models import Q

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import Asset, AssetEvent
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.marker_holders import find_marker_holder


def set_event_assets(site: Site, events: list[AssetEvent]) -> None:
    """Sets each event's asset_id, or leaves it None if the WMS has not sent the asset."""
    wms_ids = {event.wms_id for event in events if event.wms_id}
    marker_keys = {event.lookup_key for event in events if not event.wms_id}
    assets = Asset.objects.filter(
        Q(wms_id__in=wms_ids) | Q(normalized_marker_code__in=marker_keys), site=site
    ).only("wms_id", "marker_code", "normalized_marker_code", "marker_released_at")
    asset_ids_by_wms_id = {asset.wms_id: asset.id for asset in assets}
    assets_by_marker = group_rows(assets, "normalized_marker_code")

    for event in events:
        if event.wms_id:
            event.asset_id = asset_ids_by_wms_id.get(event.wms_id)
            continue
        candidates = assets_by_marker[event.lookup_key]
        # A relabelled asset is no longer a candidate, and keeps the events of its old marker.
        is_relabelled = event.asset_id and all(asset.id != event.asset_id for asset in candidates)
        holder = find_marker_holder(candidates, event.marker_code, event.at)
        if holder and not is_relabelled:
            event.asset_id = holder.id


def relink_events(site: Site, scope: RecomputeScope, changed_assets: list[Asset]) -> None:
    """Links the pending events of changed_assets, and those of a marker that changed holder."""
    keys = {key for asset in changed_assets for key in (asset.wms_id, asset.normalized_marker_code)}
    events = list(
        AssetEvent.objects.filter(Q(asset=None) | Q(wms_id=""), site=site, lookup_key__in=keys)
    )
    snapshot = RowSnapshot(AssetEvent, events)
    for event in events:
        scope.add_event(event)
    set_event_assets(site, events)
    for event in snapshot.replace_rows(events):
        scope.add_event(event)
