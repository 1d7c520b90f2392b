import logging

import pytest

from tests.support.asgi import create_asgi_client

pytestmark = pytest.mark.django_db(transaction=True)


async def get_request_id(headers=None):
    response = await create_asgi_client().get("/health", headers=headers)
    return response.headers["X-Request-ID"]


async def test_each_request_gets_its_own_id():
    assert await get_request_id() != await get_request_id()


async def test_well_formed_id_of_the_client_is_kept():
    assert await get_request_id({"X-Request-ID": "wms-batch-17"}) == "wms-batch-17"


async def test_malformed_id_of_the_client_is_replaced():
    request_id = await get_request_id({"X-Request-ID": '"level": "ERROR"'})

    assert request_id.isalnum()


async def test_request_refused_before_django_is_logged(caplog):
    caplog.set_level(logging.INFO, "core.request_log")

    await create_asgi_client().post("/auth/login", content=bytes(2_000_000))

    [record] = caplog.records
    assert (record.method, record.path, record.status) == ("POST", "/auth/login", 413)
