import re

import cv2
import pytest

from dock_camera.calibration.drawing import DOOR_LINE_COLOR, MARKER_COLOR
from dock_camera.cli import main
from dock_camera.tests.support.configs import write_config
from dock_camera.tests.support.videos import create_video


@pytest.fixture
def calibrate_camera(tmp_path, capsys):
    def run_command(video, **settings):
        config_path = write_config(tmp_path, video, **settings)
        options = [f"--config={config_path}", f"--output={tmp_path / 'frame.jpg'}"]
        exit_status = main(["calibrate-camera", *options])
        return exit_status, capsys.readouterr().out

    return run_command


def count_pixels(image, color):
    return (abs(image.astype(int) - color).max(axis=2) < 60).sum()


def test_good_placement_is_approved(calibrate_camera, load_video):
    exit_status, report = calibrate_camera(load_video)

    assert exit_status == 0
    assert report.endswith("This placement will work.\n")


def test_report_gives_pixels_per_module(calibrate_camera, load_video):
    _, report = calibrate_camera(load_video)

    reported = float(re.search(r"'PAL-0001': ([\d.]+) pixels per module", report)[1])
    expected = load_video.ground_truth["movements"][0]["markers"][0]["pixels_per_module"]
    assert reported == pytest.approx(expected, abs=0.2)


def test_frame_shows_the_door_line_and_the_marker(calibrate_camera, load_video, tmp_path):
    calibrate_camera(load_video, door_line=[480, 0, 480, 10])

    image = cv2.imread(tmp_path / "frame.jpg")
    assert count_pixels(image[:, 480:481], DOOR_LINE_COLOR) > 500
    assert count_pixels(image, MARKER_COLOR) > 500


def test_small_markers_get_a_warning(calibrate_camera, tmp_path):
    _, report = calibrate_camera(create_video(tmp_path, marker_size_range_mm=(130, 130)))

    assert re.search(r"WARNING .* pixels per module, .* print larger markers", report)


def test_pattern_that_matches_nothing_fails_and_shows_the_text(calibrate_camera, load_video):
    exit_status, report = calibrate_camera(load_video, marker_pattern=r"LPN\d+")

    assert exit_status == 1
    assert "'PAL-0001': ignored" in report


def test_door_line_at_the_edge_of_the_frame_fails(calibrate_camera, load_video):
    _, report = calibrate_camera(load_video, door_line=[900, 0, 900, 540])

    assert re.search(r"FAILED .* move the line toward the middle", report)
