"""The wording of what a proof of load concludes."""

from dataclasses import dataclass
from datetime import datetime

from damage.models import DamageReport
from documents.formatting import format_count, format_dock
from documents.proof.record import ProofRecord
from shipping.models import AssetEvent, LoadEvidence, ManifestEntry
from shipping.rules.statuses import DiscrepancyType, EventSource, EventType
from shipping.selectors.load_check import Discrepancy

LOADING_NOT_RECORDED = "Loading not recorded"
SOURCE_LABELS: dict[str, str] = {EventSource.VISION: "Camera", EventSource.WMS: "WMS"}
FAULT_LABELS: dict[str, str] = {
    DiscrepancyType.WRONG_TRUCK: "Wrong truck",
    DiscrepancyType.UNKNOWN_MARKER: "Unknown marker",
}


@dataclass(frozen=True)
class Finding:
    label: str
    pallet_name: str
    description: str


def get_pallet_name(event: AssetEvent) -> str:
    return event.asset.wms_id if event.asset else " ".join(event.pallet_marker_code.split())


def get_evidence_subject(evidence: LoadEvidence) -> str:
    return get_pallet_name(evidence.event) if evidence.event else "Whole truck"


def count_short_pallets(record: ProofRecord) -> int:
    if record.shipment.cancelled_at or not record.is_loading_recorded:
        return 0
    return record.expected_count - record.loaded_count


def describe_outcome(record: ProofRecord) -> str:
    if record.shipment.cancelled_at:
        return "Shipment cancelled"
    if not record.is_loading_recorded:
        return LOADING_NOT_RECORDED
    return f"{record.loaded_count:,} of {format_count(record.expected_count, 'pallet')} loaded"


def list_problem_counts(record: ProofRecord) -> list[str]:
    fault_types = [fault.type for fault in record.faults]
    counts = [
        (count_short_pallets(record), "pallet", " not loaded"),
        (fault_types.count(DiscrepancyType.WRONG_TRUCK), "wrong-truck load", ""),
        (fault_types.count(DiscrepancyType.UNKNOWN_MARKER), "unknown marker", ""),
        (len(record.dismissed_faults), "alert", " dismissed by a supervisor"),
        (len(record.reports), "damage report", ""),
    ]
    return [f"{format_count(count, noun)}{suffix}" for count, noun, suffix in counts if count]


def list_qualifications(record: ProofRecord) -> list[str]:
    """Returns the sentences that limit what the proof shows."""
    shipment = record.shipment
    if shipment.cancelled_at:
        return ["No pallet counts as loaded for a cancelled shipment."]
    sentences = []
    if not record.is_loading_recorded:
        sentences.append("Neither a dock camera nor the WMS reported a load for this shipment.")
    elif shipment.dock is None:
        sentences.append("No dock was assigned, so the loads were not checked against the truck.")
    if shipment.dispatched_at is None:
        sentences.append("The shipment has not been dispatched, so this record can still change.")
    return sentences


def describe_fault(record: ProofRecord, fault: Discrepancy) -> Finding:
    load = fault.load
    assert load is not None
    dock = f" at {format_dock(load.dock)}" if load.dock else ""
    truck = "this" if fault.is_aboard else "another"
    if fault.type == DiscrepancyType.UNKNOWN_MARKER:
        ownership = "The WMS has no pallet with this marker."
    elif fault.shipment:
        ownership = f"It belongs to shipment {fault.shipment.number}."
    else:
        ownership = "It belongs to no shipment."
    description = (
        f"Recorded going on {truck} truck{dock}, {record.format_time(load.at)}. {ownership}"
    )
    label = FAULT_LABELS[fault.type]
    if dismissal := fault.dismissal:
        label += " (dismissed)"
        description += (
            f"\nDismissed by {dismissal.user.display_name}, "
            f"{record.format_time(dismissal.dismissed_at)}: “{dismissal.note}”"
        )
    return Finding(label, get_pallet_name(load), description)


def describe_shortage(record: ProofRecord, entry: ManifestEntry) -> Finding:
    if entry.load_periods:
        _, unloaded_at = entry.load_periods[-1]
        unload_time = record.format_time(datetime.fromisoformat(unloaded_at))
        description = f"Loaded, then taken off the truck, {unload_time}."
    else:
        description = "Not recorded going on this truck."
    if location := entry.listed_asset.location:
        description += f" Last location: {location}."
    return Finding("Not loaded", entry.asset.wms_id, description)


def list_shortages(record: ProofRecord) -> list[Finding]:
    if count_short_pallets(record) == 0:
        return []
    findings = [describe_shortage(record, entry) for entry in record.entries if not entry.is_loaded]
    expected_count = record.expected_count
    if unlisted_count := expected_count - len(record.entries):
        description = f"The WMS expected {expected_count}, but listed only {len(record.entries)}."
        findings.append(Finding("Not listed", format_count(unlisted_count, "pallet"), description))
    return findings


def list_findings(record: ProofRecord) -> list[Finding]:
    faults = record.faults + record.dismissed_faults
    return list_shortages(record) + [describe_fault(record, fault) for fault in faults]


def get_evidence_caveat(record: ProofRecord, evidence: LoadEvidence) -> str | None:
    """Says why evidence does not show one of this shipment's pallets leaving on its truck."""
    if evidence.event is None:
        return None
    entry = record.entry_by_asset_id.get(evidence.asset_id)
    if entry is None:
        faults = record.faults + record.dismissed_faults
        names = {get_pallet_name(fault.load) for fault in faults if fault.load}
        is_finding = get_pallet_name(evidence.event) in names
        return "Not a pallet of this shipment" if is_finding else "Other pallet, taken off again"
    if evidence.event.type == EventType.UNLOADED:
        return "Loaded again later" if entry.is_loaded else "Taken off the truck"
    if evidence.shipment_id != record.shipment.id:
        return "On another truck"
    return None if entry.is_loaded else "Not counted as loaded"


def describe_report_timing(record: ProofRecord, report: DamageReport) -> str:
    entry = record.entry_by_asset_id.get(report.asset_id)
    if entry is None:
        return "Pallet removed from this shipment"
    if entry.load_event is None:
        return "Pallet not loaded" if record.is_loading_recorded else LOADING_NOT_RECORDED
    if report.created_at < entry.load_event.at:
        return "Reported before loading"
    return "Reported after loading"
