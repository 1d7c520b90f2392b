from typing import Any, cast

from channels.routing import ProtocolTypeRouter, URLRouter
from django.core.handlers.asgi import ASGIHandler
from starlette.types import ASGIApp

from config.body_limits import MAX_BODY_BYTES_BY_PATH_GLOB
from core.body_limits import BodyLimitMiddleware
from core.cache_control import NoStoreMiddleware
from core.request_log import RequestLogMiddleware
from ingest.key_middleware import IntegrationKeyMiddleware
from realtime.routing import websocket_urlpatterns


def create_protocol_router(django_application: ASGIHandler) -> ProtocolTypeRouter:
    # ASGI middleware, unlike Django middleware, runs before the request body is read.
    http_application: ASGIApp = IntegrationKeyMiddleware(cast(ASGIApp, django_application))
    http_application = BodyLimitMiddleware(http_application, MAX_BODY_BYTES_BY_PATH_GLOB)
    http_application = RequestLogMiddleware(NoStoreMiddleware(http_application))
    return ProtocolTypeRouter(
        {"http": http_application, "websocket": URLRouter(cast(Any, websocket_urlpatterns))}
    )
