from datetime import datetime, timedelta

from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.models import Site
from core.grouping import group_rows
from shipping.models import AssetRecord
from shipping.rules.records import merge_records
from shipping.rules.statuses import IngestStatus
from shipping.rules.times import MIN_TIME
from shipping.services.feed_results import FeedItem, IngestResult
from shipping.services.record_batches import RecordBatch, hash_item, ingest_records


def is_repeated_item(item: FeedItem, records: list[AssetRecord]) -> bool:
    if "at" in item:
        return hash_item(item) in {record.content_hash for record in records}
    current_content = merge_records(records)
    return {**current_content, **item} == current_content


def get_default_time(records: list[AssetRecord]) -> datetime:
    """Returns the time of an item without `at`, given its asset's earlier records."""
    if not records:
        # The first record yields to a manifest of any time.
        return MIN_TIME
    # A WMS clock may run ahead of the server's.
    return max(timezone.now(), max(record.at for record in records) + timedelta.resolution)


class StockBatch(RecordBatch):
    def __init__(self, site: Site, items: list[FeedItem]) -> None:
        super().__init__(site, items)
        records = AssetRecord.objects.filter(asset__in=self.asset_ids.values())
        self.records_by_asset = group_rows(records, "asset_id")

    def add_item(self, item: FeedItem) -> IngestResult:
        asset_id = self.asset_ids.get(item["wms_id"])
        if asset_id and is_repeated_item(item, self.records_by_asset[asset_id]):
            return IngestResult(IngestStatus.DUPLICATE, asset_id)
        if marker_errors := self.markers.claim_markers([item]):
            raise ValidationError(marker_errors[0])

        at = item.get("at") or get_default_time(self.records_by_asset[asset_id])
        content = {name: value for name, value in item.items() if name != "at"}
        asset_id = self.add_asset_record(content, at, hash_item(item), shipment_record_id=None)
        self.records_by_asset[asset_id].append(self.asset_records[-1])
        return IngestResult(IngestStatus.ACCEPTED, asset_id)


def ingest_stock(site: Site, items: list[FeedItem]) -> list[IngestResult]:
    return ingest_records(site, items, StockBatch)
