"""Starts real processes on loopback ports for tests that the test client cannot serve."""

import os
import socket
import subprocess
import sys
import time
from contextlib import contextmanager

from django.conf import settings
from django.db import connection


def find_free_port():
    with socket.socket() as listener:
        listener.bind(("127.0.0.1", 0))
        return listener.getsockname()[1]


def is_port_open(port):
    with socket.socket() as client:
        return client.connect_ex(("127.0.0.1", port)) == 0


def wait_until(get_result, timeout_sec=60):
    """Returns the first truthy result of get_result."""
    deadline = time.monotonic() + timeout_sec
    while not (result := get_result()):
        assert time.monotonic() < deadline, f"No truthy result within timeout_sec={timeout_sec}"
        time.sleep(0.05)
    return result


@contextmanager
def run_process(command, port=None, **popen_options):
    """Yields the process, once it listens on port if given, and kills it on exit."""
    process = subprocess.Popen(command, **popen_options)
    try:
        if port:
            wait_until(lambda: process.poll() is not None or is_port_open(port))
            assert process.poll() is None, f"{command} exited with code {process.returncode}"
        yield process
    finally:
        process.kill()
        process.wait()


def build_server_environment(**overrides):
    """Returns the environment of a process that shares the test's database and media."""
    database_url, separator, query = os.environ["DATABASE_URL"].partition("?")
    server_url = database_url.rpartition("/")[0]
    return {
        **os.environ,
        "DJANGO_SETTINGS_MODULE": "tests.settings",
        "PYTHONPATH": str(settings.DEV_DIRECTORY),
        "DATABASE_URL": f"{server_url}/{connection.settings_dict['NAME']}{separator}{query}",
        "MEDIA_ROOT": str(settings.MEDIA_ROOT),
        **overrides,
    }


def run_server(port, **environment):
    """Runs uvicorn on the test database. The test needs django_db(transaction=True)."""
    command = [sys.executable, "-m", "uvicorn", "config.asgi:application", "--port", str(port)]
    return run_process(
        command, port, cwd=settings.BASE_DIR, env=build_server_environment(**environment)
    )


def run_redis(port):
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return run_process(command, port, stdout=subprocess.DEVNULL)
