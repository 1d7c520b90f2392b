"""Stage 3: an asset's WMS data and manifest entries, from its records."""

from uuid import UUID

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef
from django.db.models.functions import Upper
from django.utils import timezone

from accounts.models import Site
from shipping.models import Asset, ManifestEntry, Shipment
from shipping.recompute.asset_history import AssetHistory
from shipping.recompute.event_links import relink_events
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.rules.identifiers import build_search_text
from shipping.rules.markers import normalize_marker_code
from shipping.rules.records import Record, derive_asset_data
from shipping.rules.times import MIN_TIME


def apply_records(asset: Asset, records: list[Record], entries: list[ManifestEntry]) -> None:
    for name, value in derive_asset_data(records).items():
        setattr(asset, name, value)
    asset.normalized_marker_code = normalize_marker_code(asset.marker_code)
    asset.search_text = build_search_text(asset.wms_id, asset.marker_code, asset.sku)
    asset.location = asset.location or asset.wms_location

    shipment = entries[-1].shipment if entries and entries[-1].ended_at is None else None
    asset.shipment_id = shipment.id if shipment else None
    asset.marker_released_at = shipment.dispatched_at if shipment else None


def save_asset_keys(shipment_ids: set[UUID]) -> None:
    entries = ManifestEntry.objects.filter(shipment=OuterRef("id"), ended_at=None)
    asset_keys = ArraySubquery(entries.values(key=Upper("asset__wms_id")))
    Shipment.objects.filter(id__in=shipment_ids).update(asset_keys=asset_keys)


def save_entries(scope: RecomputeScope, entries: dict[UUID, ManifestEntry]) -> None:
    stored_entries = list(ManifestEntry.objects.filter(asset__in=scope.record_asset_ids))
    for stored_entry in stored_entries:
        # These fields belong to the next stage.
        if entry := entries.get(stored_entry.id):
            entry.load_event_id = stored_entry.load_event_id
            entry.load_periods = stored_entry.load_periods
            entry.dispatched_outcome = stored_entry.dispatched_outcome
    changed_entries = RowSnapshot(ManifestEntry, stored_entries).replace_rows(entries.values())
    for entry in changed_entries:
        scope.add_summary(entry.shipment_id, entry.ended_at or entry.started_at)
    save_asset_keys({entry.shipment_id for entry in changed_entries})


def recompute_assets(site: Site, scope: RecomputeScope) -> None:
    assets = Asset.objects.in_bulk(scope.record_asset_ids)
    snapshot = RowSnapshot(Asset, assets.values())
    history = AssetHistory(scope.record_asset_ids)

    all_entries = {}
    for asset_id in scope.record_asset_ids:
        records = history.get_records(asset_id)
        last_record_at = max(record.at for record in records)
        if asset_id not in assets:
            created_at = timezone.now() if last_record_at == MIN_TIME else last_record_at
            assets[asset_id] = Asset(id=asset_id, site_id=site.id, updated_at=created_at)
        asset = assets[asset_id]
        entries = history.derive_entries(asset)
        apply_records(asset, records, entries)
        if snapshot.has_changed(asset):
            asset.updated_at = max(asset.updated_at, last_record_at)
        all_entries.update({entry.id: entry for entry in entries})

    changed_assets = snapshot.replace_rows(assets.values())
    save_entries(scope, all_entries)
    relink_events(site, scope, changed_assets)
    scope.replay_asset_ids.update(assets)
