import httpx

from config.asgi import application


def create_asgi_client():
    """Returns a client that, unlike Django's, passes through the ASGI middleware."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(application), base_url="http://server")
