from realtime.publisher import publish_to_site
from shipping.models import AssetEvent, Dismissal, LoadDiscrepancy
from shipping.recompute.scope import RecomputeScope
from shipping.recompute.snapshots import RowSnapshot
from shipping.selectors.load_alerts import filter_load_alerts
from shipping.serializers.load_check import serialize_alert_message


def set_dismissed_flags(discrepancies: list[LoadDiscrepancy]) -> None:
    """A dismissal covers every shipment on the truck for which it was made, and no other truck."""
    dismissals = Dismissal.objects.filter(event__in={row.event_id for row in discrepancies})
    dismissed_keys = set(dismissals.values_list("event_id", "type", "shipment__truck_id"))
    for row in discrepancies:
        row.is_dismissed = (row.event_id, row.type, row.shipment.truck_id) in dismissed_keys


def save_discrepancies(
    scope: RecomputeScope, events: list[AssetEvent], discrepancies: list[LoadDiscrepancy]
) -> None:
    """Replaces the stored discrepancies of events, and publishes an alert for each new one."""
    set_dismissed_flags(discrepancies)
    stored = LoadDiscrepancy.objects.filter(event__in=[event.id for event in events]).in_bulk()
    for row in RowSnapshot(LoadDiscrepancy, stored.values()).replace_rows(discrepancies):
        scope.add_summary(row.shipment_id, row.event.at)
    # An unchanged discrepancy may still show a new frame or location.
    for row in discrepancies:
        scope.add_summary(row.shipment_id)

    if new_ids := {row.id for row in discrepancies} - stored.keys():
        for alert in filter_load_alerts(LoadDiscrepancy.objects.filter(id__in=new_ids)):
            publish_to_site(alert.site_id, serialize_alert_message(alert))
