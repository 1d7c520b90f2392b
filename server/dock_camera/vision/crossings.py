"""Decides from a marker's positions when it has crossed the door line.

Distances are from the door line, in marker sizes, and positive on the truck's side.
"""

from dataclasses import dataclass
from typing import Literal

import av

# Within this distance a marker is on the line, and keeps the side that it came from.
HYSTERESIS_DISTANCE = 1.5
# A crossing counts once the marker is decoded this far beyond the line, or after the delay.
CONFIRMATION_DISTANCE = 4
CONFIRMATION_DELAY_SEC = 1.5
JITTER_DISTANCE = 0.25
MAX_TRANSIT_SEC = 2

MARKER_TIMEOUT_SEC = 30
ON_LINE_TIMEOUT_SEC = 12 * 3600

CrossingType = Literal["loaded", "unloaded"]


@dataclass(frozen=True)
class Position:
    time_sec: float
    distance: float
    is_decoded: bool


@dataclass(frozen=True)
class Crossing:
    marker_code: str
    type: CrossingType
    time_sec: float
    still: av.VideoFrame | None = None


class MarkerState:
    def __init__(self, position: Position) -> None:
        self.reset_side(position)

    def reset_side(self, position: Position) -> None:
        # 1 in the truck, -1 on the dock. A marker first seen on the line is not yet loaded.
        self.side = 1 if position.distance > HYSTERESIS_DISTANCE / 2 else -1
        # How far beyond the line the marker must go: it travels at least the band's full width.
        self.threshold = max(
            HYSTERESIS_DISTANCE, 2 * HYSTERESIS_DISTANCE + self.get_progress(position)
        )
        self.last = position
        self.crossing_time_sec = position.time_sec
        # While the marker is beyond the threshold, its position there nearest to the line.
        self.unconfirmed: Position | None = None
        # Whether the marker got beyond the line while out of view.
        self.has_reappeared = False

    def get_progress(self, position: Position) -> float:
        """Returns how far position is beyond the line, as seen from the marker's side."""
        return -self.side * position.distance

    def add_position(self, position: Position) -> None:
        progress = self.get_progress(position)
        if self.unconfirmed is None:
            self.update_crossing_time(position)

        if progress < self.threshold and not self.has_reappeared:
            self.unconfirmed = None
        elif self.unconfirmed is None:
            self.unconfirmed = position
            is_after_gap = position.time_sec - self.last.time_sec > CONFIRMATION_DELAY_SEC
            self.has_reappeared = is_after_gap and not self.is_on_line()
        elif progress < self.get_progress(self.unconfirmed) - JITTER_DISTANCE:
            # It is approaching the line. If it crossed out of view, a new pass starts here.
            self.unconfirmed = position
            if self.has_reappeared:
                self.reset_side(position)
        self.last = position

    def update_crossing_time(self, position: Position) -> None:
        before, after = self.get_progress(self.last), self.get_progress(position)
        if before <= 0 < after:
            elapsed_sec = position.time_sec - self.last.time_sec
            self.crossing_time_sec = position.time_sec - elapsed_sec * after / (after - before)
        # A pallet that stood on the line crosses when it leaves.
        self.crossing_time_sec = max(self.crossing_time_sec, position.time_sec - MAX_TRANSIT_SEC)

    def is_on_line(self) -> bool:
        return abs(self.last.distance) < HYSTERESIS_DISTANCE

    def is_crossing_confirmed(self, time_sec: float) -> bool:
        if self.unconfirmed is None:
            return False
        progress = self.get_progress(self.last)
        is_receding = progress > self.get_progress(self.unconfirmed) + JITTER_DISTANCE
        is_clear = self.last.is_decoded and is_receding and progress >= CONFIRMATION_DISTANCE
        return is_clear or time_sec - self.unconfirmed.time_sec >= CONFIRMATION_DELAY_SEC

    def is_expired(self, time_sec: float) -> bool:
        timeout_sec = ON_LINE_TIMEOUT_SEC if self.is_on_line() else MARKER_TIMEOUT_SEC
        return time_sec - self.last.time_sec > timeout_sec


class CrossingDetector:
    def __init__(self) -> None:
        self.states: dict[str, MarkerState] = {}

    def add_position(self, marker_code: str, position: Position) -> None:
        if marker_code in self.states:
            self.states[marker_code].add_position(position)
        else:
            self.states[marker_code] = MarkerState(position)

    def collect_crossings(self, time_sec: float) -> list[Crossing]:
        """Returns each crossing that is confirmed by time_sec, once."""
        crossings = []
        for marker_code, state in list(self.states.items()):
            if state.is_crossing_confirmed(time_sec):
                crossing_type: CrossingType = "loaded" if state.side < 0 else "unloaded"
                crossings.append(Crossing(marker_code, crossing_type, state.crossing_time_sec))
                state.reset_side(state.last)
            if state.is_expired(time_sec):
                del self.states[marker_code]
        return crossings
