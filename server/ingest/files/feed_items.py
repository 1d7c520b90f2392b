"""Builds the items that the JSON feed would send for a manifest."""

import hashlib
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from ingest.files.fields import DIMENSION_FIELDS
from ingest.files.manifests import Manifest, RowGroup
from shipping.rules.statuses import EventType, ShipmentStatus


@dataclass(frozen=True)
class TracedItem:
    """A feed item with the rows that it came from, so that a rejection can name its row."""

    data: dict[str, Any]
    group: RowGroup
    # The field that gives the item's `at`.
    time_field: str
    # The groups of the item's `assets`.
    pallets: list[RowGroup]

    def locate_field(self, path: str) -> tuple[int, str]:
        """Returns the row number and the field name for a path such as "assets.2.markerCode"."""
        match path.split(".", maxsplit=2):
            case ["assets", index, *field_names]:
                group, field_name = self.pallets[int(index)], "".join(field_names)
            case ["at"]:
                group, field_name = self.group, self.time_field
            case _:
                group, field_name = self.group, path
        return group.find_row_number(field_name), field_name


def build_asset_data(pallet: RowGroup) -> dict[str, Any]:
    data = {**pallet.values, "wmsId": pallet.key}
    data.pop("loadedAt", None)
    if dims := {name[-1]: data.pop(name) for name in DIMENSION_FIELDS if name in data}:
        data["dims"] = dims
    return data


def build_manifest_items(manifest: Manifest, exported_at: datetime) -> list[TracedItem]:
    shipment = manifest.shipment
    data = {
        "wmsShipmentId": shipment.key,
        "number": shipment.key,
        **shipment.values,
        "assets": [build_asset_data(pallet) for pallet in manifest.pallets],
    }
    dispatched_at = data.pop("dispatchedAt", None)

    def build_item(at: datetime, **overrides: str) -> TracedItem:
        item_data = {**data, **overrides, "at": at.isoformat()}
        return TracedItem(item_data, shipment, "dispatchedAt", manifest.pallets)

    if dispatched_at is None:
        return [build_item(exported_at)]
    items = [build_item(dispatched_at, status=ShipmentStatus.DISPATCHED.value)]
    if data.get("status") == ShipmentStatus.DELIVERED:
        items.append(build_item(max(exported_at, dispatched_at)))
    return items


def build_shipment_items(manifests: list[Manifest], exported_at: datetime) -> list[TracedItem]:
    return [item for manifest in manifests for item in build_manifest_items(manifest, exported_at)]


def build_load_item(pallet: RowGroup) -> TracedItem:
    loaded_at = pallet.values["loadedAt"].isoformat()
    # The same load has the same eventId in every export.
    digest = hashlib.sha256(f"{loaded_at} {pallet.key}".encode()).hexdigest()
    # The event has no dock: the shipment's dock says where the truck stood, not where the pallet
    # went, and would hide a camera's report of a wrong truck.
    data = {
        "eventId": f"file-{digest[:32]}",
        "wmsId": pallet.key,
        "type": EventType.LOADED.value,
        "at": loaded_at,
    }
    return TracedItem(data, pallet, "loadedAt", [])


def build_load_items(manifests: list[Manifest]) -> list[TracedItem]:
    pallets = (pallet for manifest in manifests for pallet in manifest.pallets)
    return [build_load_item(pallet) for pallet in pallets if "loadedAt" in pallet.values]
