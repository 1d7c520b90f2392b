import random

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.db.models import FileField
from django.db.models.fields.files import FieldFile

from core.media import create_media_response, read_chunks
from core.storage.base import CHUNK_SIZE_BYTES

CONTENT = random.Random(0).randbytes(600_000)


def store_file(content):
    return FieldFile(None, FileField(), default_storage.save("clip.mp4", ContentFile(content)))


@pytest.fixture
def request_media(rf):
    field_file = store_file(CONTENT)

    def send_request(headers=None, method="GET"):
        request = rf.generic(method, "/", headers=headers)
        return create_media_response(request, field_file, "video/mp4")

    return send_request


def test_request_without_a_range_gets_the_whole_file(request_media):
    response = request_media()

    assert (response.status_code, response.getvalue()) == (200, CONTENT)
    assert response["Content-Length"] == "600000"
    assert response["Content-Type"] == "video/mp4"
    assert response["Accept-Ranges"] == "bytes"


@pytest.mark.parametrize(
    ("range_header", "first", "last"),
    [
        ("bytes=0-0", 0, 0),
        ("bytes=0-1", 0, 1),
        ("bytes=0-", 0, 599_999),
        ("bytes=100-550000", 100, 550_000),
        ("bytes=599999-", 599_999, 599_999),
        ("bytes=599990-9223372036854775807", 599_990, 599_999),
        ("bytes=-10", 599_990, 599_999),
        ("bytes=-700000", 0, 599_999),
    ],
)
def test_range_request_gets_those_bytes(request_media, range_header, first, last):
    response = request_media({"Range": range_header})

    assert (response.status_code, response.getvalue()) == (206, CONTENT[first : last + 1])
    assert response["Content-Range"] == f"bytes {first}-{last}/600000"
    assert response["Content-Length"] == str(last - first + 1)


@pytest.mark.parametrize(
    "range_header", ["bytes=600000-", "bytes=600000-600001", "bytes=-0", f"bytes={'9' * 20}-"]
)
def test_range_outside_the_file_gets_416(request_media, range_header):
    response = request_media({"Range": range_header})

    assert (response.status_code, response["Content-Range"]) == (416, "bytes */600000")


@pytest.mark.parametrize(
    "range_header", ["bytes=5-1", "bytes=-", "bytes=a-b", "items=0-1", "bytes=0-1,5-6", "bytes=²-"]
)
def test_unsupported_range_header_is_ignored(request_media, range_header):
    response = request_media({"Range": range_header})

    assert (response.status_code, response.getvalue()) == (200, CONTENT)


def test_head_request_gets_the_length_and_no_body(request_media):
    response = request_media(method="HEAD")

    assert (response["Content-Length"], response.getvalue()) == ("600000", b"")


def test_if_range_with_the_current_etag_gets_the_range(request_media):
    response = request_media({"Range": "bytes=0-1", "If-Range": request_media()["ETag"]})

    assert response.status_code == 206


def test_if_range_with_the_etag_of_another_file_gets_the_whole_file(request_media, rf):
    other_etag = create_media_response(rf.get("/"), store_file(b"other"), "video/mp4")["ETag"]

    response = request_media({"Range": "bytes=0-1", "If-Range": other_etag})

    assert (response.status_code, response.getvalue()) == (200, CONTENT)


def test_revalidation_of_a_cached_copy_gets_304(request_media):
    response = request_media({"If-None-Match": request_media()["ETag"]})

    assert response.status_code == 304


def test_file_is_read_in_bounded_chunks():
    chunks = list(read_chunks(store_file(CONTENT)))

    assert b"".join(chunks) == CONTENT
    assert max(map(len, chunks)) == CHUNK_SIZE_BYTES
