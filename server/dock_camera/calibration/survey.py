"""Collects what a camera sees while an installer moves a test pallet through the door."""

from collections import defaultdict

import av
import numpy as np

from dock_camera.config import AnalysisConfig
from dock_camera.vision.candidates import find_candidates
from dock_camera.vision.frames import build_pyramid, get_color_image, get_luma_image
from dock_camera.vision.symbols import Symbol, SymbolReader


class Survey:
    """Unlike the tracker, reads every frame, stationary symbols and those of cartons."""

    def __init__(self, config: AnalysisConfig) -> None:
        self.config = config
        self.reader = SymbolReader(config.door_line.truck_direction)
        self.reads_by_marker: dict[str, list[Symbol]] = defaultdict(list)
        self.ignored_texts: set[str] = set()
        self.frame_times_sec: list[float] = []
        self.keyframe_times_sec: list[float] = []
        # The frame with the most markers, and the symbols in it.
        self.best_image: np.ndarray = np.empty(0)
        self.best_symbols: list[Symbol] = []
        self.best_counts = (-1, -1)

    def add_frame(self, frame: av.VideoFrame, time_sec: float) -> None:
        self.frame_times_sec.append(time_sec)
        if frame.key_frame:
            self.keyframe_times_sec.append(time_sec)

        luma = get_luma_image(frame)
        symbols = self.reader.read_symbols(luma, find_candidates(build_pyramid(luma, time_sec)))
        markers = [symbol for symbol in symbols if self.config.is_marker(symbol)]
        for marker in markers:
            self.reads_by_marker[marker.text].append(marker)
        self.ignored_texts.update(symbol.text for symbol in symbols if symbol not in markers)

        counts = len(markers), len(symbols)
        if counts > self.best_counts:
            self.best_image, self.best_symbols = get_color_image(frame), symbols
            self.best_counts = counts
