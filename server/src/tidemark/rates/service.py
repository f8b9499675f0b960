from collections.abc import Iterator
from contextlib import contextmanager
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.mysql import insert
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment
from tidemark.core.queries import get_record, lock_record
from tidemark.payers.models import Payer
from tidemark.rates.errors import AgeBandChangedError, TooManyAgeBandsError
from tidemark.rates.models import FrozenRate, PayerRate, RateSchedule
from tidemark.rates.pricing import freeze_case_rates
from tidemark.rates.rate_table import INITIAL_MIN_AGES
from tidemark.rates.schemas import RateSetRequest
from tidemark.submissions.models import Submission

MAX_BAND_COUNT = 8


def set_rate(db: Session, org_id: UUID, request: RateSetRequest) -> None:
    payer = get_record(db, Payer, request.payer_id)
    with _edit_schedule(db, org_id) as schedule:
        if request.min_age is not None and request.min_age not in schedule.min_ages:
            raise AgeBandChangedError(f"min_age={request.min_age} is not in min_ages={schedule.min_ages}")
        min_ages = schedule.min_ages if request.min_age is None else [request.min_age]
        db.execute(delete(PayerRate).where(PayerRate.payer_id == payer.id, PayerRate.min_age.in_(min_ages)))
        if request.rate is not None:
            db.add_all(PayerRate(payer_id=payer.id, min_age=age, **dict(request.rate)) for age in min_ages)


def add_age_band(db: Session, org_id: UUID, min_age: int) -> None:
    """Split the band that contains `min_age`. Both parts keep its rates."""
    with _edit_schedule(db, org_id) as schedule:
        if min_age in schedule.min_ages:
            return
        if len(schedule.min_ages) >= MAX_BAND_COUNT:
            raise TooManyAgeBandsError(f"An organization has at most {MAX_BAND_COUNT} age bands")
        split_min_age = max(age for age in schedule.min_ages if age < min_age)
        rates = db.scalars(select(PayerRate).where(PayerRate.min_age == split_min_age)).all()
        db.add_all(
            PayerRate(payer_id=rate.payer_id, min_age=min_age, amount_cents=rate.amount_cents, unit=rate.unit)
            for rate in rates
        )
        schedule.min_ages = sorted([*schedule.min_ages, min_age])


def move_age_band(db: Session, org_id: UUID, min_age: int, new_min_age: int) -> None:
    """Change a band's first age, between those of the adjacent bands. A repeated request succeeds."""
    with _edit_schedule(db, org_id) as schedule:
        min_ages = [new_min_age if age == min_age else age for age in schedule.min_ages]
        if new_min_age not in min_ages or min_ages != sorted(set(min_ages)):
            raise AgeBandChangedError(f"{min_age=} cannot move to {new_min_age=} in {schedule.min_ages}")
        db.execute(update(PayerRate).where(PayerRate.min_age == min_age).values(min_age=new_min_age))
        schedule.min_ages = min_ages


def remove_age_band(db: Session, org_id: UUID, min_age: int) -> None:
    """The band below takes over the ages. A repeated request succeeds."""
    with _edit_schedule(db, org_id) as schedule:
        db.execute(delete(PayerRate).where(PayerRate.min_age == min_age))
        schedule.min_ages = [age for age in schedule.min_ages if age != min_age]


@contextmanager
def _edit_schedule(db: Session, org_id: UUID) -> Iterator[RateSchedule]:
    # The upsert takes an exclusive lock. After a failed INSERT, two requests would deadlock on shared ones.
    initial_row = insert(RateSchedule).values(org_id=org_id, min_ages=INITIAL_MIN_AGES)
    db.execute(initial_row.on_duplicate_key_update(min_ages=RateSchedule.min_ages))
    # A case whose payer was corrected after sending keeps the rate from before this edit.
    _freeze_sent_cases(db)
    yield lock_record(db, RateSchedule, org_id)
    # A case that was sent without a rate keeps the first one that exists.
    _freeze_sent_cases(db)


def _freeze_sent_cases(db: Session) -> None:
    default_payer_id = select(Payer.id).where(Payer.is_default).scalar_subquery()
    frozen_rate = select(FrozenRate).where(
        FrozenRate.appointment_id == Appointment.id,
        FrozenRate.payer_id == func.coalesce(Appointment.payer_id, default_payer_id),
    )
    query = select(Appointment).join(Submission, Submission.chart_id == Appointment.id)
    freeze_case_rates(db, db.scalars(query.where(~frozen_rate.exists())).all())
