import io
from dataclasses import dataclass, replace
from pathlib import Path

import av
import cv2
import numpy as np
import zxingcpp

from dock_camera.config import AnalysisConfig
from dock_camera.video.source import open_video
from dock_camera.vision.pipeline import Pipeline
from synthetic_video.options import VideoOptions
from synthetic_video.video_file import write_video

MARKER_PATTERN = r"PAL-\d{4}|00\d{18}"
DEFAULT_OPTIONS = VideoOptions(
    scenarios=("load",),
    marker_codes=("PAL-0001", "PAL-0002", "PAL-0003"),
    symbologies=("data_matrix",),
    marker_size_range_mm=(190, 190),
    resolution=(960, 540),
    view_width_m=3,
    fps=10,
)


@dataclass(frozen=True)
class Video:
    path: Path
    ground_truth: dict

    @property
    def settings(self):
        start, end = self.ground_truth["door_line"]
        return {
            "marker_pattern": MARKER_PATTERN,
            "door_line": start + end,
            "truck_side": self.ground_truth["truck_side"],
        }

    @property
    def first_crossing_sec(self):
        return self.ground_truth["movements"][0]["markers"][0]["expected_event"]["time_s"]


def create_video(directory, **options):
    path = directory / "dock.mp4"
    return Video(path, write_video(path, replace(DEFAULT_OPTIONS, **options)))


def remux_video(video, path, rotation_deg=0):
    """Returns a copy of video in the container format of path's suffix."""
    with av.open(video.path) as source, av.open(path, "w") as output:
        stream = output.add_stream_from_template(source.streams.video[0])
        stream.set_display_rotation(rotation_deg)
        for packet in source.demux(video=0):
            if packet.size:
                packet.stream = stream
                output.mux(packet)
    return replace(video, path=path)


def find_crossings(video, **settings):
    config = AnalysisConfig(**video.settings | settings)
    pipeline = Pipeline(config.is_marker, config.door_line)
    with open_video(str(video.path), video.path.name) as source:
        return list(pipeline.find_crossings(source.read_frames()))


def decode_clip(data):
    with av.open(io.BytesIO(data)) as container:
        return list(container.decode(video=0))


def read_image_codes(image):
    return {barcode.text for barcode in zxingcpp.read_barcodes(image)}


def read_still_codes(data):
    return read_image_codes(cv2.imdecode(np.frombuffer(data, np.uint8), cv2.IMREAD_GRAYSCALE))


def read_clip_codes(data):
    images = [frame.to_ndarray(format="gray") for frame in decode_clip(data)[::4]]
    return set().union(*map(read_image_codes, images))
