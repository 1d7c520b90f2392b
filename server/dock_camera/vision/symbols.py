"""Decodes QR and Data Matrix symbols in regions of a frame."""

import itertools
import math
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from functools import partial

import numpy as np
import zxingcpp

from dock_camera.vision.enhancements import (
    enlarge_and_sharpen,
    remove_highlights,
    remove_motion_blur,
)
from dock_camera.vision.frames import Region, crop_square

FORMATS = zxingcpp.BarcodeFormats(
    [zxingcpp.BarcodeFormat.QRCode, zxingcpp.BarcodeFormat.DataMatrix]
)
# In region sizes: covers a symbol rotated by 45 degrees, and its quiet zone.
CROP_RADIUS = 0.9
MAX_FAILURE_COUNT = 4
MAX_ENHANCED_COUNT = 2

Enhancement = Callable[[np.ndarray], np.ndarray]


@dataclass(frozen=True, eq=False)
class Symbol(Region):
    text: str
    corners: np.ndarray
    pixels_per_module: float


def decode_region(
    luma: np.ndarray, region: Region, enhance: Enhancement | None = None
) -> Symbol | None:
    crop, origin = crop_square(luma, region.center, region.size * CROP_RADIUS)
    image = enhance(crop) if enhance else crop
    barcode = zxingcpp.read_barcode(image, FORMATS, try_downscale=False, try_invert=False)
    if barcode is None:
        return None

    position = barcode.position
    points = position.top_left, position.top_right, position.bottom_right, position.bottom_left
    corners = np.array([(point.x, point.y) for point in points]) * len(crop) / len(image) + origin
    width, height = math.dist(corners[0], corners[1]), math.dist(corners[1], corners[2])
    row_count, column_count = barcode.to_image(add_quiet_zones=False).shape
    return Symbol(
        center=corners.mean(axis=0),
        size=max(width, height),
        # barcode.text adds brackets to GS1 data, and differs between versions of the decoder.
        text=barcode.bytes.decode(errors="replace"),
        corners=corners,
        pixels_per_module=min(width / column_count, height / row_count),
    )


class SymbolReader:
    """Spends a bounded number of failed attempts on each frame.

    A marker stays in view for many frames, so the enhancements take turns.
    """

    def __init__(self, travel_direction: np.ndarray) -> None:
        deblur = partial(remove_motion_blur, direction=travel_direction)
        self.enhancements: Iterator[Enhancement] = itertools.cycle(
            [enlarge_and_sharpen, enlarge_and_sharpen, deblur, deblur, remove_highlights]
        )

    def read_symbols(
        self, luma: np.ndarray, candidates: Iterable[Region], known_regions: Iterable[Region] = ()
    ) -> list[Symbol]:
        """Decodes candidates in order, except those that lie in known_regions."""
        symbols = []
        excluded_regions = list(known_regions)
        failure_count = 0
        for candidate in candidates:
            if any(region.contains(candidate.center) for region in excluded_regions):
                continue
            symbol = decode_region(luma, candidate)
            if symbol is None and failure_count < MAX_ENHANCED_COUNT:
                symbol = decode_region(luma, candidate, next(self.enhancements))
            if symbol:
                symbols.append(symbol)
                excluded_regions.append(symbol)
            else:
                failure_count += 1
            if failure_count == MAX_FAILURE_COUNT:
                break
        return symbols
