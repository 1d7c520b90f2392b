from collections.abc import Iterable

from accounts.models import Site
from shipping.models import Asset
from shipping.rules.markers import normalize_marker_code
from shipping.services.feed_results import FeedItem


class MarkerRegistry:
    """Keeps a marker with one asset of a site until that asset's shipment is dispatched."""

    def __init__(
        self, site: Site, asset_items: list[FeedItem], stored_assets: Iterable[Asset]
    ) -> None:
        self.markers_by_wms_id = {asset.wms_id: asset.marker_code for asset in stored_assets}
        new_markers = {marker for item in asset_items if (marker := self.get_new_marker(item))}
        holders = Asset.objects.filter(
            site=site,
            normalized_marker_code__in={normalize_marker_code(marker) for marker in new_markers},
            marker_released_at=None,
        )
        self.wms_ids_by_marker = dict(holders.values_list("marker_code", "wms_id"))

    def get_new_marker(self, item: FeedItem) -> str | None:
        """Returns the marker that item gives its asset, or None if the marker stays as it is."""
        current_marker = self.markers_by_wms_id.get(item["wms_id"])
        marker = item.get("marker_code", current_marker) or item["wms_id"]
        return None if marker == current_marker else marker

    def claim_markers(self, items: list[FeedItem]) -> dict[int, dict[str, str]]:
        """Claims the markers of all items, or of none. Returns the field errors by item index."""
        new_markers = {
            item["wms_id"]: marker for item in items if (marker := self.get_new_marker(item))
        }
        errors = {}
        claims: dict[str, str] = {}
        for index, item in enumerate(items):
            wms_id = item["wms_id"]
            if (marker := new_markers.get(wms_id)) is None:
                continue
            holder = self.wms_ids_by_marker.get(marker)
            if holder is None or holder in new_markers:
                holder = claims.setdefault(marker, wms_id)
            if holder != wms_id:
                errors[index] = {
                    "markerCode": f"Marker {marker} belongs to pallet {holder} "
                    "until that pallet's shipment is dispatched."
                }
        if not errors:
            self.markers_by_wms_id.update(new_markers)
            self.wms_ids_by_marker.update(claims)
        return errors
