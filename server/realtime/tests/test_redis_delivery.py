"""Two server processes and a real Redis: the feed posts to one, and sockets open on the other."""

import json
import signal
import time
from contextlib import ExitStack
from uuid import uuid4

import httpx
import pytest
from django.utils import timezone
from websockets.exceptions import ConnectionClosed, InvalidStatus
from websockets.sync.client import connect

from accounts.tests.factories import UserFactory
from realtime.close_codes import CloseCode
from realtime.sender import SEND_TIMEOUT_SEC
from shipping.models import Asset, AssetEvent
from tests.support.clients import create_access_token, create_key_secret
from tests.support.processes import find_free_port, run_redis, run_server

pytestmark = [pytest.mark.services, pytest.mark.django_db(transaction=True)]

TIMEOUT_SEC = 60
PING = json.dumps({"type": "ping"})


@pytest.fixture
def redis_port():
    return find_free_port()


@pytest.fixture
def redis_process(redis_port):
    with run_redis(redis_port) as process:
        yield process


@pytest.fixture
def start_server(redis_port, redis_process):
    with ExitStack() as stack:

        def start_server():
            port = find_free_port()
            stack.enter_context(run_server(port, REDIS_URL=f"redis://127.0.0.1:{redis_port}"))
            return f"127.0.0.1:{port}"

        yield start_server


@pytest.fixture
def http_client(start_server):
    with httpx.Client(base_url=f"http://{start_server()}", timeout=TIMEOUT_SEC) as client:
        yield client


@pytest.fixture
def subscribe_user(start_server):
    socket_url = f"ws://{start_server()}/realtime"
    with ExitStack() as stack:

        def subscribe_user(user):
            socket = stack.enter_context(connect(socket_url, open_timeout=TIMEOUT_SEC))
            socket.send(json.dumps({"accessToken": create_access_token(user)}))
            socket.send(PING)
            assert receive_json(socket) == {"type": "pong"}
            return socket

        yield subscribe_user


@pytest.fixture
def asset(wms_client):
    wms_client.post("/ingest/assets", {"assets": [{"wmsId": "LPN1"}]})
    return Asset.objects.get()


@pytest.fixture
def post_event(http_client, site, asset):
    headers = {"Authorization": f"Bearer {create_key_secret(site, 'vision')}"}

    def post_event():
        event = {
            "eventId": str(uuid4()),
            "wmsId": asset.wms_id,
            "type": "staged",
            "at": timezone.now().isoformat(),
        }
        response = http_client.post("/ingest/events", json={"events": [event]}, headers=headers)
        assert response.json()["results"][0]["status"] == "accepted"

    return post_event


def receive_json(socket):
    return json.loads(socket.recv(TIMEOUT_SEC))


def receive_close_code(socket):
    with pytest.raises(ConnectionClosed) as closure:
        socket.recv(TIMEOUT_SEC)
    return closure.value.rcvd.code


def stop_process(process):
    process.kill()
    process.wait()


def test_event_reaches_a_socket_on_the_other_process(subscribe_user, post_event, operator, asset):
    socket = subscribe_user(operator)

    post_event()

    assert receive_json(socket)["assetIds"] == [str(asset.id)]


def test_user_of_another_site_receives_nothing(subscribe_user, post_event, other_site):
    socket = subscribe_user(UserFactory(sites=[other_site]))

    post_event()

    # Redis keeps the order, so the event's message would arrive before the pong.
    socket.send(PING)
    assert receive_json(socket) == {"type": "pong"}


def test_deactivated_user_receives_nothing(
    subscribe_user, post_event, http_client, operator, admin
):
    socket = subscribe_user(operator)
    headers = {"Authorization": f"Bearer {create_access_token(admin)}"}

    http_client.patch(f"/users/{operator.id}", json={"active": False}, headers=headers)
    post_event()

    assert receive_close_code(socket) == CloseCode.ACCESS_CHANGED


def test_write_succeeds_while_redis_is_down(post_event, redis_process):
    post_event()
    stop_process(redis_process)

    post_event()

    assert AssetEvent.objects.count() == 2


def test_writes_do_not_each_wait_for_a_frozen_redis(post_event, redis_process):
    write_count = 20
    post_event()
    redis_process.send_signal(signal.SIGSTOP)

    start_time = time.monotonic()
    for _ in range(write_count):
        post_event()

    assert time.monotonic() - start_time < write_count * SEND_TIMEOUT_SEC


def test_socket_that_missed_a_message_is_closed(
    subscribe_user, post_event, operator, redis_process
):
    socket = subscribe_user(operator)
    stop_process(redis_process)

    post_event()

    assert receive_close_code(socket) == CloseCode.MESSAGE_LOST


def test_ping_closes_the_socket_while_redis_is_down(subscribe_user, operator, redis_process):
    socket = subscribe_user(operator)
    stop_process(redis_process)

    socket.send(PING)

    assert receive_close_code(socket) == CloseCode.UNAVAILABLE


def test_ping_closes_the_socket_while_redis_is_frozen(subscribe_user, operator, redis_process):
    socket = subscribe_user(operator)
    redis_process.send_signal(signal.SIGSTOP)

    socket.send(PING)

    assert receive_close_code(socket) == CloseCode.UNAVAILABLE


def test_new_socket_is_refused_while_redis_is_down(subscribe_user, operator, redis_process):
    stop_process(redis_process)

    with pytest.raises(InvalidStatus):
        subscribe_user(operator)


def test_delivery_resumes_when_redis_returns(
    subscribe_user, post_event, operator, redis_process, redis_port
):
    first_socket = subscribe_user(operator)
    post_event()
    receive_json(first_socket)
    stop_process(redis_process)
    first_socket.send(PING)
    receive_close_code(first_socket)

    with run_redis(redis_port):
        second_socket = subscribe_user(operator)
        post_event()

        assert receive_json(second_socket)["type"] == "records_changed"
