"""Turns frames into the positions of pallet markers over time.

One successful decode identifies a marker. Template matching supplies its position in the frames
before and after, so a marker need not be readable on both sides of the door line.
"""

import math
from collections import deque
from collections.abc import Callable
from dataclasses import dataclass, field

import numpy as np

from dock_camera.vision.candidates import find_candidates
from dock_camera.vision.frames import Pyramid, Region, build_pyramid
from dock_camera.vision.symbols import Symbol, SymbolReader, decode_region
from dock_camera.vision.track import Track

SEARCH_INTERVAL_SEC = 0.15
HISTORY_SEC = 4
MAX_LOST_SEC = 0.7
# A tracked marker is decoded again after moving this many marker sizes, or after this time.
REDECODE_DISTANCE = 2
REDECODE_INTERVAL_SEC = 3


@dataclass(frozen=True)
class Observation:
    marker_code: str
    time_sec: float
    region: Region

    @property
    def is_decoded(self) -> bool:
        return isinstance(self.region, Symbol)


@dataclass(frozen=True)
class AnalyzedFrame:
    pyramid: Pyramid
    regions_by_code: dict[str, Region] = field(default_factory=dict)
    # The markers decoded in this frame that no track had followed into it.
    new_markers: list[Symbol] = field(default_factory=list)

    def advance_track(self, track: Track, adjacent: Pyramid) -> bool:
        """Moves track to this frame, from the side of adjacent. Returns whether it was found."""
        center = track.find_center(self.pyramid, track.time_sec == adjacent.time_sec)
        claimed_regions = self.regions_by_code.values()
        if center is None or any(region.contains(center) for region in claimed_regions):
            return False
        track.move_to(center, self.pyramid.time_sec)
        return True

    def is_track_lost(self, track: Track) -> bool:
        """Whether to stop looking for a track that was not found in this frame.

        A stationary marker that disappears is behind something, whose own marker may resemble it.
        """
        return not track.is_moving or abs(self.pyramid.time_sec - track.time_sec) > MAX_LOST_SEC


class MarkerTracker:
    def __init__(self, is_marker: Callable[[Symbol], bool], travel_direction: np.ndarray) -> None:
        self.is_marker = is_marker
        self.reader = SymbolReader(travel_direction)
        self.tracks: dict[str, Track] = {}
        self.history: deque[AnalyzedFrame] = deque()
        self.searched_pyramid: Pyramid | None = None

    def process_image(self, luma: np.ndarray, time_sec: float) -> list[Observation]:
        """Returns new observations up to the previous frame, in time order for each marker.

        The delay gives a new marker a velocity before it is tracked backward.
        """
        frame = AnalyzedFrame(build_pyramid(luma, time_sec))
        self.advance_tracks(frame)
        for symbol in self.redecode_markers(luma, frame) + self.search_symbols(luma, frame):
            if self.is_marker(symbol):
                self.start_track(symbol, frame)
        observations = self.list_observations(self.history[-1]) if self.history else []

        self.history.append(frame)
        while self.history[0].pyramid.time_sec < time_sec - HISTORY_SEC:
            self.history.popleft()
        return observations

    def advance_tracks(self, frame: AnalyzedFrame) -> None:
        # Moving markers claim their positions first: they pass in front of stationary ones.
        for code, track in sorted(self.tracks.items(), key=lambda item: not item[1].is_moving):
            if frame.advance_track(track, self.history[-1].pyramid):
                frame.regions_by_code[code] = track.region
            elif frame.is_track_lost(track):
                del self.tracks[code]

    def redecode_markers(self, luma: np.ndarray, frame: AnalyzedFrame) -> list[Symbol]:
        """Confirms the identity of tracked markers, and renews their templates."""
        symbols = []
        for code, region in frame.regions_by_code.items():
            track = self.tracks[code]
            distance = math.dist(region.center, track.decoded_marker.center) / region.size
            age_sec = frame.pyramid.time_sec - track.decoded_pyramid.time_sec
            is_due = distance >= REDECODE_DISTANCE or age_sec >= REDECODE_INTERVAL_SEC
            if is_due and (symbol := decode_region(luma, region)):
                symbols.append(symbol)
        return symbols

    def search_symbols(self, luma: np.ndarray, frame: AnalyzedFrame) -> list[Symbol]:
        pyramid, previous = frame.pyramid, self.searched_pyramid
        if previous and pyramid.time_sec - previous.time_sec < SEARCH_INTERVAL_SEC:
            return []
        self.searched_pyramid = pyramid
        candidates = find_candidates(pyramid, previous)
        return self.reader.read_symbols(luma, candidates, frame.regions_by_code.values())

    def start_track(self, marker: Symbol, frame: AnalyzedFrame) -> None:
        """Starts or renews the track of marker."""
        tracked_region = frame.regions_by_code.get(marker.text)
        if tracked_region and not tracked_region.contains(marker.center):
            # A second label of the same pallet.
            return

        for code, region in list(frame.regions_by_code.items()):
            if code != marker.text and region.contains(marker.center):
                # That track had drifted onto this marker.
                del frame.regions_by_code[code], self.tracks[code]
        frame.regions_by_code[marker.text] = marker

        if tracked_region:
            velocity = self.tracks[marker.text].velocity
        else:
            velocity = self.measure_velocity(marker, frame.pyramid)
            frame.new_markers.append(marker)
        self.tracks[marker.text] = Track(marker, frame.pyramid, velocity)

    def measure_velocity(self, marker: Symbol, pyramid: Pyramid) -> np.ndarray | None:
        track = Track(marker, pyramid, velocity=None)
        if self.history:
            self.history[-1].advance_track(track, adjacent=pyramid)
        return track.velocity

    def list_observations(self, frame: AnalyzedFrame) -> list[Observation]:
        observations = []
        for marker in frame.new_markers:
            observations += self.track_backward(marker)
        for code, region in frame.regions_by_code.items():
            observations.append(Observation(code, frame.pyramid.time_sec, region))
        return observations

    def track_backward(self, marker: Symbol) -> list[Observation]:
        """Returns the unreported positions of marker before the history's last frame."""
        *earlier_frames, adjacent_frame = self.history
        forward_track = self.tracks.get(marker.text)
        velocity = forward_track.velocity if forward_track else None
        track = Track(marker, adjacent_frame.pyramid, velocity)
        observations = []
        for frame in reversed(earlier_frames):
            if marker.text in frame.regions_by_code:
                break
            if frame.advance_track(track, adjacent_frame.pyramid):
                observations.append(Observation(marker.text, track.time_sec, track.region))
            elif frame.is_track_lost(track):
                break
            adjacent_frame = frame
        return observations[::-1]
