from pathlib import Path

import cv2

from synthetic_video.movements import plan_movements
from synthetic_video.options import VideoOptions
from synthetic_video.renderer import Renderer
from synthetic_video.video_file import encode_frames

JPEG_QUALITY = 72


def write_crossing(
    scenario: str, sscc: str, seed: int, still_path: Path, clip_path: Path | None
) -> None:
    """Writes the frame in which the pallet is on the door line, and the clip if it has a path."""
    options = VideoOptions(
        seed=seed,
        scenarios=(scenario,),
        marker_codes=(f"00{sscc}",),
        idle_sec=1.2,
        resolution=(960, 540),
        noise_sigma=0,
        bits_per_pixel=0.03,
    )
    [movement] = plan_movements(options)
    renderer = Renderer(options)
    frames = list(renderer.render_frames([movement]))
    crossing_index = min(
        range(len(frames)), key=lambda index: abs(movement.get_position(index / options.fps))
    )
    cv2.imwrite(str(still_path), frames[crossing_index], [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
    if clip_path:
        encode_frames(clip_path, frames, renderer.frame_size, options)
