import math

import numpy as np
import pytest

from dock_camera.vision.crossings import CrossingDetector, Position

FRAME_INTERVAL_SEC = 0.1


def move_marker(start_distance, end_distance, duration_sec=1):
    return np.linspace(start_distance, end_distance, round(duration_sec / FRAME_INTERVAL_SEC) + 1)


def hide_marker(duration_sec):
    return np.full(round(duration_sec / FRAME_INTERVAL_SEC), math.nan)


def detect_crossings(*segments, detector=None, is_decoded=True):
    detector = detector or CrossingDetector()
    crossings = []
    for index, distance in enumerate(np.concatenate(segments)):
        time_sec = index * FRAME_INTERVAL_SEC
        if not math.isnan(distance):
            detector.add_position("PAL-0001", Position(time_sec, distance, is_decoded))
        crossings += detector.collect_crossings(time_sec)
    return crossings


def detect_types(*segments, **options):
    return [crossing.type for crossing in detect_crossings(*segments, hide_marker(2), **options)]


def test_load_and_unload_are_each_reported_once():
    assert detect_types(move_marker(-9, 9), move_marker(9, -9)) == ["loaded", "unloaded"]


def test_crossing_time_is_interpolated_between_frames():
    (crossing,) = detect_crossings(move_marker(-5, 15))

    assert crossing.time_sec == pytest.approx(0.25)


def test_rocking_on_the_line_is_no_crossing():
    rocking = np.tile(np.concatenate([move_marker(-2, 2), move_marker(2, -2)]), 10)

    assert detect_types(move_marker(-9, -2), rocking) == []


def test_marker_that_leaves_the_view_just_beyond_the_line_is_loaded():
    assert detect_types(move_marker(-9, 2)) == ["loaded"]


def test_marker_that_disappears_on_the_line_is_not_loaded():
    assert detect_types(move_marker(-9, 1)) == []


def test_marker_hidden_while_it_crosses_is_loaded():
    assert detect_types(move_marker(-9, -4), hide_marker(10), move_marker(4, 9)) == ["loaded"]


def test_pallet_that_stood_on_the_line_for_an_hour_keeps_its_side():
    assert detect_types(move_marker(9, 0), hide_marker(3600), move_marker(0, -9)) == ["unloaded"]


def test_pallet_that_stood_on_the_line_crosses_when_it_leaves():
    (crossing,) = detect_crossings(move_marker(-9, 1), move_marker(1, 1, 60), move_marker(1, 9))

    assert crossing.time_sec == pytest.approx(61, abs=2)


def test_marker_first_seen_on_the_line_can_be_loaded():
    assert detect_types(move_marker(0.3, 9)) == ["loaded"]


def test_marker_first_seen_on_the_line_is_not_unloaded():
    assert detect_types(move_marker(0.3, -9)) == []


def test_small_shift_of_a_marker_first_seen_on_the_line_is_no_crossing():
    assert detect_types(move_marker(0.7, 1.7)) == []


def test_second_load_after_an_unseen_unload_invents_no_unload():
    types = detect_types(move_marker(-9, 9), hide_marker(5), move_marker(-9, 9, duration_sec=6))

    assert types == ["loaded", "loaded"]


def test_second_label_that_follows_the_first_is_no_further_crossing():
    assert detect_types(move_marker(-9, 9), move_marker(-5, 9)) == ["loaded"]


def test_brief_undecoded_positions_beyond_the_line_are_no_crossing():
    assert detect_types(move_marker(-9, 6), move_marker(-2, -9), is_decoded=False) == []


def test_marker_out_of_view_is_forgotten():
    detector = CrossingDetector()

    detect_crossings(move_marker(-9, 9), hide_marker(60), detector=detector)

    assert detector.states == {}
