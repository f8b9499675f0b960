"""A signal interval is a run of HR or SpO2 readings above zero with no gap over `MAX_SIGNAL_GAP`."""

from collections.abc import Iterator
from datetime import datetime, timedelta

from sqlalchemy import Select, or_, select
from sqlalchemy.orm import Session

from tidemark.kits.models import KitReading

MAX_SIGNAL_GAP = timedelta(minutes=2)
PAGE_SIZE = 1000
HAS_SIGNAL = or_(KitReading.hr > 0, KitReading.spo2 > 0)


def find_first_signal(db: Session, kit_id: str, start: datetime) -> datetime | None:
    query = _select_signal_times(kit_id).where(KitReading.measured_at >= start)
    return db.scalar(query.order_by(KitReading.measured_at).limit(1))


def find_last_signal(db: Session, kit_id: str, start: datetime, end: datetime) -> datetime | None:
    """Return the latest signal time with `start <= measured_at < end`."""
    query = _select_signal_times(kit_id).where(KitReading.measured_at >= start, KitReading.measured_at < end)
    return db.scalar(query.order_by(KitReading.measured_at.desc()).limit(1))


def find_interval_start(db: Session, kit_id: str, signal_at: datetime, lower_bound: datetime) -> datetime:
    """Return the first signal time of the interval that contains `signal_at`, down to `lower_bound`."""
    query = (
        _select_signal_times(kit_id)
        .where(KitReading.measured_at.between(lower_bound, signal_at))
        .order_by(KitReading.measured_at.desc())
    )
    return _find_time_before_gap(signal_at, iter(db.scalars(query)))


def find_interval_end(db: Session, kit_id: str, signal_at: datetime) -> datetime:
    """Return the last stored signal time of the interval that contains `signal_at`."""
    return _find_time_before_gap(signal_at, _iterate_later_signal_times(db, kit_id, signal_at))


def _select_signal_times(kit_id: str) -> Select[datetime]:
    return select(KitReading.measured_at).where(KitReading.kit_id == kit_id, HAS_SIGNAL)


def _iterate_later_signal_times(db: Session, kit_id: str, cursor: datetime) -> Iterator[datetime]:
    query = _select_signal_times(kit_id).order_by(KitReading.measured_at).limit(PAGE_SIZE)
    while page := db.scalars(query.where(KitReading.measured_at > cursor)).all():
        yield from page
        cursor = page[-1]


def _find_time_before_gap(previous_time: datetime, times: Iterator[datetime]) -> datetime:
    for time in times:
        if abs(time - previous_time) > MAX_SIGNAL_GAP:
            break
        previous_time = time
    return previous_time
