"""A supervisor's changes to the load check."""

from collections.abc import Mapping
from datetime import datetime

from django.db.models import Max
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import User
from core.errors import ConflictError
from shipping.models import Dismissal, DockAssignment, DockCommand, LoadDiscrepancy, Shipment
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
from shipping.rules.identifiers import normalize_dock
from shipping.selectors.load_check import get_truck_shipments


def get_corrected_start_times(shipment: Shipment, started_at: datetime) -> dict[Shipment, datetime]:
    """Returns the start time for each shipment that has shipment's truck at its current dock.

    started_at replaces shipment.dock_started_at. Any other start time stays as it is.
    """
    assignments = DockAssignment.objects.filter(
        truck_id=shipment.truck_id, dock_key=normalize_dock(shipment.dock or ""), released_at=None
    ).select_related("shipment")
    start_times = {
        row.shipment: started_at if row.started_at == shipment.dock_started_at else row.started_at
        for row in assignments
        if row.dock_key
    }
    return start_times or {shipment: started_at}


def create_dock_command(
    shipment: Shipment, user: User, dock: str, started_at: datetime | None
) -> None:
    # A WMS clock may run ahead. The command follows every record that the supervisor saw.
    last_record_at = shipment.records.aggregate(at=Max("at"))["at"]
    DockCommand.objects.create(
        shipment=shipment,
        user=user,
        at=max(timezone.now(), last_record_at),
        dock=dock,
        started_at=started_at,
    )


def assign_dock(
    shipment: Shipment, user: User, dock: str, started_at: datetime | None = None
) -> None:
    """Assigns dock to shipment's truck now, or with started_at corrects the current assignment.

    Reloads shipment.
    """
    with lock_site(shipment.site_id) as site:
        shipment.refresh_from_db()
        if shipment.closed_at:
            raise ConflictError(
                f"This shipment is {shipment.status}, so its dock can no longer be changed.",
                code="shipment_closed",
            )
        start_times: Mapping[Shipment, datetime | None]
        if started_at:
            start_times = get_corrected_start_times(shipment, started_at)
        else:
            start_times = dict.fromkeys(get_truck_shipments(shipment))

        scope = RecomputeScope()
        for truck_shipment, start_time in start_times.items():
            create_dock_command(truck_shipment, user, dock, start_time)
            scope.record_shipment_ids.add(truck_shipment.id)
            scope.add_summary(truck_shipment.id, timezone.now())
        recompute_state(site, scope)
        shipment.refresh_from_db()


def dismiss_discrepancy(shipment: Shipment, user: User, discrepancy_id: str, note: str) -> None:
    """Repeating a dismissal changes nothing."""
    with lock_site(shipment.site_id) as site:
        shipment.refresh_from_db()
        candidates = LoadDiscrepancy.objects.filter(shipment__in=get_truck_shipments(shipment))
        discrepancy = next(
            (row for row in candidates if row.discrepancy_id == discrepancy_id), None
        )
        if discrepancy is None:
            raise ValidationError(
                {"discrepancyId": "Only a wrong pallet or unknown marker can be dismissed."}
            )
        if discrepancy.is_dismissed:
            return

        Dismissal.objects.create(
            site=site,
            shipment=shipment,
            type=discrepancy.type,
            event=discrepancy.event,
            listing_shipment_id=discrepancy.listing_shipment_id,
            is_aboard=discrepancy.is_aboard,
            user=user,
            note=note,
        )
        scope = RecomputeScope()
        scope.add_event(discrepancy.event)
        recompute_state(site, scope)
