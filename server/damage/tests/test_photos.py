import hashlib
import struct
from io import BytesIO

import pytest
from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image

from damage.models import DamagePhoto
from damage.tasks import create_photo_thumbnail, enqueue_missing_thumbnails
from damage.tests.report_requests import create_ids, post_photo, post_report
from tests.support.images import create_jpeg, create_jpeg_upload, get_image_size, is_upright

TWO_MEGABYTES = 2 * 1024 * 1024


@pytest.fixture
def draft(operator_client, body):
    post_report(operator_client, body)
    return body


def create_png():
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "PNG")
    return output.getvalue()


def create_jpeg_with_declared_edge(edge_px):
    jpeg = bytearray(create_jpeg())
    frame_header_offset = jpeg.index(b"\xff\xc0")
    struct.pack_into(">HH", jpeg, frame_header_offset + 5, edge_px, edge_px)
    return bytes(jpeg)


def post_first_photo(client, draft, content):
    return post_photo(client, draft, 0, SimpleUploadedFile("photo.jpg", content, "image/jpeg"))


def test_report_stays_draft_until_last_photo_arrives(operator_client, draft):
    statuses = [post_photo(operator_client, draft, index).json()["status"] for index in (0, 1)]

    assert statuses == ["draft", "submitted"]


def test_photos_keep_declared_order(operator_client, draft):
    post_photo(operator_client, draft, 1)

    report = post_photo(operator_client, draft, 0).json()

    assert [photo["id"] for photo in report["photos"]] == draft["photoIds"]


def test_same_bytes_as_both_photos_complete_report(report):
    first_photo, second_photo = report["photos"]

    assert first_photo["sha256"] == second_photo["sha256"]
    assert report["status"] == "submitted"


def test_repeated_photo_id_keeps_first_file(operator_client, draft):
    first_report = post_first_photo(operator_client, draft, create_jpeg(color="blue")).json()

    response = post_first_photo(operator_client, draft, create_jpeg(color="green"))

    assert response.json() == first_report


def test_photo_is_served_as_received_with_its_hash(operator_client, draft):
    content = create_jpeg()

    report = post_first_photo(operator_client, draft, content).json()

    assert operator_client.get(report["photoUrls"][0]).getvalue() == content
    assert report["photos"][0]["sha256"] == hashlib.sha256(content).hexdigest()


def test_photo_answers_range_request(operator_client, report):
    response = operator_client.get(report["photoUrls"][0], headers={"Range": "bytes=0-1"})

    assert (response.status_code, response.getvalue()) == (206, b"\xff\xd8")


def test_photo_of_exactly_2_mb_is_accepted(operator_client, draft):
    response = post_first_photo(operator_client, draft, create_jpeg().ljust(TWO_MEGABYTES))

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("content", "expected_status", "expected_message"),
    [
        pytest.param(b"", 422, "empty", id="empty"),
        pytest.param(create_png(), 422, "not a complete JPEG", id="png"),
        pytest.param(create_jpeg((640, 480))[:2000], 422, "not a complete JPEG", id="truncated"),
        pytest.param(create_jpeg_with_declared_edge(8000), 422, "megapixels", id="64-megapixels"),
        pytest.param(create_jpeg_with_declared_edge(60000), 422, "megapixels", id="gigapixels"),
        pytest.param(create_jpeg().ljust(TWO_MEGABYTES + 1), 413, "2 MB", id="oversized"),
    ],
)
def test_invalid_file_is_refused_and_not_stored(
    operator_client, settings, draft, content, expected_status, expected_message
):
    response = post_first_photo(operator_client, draft, content)

    assert response.status_code == expected_status
    assert expected_message in response.json()["message"]
    assert not DamagePhoto.objects.exists()
    assert list(settings.MEDIA_ROOT.rglob("*")) == []


def test_undeclared_photo_id_is_refused(operator_client, draft):
    response = post_photo(operator_client, {**draft, "photoIds": create_ids(1)}, 0)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["photoId"])


def test_other_user_cannot_add_photo_to_draft(supervisor_client, draft):
    assert post_photo(supervisor_client, draft, 0).status_code == 404


def test_other_user_cannot_add_photo_to_submitted_report(supervisor_client, body, report):
    assert post_photo(supervisor_client, body, 0).status_code == 403


def test_photo_of_draft_is_hidden_from_other_users(operator_client, supervisor_client, draft):
    report = post_photo(operator_client, draft, 0).json()

    assert supervisor_client.get(report["photoUrls"][0]).status_code == 404
    assert supervisor_client.get(report["thumbUrls"][0]).status_code == 404


@pytest.mark.parametrize("orientation", range(1, 9))
def test_thumbnail_is_upright(
    operator_client, django_capture_on_commit_callbacks, draft, orientation
):
    file = create_jpeg_upload(size=(1200, 1600), orientation=orientation)
    with django_capture_on_commit_callbacks(execute=True):
        report = post_photo(operator_client, draft, 0, file).json()

    thumbnail = operator_client.get(report["thumbUrls"][0]).getvalue()

    assert get_image_size(thumbnail) == (360, 480)
    assert is_upright(thumbnail)


def test_thumbnail_route_serves_photo_until_thumbnail_exists(operator_client, report):
    assert operator_client.get(report["thumbUrls"][0]).getvalue() == create_jpeg()


def test_periodic_task_creates_missed_thumbnails(report):
    enqueue_missing_thumbnails()

    assert DamagePhoto.objects.exclude(thumbnail="").count() == 2


def test_repeated_thumbnail_task_writes_one_file(settings, report):
    photo_id = DamagePhoto.objects.first().id

    create_photo_thumbnail(photo_id)
    create_photo_thumbnail(photo_id)

    assert len(list(settings.MEDIA_ROOT.rglob("*thumbnail*"))) == 1
