"""What the shipment feed and the stock feed share: storing what the WMS said about assets."""

import hashlib
from abc import ABC, abstractmethod
from collections.abc import Callable
from datetime import datetime
from uuid import UUID, uuid4

import orjson
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import Site
from shipping.models import Asset, AssetRecord
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import BULK_BATCH_SIZE
from shipping.services.feed_results import FeedItem, IngestResult, reject_item
from shipping.services.marker_claims import MarkerRegistry


def hash_item(item: FeedItem) -> str:
    return hashlib.sha256(orjson.dumps(item, option=orjson.OPT_SORT_KEYS)).hexdigest()


class RecordBatch(ABC):
    """Collects the records of a batch. Recomputation then creates or updates their subjects."""

    def __init__(self, site: Site, asset_items: list[FeedItem]) -> None:
        self.site = site
        self.scope = RecomputeScope()
        wms_ids = {item["wms_id"] for item in asset_items}
        assets = Asset.objects.filter(site=site, wms_id__in=wms_ids).only("wms_id", "marker_code")
        self.asset_ids = {asset.wms_id: asset.id for asset in assets}
        self.markers = MarkerRegistry(site, asset_items, assets)
        self.asset_records: list[AssetRecord] = []

    @abstractmethod
    def add_item(self, item: FeedItem) -> IngestResult:
        """Raises ValidationError, having added nothing, if item cannot be applied."""

    def add_asset_record(
        self, content: FeedItem, at: datetime, content_hash: str, shipment_record_id: UUID | None
    ) -> UUID:
        asset_id = self.asset_ids.setdefault(content["wms_id"], uuid4())
        self.asset_records.append(
            AssetRecord(
                asset_id=asset_id,
                shipment_record_id=shipment_record_id,
                at=at,
                content=content,
                content_hash=content_hash,
            )
        )
        self.scope.record_asset_ids.add(asset_id)
        return asset_id

    def save_records(self) -> None:
        AssetRecord.objects.bulk_create(self.asset_records, batch_size=BULK_BATCH_SIZE)
        recompute_state(self.site, self.scope)


def ingest_records(
    site: Site, items: list[FeedItem], create_batch: Callable[[Site, list[FeedItem]], RecordBatch]
) -> list[IngestResult]:
    """Retries rejected items while others succeed, as one item can free another's marker."""
    results = {}
    remaining_items = dict(enumerate(items))
    with lock_site(site.id):
        while remaining_items:
            batch = create_batch(site, list(remaining_items.values()))
            rejected_items = {}
            for index, item in remaining_items.items():
                try:
                    results[index] = batch.add_item(item)
                except ValidationError as error:
                    results[index] = reject_item(error)
                    rejected_items[index] = item
            if len(rejected_items) == len(remaining_items):
                break
            batch.save_records()
            remaining_items = rejected_items
    return [results[index] for index in range(len(items))]
