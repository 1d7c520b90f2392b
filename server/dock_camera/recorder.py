"""Stores each crossing in the spool, with its still and its clip."""

import logging
import time
import uuid
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from pathlib import Path

import av

from dock_camera.upload.clock import ServerClock
from dock_camera.upload.spool import PARTIAL_CLIP_FILE, STILL_FILE, CrossingRecord, Spool
from dock_camera.video.encoding import encode_jpeg, mux_clip
from dock_camera.video.packet_buffer import BufferedPacket, PacketBuffer
from dock_camera.vision.crossings import Crossing
from dock_camera.vision.frames import get_color_image

CLIP_MARGIN_SEC = 5

logger = logging.getLogger(__name__)


@dataclass
class Recorder:
    """Serves one connection to a stream, or one file."""

    spool: Spool
    clock: ServerClock
    dock: str
    stream: av.VideoStream
    # Event ids derive from it, so the same recording always gives the same ids.
    recording_id: uuid.UUID
    buffer: PacketBuffer = field(default_factory=PacketBuffer)
    # The entries whose clips are still being recorded.
    crossings_by_entry: dict[Path, Crossing] = field(default_factory=dict)

    def add_packet(self, packet: av.Packet, time_sec: float) -> None:
        self.buffer.add_packet(
            BufferedPacket(bytes(packet), time_sec, packet.is_keyframe, time.monotonic())
        )
        self.complete_clips(time_sec)

    def add_crossing(self, crossing: Crossing) -> None:
        """Stores the clip so far too, so that a power cut loses only its last seconds."""
        evidence_files = {}
        if not self.spool.has_space_for_evidence():
            logger.error("The spool's disk is almost full: storing the event without evidence")
        elif crossing.still:
            evidence_files[STILL_FILE] = encode_jpeg(get_color_image(crossing.still))
        if clip := self.cut_clip(crossing):
            evidence_files[PARTIAL_CLIP_FILE] = clip

        entry = self.spool.add_entry(self.create_record(crossing), evidence_files)
        if clip:
            self.crossings_by_entry[entry] = crossing
        logger.info("Marker %r %s", crossing.marker_code, crossing.type)

    def complete_clips(self, time_sec: float) -> None:
        """Completes the clips that end before time_sec."""
        for entry, crossing in list(self.crossings_by_entry.items()):
            if time_sec > crossing.time_sec + CLIP_MARGIN_SEC:
                self.spool.complete_clip(entry, self.cut_clip(crossing))
                del self.crossings_by_entry[entry]

    def cut_clip(self, crossing: Crossing) -> bytes | None:
        packets = self.buffer.get_packets(
            crossing.time_sec - CLIP_MARGIN_SEC, crossing.time_sec + CLIP_MARGIN_SEC
        )
        if not packets or not self.spool.has_space_for_evidence():
            return None
        try:
            return mux_clip(packets, self.stream)
        except (av.FFmpegError, ValueError) as error:
            # The event and the still are worth keeping without a clip.
            logger.error("Cannot store the video as MP4: %s", error)
            return None

    def create_record(self, crossing: Crossing) -> CrossingRecord:
        start_sec = self.buffer.estimate_start_time()
        age_sec = 0 if start_sec is None else time.monotonic() - start_sec - crossing.time_sec
        event_name = f"{self.dock} {crossing.marker_code} {crossing.time_sec:.2f}"
        return CrossingRecord(
            event_id=str(uuid.uuid5(self.recording_id, event_name)),
            marker_code=crossing.marker_code,
            type=crossing.type,
            dock=self.dock,
            at=datetime.now(UTC) - timedelta(seconds=age_sec),
            clock_offset_sec=self.clock.get_offset_sec(),
        )
