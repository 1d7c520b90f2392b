"""Merges rows into pallets, and pallets into shipments."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from ingest.files.fields import PALLET_HEADINGS, SHIPMENT_HEADINGS
from ingest.files.header import Header
from ingest.files.pallet_rows import PalletRow


def join_distinct(texts: list[str]) -> str:
    return ", ".join(sorted(set(texts)))


# The fields in which the rows of one pallet or shipment may differ, and how they combine.
MERGE_FUNCTIONS: dict[str, Callable[[list[Any]], Any]] = {
    "orderReference": join_distinct,
    "sku": join_distinct,
    "quantity": sum,
    "loadedAt": max,
}


@dataclass(frozen=True, slots=True)
class RowGroup:
    """The rows of one pallet or of one shipment, with their merged values by field name."""

    key: str
    rows: list[PalletRow]
    values: dict[str, Any]

    def find_row_number(self, field_name: str) -> int:
        """Returns the number of the first row that gives field_name, or else of the first row."""
        return next((row for row in self.rows if field_name in row.values), self.rows[0]).number


@dataclass(frozen=True)
class Manifest:
    shipment: RowGroup
    pallets: list[RowGroup]

    @property
    def row_count(self) -> int:
        return len(self.shipment.rows)

    @property
    def dispatched_at(self) -> datetime | None:
        return self.shipment.values.get("dispatchedAt")


def merge_values(rows: list[PalletRow], field_names: Iterable[str]) -> dict[str, Any]:
    merged_values = {}
    for field_name in field_names:
        if values := [row.values[field_name] for row in rows if field_name in row.values]:
            merge = MERGE_FUNCTIONS.get(field_name)
            merged_values[field_name] = merge(values) if merge else values[0]
    return merged_values


def build_groups(
    rows: list[PalletRow], key_field: str, field_names: Iterable[str]
) -> list[RowGroup]:
    rows_by_key = defaultdict(list)
    for row in rows:
        rows_by_key[row.values[key_field]].append(row)
    return [
        RowGroup(key, key_rows, merge_values(key_rows, field_names))
        for key, key_rows in rows_by_key.items()
    ]


def build_manifests(rows: list[PalletRow], header: Header) -> list[Manifest]:
    return [
        Manifest(shipment, build_groups(shipment.rows, header.pallet_key_field, PALLET_HEADINGS))
        for shipment in build_groups(rows, header.shipment_key_field, SHIPMENT_HEADINGS)
    ]
