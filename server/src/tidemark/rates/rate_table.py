from itertools import zip_longest
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.rates.models import PayerRate, RateSchedule
from tidemark.rates.schemas import AgeBand, PayerRateResponse, RateTable

INITIAL_MIN_AGES = [0, 13]


def load_rate_table(db: Session, org_id: UUID) -> RateTable:
    schedule = db.get(RateSchedule, org_id)
    min_ages = schedule.min_ages if schedule else INITIAL_MIN_AGES
    max_ages = [min_age - 1 for min_age in min_ages[1:]]
    rates = db.scalars(select(PayerRate).order_by(PayerRate.payer_id, PayerRate.min_age))
    return RateTable(
        age_bands=[
            AgeBand(min_age=min_age, max_age=max_age) for min_age, max_age in zip_longest(min_ages, max_ages)
        ],
        rates=[PayerRateResponse.model_validate(rate) for rate in rates],
    )
