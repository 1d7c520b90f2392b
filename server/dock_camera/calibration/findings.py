"""Judges a survey against what the analysis needs."""

from dataclasses import dataclass
from enum import IntEnum

import numpy as np

from dock_camera.calibration.survey import Survey
from dock_camera.vision.crossings import CONFIRMATION_DISTANCE, HYSTERESIS_DISTANCE, Crossing
from dock_camera.vision.symbols import Symbol

# The minimum and the recommended value.
PIXELS_PER_MODULE_LIMITS = (2.5, 4)
FRAME_RATE_LIMITS = (5, 10)
# In marker sizes. A marker must be wholly visible beyond the hysteresis band.
MARGIN_LIMITS = (HYSTERESIS_DISTANCE + 1, CONFIRMATION_DISTANCE + 1)
MAX_KEYFRAME_INTERVAL_SEC = 4


class Grade(IntEnum):
    OK = 0
    WARNING = 1
    FAILED = 2


@dataclass(frozen=True)
class Finding:
    grade: Grade
    message: str


def grade_value(value: float, limits: tuple[float, float], message: str, remedy: str) -> Finding:
    minimum, recommended = limits
    if round(value, 1) >= recommended:
        return Finding(Grade.OK, message)
    grade = Grade.WARNING if round(value, 1) >= minimum else Grade.FAILED
    return Finding(grade, f"{message} Aim for {recommended:g}: {remedy}.")


def check_frame_rate(survey: Survey) -> Finding:
    times_sec = survey.frame_times_sec
    frame_rate = (len(times_sec) - 1) / (times_sec[-1] - times_sec[0] or 1)
    message = f"{frame_rate:.1f} frames a second."
    return grade_value(frame_rate, FRAME_RATE_LIMITS, message, "raise the camera's frame rate")


def check_keyframe_interval(survey: Survey) -> Finding:
    times_sec = [survey.frame_times_sec[0], *survey.keyframe_times_sec, survey.frame_times_sec[-1]]
    interval_sec = round(np.diff(times_sec).max(), 1)
    message = f"Up to {interval_sec} s between keyframes."
    if interval_sec <= MAX_KEYFRAME_INTERVAL_SEC:
        return Finding(Grade.OK, message)
    return Finding(Grade.WARNING, f"{message} Clips will be longer: set the interval to 2 s.")


def check_resolution(reads: list[Symbol]) -> Finding:
    pixels_per_module = float(np.median([read.pixels_per_module for read in reads]))
    width = np.median([read.size for read in reads])
    return grade_value(
        pixels_per_module,
        PIXELS_PER_MODULE_LIMITS,
        f"{reads[0].text!r}: {pixels_per_module:.1f} pixels per module, "
        f"{width:.0f} pixels wide, read in {len(reads)} frames.",
        "zoom in, move the camera closer or print larger markers",
    )


def check_margin(survey: Survey, reads: list[Symbol]) -> Finding:
    """Measures the view from the door line to the nearer frame edge, along the markers' path."""
    door_line = survey.config.door_line
    height, width = survey.best_image.shape[:2]
    center = np.median([read.center for read in reads], axis=0)
    on_line = center - door_line.get_distance(center) * door_line.truck_direction
    edge_distances = np.minimum(on_line, (width, height) - on_line)
    margin_pixels = (edge_distances / np.maximum(np.abs(door_line.truck_direction), 1e-6)).min()
    margin = max(0, margin_pixels / np.median([read.size for read in reads]))
    return grade_value(
        margin,
        MARGIN_LIMITS,
        f"The view extends at least {margin:.1f} marker widths to each side of the door line.",
        "move the line toward the middle of the frame, or zoom out",
    )


def check_markers(survey: Survey) -> list[Finding]:
    all_reads = [read for reads in survey.reads_by_marker.values() for read in reads]
    if not all_reads:
        message = "No marker was read. Check its size, the focus, the shutter and marker_pattern."
        return [Finding(Grade.FAILED, message)]
    return [
        *map(check_resolution, survey.reads_by_marker.values()),
        check_margin(survey, all_reads),
    ]


def check_crossings(crossings: list[Crossing]) -> list[Finding]:
    if not crossings:
        message = "No crossing was seen. Drive a pallet through at full speed to test the shutter."
        return [Finding(Grade.WARNING, message)]
    return [
        Finding(
            Grade.OK, f"{crossing.marker_code!r}: {crossing.type} at {crossing.time_sec:.1f} s."
        )
        for crossing in crossings
    ]


def list_findings(survey: Survey, crossings: list[Crossing]) -> list[Finding]:
    ignored = [
        Finding(Grade.OK, f"{text!r}: ignored by marker_pattern or min_marker_width_px.")
        for text in sorted(survey.ignored_texts)
    ]
    return [
        check_frame_rate(survey),
        check_keyframe_interval(survey),
        *check_markers(survey),
        *ignored,
        *check_crossings(crossings),
    ]
