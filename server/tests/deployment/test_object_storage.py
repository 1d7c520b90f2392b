"""One server process receives a clip, and the other serves it from the S3 bucket."""

import random
from concurrent.futures import ThreadPoolExecutor
from io import BytesIO

import pytest

from core.uploads import MEGABYTE
from shipping.clips.playability import is_playable
from tests.support.clips import create_clip
from tests.support.evidence import EVIDENCE_FIELDS
from tests.support.processes import wait_until

pytestmark = pytest.mark.services


@pytest.fixture(scope="module")
def upload_clip(deployment, warehouse):
    def post_clip(evidence_id, clip, server_name="server"):
        fields = EVIDENCE_FIELDS | {"evidenceId": evidence_id, "kind": "video"}
        with deployment.create_client(warehouse.vision_key, server_name) as client:
            return client.post("/ingest/evidence", data=fields, files={"file": clip}).json()

    return post_clip


@pytest.fixture(scope="module")
def large_clip():
    """A clip that boto3 uploads in three parts. Players skip the box of random bytes."""
    padding = random.Random(0).randbytes(20 * MEGABYTE)
    return create_clip() + (len(padding) + 8).to_bytes(4) + b"free" + padding


@pytest.fixture(scope="module")
def media_path(upload_clip, large_clip):
    return f"/evidence/{upload_clip('large', large_clip)['id']}/media"


@pytest.fixture
def other_server(deployment, warehouse):
    with deployment.create_client(warehouse.access_token, "server-2") as client:
        yield client


def count_stored_clips(deployment):
    return sum(item.key.endswith(".mp4") for item in deployment.get_bucket().objects.all())


def test_whole_clip_is_served(other_server, media_path, large_clip):
    assert other_server.get(media_path).content == large_clip


@pytest.mark.parametrize(
    ("range_header", "expected_slice"),
    [
        ("bytes=0-1", slice(0, 2)),
        ("bytes=8000000-8999999", slice(8_000_000, 9_000_000)),
        ("bytes=20000000-", slice(20_000_000, None)),
        ("bytes=-100", slice(-100, None)),
    ],
)
def test_range_is_served(other_server, media_path, large_clip, range_header, expected_slice):
    response = other_server.get(media_path, headers={"Range": range_header})

    assert (response.status_code, response.content) == (206, large_clip[expected_slice])


def test_range_past_the_end_gets_416(other_server, media_path):
    assert other_server.get(media_path, headers={"Range": "bytes=99999999-"}).status_code == 416


def test_head_request_gets_the_length(other_server, media_path, large_clip):
    assert other_server.head(media_path).headers["Content-Length"] == str(len(large_clip))


def test_stalled_downloads_do_not_exhaust_the_database_pool(other_server, media_path):
    request = other_server.build_request("GET", media_path)
    unread_responses = [other_server.send(request, stream=True) for _ in range(15)]

    assert [response.status_code for response in unread_responses] == [200] * 15


def test_upload_to_both_servers_at_once_stores_one_object(deployment, upload_clip, large_clip):
    earlier_clip_count = count_stored_clips(deployment)

    with ThreadPoolExecutor() as executor:
        results = executor.map(
            lambda name: upload_clip("concurrent", large_clip, name), ["server", "server-2"]
        )

    assert sorted(result["status"] for result in results) == ["duplicate", "pending"]
    assert count_stored_clips(deployment) == earlier_clip_count + 1


def test_worker_stores_a_playable_copy_in_the_bucket(other_server, upload_clip):
    evidence_path = f"/evidence/{upload_clip('h265', create_clip(codec='libx265'))['id']}"

    wait_until(lambda: other_server.get(f"{evidence_path}/thumbnail").is_success)

    assert is_playable(BytesIO(other_server.get(f"{evidence_path}/media").content))
