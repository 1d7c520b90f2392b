from shipping.models.assets import Asset, AssetRecord, ManifestItem
from shipping.models.docks import DockAssignment, DockCommand
from shipping.models.events import AssetEvent
from shipping.models.evidence import EvidenceKind, LoadEvidence
from shipping.models.feeds import FeedStatus
from shipping.models.loads import Dismissal, LoadDiscrepancy, ManifestEntry
from shipping.models.shipments import Shipment, ShipmentRecord

__all__ = [
    "Asset",
    "AssetEvent",
    "AssetRecord",
    "Dismissal",
    "DockAssignment",
    "DockCommand",
    "EvidenceKind",
    "FeedStatus",
    "LoadDiscrepancy",
    "LoadEvidence",
    "ManifestEntry",
    "ManifestItem",
    "Shipment",
    "ShipmentRecord",
]
