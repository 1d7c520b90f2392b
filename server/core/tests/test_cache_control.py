import pytest

from tests.support.asgi import create_asgi_client


@pytest.mark.django_db(transaction=True)
@pytest.mark.parametrize("path", ["/shipments", "/set-password"])
async def test_no_cache_may_store_a_response(path):
    response = await create_asgi_client().get(path)

    assert response.headers["Cache-Control"] == "private, no-store"
