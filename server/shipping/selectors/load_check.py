"""The load check: is every right pallet, and no wrong one, on a shipment's truck?"""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import Q

from accounts.models import FeedSource
from shipping.models import (
    Asset,
    AssetEvent,
    Dismissal,
    FeedStatus,
    LoadDiscrepancy,
    LoadEvidence,
    ManifestEntry,
    Shipment,
)
from shipping.rules.identifiers import normalize_dock
from shipping.rules.statuses import DiscrepancyType, WarningType
from shipping.selectors.manifests import get_manifest

# Prefetched rather than joined: most trucks have no fault, and then these cost no query.
FAULT_RELATIONS = ("event__asset", "event__frame", "listing_shipment")


@dataclass
class Discrepancy:
    id: str
    type: str
    asset: Asset | None = None
    marker_code: str | None = None
    # The shipment that lists the pallet.
    shipment: Shipment | None = None
    location: str | None = None
    load: AssetEvent | None = None
    is_aboard: bool = False
    dismissal: Dismissal | None = None


@dataclass
class LoadWarning:
    type: str
    asset: Asset | None = None
    dock: str | None = None
    last_seen_at: datetime | None = None


@dataclass
class LoadCheck:
    shipments: list[Shipment]
    discrepancies: list[Discrepancy]
    dismissals: list[Discrepancy]
    warnings: list[LoadWarning]

    @property
    def expected_asset_count(self) -> int:
        return sum(shipment.expected_asset_count for shipment in self.shipments)

    @property
    def loaded_asset_count(self) -> int:
        return sum(shipment.loaded_asset_count for shipment in self.shipments)

    @property
    def is_ready(self) -> bool:
        return not self.discrepancies and all(
            0 < shipment.loaded_asset_count == shipment.expected_asset_count
            for shipment in self.shipments
        )


def get_truck_shipments(shipment: Shipment) -> list[Shipment]:
    """Returns shipment and, while it is open, the other open shipments on its truck."""
    if shipment.closed_at:
        return [shipment]
    others = Shipment.objects.filter(~Q(id=shipment.id), truck_id=shipment.truck_id, closed_at=None)
    return [shipment, *others.order_by("number")]


def describe_fault(fault: LoadDiscrepancy | Dismissal) -> Discrepancy:
    load = fault.event
    return Discrepancy(
        id=fault.discrepancy_id,
        type=fault.type,
        asset=load.asset,
        marker_code=load.pallet_marker_code,
        shipment=fault.listing_shipment,
        location=load.location or None,
        load=load,
        is_aboard=fault.is_aboard,
        dismissal=fault if isinstance(fault, Dismissal) else None,
    )


def describe_entry(discrepancy_type: str, entry: ManifestEntry) -> Discrepancy:
    return Discrepancy(
        id=f"{discrepancy_type}:{entry.asset_id}",
        type=discrepancy_type,
        asset=entry.listed_asset,
        marker_code=entry.listed_asset.marker_code,
        shipment=entry.shipment,
        location=entry.listed_asset.location or None,
        load=entry.load_event,
        is_aboard=entry.is_loaded,
    )


def get_discrepancies(shipments: list[Shipment], entries: list[ManifestEntry]) -> list[Discrepancy]:
    faults = LoadDiscrepancy.objects.filter(shipment__in=shipments, is_dismissed=False)
    faults_by_id = {
        fault.discrepancy_id: fault
        for fault in faults.prefetch_related(*FAULT_RELATIONS).order_by("event__at", "event_id")
    }
    wrong_truck_asset_ids = {fault.event.asset_id for fault in faults_by_id.values()}

    discrepancies = [describe_fault(fault) for fault in faults_by_id.values()]
    discrepancies += [
        describe_entry(DiscrepancyType.DAMAGED, entry)
        for entry in entries
        if entry.asset.open_report_count
    ]
    discrepancies += [
        describe_entry(DiscrepancyType.MISSING, entry)
        for entry in entries
        if not entry.is_loaded and entry.asset_id not in wrong_truck_asset_ids
    ]
    shipment = shipments[0]
    has_dock = shipment.dock is not None if shipment.closed_at else shipment.is_at_dock
    if not has_dock:
        no_dock_type = DiscrepancyType.DOCK_NOT_ASSIGNED
        discrepancies.append(Discrepancy(id=f"{no_dock_type}:{shipment.id}", type=no_dock_type))
    return discrepancies


def get_warnings(shipments: list[Shipment], entries: list[ManifestEntry]) -> list[LoadWarning]:
    warnings = []
    shipment = shipments[0]
    if shipment.is_at_dock and shipment.dock:
        camera = FeedStatus.objects.filter(
            site=shipment.site_id, source=FeedSource.VISION, dock_key=normalize_dock(shipment.dock)
        ).first()
        if camera and not camera.is_online:
            warnings.append(
                LoadWarning(
                    WarningType.CAMERA_OFFLINE, dock=shipment.dock, last_seen_at=camera.last_seen_at
                )
            )

    evidence = LoadEvidence.objects.filter(shipment__in=shipments)
    asset_ids_with_evidence = set(evidence.values_list("asset_id", flat=True))
    return warnings + [
        LoadWarning(WarningType.NO_EVIDENCE, asset=entry.listed_asset, dock=entry.load_event.dock)
        for entry in entries
        if entry.load_event and entry.asset_id not in asset_ids_with_evidence
    ]


def get_load_check(shipment: Shipment) -> LoadCheck:
    """For a dispatched shipment, the loads are those at the time of dispatch."""
    shipments = get_truck_shipments(shipment)
    entries = [entry for truck_shipment in shipments for entry in get_manifest(truck_shipment)]
    dismissals = Dismissal.objects.filter(shipment__truck_id=shipment.truck_id).prefetch_related(
        *FAULT_RELATIONS, "user"
    )
    return LoadCheck(
        shipments=shipments,
        discrepancies=get_discrepancies(shipments, entries),
        dismissals=[describe_fault(dismissal) for dismissal in dismissals.order_by("dismissed_at")],
        warnings=get_warnings(shipments, entries),
    )
