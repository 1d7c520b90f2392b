from typing import Any

from celery import Task
from django.db import transaction


def enqueue_on_commit(task: "Task[Any, Any]", *args: Any) -> None:
    """Enqueues task(*args) once the current transaction commits.

    A broker failure is logged and does not fail the request, so each caller needs a periodic task
    that finds the missed work in the database.
    """
    transaction.on_commit(lambda: task.delay(*args), robust=True)
