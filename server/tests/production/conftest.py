import pytest

from tests.support.production import chart_case
from tests.support.rates import set_insurance_minimum, set_rate


@pytest.fixture
def charted_practice(practice):
    """A day with a self-pay child, an insured adult under the minimum, and a case that has not ended."""
    set_rate(practice, 1250)
    set_rate(practice, 900, payer_name="Insurance")
    set_insurance_minimum(practice, 80_000)
    chart_case(practice, "08:06", "09:21", name="Noah Bennett")
    chart_case(practice, "09:58", "11:18", "Insurance", name="Grace Okafor", dob="1990-03-01")
    chart_case(practice, "11:41", None, name="Eli Whitaker")
    return practice
