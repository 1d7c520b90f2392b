import argparse
from dataclasses import replace
from pathlib import Path

import cv2

from synthetic_video.options import SCENARIOS, VideoOptions, create_random_options
from synthetic_video.video_file import write_video

parser = argparse.ArgumentParser(
    prog="python -m synthetic_video",
    description="Writes a synthetic dock video, and its expected crossings as JSON beside it.",
)
parser.add_argument("output", type=Path, help="path of the MP4 file")
parser.add_argument("--seed", type=int, default=0)
parser.add_argument("--random-camera", action="store_true", help="derive the camera from the seed")
parser.add_argument("--scenarios", nargs="+", choices=SCENARIOS, help="default: all")
parser.add_argument("--marker-codes", nargs="+", default=(), help="default: 00 and 18 digits")
arguments = parser.parse_args()

cv2.setNumThreads(1)
seed = arguments.seed
defaults = create_random_options(seed) if arguments.random_camera else VideoOptions(seed=seed)
options = replace(
    defaults,
    scenarios=tuple(arguments.scenarios or defaults.scenarios),
    marker_codes=tuple(arguments.marker_codes),
)
(x1, y1), (x2, y2) = write_video(arguments.output, options)["door_line"]
print(f"--door-line {x1},{y1},{x2},{y2} --truck-side {options.truck_side}")
