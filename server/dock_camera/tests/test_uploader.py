import json
import threading
from datetime import UTC, datetime, timedelta

import httpx
import pytest

from dock_camera.tests.support.records import CROSSING_TIME, EVIDENCE_FILES, create_record
from dock_camera.upload.client import IngestClient, IngestError
from dock_camera.upload.clock import ServerClock
from dock_camera.upload.spool import CLIP_FILE, EVENT_FILE, PARTIAL_CLIP_FILE, RECORD_FILE
from dock_camera.upload.uploader import Uploader


class FakeServer:
    """Accepts every request after it has used up `failures`: responses and exceptions."""

    def __init__(self):
        self.failures = []
        self.requests = []

    def handle_request(self, request):
        self.requests.append(request)
        if not self.failures:
            result = {"status": "accepted"}
            is_batch = request.url.path == "/ingest/events"
            return httpx.Response(200, json={"results": [result]} if is_batch else result)
        failure = self.failures.pop(0)
        if isinstance(failure, Exception):
            raise failure
        return failure

    def list_events(self):
        return [json.loads(request.content)["events"][0] for request in self.requests]


@pytest.fixture
def server():
    return FakeServer()


@pytest.fixture
def uploader(spool, server):
    transport = httpx.MockTransport(server.handle_request)
    client = IngestClient(httpx.Client(base_url="http://server", transport=transport))
    return Uploader(spool, client, ServerClock(), threading.Event())


def test_confirmed_entry_is_removed(spool, uploader, server):
    spool.add_entry(create_record(), EVIDENCE_FILES)

    uploader.upload_events()
    uploader.upload_evidence()

    assert len(server.requests) == 3
    assert spool.list_entries() == []


def test_evidence_waits_for_its_event(spool, uploader, server):
    spool.add_entry(create_record(), EVIDENCE_FILES)

    uploader.upload_evidence()

    assert server.requests == []


def test_partial_clip_is_kept_and_not_sent(spool, uploader, server):
    entry = spool.add_entry(create_record(), {PARTIAL_CLIP_FILE: b"first half"})

    uploader.upload_events()
    uploader.upload_evidence()

    assert len(server.requests) == 1
    assert spool.list_entries() == [entry]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ReadTimeout("The response was lost"),
        httpx.Response(200, html="<h1>Sign in to the network</h1>"),
        *(httpx.Response(status) for status in (301, 401, 404, 429, 500, 503)),
    ],
    ids=repr,
)
def test_event_is_repeated_unchanged_after_a_failure(spool, uploader, server, failure):
    spool.add_entry(create_record(), {})
    server.failures.append(failure)

    with pytest.raises(IngestError):
        uploader.upload_events()
    uploader.upload_events()

    first_event, second_event = server.list_events()
    assert first_event == second_event


def test_internal_error_on_one_event_does_not_block_the_next(spool, uploader, server):
    entries = [spool.add_entry(create_record(event_id), {}) for event_id in ("a", "b")]
    server.failures.append(httpx.Response(500))

    with pytest.raises(IngestError):
        uploader.upload_events()

    assert [(entry / EVENT_FILE).exists() for entry in entries] == [True, False]


def test_rejected_event_is_kept_and_not_repeated(spool, uploader, server):
    entry = spool.add_entry(create_record(), {})
    server.failures.append(httpx.Response(200, json={"results": [{"status": "rejected"}]}))

    uploader.upload_events()
    uploader.upload_events()

    assert len(server.requests) == 1
    assert (spool.rejected_directory / entry.name / EVENT_FILE).exists()


def test_rejected_clip_is_sent_once_moved_back(spool, uploader, server):
    entry = spool.add_entry(create_record(), {CLIP_FILE: b"large clip"})
    uploader.upload_events()
    server.failures.append(httpx.Response(413))
    uploader.upload_evidence()
    server.requests.clear()

    (spool.rejected_directory / entry.name).rename(entry)
    uploader.upload_evidence()

    (request,) = server.requests
    assert b"large clip" in request.content


def test_corrupt_record_does_not_block_the_next(spool, uploader, server):
    corrupt_entry, _ = (spool.add_entry(create_record(event_id), {}) for event_id in ("a", "b"))
    (corrupt_entry / RECORD_FILE).write_text("{")

    uploader.upload_events()

    assert [event["eventId"] for event in server.list_events()] == ["b"]


def test_event_time_is_corrected_by_the_recorded_clock_offset(spool, uploader, server):
    spool.add_entry(create_record(clock_offset_sec=-90), {})

    uploader.upload_events()

    assert server.list_events()[0]["at"] == "2026-12-01T05:58:30+00:00"


def test_event_recorded_before_any_heartbeat_takes_the_current_offset(spool, uploader, server):
    spool.add_entry(create_record(clock_offset_sec=None), {})
    uploader.clock.set_server_time(datetime.now(UTC) + timedelta(hours=1))

    uploader.upload_events()

    offset = datetime.fromisoformat(server.list_events()[0]["at"]) - CROSSING_TIME
    assert offset.total_seconds() == pytest.approx(3600, abs=30)
