import pytest

from dock_camera.tests.support.videos import (
    create_video,
    find_crossings,
    read_image_codes,
    remux_video,
)
from dock_camera.vision.frames import get_color_image

LOADED = [("PAL-0001", "loaded")]


def list_events(video, **settings):
    crossings = find_crossings(video, **settings)
    return sorted((crossing.marker_code, crossing.type) for crossing in crossings)


def list_expected_events(video):
    return [
        (marker["text"], marker["expected_event"]["type"])
        for movement in video.ground_truth["movements"]
        for marker in movement["markers"]
    ]


@pytest.mark.parametrize(
    ("scenario", "expected"),
    [
        ("load_fast", LOADED),
        ("unload", [("PAL-0001", "unloaded")]),
        ("stacked", [("PAL-0001", "loaded"), ("PAL-0002", "loaded")]),
        ("rock_and_load", LOADED),
        ("rock_and_reverse", []),
        ("approach_and_reverse", []),
        ("glare_and_reverse", []),
    ],
)
def test_scenario_gives_its_events(tmp_path, scenario, expected):
    assert list_events(create_video(tmp_path, scenarios=(scenario,))) == expected


@pytest.mark.parametrize("scenario", ["glare", "occluded", "strip_curtain"])
def test_marker_unreadable_on_part_of_its_path_is_followed_in_both_directions(tmp_path, scenario):
    video = create_video(tmp_path, scenarios=(scenario,) * 3, seed=4)
    expected = list_expected_events(video)

    assert {event_type for _, event_type in expected} == {"loaded", "unloaded"}
    assert list_events(video) == expected


@pytest.mark.parametrize(
    "options",
    [
        {"truck_side": "left"},
        {"truck_side": "top"},
        {"truck_side": "bottom"},
        {"roll_deg": 25},
        {"fps": 5},
        {"fps": 30},
        {"resolution": (640, 360)},
        {"resolution": (1920, 1080), "view_width_m": 1.8, "fps": 8},
        {"symbologies": ("qr",)},
        {"codec": "libx265"},
        {"scenarios": ("load_fast",), "shutter_sec": 1 / 120},
    ],
    ids=str,
)
def test_load_is_found_with_another_camera(tmp_path, options):
    assert list_events(create_video(tmp_path, **options)) == LOADED


def test_pallet_parked_on_the_line_gives_no_event_while_similar_markers_pass(tmp_path):
    codes = ("00000000000000000018", "00000000000000000019")
    video = create_video(
        tmp_path,
        scenarios=("load", "unlabelled", "unload"),
        marker_codes=codes,
        symbologies=("qr",),
        has_parked_pallet=True,
    )

    assert list_events(video) == [(codes[0], "loaded"), (codes[1], "unloaded")]


@pytest.mark.parametrize(("min_width_px", "expected"), [(50, LOADED), (80, [])])
def test_marker_of_60_pixels_counts_only_above_the_minimum_width(
    load_video, min_width_px, expected
):
    assert list_events(load_video, min_marker_width_px=min_width_px) == expected


def test_pattern_must_match_the_whole_text(load_video):
    assert list_events(load_video, marker_pattern=r"PAL-\d{3}") == []


@pytest.mark.parametrize("suffix", [".mp4", ".ts", ".mkv", ".h264"])
def test_crossing_time_counts_from_the_first_frame(load_video, tmp_path, suffix):
    (crossing,) = find_crossings(remux_video(load_video, tmp_path / f"copy{suffix}"))

    assert crossing.time_sec == pytest.approx(load_video.first_crossing_sec, abs=0.1)


def test_door_line_refers_to_the_frame_as_displayed(load_video, tmp_path):
    upside_down = remux_video(load_video, tmp_path / "copy.mp4", rotation_deg=180)

    assert list_events(upside_down, truck_side="left") == LOADED


def test_still_shows_the_marker_legibly(load_video):
    (crossing,) = find_crossings(load_video)

    assert "PAL-0001" in read_image_codes(get_color_image(crossing.still))
