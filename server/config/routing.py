from channels.routing import ProtocolTypeRouter, URLRouter
from starlette.types import ASGIApp

from config.body_limits import MAX_BODY_BYTES_BY_PATH_GLOB
from core.body_limits import BodyLimitMiddleware
from core.request_log import RequestLogMiddleware
from ingest.key_middleware import IntegrationKeyMiddleware
from realtime.routing import websocket_urlpatterns


def create_protocol_router(django_application: ASGIApp) -> ProtocolTypeRouter:
    # ASGI middleware, unlike Django middleware, runs before the request body is read.
    http_application = RequestLogMiddleware(
        BodyLimitMiddleware(
            IntegrationKeyMiddleware(django_application), MAX_BODY_BYTES_BY_PATH_GLOB
        )
    )
    return ProtocolTypeRouter(
        {"http": http_application, "websocket": URLRouter(websocket_urlpatterns)}
    )
