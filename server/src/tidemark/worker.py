"""The Celery tasks and their schedule. Each is safe to run twice, also at the same time."""

from datetime import timedelta
from uuid import UUID

from celery.schedules import crontab

from tidemark.billing import emails, settlement
from tidemark.core.context import AppContext
from tidemark.kits.retention import purge_unassigned_readings
from tidemark.sign_in.retention import purge_expired_sign_in_records

SETTLEMENT_INTERVAL = timedelta(minutes=1)
EMAIL_RETRY_INTERVAL = timedelta(minutes=5)
THREAD_COUNT = 4


def register_tasks(context: AppContext) -> None:
    task_queue = context.adapters.task_queue

    def send_billing_email(email_id: str) -> None:
        emails.deliver_email(context, UUID(email_id))

    def send_queued_emails() -> None:
        emails.deliver_queued_emails(context)

    def settle_payments() -> None:
        settlement.settle_all_payments(context)

    def purge_expired_rows() -> None:
        for purge_rows in (purge_expired_sign_in_records, purge_unassigned_readings):
            with context.session_factory.begin() as db:
                purge_rows(db)

    # A shared task would also join every other Celery app of the process, still bound to this context.
    task_queue.task(send_billing_email, name=emails.SEND_EMAIL_TASK, shared=False)
    for function, schedule in [
        (send_queued_emails, EMAIL_RETRY_INTERVAL),
        (settle_payments, SETTLEMENT_INTERVAL),
        (purge_expired_rows, crontab(minute=0)),
    ]:
        task = task_queue.task(function, name=function.__name__, shared=False)
        # The expiry keeps runs from piling up behind a slow gateway.
        task_queue.add_periodic_task(schedule, task.s(), expires=SETTLEMENT_INTERVAL.total_seconds())


def run_worker(context: AppContext, *, has_scheduler: bool) -> None:
    register_tasks(context)
    arguments = ["worker", "--pool=threads", f"--concurrency={THREAD_COUNT}", "--loglevel=INFO"]
    if has_scheduler:
        # The default scheduler writes a file into the working directory.
        arguments += ["--beat", "--scheduler=celery.beat:Scheduler"]
    context.adapters.task_queue.worker_main(arguments)
