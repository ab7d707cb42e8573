from datetime import timedelta
from typing import Any

from celery import Task
from django.db import transaction

from config.celery import app


def enqueue_on_commit(task: "Task[Any, Any]", *args: str) -> None:
    """Enqueue `task` after the commit. A Redis failure is logged and does not fail the write.

    The caller must store the pending work in a row that a periodic task enqueues again.
    """
    transaction.on_commit(lambda: task.delay(*args), robust=True)


def schedule_periodic_task(task: "Task[Any, Any]", *, interval: timedelta) -> None:
    seconds = interval.total_seconds()
    app.add_periodic_task(seconds, task.s(), name=task.name, expires=seconds)
