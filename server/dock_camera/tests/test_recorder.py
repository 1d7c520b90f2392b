import math
import uuid

import av
import pytest

from dock_camera.recorder import Recorder
from dock_camera.tests.support.videos import decode_clip
from dock_camera.upload.clock import ServerClock
from dock_camera.upload.spool import CLIP_FILE, EVENT_FILE, RECORD_FILE
from dock_camera.video.source import open_video
from dock_camera.vision.crossings import Crossing
from tests.support.clips import write_silence

FRAME_RATE = 10
DURATION_SEC = 20


def create_recording(path, codec="libx264", **codec_options):
    """Writes a video with sound, B-frames and a keyframe a second. Each frame is brighter."""
    options = {"g": FRAME_RATE, "bf": 2, **codec_options}
    with av.open(path, "w") as container:
        video = container.add_stream(codec, FRAME_RATE, options, width=160, height=128)
        write_silence(container, container.add_stream("aac", 48_000, layout="mono"), 1)
        for index in range(DURATION_SEC * FRAME_RATE):
            container.mux(video.encode(av.VideoFrame.solid(160, 128, (index, index, index))))
        container.mux(video.encode())
    return path


@pytest.fixture(scope="module")
def recording_path(tmp_path_factory):
    return create_recording(tmp_path_factory.mktemp("recording") / "recording.mp4", sc_threshold=0)


def record_crossing(path, spool, crossing_sec):
    """Returns the entry of a crossing that is confirmed 1 second after crossing_sec."""
    crossing = Crossing("PAL-0001", "loaded", crossing_sec, av.VideoFrame.solid(160, 128))
    with open_video(str(path), path.name) as source:
        recorder = Recorder(spool, ServerClock(), "D3", source.stream, uuid.uuid4())
        for index, packet in enumerate(source.read_packets()):
            recorder.add_packet(packet, source.get_time(packet))
            if index == (crossing_sec + 1) * FRAME_RATE:
                recorder.add_crossing(crossing)
        recorder.complete_clips(math.inf)
    (entry,) = spool.list_entries()
    return entry


def list_frame_data(path):
    return [frame.to_ndarray().tobytes() for frame in decode_clip(path.read_bytes())]


def test_clip_has_the_unchanged_frames_from_5_seconds_before(recording_path, spool):
    entry = record_crossing(recording_path, spool, crossing_sec=10)

    assert list_frame_data(entry / CLIP_FILE)[:100] == list_frame_data(recording_path)[50:150]


@pytest.mark.parametrize(("crossing_sec", "expected_duration_sec"), [(2, 7), (10, 10), (18, 7)])
def test_clip_spans_5_seconds_each_way_within_the_video(
    recording_path, spool, crossing_sec, expected_duration_sec
):
    entry = record_crossing(recording_path, spool, crossing_sec)

    with av.open(entry / CLIP_FILE) as clip:
        assert clip.duration / av.time_base == pytest.approx(expected_duration_sec, abs=0.4)


def test_clip_has_no_audio(recording_path, spool):
    with av.open(record_crossing(recording_path, spool, crossing_sec=10) / CLIP_FILE) as clip:
        assert [stream.type for stream in clip.streams] == ["video"]


def test_clip_has_its_index_first(recording_path, spool):
    clip = (record_crossing(recording_path, spool, crossing_sec=10) / CLIP_FILE).read_bytes()

    assert clip.index(b"moov") < clip.index(b"mdat")


def test_event_is_stored_without_evidence_when_the_disk_is_almost_full(recording_path, spool):
    spool.min_free_bytes = math.inf

    entry = record_crossing(recording_path, spool, crossing_sec=10)

    assert {path.name for path in entry.iterdir()} == {RECORD_FILE, EVENT_FILE}


def test_event_is_stored_when_mp4_cannot_hold_the_codec(tmp_path, spool):
    path = create_recording(tmp_path / "recording.mkv", codec="msmpeg4", bf=0)

    entry = record_crossing(path, spool, crossing_sec=10)

    assert (entry / EVENT_FILE).exists()
    assert not (entry / CLIP_FILE).exists()
