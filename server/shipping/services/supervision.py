"""A supervisor's changes to the load check."""

from datetime import datetime

from django.db.models import Max
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from accounts.locks import lock_site
from accounts.models import User
from core.errors import ConflictError
from shipping.models import Dismissal, DockCommand, LoadDiscrepancy, Shipment
from shipping.recompute.pipeline import recompute_state
from shipping.recompute.scope import RecomputeScope
from shipping.selectors.load_check import get_truck_shipments


def assign_dock(
    shipment: Shipment, user: User, dock: str, started_at: datetime | None = None
) -> None:
    """Starts an assignment now, or with started_at corrects the current one. Reloads shipment."""
    with lock_site(shipment.site_id) as site:
        shipment.refresh_from_db()
        if shipment.closed_at:
            raise ConflictError(
                f"This shipment is {shipment.status}, so its dock can no longer be changed.",
                code="shipment_closed",
            )
        # A WMS clock may run ahead. The command follows every record that the supervisor saw.
        last_record_at = shipment.records.aggregate(at=Max("at"))["at"]
        now = timezone.now()
        DockCommand.objects.create(
            shipment=shipment,
            user=user,
            at=max(now, last_record_at),
            dock=dock,
            started_at=started_at,
        )
        scope = RecomputeScope(record_shipment_ids={shipment.id})
        scope.add_summary(shipment.id, now)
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
