"""Records crossings from a stream or a file, and uploads them."""

import logging
import threading

from dock_camera.config import CameraConfig
from dock_camera.errors import CameraError
from dock_camera.upload.client import (
    AuthenticationError,
    IngestClient,
    IngestError,
    create_http_client,
)
from dock_camera.upload.clock import ServerClock
from dock_camera.upload.heartbeat import HeartbeatSender
from dock_camera.upload.spool import open_spool
from dock_camera.upload.uploader import Uploader
from dock_camera.upload.workers import PeriodicTask, run_tasks
from dock_camera.watcher import Watcher

HEARTBEAT_INTERVAL_SEC = 5
SPOOL_POLL_INTERVAL_SEC = 0.2

logger = logging.getLogger(__name__)


def verify_integration_key(heartbeat_sender: HeartbeatSender) -> None:
    """A refused key is a configuration error. An outage is not: recording starts anyway."""
    try:
        heartbeat_sender.send_heartbeat()
    except AuthenticationError as error:
        raise CameraError(f"integration_key is not a valid vision key: {error}") from None
    except IngestError as error:
        logger.warning("Starting without the server: %s", error)


def watch_stream(config: CameraConfig, stop_event: threading.Event) -> None:
    """Runs until stop_event is set or, for a file, until all of its crossings are uploaded."""
    integration_key = config.integration_key.get_secret_value()
    with (
        open_spool(config.spool_directory) as spool,
        create_http_client(str(config.server_url), integration_key) as http_client,
    ):
        client, clock = IngestClient(http_client), ServerClock()
        heartbeat_sender = HeartbeatSender(client, clock, config.dock, config.stream_timeout_sec)
        verify_integration_key(heartbeat_sender)

        uploader = Uploader(spool, client, clock, stop_event)
        tasks = [
            PeriodicTask("Heartbeat", heartbeat_sender.send_heartbeat, HEARTBEAT_INTERVAL_SEC),
            PeriodicTask("Event upload", uploader.upload_events, SPOOL_POLL_INTERVAL_SEC),
            PeriodicTask("Evidence upload", uploader.upload_evidence, SPOOL_POLL_INTERVAL_SEC),
        ]
        watcher = Watcher(config, spool, clock, heartbeat_sender.record_frame, stop_event)
        with run_tasks(tasks, stop_event):
            if config.is_live:
                watcher.watch_camera()
            else:
                watcher.watch_file()
            while spool.list_entries() and not stop_event.is_set():
                stop_event.wait(SPOOL_POLL_INTERVAL_SEC)
