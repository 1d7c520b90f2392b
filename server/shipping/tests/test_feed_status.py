from datetime import datetime, timedelta

import pytest
from django.utils import timezone

from shipping.models import FeedStatus

pytestmark = pytest.mark.usefixtures("two_trucks")


def post_heartbeat(client, is_streaming=True):
    return client.post("/ingest/heartbeats", {"dock": "d1", "isStreaming": is_streaming})


def get_warning_types(load_check):
    return [warning["type"] for warning in load_check["warnings"]]


def test_heartbeat_answers_with_the_server_time(vision_client):
    sent_at = timezone.now()

    server_time = datetime.fromisoformat(post_heartbeat(vision_client).json()["serverTime"])

    assert sent_at <= server_time <= timezone.now()


def test_streaming_camera_gives_no_warning(vision_client, get_check):
    post_heartbeat(vision_client)

    assert get_warning_types(get_check("A")) == []


def test_camera_silent_for_60_seconds_is_a_warning(vision_client, get_check):
    post_heartbeat(vision_client)
    FeedStatus.objects.update(last_seen_at=timezone.now() - timedelta(seconds=60))

    assert get_warning_types(get_check("A")) == ["camera_offline"]


def test_camera_without_a_stream_is_a_warning_only_at_its_dock(vision_client, get_check):
    post_heartbeat(vision_client, is_streaming=False)

    assert get_warning_types(get_check("A")) == ["camera_offline"]
    assert get_warning_types(get_check("B")) == []


def test_feed_status_lists_the_wms_and_each_camera(wms_client, vision_client, operator_client):
    wms_client.post("/ingest/shipments", {"shipments": []})
    post_heartbeat(vision_client)

    rows = operator_client.get("/feed-status").json()["results"]

    assert [(row["source"], row["dock"], row["isOnline"]) for row in rows] == [
        ("wms", None, None),
        ("vision", "d1", True),
    ]
