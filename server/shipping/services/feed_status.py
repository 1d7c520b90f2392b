from django.utils import timezone

from accounts.models import FeedSource, Site
from realtime.publisher import publish_records_changed
from shipping.models import FeedStatus, Shipment
from shipping.rules.identifiers import build_dock_sort_key, normalize_dock


def save_feed_status(status: FeedStatus) -> None:
    status.last_seen_at = timezone.now()
    FeedStatus.objects.bulk_create(
        [status],
        update_conflicts=True,
        unique_fields=["site", "source", "dock_key"],
        update_fields=["dock", "is_streaming", "last_seen_at"],
    )


def record_wms_contact(site: Site) -> None:
    save_feed_status(FeedStatus(site=site, source=FeedSource.WMS))


def record_heartbeat(site: Site, dock: str, is_streaming: bool) -> None:
    camera = {"site": site, "source": FeedSource.VISION, "dock_key": normalize_dock(dock)}
    previous_status = FeedStatus.objects.filter(**camera).first()
    save_feed_status(FeedStatus(**camera, dock=dock, is_streaming=is_streaming))

    if previous_status is None or previous_status.is_online != is_streaming:
        shipments = Shipment.objects.filter(
            site=site, is_at_dock=True, dock_sort_key=build_dock_sort_key(dock)
        )
        publish_records_changed(site.id, shipment_ids=shipments.values_list("id", flat=True))
