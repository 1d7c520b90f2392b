"""Plans each scenario's labels and path, and derives the expected crossings from them."""

from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np

from synthetic_video.forklift import FORKLIFT_REAR_M
from synthetic_video.options import MAX_SPEED_M_PER_SEC, SCENARIOS, VideoOptions
from synthetic_video.pallets import PALLET_WIDTH_M, Label

PATH_RATE_HZ = 100
ACCELERATION_SAMPLE_COUNT = 51
UNLOAD_PROBABILITIES = {"unload": 1, "glare": 0.3, "occluded": 0.3, "strip_curtain": 0.5}


@dataclass(frozen=True)
class Movement:
    scenario: str
    start_sec: float
    # The x of the pallet's centre, sampled at PATH_RATE_HZ.
    path_m: np.ndarray
    markers: list[Label]
    carton_labels: list[Label]
    # The x at which the wrap reflects a lamp into the camera.
    glare_x_m: float | None
    # The x of a worker who stands between the camera and the lane.
    worker_x_m: float | None
    # Translucent strips that make a marker unreadable on the door line and beyond it.
    has_curtain: bool

    @property
    def end_sec(self) -> float:
        return self.start_sec + len(self.path_m) / PATH_RATE_HZ

    def get_position(self, time_sec: float) -> float:
        sample_index = (time_sec - self.start_sec) * PATH_RATE_HZ
        return float(np.interp(sample_index, np.arange(len(self.path_m)), self.path_m))

    def get_expected_event(self, marker: Label) -> dict[str, str | float] | None:
        is_aboard = self.path_m + marker.x_m > 0
        if is_aboard[0] == is_aboard[-1]:
            return None
        last_index = int(np.flatnonzero(is_aboard != is_aboard[-1])[-1])
        return {
            "type": "loaded" if is_aboard[-1] else "unloaded",
            "time_s": round(self.start_sec + last_index / PATH_RATE_HZ, 2),
        }


def generate_marker_codes(options: VideoOptions, rng: np.random.Generator) -> Iterator[str]:
    yield from options.marker_codes
    while True:
        yield "00" + "".join(map(str, rng.integers(0, 10, 18)))


def plan_path(
    scenario: str, line_x_m: float, view_width_m: float, rng: np.random.Generator
) -> np.ndarray:
    """line_x_m is the pallet position that puts its marker on the door line."""
    dock_x = -(view_width_m * 0.56 + PALLET_WIDTH_M / 2)
    truck_x = view_width_m * 0.56 - FORKLIFT_REAR_M
    speed = MAX_SPEED_M_PER_SEC if scenario == "load_fast" else rng.uniform(1.4, 2.8)
    rocking = [(line_x_m + sign * rng.uniform(0.05, 0.2), 0.6) for sign in (1, -1, 1, -1)]
    # Each leg is a destination and the speed toward it.
    legs = {
        "approach_and_reverse": [(line_x_m + rng.uniform(-0.2, 0.2), speed), (dock_x, speed)],
        "glare_and_reverse": [(line_x_m, speed), (dock_x, speed)],
        "rock_and_load": [(line_x_m, speed), *rocking, (truck_x, speed)],
        "rock_and_reverse": [(line_x_m, speed), *rocking, (dock_x, speed)],
    }.get(scenario, [(truck_x, speed)])

    positions, times = [dock_x], [0.0]
    for position, leg_speed in legs:
        times.append(times[-1] + abs(position - positions[-1]) / leg_speed)
        positions.append(position)
    path = np.interp(np.arange(0, times[-1], 1 / PATH_RATE_HZ), times, positions)
    kernel = np.full(ACCELERATION_SAMPLE_COUNT, 1 / ACCELERATION_SAMPLE_COUNT)
    smoothed = np.convolve(np.pad(path, len(kernel) // 2, "edge"), kernel, "valid")
    return smoothed[::-1] if rng.random() < UNLOAD_PROBABILITIES.get(scenario, 0) else smoothed


def plan_markers(
    scenario: str, codes: Iterator[str], options: VideoOptions, rng: np.random.Generator
) -> list[Label]:
    heights_m = {"stacked": [0.5, 1.3], "unlabelled": []}.get(scenario, [rng.uniform(0.65, 1.0)])
    return [
        Label(
            text=next(codes),
            symbology=str(rng.choice(options.symbologies)),
            size_m=rng.uniform(*options.marker_size_range_mm) / 1000,
            x_m=rng.uniform(-0.1, 0.35),
            y_m=height_m,
        )
        for height_m in heights_m
    ]


def plan_movements(options: VideoOptions) -> list[Movement]:
    rng = np.random.default_rng(options.seed)
    codes = generate_marker_codes(options, rng)
    carton_label = Label("https://example.com/product", "qr", 0.16, x_m=-0.42, y_m=0.5)
    movements: list[Movement] = []
    for scenario in options.scenarios:
        if scenario not in SCENARIOS:
            raise ValueError(f"scenario={scenario!r} is not one of {', '.join(SCENARIOS)}")
        markers = plan_markers(scenario, codes, options, rng)
        line_x_m = -markers[0].x_m if markers else 0.0
        glare_positions_m = {"glare": rng.uniform(-1, 1), "glare_and_reverse": -0.2}
        movements.append(
            Movement(
                scenario=scenario,
                start_sec=(movements[-1].end_sec if movements else 0) + options.idle_sec,
                path_m=plan_path(scenario, line_x_m, options.view_width_m, rng),
                markers=markers,
                carton_labels=[carton_label] if rng.random() < 0.3 else [],
                glare_x_m=glare_positions_m.get(scenario),
                worker_x_m=rng.uniform(-0.3, 0.3) if scenario == "occluded" else None,
                has_curtain=scenario == "strip_curtain",
            )
        )
    return movements
