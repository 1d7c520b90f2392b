"""Reads everything that a proof of load states."""

from dataclasses import dataclass
from datetime import datetime
from functools import cached_property
from uuid import UUID

from django.db.models import Q
from django.utils import timezone

from damage.models import DamageReport, ReportStatus
from shipping.models import EvidenceKind, LoadEvidence, ManifestEntry, Shipment
from shipping.rules.statuses import DiscrepancyType
from shipping.rules.times import MAX_TIME
from shipping.selectors.load_check import Discrepancy, get_load_check
from shipping.selectors.manifests import get_manifest

FAULT_TYPES = (DiscrepancyType.WRONG_TRUCK, DiscrepancyType.UNKNOWN_MARKER)


@dataclass(frozen=True)
class ProofRecord:
    shipment: Shipment
    entries: list[ManifestEntry]
    # Wrong-truck and unknown-marker loads that nobody dismissed.
    faults: list[Discrepancy]
    dismissed_faults: list[Discrepancy]
    clips: list[LoadEvidence]
    stills: list[LoadEvidence]
    reports: list[DamageReport]
    created_at: datetime

    @cached_property
    def entry_by_asset_id(self) -> dict[UUID | None, ManifestEntry]:
        return {entry.asset_id: entry for entry in self.entries}

    @cached_property
    def is_loading_recorded(self) -> bool:
        """Where no source reported any load, no pallet can be called short."""
        has_load = any(entry.load_periods for entry in self.entries)
        return has_load or bool(self.faults or self.dismissed_faults)

    # Counted from entries, because a load may arrive between reading shipment and reading those.
    @property
    def loaded_count(self) -> int:
        return sum(entry.is_loaded for entry in self.entries)

    @property
    def expected_count(self) -> int:
        return max(len(self.entries), self.shipment.expected_asset_count)

    def format_time(self, instant: datetime) -> str:
        """Formats instant in site time. The year shows where it is not that of the shipment."""
        local_time = instant.astimezone(self.shipment.site.zone_info)
        year = "" if local_time.year == self.shipment.shipping_date.year else f" {local_time.year}"
        return f"{local_time.day} {local_time:%b}{year} {local_time:%H:%M}"


def get_evidence(shipment: Shipment, faults: list[Discrepancy]) -> list[LoadEvidence]:
    """Includes what shows one of the shipment's pallets going on another truck."""
    fault_loads = [fault.load for fault in faults]
    evidence = LoadEvidence.objects.filter(Q(shipment=shipment) | Q(event__in=fault_loads))
    return list(evidence.select_related("event__asset").order_by("captured_at", "external_id"))


def get_reports(shipment: Shipment, entries: list[ManifestEntry]) -> list[DamageReport]:
    """Omits the reports that were made for a later shipment of the same pallet."""
    is_for_listed_pallet = Q(asset__in=[entry.asset_id for entry in entries]) & (
        Q(shipment=None) | Q(created_at__lte=shipment.closed_at or MAX_TIME)
    )
    reports = (
        DamageReport.objects.filter(Q(shipment=shipment) | is_for_listed_pallet)
        .exclude(status=ReportStatus.DRAFT)
        .select_related("asset", "type", "created_by")
        .prefetch_related("photos", "history__user")
    )
    return list(reports.order_by("created_at", "id"))


def get_proof_record(shipment: Shipment) -> ProofRecord:
    entries = get_manifest(shipment)
    load_check = get_load_check(shipment)
    faults = [item for item in load_check.discrepancies if item.type in FAULT_TYPES]
    evidence = get_evidence(shipment, faults + load_check.dismissals)
    return ProofRecord(
        shipment=shipment,
        entries=entries,
        faults=faults,
        dismissed_faults=load_check.dismissals,
        clips=[item for item in evidence if item.kind == EvidenceKind.VIDEO],
        stills=[item for item in evidence if item.kind == EvidenceKind.IMAGE],
        reports=get_reports(shipment, entries),
        created_at=timezone.now(),
    )
