"""Composes the scene at a given time and projects it into the camera's frame."""

import copy
import math
from collections.abc import Iterator

import cv2
import numpy as np

from synthetic_video.backdrop import draw_backdrop
from synthetic_video.canvas import Canvas, Point
from synthetic_video.forklift import FORKLIFT_REAR_M, draw_forklift, draw_worker
from synthetic_video.movements import Movement
from synthetic_video.options import VideoOptions
from synthetic_video.pallets import Label, draw_load

CAMERA_HEIGHT_M = 1.05
FORK_HEIGHT_M = 0.14
LOAD_BOUNDS = (-0.62, 0, 0.62, 1.62)
GLARE_RADII_M = (1.1, 0.6)
CURTAIN_START_M = -0.3
CURTAIN_BLUR_M = 0.025
PARKED_MARKER_CODE = "00000000000000000017"
QUARTER_TURN_COUNTS = {"right": 0, "bottom": 1, "left": 2, "top": 3}


class Renderer:
    def __init__(self, options: VideoOptions) -> None:
        self.options = options
        self.rng = np.random.default_rng(options.seed)
        long_edge, short_edge = options.resolution
        is_portrait = options.truck_side in ("top", "bottom")
        self.frame_size = (short_edge, long_edge) if is_portrait else (long_edge, short_edge)
        self.pixels_per_m = long_edge / options.view_width_m

        view_corners = self.get_view_corners()
        (left, bottom), (right, top) = view_corners.min(0) - 0.02, view_corners.max(0) + 0.02
        self.backdrop = Canvas((left, bottom, right, top), self.pixels_per_m)
        draw_backdrop(self.backdrop, options.dock, self.rng)
        if options.has_parked_pallet:
            size_m = options.marker_size_range_mm[0] / 1000
            label = Label(PARKED_MARKER_CODE, options.symbologies[0], size_m, x_m=0, y_m=0.7)
            self.backdrop.draw_canvas(self.create_load([label], 1), (self.rng.normal(0, 0.15), 0.3))
        self.forklift = Canvas((FORKLIFT_REAR_M, 0, 0.6, 2.25), self.pixels_per_m)
        draw_forklift(self.forklift)
        self.worker = Canvas((-0.3, -0.05, 0.3, 1.9), self.pixels_per_m)
        draw_worker(self.worker)

        width, height = self.frame_size
        frame_corners = np.array([(0, 0), (width, 0), (width, height), (0, height)], np.float32)
        self.homography = cv2.getPerspectiveTransform(
            np.array([self.backdrop.to_pixel(corner) for corner in view_corners], np.float32),
            np.roll(frame_corners, -QUARTER_TURN_COUNTS[options.truck_side], axis=0),
        )

    def get_view_corners(self) -> np.ndarray:
        """Returns the corners of the visible scene, clockwise from its top left."""
        half_width, half_height = np.array(self.options.resolution) / self.pixels_per_m / 2
        signs = np.array([(-1, 1), (1, 1), (1, -1), (-1, -1)])
        corners = signs * (half_width, half_height)
        corners[:, 1] *= 1 + signs[:, 0] * self.options.keystone
        rotation = cv2.getRotationMatrix2D((0, 0), self.options.roll_deg, 1)[:, :2]
        return corners @ rotation + (0, CAMERA_HEIGHT_M)

    def get_door_line(self) -> list[list[float]]:
        ends = [self.backdrop.to_pixel((0, CAMERA_HEIGHT_M + offset)) for offset in (0.5, -0.5)]
        projected = cv2.perspectiveTransform(np.array([ends], np.float64), self.homography)
        return projected[0].round(1).tolist()

    def create_load(self, labels: list[Label], pallet_count: int) -> Canvas:
        load = Canvas(LOAD_BOUNDS, self.pixels_per_m)
        draw_load(load, labels, pallet_count, self.rng)
        return load

    def blur_load(self, load: Canvas, distance_m: float) -> Canvas:
        """Returns load as exposed while it travels distance_m."""
        length = max(1.0, distance_m * self.pixels_per_m)
        radius = math.ceil(length / 2)
        kernel = np.clip(length / 2 + 0.5 - np.abs(np.arange(-radius, radius + 1)), 0, 1)
        blurred = copy.copy(load)
        blurred.image = cv2.filter2D(load.image, -1, kernel[None] / kernel.sum())
        return blurred

    def render_frame(self, movement: Movement, load: Canvas, time_sec: float) -> np.ndarray:
        scene = copy.copy(self.backdrop)
        scene.image = self.backdrop.image.copy()
        x = movement.get_position(time_sec)
        exposure_distance_m = abs(movement.get_position(time_sec + self.options.shutter_sec) - x)
        bounce_m = 0.006 * math.sin(x * 9)
        scene.draw_canvas(self.forklift, (x, 0))
        scene.draw_canvas(self.blur_load(load, exposure_distance_m), (x, FORK_HEIGHT_M + bounce_m))
        if movement.glare_x_m is not None:
            draw_glare(scene, (movement.glare_x_m, movement.markers[0].y_m + FORK_HEIGHT_M))
        if movement.has_curtain:
            draw_curtain(scene)
        if movement.worker_x_m is not None:
            scene.draw_canvas(self.worker, (movement.worker_x_m, -0.22))
        return cv2.warpPerspective(scene.image, self.homography, self.frame_size)

    def render_frames(self, movements: list[Movement]) -> Iterator[np.ndarray]:
        """Yields the BGR frames of all movements, each followed by idle_sec without motion."""
        frame_index = 0
        for movement in movements:
            labels = movement.markers + movement.carton_labels
            load = self.create_load(labels, pallet_count=max(1, len(movement.markers)))
            while frame_index / self.options.fps < movement.end_sec + self.options.idle_sec:
                yield self.render_frame(movement, load, frame_index / self.options.fps)
                frame_index += 1


def draw_glare(scene: Canvas, center: Point) -> None:
    """Adds a highlight that saturates the sensor around center."""
    (x, y), (radius_x, radius_y) = center, GLARE_RADII_M
    region = scene.get_region((x - radius_x, y - radius_y, x + radius_x, y + radius_y))
    window = cv2.createHanningWindow((region.shape[1], region.shape[0]), cv2.CV_32F)
    highlight = cv2.convertScaleAbs(window * window, alpha=260)
    cv2.add(region, cv2.cvtColor(highlight, cv2.COLOR_GRAY2BGR), region)


def draw_curtain(scene: Canvas) -> None:
    region = scene.get_region((CURTAIN_START_M, *scene.bounds[1:]))
    kernel_size = scene.to_pixel_length(CURTAIN_BLUR_M)
    blurred = cv2.blur(region, (kernel_size, kernel_size))
    cv2.convertScaleAbs(blurred, region, alpha=0.7, beta=50)
