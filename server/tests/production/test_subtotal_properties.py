from uuid import UUID

from hypothesis import given, settings
from hypothesis import strategies as st

from tidemark.production.schemas import ProductionLine
from tidemark.production.totals import build_worksheet
from tidemark.rates.schemas import AgeBand

# Bands overlap when some cases were sent before a boundary moved.
AGE_BANDS = [AgeBand(min_age=0, max_age=12), AgeBand(min_age=0, max_age=9), AgeBand(min_age=10, max_age=None)]


def generate_lines(minutes, amount_cents):
    return st.builds(
        ProductionLine.model_construct,
        payer_id=st.sampled_from([UUID(int=index) for index in range(4)]),
        payer_name=st.just("Payer"),
        age_band=st.sampled_from(AGE_BANDS),
        minutes=minutes,
        amount_cents=amount_cents,
    )


UNCHARTED_LINES = generate_lines(st.none(), st.none())
UNPRICED_LINES = generate_lines(st.integers(0, 720), st.none())
PRICED_LINES = generate_lines(st.integers(0, 720), st.integers(0, 10**9))
LINE_LISTS = st.lists(UNCHARTED_LINES | UNPRICED_LINES | PRICED_LINES, max_size=30)


def sum_cents(items):
    return sum(item.amount_cents or 0 for item in items)


@settings(deadline=None, database=None)
@given(LINE_LISTS)
def test_lines_and_both_subtotals_sum_to_the_total(lines):
    worksheet = build_worksheet(lines)

    sums = {sum_cents(items) for items in (lines, worksheet.payer_subtotals, worksheet.age_band_subtotals)}

    assert sums == {worksheet.total.amount_cents or 0}
