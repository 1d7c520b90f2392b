from datetime import UTC, datetime

from dock_camera.upload.spool import CLIP_FILE, STILL_FILE, CrossingRecord

CROSSING_TIME = datetime(2026, 12, 1, 6, 0, tzinfo=UTC)
EVIDENCE_FILES = {STILL_FILE: b"still", CLIP_FILE: b"clip"}


def create_record(event_id="event-1", clock_offset_sec=0):
    return CrossingRecord(
        event_id=event_id,
        marker_code="PAL-0001",
        type="loaded",
        dock="D3",
        at=CROSSING_TIME,
        clock_offset_sec=clock_offset_sec,
    )
