"""Runs the whole analysis: decoded frames in, door line crossings out."""

import math
from collections.abc import Callable, Iterable, Iterator
from dataclasses import replace

import av

from dock_camera.vision.crossings import Crossing, CrossingDetector, Position
from dock_camera.vision.door_line import DoorLine
from dock_camera.vision.frames import TimedFrame, get_luma_image
from dock_camera.vision.stills import StillSelector
from dock_camera.vision.symbols import Symbol
from dock_camera.vision.tracker import MarkerTracker

# Frames that follow sooner are skipped, so a high frame rate costs only its decoding.
MIN_FRAME_INTERVAL_SEC = 0.07


class Pipeline:
    def __init__(self, is_marker: Callable[[Symbol], bool], door_line: DoorLine) -> None:
        self.door_line = door_line
        self.tracker = MarkerTracker(is_marker, door_line.truck_direction)
        self.detector = CrossingDetector()
        self.stills = StillSelector()
        self.previous_frame: av.VideoFrame | None = None
        self.previous_time_sec = -math.inf

    def process_frame(self, frame: av.VideoFrame, time_sec: float) -> list[Crossing]:
        if time_sec - self.previous_time_sec < MIN_FRAME_INTERVAL_SEC:
            return []
        luma = get_luma_image(frame)
        observations = self.tracker.process_image(luma, time_sec)
        observed_frame, observed_time_sec = self.previous_frame, self.previous_time_sec
        self.previous_frame, self.previous_time_sec = frame, time_sec
        if observed_frame is None:
            self.door_line.validate_frame_size(width=luma.shape[1], height=luma.shape[0])
            return []

        for observation in observations:
            code, region = observation.marker_code, observation.region
            distance = self.door_line.get_distance(region.center) / region.size
            position = Position(observation.time_sec, distance, observation.is_decoded)
            self.detector.add_position(code, position)
            if observation.time_sec == observed_time_sec:
                self.stills.add_frame(code, position, observed_frame)
        return self.collect_crossings(observed_time_sec)

    def flush_crossings(self) -> list[Crossing]:
        """Returns the crossings that await confirmation when the video ends."""
        return self.collect_crossings(math.inf)

    def collect_crossings(self, time_sec: float) -> list[Crossing]:
        crossings = [
            replace(crossing, still=self.stills.get_frame(crossing.marker_code))
            for crossing in self.detector.collect_crossings(time_sec)
        ]
        self.stills.remove_expired(time_sec)
        return crossings

    def find_crossings(self, frames: Iterable[TimedFrame]) -> Iterator[Crossing]:
        for frame, time_sec in frames:
            yield from self.process_frame(frame, time_sec)
        yield from self.flush_crossings()
