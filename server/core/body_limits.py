from fnmatch import fnmatchcase

from starlette.datastructures import Headers
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from core.asgi_errors import create_asgi_error_response
from core.uploads import MEGABYTE, PayloadTooLargeError

DEFAULT_MAX_BODY_BYTES = MEGABYTE


class BodyLimitMiddleware:
    """Answers 413 to an oversized body, which Django would write to disk before any view runs."""

    def __init__(self, application: ASGIApp, max_bytes_by_path_glob: dict[str, int]) -> None:
        self.application = application
        self.max_bytes_by_path_glob = max_bytes_by_path_glob

    def get_max_bytes(self, path: str) -> int:
        for path_glob, max_bytes in self.max_bytes_by_path_glob.items():
            if fnmatchcase(path, path_glob):
                return max_bytes
        return DEFAULT_MAX_BODY_BYTES

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        max_bytes = self.get_max_bytes(scope["path"])
        received_bytes = 0

        def check_body_size(size_bytes: int) -> None:
            if size_bytes > max_bytes:
                raise PayloadTooLargeError(
                    f"The request is larger than {max_bytes // MEGABYTE} MB."
                )

        # A chunked body has no Content-Length, so its bytes are counted as they arrive.
        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            message = await receive()
            received_bytes += len(message.get("body", b""))
            check_body_size(received_bytes)
            return message

        try:
            check_body_size(int(Headers(scope=scope).get("Content-Length", "0")))
            await self.application(scope, receive_within_limit, send)
        except PayloadTooLargeError as error:
            await create_asgi_error_response(error)(scope, receive, send)
