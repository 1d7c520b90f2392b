from io import BytesIO

import pytest

from shipping.clips.playability import is_playable
from shipping.tasks import process_evidence
from tests.support.clients import create_key_client
from tests.support.clips import create_clip
from tests.support.evidence import DEFAULT_JPEG, upload_evidence
from tests.support.images import get_image_size


@pytest.fixture
def clip_id(vision_client):
    return upload_evidence(vision_client, create_clip(codec="libx265"), kind="video").json()["id"]


def test_still_is_served_as_received(vision_client, operator_client):
    still_id = upload_evidence(vision_client).json()["id"]

    response = operator_client.get(f"/evidence/{still_id}/media")

    assert (response["Content-Type"], response.getvalue()) == ("image/jpeg", DEFAULT_JPEG)


def test_range_of_two_bytes_gets_206_with_two_bytes(clip_id, operator_client):
    response = operator_client.get(f"/evidence/{clip_id}/media", headers={"Range": "bytes=0-1"})

    assert (response.status_code, len(response.getvalue())) == (206, 2)


@pytest.mark.parametrize("accept", ["video/mp4", "video/*", "video/webm,video/*;q=0.9", "invalid"])
def test_clip_is_served_for_any_accept_header(clip_id, operator_client, accept):
    response = operator_client.get(f"/evidence/{clip_id}/media", headers={"Accept": accept})

    assert (response.status_code, response["Content-Type"]) == (200, "video/mp4")


def test_h265_clip_is_served_as_its_playable_copy(clip_id, operator_client):
    process_evidence(clip_id)

    response = operator_client.get(f"/evidence/{clip_id}/media")

    assert is_playable(BytesIO(response.getvalue()))


def test_thumbnail_is_served_once_made(clip_id, operator_client):
    process_evidence(clip_id)

    response = operator_client.get(f"/evidence/{clip_id}/thumbnail")

    assert get_image_size(response.getvalue()) == (160, 120)


def test_thumbnail_not_yet_made_is_404(clip_id, operator_client):
    assert operator_client.get(f"/evidence/{clip_id}/thumbnail").status_code == 404


def test_media_needs_an_access_token(clip_id, client):
    assert client.get(f"/evidence/{clip_id}/media").status_code == 401


@pytest.mark.parametrize("resource", ["media", "thumbnail"])
def test_evidence_of_another_site_is_404(other_site, operator_client, resource):
    evidence_id = upload_evidence(create_key_client(other_site, "vision")).json()["id"]
    process_evidence(evidence_id)

    assert operator_client.get(f"/evidence/{evidence_id}/{resource}").status_code == 404
