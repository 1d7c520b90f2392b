from collections.abc import Iterator
from contextlib import contextmanager, suppress
from typing import IO

import av
from av.container import InputContainer
from PIL import Image
from rest_framework.exceptions import ValidationError

from core.images import MAX_MEGAPIXELS

DECODER_OPTIONS = {"max_pixels": str(MAX_MEGAPIXELS * 1_000_000)}


@contextmanager
def open_clip(file: IO[bytes]) -> Iterator[InputContainer]:
    file.seek(0)
    # With the format fixed, FFmpeg cannot take the file for a playlist of other files or URLs.
    with av.open(file, "r", format="mp4", options=DECODER_OPTIONS) as clip:
        # av.open passes its options only to the decoders that probe the file.
        for video in clip.streams.video:
            if video.codec_context is not None:
                video.codec_context.options = {**DECODER_OPTIONS}
        yield clip


def decode_frames(clip: InputContainer) -> Iterator[av.VideoFrame]:
    """Skips corrupt packets, which a camera's recording has after a network loss."""
    for packet in clip.demux(video=0):
        with suppress(av.InvalidDataError):
            yield from packet.decode()


def get_duration_sec(clip: InputContainer) -> float:
    video = clip.streams.video[0]
    return float((video.duration or 0) * video.time_base)


def read_middle_image(clip: InputContainer) -> Image.Image:
    """Returns the upright frame at half the duration: a clip is centered on its load."""
    video = clip.streams.video[0]
    middle_pts = (video.start_time or 0) + (video.duration or 0) // 2
    for frame in decode_frames(clip):
        if (frame.pts or 0) >= middle_pts:
            break
    return frame.to_image().rotate(frame.rotation, expand=True)


def has_video_frame(file: IO[bytes]) -> bool:
    try:
        with open_clip(file) as clip:
            return bool(clip.streams.video) and next(decode_frames(clip), None) is not None
    except av.FFmpegError:
        return False


def validate_mp4(file: IO[bytes]) -> None:
    if not has_video_frame(file):
        raise ValidationError(
            f"The file is not an MP4 with readable video of up to {MAX_MEGAPIXELS} megapixels."
        )
