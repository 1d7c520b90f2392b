"""watch-stream reads a file and posts to the real server."""

import pytest

from dock_camera.tests.support.installation import Installation
from shipping.models import AssetEvent, LoadEvidence

pytestmark = pytest.mark.django_db(transaction=True)

EXIT_TIMEOUT_SEC = 120


@pytest.fixture
def dock(site, tmp_path, load_video):
    return Installation(site, tmp_path, load_video)


def watch_file(dock, **settings):
    with dock.run_program(stream_url=str(dock.video.path), **settings) as program:
        return program.wait(EXIT_TIMEOUT_SEC)


def test_file_watched_twice_is_recorded_once(dock):
    with dock.run_server():
        exit_statuses = [watch_file(dock), watch_file(dock)]

    assert exit_statuses == [0, 0]
    assert list(AssetEvent.objects.values_list("marker_code", "dock")) == [("PAL-0001", "D3")]
    assert sorted(LoadEvidence.objects.values_list("kind", flat=True)) == ["image", "video"]


def test_refused_key_is_a_one_line_error_without_the_key(dock):
    with dock.run_server():
        exit_status = watch_file(dock, integration_key="revoked-secret")

    (line,) = dock.log_path.read_text().splitlines()
    assert exit_status == 1
    assert line.startswith("error: integration_key is not a valid vision key")
    assert "revoked-secret" not in line


def test_sigterm_during_an_outage_exits_with_the_clip_spooled(dock):
    with dock.run_program(stream_url=str(dock.video.path)) as program:
        dock.wait_for_log("loaded")
        program.terminate()

        assert program.wait(EXIT_TIMEOUT_SEC) == 0
    assert len(list(dock.directory.glob("spool/pending/*/clip.mp4"))) == 1
