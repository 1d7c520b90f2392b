"""Decides which truck a load put a pallet on."""

from collections.abc import Collection
from datetime import datetime
from uuid import UUID

from core.grouping import group_rows
from shipping.models import AssetEvent, DockAssignment, ManifestEntry, Shipment
from shipping.rules.dock_timeline import get_assignment_order
from shipping.rules.manifests import get_remaining_entries
from shipping.rules.times import MAX_TIME


class TruckIndex:
    def __init__(
        self, assignments: Collection[DockAssignment], shipments: Collection[Shipment]
    ) -> None:
        ordered_assignments = sorted(assignments, key=get_assignment_order)
        self.assignments_by_dock = group_rows(ordered_assignments, "dock_key")
        self.assignments_by_shipment = group_rows(ordered_assignments, "shipment_id")
        self.assignments_by_truck = group_rows(ordered_assignments, "truck_id")
        self.shipments_by_truck = group_rows(shipments, "truck_id")

    def find_dock_assignment(self, event: AssetEvent) -> DockAssignment | None:
        """Returns the assignment of event's dock at event's time."""
        if not event.dock_key:
            return None
        covering = [
            assignment
            for assignment in self.assignments_by_dock[event.dock_key]
            if assignment.effective_from <= event.at <= (assignment.ended_at or MAX_TIME)
        ]
        return get_assignment_at(covering, event.at) if covering else None

    def get_shipment_truck(self, shipment_id: UUID, at: datetime) -> UUID:
        """A shipment with no assignment has a truck of its own, identified by shipment_id."""
        assignments = self.assignments_by_shipment[shipment_id]
        return get_assignment_at(assignments, at).truck_id if assignments else shipment_id

    def get_shipment_ids(self, truck_id: UUID | None) -> set[UUID]:
        """Returns the shipments that are on the truck, or once were."""
        return {
            *(shipment.id for shipment in self.shipments_by_truck[truck_id]),
            *(assignment.shipment_id for assignment in self.assignments_by_truck[truck_id]),
        }

    def find_next_dock_assignment(self, shipment_id: UUID, at: datetime) -> DockAssignment | None:
        """Returns the assignment that has the shipment's truck at a dock at `at`, or the next."""
        candidates = [
            *self.assignments_by_shipment[shipment_id],
            *self.assignments_by_truck[self.get_shipment_truck(shipment_id, at)],
        ]
        remaining = [
            assignment
            for assignment in candidates
            if assignment.dock_key and at <= (assignment.ended_at or MAX_TIME)
        ]
        return min(remaining, key=get_assignment_order, default=None)

    def find_load_truck(self, load: AssetEvent, entries: list[ManifestEntry]) -> UUID | None:
        """Returns the id of the truck, or None where no known truck fits the load."""
        if dock_assignment := self.find_dock_assignment(load):
            return dock_assignment.truck_id

        remaining_entries = get_remaining_entries(entries, load.at)
        if not remaining_entries:
            return None
        shipment_id = remaining_entries[0].shipment_id
        if load.dock_key and (assignment := self.find_next_dock_assignment(shipment_id, load.at)):
            return assignment.truck_id if assignment.dock_key == load.dock_key else None
        return self.get_shipment_truck(shipment_id, load.at)


def get_assignment_at(assignments: list[DockAssignment], at: datetime) -> DockAssignment:
    """Returns the last of the ordered assignments to have started by `at`, or else the first."""
    started = [assignment for assignment in assignments if assignment.started_at <= at]
    return started[-1] if started else assignments[0]
