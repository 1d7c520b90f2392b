"""Draws close views of a damaged pallet. Coordinates are metres from the middle of its base."""

from collections.abc import Callable
from pathlib import Path

import cv2
import numpy as np

from synthetic_video.canvas import WHITE, Canvas, Color, Point, scale_color
from synthetic_video.pallets import draw_load

PHOTO_BOUNDS = (-0.72, -0.3, 0.72, 1.62)
PIXELS_PER_M = 625
JPEG_QUALITY = 70
WALL: Color = (128, 122, 116)
FLOOR: Color = (146, 148, 146)
CARDBOARD: Color = (104, 150, 192)


def draw_crushed_corner(canvas: Canvas) -> None:
    edge = [(0.21, 1.35), (0.31, 1.29), (0.37, 1.3), (0.45, 1.2), (0.52, 1.19), (0.61, 1.06)]
    fold = [(0.54, 1.04), (0.46, 1.1), (0.38, 1.08), (0.32, 1.19), (0.25, 1.21)]
    canvas.fill_polygon([*edge, (0.61, 1.36), (0.21, 1.36)], WALL)
    canvas.fill_polygon([*edge, *fold], scale_color(CARDBOARD, 0.82))
    for index, fold_point in enumerate(reversed(fold)):
        facet = [edge[index], edge[index + 1], fold_point]
        canvas.fill_polygon(facet, scale_color(CARDBOARD, 0.62 if index % 2 else 1.06))
    canvas.draw_path(edge, 0.005, scale_color(CARDBOARD, 0.4))
    canvas.draw_path(fold, 0.003, scale_color(CARDBOARD, 0.5))


def draw_torn_wrap(canvas: Canvas) -> None:
    upper_edge = [(-0.46, 0.93), (-0.3, 0.97), (-0.2, 0.91), (-0.04, 0.92), (0.1, 0.82), (0.4, 0.7)]
    lower_edge = [(0.4, 0.7), (0.12, 0.68), (-0.02, 0.72), (-0.17, 0.7), (-0.3, 0.8), (-0.46, 0.93)]
    loose_film = [(0.12, 0.68), (0.05, 0.42), (-0.01, 0.5), (-0.08, 0.31), (-0.17, 0.7)]
    wrap = [(-0.6, 0.14), (-0.6, 1.35), (0.6, 1.35), (0.6, 0.14)]
    tint_polygon(canvas, wrap, WHITE, opacity=0.25, blur_m=0.002)
    tint_polygon(canvas, [*upper_edge, *lower_edge], (50, 100, 150), opacity=0.5, blur_m=0.002)
    tint_polygon(canvas, loose_film, WHITE, opacity=0.65, blur_m=0.002)
    canvas.draw_path([*upper_edge, *lower_edge], 0.005, WHITE)


def draw_water_stain(canvas: Canvas) -> None:
    waterline = [
        (float(x), 0.46 - 0.16 * x + 0.05 * np.sin(9 * x) + 0.02 * np.sin(23 * x))
        for x in np.linspace(-0.6, 0.6, 60)
    ]
    puddle = [
        (-0.1 + 0.58 * np.cos(angle), -0.11 + (0.09 + 0.02 * np.sin(5 * angle)) * np.sin(angle))
        for angle in np.linspace(0, 2 * np.pi, 60)
    ]
    stain = [*waterline, (0.6, 0.14), (-0.6, 0.14)]
    tint_polygon(canvas, stain, scale_color(CARDBOARD, 0.3), opacity=0.55, blur_m=0.006)
    tint_polygon(canvas, puddle, (110, 92, 74), opacity=0.7, blur_m=0.003)


def tint_polygon(
    canvas: Canvas, points: list[Point], color: Color, opacity: float, blur_m: float
) -> None:
    shape = Canvas(canvas.bounds, canvas.pixels_per_m)
    shape.fill_polygon(points, color)
    coverage = shape.mask.astype(np.float32) * opacity / 255
    weights = cv2.GaussianBlur(coverage, (0, 0), blur_m * canvas.pixels_per_m)
    tint = np.full_like(canvas.image, color)
    canvas.image = cv2.blendLinear(tint, canvas.image, weights, 1 - weights)


def write_damage_photo(path: Path, draw_damage: Callable[[Canvas], None]) -> None:
    left, bottom, right, _ = PHOTO_BOUNDS
    canvas = Canvas(PHOTO_BOUNDS, PIXELS_PER_M)
    canvas.fill_box(PHOTO_BOUNDS, WALL)
    canvas.fill_box((left, bottom, right, 0.32), FLOOR)
    canvas.fill_box((-0.6, -0.01, 0.6, 0.14), scale_color(FLOOR, 0.3))
    draw_load(canvas, labels=[], pallet_count=1, rng=np.random.default_rng(1))
    draw_damage(canvas)
    cv2.imwrite(str(path), canvas.image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
