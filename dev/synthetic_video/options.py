from dataclasses import dataclass

import numpy as np

SCENARIOS = (
    "load",
    "load_fast",
    "glare",
    "stacked",
    "approach_and_reverse",
    "unload",
    "occluded",
    "strip_curtain",
    "rock_and_load",
    "rock_and_reverse",
    "glare_and_reverse",
    "unlabelled",
)
MAX_SPEED_M_PER_SEC = 3.0
QR_MODULE_COUNT = 21


@dataclass(frozen=True)
class VideoOptions:
    seed: int = 0
    scenarios: tuple[str, ...] = SCENARIOS
    # Used in order. Further pallets get "00" and 18 random digits.
    marker_codes: tuple[str, ...] = ()
    symbologies: tuple[str, ...] = ("data_matrix", "qr")
    marker_size_range_mm: tuple[int, int] = (150, 180)
    # A labelled pallet that stands on the door line, behind the forklift's lane.
    has_parked_pallet: bool = False
    idle_sec: float = 0.5
    dock: str = "D3"

    # The frame's long and short edge. Pallets travel along the long edge.
    resolution: tuple[int, int] = (1920, 1080)
    view_width_m: float = 4.0
    # Any side but "right" rotates the camera by a multiple of 90 degrees.
    truck_side: str = "right"
    roll_deg: float = 0.0
    # The fraction by which the scale at each end of the frame differs from that at its centre.
    keystone: float = 0.04
    fps: int = 15
    shutter_sec: float = 1 / 1000
    noise_sigma: float = 2.0
    codec: str = "libx264"
    bits_per_pixel: float = 0.08


def create_random_options(seed: int) -> VideoOptions:
    """Returns every scenario in a random order, seen by a randomly specified camera."""
    rng = np.random.default_rng(seed)
    long_edge = int(rng.choice([1280, 1920, 2560], p=[0.35, 0.55, 0.1]))
    view_width_m = rng.uniform(2.8, 4.2)
    pixels_per_module = rng.uniform(3, 5)
    size_m = np.clip(pixels_per_module * QR_MODULE_COUNT * view_width_m / long_edge, 0.1, 0.19)
    blur_module_count = rng.uniform(0.3, 1.5)
    return VideoOptions(
        seed=seed,
        scenarios=tuple(rng.permutation(SCENARIOS).tolist()),
        marker_size_range_mm=(round(size_m * 1000), round(size_m * 1100)),
        has_parked_pallet=rng.random() < 0.5,
        resolution=(long_edge, long_edge * 9 // 16),
        view_width_m=view_width_m,
        truck_side=str(rng.choice(["left", "right", "top", "bottom"])),
        roll_deg=rng.uniform(-10, 10),
        keystone=rng.uniform(-0.12, 0.12),
        fps=int(rng.choice([8, 10, 12, 15, 20, 25, 30])),
        shutter_sec=blur_module_count * size_m / QR_MODULE_COUNT / MAX_SPEED_M_PER_SEC,
        noise_sigma=rng.uniform(1, 4),
    )
