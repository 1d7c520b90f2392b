import time
from datetime import datetime


class ServerClock:
    """Tracks the server's time on the monotonic clock, so that the local time may change."""

    def __init__(self) -> None:
        self.monotonic_offset_sec: float | None = None

    def set_server_time(self, server_time: datetime) -> None:
        self.monotonic_offset_sec = server_time.timestamp() - time.monotonic()

    def get_offset_sec(self) -> float | None:
        """Returns the server's time minus the local time, or None before the first heartbeat."""
        if self.monotonic_offset_sec is None:
            return None
        return time.monotonic() + self.monotonic_offset_sec - time.time()
