from tests.support.billing_client import BillingClient
from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.rates import get_payer_id, set_rate
from tests.support.responses import get_problem
from tests.support.times import CASE_DATE


def get_overage(case):
    billing = case.get_billing()
    return billing["overageMinutes"], billing["overageCents"], billing["balanceCents"]


def test_overage_is_the_time_past_the_deposit(case):
    assert get_overage(case) == (15, 18_750, 18_750)


def test_case_within_the_deposit_has_no_overage(case):
    case.chart.set_times("10:00", "10:45")

    assert get_overage(case) == (0, 0, 0)


def test_started_quarter_hour_is_billed_in_full(case, practice):
    set_rate(practice, 20_000, "quarterHour")
    case.chart.set_times("10:00", "11:16")

    assert get_overage(case) == (16, 40_000, 40_000)


def test_missing_rate_is_null(case, practice):
    set_rate(practice, None)

    assert get_overage(case) == (15, None, None)


def test_payer_can_forbid_billing_the_patient(practice):
    set_rate(practice, payer_name="Medicaid")
    case = BillingClient(practice, payerId=get_payer_id(practice, "Medicaid"))

    assert get_overage(case) == (15, 0, 0)


def test_day_totals_separate_the_deposit_from_the_balance(case):
    totals = case.user.get("/billing/day", params={"date": CASE_DATE}).json()[case.chart.id]

    assert (totals["depositDueCents"], totals["balanceCents"]) == (75_000, 18_750)


def test_charge_settles_the_balance(card_case):
    billing = card_case.pay_overage().json()

    assert (billing["payments"][0]["state"], billing["balanceCents"]) == ("succeeded", 0)


def test_twenty_confirmations_with_one_key_charge_once(card_case, gateway):
    key = generate_id()

    responses = run_concurrently(*[lambda: card_case.pay_overage(idempotencyKey=key)] * 20)

    assert [response.status_code for response in responses] == [200] * 20
    assert gateway.list_transfers() == [75_000, 18_750]


def test_twenty_confirmations_with_twenty_keys_charge_once(card_case, gateway):
    responses = run_concurrently(*[card_case.pay_overage] * 20)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert gateway.list_transfers() == [75_000, 18_750]


def test_concurrent_charges_and_invoices_bill_once(card_case):
    responses = run_concurrently(*[card_case.pay_overage, card_case.send_invoice] * 4)

    assert sorted(response.status_code for response in responses) == [200] + [409] * 7


def test_amount_from_before_a_time_change_is_refused(card_case):
    card_case.chart.set_times("10:00", "11:10")

    assert get_problem(card_case.pay_overage(18_750)) == (409, "amountChanged")


def test_key_cannot_be_reused_for_another_amount(card_case):
    key = generate_id()
    card_case.pay_overage(idempotencyKey=key)

    assert get_problem(card_case.pay_overage(500, idempotencyKey=key)) == (409, "idempotencyKeyReused")


def test_lengthened_case_charges_only_the_difference(card_case, gateway):
    card_case.pay_overage()
    card_case.chart.set_times("10:00", "11:25")

    card_case.pay_overage(card_case.get_billing()["balanceCents"])

    assert gateway.list_transfers() == [75_000, 18_750, 12_500]


def test_shortened_case_shows_a_credit(card_case):
    card_case.pay_overage()

    card_case.chart.set_times("10:00", "11:10")

    assert get_overage(card_case) == (10, 12_500, -6_250)


def test_cleared_end_time_is_not_a_credit(card_case):
    card_case.pay_overage()

    card_case.chart.set_times("10:00")

    assert card_case.get_billing()["balanceCents"] is None


def test_card_is_not_charged_without_consent(case, gateway):
    gateway.pay_link(case.create_deposit_link(), has_consent=False)
    case.get_billing()

    assert get_problem(case.pay_overage()) == (409, "noSavedCard")


def test_decline_leaves_the_balance_due(card_case, gateway):
    gateway.set_outcome("decline")

    billing = card_case.pay_overage().json()

    assert (billing["payments"][0]["failure"], billing["balanceCents"]) == ("declined", 18_750)


def test_cash_needs_no_gateway(case):
    assert case.pay_overage(method="cash").json()["balanceCents"] == 0
