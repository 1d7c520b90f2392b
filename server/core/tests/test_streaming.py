import pytest
from asgiref.sync import async_to_sync
from django.db import connection

from core.streaming import ChunkedResponse


@async_to_sync
async def read_first_chunk(response):
    return await anext(aiter(response))


@async_to_sync
async def read_body(response):
    return b"".join([chunk async for chunk in response])


def test_first_chunk_is_sent_before_the_second_is_read():
    chunks = iter([b"first", b"second"])

    assert read_first_chunk(ChunkedResponse(chunks)) == b"first"
    assert list(chunks) == [b"second"]


def test_empty_chunk_does_not_end_the_body():
    assert read_body(ChunkedResponse([b"a", b"", b"b"])) == b"ab"


@pytest.mark.django_db(transaction=True)
def test_database_connection_is_released_before_the_first_chunk():
    connection.ensure_connection()

    read_first_chunk(ChunkedResponse([b"first", b"second"]))

    assert connection.connection is None
