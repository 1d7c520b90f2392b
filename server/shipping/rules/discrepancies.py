"""A pallet counts only on its shipment's truck. On any other it is a fault for both shipments."""

from datetime import datetime
from uuid import UUID, uuid5

from shipping.models import AssetEvent, LoadDiscrepancy, ManifestEntry, Shipment
from shipping.rules.manifests import find_listing_entry
from shipping.rules.movement import MovementState, get_state_at
from shipping.rules.statuses import DiscrepancyType
from shipping.rules.times import MAX_TIME
from shipping.rules.trucks import TruckIndex


def is_right_truck(
    truck_id: UUID | None, shipment: Shipment, at: datetime, trucks: TruckIndex
) -> bool:
    is_cancelled = shipment.cancelled_at is not None and shipment.cancelled_at <= at
    return not is_cancelled and truck_id == trucks.get_shipment_truck(shipment.id, at)


def find_discrepancy(
    shipment: Shipment,
    states: list[MovementState],
    entries: list[ManifestEntry],
    trucks: TruckIndex,
    truck_ids_by_load: dict[AssetEvent, UUID | None],
) -> LoadDiscrepancy | None:
    """Checks one pallet against one shipment, now or at the shipment's dispatch."""
    checked_at = shipment.dispatched_at or MAX_TIME
    load = get_state_at(states, checked_at).on_site_load
    if load is None:
        return None
    truck_id = truck_ids_by_load[load]
    entry = find_listing_entry(entries, checked_at)
    if entry and is_right_truck(truck_id, entry.shipment, checked_at, trucks):
        return None

    listing_shipment_id = entry.shipment_id if entry else None
    is_aboard = truck_id == shipment.truck_id and load.at <= (shipment.closed_at or MAX_TIME)
    if not is_aboard and listing_shipment_id != shipment.id:
        return None
    fault_type = DiscrepancyType.WRONG_TRUCK if load.asset_id else DiscrepancyType.UNKNOWN_MARKER
    return LoadDiscrepancy(
        id=uuid5(shipment.id, f"{fault_type}:{load.id}"),
        site_id=shipment.site_id,
        shipment=shipment,
        type=fault_type,
        event=load,
        listing_shipment_id=listing_shipment_id,
        is_aboard=is_aboard,
    )


def derive_discrepancies(
    states: list[MovementState], entries: list[ManifestEntry], trucks: TruckIndex
) -> list[LoadDiscrepancy]:
    """Returns one pallet's discrepancies. An unknown marker has no entries."""
    loads = {state.on_site_load for state in states if state.on_site_load}
    truck_ids_by_load = {load: trucks.find_load_truck(load, entries) for load in loads}
    shipments = {entry.shipment for entry in entries}
    for truck_id in truck_ids_by_load.values():
        shipments.update(trucks.shipments_by_truck[truck_id])
    discrepancies = (
        find_discrepancy(shipment, states, entries, trucks, truck_ids_by_load)
        for shipment in shipments
    )
    return [discrepancy for discrepancy in discrepancies if discrepancy]
