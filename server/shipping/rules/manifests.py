"""An asset is on one open shipment at a time, and a closed shipment's manifest is final."""

from bisect import bisect_right
from collections.abc import Iterable
from datetime import datetime
from itertools import groupby
from operator import attrgetter
from uuid import uuid5

from shipping.models import Asset, ManifestEntry, ShipmentRecord
from shipping.rules.times import MAX_TIME


def get_manifest_order(record: ShipmentRecord) -> tuple[datetime, datetime, str, str]:
    """Among records with one time, a shipment that closes first lists the asset first."""
    shipment = record.shipment
    return record.at, shipment.closed_at or MAX_TIME, shipment.wms_shipment_id, record.content_hash


def get_entry_order(entry: ManifestEntry) -> tuple[datetime, datetime, str]:
    """Breaks ties as get_manifest_order does."""
    ended_at = entry.ended_at or entry.shipment.closed_at or MAX_TIME
    return entry.started_at, ended_at, entry.shipment.wms_shipment_id


def list_manifest_changes(manifest_records: Iterable[ShipmentRecord]) -> list[ShipmentRecord]:
    """Sorts manifest_records, and omits each that only repeats its predecessor's manifest."""
    records = sorted(manifest_records, key=get_manifest_order)
    return [next(group) for _, group in groupby(records, attrgetter("manifest_hash"))]


def derive_manifest_entries(
    asset: Asset, manifest_changes: list[ShipmentRecord], listing_hashes: set[str]
) -> list[ManifestEntry]:
    """Returns the asset's entries in time order.

    manifest_changes covers each shipment that ever listed the asset, and listing_hashes names the
    manifests that include it.
    """
    entries: list[ManifestEntry] = []
    for record in manifest_changes:
        if record.at > (record.shipment.closed_at or MAX_TIME):
            continue
        current = entries[-1] if entries and entries[-1].ended_at is None else None
        is_listed = record.manifest_hash in listing_hashes

        if current and current.shipment_id == record.shipment_id:
            if not is_listed:
                current.ended_at = record.at
        elif is_listed:
            if current and record.at < (current.shipment.closed_at or MAX_TIME):
                # A cancellation that repeats its manifest takes no asset from an open shipment.
                if record.at == record.shipment.cancelled_at:
                    continue
                current.ended_at = record.at
            entries.append(
                ManifestEntry(
                    id=uuid5(record.id, str(asset.id)),
                    site_id=asset.site_id,
                    shipment=record.shipment,
                    asset_id=asset.id,
                    started_at=record.at,
                )
            )
    return entries


def get_remaining_entries(entries: list[ManifestEntry], at: datetime) -> list[ManifestEntry]:
    """Returns the entry in force at `at`, if there is one, and those that follow."""
    return [
        entry
        for entry in entries
        if at < (entry.ended_at or MAX_TIME) and at <= (entry.shipment.closed_at or MAX_TIME)
    ]


def find_listing_entry(entries: list[ManifestEntry], at: datetime) -> ManifestEntry | None:
    """Returns the entry in force at `at`. That of a cancelled shipment lasts until the next."""
    started_count = bisect_right(entries, at, key=attrgetter("started_at"))
    if not started_count:
        return None
    entry = entries[started_count - 1]
    has_ended = entry.ended_at is not None and entry.ended_at <= at
    return None if has_ended or (entry.shipment.dispatched_at or MAX_TIME) < at else entry
