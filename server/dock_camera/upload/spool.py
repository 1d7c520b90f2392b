"""Keeps each crossing on disk until the server has confirmed all of it.

pending/ENTRY/crossing.json    a CrossingRecord
pending/ENTRY/event            empty; present until the event is confirmed
pending/ENTRY/still.jpg
pending/ENTRY/clip.mp4         named partial-clip.mp4 while the rest is being recorded
rejected/ENTRY/                the parts that the server refused, in the same layout
temporary/                     incomplete writes and deletions
"""

import fcntl
import shutil
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Literal

from pydantic import AwareDatetime, BaseModel, ValidationError

from dock_camera.errors import CameraError, format_validation_error
from dock_camera.upload.durable_files import move_durably, write_durably

FORMAT_VERSION = "1"

RECORD_FILE = "crossing.json"
EVENT_FILE = "event"
STILL_FILE = "still.jpg"
CLIP_FILE = "clip.mp4"
PARTIAL_CLIP_FILE = "partial-clip.mp4"

# Below this only events are stored, which take a few kilobytes each.
MIN_FREE_BYTES = 200_000_000


class InvalidRecordError(Exception):
    pass


class CrossingRecord(BaseModel):
    event_id: str
    marker_code: str
    type: Literal["loaded", "unloaded"]
    dock: str
    # By the local clock.
    at: AwareDatetime
    # The server's time minus the local time. None if the server had not yet answered.
    clock_offset_sec: float | None


def read_record(entry: Path) -> CrossingRecord:
    try:
        return CrossingRecord.model_validate_json((entry / RECORD_FILE).read_bytes())
    except ValidationError as error:
        raise InvalidRecordError(f"{RECORD_FILE}: {format_validation_error(error)}") from None


class Spool:
    def __init__(self, directory: Path, min_free_bytes: int = MIN_FREE_BYTES) -> None:
        self.pending_directory = directory / "pending"
        self.rejected_directory = directory / "rejected"
        self.temporary_directory = directory / "temporary"
        self.min_free_bytes = min_free_bytes

    def recover_entries(self) -> None:
        """Cleans up after a process that was killed. Its partial clips are all that exists."""
        shutil.rmtree(self.temporary_directory, ignore_errors=True)
        self.temporary_directory.mkdir()
        self.pending_directory.mkdir(exist_ok=True)
        for path in self.pending_directory.glob(f"*/{PARTIAL_CLIP_FILE}"):
            move_durably(path, path.with_name(CLIP_FILE))

    def has_space_for_evidence(self) -> bool:
        return shutil.disk_usage(self.pending_directory).free >= self.min_free_bytes

    def list_entries(self) -> list[Path]:
        """Returns the pending entries, oldest first."""
        entries = self.pending_directory.iterdir()
        return sorted(entry for entry in entries if (entry / RECORD_FILE).exists())

    def add_entry(self, record: CrossingRecord, evidence_files: dict[str, bytes]) -> Path:
        name = f"{record.at:%Y%m%dT%H%M%S.%f}-{record.event_id}"
        staged_entry = self.temporary_directory / name
        staged_entry.mkdir()
        files = {RECORD_FILE: record.model_dump_json().encode(), EVENT_FILE: b"", **evidence_files}
        for file_name, data in files.items():
            write_durably(staged_entry / file_name, data)
        entry = self.pending_directory / name
        move_durably(staged_entry, entry)
        return entry

    def complete_clip(self, entry: Path, clip: bytes | None) -> None:
        """Replaces the partial clip with clip, if given, and releases it for upload."""
        if clip:
            write_durably(self.temporary_directory / CLIP_FILE, clip)
            move_durably(self.temporary_directory / CLIP_FILE, entry / PARTIAL_CLIP_FILE)
        # After this rename the uploader may delete entry at any moment.
        (entry / PARTIAL_CLIP_FILE).replace(entry / CLIP_FILE)

    def reject_file(self, path: Path) -> None:
        rejected_entry = self.rejected_directory / path.parent.name
        rejected_entry.mkdir(parents=True, exist_ok=True)
        write_durably(rejected_entry / RECORD_FILE, path.with_name(RECORD_FILE).read_bytes())
        move_durably(path, rejected_entry / path.name)

    def remove_entry_if_sent(self, entry: Path) -> None:
        # The partial clip is tested before the clip, to which it may be renamed meanwhile.
        file_names = EVENT_FILE, STILL_FILE, PARTIAL_CLIP_FILE, CLIP_FILE
        if not any((entry / file_name).exists() for file_name in file_names):
            shutil.rmtree(entry.replace(self.temporary_directory / entry.name))


@contextmanager
def open_spool(directory: Path) -> Iterator[Spool]:
    """Creates the spool if needed, and locks it against other processes."""
    directory.mkdir(parents=True, exist_ok=True)
    version_path = directory / "format-version"
    with version_path.open("a") as lock_file:
        try:
            fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
        except BlockingIOError:
            raise CameraError(f"another process is using spool_directory {directory}") from None
        version = version_path.read_text().strip()
        if not version:
            write_durably(version_path, FORMAT_VERSION.encode())
        elif version != FORMAT_VERSION:
            raise CameraError(
                f"spool_directory {directory} has format version {version}; "
                f"this program reads version {FORMAT_VERSION}"
            )
        spool = Spool(directory)
        spool.recover_entries()
        yield spool
