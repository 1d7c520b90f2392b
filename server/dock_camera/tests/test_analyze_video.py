import json

import av
import pytest

from dock_camera.cli import main
from dock_camera.tests.support.videos import MARKER_PATTERN
from tests.support.clips import create_clip

pytestmark = pytest.mark.filterwarnings("error")


def analyze_video(path, door_line="480,0,480,540"):
    options = ["--marker-pattern", MARKER_PATTERN, "--door-line", door_line]
    return main(["analyze-video", str(path), *options, "--truck-side", "right"])


def read_results(capsys):
    return [json.loads(line) for line in capsys.readouterr().out.splitlines()]


def test_each_crossing_is_one_json_line(load_video, capsys):
    assert analyze_video(load_video.path) == 0

    offset_sec = pytest.approx(load_video.first_crossing_sec, abs=0.1)
    assert read_results(capsys) == [
        {"markerCode": "PAL-0001", "type": "loaded", "offsetSec": offset_sec}
    ]


def test_door_line_may_start_with_a_negative_number(load_video, capsys):
    analyze_video(load_video.path, door_line="-20,-5000,480,270")

    assert len(read_results(capsys)) == 1


def test_analysis_continues_after_a_damaged_packet(load_video, tmp_path, capsys):
    with av.open(load_video.path) as container:
        packet = list(container.demux(video=0))[2]
    data = bytearray(load_video.path.read_bytes())
    data[packet.pos : packet.pos + packet.size] = b"\xff" * packet.size
    path = tmp_path / "damaged.mp4"
    path.write_bytes(data)

    analyze_video(path)

    assert len(read_results(capsys)) == 1


def test_truncated_file_gets_a_warning(load_video, tmp_path, capsys):
    data = load_video.path.read_bytes()
    path = tmp_path / "truncated.mp4"
    path.write_bytes(data[: len(data) // 4])

    analyze_video(path)

    assert "warning: truncated.mp4 has no readable video after" in capsys.readouterr().err


def test_missing_file_is_a_one_line_error(tmp_path, capsys):
    assert analyze_video(tmp_path / "dock.mp4") == 1
    assert capsys.readouterr().err == "error: cannot read dock.mp4: No such file or directory\n"


@pytest.mark.parametrize(
    ("create_content", "expected"),
    [
        (lambda: b"<html>", "cannot read dock.mp4: Invalid data found when processing input"),
        (lambda: create_clip().partition(b"mdat")[0] + b"mdat", "dock.mp4 has no decodable frame"),
        (
            lambda: create_clip().replace(b"avc", b"zzz"),
            "dock.mp4 has no video stream in a supported codec",
        ),
        (lambda: create_clip(size=(64, 48)), "dock.mp4 is 64x48; the minimum is 128"),
    ],
)
def test_unusable_video_is_a_one_line_error(tmp_path, capsys, create_content, expected):
    path = tmp_path / "dock.mp4"
    path.write_bytes(create_content())

    assert analyze_video(path) == 1
    assert capsys.readouterr().err == f"error: {expected}\n"


def test_door_line_outside_the_frame_is_a_one_line_error(load_video, capsys):
    assert analyze_video(load_video.path, door_line="1200,0,1200,1080") == 1
    assert capsys.readouterr().err == (
        "error: the door line is outside the frame of 960x540 pixels\n"
    )
