"""Keeps, for each marker in view, the frame that best shows it at the door."""

from dataclasses import dataclass

import av

from dock_camera.vision.crossings import Position

MAX_AGE_SEC = 6


@dataclass(frozen=True)
class Still:
    position: Position
    frame: av.VideoFrame

    @property
    def quality(self) -> tuple[bool, float]:
        """A frame sharp enough to decode is best, and then the one nearest to the door line."""
        return self.position.is_decoded, -abs(self.position.distance)


class StillSelector:
    def __init__(self) -> None:
        self.stills_by_code: dict[str, Still] = {}

    def add_frame(self, marker_code: str, position: Position, frame: av.VideoFrame) -> None:
        still = Still(position, frame)
        best = self.stills_by_code.setdefault(marker_code, still)
        is_outdated = position.time_sec - best.position.time_sec > MAX_AGE_SEC
        if is_outdated or still.quality > best.quality:
            self.stills_by_code[marker_code] = still

    def get_frame(self, marker_code: str) -> av.VideoFrame | None:
        still = self.stills_by_code.get(marker_code)
        return still.frame if still else None

    def remove_expired(self, time_sec: float) -> None:
        """Keeps a still for at least MAX_AGE_SEC after its marker was last seen."""
        self.stills_by_code = {
            marker_code: still
            for marker_code, still in self.stills_by_code.items()
            if time_sec - still.position.time_sec <= 2 * MAX_AGE_SEC
        }
