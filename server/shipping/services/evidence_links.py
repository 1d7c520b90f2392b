from shipping.models import AssetEvent, LoadEvidence, Shipment
from shipping.recompute.evidence import attach_event_evidence, attach_shipment_evidence
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope


def link_evidence(evidence: LoadEvidence) -> None:
    """Links saved evidence to what it names, if that has arrived. The caller locks the site."""
    site = evidence.site
    scope = RecomputeScope()
    if evidence.external_event_id:
        event = AssetEvent.objects.filter(
            site=site,
            source=evidence.source,
            external_id=evidence.external_event_id,
            is_derived=False,
        ).first()
        if event:
            attach_event_evidence(site, [event])
            scope.add_event(event)
    else:
        shipments = Shipment.objects.filter(site=site, wms_shipment_id=evidence.wms_shipment_id)
        if shipment := shipments.first():
            attach_shipment_evidence(site, {shipment.wms_shipment_id: shipment.id})
            scope.add_summary(shipment.id)
    recompute_state(site, scope)
    evidence.refresh_from_db(fields=["event", "asset", "shipment"])
