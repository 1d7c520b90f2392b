"""One dock, with the server and the camera program as real processes."""

import sys
from contextlib import contextmanager

from django.conf import settings

from dock_camera.tests.support.configs import write_config
from dock_camera.tests.support.rtsp import build_stream_url, run_camera
from tests.support.clients import create_key_secret
from tests.support.processes import find_free_port, run_process, run_server, wait_until


class Installation:
    def __init__(self, site, directory, video):
        self.directory = directory
        self.video = video
        self.integration_key = create_key_secret(site, "vision")
        self.server_port = find_free_port()
        self.camera_port = find_free_port()
        self.log_path = directory / "watch-stream.log"

    def run_server(self):
        return run_server(self.server_port)

    def run_camera(self):
        return run_camera(self.camera_port, self.directory, self.video)

    @contextmanager
    def run_program(self, **overrides):
        defaults = {
            "server_url": f"http://127.0.0.1:{self.server_port}",
            "integration_key": self.integration_key,
            "stream_url": build_stream_url(self.camera_port),
        }
        config_path = write_config(self.directory, self.video, **defaults | overrides)
        command = [sys.executable, "-m", "dock_camera", "watch-stream", "--config", config_path]
        with (
            self.log_path.open("a") as log,
            run_process(command, cwd=settings.BASE_DIR, stdout=log, stderr=log) as process,
        ):
            yield process

    def wait_for_log(self, text, count=1):
        wait_until(lambda: self.log_path.read_text().count(text) >= count)

    def wait_for_empty_spool(self):
        wait_until(lambda: not any((self.directory / "spool" / "pending").iterdir()))
