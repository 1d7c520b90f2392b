"""Stage 4: where each pallet is and which truck it is on, from its events."""

from collections import defaultdict

from django.db.models import Q

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import (
    Asset,
    AssetEvent,
    DockAssignment,
    LoadDiscrepancy,
    ManifestEntry,
    Shipment,
)
from shipping.recompute.discrepancies import save_discrepancies
from shipping.recompute.evidence import relink_event_evidence
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.discrepancies import derive_discrepancies
from shipping.rules.manifests import get_entry_order
from shipping.rules.movement import replay_events
from shipping.rules.outcomes import apply_asset_events, find_event_shipment_id
from shipping.rules.statuses import EventType
from shipping.rules.trucks import TruckIndex


def build_dock_condition(site: Site, events: list[AssetEvent]) -> Q:
    """Matches the assignments that may cover events, with one term for each date."""
    events_by_date = defaultdict(list)
    for event in events:
        if event.dock_key:
            events_by_date[event.at.date()].append(event)

    condition = Q()
    for date_events in events_by_date.values():
        times = [event.at for event in date_events]
        condition |= Q(
            Q(ended_at=None) | Q(ended_at__gte=min(times)),
            effective_from__lte=max(times),
            site=site,
            dock_key__in={event.dock_key for event in date_events},
        )
    return condition


def load_truck_index(
    site: Site, entries: list[ManifestEntry], events: list[AssetEvent]
) -> TruckIndex:
    """Loads every truck that entries or events may concern, and sets each entry.shipment."""
    shipment_ids = {entry.shipment_id for entry in entries}
    related_assignments = DockAssignment.objects.filter(
        Q(shipment__in=shipment_ids) | build_dock_condition(site, events)
    )
    assignments = DockAssignment.objects.filter(truck_id__in=related_assignments.values("truck_id"))
    truck_ids = {assignment.truck_id for assignment in assignments}
    shipments = Shipment.objects.filter(
        Q(id__in=shipment_ids) | Q(truck_id__in=truck_ids)
    ).in_bulk()
    for entry in entries:
        entry.shipment = shipments[entry.shipment_id]
    return TruckIndex(list(assignments), shipments.values())


def recompute_loads(site: Site, scope: RecomputeScope) -> None:
    assets = Asset.objects.in_bulk(scope.replay_asset_ids)
    entries = list(ManifestEntry.objects.filter(asset__in=scope.replay_asset_ids))
    is_pending = Q(site=site, asset=None, lookup_key__in=scope.replay_lookup_keys)
    stored_events = list(
        AssetEvent.objects.filter(Q(asset__in=scope.replay_asset_ids) | is_pending).exclude(
            type=EventType.DAMAGE_REPORTED
        )
    )
    asset_snapshot = RowSnapshot(Asset, assets.values())
    entry_snapshot = RowSnapshot(ManifestEntry, entries)
    event_snapshot = RowSnapshot(AssetEvent, stored_events)

    events = [event for event in stored_events if not event.is_derived]
    trucks = load_truck_index(site, entries, events)
    entries_by_asset = group_rows(sorted(entries, key=get_entry_order), "asset_id")
    events_by_asset = group_rows(events, "asset_id")

    derived_events: list[AssetEvent] = []
    discrepancies: list[LoadDiscrepancy] = []
    for asset in assets.values():
        asset_entries = entries_by_asset[asset.id]
        states, asset_derived_events = apply_asset_events(
            asset, asset_entries, events_by_asset[asset.id], trucks
        )
        derived_events += asset_derived_events
        discrepancies += derive_discrepancies(states, asset_entries, trucks)
    for pending_events in group_rows(events_by_asset[None], "lookup_key").values():
        discrepancies += derive_discrepancies(replay_events(pending_events), [], trucks)
    for event in events:
        event.shipment_id = find_event_shipment_id(event, entries_by_asset[event.asset_id], trucks)

    asset_snapshot.replace_rows(assets.values())
    event_snapshot.replace_rows([*events, *derived_events])
    for entry in entries:
        if entry.ended_at is None and entry.shipment.dispatched_at is None:
            scope.add_summary(entry.shipment_id)
    for entry in entry_snapshot.replace_rows(entries):
        scope.add_summary(entry.shipment_id, assets[entry.asset_id].updated_at)
    save_discrepancies(scope, events, discrepancies)
    relink_event_evidence(scope, events)
