"""Prints the crossings in a video file as JSON lines."""

import json
import sys
from pathlib import Path

from tqdm import tqdm

from dock_camera.commands.progress import show_progress
from dock_camera.config import AnalysisConfig
from dock_camera.video.source import open_video
from dock_camera.vision.pipeline import Pipeline


def analyze_video(path: Path, config: AnalysisConfig) -> None:
    pipeline = Pipeline(config.marker_pattern, config.door_line)
    # FFmpeg would read a relative name such as "10:30.mp4" as a protocol.
    with open_video(str(path.absolute()), path.name) as source:
        frames = show_progress(source.read_frames(), source.duration_sec)
        for crossing in pipeline.find_crossings(frames):
            result = {
                "markerCode": crossing.marker_code,
                "type": crossing.type,
                "offsetSec": round(crossing.time_sec, 2),
            }
            tqdm.write(json.dumps(result))
            sys.stdout.flush()
