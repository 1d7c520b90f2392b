import asyncio
import logging
import time
from typing import Any

from channels.layers import BaseChannelLayer
from redis import RedisError

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SEC = 1
SUSPENSION_SEC = 5


class GroupSender:
    """Sends to channel groups from a request, and drops the message if Redis is unavailable.

    A timeout suspends sending for SUSPENSION_SEC, so a write with many messages waits only once.
    """

    def __init__(self) -> None:
        self._suspended_until = 0.0

    async def send_message(
        self, channel_layer: BaseChannelLayer, group: str, message: dict[str, Any]
    ) -> None:
        if time.monotonic() < self._suspended_until:
            return
        try:
            async with asyncio.timeout(SEND_TIMEOUT_SEC):
                await channel_layer.group_send(group, message)
        except TimeoutError:
            self._suspended_until = time.monotonic() + SUSPENSION_SEC
            logger.warning(
                "group_send to %s timed out; dropping messages for %s s", group, SUSPENSION_SEC
            )
        except RedisError as error:
            logger.warning("group_send to %s failed: %s", group, error)
