"""Derives what a pallet's events mean for the pallet and for each shipment that lists it."""

from datetime import datetime
from itertools import zip_longest
from uuid import UUID, uuid5

from shipping.models import Asset, AssetEvent, ManifestEntry
from shipping.rules.manifests import find_listing_entry, get_remaining_entries
from shipping.rules.movement import MovementReplay, MovementState, get_event_status, get_state_index
from shipping.rules.statuses import EventSource, EventType, MovementStatus, ShipmentStatus
from shipping.rules.times import MAX_TIME, format_time
from shipping.rules.trucks import TruckIndex

IN_TRANSIT_LOCATION = "In transit"


def set_entry_load(
    entry: ManifestEntry, entries: list[ManifestEntry], replay: MovementReplay, trucks: TruckIndex
) -> None:
    """Sets entry.load_event and entry.load_periods, counting loads up to the time of dispatch."""
    shipment = entry.shipment
    entry.load_event_id = None
    entry.load_periods = []
    if entry.ended_at or shipment.cancelled_at:
        return

    all_states = replay.advance_to(shipment.dispatched_at or MAX_TIME)
    states = all_states[get_state_index(all_states, entry.started_at) :]
    for state, next_state in zip_longest(states, states[1:]):
        load = state.on_site_load
        if load is None or trucks.find_load_truck(load, entries) != shipment.truck_id:
            continue
        if next_state is None:
            entry.load_event_id = load.id
            entry.load_periods.append([format_time(state.at), None])
        else:
            entry.load_periods.append([format_time(state.at), format_time(next_state.at)])


def build_dispatch_events(
    entry: ManifestEntry, next_entry: ManifestEntry | None, dispatched_at: datetime
) -> list[AssetEvent]:
    """Returns the events that a shipment's dispatch and delivery add to a pallet on its truck."""
    shipment = entry.shipment
    events = [AssetEvent(type=EventType.DISPATCHED, at=dispatched_at, location=IN_TRANSIT_LOCATION)]
    delivered_at = shipment.status_times.get(ShipmentStatus.DELIVERED)
    # A pallet that another shipment listed before the delivery has come back to the site.
    if delivered_at and (next_entry is None or delivered_at <= next_entry.started_at):
        events.append(
            AssetEvent(
                type=EventType.STATUS_CHANGED,
                status=MovementStatus.DELIVERED,
                at=delivered_at,
                location=shipment.destination,
            )
        )
    for index, event in enumerate(events):
        event.id = uuid5(entry.id, event.type)
        event.external_id = f"{entry.id}:{index}"
        event.source = EventSource.WMS
        event.is_derived = True
        event.site_id = entry.site_id
        event.asset_id = entry.asset_id
        event.shipment_id = entry.shipment_id
    return events


def apply_asset_events(
    asset: Asset, entries: list[ManifestEntry], events: list[AssetEvent], trucks: TruckIndex
) -> tuple[list[MovementState], list[AssetEvent]]:
    """Updates asset and its ordered entries. Returns its states and its derived events."""
    derived_events: list[AssetEvent] = []
    replay = MovementReplay(events)
    for entry, next_entry in zip_longest(entries, entries[1:]):
        set_entry_load(entry, entries, replay, trucks)
        dispatched_at = entry.shipment.dispatched_at
        if entry.dispatched_data is None or dispatched_at is None:
            entry.dispatched_outcome = None
            continue

        if entry.load_event_id:
            for event in build_dispatch_events(entry, next_entry, dispatched_at):
                replay.advance_to(event.at)
                replay.add_event(event)
                derived_events.append(event)
        outcome = replay.advance_to(dispatched_at)[-1]
        entry.dispatched_outcome = {
            "movement_status": outcome.status,
            "location": outcome.location or entry.dispatched_data["wms_location"],
        }

    states = replay.advance_to(MAX_TIME)
    asset.movement_status = states[-1].status
    asset.location = states[-1].location or asset.wms_location
    asset.updated_at = max(asset.updated_at, states[-1].at)
    return states, derived_events


def find_event_shipment_id(
    event: AssetEvent, entries: list[ManifestEntry], trucks: TruckIndex
) -> UUID | None:
    """A load or unload belongs to a shipment on its truck, so that it proves no other's loading."""
    if event.type != EventType.UNLOADED and get_event_status(event) != MovementStatus.LOADED:
        entry = find_listing_entry(entries, event.at)
        return entry.shipment_id if entry else None

    truck_id = trucks.find_load_truck(event, entries)
    shipment_ids = trucks.get_shipment_ids(truck_id)
    truck_entries = [entry for entry in entries if entry.shipment_id in shipment_ids]
    for entry in reversed(get_remaining_entries(truck_entries, event.at)):
        shipment = entry.shipment
        if truck_id in (shipment.truck_id, trucks.get_shipment_truck(shipment.id, event.at)):
            return shipment.id
    dock_assignment = trucks.find_dock_assignment(event)
    return dock_assignment.shipment_id if dock_assignment else None
