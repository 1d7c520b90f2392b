"""A new customer's first steps, against a real server process and a real SMTP server."""

import subprocess
import sys

import httpx
import pytest
from django.conf import settings

from accounts.tests.links import NEW_PASSWORD, build_password_form, find_link
from tests.support.processes import build_server_environment, find_free_port, run_server
from tests.support.smtp import run_smtp_server

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture
def smtp_port():
    return find_free_port()


@pytest.fixture
def http_client(smtp_port):
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    email_url = f"smtp://127.0.0.1:{smtp_port}"
    with (
        run_server(port, PUBLIC_URL=url, EMAIL_URL=email_url),
        httpx.Client(base_url=url, timeout=60) as client,
    ):
        yield client


@pytest.fixture
def admin_link(http_client):
    options = ["--name=Leeds DC", "--timezone=Europe/London", "--admin-email=ada@example.com"]
    output = subprocess.check_output(
        [sys.executable, "manage.py", "create_site", *options],
        cwd=settings.BASE_DIR,
        env=build_server_environment(PUBLIC_URL=str(http_client.base_url)),
        text=True,
    )
    return find_link(output)


def accept_invitation(client, link):
    client.get(link).raise_for_status()
    client.post("/set-password", data=build_password_form(link)).raise_for_status()


def sign_in(client, email):
    """Makes client act as that user, and returns the user."""
    tokens = client.post("/auth/login", json={"email": email, "password": NEW_PASSWORD}).json()
    client.headers["Authorization"] = f"Bearer {tokens['accessToken']}"
    return client.get("/me").json()


def test_empty_database_leads_to_a_signed_in_operator(http_client, admin_link, smtp_port):
    accept_invitation(http_client, admin_link)
    admin = sign_in(http_client, "ada@example.com")
    invitation = {
        "email": "omar@example.com",
        "displayName": "Omar Wójcik",
        "role": "operator",
        "siteIds": admin["siteIds"],
    }
    with run_smtp_server(smtp_port) as mailbox:
        http_client.post("/users", json=invitation).raise_for_status()
    [message] = mailbox.messages
    accept_invitation(http_client, find_link(message.get_content()))

    operator = sign_in(http_client, message["To"])

    assert (operator["role"], operator["sites"]) == ("operator", admin["sites"])
