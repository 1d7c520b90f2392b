from uuid import UUID, uuid4, uuid5

from rest_framework.exceptions import ValidationError

from accounts.models import Site
from shipping.models import ManifestItem, Shipment, ShipmentRecord
from shipping.recompute.evidence import attach_shipment_evidence
from shipping.recompute.snapshots import BULK_BATCH_SIZE
from shipping.rules.statuses import IngestStatus
from shipping.services.feed_results import FeedItem, IngestResult
from shipping.services.record_batches import RecordBatch, hash_item, ingest_records

NEW_SHIPMENT_FIELDS = ("number", "destination")


def merge_manifest(asset_items: list[FeedItem]) -> dict[str, FeedItem]:
    """Returns the manifest by WMS id, so that a pallet listed twice is in it once."""
    manifest: dict[str, FeedItem] = {}
    for item in asset_items:
        manifest.setdefault(item["wms_id"], {}).update(item)
    return manifest


class ShipmentBatch(RecordBatch):
    def __init__(self, site: Site, items: list[FeedItem]) -> None:
        super().__init__(site, [asset for item in items for asset in item.get("assets", [])])
        shipments = Shipment.objects.filter(
            site=site, wms_shipment_id__in={item["wms_shipment_id"] for item in items}
        )
        self.shipment_ids: dict[str, UUID] = dict(shipments.values_list("wms_shipment_id", "id"))
        records = ShipmentRecord.objects.filter(shipment__in=self.shipment_ids.values())
        self.content_hashes = set(records.values_list("content_hash", flat=True))
        self.manifest_hashes = set(records.values_list("manifest_hash", flat=True).distinct())
        self.shipment_records: list[ShipmentRecord] = []
        self.manifest_items: list[ManifestItem] = []

    def add_manifest(self, wms_shipment_id: str, manifest: dict[str, FeedItem]) -> str:
        """Adds the manifest's items, unless the shipment has had it before. Returns its hash."""
        manifest_hash = hash_item({wms_shipment_id: manifest})
        if manifest_hash not in self.manifest_hashes:
            self.manifest_hashes.add(manifest_hash)
            self.manifest_items += [
                ManifestItem(
                    shipment_id=self.shipment_ids[wms_shipment_id],
                    manifest_hash=manifest_hash,
                    asset_id=self.register_asset(wms_id),
                    content=content,
                )
                for wms_id, content in manifest.items()
            ]
        return manifest_hash

    def add_item(self, item: FeedItem) -> IngestResult:
        wms_shipment_id = item["wms_shipment_id"]
        manifest = merge_manifest(item["assets"]) if "assets" in item else None
        content_hash = hash_item({**item, "assets": manifest})
        if content_hash in self.content_hashes:
            return IngestResult(IngestStatus.DUPLICATE, self.shipment_ids[wms_shipment_id])

        missing_fields = [name for name in NEW_SHIPMENT_FIELDS if name not in item]
        if missing_fields and wms_shipment_id not in self.shipment_ids:
            raise ValidationError(dict.fromkeys(missing_fields, "A new shipment needs this field."))
        if marker_errors := self.markers.claim_markers(item.get("assets", [])):
            raise ValidationError(
                {f"assets.{index}": error for index, error in marker_errors.items()}
            )

        shipment_id = self.shipment_ids.setdefault(wms_shipment_id, uuid4())
        record = ShipmentRecord(
            # The id follows from the content, because it breaks ties between dock assignments.
            id=uuid5(self.site.id, content_hash),
            shipment_id=shipment_id,
            at=item["at"],
            content={name: value for name, value in item.items() if name not in ("at", "assets")},
            manifest_hash="" if manifest is None else self.add_manifest(wms_shipment_id, manifest),
            content_hash=content_hash,
        )
        self.shipment_records.append(record)
        self.content_hashes.add(content_hash)
        self.scope.record_shipment_ids.add(shipment_id)
        return IngestResult(IngestStatus.ACCEPTED, shipment_id)

    def save_records(self) -> None:
        ShipmentRecord.objects.bulk_create(self.shipment_records, batch_size=BULK_BATCH_SIZE)
        ManifestItem.objects.bulk_create(self.manifest_items, batch_size=BULK_BATCH_SIZE)
        attach_shipment_evidence(self.site, self.shipment_ids)


def ingest_shipments(site: Site, items: list[FeedItem]) -> list[IngestResult]:
    return ingest_records(site, items, ShipmentBatch)
