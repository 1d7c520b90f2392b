"""Messages to the ingest API. The seed stores them directly; the simulator posts them."""

from dataclasses import dataclass
from datetime import datetime
from pathlib import Path
from typing import Any

from accounts.models import FeedSource


@dataclass(frozen=True)
class FeedMessage:
    at: datetime
    body: dict[str, Any]


@dataclass(frozen=True)
class ShipmentMessage(FeedMessage):
    """An item of POST /ingest/shipments."""


@dataclass(frozen=True)
class EventMessage(FeedMessage):
    """An item of POST /ingest/events."""

    source: FeedSource


@dataclass(frozen=True)
class EvidenceMessage(FeedMessage):
    """The form of POST /ingest/evidence."""

    file_path: Path
