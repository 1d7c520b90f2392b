"""Relates a site's dock assignments: which are one truck, and when each begins and ends."""

from collections import defaultdict
from datetime import datetime, timedelta
from uuid import UUID

from shipping.models import DockAssignment
from shipping.rules.times import MAX_TIME, MIN_TIME

MAX_LOOKBACK = timedelta(minutes=30)


def get_assignment_order(assignment: DockAssignment) -> tuple[datetime, int, UUID]:
    return assignment.started_at, assignment.sequence_index, assignment.id


def get_departure_time(truck: list[DockAssignment]) -> datetime | None:
    """A truck with a plate stays, with its pallets aboard, until a shipment on it is dispatched."""
    last_released_at = max(assignment.released_at or MAX_TIME for assignment in truck)
    has_dispatch = any(assignment.is_released_by_dispatch for assignment in truck)
    if last_released_at == MAX_TIME or (truck[0].plate_key and not has_dispatch):
        return None
    return last_released_at


def is_same_truck(previous: DockAssignment, assignment: DockAssignment) -> bool:
    """Compares two successive assignments of one shipment."""
    if previous.plate_key or assignment.plate_key:
        return previous.plate_key == assignment.plate_key
    return previous.dock_key == assignment.dock_key


def assign_trucks(assignments: list[DockAssignment]) -> None:
    trucks: dict[UUID, list[DockAssignment]] = defaultdict(list)
    last_by_shipment: dict[UUID, DockAssignment] = {}
    last_truck_by_plate: dict[str, list[DockAssignment]] = {}
    for assignment in assignments:
        previous = last_by_shipment.get(assignment.shipment_id)
        plate_truck = last_truck_by_plate.get(assignment.plate_key)
        if previous and is_same_truck(previous, assignment):
            assignment.truck_id = previous.truck_id
        elif plate_truck and assignment.started_at < (get_departure_time(plate_truck) or MAX_TIME):
            assignment.truck_id = plate_truck[0].truck_id
        else:
            assignment.truck_id = assignment.id

        trucks[assignment.truck_id].append(assignment)
        last_by_shipment[assignment.shipment_id] = assignment
        if assignment.plate_key:
            last_truck_by_plate[assignment.plate_key] = trucks[assignment.truck_id]

    for truck in trucks.values():
        departed_at = get_departure_time(truck)
        for assignment in truck:
            assignment.truck_departed_at = departed_at


def is_displaced_by(assignment: DockAssignment, later: DockAssignment) -> bool:
    """True if `later` gives assignment's dock to another truck, or its truck another dock."""
    is_same_dock = assignment.dock_key == later.dock_key
    if assignment.truck_id == later.truck_id:
        return not is_same_dock
    return is_same_dock


def assign_end_times(assignments: list[DockAssignment], changed_from: datetime) -> None:
    active: list[DockAssignment] = []
    for assignment in assignments:
        if (assignment.ended_at or MAX_TIME) >= changed_from:
            assignment.ended_at = assignment.released_at
        if not assignment.dock_key:
            continue
        active = [other for other in active if (other.ended_at or MAX_TIME) > assignment.started_at]
        for other in active:
            if is_displaced_by(other, assignment):
                other.ended_at = assignment.started_at
        active.append(assignment)


def assign_effective_times(assignments: list[DockAssignment], changed_from: datetime) -> None:
    occupied_until_by_dock: dict[str, datetime] = {}
    for assignment in assignments:
        occupied_until = occupied_until_by_dock.get(assignment.dock_key, MIN_TIME)
        if assignment.started_at >= changed_from:
            free_from = min(occupied_until, assignment.started_at)
            assignment.effective_from = max(free_from, assignment.started_at - MAX_LOOKBACK)
        occupied_until_by_dock[assignment.dock_key] = max(
            occupied_until, assignment.ended_at or MAX_TIME
        )


def resolve_dock_timeline(assignments: list[DockAssignment], changed_from: datetime) -> None:
    """Sets truck_id, truck_departed_at, ended_at and effective_from.

    Times before changed_from keep their stored values, so `assignments` needs only the trucks
    that had not departed by changed_from - MAX_LOOKBACK.
    """
    ordered_assignments = sorted(assignments, key=get_assignment_order)
    assign_trucks(ordered_assignments)
    assign_end_times(ordered_assignments, changed_from)
    assign_effective_times(ordered_assignments, changed_from)
