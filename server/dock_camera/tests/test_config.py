import pytest

from dock_camera.config import load_config
from dock_camera.errors import CameraError
from dock_camera.tests.support.configs import write_config


def get_error_line(path):
    with pytest.raises(CameraError) as error:
        load_config(path)
    (line,) = str(error.value).splitlines()
    return line


@pytest.mark.parametrize(
    ("overrides", "expected"),
    [
        ({"marker_pattern": None}, "marker_pattern: Field required"),
        ({"marker_pattern": ""}, "marker_pattern: must not be empty"),
        ({"marker_pattern": "PAL-("}, "marker_pattern: Input should be a valid regular expression"),
        ({"door_line": [1, 2, 3]}, "door_line: must be four numbers"),
        ({"door_line": [5, 5, 5, 5]}, "the two points of the door line are equal"),
        ({"truck_side": "top"}, "truck side 'top' is along the door line"),
        ({"dock": " "}, "dock: String should have at least 1 character"),
        ({"server_url": "docktally"}, "server_url: Input should be a valid URL"),
        ({"stream_url": "missing.mp4"}, "stream_url: must be an rtsp:// or rtsps:// URL"),
        ({"truck_sid": "left"}, "truck_sid: Extra inputs are not permitted"),
    ],
)
def test_invalid_setting_is_named_in_one_line(tmp_path, load_video, overrides, expected):
    assert expected in get_error_line(write_config(tmp_path, load_video, **overrides))


@pytest.mark.parametrize(
    "overrides",
    [
        {"stream_url": "rtps://viewer:s3cr3t@camera/dock"},
        {"integration_key": "s3cr3t\n"},
        {"integration_ky": "s3cr3t"},
        {"integration_key": "s3cr3t", "dock": None},
    ],
)
def test_error_holds_no_secret(tmp_path, load_video, overrides):
    assert "s3cr3t" not in get_error_line(write_config(tmp_path, load_video, **overrides))


def test_toml_error_gives_the_line(tmp_path):
    path = tmp_path / "camera.toml"
    path.write_text('dock = "D3"\ntruck_side = right')

    assert "line 2" in get_error_line(path)
