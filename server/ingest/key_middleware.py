from channels.db import database_sync_to_async
from rest_framework.exceptions import APIException, AuthenticationFailed
from starlette.datastructures import Headers
from starlette.types import ASGIApp, Receive, Scope, Send

from accounts.authentication import authenticate_integration_key, parse_bearer_token
from core.asgi_errors import create_asgi_error_response
from core.body_limits import DEFAULT_MAX_BODY_BYTES
from core.outages import OUTAGE_ERRORS, ServiceUnavailableError


def may_have_large_body(headers: Headers) -> bool:
    is_chunked = "Transfer-Encoding" in headers
    return is_chunked or int(headers.get("Content-Length", "0")) > DEFAULT_MAX_BODY_BYTES


def find_key_error(headers: Headers) -> APIException | None:
    try:
        authenticate_integration_key(parse_bearer_token(headers.get("Authorization", "")))
    except AuthenticationFailed as error:
        return error
    except OUTAGE_ERRORS:
        return ServiceUnavailableError()
    return None


class IntegrationKeyMiddleware:
    """Checks the key of a large ingest request before Django writes its body to disk."""

    def __init__(self, application: ASGIApp) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        headers = Headers(scope=scope)
        if scope["path"].startswith("/ingest/") and may_have_large_body(headers):
            error = await database_sync_to_async(find_key_error, thread_sensitive=False)(headers)
            if error:
                await create_asgi_error_response(error)(scope, receive, send)
                return
        await self.application(scope, receive, send)
