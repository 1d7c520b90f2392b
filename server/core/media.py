"""Serves stored files, with the range and conditional requests of RFC 9110."""

import hashlib
import re
from collections.abc import Iterator

from django.db.models.fields.files import FieldFile
from django.http import HttpResponseBase, JsonResponse
from django.utils.cache import get_conditional_response
from rest_framework.request import Request

from core.storage.base import get_media_storage
from core.streaming import ChunkedResponse

RANGE_PATTERN = re.compile(
    r"bytes=(?:(?P<first>[0-9]{1,20})-(?P<last>[0-9]{1,20})?|-(?P<suffix_length>[0-9]{1,20}))"
)


def read_chunks(field_file: FieldFile, byte_range: range | None = None) -> Iterator[bytes]:
    """Yields byte_range of the stored file, by default all of it, in constant memory."""
    byte_range = byte_range or range(field_file.size)
    yield from get_media_storage().read_range(str(field_file.name), byte_range)


def parse_range_header(header: str, file_size: int) -> range | None:
    """Returns the requested byte offsets, which are empty if the file has none of them.

    Returns None for a header to be ignored: a malformed one, or one with several ranges.
    """
    match = RANGE_PATTERN.fullmatch(header)
    if match is None:
        return None
    if match["suffix_length"]:
        return range(max(file_size - int(match["suffix_length"]), 0), file_size)
    if not match["last"]:
        return range(int(match["first"]), file_size)
    first, last = int(match["first"]), int(match["last"])
    return range(first, min(last + 1, file_size)) if first <= last else None


def create_content_response(
    request: Request, field_file: FieldFile, content_type: str, range_header: str
) -> HttpResponseBase:
    file_size = field_file.size
    byte_range = parse_range_header(range_header, file_size)
    if byte_range is not None and not byte_range:
        return JsonResponse(
            {"code": "range_not_satisfiable", "message": f"The file has {file_size} bytes."},
            status=416,
            headers={"Content-Range": f"bytes */{file_size}"},
        )

    chunks = () if request.method == "HEAD" else read_chunks(field_file, byte_range)
    response = ChunkedResponse(chunks, content_type=content_type)
    response["Content-Length"] = len(byte_range) if byte_range else file_size
    if byte_range:
        response.status_code = 206
        response["Content-Range"] = f"bytes {byte_range[0]}-{byte_range[-1]}/{file_size}"
    return response


def create_media_response(
    request: Request, field_file: FieldFile, content_type: str
) -> HttpResponseBase:
    # A stored file never changes, so its name identifies its content.
    etag = f'"{hashlib.sha256(str(field_file.name).encode()).hexdigest()[:32]}"'
    is_range_current = request.headers.get("If-Range", etag) == etag
    range_header = request.headers.get("Range", "") if is_range_current else ""

    response = get_conditional_response(request, etag=etag) or create_content_response(
        request, field_file, content_type, range_header
    )
    response["Accept-Ranges"] = "bytes"
    response["ETag"] = etag
    return response
