"""Derives one shipment's dock assignments from its WMS records and its supervisors' commands."""

from dataclasses import dataclass, field
from datetime import datetime
from itertools import pairwise
from typing import Any
from uuid import UUID

from shipping.models import DockAssignment, DockCommand, Shipment, ShipmentRecord
from shipping.rules.identifiers import normalize_dock, normalize_plate
from shipping.rules.records import get_record_order
from shipping.rules.status_history import LOAD_STATUSES
from shipping.rules.times import MAX_TIME


@dataclass
class AssignmentBuilder:
    shipment: Shipment
    assignments: list[DockAssignment] = field(default_factory=list)
    wms_content: dict[str, Any] = field(default_factory=dict)
    # The dock of the WMS's own last assignment. Repeating it does not undo a supervisor's command.
    wms_dock_key: str = ""
    plate_key: str = ""

    def start_assignment(self, message_id: UUID, dock: str, started_at: datetime) -> None:
        self.assignments.append(
            DockAssignment(
                id=message_id,
                site_id=self.shipment.site_id,
                shipment_id=self.shipment.id,
                sequence_index=len(self.assignments),
                dock=dock,
                dock_key=normalize_dock(dock),
                plate_key=self.plate_key,
                started_at=started_at,
            )
        )

    def apply_record(self, record: ShipmentRecord) -> None:
        self.wms_content.update(record.content)
        self.plate_key = normalize_plate(record.content.get("truck_plate") or "") or self.plate_key
        dock = self.wms_content.get("dock") or ""
        dock_key = normalize_dock(dock)
        is_loading = self.wms_content.get("status") in LOAD_STATUSES
        is_new_dock = is_loading and dock_key not in ("", self.wms_dock_key)

        current = self.assignments[-1] if self.assignments else None
        if current and not current.plate_key and (not is_new_dock or dock_key == current.dock_key):
            current.plate_key = self.plate_key
        is_new_plate = is_loading and self.plate_key != (current.plate_key if current else "")

        if is_new_dock or is_new_plate:
            self.wms_dock_key = dock_key
            self.start_assignment(record.id, dock, record.at)

    def apply_command(self, command: DockCommand) -> None:
        if command.started_at is not None:
            # A correction replaces the current assignment, and any that it now starts before.
            self.assignments = [
                assignment
                for assignment in self.assignments[:-1]
                if assignment.started_at < command.started_at
            ]
        self.start_assignment(command.id, command.dock, command.started_at or command.at)


def derive_dock_assignments(
    shipment: Shipment, records: list[ShipmentRecord], commands: list[DockCommand]
) -> list[DockAssignment]:
    """Returns the assignments without the fields that resolve_dock_timeline sets."""
    closed_at = shipment.closed_at or MAX_TIME
    messages: list[ShipmentRecord | DockCommand] = [
        *(record for record in sorted(records, key=get_record_order) if record.at <= closed_at),
        *(command for command in commands if (command.started_at or command.at) <= closed_at),
    ]
    builder = AssignmentBuilder(shipment)
    for message in sorted(messages, key=lambda message: message.at):
        if isinstance(message, DockCommand):
            builder.apply_command(message)
        else:
            builder.apply_record(message)

    assignments = builder.assignments
    for assignment, next_assignment in pairwise(assignments):
        assignment.released_at = next_assignment.started_at
    if assignments:
        assignments[-1].released_at = shipment.closed_at
        assignments[-1].is_released_by_dispatch = shipment.dispatched_at is not None
    return assignments
