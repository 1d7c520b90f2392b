"""Draws the app icon, the adaptive icon and the logo: a tally of five on a pallet."""

from pathlib import Path

from PIL import Image, ImageDraw

ASSETS_DIRECTORY = Path(__file__).resolve().parents[2] / "assets"
BACKGROUND = "#0A0A0A"
TRANSPARENT = (255, 255, 255, 0)
# The mark is drawn on a 100 x 100 grid at this scale, then reduced for smooth edges.
PIXELS_PER_UNIT = 30


def scale_to_pixels(*coordinates: float) -> list[float]:
    return [coordinate * PIXELS_PER_UNIT for coordinate in coordinates]


def draw_mark_mask() -> Image.Image:
    mask = Image.new("L", (100 * PIXELS_PER_UNIT, 100 * PIXELS_PER_UNIT))
    draw = ImageDraw.Draw(mask)
    strokes = [(x, 4, x + 11, 68) for x in (14.5, 34.5, 54.5, 74.5)]
    deck = (0, 75, 100, 85)
    feet = [(x, 80, x + 18, 96) for x in (0, 41, 82)]
    for box in [*strokes, deck, *feet]:
        draw.rounded_rectangle(scale_to_pixels(*box), radius=2 * PIXELS_PER_UNIT, fill=255)
    diagonal = scale_to_pixels(3, 55, 97, 17)
    draw.line(diagonal, fill=0, width=17 * PIXELS_PER_UNIT)
    draw.line(diagonal, fill=255, width=10 * PIXELS_PER_UNIT)
    return mask


def write_icon(name: str, size: int, mark_size: int, background: str | tuple[int, ...]) -> None:
    image = Image.new("RGB" if background == BACKGROUND else "RGBA", (size, size), background)
    offset = (size - mark_size) // 2
    mask = draw_mark_mask().resize((mark_size, mark_size), Image.Resampling.LANCZOS)
    image.paste("white", (offset, offset), mask)
    image.save(ASSETS_DIRECTORY / name, optimize=True)


if __name__ == "__main__":
    write_icon("icon.png", 1024, 600, BACKGROUND)
    write_icon("adaptive-icon.png", 1024, 420, TRANSPARENT)
    write_icon("logo.png", 512, 512, TRANSPARENT)
