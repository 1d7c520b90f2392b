from enum import StrEnum

import numpy as np

from dock_camera.errors import CameraError

# The truck side must be at least this far from parallel to the line, as a sine.
MIN_SIDE_ALIGNMENT = 0.25


class TruckSide(StrEnum):
    LEFT = "left"
    RIGHT = "right"
    TOP = "top"
    BOTTOM = "bottom"


SIDE_DIRECTIONS = {
    TruckSide.LEFT: (-1, 0),
    TruckSide.RIGHT: (1, 0),
    TruckSide.TOP: (0, -1),
    TruckSide.BOTTOM: (0, 1),
}


class DoorLine:
    """The unbounded line through two points of the frame."""

    def __init__(self, coordinates: tuple[float, float, float, float], side: TruckSide) -> None:
        self.start, self.end = np.reshape(coordinates, (2, 2)).astype(float)
        dx, dy = self.end - self.start
        if dx == dy == 0:
            raise ValueError("the two points of the door line are equal")
        normal = np.array([dy, -dx]) / np.hypot(dx, dy)
        alignment = normal @ SIDE_DIRECTIONS[side]
        if abs(alignment) < MIN_SIDE_ALIGNMENT:
            raise ValueError(f"truck side '{side}' is along the door line, not across it")
        self.truck_direction: np.ndarray = normal * np.sign(alignment)

    def get_distance(self, point: np.ndarray) -> float:
        """Returns the distance in pixels, positive on the truck's side."""
        return float((point - self.start) @ self.truck_direction)

    def validate_frame_size(self, width: int, height: int) -> None:
        corners = np.array([(0, 0), (width, 0), (0, height), (width, height)])
        distances = [self.get_distance(corner) for corner in corners]
        if not min(distances) < 0 < max(distances):
            raise CameraError(f"the door line is outside the frame of {width}x{height} pixels")
