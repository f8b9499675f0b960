from datetime import timedelta

from sqlalchemy import func, select

from tidemark.auth.models import UserSession
from tidemark.kits.models import KitReading


def count_rows(practice, model, **filters):
    with practice.context.session_factory() as db:
        return db.scalar(select(func.count()).select_from(model).filter_by(**filters))


def test_schedule_has_every_periodic_task(app, adapters):
    task_names = {entry["task"] for entry in adapters.task_queue.conf.beat_schedule.values()}

    assert task_names == {"purge_expired_rows", "send_queued_emails", "settle_payments"}


def test_purge_deletes_expired_sessions(practice, clock, run_task):
    clock.shift(timedelta(days=3650))

    run_task("purge_expired_rows")

    assert count_rows(practice, UserSession) == 0


def test_purge_deletes_old_unassigned_readings(practice, kit, run_task):
    kit.send_reading("hr", 80, measured_at="10:08")
    stored_count = count_rows(practice, KitReading, kit_id=kit.id)

    run_task("purge_expired_rows")

    assert (stored_count, count_rows(practice, KitReading, kit_id=kit.id)) == (1, 0)
