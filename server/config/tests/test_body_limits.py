import uuid

import pytest

from core.uploads import MEGABYTE
from tests.support.asgi import create_asgi_client
from tests.support.clients import create_key_secret

pytestmark = pytest.mark.django_db(transaction=True)

ROUTE_LIMITS_MB = [
    ("/auth/login", 1),
    ("/no-such-route", 1),
    (f"/damage-reports/{uuid.UUID(int=0)}/photos", 2),
    ("/ingest/events", 10),
    ("/ingest/files", 20),
    ("/ingest/evidence", 200),
]


class CountingBody:
    """A request body that records how much of it the server has read."""

    def __init__(self, size_mb):
        self.size_mb = size_mb
        self.length_header = {"Content-Length": str(size_mb * MEGABYTE)}
        self.read_mb = 0

    async def __aiter__(self):
        while self.read_mb < self.size_mb:
            self.read_mb += 1
            yield bytes(MEGABYTE)


@pytest.fixture
def key_header(site):
    return {"Authorization": f"Bearer {create_key_secret(site, 'wms')}"}


def post_body(path, body, headers):
    return create_asgi_client().post(path, content=body, headers=headers)


@pytest.mark.parametrize(("path", "limit_mb"), ROUTE_LIMITS_MB)
async def test_declared_oversized_body_is_refused_unread(key_header, path, limit_mb):
    body = CountingBody(limit_mb + 1)

    response = await post_body(path, body, key_header | body.length_header)

    assert (response.status_code, body.read_mb) == (413, 0)
    assert response.json() == {
        "code": "payload_too_large",
        "message": f"The request is larger than {limit_mb} MB.",
    }


@pytest.mark.parametrize(("path", "limit_mb"), ROUTE_LIMITS_MB)
async def test_chunked_body_is_refused_once_it_passes_the_limit(key_header, path, limit_mb):
    body = CountingBody(limit_mb + 50)

    response = await post_body(path, body, key_header)

    assert (response.status_code, body.read_mb) == (413, limit_mb + 1)


async def test_batch_of_exactly_10_mb_is_accepted(key_header):
    body = b'{"assets": [{"wmsId": "LPN1"}]}'.ljust(10 * MEGABYTE)
    headers = key_header | {"Content-Type": "application/json"}

    response = await post_body("/ingest/assets", body, headers)

    assert response.json()["results"][0]["status"] == "accepted"


@pytest.mark.parametrize("headers", [{}, {"Authorization": "Bearer unknown"}])
async def test_large_body_without_a_valid_key_is_refused_unread(headers):
    body = CountingBody(50)

    response = await post_body("/ingest/evidence", body, headers | body.length_header)

    assert (response.status_code, body.read_mb) == (401, 0)
    assert response.json()["code"] == "authentication_failed"


async def test_chunked_body_without_a_key_is_refused_unread():
    body = CountingBody(50)

    response = await post_body("/ingest/evidence", body, headers={})

    assert (response.status_code, body.read_mb) == (401, 0)
