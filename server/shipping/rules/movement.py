"""Replays a pallet's events in the order of their own times."""

from bisect import bisect_right
from collections import deque
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import datetime, timedelta
from operator import attrgetter

from shipping.models import AssetEvent
from shipping.rules.identifiers import normalize_dock
from shipping.rules.statuses import EventSource, EventType, MovementStatus
from shipping.rules.times import MAX_TIME, MIN_TIME

# A WMS load stamped this soon after a camera's unload is the earlier load on another clock.
MAX_CLOCK_SKEW = timedelta(seconds=90)

STATUS_BY_EVENT_TYPE: dict[str, str] = {
    EventType.RECEIVED: MovementStatus.RECEIVED,
    EventType.MOVED: MovementStatus.STORED,
    EventType.STAGED: MovementStatus.STAGED,
    EventType.LOADED: MovementStatus.LOADED,
    EventType.UNLOADED: MovementStatus.STAGED,
    EventType.DISPATCHED: MovementStatus.DISPATCHED,
}
OFF_TRUCK_STATUSES = {MovementStatus.RECEIVED, MovementStatus.STORED, MovementStatus.STAGED}


@dataclass
class MovementState:
    at: datetime
    status: str
    # Empty until an event gives a location.
    location: str
    # The load that has the pallet on a truck.
    load: AssetEvent | None = None
    # True once that truck has left with the pallet's shipment.
    has_departed: bool = False

    @property
    def on_site_load(self) -> AssetEvent | None:
        return None if self.has_departed else self.load


def get_event_order(event: AssetEvent) -> tuple[datetime, bool, str, str]:
    return event.at, event.is_derived, event.external_id, event.source


def get_event_status(event: AssetEvent) -> str | None:
    """Returns the movement status that event sets. damage_reported sets none."""
    return event.status or STATUS_BY_EVENT_TYPE.get(event.type)


def is_move_at_load_dock(event: AssetEvent, load: AssetEvent | None) -> bool:
    if event.type != EventType.MOVED or load is None or not load.dock_key:
        return False
    if event.dock_key:
        return event.dock_key == load.dock_key
    return normalize_dock(event.location) in (load.dock_key, normalize_dock(load.location))


def is_skewed_wms_load(event: AssetEvent, camera_unloaded_times: list[datetime]) -> bool:
    return (
        event.source == EventSource.WMS
        and event.type == EventType.LOADED
        and any(at <= event.at <= at + MAX_CLOCK_SKEW for at in camera_unloaded_times)
    )


def apply_event(state: MovementState, event: AssetEvent, status: str) -> MovementState:
    next_state = MovementState(event.at, status, event.location or state.location)
    if status == MovementStatus.LOADED:
        earlier_load = state.on_site_load
        is_outranked = earlier_load and earlier_load.dock_key and not event.dock_key
        next_state.load = earlier_load if is_outranked else event
    elif status not in OFF_TRUCK_STATUSES:
        next_state.load = state.load
        next_state.has_departed = state.has_departed or event.is_derived
    return next_state


class MovementReplay:
    """Replays events up to a given time, so that a caller can add derived events in between."""

    def __init__(self, events: Iterable[AssetEvent]) -> None:
        self.remaining_events = deque(sorted(events, key=get_event_order))
        self.camera_unloaded_times = [
            event.at
            for event in self.remaining_events
            if event.type == EventType.UNLOADED and event.source == EventSource.VISION
        ]
        # The initial state, and the state after each event that changes it.
        self.states = [MovementState(MIN_TIME, MovementStatus.RECEIVED, location="")]

    def add_event(self, event: AssetEvent) -> None:
        if is_move_at_load_dock(event, self.states[-1].load):
            return
        if is_skewed_wms_load(event, self.camera_unloaded_times):
            return
        if status := get_event_status(event):
            self.states.append(apply_event(self.states[-1], event, status))

    def advance_to(self, at: datetime) -> list[MovementState]:
        while self.remaining_events and self.remaining_events[0].at <= at:
            self.add_event(self.remaining_events.popleft())
        return self.states


def replay_events(events: Iterable[AssetEvent]) -> list[MovementState]:
    return MovementReplay(events).advance_to(MAX_TIME)


def get_state_index(states: list[MovementState], at: datetime) -> int:
    """Returns the index of the state in force at `at`."""
    return bisect_right(states, at, key=attrgetter("at")) - 1


def get_state_at(states: list[MovementState], at: datetime) -> MovementState:
    return states[get_state_index(states, at)]
