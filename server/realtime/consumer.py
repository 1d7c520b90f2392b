"""The /realtime WebSocket. docs/realtime.md describes its protocol."""

import asyncio
import logging
import time
from contextlib import suppress
from typing import Any
from uuid import UUID

import orjson
from channels.consumer import get_handler_name
from channels.db import database_sync_to_async
from channels.generic.websocket import AsyncWebsocketConsumer
from channels.layers import channel_layers
from django.db import DatabaseError
from redis import RedisError

from realtime.access import SocketAccess, get_socket_access
from realtime.close_codes import CloseCode
from realtime.groups import get_site_group, get_user_group
from realtime.sequences import SequenceTracker, get_last_sequence_numbers

logger = logging.getLogger(__name__)


class RealtimeConsumer(AsyncWebsocketConsumer):
    # Both are set once is_subscribed is true.
    encoded_token: str
    access: SocketAccess

    def __init__(
        self,
        authentication_timeout_sec: float = 10,
        verification_interval_sec: float = 8,
        delivery_timeout_sec: float = 2,
    ) -> None:
        super().__init__()
        self.authentication_timeout_sec = authentication_timeout_sec
        self.verification_interval_sec = verification_interval_sec
        self.delivery_timeout_sec = delivery_timeout_sec
        self.is_closed = False
        self.is_subscribed = False
        self.joined_groups: list[str] = []
        self.trackers_by_site_id: dict[UUID, SequenceTracker] = {}
        self.tasks: list[asyncio.Task[None]] = []

    async def __call__(self, scope: Any, receive: Any, send: Any) -> None:
        try:
            # channels_redis leaks a queue for each channel that it fails to subscribe.
            # During an outage, this send fails before the base method creates one.
            await channel_layers[self.channel_layer_alias].group_send("probe", {})
            await super().__call__(scope, receive, send)
        except RedisError as error:
            logger.warning("Closing a socket because the channel layer failed: %s", error)
            if not self.is_closed:
                await send({"type": "websocket.close", "code": CloseCode.UNAVAILABLE.value})
        finally:
            # Channels skips disconnect() after an exception, so the cleanup is here.
            for task in self.tasks:
                task.cancel()
            for group in self.joined_groups:
                with suppress(RedisError):
                    await self.channel_layer.group_discard(group, self.channel_name)

    async def dispatch(self, message: dict[str, Any]) -> None:
        # The base method switches to a thread to close database connections, once for each socket
        # in a broadcast. database_sync_to_async closes them already.
        await getattr(self, get_handler_name(message))(message)

    async def connect(self) -> None:
        await self.accept()
        self.tasks.append(asyncio.create_task(self.enforce_authentication_timeout()))

    async def receive(self, text_data: str | None = None, bytes_data: bytes | None = None) -> None:
        try:
            content = orjson.loads(text_data or "")
        except orjson.JSONDecodeError:
            content = None

        match content:
            case {"accessToken": str(encoded_token)} if not self.is_subscribed:
                await self.start_subscription(encoded_token)
            case {"type": "ping"} if self.is_subscribed:
                # The pong passes through the channel layer, so it also proves that Redis delivers.
                await self.channel_layer.send(self.channel_name, {"type": "send.pong"})
            case _:
                await self.close_socket(CloseCode.INVALID_MESSAGE)

    async def start_subscription(self, encoded_token: str) -> None:
        access = await database_sync_to_async(get_socket_access)(encoded_token)
        if access is None:
            await self.close_socket(CloseCode.INVALID_TOKEN)
            return

        self.joined_groups = [get_user_group(access.user_id), *map(get_site_group, access.site_ids)]
        for group in self.joined_groups:
            await self.channel_layer.group_add(group, self.channel_name)
        last_numbers = await database_sync_to_async(get_last_sequence_numbers)(access.site_ids)
        self.trackers_by_site_id = {
            site_id: SequenceTracker(number) for site_id, number in last_numbers.items()
        }
        self.encoded_token = encoded_token
        self.access = access
        self.is_subscribed = True
        self.tasks.append(asyncio.create_task(self.enforce_token_expiry()))
        self.tasks.append(asyncio.create_task(self.monitor_subscription()))

    async def enforce_authentication_timeout(self) -> None:
        await asyncio.sleep(self.authentication_timeout_sec)
        if not self.is_subscribed:
            await self.close_socket(CloseCode.AUTHENTICATION_TIMEOUT)

    async def enforce_token_expiry(self) -> None:
        await asyncio.sleep(self.access.expiry_timestamp - time.time())
        await self.close_socket(CloseCode.INVALID_TOKEN)

    async def monitor_subscription(self) -> None:
        """Compares the socket with PostgreSQL, because Redis can lose any message."""
        try:
            while not self.is_closed:
                await asyncio.sleep(self.verification_interval_sec)
                await self.verify_access()
                await self.verify_delivery()
        except DatabaseError as error:
            logger.warning("Closing a socket because the database failed: %s", error)
            await self.close_socket(CloseCode.UNAVAILABLE)

    async def verify_access(self) -> None:
        if await database_sync_to_async(get_socket_access)(self.encoded_token) != self.access:
            await self.close_socket(CloseCode.ACCESS_CHANGED)

    async def verify_delivery(self) -> None:
        last_numbers = await database_sync_to_async(get_last_sequence_numbers)(self.access.site_ids)
        await asyncio.sleep(self.delivery_timeout_sec)
        for site_id, tracker in self.trackers_by_site_id.items():
            if not tracker.has_all_numbers_through(last_numbers[site_id]):
                await self.close_socket(CloseCode.MESSAGE_LOST)

    async def send_payload(self, payload: dict[str, Any]) -> None:
        if not self.is_closed:
            await self.send(text_data=orjson.dumps(payload).decode())

    async def close_socket(self, code: CloseCode) -> None:
        if not self.is_closed:
            self.is_closed = True
            await self.close(code.value, code.name.lower())

    # Handlers of channel layer messages, each named by the message's "type".

    async def forward_payload(self, message: dict[str, Any]) -> None:
        self.trackers_by_site_id[UUID(message["site_id"])].add_number(message["sequence_number"])
        await self.send_payload(message["payload"])

    async def send_pong(self, message: dict[str, Any]) -> None:
        await self.send_payload({"type": "pong"})

    async def handle_access_change(self, message: dict[str, Any]) -> None:
        await self.verify_access()
