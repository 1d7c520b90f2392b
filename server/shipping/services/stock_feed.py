from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Site
from shipping.models import AssetRecord
from shipping.recompute.asset_history import AssetHistory
from shipping.recompute.snapshots import BULK_BATCH_SIZE
from shipping.rules.records import Record, merge_records
from shipping.rules.statuses import IngestStatus
from shipping.rules.times import MIN_TIME
from shipping.services.feed_results import FeedItem, IngestResult
from shipping.services.record_batches import RecordBatch, hash_item, ingest_records


def is_repeated_item(item: FeedItem, records: list[Record]) -> bool:
    if "at" in item:
        return hash_item(item) in {record.content_hash for record in records}
    current_content = merge_records(records)
    return {**current_content, **item} == current_content


def get_default_time(records: list[Record]) -> datetime:
    """Returns the time of an item without `at`, given its asset's earlier records."""
    if not records:
        # The first record yields to a manifest of any time.
        return MIN_TIME
    # A WMS clock may run ahead of the server's.
    return max(timezone.now(), max(record.at for record in records) + timedelta.resolution)


class StockBatch(RecordBatch):
    def __init__(self, site: Site, items: list[FeedItem]) -> None:
        super().__init__(site, items)
        history = AssetHistory(self.asset_ids.values())
        self.records_by_wms_id = {
            wms_id: history.get_records(asset_id) for wms_id, asset_id in self.asset_ids.items()
        }
        self.new_records: list[AssetRecord] = []

    def add_item(self, item: FeedItem) -> IngestResult:
        wms_id = item["wms_id"]
        records = self.records_by_wms_id.setdefault(wms_id, [])
        if is_repeated_item(item, records):
            return IngestResult(IngestStatus.DUPLICATE, self.asset_ids[wms_id])
        if marker_errors := self.markers.claim_markers([item]):
            raise ValidationError(marker_errors[0])

        record = AssetRecord(
            asset_id=self.register_asset(wms_id),
            at=item.get("at") or get_default_time(records),
            content={name: value for name, value in item.items() if name != "at"},
            content_hash=hash_item(item),
        )
        records.append(record)
        self.new_records.append(record)
        return IngestResult(IngestStatus.ACCEPTED, record.asset_id)

    def save_records(self) -> None:
        AssetRecord.objects.bulk_create(self.new_records, batch_size=BULK_BATCH_SIZE)


def ingest_stock(site: Site, items: list[FeedItem]) -> list[IngestResult]:
    return ingest_records(site, items, StockBatch)
