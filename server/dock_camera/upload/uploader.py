"""Sends the spool's files. The server is idempotent on their ids, so a repeat adds nothing."""

import logging
import threading
from datetime import datetime, timedelta
from pathlib import Path

from dock_camera.upload.client import IngestClient, IngestError, InternalServerError, RejectionError
from dock_camera.upload.clock import ServerClock
from dock_camera.upload.spool import (
    CLIP_FILE,
    EVENT_FILE,
    STILL_FILE,
    CrossingRecord,
    InvalidRecordError,
    Spool,
    read_record,
)

logger = logging.getLogger(__name__)


class Uploader:
    """upload_events and upload_evidence run in separate threads: a clip never delays an alert."""

    def __init__(
        self, spool: Spool, client: IngestClient, clock: ServerClock, stop_event: threading.Event
    ) -> None:
        self.spool = spool
        self.client = client
        self.clock = clock
        self.stop_event = stop_event

    def upload_events(self) -> None:
        self.upload_files([entry / EVENT_FILE for entry in self.spool.list_entries()])

    def upload_evidence(self) -> None:
        entries = [
            entry for entry in self.spool.list_entries() if not (entry / EVENT_FILE).exists()
        ]
        try:
            self.upload_files(
                [entry / name for name in (STILL_FILE, CLIP_FILE) for entry in entries]
            )
        finally:
            for entry in entries:
                self.spool.remove_entry_if_sent(entry)

    def upload_files(self, paths: list[Path]) -> None:
        """Raises IngestError if any of paths must be sent again."""
        server_errors = []
        for path in filter(Path.exists, paths):
            if self.stop_event.is_set():
                return
            try:
                self.post_file(path)
            except InternalServerError as error:
                server_errors.append(error)
            except (RejectionError, InvalidRecordError) as error:
                logger.error("Moving %s to %s: %s", path, self.spool.rejected_directory, error)
                self.spool.reject_file(path)
            else:
                path.unlink()
        if server_errors:
            raise server_errors[0]

    def post_file(self, path: Path) -> None:
        record = read_record(path.parent)
        if path.name == EVENT_FILE:
            self.client.post_event(record, self.get_server_time(record))
        else:
            self.client.post_evidence(record, self.get_server_time(record), path)

    def get_server_time(self, record: CrossingRecord) -> datetime:
        offset_sec = record.clock_offset_sec
        if offset_sec is None:
            offset_sec = self.clock.get_offset_sec()
        if offset_sec is None:
            raise IngestError("waiting for a heartbeat to give the server's time")
        return record.at + timedelta(seconds=offset_sec)
