"""Each field takes its value from the latest record that supplied it."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any, NamedTuple

from shipping.models import AssetRecord, ShipmentRecord
from shipping.rules.times import MAX_TIME


class ListingRecord(NamedTuple):
    """A ManifestItem's content, with the time and hash of a ShipmentRecord that sent it."""

    at: datetime
    content_hash: str
    content: dict[str, Any]


Record = ShipmentRecord | AssetRecord | ListingRecord


def get_record_order(record: Record) -> tuple[datetime, str]:
    """The hash breaks ties, so that the result does not depend on the order of arrival."""
    return record.at, record.content_hash


def merge_records(records: Iterable[Record]) -> dict[str, Any]:
    content: dict[str, Any] = {}
    for record in sorted(records, key=get_record_order):
        content.update(record.content)
    return content


def derive_asset_data(records: Iterable[Record]) -> dict[str, Any]:
    """Returns the values of the Asset fields that the WMS supplies."""
    content = merge_records(records)
    return {
        "wms_id": content["wms_id"],
        "marker_code": content.get("marker_code") or content["wms_id"],
        "sku": content.get("sku") or "",
        "quantity": content.get("quantity") or 0,
        "weight_kg": content.get("weight_kg"),
        "dims": content.get("dims"),
        "wms_location": content.get("location") or "",
    }


def derive_reported_asset_count(
    records: Iterable[ShipmentRecord], closed_at: datetime | None
) -> int:
    """Returns the WMS's own expected count. A manifest sent without one resets it to 0."""
    asset_count = 0
    for record in sorted(records, key=get_record_order):
        sets_count = record.manifest_hash or "expected_asset_count" in record.content
        if sets_count and record.at <= (closed_at or MAX_TIME):
            asset_count = record.content.get("expected_asset_count") or 0
    return asset_count
