from celery import Celery

BROKER_TIMEOUT_SECONDS = 3


def create_task_queue(broker_url: str) -> Celery:
    """Return a Celery app with no tasks. `tidemark.worker.register_tasks` adds them."""
    task_queue = Celery("tidemark", broker=broker_url, set_as_current=False)
    task_queue.conf.update(
        task_ignore_result=True,
        # Every task is idempotent, so one that a dying worker held is delivered again.
        task_acks_late=True,
        # A periodic task picks up what could not be published.
        task_publish_retry=False,
        broker_connection_max_retries=None,
        broker_transport_options={"socket_connect_timeout": BROKER_TIMEOUT_SECONDS},
    )
    return task_queue
