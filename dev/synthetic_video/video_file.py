"""Encodes the rendered frames as a camera would, and writes the ground truth beside them."""

import json
from collections.abc import Iterable
from pathlib import Path
from typing import Any, cast

import av
import cv2
import numpy as np

from synthetic_video.movements import Movement, plan_movements
from synthetic_video.options import VideoOptions
from synthetic_video.renderer import Renderer

KEYFRAME_INTERVAL_SEC = 2
NOISE_OFFSET_COUNT = 256
ENCODER_OPTIONS = {
    "libx264": {"preset": "superfast", "tune": "zerolatency", "threads": "1"},
    "libx265": {"preset": "ultrafast", "x265-params": "log-level=none:pools=1:open-gop=0"},
}


def encode_frames(
    path: Path, images: Iterable[np.ndarray], frame_size: tuple[int, int], options: VideoOptions
) -> None:
    width, height = frame_size
    rng = np.random.default_rng(options.seed)
    noise_shape = height + NOISE_OFFSET_COUNT, width + NOISE_OFFSET_COUNT
    noise = rng.normal(0, options.noise_sigma, noise_shape).round().astype(np.int8)
    with av.open(path, "w", options={"movflags": "faststart"}) as container:
        encoder_options = {
            **ENCODER_OPTIONS[options.codec],
            "g": str(options.fps * KEYFRAME_INTERVAL_SEC),
            "b": str(round(width * height * options.fps * options.bits_per_pixel)),
        }
        stream = cast(
            av.VideoStream,
            container.add_stream(
                options.codec, options.fps, encoder_options, width=width, height=height
            ),
        )
        for image in images:
            planes: np.ndarray = cv2.cvtColor(image, cv2.COLOR_BGR2YUV_I420)
            x, y = rng.integers(0, NOISE_OFFSET_COUNT, 2)
            luma = planes[:height]
            cv2.add(luma, noise[y : y + height, x : x + width], luma, dtype=cv2.CV_8U)
            container.mux(stream.encode(av.VideoFrame.from_ndarray(planes, "yuv420p")))
        container.mux(stream.encode())


def describe_movement(movement: Movement, pixels_per_m: float) -> dict[str, Any]:
    return {
        "scenario": movement.scenario,
        "start_s": round(movement.start_sec, 2),
        "end_s": round(movement.end_sec, 2),
        "markers": [
            {
                "text": marker.text,
                "symbology": marker.symbology,
                "pixels_per_module": round(
                    marker.size_m * pixels_per_m / len(marker.encode_modules()), 2
                ),
                "expected_event": movement.get_expected_event(marker),
            }
            for marker in movement.markers
        ],
    }


def write_video(path: Path, options: VideoOptions) -> dict[str, Any]:
    """Writes an MP4 to path. Returns the ground truth, also written beside it as JSON."""
    movements = plan_movements(options)
    renderer = Renderer(options)
    encode_frames(path, renderer.render_frames(movements), renderer.frame_size, options)
    ground_truth = {
        "truck_side": options.truck_side,
        "door_line": renderer.get_door_line(),
        "movements": [describe_movement(movement, renderer.pixels_per_m) for movement in movements],
    }
    path.with_suffix(".json").write_text(json.dumps(ground_truth, indent=1))
    return ground_truth
