"""What the shipment feed and the stock feed share: storing what the WMS said about assets."""

import hashlib
from abc import ABC, abstractmethod
from collections.abc import Callable
from uuid import UUID, uuid4

import orjson
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import Site
from shipping.models import Asset
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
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

    @abstractmethod
    def add_item(self, item: FeedItem) -> IngestResult:
        """Raises ValidationError, having added nothing, if item cannot be applied."""

    @abstractmethod
    def save_records(self) -> None:
        """Stores the records of the added items."""

    def register_asset(self, wms_id: str) -> UUID:
        """Adds the asset to the scope. Returns its id, which for a new asset is generated."""
        asset_id = self.asset_ids.setdefault(wms_id, uuid4())
        self.scope.record_asset_ids.add(asset_id)
        return asset_id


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
            recompute_state(site, batch.scope)
            remaining_items = rejected_items
    return [results[index] for index in range(len(items))]
