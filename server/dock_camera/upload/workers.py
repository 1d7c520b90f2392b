"""Runs the network tasks in threads, so that the server never holds up the video."""

import logging
import threading
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from dataclasses import dataclass

from dock_camera.upload.client import IngestError

RETRY_DELAY_SEC = 3

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class PeriodicTask:
    name: str
    function: Callable[[], None]
    interval_sec: float


def repeat_task(task: PeriodicTask, stop_event: threading.Event) -> None:
    """Logs an outage when it starts, changes its cause and ends."""
    error_message = None
    while not stop_event.wait(RETRY_DELAY_SEC if error_message else task.interval_sec):
        try:
            task.function()
        except IngestError as error:
            if str(error) != error_message:
                logger.warning("%s failed and will be retried: %s", task.name, error)
            error_message = str(error)
        else:
            if error_message:
                logger.info("%s resumed", task.name)
            error_message = None


@contextmanager
def run_tasks(tasks: list[PeriodicTask], stop_event: threading.Event) -> Iterator[None]:
    """An unexpected exception in a task sets stop_event, and is raised on exit."""
    with ThreadPoolExecutor(len(tasks)) as executor:
        futures = [executor.submit(repeat_task, task, stop_event) for task in tasks]
        for future in futures:
            future.add_done_callback(lambda _: stop_event.set())
        try:
            yield
        finally:
            stop_event.set()
    for future in futures:
        future.result()
