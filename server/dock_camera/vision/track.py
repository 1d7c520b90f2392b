"""Follows one decoded marker through frames in which it may be unreadable.

Lengths are in marker sizes, so that no constant depends on the resolution or the distance.
"""

import itertools
import math
from functools import cached_property

import numpy as np

from dock_camera.vision.frames import Pyramid, Region
from dock_camera.vision.template import Template

# The template omits the symbol's outline, which all labels share.
MARKER_TEMPLATE_SIZE = 0.85

MAX_SPEED_PER_SEC = 32
MAX_ACCELERATION_PER_SEC2 = 40
MIN_MOVING_SPEED_PER_SEC = 1
MAX_PREDICTED_RADIUS = 2
MAX_UNPREDICTED_RADIUS = 8
POSITION_TOLERANCE = 0.4

MIN_PREDICTED_CORRELATION = 0.6
MIN_UNPREDICTED_CORRELATION = 0.72
MIN_CONTEXT_CORRELATION = 0.65

CONTEXT_TILE_SIZE = 1.6
CONTEXT_AGREEMENT_DISTANCE = 0.25
MIN_CONTEXT_MATCH_COUNT = 3


class Track:
    """Runs forward or backward in time. Every position is measured, never extrapolated."""

    def __init__(self, marker: Region, pyramid: Pyramid, velocity: np.ndarray | None) -> None:
        self.decoded_marker = marker
        self.decoded_pyramid = pyramid
        interior = Region(marker.center, marker.size * MARKER_TEMPLATE_SIZE)
        self.template = Template(pyramid, interior, marker.center)
        self.region = marker
        self.time_sec = pyramid.time_sec
        # Pixels per second. None until the marker has been found in a second frame.
        self.velocity = velocity

    @property
    def is_moving(self) -> bool:
        min_speed = MIN_MOVING_SPEED_PER_SEC * self.region.size
        return self.velocity is not None and math.hypot(*self.velocity) >= min_speed

    @cached_property
    def context_templates(self) -> list[Template]:
        """A grid of 3 by 3 tiles of the load, centred on the marker."""
        center, size = self.decoded_marker.center, self.decoded_marker.size * CONTEXT_TILE_SIZE
        return [
            Template(self.decoded_pyramid, Region(center + np.array(cell) * size, size), center)
            for cell in itertools.product((-1, 0, 1), repeat=2)
        ]

    def find_center(self, pyramid: Pyramid, is_adjacent_frame: bool) -> np.ndarray | None:
        """is_adjacent_frame is False if the marker was not found in a frame in between."""
        size, elapsed_sec = self.region.size, pyramid.time_sec - self.time_sec
        if self.velocity is None:
            return self.find_without_prediction(pyramid)

        predicted = self.region.center + self.velocity * elapsed_sec
        if not pyramid.contains(predicted):
            return None
        deviation = POSITION_TOLERANCE + MAX_ACCELERATION_PER_SEC2 * elapsed_sec**2 / 2
        radius = min(deviation, MAX_PREDICTED_RADIUS) * size
        center = self.template.find_marker_center(
            pyramid, predicted, radius, MIN_PREDICTED_CORRELATION
        )
        if center is None and is_adjacent_frame:
            center = self.find_without_prediction(pyramid)
        # Cartons look alike, so the context is only reliable next to a known position.
        if center is None and is_adjacent_frame and self.is_moving:
            center = self.find_by_context(pyramid, predicted, radius)
        return center

    def find_without_prediction(self, pyramid: Pyramid) -> np.ndarray | None:
        reach = min(
            MAX_SPEED_PER_SEC * abs(pyramid.time_sec - self.time_sec), MAX_UNPREDICTED_RADIUS
        )
        return self.template.find_marker_center(
            pyramid, self.region.center, reach * self.region.size, MIN_UNPREDICTED_CORRELATION
        )

    def find_by_context(
        self, pyramid: Pyramid, predicted: np.ndarray, radius: float
    ) -> np.ndarray | None:
        """Locates a marker that glare or an obstacle hides, from the load around it."""
        matches = (
            template.find_marker_center(pyramid, predicted, radius, MIN_CONTEXT_CORRELATION)
            for template in self.context_templates
        )
        tolerance = CONTEXT_AGREEMENT_DISTANCE * self.region.size
        centers = []
        for match in matches:
            if match is None:
                continue
            centers.append(match)
            agreeing = [center for center in centers if math.dist(center, match) <= tolerance]
            if len(agreeing) >= MIN_CONTEXT_MATCH_COUNT:
                return np.mean(agreeing, axis=0)
        return None

    def move_to(self, center: np.ndarray, time_sec: float) -> None:
        self.velocity = (center - self.region.center) / (time_sec - self.time_sec)
        self.region = Region(center, self.region.size)
        self.time_sec = time_sec
