"""Stage 5: a shipment's counts, load statuses, dock and flags."""

from uuid import UUID

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import DockAssignment, LoadDiscrepancy, LoadEvidence, ManifestEntry, Shipment
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.dock_timeline import get_assignment_order
from shipping.rules.identifiers import build_dock_sort_key
from shipping.rules.status_history import derive_load_steps, set_status_history
from shipping.rules.times import MAX_TIME, MIN_TIME


def set_counts(site: Site, shipment: Shipment, entries: list[ManifestEntry]) -> None:
    manifest_size = sum(entry.ended_at is None for entry in entries)
    shipment.expected_asset_count = max(manifest_size, shipment.reported_asset_count)
    shipment.loaded_asset_count = sum(entry.load_event_id is not None for entry in entries)
    load_steps = derive_load_steps(entries, shipment.expected_asset_count)
    set_status_history(shipment, [*shipment.status_times.items(), *load_steps], site.zone_info)


def set_dock(shipment: Shipment, truck_assignments: list[DockAssignment]) -> None:
    """Sets the dock at which the shipment's truck stands, or last stood."""
    assignments = [
        assignment
        for assignment in sorted(truck_assignments, key=get_assignment_order)
        if assignment.dock_key and assignment.started_at <= (shipment.closed_at or MAX_TIME)
    ]
    own_active_assignments = [
        assignment
        for assignment in assignments
        if assignment.shipment_id == shipment.id and assignment.ended_at == shipment.closed_at
    ]
    last = (own_active_assignments or assignments)[-1] if assignments else None
    shipment.dock = last.dock if last else None
    shipment.dock_sort_key = build_dock_sort_key(shipment.dock or "")
    shipment.dock_started_at = last.started_at if last else None
    shipment.is_at_dock = shipment.closed_at is None and any(
        assignment.ended_at is None for assignment in assignments
    )


def set_flags(shipments: list[Shipment]) -> None:
    evidence = LoadEvidence.objects.filter(shipment__in=shipments)
    ids_with_evidence = set(evidence.values_list("shipment_id", flat=True).distinct())
    discrepancies = LoadDiscrepancy.objects.filter(shipment__in=shipments, is_dismissed=False)
    ids_with_discrepancy = set(discrepancies.values_list("shipment_id", flat=True))
    truck_ids_with_discrepancy = {
        shipment.truck_id
        for shipment in shipments
        if shipment.closed_at is None and shipment.id in ids_with_discrepancy
    }
    for shipment in shipments:
        shipment.has_evidence = shipment.id in ids_with_evidence
        shipment.has_discrepancy = shipment.id in ids_with_discrepancy or (
            shipment.closed_at is None and shipment.truck_id in truck_ids_with_discrepancy
        )


def recompute_summaries(site: Site, scope: RecomputeScope) -> list[UUID]:
    """Returns the ids of the shipments in scope and of those that share their trucks."""
    truck_ids = Shipment.objects.filter(id__in=scope.summary_times).values("truck_id")
    shipments = list(Shipment.objects.filter(truck_id__in=truck_ids))
    snapshot = RowSnapshot(Shipment, shipments)
    entries = ManifestEntry.objects.filter(shipment__in=shipments)
    entries_by_shipment = group_rows(
        entries.only("shipment_id", "ended_at", "load_event_id", "load_periods"), "shipment_id"
    )
    assignments = DockAssignment.objects.filter(truck_id__in={row.truck_id for row in shipments})
    assignments_by_truck = group_rows(assignments, "truck_id")

    for shipment in shipments:
        set_counts(site, shipment, entries_by_shipment[shipment.id])
        set_dock(shipment, assignments_by_truck[shipment.truck_id])
        changed_at = scope.summary_times.get(shipment.id, MIN_TIME)
        shipment.updated_at = max(
            shipment.updated_at, changed_at, shipment.dock_started_at or MIN_TIME
        )
    set_flags(shipments)
    snapshot.replace_rows(shipments)
    return [shipment.id for shipment in shipments]
