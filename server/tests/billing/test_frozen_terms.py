import pytest

from tests.support.addenda import finish_chart
from tests.support.billing_client import BillingClient
from tests.support.rates import set_overage_permission, set_rate


def get_rate_cents(case):
    return case.get_billing()["rate"]["amountCents"]


@pytest.mark.parametrize("bill_case", [BillingClient.pay_overage, BillingClient.send_invoice])
def test_billed_case_keeps_its_rate(card_case, practice, bill_case):
    bill_case(card_case)

    set_rate(practice, 2_000)

    assert get_rate_cents(card_case) == 1_250


def test_paid_overage_is_no_credit_after_its_payer_forbids_billing(card_case, practice):
    card_case.pay_overage()

    set_overage_permission(practice, False)

    assert card_case.get_billing()["balanceCents"] == 0


def test_sent_case_stays_unbillable_after_its_payer_allows_billing(case, practice):
    set_overage_permission(practice, False)
    finish_chart(case.chart)
    case.user.patch(case.path, {"depositCoversMin": 0}).raise_for_status()

    set_overage_permission(practice, True)

    assert case.get_billing()["overageStatus"] == "notBillable"


@pytest.mark.parametrize("outcome", ["decline", "rejectKey"])
def test_failed_charge_does_not_freeze_the_rate(card_case, practice, gateway, outcome):
    gateway.set_outcome(outcome)
    card_case.pay_overage()

    set_rate(practice, 2_000)

    assert get_rate_cents(card_case) == 2_000


def test_unconfirmed_charge_keeps_the_rate(card_case, practice, gateway):
    gateway.set_outcome("timeoutAfterCharge")
    card_case.pay_overage()

    set_rate(practice, 2_000)

    assert get_rate_cents(card_case) == 1_250


def test_declined_remainder_keeps_the_rate_of_the_first_payment(card_case, practice, gateway):
    card_case.pay_overage(10_000, "cash", fullAmountCents=18_750).raise_for_status()
    gateway.set_outcome("decline")
    card_case.pay_overage(8_750).raise_for_status()

    set_rate(practice, 2_000)

    assert get_rate_cents(card_case) == 1_250


def test_void_invoice_does_not_freeze_the_rate(card_case, practice):
    card_case.send_invoice()
    card_case.post_invoice_action("void").raise_for_status()

    set_rate(practice, 2_000)

    assert get_rate_cents(card_case) == 2_000


def test_sent_case_keeps_its_rate_after_a_void(case, practice):
    case.send_invoice()
    set_rate(practice, 2_000)
    finish_chart(case.chart)

    case.post_invoice_action("void").raise_for_status()

    assert get_rate_cents(case) == 1_250
