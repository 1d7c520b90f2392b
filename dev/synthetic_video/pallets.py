"""Draws wrapped pallets and their labels."""

from dataclasses import dataclass

import cv2
import numpy as np
import zxingcpp

from synthetic_video.canvas import BLACK, WHITE, Box, Canvas, Color, scale_color

PALLET_WIDTH_M = 1.2
BASE_HEIGHT_M = 0.14
WOOD: Color = (112, 164, 200)
CARTON_COLORS: list[Color] = [(98, 146, 190), (112, 158, 198), (86, 128, 170), (196, 204, 208)]
SYMBOLOGIES = {
    "qr": zxingcpp.BarcodeFormat.QRCode,
    "data_matrix": zxingcpp.BarcodeFormat.DataMatrix,
}


@dataclass(frozen=True)
class Label:
    text: str
    symbology: str
    size_m: float
    # The symbol's centre, from the middle of the pallet's bottom edge.
    x_m: float
    y_m: float

    def encode_modules(self) -> np.ndarray:
        barcode = zxingcpp.create_barcode(self.text, SYMBOLOGIES[self.symbology], force_square=True)
        return np.array(barcode.to_image(add_quiet_zones=False))


def draw_label(canvas: Canvas, label: Label) -> None:
    x, y, radius = label.x_m, label.y_m, label.size_m / 2
    canvas.fill_box(
        (x - 1.3 * radius, y - 1.75 * radius, x + 1.3 * radius, y + 1.3 * radius), WHITE
    )
    modules = np.clip(label.encode_modules(), BLACK[0], WHITE[0])
    canvas.draw_bitmap(modules, (x - radius, y - radius, x + radius, y + radius))
    text_height_m = radius * min(0.3, 3.4 / len(label.text))
    canvas.draw_text(label.text, (x, y - 1.48 * radius), text_height_m, BLACK)


def draw_carton(canvas: Canvas, box: Box, color: Color, rng: np.random.Generator) -> None:
    left, bottom, right, top = box
    middle, width = (left + right) / 2, right - left
    canvas.fill_box(box, scale_color(color, 0.45))
    canvas.fill_box((left + 0.005, bottom + 0.005, right - 0.005, top - 0.005), color)
    tape = middle - 0.025, top - 0.09, middle + 0.025, top - 0.005
    canvas.fill_box(tape, scale_color(color, 1.12))
    text = f"SKU {rng.integers(10_000, 99_999)}"
    canvas.draw_text(text, (middle, (bottom + top) / 2 + 0.02), 0.1 * width, BLACK)
    canvas.fill_box((left + 0.03, bottom + 0.035, middle + 0.01, bottom + 0.11), WHITE)
    bars = rng.choice(np.array([BLACK[0], WHITE[0]], np.uint8), (1, 40))
    canvas.draw_bitmap(bars, (left + 0.045, bottom + 0.045, middle - 0.005, bottom + 0.1))


def draw_stretch_wrap(region: np.ndarray, rng: np.random.Generator) -> None:
    """Adds the haze and the bright creases of plastic film to region."""
    height, width = region.shape[:2]
    opacity = np.full((height, width), 0.1, np.float32)
    for start_y in rng.integers(0, height, 26):
        end_y = start_y + rng.normal(0, height * 0.09)
        thickness = max(1, round(rng.uniform(0.002, 0.014) * width))
        cv2.line(opacity, (0, int(start_y)), (width, int(end_y)), rng.uniform(0.15, 0.4), thickness)
    blurred = cv2.GaussianBlur(opacity, (0, 0), width * 0.003)
    region[:] = cv2.blendLinear(np.full_like(region, 250), region, blurred, 1 - blurred)


def draw_pallet(canvas: Canvas, box: Box, rng: np.random.Generator) -> None:
    """Draws a wooden base and its cartons, filling box."""
    left, bottom, right, top = box
    deck = bottom + BASE_HEIGHT_M * (right - left) / PALLET_WIDTH_M
    canvas.fill_box((left, deck - 0.025, right, deck), WOOD)
    canvas.fill_box((left, bottom, right, bottom + 0.02), WOOD)
    for x in np.linspace(left, right - 0.13, 3):
        canvas.fill_box((x, bottom + 0.02, x + 0.13, deck - 0.025), scale_color(WOOD, 0.82))

    color = CARTON_COLORS[rng.integers(len(CARTON_COLORS))]
    xs = np.linspace(left, right, 4).tolist()
    ys = np.linspace(deck, top, max(2, round((top - deck) / 0.3)) + 1).tolist()
    for row, column in np.ndindex(len(ys) - 1, len(xs) - 1):
        carton = xs[column], ys[row], xs[column + 1], ys[row + 1]
        draw_carton(canvas, carton, scale_color(color, rng.uniform(0.92, 1.06)), rng)


def draw_load(
    canvas: Canvas, labels: list[Label], pallet_count: int, rng: np.random.Generator
) -> None:
    """Draws a stack of pallet_count pallets at the origin, with labels under the wrap."""
    height_m = 1.35 if pallet_count == 1 else 0.8
    half_width = PALLET_WIDTH_M / 2
    bottoms = [index * height_m for index in range(pallet_count)]
    for bottom in bottoms:
        draw_pallet(canvas, (-half_width, bottom, half_width, bottom + height_m), rng)
    for label in labels:
        draw_label(canvas, label)
    for bottom in bottoms:
        cartons = -half_width, bottom + BASE_HEIGHT_M, half_width, bottom + height_m
        draw_stretch_wrap(canvas.get_region(cartons), rng)
