from collections.abc import Iterable
from datetime import datetime
from itertools import pairwise
from zoneinfo import ZoneInfo

from shipping.models import ManifestEntry, Shipment, ShipmentRecord
from shipping.rules.records import get_record_order
from shipping.rules.statuses import ShipmentStatus
from shipping.rules.times import MAX_TIME, MIN_TIME, format_time

StatusStep = tuple[str, datetime]

LOAD_STATUSES = (ShipmentStatus.LOADING, ShipmentStatus.LOADED)
# A delivery implies a dispatch, for a WMS that reports only the former.
DISPATCH_STATUSES = (ShipmentStatus.DISPATCHED, ShipmentStatus.DELIVERED)


def get_dispatch_time(status_times: dict[str, datetime]) -> datetime | None:
    times = [status_times[status] for status in DISPATCH_STATUSES if status in status_times]
    return min(times, default=None)


def merge_status_steps(steps: Iterable[StatusStep]) -> dict[str, datetime]:
    """Returns each status at its earliest time, in status order.

    Of dispatch and cancellation, the earlier one stands.
    """
    times: dict[str, datetime] = {}
    for status, at in steps:
        times[status] = min(at, times.get(status, MAX_TIME))
    if times.get(ShipmentStatus.CANCELLED, MAX_TIME) >= (get_dispatch_time(times) or MAX_TIME):
        times.pop(ShipmentStatus.CANCELLED, None)
    cancelled_at = times.get(ShipmentStatus.CANCELLED, MAX_TIME)
    return {
        status: times[status]
        for status in ShipmentStatus.values
        if status in times and times[status] <= cancelled_at
    }


def set_status_history(shipment: Shipment, steps: list[StatusStep], zone_info: ZoneInfo) -> None:
    times = merge_status_steps(steps)
    shipment.status_history = [
        {"status": status, "at": format_time(at)} for status, at in times.items()
    ]
    shipment.status = list(times)[-1]
    shipment.closed_at = times.get(ShipmentStatus.CANCELLED) or get_dispatch_time(times)
    shipping_time = shipment.closed_at or times[shipment.status]
    shipment.shipping_date = shipping_time.astimezone(zone_info).date()


def get_reported_steps(records: list[ShipmentRecord]) -> list[StatusStep]:
    first_record = min(records, key=get_record_order)
    return [
        (first_record.content.get("status", ShipmentStatus.PLANNED), first_record.at),
        *(
            (record.content["status"], record.at)
            for record in records
            if "status" in record.content
        ),
    ]


def derive_load_steps(entries: list[ManifestEntry], expected_count: int) -> list[StatusStep]:
    """Returns "loading" at the first counted load, and "loaded" whenever the truck was full.

    entries includes the ended ones: expected_count applies only from the last removal of a pallet.
    """
    last_removal_at = max((entry.ended_at for entry in entries if entry.ended_at), default=MIN_TIME)
    count_changes = []
    for entry in entries:
        for start, end in entry.load_periods:
            count_changes.append((datetime.fromisoformat(start), 1))
            if end:
                count_changes.append((datetime.fromisoformat(end), -1))
    count_changes.sort()

    steps: list[StatusStep] = [(ShipmentStatus.LOADING, at) for at, _ in count_changes[:1]]
    loaded_count = 0
    for (at, change), (next_change_at, _) in pairwise([*count_changes, (MAX_TIME, 0)]):
        loaded_count += change
        if loaded_count == expected_count and next_change_at > last_removal_at:
            steps.append((ShipmentStatus.LOADED, max(at, last_removal_at)))
    return steps
