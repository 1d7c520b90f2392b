import hashlib
from datetime import UTC, datetime
from functools import partial

import pytest

from core.uploads import MEGABYTE
from shipping.models import LoadEvidence
from tests.support.clients import create_key_client
from tests.support.clips import create_clip
from tests.support.concurrency import run_concurrently
from tests.support.evidence import list_stored_files, upload_evidence
from tests.support.images import create_jpeg


def test_evidence_of_a_received_event_is_linked_to_its_shipment(feed, vision_client):
    shipment = feed.post_shipment("A", assets=["A1"])
    feed.post_event("A1", "loaded", 5, eventId="load-1")

    response = upload_evidence(vision_client, eventId="load-1")

    assert response.json() == {"status": "accepted", "id": str(shipment.evidence.get().id)}


def test_wms_can_upload_evidence_of_a_whole_truck(feed, wms_client):
    shipment = feed.post_shipment("A")

    response = upload_evidence(wms_client, eventId="", wmsShipmentId="A")

    assert response.json() == {"status": "accepted", "id": str(shipment.evidence.get().id)}


def test_evidence_before_its_event_is_pending(vision_client):
    assert upload_evidence(vision_client).json()["status"] == "pending"


@pytest.mark.parametrize("padding_bytes", [0, 3 * MEGABYTE], ids=["in-memory", "on-disk"])
def test_received_bytes_are_stored_with_their_sha256(vision_client, padding_bytes):
    clip = create_clip() + bytes(padding_bytes)

    upload_evidence(vision_client, clip, kind="video")

    evidence = LoadEvidence.objects.get()
    assert evidence.file.read() == clip
    assert (evidence.size_bytes, evidence.sha256) == (len(clip), hashlib.sha256(clip).hexdigest())


def test_capture_time_without_an_offset_is_site_time(vision_client):
    upload_evidence(vision_client, capturedAt="2026-12-01T07:00:00")

    assert LoadEvidence.objects.get().captured_at == datetime(2026, 12, 1, 6, tzinfo=UTC)


def test_repeated_upload_is_a_duplicate(vision_client):
    first_result = upload_evidence(vision_client).json()

    second_result = upload_evidence(vision_client).json()

    assert second_result == {"status": "duplicate", "id": first_result["id"]}
    assert len(list_stored_files()) == 1


@pytest.mark.django_db(transaction=True)
def test_concurrent_uploads_store_one_row_and_one_clip(site):
    clip = create_clip()
    clients = [create_key_client(site, "vision") for _ in range(4)]

    responses = run_concurrently(
        *[partial(upload_evidence, client, clip, kind="video") for client in clients]
    )

    statuses = sorted(response.json()["status"] for response in responses)
    assert statuses == ["duplicate", "duplicate", "duplicate", "pending"]
    assert list_stored_files("*.mp4") == [LoadEvidence.objects.get().file.path]


def test_reused_id_with_a_different_file_is_a_conflict(vision_client):
    upload_evidence(vision_client, create_jpeg(color="blue"))

    response = upload_evidence(vision_client, create_jpeg(color="green"))

    assert (response.status_code, response.json()["code"]) == (409, "evidence_id_reused")
    assert LoadEvidence.objects.get().file.read() == create_jpeg(color="blue")


def test_another_site_can_use_the_same_id(vision_client, other_site):
    upload_evidence(vision_client)

    response = upload_evidence(create_key_client(other_site, "vision"))

    assert response.json()["status"] == "pending"


@pytest.mark.parametrize(
    ("fields", "invalid_field"),
    [
        ({"kind": "video"}, "file"),
        ({"content": b"not a JPEG"}, "file"),
        ({"content": b""}, "file"),
        ({"kind": "audio"}, "kind"),
        ({"eventId": ""}, "eventId"),
        ({"wmsShipmentId": "A"}, "eventId"),
        ({"evidenceId": "a\0b"}, "evidenceId"),
        ({"dock": " "}, "dock"),
        ({"capturedAt": "2999-01-01T00:00:00Z"}, "capturedAt"),
    ],
)
def test_invalid_upload_names_the_field_and_stores_nothing(vision_client, fields, invalid_field):
    response = upload_evidence(vision_client, **fields)

    assert (response.status_code, list(response.json()["fields"])) == (422, [invalid_field])
    assert list_stored_files() == []


def test_still_over_10_mb_gets_413(vision_client):
    response = upload_evidence(vision_client, create_jpeg().ljust(10 * MEGABYTE + 1))

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")
