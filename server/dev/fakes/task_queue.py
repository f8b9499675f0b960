from celery import Celery

from tidemark.adapters.task_queue import create_task_queue


def create_eager_task_queue() -> Celery:
    """Return a queue that runs each task in the calling thread. It has no broker and no periodic runs."""
    task_queue = create_task_queue("memory://")
    task_queue.conf.update(task_always_eager=True, task_eager_propagates=True)
    return task_queue
