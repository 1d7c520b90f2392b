"""Draws in scene coordinates: metres, with x toward the truck and y up from the floor."""

from collections.abc import Sequence

import cv2
import numpy as np

Color = tuple[int, int, int]  # Blue, green, red.
Point = tuple[float, float]
Box = tuple[float, float, float, float]  # Left, bottom, right, top.

BLACK: Color = (28, 26, 25)
WHITE: Color = (238, 240, 240)
SAFETY_YELLOW: Color = (20, 190, 240)
FONT = cv2.FONT_HERSHEY_DUPLEX


def scale_color(color: Color, factor: float) -> Color:
    blue, green, red = (min(255, round(channel * factor)) for channel in color)
    return blue, green, red


class Canvas:
    """A BGR image of the scene within bounds, and the mask of the pixels drawn."""

    def __init__(self, bounds: Box, pixels_per_m: float) -> None:
        self.bounds = bounds
        self.pixels_per_m = pixels_per_m
        width, height = self.to_pixel((bounds[2], bounds[1]))
        self.image: np.ndarray = np.zeros((height, width, 3), np.uint8)
        self.mask: np.ndarray = np.zeros((height, width), np.uint8)

    def to_pixel(self, point: Point) -> tuple[int, int]:
        left, _, _, top = self.bounds
        return (
            round((point[0] - left) * self.pixels_per_m),
            round((top - point[1]) * self.pixels_per_m),
        )

    def to_pixel_length(self, length_m: float) -> int:
        return max(1, round(length_m * self.pixels_per_m))

    def get_region(self, box: Box) -> np.ndarray:
        """Returns a writable view of the part of box that lies on the canvas."""
        left, top = self.to_pixel((box[0], box[3]))
        right, bottom = self.to_pixel((box[2], box[1]))
        return self.image[max(top, 0) : max(bottom, 0), max(left, 0) : max(right, 0)]

    def fill_polygon(self, points: Sequence[Point], color: Color) -> None:
        pixels = np.array([self.to_pixel(point) for point in points])
        cv2.fillPoly(self.image, [pixels], color, cv2.LINE_AA)
        cv2.fillPoly(self.mask, [pixels], 255)

    def fill_box(self, box: Box, color: Color) -> None:
        corners = self.to_pixel(box[:2]), self.to_pixel(box[2:])
        cv2.rectangle(self.image, *corners, color, cv2.FILLED)
        cv2.rectangle(self.mask, *corners, 255, cv2.FILLED)

    def fill_circle(self, center: Point, radius_m: float, color: Color) -> None:
        circle = self.to_pixel(center), self.to_pixel_length(radius_m)
        cv2.circle(self.image, *circle, color, cv2.FILLED, cv2.LINE_AA)
        cv2.circle(self.mask, *circle, 255, cv2.FILLED)

    def draw_path(self, points: Sequence[Point], width_m: float, color: Color) -> None:
        pixels = np.array([self.to_pixel(point) for point in points])
        thickness = self.to_pixel_length(width_m)
        cv2.polylines(self.image, [pixels], False, color, thickness, cv2.LINE_AA)
        cv2.polylines(self.mask, [pixels], False, 255, thickness)

    def draw_text(self, text: str, center: Point, height_m: float, color: Color) -> None:
        font_scale = cv2.getFontScaleFromHeight(FONT, self.to_pixel_length(height_m))
        (width, height), _ = cv2.getTextSize(text, FONT, font_scale, 1)
        x, y = self.to_pixel(center)
        origin = x - width // 2, y + height // 3
        cv2.putText(self.image, text, origin, FONT, font_scale, color, 1, cv2.LINE_AA)

    def draw_bitmap(self, bitmap: np.ndarray, box: Box) -> None:
        """Scales a grayscale bitmap to box, keeping the edges of its pixels sharp."""
        region = self.get_region(box)
        if region.size:
            enlarged = cv2.resize(bitmap, None, fx=16, fy=16, interpolation=cv2.INTER_NEAREST)
            size = region.shape[1], region.shape[0]
            region[:] = cv2.resize(enlarged, size, interpolation=cv2.INTER_AREA)[..., None]

    def draw_canvas(self, source: "Canvas", offset: Point) -> None:
        x, y = self.to_pixel((source.bounds[0] + offset[0], source.bounds[3] + offset[1]))
        left, top = max(x, 0), max(y, 0)
        right = min(x + source.image.shape[1], self.image.shape[1])
        bottom = min(y + source.image.shape[0], self.image.shape[0])
        if left < right and top < bottom:
            visible = np.s_[top - y : bottom - y, left - x : right - x]
            target = self.image[top:bottom, left:right]
            cv2.copyTo(source.image[visible], source.mask[visible], target)
