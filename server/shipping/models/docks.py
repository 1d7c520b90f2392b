from django.db import models

from accounts.models import Site, User
from core.models import UuidModel
from shipping.models.shipments import Shipment


class DockCommand(UuidModel):
    """A supervisor's request to assign a dock, or with started_at to correct the assignment."""

    shipment = models.ForeignKey(Shipment, on_delete=models.PROTECT, related_name="dock_commands")
    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+")
    created_at = models.DateTimeField(auto_now_add=True)
    # The command's position among the shipment's records.
    at = models.DateTimeField()
    dock = models.TextField()
    started_at = models.DateTimeField(null=True)


class DockAssignment(UuidModel):
    """A period in which a shipment's truck stands at a dock.

    It is derived, and has the id of the ShipmentRecord or DockCommand that started it.
    """

    site = models.ForeignKey(Site, on_delete=models.PROTECT, db_index=False)
    shipment = models.ForeignKey(
        Shipment, on_delete=models.PROTECT, related_name="dock_assignments"
    )
    # The position among the shipment's assignments.
    sequence_index = models.PositiveIntegerField()
    # Empty where the WMS named a truck but no dock.
    dock = models.TextField()
    dock_key = models.TextField()
    plate_key = models.TextField()
    started_at = models.DateTimeField()
    # When the shipment was closed or took its next assignment.
    released_at = models.DateTimeField(null=True)
    is_released_by_dispatch = models.BooleanField(default=False)

    # Equal for all assignments of one visit of one truck.
    truck_id = models.UUIDField(db_index=True)
    # The time from which loads at the dock count, at most 30 minutes before started_at.
    effective_from = models.DateTimeField()
    # released_at, or earlier where another truck took the dock or this truck took another.
    ended_at = models.DateTimeField(null=True)
    # The end of the truck's visit. A later assignment with the same plate is another truck.
    truck_departed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["site", "dock_key", "ended_at"], name="assignment_dock"),
            models.Index(fields=["site", "truck_departed_at"], name="assignment_departed"),
        ]
