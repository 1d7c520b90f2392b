"""Feeds the configured video through the analysis and into the recorder."""

import hashlib
import logging
import math
import threading
import time
import uuid
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from pathlib import Path

import av

from dock_camera.config import CameraConfig
from dock_camera.errors import VideoError
from dock_camera.recorder import Recorder
from dock_camera.upload.clock import ServerClock
from dock_camera.upload.spool import Spool
from dock_camera.video.source import VideoSource, open_camera
from dock_camera.vision.pipeline import Pipeline

RECONNECT_DELAY_SEC = 1

logger = logging.getLogger(__name__)


@dataclass
class Watcher:
    config: CameraConfig
    spool: Spool
    clock: ServerClock
    on_frame: Callable[[], None]
    stop_event: threading.Event
    # The last error logged since the stream was connected.
    error_message: str | None = None

    def watch_camera(self) -> None:
        """Reconnects after every failure, until stop_event is set."""
        while not self.stop_event.is_set():
            try:
                self.record_video(recording_id=uuid.uuid4())
            except VideoError as error:
                if str(error) != self.error_message:
                    logger.warning("Reconnecting: %s", error)
                self.error_message = str(error)
            self.stop_event.wait(RECONNECT_DELAY_SEC)

    def watch_file(self) -> None:
        with Path(self.config.stream_url.get_secret_value()).open("rb") as file:
            digest = hashlib.file_digest(file, "sha256").digest()
        self.record_video(recording_id=uuid.UUID(bytes=digest[:16]))

    def record_video(self, recording_id: uuid.UUID) -> None:
        with open_camera(self.config) as source:
            logger.info("Video started: %s at %g fps", source.stream.name, source.frame_rate)
            self.error_message = None
            pipeline = Pipeline(self.config.is_marker, self.config.door_line)
            recorder = Recorder(
                self.spool, self.clock, self.config.dock, source.stream, recording_id
            )
            try:
                for frame, time_sec in source.decode_packets(self.read_packets(source, recorder)):
                    self.on_frame()
                    for crossing in pipeline.process_frame(frame, time_sec):
                        recorder.add_crossing(crossing)
            finally:
                for crossing in pipeline.flush_crossings():
                    recorder.add_crossing(crossing)
                recorder.complete_clips(math.inf)
        logger.info("Video ended")

    def read_packets(self, source: VideoSource, recorder: Recorder) -> Iterator[av.Packet]:
        """Also passes each packet to recorder. A file is read at the pace of a camera."""
        start_sec = time.monotonic()
        for packet in source.read_packets():
            time_sec = source.get_time(packet)
            delay_sec = 0 if self.config.is_live else start_sec + time_sec - time.monotonic()
            if self.stop_event.wait(delay_sec):
                return
            recorder.add_packet(packet, time_sec)
            yield packet
