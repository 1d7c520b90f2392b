import os
import secrets
import signal
import subprocess
import sys
from contextlib import ExitStack, contextmanager

import boto3
import httpx
from django.conf import settings

from tests.support.postgresql import run_postgresql
from tests.support.processes import find_free_port, run_process, run_redis, wait_until
from tests.support.seaweedfs import find_seaweedfs_ports, run_seaweedfs
from tests.support.smtp import run_smtp_server

BUCKET_NAME = "docktally"
SERVER_COMMAND = "uvicorn config.asgi:application --lifespan off"
WORKER_COMMAND = "celery -A config -q worker --concurrency 2 --without-gossip --without-mingle"
SCHEDULER_COMMAND = "celery -A config -q beat --scheduler celery.beat:Scheduler"


class Deployment:
    """Every process of a scaled-out installation, on loopback, each stoppable by its name."""

    def __init__(self, directory, cluster_directory):
        self.directory = directory
        self.ports = {
            name: find_free_port() for name in ["postgresql", "redis", "smtp", "server", "server-2"]
        }
        seaweedfs_ports = find_seaweedfs_ports()
        self.environment = {
            **os.environ,
            "DJANGO_SETTINGS_MODULE": "tests.deployment.settings",
            "PYTHONPATH": "",
            "LOG_LEVEL": "INFO",
            "SECRET_KEY": secrets.token_hex(32),
            "DATABASE_URL": f"postgres://postgres@127.0.0.1:{self.ports['postgresql']}/postgres",
            "REDIS_URL": f"redis://127.0.0.1:{self.ports['redis']}",
            "EMAIL_URL": f"smtp://127.0.0.1:{self.ports['smtp']}",
            "S3_BUCKET": BUCKET_NAME,
            "S3_ENDPOINT_URL": f"http://127.0.0.1:{seaweedfs_ports['s3.port']}",
            "AWS_ACCESS_KEY_ID": "docktally",
            "AWS_SECRET_ACCESS_KEY": secrets.token_hex(),
            "AWS_DEFAULT_REGION": "us-east-1",
            "AWS_EC2_METADATA_DISABLED": "true",
        }
        self.service_factories = {
            "postgresql": lambda: run_postgresql(cluster_directory, self.ports["postgresql"]),
            "redis": lambda: run_redis(self.ports["redis"]),
            "s3": lambda: run_seaweedfs(directory, seaweedfs_ports, self.environment),
            "smtp": self.run_smtp,
            "server": lambda: self.run_server("server"),
            "server-2": lambda: self.run_server("server-2"),
            "worker": lambda: self.run_module("worker", WORKER_COMMAND),
            "scheduler": lambda: self.run_module("scheduler", SCHEDULER_COMMAND),
        }
        self.exit_stacks = {name: ExitStack() for name in self.service_factories}
        self.mailboxes = []

    @contextmanager
    def run_module(self, name, command):
        """Runs `python -m command` as the service name, and kills its process group on exit."""
        with (
            (self.directory / f"{name}.log").open("a") as log,
            run_process(
                [sys.executable, "-m", *command.split()],
                self.ports.get(name),
                cwd=settings.BASE_DIR,
                env=self.environment,
                stdout=log,
                stderr=log,
                process_group=0,
            ) as process,
        ):
            yield
            os.killpg(process.pid, signal.SIGKILL)

    def run_server(self, name):
        return self.run_module(name, f"{SERVER_COMMAND} --port {self.ports[name]}")

    @contextmanager
    def run_smtp(self):
        with run_smtp_server(self.ports["smtp"]) as mailbox:
            self.mailboxes.append(mailbox)
            yield

    def start_service(self, name):
        self.exit_stacks[name].enter_context(self.service_factories[name]())

    def start_all_services(self):
        for name in ["postgresql", "redis", "s3", "smtp"]:
            self.start_service(name)
        self.get_bucket().create()
        self.run_command("migrate")
        for name in ["worker", "scheduler", "server", "server-2"]:
            self.start_service(name)

    def stop_all_services(self):
        for exit_stack in reversed(self.exit_stacks.values()):
            exit_stack.close()

    @contextmanager
    def stop_service(self, name):
        """Kills the service for the duration of the block."""
        self.exit_stacks[name].close()
        try:
            yield
        finally:
            self.start_service(name)
            self.wait_until_ready("server")
            self.wait_until_ready("server-2")

    def wait_until_ready(self, server_name):
        with self.create_client(server_name=server_name) as client:
            wait_until(lambda: client.get("/health/ready").is_success)

    def run_command(self, *arguments):
        command = [sys.executable, "manage.py", *arguments]
        return subprocess.check_output(
            command, cwd=settings.BASE_DIR, env=self.environment, text=True
        ).strip()

    def create_client(self, token=None, server_name="server"):
        """Returns a client that sends what the HTTPS proxy would."""
        headers = {"X-Forwarded-Proto": "https"}
        if token:
            headers["Authorization"] = f"Bearer {token}"
        base_url = f"http://127.0.0.1:{self.ports[server_name]}"
        return httpx.Client(base_url=base_url, headers=headers, timeout=60)

    def get_bucket(self):
        return boto3.resource(
            "s3",
            endpoint_url=self.environment["S3_ENDPOINT_URL"],
            aws_access_key_id=self.environment["AWS_ACCESS_KEY_ID"],
            aws_secret_access_key=self.environment["AWS_SECRET_ACCESS_KEY"],
            region_name=self.environment["AWS_DEFAULT_REGION"],
        ).Bucket(BUCKET_NAME)

    def read_log(self, name):
        return (self.directory / f"{name}.log").read_text()

    def count_emails(self, recipient):
        messages = [message for mailbox in self.mailboxes for message in mailbox.messages]
        return sum(message["To"] == recipient for message in messages)
