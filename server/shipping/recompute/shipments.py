"""Stage 1: a shipment's own fields, from its records."""

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import DockAssignment, DockCommand, ManifestItem, Shipment, ShipmentRecord
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.dock_requests import derive_dock_assignments
from shipping.rules.identifiers import build_search_text, normalize_plate
from shipping.rules.records import derive_reported_asset_count, merge_records
from shipping.rules.status_history import LOAD_STATUSES, get_reported_steps, set_status_history
from shipping.rules.times import MIN_TIME

RECORD_FIELDS = (
    "wms_shipment_id",
    "number",
    "destination",
    "truck_plate",
    "carrier",
    "order_reference",
    "seal_number",
)


def apply_records(site: Site, shipment: Shipment, records: list[ShipmentRecord]) -> None:
    content = merge_records(records)
    for name in RECORD_FIELDS:
        setattr(shipment, name, content.get(name))
    shipment.plate_key = normalize_plate(shipment.truck_plate or "")
    shipment.search_text = build_search_text(
        shipment.number, shipment.wms_shipment_id, shipment.order_reference
    )
    # The steps that loads caused are kept: a status never moves backward.
    load_steps = [step for step in shipment.status_times.items() if step[0] in LOAD_STATUSES]
    set_status_history(shipment, [*get_reported_steps(records), *load_steps], site.zone_info)
    shipment.reported_asset_count = derive_reported_asset_count(records, shipment.closed_at)


def recompute_shipments(site: Site, scope: RecomputeScope) -> list[DockAssignment]:
    """Creates or updates the shipments, and returns the dock assignments that they now have."""
    shipment_ids = scope.record_shipment_ids
    shipments = Shipment.objects.in_bulk(shipment_ids)
    snapshot = RowSnapshot(Shipment, shipments.values())
    all_records = list(ShipmentRecord.objects.filter(shipment__in=shipment_ids))
    all_commands = DockCommand.objects.filter(shipment__in=shipment_ids).order_by("created_at")
    commands = group_rows(all_commands, "shipment_id")

    assignments = []
    for shipment_id, records in group_rows(all_records, "shipment_id").items():
        if shipment_id not in shipments:
            shipments[shipment_id] = Shipment(
                id=shipment_id, site=site, truck_id=shipment_id, updated_at=MIN_TIME
            )
        shipment = shipments[shipment_id]
        apply_records(site, shipment, records)
        if snapshot.has_changed(shipment):
            shipment.updated_at = max(shipment.updated_at, *(record.at for record in records))
        assignments += derive_dock_assignments(shipment, records, commands[shipment_id])
        scope.add_summary(shipment_id)
    snapshot.replace_rows(shipments.values())

    items = ManifestItem.objects.filter(shipment__in=shipment_ids)
    scope.record_asset_ids.update(items.values_list("asset_id", flat=True).distinct())
    return assignments
