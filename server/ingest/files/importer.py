"""Applies a parsed export through the services of the JSON feed, wholly or not at all."""

from collections import Counter
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime

from django.db import transaction

from accounts.locks import lock_site
from accounts.models import FeedSource, Site
from core.errors import flatten_errors
from ingest.batches import process_event_batch, process_shipment_batch
from ingest.files.changes import ChangeCounts, count_changes, hash_assets, hash_shipments
from ingest.files.faults import Fault, raise_faults
from ingest.files.feed_items import TracedItem, build_load_items, build_shipment_items
from ingest.files.header import Header
from ingest.files.manifests import Manifest
from ingest.files.parser import WmsExport
from shipping.rules.statuses import IngestStatus
from shipping.services.feed_results import IngestResult
from shipping.services.feed_status import record_wms_contact

BATCH_ROW_COUNT = 1000


@dataclass(frozen=True)
class ImportReport:
    dry_run: bool
    row_count: int
    shipments: ChangeCounts
    assets: ChangeCounts
    events: ChangeCounts
    ignored_columns: list[str]


def split_batches(manifests: list[Manifest], exported_at: datetime) -> Iterator[list[Manifest]]:
    """Yields whole manifests in time order, as a dispatch frees markers for later shipments."""
    batch = []
    row_count = 0
    for manifest in sorted(manifests, key=lambda manifest: manifest.dispatched_at or exported_at):
        batch.append(manifest)
        row_count += manifest.row_count
        if row_count >= BATCH_ROW_COUNT:
            yield batch
            batch = []
            row_count = 0
    if batch:
        yield batch


def describe_rejections(
    items: list[TracedItem], results: list[IngestResult], header: Header
) -> Iterator[Fault]:
    for item, result in zip(items, results, strict=True):
        for path, message in flatten_errors(result.error.detail) if result.error else []:
            row_number, field_name = item.locate_field(path)
            heading = header.get_heading(field_name)
            remedy = "Correct the value." if heading else f"Add a {field_name} column."
            yield Fault(message, remedy, row_number, heading)


def apply_batch(
    site: Site, manifests: list[Manifest], exported_at: datetime, header: Header
) -> tuple[Counter[IngestStatus], list[Fault]]:
    """Returns the number of load events with each status, and the faults of rejected items."""
    shipment_items = build_shipment_items(manifests, exported_at)
    shipment_results = process_shipment_batch(site, [item.data for item in shipment_items])
    load_items = build_load_items(manifests)
    load_results = process_event_batch(site, FeedSource.WMS, [item.data for item in load_items])
    faults = [
        *describe_rejections(shipment_items, shipment_results, header),
        *describe_rejections(load_items, load_results, header),
    ]
    return Counter(result.status for result in load_results), faults


def apply_export(
    site: Site,
    export: WmsExport,
    exported_at: datetime,
    *,
    dry_run: bool = False,
    report_progress: Callable[[int], object] | None = None,
) -> ImportReport:
    """report_progress gets the row count of each finished batch. Raises FileRejectedError."""
    event_counts: Counter[IngestStatus] = Counter()
    faults = []
    with lock_site(site.id):
        shipment_hashes = hash_shipments(site, export.manifests)
        asset_hashes = hash_assets(site, export.manifests)
        for batch in split_batches(export.manifests, exported_at):
            batch_event_counts, batch_faults = apply_batch(site, batch, exported_at, export.header)
            event_counts += batch_event_counts
            faults += batch_faults
            if report_progress:
                report_progress(sum(manifest.row_count for manifest in batch))
        raise_faults(faults)

        record_wms_contact(site)
        report = ImportReport(
            dry_run=dry_run,
            row_count=export.row_count,
            shipments=count_changes(shipment_hashes, hash_shipments(site, export.manifests)),
            assets=count_changes(asset_hashes, hash_assets(site, export.manifests)),
            events=ChangeCounts(
                created=event_counts[IngestStatus.ACCEPTED],
                updated=0,
                unchanged=event_counts[IngestStatus.DUPLICATE],
            ),
            ignored_columns=export.header.ignored_headings,
        )
        transaction.set_rollback(dry_run)
    return report
