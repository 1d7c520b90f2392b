"""Posts feed messages through the real ingest services. Times are minutes after START_TIME."""

from datetime import UTC, datetime, timedelta

from accounts.locks import lock_site
from ingest.batches import process_asset_batch, process_event_batch, process_shipment_batch
from shipping.models import Asset, AssetEvent, LoadEvidence, Shipment
from shipping.services.evidence_links import link_evidence

START_TIME = datetime(2026, 12, 1, 6, 0, tzinfo=UTC)


def get_time(minute):
    return START_TIME + timedelta(minutes=minute)


def format_minute(minute):
    return get_time(minute).isoformat().replace("+00:00", "Z")


def build_shipment(number, minute=0, assets=None, **fields):
    """An item of `assets` is a WMS id or a whole feed item."""
    item = {
        "wmsShipmentId": number,
        "number": number,
        "destination": "Leeds DC",
        "at": format_minute(minute),
        **fields,
    }
    if assets is not None:
        item["assets"] = [{"wmsId": asset} if isinstance(asset, str) else asset for asset in assets]
    return item


def build_event(wms_id, event_type, minute, **fields):
    """With wms_id None, `fields` names the asset by markerCode."""
    return {
        "eventId": f"{wms_id or fields['markerCode']}-{event_type}-{minute}",
        "wmsId": wms_id,
        "type": event_type,
        "at": format_minute(minute),
        **fields,
    }


def get_result_id(results):
    (result,) = results
    assert result.error is None, result.error
    return result.id


class Feed:
    def __init__(self, site):
        self.site = site

    def post_shipment(self, number, minute=0, assets=None, **fields):
        item = build_shipment(number, minute, assets, **fields)
        return Shipment.objects.get(id=get_result_id(process_shipment_batch(self.site, [item])))

    def post_asset(self, wms_id, **fields):
        item = {"wmsId": wms_id, **fields}
        return Asset.objects.get(id=get_result_id(process_asset_batch(self.site, [item])))

    def post_event(self, wms_id, event_type, minute, source="vision", **fields):
        item = build_event(wms_id, event_type, minute, **fields)
        results = process_event_batch(self.site, source, [item])
        return AssetEvent.objects.get(id=get_result_id(results))

    def post_loads(self, wms_ids, minute, **fields):
        return [self.post_event(wms_id, "loaded", minute, **fields) for wms_id in wms_ids]

    def post_evidence(self, kind="image", **fields):
        """Stores evidence with no file. `fields` has external_event_id or wms_shipment_id."""
        with lock_site(self.site.id):
            evidence = LoadEvidence.objects.create(
                site=self.site,
                source="vision",
                external_id=f"evidence-{LoadEvidence.objects.count()}",
                kind=kind,
                dock="D1",
                captured_at=START_TIME,
                size_bytes=0,
                **fields,
            )
            link_evidence(evidence)
        return evidence

    def get_shipment(self, number):
        return Shipment.objects.get(site=self.site, wms_shipment_id=number)

    def get_asset(self, wms_id):
        return Asset.objects.get(site=self.site, wms_id=wms_id)

    def get_counts(self, number):
        """Returns (loaded_asset_count, expected_asset_count)."""
        shipment = self.get_shipment(number)
        return shipment.loaded_asset_count, shipment.expected_asset_count
