"""Links evidence to its event, asset and shipment, whichever arrives first."""

from uuid import UUID

from accounts.models import Site
from shipping.models import AssetEvent, EvidenceKind, LoadEvidence
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot


def attach_event_evidence(site: Site, events: list[AssetEvent]) -> None:
    """Attaches the pending evidence that names one of events. Its first still becomes the frame."""
    events_by_key = {(event.source, event.external_id): event for event in events}
    pending_evidence = LoadEvidence.objects.filter(
        site=site,
        event=None,
        shipment=None,
        external_event_id__in=[event.external_id for event in events],
    )
    for evidence in pending_evidence.order_by("captured_at"):
        if event := events_by_key.get((evidence.source, evidence.external_event_id)):
            evidence.event = event
            evidence.save(update_fields=["event"])
            if evidence.kind == EvidenceKind.IMAGE and event.frame_id is None:
                event.frame = evidence
                event.save(update_fields=["frame"])


def attach_shipment_evidence(site: Site, shipment_ids_by_wms_id: dict[str, UUID]) -> None:
    """Attaches the pending whole-truck evidence that names one of the shipments."""
    pending_evidence = LoadEvidence.objects.filter(
        site=site, event=None, shipment=None, wms_shipment_id__in=shipment_ids_by_wms_id
    )
    for evidence in pending_evidence:
        evidence.shipment_id = shipment_ids_by_wms_id[evidence.wms_shipment_id]
        evidence.save(update_fields=["shipment"])


def relink_event_evidence(scope: RecomputeScope, events: list[AssetEvent]) -> None:
    """Gives the evidence of events the asset and shipment that its event now has."""
    events_by_id: dict[UUID | None, AssetEvent] = {event.id: event for event in events}
    all_evidence = list(LoadEvidence.objects.filter(event__in=events_by_id))
    snapshot = RowSnapshot(LoadEvidence, all_evidence)
    for evidence in all_evidence:
        event = events_by_id[evidence.event_id]
        for shipment_id in (evidence.shipment_id, event.shipment_id):
            if shipment_id:
                scope.add_summary(shipment_id)
        evidence.asset_id = event.asset_id
        evidence.shipment_id = event.shipment_id
    snapshot.replace_rows(all_evidence)
