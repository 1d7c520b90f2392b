import asyncio

from redis import RedisError

from realtime.sender import GroupSender


class UnresponsiveLayer:
    attempt_count = 0

    async def group_send(self, group, message):
        self.attempt_count += 1
        await asyncio.Event().wait()


class RefusingLayer:
    attempt_count = 0

    async def group_send(self, group, message):
        self.attempt_count += 1
        raise RedisError("Connection refused")


async def send_messages(channel_layer, message_count):
    sender = GroupSender()
    for _ in range(message_count):
        await sender.send_message(channel_layer, "group", {})


async def test_unresponsive_redis_costs_one_timeout_for_many_messages():
    channel_layer = UnresponsiveLayer()

    await send_messages(channel_layer, message_count=20)

    assert channel_layer.attempt_count == 1


async def test_refused_send_does_not_suspend_the_next_one():
    channel_layer = RefusingLayer()

    await send_messages(channel_layer, message_count=2)

    assert channel_layer.attempt_count == 2
