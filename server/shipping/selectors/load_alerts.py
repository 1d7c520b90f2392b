from django.db.models import Exists, OuterRef, Q, QuerySet

from shipping.models import LoadDiscrepancy

IS_OPEN = Q(is_dismissed=False, shipment__closed_at=None)


def filter_load_alerts(discrepancies: QuerySet[LoadDiscrepancy]) -> QuerySet[LoadDiscrepancy]:
    """Keeps one open discrepancy for each load, preferring that of the truck with the pallet."""
    preferred_rows = LoadDiscrepancy.objects.filter(
        IS_OPEN,
        Q(is_aboard__gt=OuterRef("is_aboard"))
        | Q(is_aboard=OuterRef("is_aboard"), id__lt=OuterRef("id")),
        event=OuterRef("event"),
    )
    return discrepancies.filter(IS_OPEN, ~Exists(preferred_rows)).prefetch_related(
        "shipment", "event__asset"
    )
