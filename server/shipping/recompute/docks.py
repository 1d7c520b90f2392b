"""Stage 2: the site's dock assignments, from the earliest time at which one changed."""

from copy import copy
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from django.db.models import OuterRef, Q, Subquery
from django.db.models.functions import Coalesce

from accounts.models import Site
from shipping.models import AssetEvent, DockAssignment, ManifestEntry, Shipment
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.dock_timeline import MAX_LOOKBACK, resolve_dock_timeline
from shipping.rules.times import MAX_TIME

get_start_values = attrgetter("started_at", "id", "sequence_index", "dock", "plate_key")
get_release_values = attrgetter("released_at", "id", "is_released_by_dispatch")


def find_first_change(
    stored_assignments: list[DockAssignment], assignments: list[DockAssignment]
) -> datetime | None:
    """Returns the earliest start or release that is in only one of the two lists."""
    differences = set()
    for get_values in (get_start_values, get_release_values):
        differences |= set(map(get_values, stored_assignments)) ^ set(map(get_values, assignments))
    return min((time for time, *_ in differences if time), default=None)


def save_shipment_trucks(shipment_ids: set[UUID]) -> None:
    assignments = DockAssignment.objects.filter(shipment=OuterRef("id")).order_by("-sequence_index")
    last_truck_id = Subquery(assignments.values("truck_id")[:1])
    Shipment.objects.filter(id__in=shipment_ids).update(truck_id=Coalesce(last_truck_id, "id"))


def add_assignments_to_scope(
    site: Site, scope: RecomputeScope, assignments: list[DockAssignment]
) -> None:
    """Adds the assignments' shipments, their pallets, and whatever passed their docks."""
    shipment_ids = {assignment.shipment_id for assignment in assignments}
    for shipment_id in shipment_ids:
        scope.add_summary(shipment_id)
    entries = ManifestEntry.objects.filter(shipment__in=shipment_ids)
    scope.replay_asset_ids.update(entries.values_list("asset_id", flat=True))

    dock_periods = {
        Q(
            dock_key=assignment.dock_key,
            at__range=(assignment.effective_from, assignment.ended_at or MAX_TIME),
        )
        for assignment in assignments
        if assignment.dock_key
    }
    if dock_periods:
        events = AssetEvent.objects.filter(Q(*dock_periods, _connector=Q.OR), site=site)
        for event in events.only("asset_id", "lookup_key"):
            scope.add_event(event)


def recompute_docks(site: Site, scope: RecomputeScope, assignments: list[DockAssignment]) -> None:
    """`assignments` replaces the stored assignments of scope.record_shipment_ids."""
    replaced = DockAssignment.objects.filter(shipment__in=scope.record_shipment_ids).in_bulk()
    changed_from = find_first_change(list(replaced.values()), assignments)
    if changed_from is None:
        return

    window_start = changed_from - MAX_LOOKBACK
    is_in_window = Q(truck_departed_at=None) | Q(truck_departed_at__gte=window_start)
    stored = DockAssignment.objects.filter(is_in_window, site=site).in_bulk()

    timeline = [copy(assignment) for assignment in stored.values() if assignment.id not in replaced]
    for assignment in assignments:
        if assignment.id in stored:
            assignment.effective_from = stored[assignment.id].effective_from
            assignment.ended_at = stored[assignment.id].ended_at
        if assignment.id in stored or assignment.id not in replaced:
            timeline.append(assignment)
    resolve_dock_timeline(timeline, changed_from)
    changed = RowSnapshot(DockAssignment, stored.values()).replace_rows(timeline)

    # Loads may have left the old version of a truck as well as joined the new one.
    versions = [*stored.values(), *timeline]
    changed_ids = {assignment.id for assignment in changed}
    truck_ids = {version.truck_id for version in versions if version.id in changed_ids}
    affected = [version for version in versions if version.truck_id in truck_ids]
    save_shipment_trucks({assignment.shipment_id for assignment in affected})
    add_assignments_to_scope(site, scope, affected)
