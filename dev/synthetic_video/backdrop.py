"""Draws the static scene: racks, the dock door at x = 0 and a trailer with its side open."""

import cv2
import numpy as np

from synthetic_video.canvas import BLACK, SAFETY_YELLOW, WHITE, Canvas, Color, scale_color
from synthetic_video.pallets import draw_pallet

FLOOR_BACK_M = 0.5
TRAILER_START_M = 0.42
CONCRETE: Color = (152, 152, 150)
PLYWOOD: Color = (128, 152, 170)
RACK_BLUE: Color = (140, 78, 30)


def draw_warehouse(canvas: Canvas, rng: np.random.Generator) -> None:
    left, bottom, _, top = canvas.bounds
    canvas.fill_box((left, FLOOR_BACK_M, 0, top), (206, 202, 196))
    canvas.fill_box((left, FLOOR_BACK_M, -1.0, top), (104, 98, 94))
    for x in np.arange(-1.0, left, -1.05).tolist():
        for y in np.arange(FLOOR_BACK_M, top, 0.95).tolist():
            draw_pallet(canvas, (x - 0.94, y, x - 0.11, y + rng.uniform(0.6, 0.78)), rng)
            canvas.fill_box((x - 1.05, y + 0.87, x, y + 0.95), (36, 104, 214))
        canvas.fill_box((x - 0.04, FLOOR_BACK_M, x + 0.04, top), RACK_BLUE)
    # Lower contrast separates the racks from the load in front of them.
    wall = canvas.get_region((left, FLOOR_BACK_M, 0, top))
    wall[:] = cv2.convertScaleAbs(wall, alpha=0.62, beta=52)
    canvas.fill_box((left, bottom, TRAILER_START_M, FLOOR_BACK_M), CONCRETE)
    for y in (-0.24, 0.36):
        canvas.draw_path([(left, y), (-0.75, y)], 0.035, SAFETY_YELLOW)


def draw_trailer(canvas: Canvas) -> None:
    _, bottom, right, top = canvas.bounds
    left = TRAILER_START_M
    canvas.fill_box((left, 0, right, top), (236, 218, 196))
    canvas.fill_box((left, bottom, right, 0), (66, 64, 62))
    for x in (1.7, 2.75):
        canvas.fill_circle((x, -0.85), 0.46, BLACK)
        canvas.fill_circle((x, -0.85), 0.25, (176, 174, 170))
    canvas.fill_box((left, FLOOR_BACK_M, right, 2.6), (186, 184, 180))
    canvas.fill_box((left, FLOOR_BACK_M, right, 1.3), PLYWOOD)
    for x in np.arange(left, right, 0.6).tolist():
        canvas.fill_box((x, FLOOR_BACK_M, x + 0.03, 2.6), (140, 140, 138))
    for y in (1.3, 1.95):
        canvas.fill_box((left, y, right, y + 0.08), (128, 124, 120))
        for x in np.arange(left, right, 0.08).tolist():
            canvas.fill_box((x, y + 0.02, x + 0.02, y + 0.06), (70, 68, 66))
    for index, y in enumerate(np.linspace(-0.25, FLOOR_BACK_M, 7)[:-1]):
        plank = scale_color(PLYWOOD, 0.66 + index % 2 * 0.06)
        canvas.fill_box((left, y, right, y + 0.125), plank)
    canvas.fill_box((left, 2.48, right, 2.7), RACK_BLUE)
    canvas.fill_box((left, -0.4, right, -0.25), (196, 194, 190))
    for x in np.arange(left, right, 0.5).tolist():
        canvas.fill_box((x, -0.35, x + 0.25, -0.3), (44, 40, 200))
    canvas.fill_box((left, -0.4, left + 0.07, 2.7), (214, 212, 208))


def draw_door(canvas: Canvas, dock: str) -> None:
    _, bottom, _, top = canvas.bounds
    canvas.fill_box((0.1, bottom, TRAILER_START_M, top), (46, 44, 42))
    leveler = [(-0.7, -0.25), (0.7, -0.25), (0.6, 0.42), (-0.6, 0.42)]
    canvas.fill_polygon(leveler, (112, 106, 100))
    canvas.draw_path([*leveler, leveler[0]], 0.025, SAFETY_YELLOW)
    canvas.fill_box((-0.1, FLOOR_BACK_M - 0.05, 0.1, top), SAFETY_YELLOW)
    for y in np.arange(FLOOR_BACK_M, top, 0.3).tolist():
        canvas.fill_polygon([(-0.1, y), (0.1, y + 0.12), (0.1, y + 0.27), (-0.1, y + 0.15)], BLACK)
    canvas.fill_box((-0.82, 2.2, -0.22, 2.6), RACK_BLUE)
    canvas.draw_text(dock, (-0.52, 2.4), min(0.28, 0.8 / len(dock)), WHITE)
    canvas.fill_box((-0.4, 1.72, -0.24, 2.04), BLACK)
    canvas.fill_circle((-0.32, 1.96), 0.05, (40, 40, 84))
    canvas.fill_circle((-0.32, 1.8), 0.05, (110, 226, 70))


def draw_backdrop(canvas: Canvas, dock: str, rng: np.random.Generator) -> None:
    draw_warehouse(canvas, rng)
    draw_trailer(canvas)
    draw_door(canvas, dock)
    size = canvas.image.shape[1], canvas.image.shape[0]
    lighting = cv2.resize(rng.uniform(0.86, 1.04, (5, 8)), size, interpolation=cv2.INTER_CUBIC)
    canvas.image = cv2.convertScaleAbs(canvas.image * lighting[..., None])
