import cv2
import numpy as np

from dock_camera.vision.frames import REDUCTION_FACTORS, Pyramid, Region, crop_square

# With fewer pixels a side, a symbol correlates with the labels on cartons.
MIN_EDGE_PIXEL_COUNT = 18
MIN_CONTRAST = 3


def smooth_image(image: np.ndarray) -> np.ndarray:
    """Makes the correlation insensitive to sub-pixel shifts."""
    return cv2.GaussianBlur(image, (3, 3), 0)


class Template:
    """The appearance of a region that moves together with a marker."""

    def __init__(self, pyramid: Pyramid, region: Region, marker_center: np.ndarray) -> None:
        max_factor = region.size / MIN_EDGE_PIXEL_COUNT
        self.factor = max(
            (factor for factor in REDUCTION_FACTORS if factor <= max_factor), default=2
        )
        self.radius = region.size / 2
        self.image, origin = crop_square(
            pyramid.images[self.factor], region.center / self.factor, self.radius / self.factor
        )
        self.center_offset = region.center - marker_center
        self.origin_offset = origin * self.factor - marker_center
        # A uniform template correlates perfectly with everything.
        self.is_usable = (
            min(self.image.shape) > MIN_EDGE_PIXEL_COUNT / 2 and self.image.std() >= MIN_CONTRAST
        )

    def find_marker_center(
        self, pyramid: Pyramid, expected_center: np.ndarray, radius: float, min_correlation: float
    ) -> np.ndarray | None:
        """Returns the marker's centre according to the best match within radius, if any."""
        window, origin = crop_square(
            pyramid.images[self.factor],
            (expected_center + self.center_offset) / self.factor,
            (self.radius + radius) / self.factor,
        )
        height, width = self.image.shape
        if not self.is_usable or window.shape[0] < height or window.shape[1] < width:
            return None
        correlations = cv2.matchTemplate(
            smooth_image(window), smooth_image(self.image), cv2.TM_CCOEFF_NORMED
        )
        _, correlation, _, location = cv2.minMaxLoc(correlations)
        if correlation < min_correlation:
            return None
        return (origin + location) * self.factor - self.origin_offset
