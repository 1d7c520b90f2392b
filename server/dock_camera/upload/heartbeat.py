import math
import time

from dock_camera.upload.client import IngestClient
from dock_camera.upload.clock import ServerClock


class HeartbeatSender:
    """Tells the server whether frames are arriving, and sets clock from its answer."""

    def __init__(
        self, client: IngestClient, clock: ServerClock, dock: str, stream_timeout_sec: float
    ) -> None:
        self.client = client
        self.clock = clock
        self.dock = dock
        self.stream_timeout_sec = stream_timeout_sec
        self.last_frame_sec = -math.inf

    def record_frame(self) -> None:
        self.last_frame_sec = time.monotonic()

    def send_heartbeat(self) -> None:
        is_streaming = time.monotonic() - self.last_frame_sec < self.stream_timeout_sec
        self.clock.set_server_time(self.client.post_heartbeat(self.dock, is_streaming))
