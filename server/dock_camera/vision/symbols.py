"""Decodes QR and Data Matrix symbols in regions of a frame."""

import itertools
import math
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from functools import partial

import numpy as np
import zxingcpp

from dock_camera.vision.candidates import Candidate
from dock_camera.vision.enhancements import (
    enlarge_and_sharpen,
    has_motion_blur,
    remove_highlights,
    remove_motion_blur,
)
from dock_camera.vision.frames import Region, crop_square, halve_image

FORMATS = zxingcpp.BarcodeFormats(
    [zxingcpp.BarcodeFormat.QRCode, zxingcpp.BarcodeFormat.DataMatrix]
)
# In region sizes: covers a symbol rotated by 45 degrees, and its quiet zone.
CROP_RADIUS = 0.9
MIN_CROP_EDGE = 16
# A crop with a longer edge is halved first.
MAX_CROP_EDGE = 440
# Only small symbols need enhancement, and blur makes their candidates too large.
MAX_ENHANCED_SIZE = 150

MAX_FAILURE_COUNT = 4
MAX_RETRY_COUNT = 2
# A candidate that scores far below the best of its frame is seldom a symbol.
WEAK_SCORE_RATIO = 0.45
MAX_WEAK_FAILURE_COUNT = 1

Enhancement = Callable[[np.ndarray], np.ndarray]


@dataclass(frozen=True, eq=False)
class Symbol(Region):
    text: str
    corners: np.ndarray
    pixels_per_module: float


def decode_region(
    luma: np.ndarray, region: Region, enhance: Enhancement | None = None
) -> Symbol | None:
    size = min(region.size, MAX_ENHANCED_SIZE) if enhance else region.size
    crop, origin = crop_square(luma, region.center, size * CROP_RADIUS)
    if min(crop.shape) < MIN_CROP_EDGE:
        return None
    reduced = halve_image(crop) if max(crop.shape) > MAX_CROP_EDGE else crop
    image = enhance(reduced) if enhance else reduced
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
        size=(width + height) / 2,
        # barcode.text adds brackets to GS1 data, and differs between versions of the decoder.
        text=barcode.bytes.decode(errors="replace"),
        corners=corners,
        pixels_per_module=min(width / column_count, height / row_count),
    )


def decode_wider_region(luma: np.ndarray, region: Region) -> Symbol | None:
    """A candidate can be only part of a rectangular or very large symbol."""
    return decode_region(luma, Region(region.center, region.size * 2))


# An odd length gives each of a frame's two retries every kind in turn.
RETRIES: list[Callable[[np.ndarray, Region], Symbol | None]] = [
    partial(decode_region, enhance=enlarge_and_sharpen),
    decode_wider_region,
    partial(decode_region, enhance=enlarge_and_sharpen),
    partial(decode_region, enhance=enlarge_and_sharpen),
    partial(decode_region, enhance=remove_highlights),
]


class SymbolReader:
    """Spends a bounded number of failed attempts on each frame.

    A marker stays in view for many frames, so the kinds of retry take turns.
    """

    def __init__(self, travel_direction: np.ndarray) -> None:
        self.travel_direction = travel_direction
        self.retries = itertools.cycle(RETRIES)

    def read_symbols(
        self,
        luma: np.ndarray,
        candidates: Iterable[Candidate],
        known_regions: Iterable[Region] = (),
    ) -> list[Symbol]:
        """Decodes candidates, best first, except those that lie in known_regions."""
        symbols: list[Symbol] = []
        excluded_regions = list(known_regions)
        failure_count = 0
        best_score = 0.0
        for candidate in candidates:
            best_score = max(best_score, candidate.score)
            is_weak = candidate.score < best_score * WEAK_SCORE_RATIO
            if failure_count >= (MAX_WEAK_FAILURE_COUNT if is_weak else MAX_FAILURE_COUNT):
                break
            if candidate.is_centered_in(excluded_regions):
                continue

            symbol = decode_region(luma, candidate)
            if symbol is None and not is_weak and failure_count < MAX_RETRY_COUNT:
                symbol = self.retry_candidate(luma, candidate)
            if symbol and not symbol.is_centered_in(symbols):
                symbols.append(symbol)
                excluded_regions.append(symbol)
            else:
                failure_count += 1
        return symbols

    def retry_candidate(self, luma: np.ndarray, candidate: Candidate) -> Symbol | None:
        interior, _ = crop_square(luma, candidate.center, candidate.size / 3)
        if has_motion_blur(interior, self.travel_direction):
            deblur = partial(remove_motion_blur, direction=self.travel_direction)
            return decode_region(luma, candidate, deblur)
        return next(self.retries)(luma, candidate)
