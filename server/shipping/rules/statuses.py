from django.db.models import TextChoices


class ShipmentStatus(TextChoices):
    """Members are in the order in which a shipment passes through them."""

    PLANNED = "planned"
    PICKING = "picking"
    LOADING = "loading"
    LOADED = "loaded"
    DISPATCHED = "dispatched"
    DELIVERED = "delivered"
    CANCELLED = "cancelled"


class MovementStatus(TextChoices):
    RECEIVED = "received"
    STORED = "stored"
    STAGED = "staged"
    LOADED = "loaded"
    DISPATCHED = "dispatched"
    DELIVERED = "delivered"


DAMAGED_STATUS = "damaged"
ASSET_STATUSES = [*MovementStatus.values, DAMAGED_STATUS]


class EventType(TextChoices):
    RECEIVED = "received"
    MOVED = "moved"
    STAGED = "staged"
    LOADED = "loaded"
    UNLOADED = "unloaded"
    DISPATCHED = "dispatched"
    DAMAGE_REPORTED = "damage_reported"
    STATUS_CHANGED = "status_changed"


class EventSource(TextChoices):
    VISION = "vision"
    WMS = "wms"
    USER = "user"


class DiscrepancyType(TextChoices):
    WRONG_TRUCK = "wrong_truck"
    UNKNOWN_MARKER = "unknown_marker"
    DAMAGED = "damaged"
    MISSING = "missing"
    DOCK_NOT_ASSIGNED = "dock_not_assigned"


class WarningType(TextChoices):
    NO_EVIDENCE = "no_evidence"
    CAMERA_OFFLINE = "camera_offline"


class IngestStatus(TextChoices):
    ACCEPTED = "accepted"
    DUPLICATE = "duplicate"
    PENDING = "pending"
    REJECTED = "rejected"
