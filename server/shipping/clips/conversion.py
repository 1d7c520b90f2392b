from pathlib import Path
from typing import IO

import av
from av.container import InputContainer, OutputContainer
from av.video.frame import PictureType
from av.video.reformatter import ColorRange

from shipping.clips.playability import (
    MAX_LONG_EDGE_PX,
    MAX_SHORT_EDGE_PX,
    has_playable_video,
)
from shipping.clips.reading import decode_frames, open_clip

# g is the most frames between two keyframes, and so the most that a seek has to decode.
X264_OPTIONS = {"preset": "veryfast", "crf": "23", "g": "50"}


def get_playable_size(width: int, height: int) -> tuple[int, int]:
    """Scales the size down to the playable limits, and to the even edges that yuv420p needs."""
    scale = min(1, MAX_LONG_EDGE_PX / max(width, height), MAX_SHORT_EDGE_PX / min(width, height))
    return round(width * scale / 2) * 2, round(height * scale / 2) * 2


def remux_video(clip: InputContainer, output: OutputContainer) -> None:
    output_video = output.add_stream_from_template(clip.streams.video[0])
    for packet in clip.demux(video=0):
        if packet.size:
            packet.stream = output_video
            output.mux(packet)


def transcode_video(clip: InputContainer, output: OutputContainer) -> None:
    video = clip.streams.video[0]
    output_video = output.add_stream("libx264", video.guessed_rate, X264_OPTIONS)
    encoder = output_video.codec_context
    encoder.pix_fmt = "yuv420p"
    # The source's time base keeps the frame times of a variable frame rate.
    encoder.time_base = video.time_base

    for index, frame in enumerate(decode_frames(clip)):
        if index == 0:
            encoder.width, encoder.height = get_playable_size(frame.width, frame.height)
            output_video.set_display_rotation(frame.rotation)
        output_frame = frame.reformat(
            encoder.width, encoder.height, "yuv420p", dst_color_range=ColorRange.MPEG
        )
        # Otherwise the encoder copies the source's choice of keyframes.
        output_frame.pict_type = PictureType.NONE
        output.mux(output_video.encode(output_frame))
    output.mux(output_video.encode())


def write_playable_copy(file: IO[bytes], output_path: Path) -> None:
    """Writes the video of file, without audio, as an H.264 MP4 with its index first."""
    with (
        open_clip(file) as clip,
        av.open(output_path, "w", container_options={"movflags": "+faststart"}) as output,
    ):
        if has_playable_video(clip):
            remux_video(clip, output)
        else:
            transcode_video(clip, output)
