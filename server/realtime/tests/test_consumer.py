from datetime import timedelta
from uuid import uuid4

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.routing import URLRouter
from channels.testing import WebsocketCommunicator
from django.db import transaction

from accounts.signals import send_access_changed
from realtime.close_codes import CloseCode
from realtime.consumer import RealtimeConsumer
from realtime.publisher import MAX_ID_COUNT, publish_records_changed, publish_to_site
from realtime.routing import websocket_urlpatterns
from realtime.sequences import allocate_sequence_number
from tests.support.clients import create_access_token

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SEC = 30
PING = {"type": "ping"}
PONG = {"type": "pong"}
FREQUENT_VERIFICATION = {"verification_interval_sec": 0.05, "delivery_timeout_sec": 0.05}


async def run_sync(function, *args, **kwargs):
    return await database_sync_to_async(function)(*args, **kwargs)


async def receive_close_code(socket):
    message = await socket.receive_output(TIMEOUT_SEC)
    assert message["type"] == "websocket.close"
    return message["code"]


@pytest.fixture
async def open_socket():
    sockets = []

    async def open_socket(**consumer_options):
        application = RealtimeConsumer.as_asgi(
            **{"verification_interval_sec": 3600, **consumer_options}
        )
        socket = WebsocketCommunicator(application, "/realtime")
        await socket.connect(TIMEOUT_SEC)
        sockets.append(socket)
        return socket

    yield open_socket
    for socket in sockets:
        await socket.disconnect(timeout=TIMEOUT_SEC)


@pytest.fixture
def subscribe_user(open_socket):
    async def subscribe_user(user, **consumer_options):
        socket = await open_socket(**consumer_options)
        await socket.send_json_to({"accessToken": await run_sync(create_access_token, user)})
        await socket.send_json_to(PING)
        assert await socket.receive_json_from(TIMEOUT_SEC) == PONG
        return socket

    return subscribe_user


async def test_changed_records_reach_a_user_of_the_site(subscribe_user, operator, site):
    socket = await subscribe_user(operator)
    shipment_id = uuid4()

    await run_sync(publish_records_changed, site.id, shipment_ids=[shipment_id])

    assert await socket.receive_json_from(TIMEOUT_SEC) == {
        "type": "records_changed",
        "siteId": str(site.id),
        "shipmentIds": [str(shipment_id)],
        "assetIds": [],
        "damageReportIds": [],
    }


async def test_large_change_is_truncated_and_marked(subscribe_user, operator, site):
    socket = await subscribe_user(operator)
    asset_ids = [uuid4() for _ in range(MAX_ID_COUNT + 1)]

    await run_sync(publish_records_changed, site.id, asset_ids=asset_ids)

    message = await socket.receive_json_from(TIMEOUT_SEC)
    assert (len(message["assetIds"]), message["isTruncated"]) == (MAX_ID_COUNT, True)


async def test_user_with_two_sites_receives_from_both(subscribe_user, operator, site, other_site):
    await run_sync(operator.sites.add, other_site)
    socket = await subscribe_user(operator)

    await run_sync(publish_to_site, site.id, {"type": "first"})
    await run_sync(publish_to_site, other_site.id, {"type": "second"})

    assert await socket.receive_json_from(TIMEOUT_SEC) == {"type": "first"}
    assert await socket.receive_json_from(TIMEOUT_SEC) == {"type": "second"}


async def test_message_of_another_site_is_not_delivered(subscribe_user, operator, other_site):
    socket = await subscribe_user(operator)

    await run_sync(publish_to_site, other_site.id, {"type": "load_discrepancy"})

    assert await socket.receive_nothing()


async def test_change_without_records_sends_nothing(subscribe_user, operator, site):
    socket = await subscribe_user(operator)

    await run_sync(publish_records_changed, site.id)

    assert await socket.receive_nothing()


async def test_rolled_back_write_sends_nothing(subscribe_user, operator, site):
    @transaction.atomic
    def publish_and_roll_back():
        publish_to_site(site.id, {"type": "load_discrepancy"})
        transaction.set_rollback(True)

    socket = await subscribe_user(operator)

    await run_sync(publish_and_roll_back)

    assert await socket.receive_nothing()


async def test_authentication_gets_no_reply(open_socket, operator):
    socket = await open_socket()

    await socket.send_json_to({"accessToken": await run_sync(create_access_token, operator)})

    assert await socket.receive_nothing(timeout=0.5)


