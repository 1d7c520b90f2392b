"""A real server process with the production settings, whose Redis is down."""

from contextlib import contextmanager

import httpx
import pytest

from accounts.models import OneTimeCode
from accounts.services.one_time_codes import create_password_link
from accounts.tests.links import NEW_PASSWORD, build_password_form, get_secret
from tests.support.processes import find_free_port, run_server

pytestmark = pytest.mark.django_db(transaction=True)


@contextmanager
def connect_to_production_server():
    port = find_free_port()
    environment = {
        "DJANGO_SETTINGS_MODULE": "config.settings",
        "LOG_LEVEL": "INFO",
        "REDIS_URL": f"redis://127.0.0.1:{find_free_port()}",
    }
    client = httpx.Client(
        base_url=f"http://127.0.0.1:{port}", headers={"X-Forwarded-Proto": "https"}, timeout=60
    )
    with run_server(port, **environment), client:
        yield client


def test_code_is_not_logged(operator, capfd):
    link = create_password_link(operator)

    with connect_to_production_server() as client:
        client.get("/set-password", params={"code": get_secret(link)}).raise_for_status()
        client.post("/set-password", data=build_password_form(link)).raise_for_status()

    server_log = "".join(capfd.readouterr())
    assert "/set-password" in server_log
    assert get_secret(link) not in server_log


def test_user_can_set_a_password_and_sign_in_without_redis(operator):
    link = create_password_link(operator)

    with connect_to_production_server() as client:
        client.post("/set-password", data=build_password_form(link))
        response = client.post(
            "/auth/login", json={"email": operator.email, "password": NEW_PASSWORD}
        )

    assert response.status_code == 200


def test_reset_request_without_redis_leaves_the_email_due(operator):
    with connect_to_production_server() as client:
        response = client.post("/auth/password-reset", json={"email": operator.email})

    assert response.status_code == 204
    assert OneTimeCode.objects.get().email_due_at is not None
