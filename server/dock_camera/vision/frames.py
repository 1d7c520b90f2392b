"""Converts decoded frames to the images that the analysis uses.

Coordinates are pixels of the full-size frame as a player shows it, from its top left corner.
"""

import math
from collections.abc import Iterable
from dataclasses import dataclass

import av
import cv2
import numpy as np

PLANAR_8_BIT_FORMATS = {"yuv420p", "yuvj420p", "yuv422p", "yuvj422p", "yuv444p", "yuvj444p"}
REDUCTION_FACTORS = (2, 4, 8, 16, 32)

# A frame and its time in seconds from the start of the video.
TimedFrame = tuple[av.VideoFrame, float]


@dataclass(frozen=True, eq=False)
class Region:
    """A square of a frame, at any rotation. size is the length of its side."""

    center: np.ndarray
    size: float

    def contains(self, point: np.ndarray) -> bool:
        return math.dist(self.center, point) < self.size / math.sqrt(2)

    def is_centered_in(self, regions: Iterable["Region"]) -> bool:
        return any(region.contains(self.center) for region in regions)


@dataclass(frozen=True)
class Pyramid:
    """Reduced copies of one frame's luma plane, by reduction factor."""

    time_sec: float
    images: dict[int, np.ndarray]

    def contains(self, point: np.ndarray) -> bool:
        half_height, half_width = self.images[2].shape
        return 0 <= point[0] / 2 < half_width and 0 <= point[1] / 2 < half_height


def apply_display_rotation(image: np.ndarray, frame: av.VideoFrame) -> np.ndarray:
    quarter_turn_count = round(frame.rotation / 90)
    return np.rot90(image, quarter_turn_count).copy() if quarter_turn_count else image


def get_luma_image(frame: av.VideoFrame) -> np.ndarray:
    """Returns the luma plane, without a copy for the pixel formats that cameras send."""
    planar = frame if frame.format.name in PLANAR_8_BIT_FORMATS else frame.reformat(format="gray")
    plane = planar.planes[0]
    rows = np.asarray(plane).reshape(-1, plane.line_size)
    return apply_display_rotation(rows[: plane.height, : plane.width], frame)


def get_color_image(frame: av.VideoFrame) -> np.ndarray:
    return apply_display_rotation(frame.to_ndarray(format="bgr24"), frame)


def halve_image(image: np.ndarray) -> np.ndarray:
    # INTER_AREA has a vectorized path only for a ratio of exactly 2.
    height, width = image.shape[0] // 2, image.shape[1] // 2
    even = image[: height * 2, : width * 2]
    return cv2.resize(even, (width, height), interpolation=cv2.INTER_AREA)


def build_pyramid(luma: np.ndarray, time_sec: float) -> Pyramid:
    images = {}
    image = luma
    for factor in REDUCTION_FACTORS:
        image = images[factor] = halve_image(image)
    return Pyramid(time_sec, images)


def crop_square(
    image: np.ndarray, center: np.ndarray, radius: float
) -> tuple[np.ndarray, np.ndarray]:
    """Returns the part of the square that is inside image, and that part's top left corner."""
    x, y = center.tolist()
    left, top = max(round(x - radius), 0), max(round(y - radius), 0)
    right, bottom = max(round(x + radius), 0), max(round(y + radius), 0)
    return image[top:bottom, left:right], np.array([left, top])