async def test_socket_without_a_first_message_is_closed(open_socket):
    socket = await open_socket(authentication_timeout_sec=0.05)

    assert await receive_close_code(socket) == CloseCode.AUTHENTICATION_TIMEOUT


@pytest.mark.parametrize(
    "frame",
    [
        pytest.param({"text": ""}, id="empty"),
        pytest.param({"text": "not json"}, id="not JSON"),
        pytest.param({"text": "[]"}, id="not an object"),
        pytest.param({"text": "[" * 100_000}, id="deep nesting"),
        pytest.param({"text": '{"accessToken": 1}'}, id="token is not a string"),
        pytest.param({"text": '{"type": "ping"}'}, id="ping before the token"),
        pytest.param({"bytes": b"\x00"}, id="binary"),
    ],
)
async def test_malformed_first_message_closes_the_socket(open_socket, frame):
    socket = await open_socket()

    await socket.send_input({"type": "websocket.receive", **frame})

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


@pytest.mark.parametrize("encoded_token", ["", "not-a-token", "\x00.é.\x00"])
async def test_invalid_token_closes_the_socket(open_socket, encoded_token):
    socket = await open_socket()

    await socket.send_json_to({"accessToken": encoded_token})

    assert await receive_close_code(socket) == CloseCode.INVALID_TOKEN


async def test_second_token_closes_the_socket(subscribe_user, operator, supervisor):
    socket = await subscribe_user(operator)

    await socket.send_json_to({"accessToken": await run_sync(create_access_token, supervisor)})

    assert await receive_close_code(socket) == CloseCode.INVALID_MESSAGE


async def test_socket_is_closed_when_its_token_expires(open_socket, operator):
    socket = await open_socket()
    encoded_token = await run_sync(create_access_token, operator, lifetime=timedelta(seconds=2))

    await socket.send_json_to({"accessToken": encoded_token})

    assert await receive_close_code(socket) == CloseCode.INVALID_TOKEN


def deactivate_user(user):
    user.is_active = False
    user.save()


def promote_user(user):
    user.role = "supervisor"
    user.save()


def remove_sites(user):
    user.sites.clear()


@pytest.mark.parametrize("change_access", [deactivate_user, promote_user, remove_sites])
async def test_access_change_closes_the_socket(subscribe_user, operator, change_access):
    socket = await subscribe_user(operator)

    await run_sync(change_access, operator)
    await run_sync(send_access_changed, operator.id)

    assert await receive_close_code(socket) == CloseCode.ACCESS_CHANGED


async def test_signal_leaves_a_socket_with_unchanged_access_open(subscribe_user, operator):
    socket = await subscribe_user(operator)

    await run_sync(send_access_changed, operator.id)
    await socket.send_json_to(PING)

    assert await socket.receive_json_from(TIMEOUT_SEC) == PONG


async def test_access_change_closes_the_socket_when_its_message_is_lost(subscribe_user, operator):
    socket = await subscribe_user(operator, **FREQUENT_VERIFICATION)

    await run_sync(deactivate_user, operator)

    assert await receive_close_code(socket) == CloseCode.ACCESS_CHANGED


async def test_lost_message_closes_the_socket(subscribe_user, operator, site):
    socket = await subscribe_user(operator, **FREQUENT_VERIFICATION)

    await run_sync(allocate_sequence_number, site.id)

    assert await receive_close_code(socket) == CloseCode.MESSAGE_LOST


async def test_socket_that_received_every_message_stays_open(subscribe_user, operator, site):
    await run_sync(publish_to_site, site.id, {"type": "before_subscription"})
    socket = await subscribe_user(operator, verification_interval_sec=0.2, delivery_timeout_sec=1)

    await run_sync(publish_to_site, site.id, {"type": "after_subscription"})
    await socket.receive_json_from(TIMEOUT_SEC)

    assert await socket.receive_nothing(timeout=2.5)


async def test_disconnect_leaves_every_group(subscribe_user, operator):
    await get_channel_layer().flush()
    socket = await subscribe_user(operator)

    await socket.disconnect(timeout=TIMEOUT_SEC)

    assert get_channel_layer().groups == {}


async def test_socket_on_another_path_is_refused():
    socket = WebsocketCommunicator(URLRouter(websocket_urlpatterns), "/shipments")

    is_connected, _ = await socket.connect(TIMEOUT_SEC)
    await socket.disconnect(timeout=TIMEOUT_SEC)

    assert not is_connected
