"""Finds the few regions of a frame that are worth passing to the barcode decoder.

A 2D symbol has strong gradients in every direction over its whole area. Edges and linear barcodes
have none along one direction, and a line of text is too thin.
"""

import heapq
from collections.abc import Iterator
from dataclasses import dataclass
from functools import reduce

import cv2
import numpy as np

from dock_camera.vision.frames import Pyramid, Region, crop_square, halve_image

# Each reduction factor responds to modules of about 1 to 3 times that many pixels.
SEARCH_FACTORS = (2, 4, 8)
CELL_SIZE = 4
MAX_RADIUS_CELL_COUNT = 16
MIN_TEXTURE_SCORE = 8
MIN_MOTION_LEVEL = 3


@dataclass(frozen=True, eq=False)
class Candidate(Region):
    score: float


def sample_blocks(image: np.ndarray) -> list[np.ndarray]:
    """Takes four blocks of 2 by 2 pixels from each cell. Returns one image for each corner.

    Half of the blocks are shifted by a pixel, or edges 2 pixels apart could all fall between them.
    """
    height = image.shape[0] // CELL_SIZE * CELL_SIZE
    width = (image.shape[1] - 1) // CELL_SIZE * CELL_SIZE
    corners: list[np.ndarray] = []
    for row in (0, 1):
        aligned = image[row:height:CELL_SIZE, :width]
        shifted = image[row + 1 : height : CELL_SIZE, 1 : width + 1]
        corners += cv2.split(np.hstack([aligned, shifted]).reshape(height // 2, width // 2, 2))
    return corners


def compute_texture_map(image: np.ndarray) -> np.ndarray:
    """Returns a score for each cell of CELL_SIZE by CELL_SIZE pixels, less the last column."""
    top_left, top_right, bottom_left, bottom_right = sample_blocks(image)
    neighbor_pairs = [
        (top_left, top_right),
        (top_left, bottom_left),
        (top_left, bottom_right),
        (top_right, bottom_left),
    ]
    gradients = [cv2.blur(halve_image(cv2.absdiff(*pair)), (3, 3)) for pair in neighbor_pairs]
    weakest, strongest = reduce(cv2.min, gradients), reduce(cv2.max, gradients)
    # Bars that lie between two of the four directions have some gradient along both.
    isotropic = cv2.addWeighted(weakest, 5, strongest, -1, 0)
    return cv2.blur(cv2.erode(isotropic, np.ones((3, 3), np.uint8)), (3, 3))


def compute_motion_mask(pyramid: Pyramid, previous: Pyramid | None, cell_size: int) -> np.ndarray:
    """Returns 1 for each cell that changed since previous, or for all without it."""
    image = pyramid.images[cell_size]
    if previous is None:
        return np.ones_like(image)
    change = cv2.blur(cv2.absdiff(image, previous.images[cell_size]), (5, 5))
    return (change >= MIN_MOTION_LEVEL).view(np.uint8)


def compute_scores(pyramid: Pyramid, previous: Pyramid | None, factor: int) -> np.ndarray:
    """Returns the texture map, computed only within the bounding box of the motion."""
    scores = compute_motion_mask(pyramid, previous, factor * CELL_SIZE)
    x, y, width, height = cv2.boundingRect(scores)
    if width > 1:
        left, top, right, bottom = (edge * CELL_SIZE for edge in (x, y, x + width, y + height))
        texture = compute_texture_map(pyramid.images[factor][top:bottom, left:right])
        scores[y : y + height, x : x + width - 1] *= texture
    return scores


def find_peaks(scores: np.ndarray, cell_size: int) -> Iterator[Candidate]:
    """Yields the regions of scores, strongest first, and clears each in scores."""
    while True:
        _, score, _, peak = cv2.minMaxLoc(scores)
        if score < MIN_TEXTURE_SCORE:
            return
        window, origin = crop_square(scores, np.array(peak), MAX_RADIUS_CELL_COUNT)
        *_, (x, y, width, height) = cv2.floodFill(
            window, None, (peak - origin).tolist(), 0, score / 2, 0, cv2.FLOODFILL_FIXED_RANGE
        )
        center = origin + np.array([x + width / 2, y + height / 2])
        # Erosion removed about one cell from each side.
        cell_count = max(width, height) + 2
        region, _ = crop_square(scores, center, cell_count / 2 + 1)
        region[:] = 0
        yield Candidate(center * cell_size, cell_count * cell_size, score)


def find_candidates(pyramid: Pyramid, previous: Pyramid | None = None) -> Iterator[Candidate]:
    """Yields candidates by descending score. With previous, only those that moved since."""
    peak_iterators = [
        find_peaks(compute_scores(pyramid, previous, factor), factor * CELL_SIZE)
        for factor in SEARCH_FACTORS
    ]
    return iter(heapq.merge(*peak_iterators, key=lambda candidate: -candidate.score))
