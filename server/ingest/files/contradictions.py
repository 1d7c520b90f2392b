"""Finds values that are valid alone but cannot all be true."""

from collections.abc import Iterator

from ingest.files.faults import Fault, quote_value
from ingest.files.fields import DIMENSION_FIELDS
from ingest.files.header import Header
from ingest.files.manifests import MERGE_FUNCTIONS, Manifest, RowGroup
from shipping.rules.statuses import ShipmentStatus

DEPARTED_STATUSES = (ShipmentStatus.DISPATCHED, ShipmentStatus.DELIVERED)


def find_conflicting_values(group: RowGroup, noun: str, header: Header) -> Iterator[Fault]:
    for field_name, first_value in group.values.items():
        if field_name in MERGE_FUNCTIONS:
            continue
        for row in group.rows:
            if row.values.get(field_name, first_value) != first_value:
                yield Fault(
                    f"The {noun} {quote_value(group.key)} has "
                    f"{quote_value(row.values[field_name])} here but {quote_value(first_value)} "
                    f"in row {group.find_row_number(field_name)}.",
                    f"Give the value of the whole {noun} in each of its rows, or in only one.",
                    row.number,
                    header.get_heading(field_name),
                )


def find_incomplete_dimensions(pallet: RowGroup, header: Header) -> Iterator[Fault]:
    missing_fields = [name for name in DIMENSION_FIELDS if name not in pallet.values]
    if 0 < len(missing_fields) < len(DIMENSION_FIELDS):
        yield Fault(
            f"The pallet has dimensions, but not {' or '.join(missing_fields)}.",
            "Give its length, width and height, or none of them.",
            pallet.rows[0].number,
            header.get_heading(missing_fields[0]),
        )


def find_dispatch_conflicts(manifest: Manifest, header: Header) -> Iterator[Fault]:
    dispatched_at = manifest.dispatched_at
    if dispatched_at is None:
        return
    status = manifest.shipment.values.get("status")
    if status and status not in DEPARTED_STATUSES:
        yield Fault(
            f"The shipment has a dispatch time, but its status is {status}.",
            "Leave the dispatch time empty until the truck has left.",
            manifest.shipment.find_row_number("status"),
            header.get_heading("status"),
        )
    for pallet in manifest.pallets:
        if pallet.values.get("loadedAt", dispatched_at) > dispatched_at:
            yield Fault(
                "The pallet's load time is later than its shipment's dispatch time.",
                "Correct one of them. For a pallet left behind, leave the load time empty.",
                pallet.find_row_number("loadedAt"),
                header.get_heading("loadedAt"),
            )


def find_shared_pallets(manifests: list[Manifest], header: Header) -> Iterator[Fault]:
    """Two shipments may list one pallet only if their dispatch times put them in order."""
    first_shipment_keys: dict[tuple[str, object], str] = {}
    for manifest in manifests:
        shipment = manifest.shipment
        if shipment.values.get("status") == ShipmentStatus.CANCELLED:
            continue
        for pallet in manifest.pallets:
            listing = pallet.key, manifest.dispatched_at
            first_shipment_key = first_shipment_keys.setdefault(listing, shipment.key)
            if first_shipment_key != shipment.key:
                yield Fault(
                    f"The pallet {quote_value(pallet.key)} is on both "
                    f"{quote_value(first_shipment_key)} and {quote_value(shipment.key)}.",
                    "List it on one shipment, or give the earlier shipment its dispatchedAt.",
                    pallet.rows[0].number,
                    header.get_heading(header.pallet_key_field),
                )


def find_contradictions(manifests: list[Manifest], header: Header) -> Iterator[Fault]:
    for manifest in manifests:
        yield from find_conflicting_values(manifest.shipment, "shipment", header)
        yield from find_dispatch_conflicts(manifest, header)
        for pallet in manifest.pallets:
            yield from find_conflicting_values(pallet, "pallet", header)
            yield from find_incomplete_dimensions(pallet, header)
    yield from find_shared_pallets(manifests, header)
