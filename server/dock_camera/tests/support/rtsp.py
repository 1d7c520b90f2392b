"""A camera on loopback: mediamtx serves what a thread publishes to it."""

import itertools
import json
import subprocess
import threading
from collections import deque
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from fractions import Fraction

import av

from dock_camera.tests.support.videos import DEFAULT_OPTIONS
from tests.support.processes import run_process

STREAM_PASSWORD = "rtsp-test-secret"
PLAYBACK_SPEED = 4


def build_stream_url(port, password=STREAM_PASSWORD):
    return f"rtsp://viewer:{password}@127.0.0.1:{port}/dock"


def run_rtsp_server(port, directory):
    permissions = [{"action": "publish"}, {"action": "read"}]
    config = {
        "rtspAddress": f"127.0.0.1:{port}",
        "rtspTransports": ["tcp"],
        **dict.fromkeys(["rtmp", "hls", "webrtc", "srt"], False),
        # A stalled publisher stays connected.
        "readTimeout": "10m",
        "writeQueueSize": 8192,
        "authInternalUsers": [
            {"user": "viewer", "pass": STREAM_PASSWORD, "permissions": permissions}
        ],
        "paths": {"dock": {}},
    }
    config_path = directory / "mediamtx.yml"
    config_path.write_text(json.dumps(config))
    return run_process(["mediamtx", config_path], port, cwd=directory, stdout=subprocess.DEVNULL)


class Publisher:
    """Repeats the video's first frame, the empty dock, except while the video plays."""

    def __init__(self, video):
        self.video = video
        self.queued_packets = deque()
        self.is_stalled = False
        self.stop_event = threading.Event()
        with av.open(video.path) as source:
            self.packets = [packet for packet in source.demux(video=0) if packet.size]

    def play_video(self):
        self.queued_packets.extend(self.packets)

    def publish_stream(self, url):
        with (
            av.open(self.video.path) as source,
            av.open(url, "w", "rtsp", container_options={"rtsp_transport": "tcp"}) as output,
        ):
            stream = output.add_stream_from_template(source.streams.video[0])
            for frame_index in itertools.count():
                if self.stop_event.wait(1 / DEFAULT_OPTIONS.fps / PLAYBACK_SPEED):
                    return
                if self.is_stalled:
                    continue
                original = self.queued_packets.popleft() if self.queued_packets else self.packets[0]
                packet = av.Packet(bytes(original))
                packet.stream, packet.is_keyframe = stream, original.is_keyframe
                packet.time_base = Fraction(1, DEFAULT_OPTIONS.fps)
                packet.pts = packet.dts = frame_index
                output.mux(packet)


@contextmanager
def run_camera(port, directory, video):
    publisher = Publisher(video)
    with run_rtsp_server(port, directory), ThreadPoolExecutor(1) as executor:
        future = executor.submit(publisher.publish_stream, build_stream_url(port))
        try:
            yield publisher
        finally:
            publisher.stop_event.set()
        future.result()
