"""Gives each request an id, and logs one line for it."""

import logging
import re
import time
import uuid
from contextvars import ContextVar

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

REQUEST_ID_PATTERN = re.compile(r"[A-Za-z0-9_-]{8,64}")

current_request_id: ContextVar[str | None] = ContextVar("current_request_id", default=None)


class RequestIdFilter(logging.Filter):
    def filter(self, record: logging.LogRecord) -> bool:
        record.request_id = current_request_id.get()
        return True


def choose_request_id(scope: Scope) -> str:
    """Returns the X-Request-ID that the client or proxy sent, if well-formed, or a new id."""
    request_id = Headers(scope=scope).get("X-Request-ID", "")
    return request_id if REQUEST_ID_PATTERN.fullmatch(request_id) else uuid.uuid4().hex


class RequestLogMiddleware:
    def __init__(self, application: ASGIApp) -> None:
        self.application = application

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()
        request_id = choose_request_id(scope)
        context_token = current_request_id.set(request_id)
        # Stays None if the client disconnects before the response starts.
        status = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status
            if message["type"] == "http.response.start":
                status = message["status"]
                message["headers"] = [*message["headers"], (b"x-request-id", request_id.encode())]
            await send(message)

        try:
            await self.application(scope, receive, send_with_request_id)
        finally:
            # The query string is omitted: that of an invitation link holds its one-time code.
            fields = {
                "method": scope["method"],
                "path": scope["path"],
                "status": status,
                "duration_ms": round((time.perf_counter() - start_time) * 1000, 1),
            }
            logger.info("Request finished", extra=fields)
            current_request_id.reset(context_token)
