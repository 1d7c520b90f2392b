from collections.abc import AsyncIterator

from asgiref.sync import sync_to_async
from django.db import connections
from django.http import StreamingHttpResponse


class ChunkedResponse(StreamingHttpResponse):
    """Streams a synchronous iterator of bytes in constant memory.

    Under ASGI, StreamingHttpResponse reads such an iterator into a list before it sends a byte.
    """

    async def __aiter__(self) -> AsyncIterator[bytes]:
        # A slow download must not hold one of the pool's database connections.
        await sync_to_async(connections.close_all)()

        chunks = iter(self)
        read_next_chunk = sync_to_async(lambda: next(chunks, None))
        while (chunk := await read_next_chunk()) is not None:
            yield chunk
