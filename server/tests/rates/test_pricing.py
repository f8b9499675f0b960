from uuid import UUID

import pytest

from tests.support.addenda import finish_chart, sign_addendum
from tests.support.chart_client import ChartClient
from tests.support.rates import get_payer_id, set_insurance_minimum, set_rate
from tests.support.times import build_time
from tidemark.appointments.service import get_appointment
from tidemark.core.database import scope_to_organization
from tidemark.rates.pricing import compute_charge_cents, price_cases
from tidemark.rates.schemas import Rate


def get_price(practice, appointment_id):
    with practice.context.session_factory.begin() as db:
        scope_to_organization(db, practice.id)
        appointment = get_appointment(db, UUID(appointment_id))
        return price_cases(db, [appointment])[appointment.id]


@pytest.fixture
def insured_chart(practice):
    """A 30-minute draft at $9.00 a minute."""
    set_rate(practice, 900, payer_name="Insurance")
    chart = ChartClient.open_new(practice, payerId=get_payer_id(practice, "Insurance"))
    chart.set_times("10:00", "10:30")
    return chart


@pytest.mark.parametrize(
    ("unit", "minutes", "expected_cents"),
    [("minute", 75, 7500), ("quarterHour", 0, 0), ("quarterHour", 15, 100), ("quarterHour", 16, 200)],
)
def test_charge_counts_started_units(unit, minutes, expected_cents):
    assert compute_charge_cents(Rate(amount_cents=100, unit=unit), minutes) == expected_cents


@pytest.mark.parametrize(
    ("dob", "expected_min_age"), [("2012-01-10", 13), ("2012-01-11", 0), ("2025-03-01", 0)]
)
def test_age_is_taken_on_the_office_local_day_of_service(practice, dob, expected_min_age):
    appointment = practice.create_appointment(
        patientId=practice.create_patient(dob=dob)["id"],
        officeId=practice.create_office(timezone="America/Los_Angeles")["id"],
        scheduledStart=build_time("01:00", "2025-01-11"),
    )

    assert get_price(practice, appointment["id"]).age_band.min_age == expected_min_age


def test_missing_rate_gives_no_amount_despite_a_minimum(practice, insured_chart):
    set_insurance_minimum(practice, 80_000)
    set_rate(practice, None, payer_name="Insurance")

    assert get_price(practice, insured_chart.id).amount_cents is None


def test_insurance_amount_is_raised_to_the_minimum(practice, insured_chart):
    set_insurance_minimum(practice, 80_000)

    assert get_price(practice, insured_chart.id).amount_cents == 80_000


def test_self_pay_amount_has_no_minimum(practice, chart):
    set_insurance_minimum(practice, 80_000)
    set_rate(practice, 1250)
    chart.set_times("10:00", "10:30")

    assert get_price(practice, chart.id).amount_cents == 37_500


def test_draft_follows_a_rate_change(practice, insured_chart):
    set_rate(practice, 1000, payer_name="Insurance")

    assert get_price(practice, insured_chart.id).amount_cents == 30_000


def test_sent_case_keeps_its_rate(practice, insured_chart):
    finish_chart(insured_chart)

    set_rate(practice, 1000, payer_name="Insurance")

    assert get_price(practice, insured_chart.id).amount_cents == 27_000


def test_sent_case_keeps_its_minimum(practice, insured_chart):
    set_insurance_minimum(practice, 80_000)
    finish_chart(insured_chart)

    set_insurance_minimum(practice, 90_000)

    assert get_price(practice, insured_chart.id).amount_cents == 80_000


def test_case_sent_without_a_rate_keeps_the_first_one(practice, chart):
    finish_chart(chart)

    set_rate(practice, 1250)
    set_rate(practice, 2000)

    assert get_price(practice, chart.id).amount_cents == 37_500


def test_corrected_payer_of_a_sent_case_keeps_its_own_rate(practice, insured_chart):
    set_rate(practice, 1250)
    finish_chart(insured_chart)

    practice.provider.patch(f"/appointments/{insured_chart.id}", {"payerId": None}).raise_for_status()
    set_rate(practice, 2000)

    assert get_price(practice, insured_chart.id).amount_cents == 37_500


def test_minutes_follow_an_addendum(practice, chart):
    sign_addendum(finish_chart(chart), anesEnd=build_time("10:45")).raise_for_status()

    assert get_price(practice, chart.id).minutes == 45
