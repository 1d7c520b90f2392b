from accounts.locks import lock_site
from accounts.models import Site
from shipping.models import AssetEvent
from shipping.recompute.event_links import set_event_assets
from shipping.recompute.evidence import attach_event_evidence
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import BULK_BATCH_SIZE
from shipping.rules.identifiers import normalize_dock
from shipping.rules.markers import normalize_marker_code
from shipping.rules.statuses import EventType, IngestStatus
from shipping.services.feed_results import FeedItem, IngestResult


def build_event(site: Site, source: str, item: FeedItem) -> AssetEvent:
    wms_id = item.get("wms_id") or ""
    marker_code = item.get("marker_code") or ""
    dock = item.get("dock")
    return AssetEvent(
        site_id=site.id,
        source=source,
        external_id=item["event_id"],
        type=item["type"],
        status=item["status"] if item["type"] == EventType.STATUS_CHANGED else None,
        at=item["at"],
        location=item.get("location") or dock or "",
        dock=dock,
        dock_key=normalize_dock(dock or ""),
        wms_id=wms_id,
        marker_code=marker_code,
        lookup_key=wms_id or normalize_marker_code(marker_code),
    )


def save_events(site: Site, events: list[AssetEvent]) -> None:
    set_event_assets(site, events)
    AssetEvent.objects.bulk_create(events, batch_size=BULK_BATCH_SIZE)
    attach_event_evidence(site, events)
    scope = RecomputeScope()
    for event in events:
        scope.add_event(event)
    recompute_state(site, scope)


def ingest_events(site: Site, items: list[FeedItem], source: str) -> list[IngestResult]:
    with lock_site(site.id):
        stored_events = AssetEvent.objects.filter(
            site=site,
            source=source,
            is_derived=False,
            external_id__in={item["event_id"] for item in items},
        )
        ids_by_external_id = dict(stored_events.values_list("external_id", "id"))
        new_events_by_index = {}
        for index, item in enumerate(items):
            if item["event_id"] not in ids_by_external_id:
                new_events_by_index[index] = build_event(site, source, item)
                ids_by_external_id[item["event_id"]] = new_events_by_index[index].id
        save_events(site, list(new_events_by_index.values()))

    return [
        IngestResult(
            get_item_status(new_events_by_index.get(index)), ids_by_external_id[item["event_id"]]
        )
        for index, item in enumerate(items)
    ]


def get_item_status(new_event: AssetEvent | None) -> IngestStatus:
    if new_event is None:
        return IngestStatus.DUPLICATE
    return IngestStatus.ACCEPTED if new_event.asset_id else IngestStatus.PENDING
