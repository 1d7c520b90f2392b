"""The camera program reads real RTSP and posts to the real server."""

import pytest

from dock_camera.tests.support.installation import Installation
from dock_camera.tests.support.rtsp import build_stream_url
from dock_camera.tests.support.videos import create_video, read_clip_codes, read_still_codes
from shipping.models import AssetEvent, LoadEvidence
from tests.support.processes import wait_until

pytestmark = [pytest.mark.services, pytest.mark.django_db(transaction=True)]

PALLETS = ["PAL-0001", "PAL-0002", "PAL-0003"]


@pytest.fixture(scope="module")
def three_pallet_video(tmp_path_factory):
    return create_video(tmp_path_factory.mktemp("three"), scenarios=("load", "stacked"))


@pytest.fixture
def dock(site, tmp_path, three_pallet_video):
    return Installation(site, tmp_path, three_pallet_video)


@pytest.fixture(autouse=True)
def shipment(feed):
    return feed.post_shipment("SH-1", assets=PALLETS, status="loading", dock="D3")


def load_pallets(dock, camera):
    camera.play_video()
    dock.wait_for_log("loaded", count=len(PALLETS))
    dock.wait_for_empty_spool()


def assert_each_pallet_is_recorded_once():
    events = AssetEvent.objects.values_list("asset__wms_id", "type")
    assert sorted(events) == [(pallet, "loaded") for pallet in PALLETS]
    evidence = LoadEvidence.objects.values_list("asset__wms_id", "kind")
    assert sorted(evidence) == [(pallet, kind) for pallet in PALLETS for kind in ("image", "video")]


def download_evidence(client, shipment):
    """Returns the files that the app would get, by pallet and kind."""
    items = client.get(f"/shipments/{shipment.id}/evidence").json()["results"]
    return {
        (item["assetWmsId"], item["kind"]): client.get(item["mediaUrl"]).getvalue()
        for item in items
    }


def has_offline_warning(client, shipment):
    warnings = client.get(f"/shipments/{shipment.id}/load-check").json()["warnings"]
    return "camera_offline" in [warning["type"] for warning in warnings]


def test_shipment_becomes_loaded_with_a_clip_and_a_still_of_each_pallet(
    dock, shipment, supervisor_client
):
    with dock.run_server(), dock.run_camera() as camera, dock.run_program():
        dock.wait_for_log("Video started")
        load_pallets(dock, camera)

    assert supervisor_client.get(f"/shipments/{shipment.id}").json()["status"] == "loaded"
    files = download_evidence(supervisor_client, shipment)
    for pallet in PALLETS:
        assert pallet in read_still_codes(files[pallet, "image"])
        assert pallet in read_clip_codes(files[pallet, "video"])


def test_h265_camera_gives_a_clip_of_the_pallet(site, tmp_path, shipment, supervisor_client):
    dock = Installation(site, tmp_path, create_video(tmp_path, codec="libx265"))

    with dock.run_server(), dock.run_camera() as camera, dock.run_program():
        dock.wait_for_log("Video started: hevc")
        camera.play_video()
        dock.wait_for_log("loaded")
        dock.wait_for_empty_spool()

    clip = download_evidence(supervisor_client, shipment)["PAL-0001", "video"]
    assert "PAL-0001" in read_clip_codes(clip)


def test_nothing_is_lost_when_the_server_stops_midway(dock):
    with dock.run_camera() as camera, dock.run_server() as server, dock.run_program():
        dock.wait_for_log("Video started")
        camera.play_video()
        wait_until(AssetEvent.objects.exists)
        server.kill()
        dock.wait_for_log("upload failed")
        dock.wait_for_log("loaded", count=len(PALLETS))

        with dock.run_server():
            dock.wait_for_empty_spool()

    assert_each_pallet_is_recorded_once()


def test_nothing_is_lost_when_the_program_is_killed_during_an_outage(dock):
    with dock.run_camera() as camera, dock.run_program() as program:
        dock.wait_for_log("Video started")
        camera.play_video()
        dock.wait_for_log("loaded", count=len(PALLETS))
        program.kill()

    with dock.run_server(), dock.run_program():
        dock.wait_for_empty_spool()

    assert_each_pallet_is_recorded_once()


def test_stream_recovers_after_the_camera_restarts(dock):
    with dock.run_server(), dock.run_program():
        with dock.run_camera():
            dock.wait_for_log("Video started")
        dock.wait_for_log("Reconnecting")

        with dock.run_camera() as camera:
            dock.wait_for_log("Video started", count=2)
            load_pallets(dock, camera)

    assert_each_pallet_is_recorded_once()


def test_stream_recovers_after_the_camera_stalls(dock):
    with dock.run_server(), dock.run_camera() as camera, dock.run_program(stream_timeout_sec=4):
        dock.wait_for_log("Video started")
        camera.is_stalled = True
        dock.wait_for_log("sent no video for 4 s")

        camera.is_stalled = False
        dock.wait_for_log("Video started", count=2)
        load_pallets(dock, camera)

    assert_each_pallet_is_recorded_once()


def test_supervisor_is_warned_within_90_seconds_after_the_camera_stops(
    dock, shipment, supervisor_client
):
    with dock.run_server(), dock.run_program(stream_timeout_sec=4):
        with dock.run_camera():
            dock.wait_for_log("Video started")
            wait_until(lambda: not has_offline_warning(supervisor_client, shipment))

        assert wait_until(lambda: has_offline_warning(supervisor_client, shipment), timeout_sec=90)


def test_log_of_a_refused_password_holds_no_secret(dock):
    stream_url = build_stream_url(dock.camera_port, password="mistyped-secret")

    with dock.run_camera(), dock.run_program(stream_url=stream_url):
        dock.wait_for_log("401 Unauthorized")

    log = dock.log_path.read_text()
    assert "mistyped-secret" not in log
    assert dock.integration_key not in log
