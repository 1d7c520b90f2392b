"""Reads packets and frames from an RTSP stream or a file."""

import itertools
from collections.abc import Iterable, Iterator
from contextlib import AbstractContextManager, contextmanager

import av
from av.container import InputContainer

from dock_camera.config import STREAM_SCHEMES, CameraConfig
from dock_camera.errors import VideoError
from dock_camera.video.timestamps import TimestampNormalizer
from dock_camera.vision.frames import TimedFrame

RTSP_OPTIONS = {"rtsp_transport": "tcp", "allowed_media_types": "video"}
DEFAULT_FRAME_RATE = 25
MIN_FRAME_EDGE = 128


class VideoSource:
    def __init__(self, container: InputContainer, name: str) -> None:
        if not container.streams.video or container.streams.video[0].cctx is None:
            raise VideoError(f"{name} has no video stream in a supported codec")
        self.container = container
        self.name = name
        self.stream = container.streams.video[0]
        self.stream.cctx.thread_count = 1
        self.frame_rate = float(self.stream.guessed_rate or DEFAULT_FRAME_RATE)
        self.tick_sec = float(self.stream.time_base)
        self.normalizer = TimestampNormalizer(self.tick_sec, self.frame_rate)
        self.frame_size: tuple[int, int] | None = None

    @property
    def duration_sec(self) -> float | None:
        return self.container.duration and self.container.duration / av.time_base

    def get_time(self, item: av.Packet | av.VideoFrame) -> float:
        """Returns the presentation time in seconds from the start of the video."""
        return (item.pts or 0) * self.tick_sec

    def read_packets(self) -> Iterator[av.Packet]:
        for packet in self.container.demux(self.stream):
            if packet.size:
                packet.pts = self.normalizer.normalize_timestamp(packet.pts)
                yield packet

    def decode_packets(self, packets: Iterable[av.Packet]) -> Iterator[TimedFrame]:
        # The final None flushes the decoder.
        for packet in itertools.chain(packets, [None]):
            try:
                frames = self.stream.decode(packet)
            except av.InvalidDataError:
                # The decoder recovers from a damaged packet by the next keyframe.
                continue
            for frame in frames:
                self.validate_frame_size(frame.width, frame.height)
                yield frame, self.get_time(frame)
        if self.frame_size is None:
            raise VideoError(f"{self.name} has no decodable frame")

    def read_frames(self) -> Iterator[TimedFrame]:
        return self.decode_packets(self.read_packets())

    def validate_frame_size(self, width: int, height: int) -> None:
        if min(width, height) < MIN_FRAME_EDGE:
            raise VideoError(f"{self.name} is {width}x{height}; the minimum is {MIN_FRAME_EDGE}")
        if self.frame_size not in (None, (width, height)):
            raise VideoError(f"the resolution of {self.name} changed to {width}x{height}")
        self.frame_size = width, height


@contextmanager
def open_video(location: str, name: str, timeout_sec: float | None = None) -> Iterator[VideoSource]:
    """Errors mention name and never location, which may hold a password."""
    options = RTSP_OPTIONS if location.startswith(STREAM_SCHEMES) else {}
    try:
        with av.open(location, container_options=options, timeout=timeout_sec) as container:
            yield VideoSource(container, name)
    except av.ExitError:
        raise VideoError(f"{name} sent no video for {timeout_sec:g} s") from None
    except av.FFmpegError as error:
        raise VideoError(f"cannot read {name}: {error.strerror}") from None


def open_camera(config: CameraConfig) -> AbstractContextManager[VideoSource]:
    return open_video(config.stream_url.get_secret_value(), "stream_url", config.stream_timeout_sec)
