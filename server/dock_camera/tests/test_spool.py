import pytest

from dock_camera.errors import CameraError
from dock_camera.tests.support.records import create_record
from dock_camera.upload.spool import CLIP_FILE, PARTIAL_CLIP_FILE, open_spool, read_record

VERSION_1_RECORD = """{"event_id": "event-1", "marker_code": "PAL-0001", "type": "loaded",
"dock": "D3", "at": "2026-12-01T06:00:00Z", "clock_offset_sec": 0}"""


def test_entry_survives_a_restart(tmp_path):
    with open_spool(tmp_path) as spool:
        spool.add_entry(create_record(), {})

    with open_spool(tmp_path) as spool:
        assert [read_record(entry) for entry in spool.list_entries()] == [create_record()]


def test_restart_releases_a_partial_clip(tmp_path):
    with open_spool(tmp_path) as spool:
        entry = spool.add_entry(create_record(), {PARTIAL_CLIP_FILE: b"first half"})

    with open_spool(tmp_path):
        assert (entry / CLIP_FILE).read_bytes() == b"first half"


def test_spool_of_format_version_1_is_readable(tmp_path):
    entry = tmp_path / "pending" / "20261201T060000.000000-event-1"
    entry.mkdir(parents=True)
    (entry / "crossing.json").write_text(VERSION_1_RECORD)
    (tmp_path / "format-version").write_text("1")

    with open_spool(tmp_path) as spool:
        assert [read_record(entry) for entry in spool.list_entries()] == [create_record()]


def test_spool_of_another_format_version_is_refused(tmp_path):
    (tmp_path / "format-version").write_text("2")

    with pytest.raises(CameraError, match="has format version 2"), open_spool(tmp_path):
        pass


def test_spool_in_use_is_refused(tmp_path):
    with (
        open_spool(tmp_path),
        pytest.raises(CameraError, match="another process"),
        open_spool(tmp_path),
    ):
        pass
