from datetime import datetime

from shipping.models import Asset
from shipping.rules.times import MAX_TIME


def get_release_time(asset: Asset) -> datetime:
    return asset.marker_released_at or MAX_TIME


def find_marker_holder(
    candidates: list[Asset], marker_code: str, at: datetime = MAX_TIME
) -> Asset | None:
    """Returns the asset that held marker_code at `at`; by default, its newest holder.

    candidates share marker_code's normalized form. Exact matches among them take priority.
    """
    holders = [asset for asset in candidates if asset.marker_code == marker_code] or candidates
    holders = sorted(holders, key=lambda asset: (get_release_time(asset), asset.wms_id))
    if not holders:
        return None
    return next((asset for asset in holders if at <= get_release_time(asset)), holders[-1])
