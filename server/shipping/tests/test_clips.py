import random
from io import BytesIO

import av
import pytest
from rest_framework.exceptions import ValidationError

from core.images import encode_thumbnail
from shipping.clips.conversion import write_playable_copy
from shipping.clips.playability import is_playable, read_box_types
from shipping.clips.reading import get_duration_sec, open_clip, read_middle_image, validate_mp4
from tests.support.clips import create_clip
from tests.support.images import create_jpeg, is_upright

UNPLAYABLE_CLIP_OPTIONS = [
    pytest.param({"codec": "libx265"}, id="h265"),
    pytest.param({"codec": "mpeg4"}, id="mpeg4"),
    pytest.param({"codec": "mjpeg", "pixel_format": "yuvj420p"}, id="mjpeg"),
    pytest.param({"pixel_format": "yuv420p10le"}, id="10-bit"),
    pytest.param({"pixel_format": "yuv444p", "size": (161, 121)}, id="yuv444-odd-size"),
    pytest.param({"size": (2560, 120)}, id="oversized"),
    pytest.param({"movflags": "-faststart"}, id="index-at-the-end"),
    pytest.param({"movflags": "+frag_keyframe+empty_moov"}, id="fragmented"),
    pytest.param({"audio_codec": "pcm_s16le"}, id="pcm-audio"),
]


@pytest.fixture
def convert_clip(tmp_path):
    def create_playable_copy(clip):
        write_playable_copy(BytesIO(clip), tmp_path / "copy.mp4")
        return BytesIO((tmp_path / "copy.mp4").read_bytes())

    return create_playable_copy


def read_video_packets(file):
    with open_clip(file) as clip:
        return [bytes(packet) for packet in clip.demux(video=0) if packet.size]


@pytest.mark.parametrize(
    "clip_options",
    [{}, {"audio_codec": "aac"}, {"size": (1080, 1920), "duration_sec": 0.2}],
    ids=["silent", "aac-audio", "portrait-1080p"],
)
def test_h264_clip_with_faststart_is_playable(clip_options):
    assert is_playable(BytesIO(create_clip(**clip_options)))


@pytest.mark.parametrize("clip_options", UNPLAYABLE_CLIP_OPTIONS)
def test_clip_is_not_playable(clip_options):
    assert not is_playable(BytesIO(create_clip(**clip_options)))


@pytest.mark.parametrize("clip_options", UNPLAYABLE_CLIP_OPTIONS)
def test_copy_is_playable_and_complete(convert_clip, clip_options):
    copy = convert_clip(create_clip(duration_sec=2, **clip_options))

    assert is_playable(copy)
    with open_clip(copy) as clip:
        assert get_duration_sec(clip) == 2
        assert len(list(clip.decode(video=0))) == 20


def test_moving_the_index_does_not_reencode_the_video(convert_clip):
    clip = create_clip(movflags="-faststart")

    assert read_video_packets(convert_clip(clip)) == read_video_packets(BytesIO(clip))


def test_copy_of_a_4k_clip_is_1080p(convert_clip):
    copy = convert_clip(create_clip(size=(3840, 2160), duration_sec=0.1))

    with open_clip(copy) as clip:
        assert read_middle_image(clip).size == (1920, 1080)


def test_transcoded_copy_has_a_keyframe_to_seek_to(convert_clip):
    copy = convert_clip(create_clip(codec="libx265", duration_sec=8))

    with open_clip(copy) as clip:
        clip.seek(7 * av.time_base)
        assert next(clip.decode(video=0)).time == 5


@pytest.mark.parametrize("codec", ["libx264", "libx265"])
def test_copy_of_a_rotated_clip_is_shown_upright(convert_clip, codec):
    copy = convert_clip(create_clip(codec=codec, rotation_degrees=90))

    with open_clip(copy) as clip:
        assert is_upright(encode_thumbnail(read_middle_image(clip)).read())


def test_corrupt_packet_does_not_prevent_a_copy(convert_clip):
    clip = create_clip(codec="libx265")
    last_packet = read_video_packets(BytesIO(clip))[-1]

    assert is_playable(convert_clip(clip.replace(last_packet, b"\xff" * len(last_packet))))


def test_boxes_with_64_bit_and_open_ended_sizes_are_read():
    large_box = (1).to_bytes(4) + b"mdat" + (20).to_bytes(8) + b"data"
    open_ended_box = (0).to_bytes(4) + b"moov" + b"remaining data"

    assert list(read_box_types(BytesIO(large_box + open_ended_box))) == [b"mdat", b"moov"]


@pytest.mark.parametrize(
    "content",
    [b"", create_jpeg(), random.Random(0).randbytes(5000), b"#EXTM3U\n#EXTINF:1,\nother.mp4\n"],
    ids=["empty", "jpeg", "random", "playlist"],
)
def test_file_that_is_not_an_mp4_is_rejected(content):
    with pytest.raises(ValidationError, match="not an MP4"):
        validate_mp4(BytesIO(content))


def test_clip_truncated_before_its_index_is_rejected():
    clip = create_clip(movflags="-faststart")

    with pytest.raises(ValidationError, match="not an MP4"):
        validate_mp4(BytesIO(clip[: clip.index(b"moov")]))


def test_clip_over_the_pixel_limit_is_rejected():
    clip = create_clip(0.1, codec="mjpeg", pixel_format="yuvj420p", size=(8000, 5008))

    with pytest.raises(ValidationError, match="40 megapixels"):
        validate_mp4(BytesIO(clip))


def test_clip_with_an_unknown_codec_is_rejected():
    with pytest.raises(ValidationError, match="not an MP4"):
        validate_mp4(BytesIO(create_clip().replace(b"avc1", b"none")))
