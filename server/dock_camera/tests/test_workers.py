import threading

import pytest

from dock_camera.upload.workers import PeriodicTask, run_tasks


def test_unexpected_error_in_a_task_stops_the_program():
    def write_file():
        raise OSError("Read-only file system")

    stop_event = threading.Event()
    tasks = [PeriodicTask("Write", write_file, interval_sec=0)]

    with pytest.raises(OSError, match="Read-only"), run_tasks(tasks, stop_event):
        assert stop_event.wait(timeout=60)
