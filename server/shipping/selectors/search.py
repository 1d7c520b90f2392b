from django.db.models import Q, QuerySet

from shipping.models import Asset, Shipment
from shipping.rules.identifiers import normalize_plate
from shipping.rules.marker_holders import find_marker_holder
from shipping.rules.markers import normalize_marker_code


def search_shipments(shipments: QuerySet[Shipment], text: str) -> QuerySet[Shipment]:
    condition = Q(search_text__contains=text.upper()) | Q(asset_keys__contains=[text.upper()])
    if plate_key := normalize_plate(text):
        condition |= Q(plate_key__contains=plate_key)
    return shipments.filter(condition)


def search_assets(assets: QuerySet[Asset], text: str) -> QuerySet[Asset]:
    return assets.filter(
        Q(search_text__contains=text.upper())
        | Q(normalized_marker_code=normalize_marker_code(text))
    )


def find_asset_by_marker(assets: QuerySet[Asset], marker_code: str) -> Asset | None:
    # PostgreSQL cannot store NUL, so no marker holds it.
    if "\0" in marker_code:
        return None
    candidates = assets.filter(normalized_marker_code=normalize_marker_code(marker_code))
    return find_marker_holder(list(candidates), marker_code)
