"""Produces the evidence files."""

import tempfile
from fractions import Fraction
from pathlib import Path

import av
import cv2
import numpy as np

from dock_camera.video.packet_buffer import BufferedPacket

JPEG_QUALITY = 90
CLIP_TICKS_PER_SEC = 90_000


def encode_jpeg(image: np.ndarray) -> bytes:
    _, data = cv2.imencode(".jpg", image, [cv2.IMWRITE_JPEG_QUALITY, JPEG_QUALITY])
    return data.tobytes()


def compute_clip_timestamps(packets: list[BufferedPacket]) -> tuple[list[int], list[int]]:
    """Returns presentation and decoding timestamps. RTP carries only the former."""
    times_sec = np.array([packet.time_sec for packet in packets]) - packets[0].time_sec
    # The muxer refuses equal timestamps, which some cameras send.
    presentation = np.round(times_sec * CLIP_TICKS_PER_SEC).astype(int) + np.arange(len(packets))
    decoding = np.sort(presentation)
    reorder_delay = (decoding - presentation).max()
    return presentation.tolist(), (decoding - reorder_delay).tolist()


def mux_clip(packets: list[BufferedPacket], source_stream: av.VideoStream) -> bytes:
    """Returns a faststart MP4 of packets, without re-encoding."""
    # Faststart reopens the output by name, so it cannot be written to memory.
    with tempfile.TemporaryDirectory() as directory:
        path = Path(directory, "clip.mp4")
        with av.open(path, "w", container_options={"movflags": "faststart"}) as container:
            stream = container.add_stream_from_template(source_stream)
            for buffered, pts, dts in zip(packets, *compute_clip_timestamps(packets), strict=True):
                packet = av.Packet(buffered.data)
                packet.stream = stream
                packet.time_base = Fraction(1, CLIP_TICKS_PER_SEC)
                packet.pts, packet.dts, packet.is_keyframe = pts, dts, buffered.is_keyframe
                container.mux(packet)
        return path.read_bytes()
