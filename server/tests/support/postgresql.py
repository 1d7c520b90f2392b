"""A private PostgreSQL cluster, which a test may stop."""

import os
import shutil
import signal
import subprocess
import tempfile
from contextlib import contextmanager
from pathlib import Path

from tests.support.processes import run_process, wait_until

# PostgreSQL refuses to run as root.
OWNER = "nobody" if os.geteuid() == 0 else os.geteuid()


def get_program_path(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


@contextmanager
def create_cluster():
    """Yields the data directory of a cluster whose user "postgres" needs no password."""
    with tempfile.TemporaryDirectory() as data_directory:
        shutil.chown(data_directory, OWNER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        command = [get_program_path("initdb"), *options, "--no-sync", data_directory]
        subprocess.check_output(command, user=OWNER, cwd=data_directory)
        yield data_directory


@contextmanager
def run_postgresql(data_directory, port):
    """On exit the server stops as in a crash: with no checkpoint, and amid its transactions."""
    address_options = ["-h", "127.0.0.1", "-p", str(port)]
    command = [get_program_path("postgres"), "-D", data_directory, "-k", "", *address_options]
    check_command = [get_program_path("pg_isready"), "--quiet", *address_options]
    with run_process(command, port, user=OWNER, cwd=data_directory) as process:
        try:
            wait_until(lambda: subprocess.call(check_command) == 0)
            yield
        finally:
            process.send_signal(signal.SIGQUIT)
            process.wait()
