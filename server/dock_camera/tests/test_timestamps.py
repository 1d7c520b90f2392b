import pytest

from dock_camera.video.timestamps import TimestampNormalizer


@pytest.mark.parametrize(
    ("timestamps", "expected"),
    [
        pytest.param([9000, 9100, 9300], [0, 100, 300], id="start at zero"),
        pytest.param([None, None, 700, 800], [0, 100, 200, 300], id="missing at the start"),
        pytest.param([0, 300, 100, 200], [0, 300, 100, 200], id="B-frames"),
        pytest.param([9000, 9100, 0, 100], [0, 100, 200, 300], id="reset"),
    ],
)
def test_timestamps_are_normalized(timestamps, expected):
    normalizer = TimestampNormalizer(tick_sec=0.001, frame_rate=10)

    assert [normalizer.normalize_timestamp(timestamp) for timestamp in timestamps] == expected
