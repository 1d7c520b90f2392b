import asyncio
from pathlib import Path

import pytest
from asgiref.sync import async_to_sync
from channels.layers import get_channel_layer

from realtime.groups import get_site_group
from shipping.clips.playability import is_playable
from shipping.models import LoadEvidence
from shipping.tasks import enqueue_unprocessed_evidence, process_evidence
from tests.support.clips import create_clip
from tests.support.concurrency import run_concurrently
from tests.support.evidence import list_stored_files, upload_evidence
from tests.support.images import create_jpeg, get_image_size


@pytest.fixture
def upload_and_process(vision_client, django_capture_on_commit_callbacks):
    def get_processed_evidence(content, **fields):
        with django_capture_on_commit_callbacks(execute=True):
            upload_evidence(vision_client, content, **fields)
        return LoadEvidence.objects.get()

    return get_processed_evidence


def test_still_gets_a_thumbnail(upload_and_process):
    evidence = upload_and_process(create_jpeg(size=(1920, 1080)))

    assert get_image_size(evidence.thumbnail.read()) == (480, 270)


def test_clip_gets_a_thumbnail_and_a_duration(upload_and_process):
    evidence = upload_and_process(create_clip(duration_sec=1.5, size=(640, 360)), kind="video")

    assert (get_image_size(evidence.thumbnail.read()), evidence.duration_sec) == ((480, 270), 1.5)


def test_playable_clip_gets_no_copy(upload_and_process):
    assert not upload_and_process(create_clip(), kind="video").playable_file


@pytest.mark.parametrize("clip_options", [{"codec": "libx265"}, {"movflags": "-faststart"}])
def test_unplayable_clip_gets_a_copy_and_keeps_its_original(upload_and_process, clip_options):
    clip = create_clip(**clip_options)

    evidence = upload_and_process(clip, kind="video")

    assert is_playable(evidence.playable_file)
    assert evidence.file.read() == clip


def test_repeated_task_stores_no_second_file(upload_and_process):
    evidence = upload_and_process(create_jpeg())

    process_evidence(str(evidence.id))

    assert list_stored_files() == [evidence.file.path, evidence.thumbnail.path]


@pytest.mark.django_db(transaction=True)
def test_concurrent_tasks_store_one_thumbnail(vision_client):
    evidence_id = upload_evidence(vision_client, create_clip(), kind="video").json()["id"]
    LoadEvidence.objects.get().thumbnail.delete()
    LoadEvidence.objects.update(processed_at=None)

    run_concurrently(*[lambda: process_evidence(evidence_id)] * 3)

    assert list_stored_files("*.jpg") == [LoadEvidence.objects.get().thumbnail.path]


def test_periodic_task_makes_up_a_lost_task(vision_client):
    upload_evidence(vision_client)
    assert not LoadEvidence.objects.get().thumbnail

    enqueue_unprocessed_evidence()

    assert LoadEvidence.objects.get().thumbnail


def test_corrupt_clip_is_not_retried(vision_client):
    evidence_id = upload_evidence(vision_client, create_clip(), kind="video").json()["id"]
    Path(LoadEvidence.objects.get().file.path).write_bytes(b"corrupt" * 100)

    process_evidence(evidence_id)

    assert LoadEvidence.objects.get().processed_at is not None


def test_storage_failure_leaves_the_evidence_for_a_retry(vision_client):
    evidence_id = upload_evidence(vision_client).json()["id"]
    Path(LoadEvidence.objects.get().file.path).unlink()

    with pytest.raises(FileNotFoundError):
        process_evidence(evidence_id)

    assert LoadEvidence.objects.get().processed_at is None


def test_processing_publishes_the_shipment_and_the_asset(
    feed, vision_client, django_capture_on_commit_callbacks
):
    shipment = feed.post_shipment("A", assets=["A1"])
    event = feed.post_event("A1", "loaded", 5)
    evidence_id = upload_evidence(vision_client, eventId=event.external_id).json()["id"]
    channel_layer = get_channel_layer()
    channel = async_to_sync(channel_layer.new_channel)()
    async_to_sync(channel_layer.group_add)(get_site_group(feed.site.id), channel)

    with django_capture_on_commit_callbacks(execute=True):
        process_evidence(evidence_id)

    message = async_to_sync(asyncio.wait_for)(channel_layer.receive(channel), timeout=10)
    assert message["payload"]["shipmentIds"] == [str(shipment.id)]
    assert message["payload"]["assetIds"] == [str(event.asset_id)]
