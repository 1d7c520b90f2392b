"""Counts what an import changed, by comparing the stored rows before and after it.

The feed's own results cannot tell: a record with the same values and a later time is "accepted".
"""

from dataclasses import dataclass

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet

from accounts.models import Site
from ingest.files.manifests import Manifest
from shipping.models import Asset, ManifestEntry, Shipment

# From a record's WMS identifier to a hash of its row.
RowHashes = dict[str, int]


@dataclass(frozen=True)
class ChangeCounts:
    created: int
    updated: int
    unchanged: int


def hash_rows(queryset: QuerySet, key_field: str, keys: set[str]) -> RowHashes:
    rows = queryset.filter(**{f"{key_field}__in": keys}).values()
    return {row[key_field]: hash(repr(row)) for row in rows.iterator()}


def hash_shipments(site: Site, manifests: list[Manifest]) -> RowHashes:
    keys = {manifest.shipment.key for manifest in manifests}
    entries = ManifestEntry.objects.filter(shipment=OuterRef("id"), ended_at=None)
    asset_ids = ArraySubquery(entries.order_by("asset_id").values("asset_id"))
    shipments = Shipment.objects.filter(site=site).annotate(asset_ids=asset_ids)
    return hash_rows(shipments, "wms_shipment_id", keys)


def hash_assets(site: Site, manifests: list[Manifest]) -> RowHashes:
    keys = {pallet.key for manifest in manifests for pallet in manifest.pallets}
    return hash_rows(Asset.objects.filter(site=site), "wms_id", keys)


def count_changes(before: RowHashes, after: RowHashes) -> ChangeCounts:
    unchanged_count = len(before.items() & after.items())
    return ChangeCounts(
        created=len(after) - len(before),
        updated=len(before) - unchanged_count,
        unchanged=unchanged_count,
    )
