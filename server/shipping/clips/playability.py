"""What every Android and iOS phone can play and seek over HTTP."""

import os
from collections.abc import Iterator
from typing import IO

from av.container import InputContainer

from shipping.clips.reading import open_clip

MAX_LONG_EDGE_PX = 1920
MAX_SHORT_EDGE_PX = 1088
H264_PROFILES = {"Baseline", "Constrained Baseline", "Main", "High"}
PIXEL_FORMATS = {"yuv420p", "yuvj420p"}


def read_box_types(file: IO[bytes]) -> Iterator[bytes]:
    """Yields the type of each top-level box of an MP4 (ISO/IEC 14496-12, section 4.2)."""
    file_size = file.seek(0, os.SEEK_END)
    offset = 0
    while offset < file_size:
        file.seek(offset)
        box_size, box_type = int.from_bytes(file.read(4)), file.read(4)
        if box_size == 1:
            box_size = int.from_bytes(file.read(8))
        yield box_type
        # A size of 0 means that the box extends to the end of the file.
        offset += box_size or file_size


def has_faststart(file: IO[bytes]) -> bool:
    """Returns whether the whole index precedes the media data. A fragmented MP4's does not."""
    box_types = (name for name in read_box_types(file) if name in {b"moov", b"moof", b"mdat"})
    return next(box_types, None) == b"moov" and b"moof" not in box_types


def has_playable_video(clip: InputContainer) -> bool:
    codec = clip.streams.video[0].codec_context
    return (
        codec.codec_tag == "avc1"
        and codec.profile in H264_PROFILES
        and codec.pix_fmt in PIXEL_FORMATS
        and max(codec.width, codec.height) <= MAX_LONG_EDGE_PX
        and min(codec.width, codec.height) <= MAX_SHORT_EDGE_PX
    )


def has_playable_audio(clip: InputContainer) -> bool:
    return all(audio.name == "aac" for audio in clip.streams.audio)


def is_playable(file: IO[bytes]) -> bool:
    with open_clip(file) as clip:
        has_playable_tracks = has_playable_video(clip) and has_playable_audio(clip)
    return has_playable_tracks and has_faststart(file)
