"""Prints the crossings in a video file as JSON lines."""

import json
import sys
from pathlib import Path

from tqdm import tqdm

from dock_camera.commands.progress import show_progress
from dock_camera.config import AnalysisConfig
from dock_camera.video.source import open_video
from dock_camera.vision.pipeline import Pipeline

DURATION_TOLERANCE_SEC = 2


def analyze_video(path: Path, config: AnalysisConfig) -> None:
    pipeline = Pipeline(config.is_marker, config.door_line)
    # FFmpeg would read a relative name such as "10:30.mp4" as a protocol.
    with open_video(str(path.absolute()), path.name) as source:
        duration_sec = source.duration_sec
        frames = show_progress(source.read_frames(), duration_sec)
        for crossing in pipeline.find_crossings(frames):
            result = {
                "markerCode": crossing.marker_code,
                "type": crossing.type,
                "offsetSec": round(crossing.time_sec, 2),
            }
            tqdm.write(json.dumps(result))
            sys.stdout.flush()

    end_sec = pipeline.previous_time_sec
    if duration_sec and end_sec < duration_sec - DURATION_TOLERANCE_SEC:
        message = f"{path.name} has no readable video after {end_sec:.0f} of {duration_sec:.0f} s"
        print(f"warning: {message}", file=sys.stderr)
