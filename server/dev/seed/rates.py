from dev.seed.practice import Practice
from tidemark.accounts.models import Organization
from tidemark.core.queries import get_record
from tidemark.payers.service import list_payers
from tidemark.rates.models import RateSchedule, RateUnit
from tidemark.rates.schemas import Rate, RateSetRequest
from tidemark.rates.service import set_rate

INSURANCE_MINIMUM_CENTS = 80_000
# A `min_age` of None sets every band.
RATES_BY_PAYER_NAME: dict[str, dict[int | None, Rate]] = {
    "Self-pay": {
        0: Rate(amount_cents=1250, unit=RateUnit.MINUTE),
        13: Rate(amount_cents=1400, unit=RateUnit.MINUTE),
    },
    "Insurance": {None: Rate(amount_cents=900, unit=RateUnit.MINUTE)},
    "Medicaid": {None: Rate(amount_cents=14_500, unit=RateUnit.QUARTER_HOUR)},
}


def seed_rates(practice: Practice) -> None:
    if practice.db.get(RateSchedule, practice.org_id):
        return
    get_record(practice.db, Organization, practice.org_id).insurance_minimum = INSURANCE_MINIMUM_CENTS
    for payer in list_payers(practice.db, practice.org_id):
        for min_age, rate in RATES_BY_PAYER_NAME.get(payer.name, {}).items():
            request = RateSetRequest(payer_id=payer.id, min_age=min_age, rate=rate)
            set_rate(practice.db, practice.org_id, request)
