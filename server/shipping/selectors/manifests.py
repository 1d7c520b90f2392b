from django.db.models import F, QuerySet

from shipping.models import ManifestEntry, Shipment


def filter_manifest(entries: QuerySet[ManifestEntry]) -> QuerySet[ManifestEntry]:
    """Keeps the entries of current or final manifests, with what listed_asset needs."""
    return (
        entries.filter(ended_at=None)
        .select_related("asset")
        .annotate(wms_id=F("asset__wms_id"))
        .order_by("wms_id")
    )


def get_manifest(shipment: Shipment) -> list[ManifestEntry]:
    return list(filter_manifest(shipment.manifest_entries.select_related("load_event")))
