"""Links events to the assets that they name."""

from copy import copy
from uuid import UUID

from django.db.models import Q

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import Asset, AssetEvent
from shipping.recompute.asset_history import AssetHistory
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.marker_holders import find_marker_holder, get_release_time
from shipping.rules.markers import normalize_marker_code
from shipping.rules.records import derive_asset_data
from shipping.rules.statuses import EventType


def is_before_dispatch(event: AssetEvent, holder: Asset) -> bool:
    """True if event's asset was dispatched after event, and before holder released the marker."""
    return AssetEvent.objects.filter(
        asset=event.asset_id,
        type=EventType.DISPATCHED,
        is_derived=True,
        at__gte=event.at,
        at__lt=get_release_time(holder),
    ).exists()


def is_before_relabelling(event: AssetEvent, candidates: list[Asset]) -> bool:
    """True if event's asset had the marker at event's time, and has another one now."""
    if event.asset_id is None or any(asset.id == event.asset_id for asset in candidates):
        return False
    records = AssetHistory([event.asset_id]).get_records(event.asset_id, event.at)
    if not records:
        return True
    return normalize_marker_code(derive_asset_data(records)["marker_code"]) == event.lookup_key


def find_marker_asset_id(event: AssetEvent, candidates: list[Asset]) -> UUID | None:
    """candidates have event's marker now. An asset keeps the events of its own earlier use."""
    holder = find_marker_holder(candidates, event.marker_code, event.at)
    if holder is None or holder.id == event.asset_id:
        return event.asset_id
    if event.asset_id is None:
        return holder.id
    keeps_asset = is_before_dispatch(event, holder) or is_before_relabelling(event, candidates)
    return event.asset_id if keeps_asset else holder.id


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
        else:
            event.asset_id = find_marker_asset_id(event, assets_by_marker[event.lookup_key])


def relink_events(site: Site, scope: RecomputeScope, changed_assets: list[Asset]) -> None:
    """Links the pending events of changed_assets, and those of a marker that changed holder."""
    keys = {key for asset in changed_assets for key in (asset.wms_id, asset.normalized_marker_code)}
    stored_events = AssetEvent.objects.filter(
        Q(asset=None) | Q(wms_id=""), site=site, lookup_key__in=keys
    ).in_bulk()
    events = [copy(event) for event in stored_events.values()]
    set_event_assets(site, events)
    for event in RowSnapshot(AssetEvent, stored_events.values()).replace_rows(events):
        scope.add_event(stored_events[event.id])
        scope.add_event(event)
