from bisect import bisect_right
from collections.abc import Collection
from datetime import datetime
from operator import attrgetter
from uuid import UUID

from core.grouping import group_rows
from shipping.models import Asset, AssetRecord, ManifestEntry, ManifestItem, ShipmentRecord
from shipping.rules.manifests import derive_manifest_entries, list_manifest_changes
from shipping.rules.records import ListingRecord, Record, derive_asset_data, get_record_order
from shipping.rules.times import MAX_TIME


class AssetHistory:
    """What the WMS has said about some assets, and every manifest of their shipments."""

    def __init__(self, asset_ids: Collection[UUID]) -> None:
        stock_records = AssetRecord.objects.filter(asset__in=asset_ids)
        items = ManifestItem.objects.filter(asset__in=asset_ids)
        manifests = (
            ShipmentRecord.objects.filter(shipment__in={item.shipment_id for item in items})
            .exclude(manifest_hash="")
            .defer("content")
            .prefetch_related("shipment")
        )
        self.stock_records_by_asset = group_rows(stock_records, "asset_id")
        self.items_by_asset = group_rows(items, "asset_id")
        self.manifests_by_hash = group_rows(
            sorted(manifests, key=get_record_order), "manifest_hash"
        )
        self.manifests_by_shipment = group_rows(manifests, "shipment_id")
        self.changes_by_shipment_ids: dict[frozenset[UUID], list[ShipmentRecord]] = {}

    def get_records(self, asset_id: UUID, until: datetime = MAX_TIME) -> list[Record]:
        """Returns the stock records, and each listing as it was last sent, up to `until`."""
        stock_records = self.stock_records_by_asset[asset_id]
        records: list[Record] = [record for record in stock_records if record.at <= until]
        for item in self.items_by_asset[asset_id]:
            manifests = self.manifests_by_hash[item.manifest_hash]
            if sent_count := bisect_right(manifests, until, key=attrgetter("at")):
                last = manifests[sent_count - 1]
                records.append(ListingRecord(last.at, last.content_hash, item.content))
        return records

    def get_manifest_changes(self, shipment_ids: frozenset[UUID]) -> list[ShipmentRecord]:
        if shipment_ids not in self.changes_by_shipment_ids:
            self.changes_by_shipment_ids[shipment_ids] = list_manifest_changes(
                manifest
                for shipment_id in shipment_ids
                for manifest in self.manifests_by_shipment[shipment_id]
            )
        return self.changes_by_shipment_ids[shipment_ids]

    def derive_entries(self, asset: Asset) -> list[ManifestEntry]:
        items = self.items_by_asset[asset.id]
        changes = self.get_manifest_changes(frozenset(item.shipment_id for item in items))
        entries = derive_manifest_entries(asset, changes, {item.manifest_hash for item in items})
        for entry in entries:
            if entry.ended_at is None and (dispatched_at := entry.shipment.dispatched_at):
                entry.dispatched_data = derive_asset_data(self.get_records(asset.id, dispatched_at))
        return entries
