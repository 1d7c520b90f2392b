from collections.abc import Sequence
from datetime import datetime, timedelta
from pathlib import Path
from typing import Any

from accounts.models import FeedSource
from dev_server.feed.messages import EventMessage, EvidenceMessage, FeedMessage, ShipmentMessage
from dev_server.feed.sample_records import build_manifest, build_transport_fields

Pallet = dict[str, Any]


class ShipmentFeed:
    """Collects the messages that a WMS and a dock camera send about one shipment.

    Each method stamps its messages with `clock`, then advances `clock` by `step_duration`.
    """

    def __init__(
        self,
        number: int,
        destination: str,
        pallet_count: int,
        dock: str,
        clock: datetime,
        step_duration: timedelta,
    ) -> None:
        self.number = number
        self.wms_shipment_id = f"7300{number}"
        self.destination = destination
        self.pallets = build_manifest(number, pallet_count)
        self.transport_fields = build_transport_fields(number)
        self.dock = dock
        self.clock = clock
        self.step_duration = step_duration
        self.messages: list[FeedMessage] = []

    def advance_clock(self, step_count: int = 1) -> None:
        self.clock += step_count * self.step_duration

    def plan_shipment(self) -> None:
        for index, pallet in enumerate(self.pallets):
            received_at = self.clock - timedelta(days=2, minutes=37 * index)
            stored_at = received_at + timedelta(minutes=25)
            self._add_wms_event(pallet, "received", received_at, "Goods in")
            self._add_wms_event(pallet, "moved", stored_at, pallet["location"])
        self.set_status(
            "planned",
            number=f"SH-{self.number}",
            destination=self.destination,
            assets=self.pallets,
            **self.transport_fields,
        )

    def stage_pallets(self, pallets: Sequence[Pallet]) -> None:
        self.set_status("picking")
        for pallet in pallets:
            self._add_wms_event(pallet, "staged", self.clock, f"Staging lane {self.dock}")
        self.advance_clock()

    def start_loading(self) -> None:
        """Plans the shipment, stages every pallet and assigns the truck to the dock."""
        self.plan_shipment()
        self.stage_pallets(self.pallets)
        self.set_status("loading", dock=self.dock)

    def load_pallets(self, pallets: Sequence[Pallet], media_paths: Sequence[Path] = ()) -> None:
        for pallet in pallets:
            self._add_camera_event(pallet, "loaded", media_paths)

    def unload_pallet(self, pallet: Pallet, media_paths: Sequence[Path] = ()) -> None:
        self._add_camera_event(pallet, "unloaded", media_paths)

    def dispatch_shipment(self) -> None:
        self.set_status("dispatched", sealNumber=f"SL{880_000 + self.number * 7}")

    def set_status(self, status: str, **fields: Any) -> None:
        body = {
            "wmsShipmentId": self.wms_shipment_id,
            "status": status,
            "at": self.clock.isoformat(),
            **fields,
        }
        self.messages.append(ShipmentMessage(self.clock, body))
        self.advance_clock()

    def _build_event_id(self) -> str:
        return f"{self.wms_shipment_id}-{len(self.messages)}"

    def _add_wms_event(self, pallet: Pallet, event_type: str, at: datetime, location: str) -> None:
        body = {
            "eventId": self._build_event_id(),
            "wmsId": pallet["wmsId"],
            "type": event_type,
            "at": at.isoformat(),
            "location": location,
        }
        self.messages.append(EventMessage(at, body, FeedSource.WMS))

    def _add_camera_event(
        self, pallet: Pallet, event_type: str, media_paths: Sequence[Path]
    ) -> None:
        event_id = self._build_event_id()
        body = {
            "eventId": event_id,
            "markerCode": pallet["markerCode"],
            "type": event_type,
            "at": self.clock.isoformat(),
            "dock": self.dock,
            "location": f"Dock {self.dock}",
        }
        self.messages.append(EventMessage(self.clock, body, FeedSource.VISION))
        for media_path in media_paths:
            form = {
                "evidenceId": f"{event_id}{media_path.suffix}",
                "eventId": event_id,
                "kind": "video" if media_path.suffix == ".mp4" else "image",
                "dock": self.dock,
                "capturedAt": self.clock.isoformat(),
            }
            self.messages.append(EvidenceMessage(self.clock, form, media_path))
        self.advance_clock()
