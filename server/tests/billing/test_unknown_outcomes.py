from datetime import timedelta

import pytest

from tests.support.billing_client import BillingClient
from tests.support.responses import get_problem
from tidemark.adapters.payment_gateway import GatewayResult, GatewayStatus
from tidemark.billing import settlement
from tidemark.core.clock import get_current_time


@pytest.fixture
def charge_during_outage(card_case, gateway):
    """Charge with `outcome`, restore the gateway, and return the payment from the charge's response."""

    def charge_card(outcome):
        gateway.set_outcome(outcome)
        payment = card_case.pay_overage().raise_for_status().json()["payments"][0]
        gateway.set_outcome("succeed")
        return payment

    return charge_card


def test_gateway_timeout_makes_the_payment_unknown(charge_during_outage):
    assert charge_during_outage("timeoutAfterCharge")["state"] == "unknown"


def test_rejected_request_fails_immediately(charge_during_outage):
    assert charge_during_outage("rejectKey")["failure"] == "rejected"


@pytest.mark.parametrize("bill_case", [BillingClient.pay_overage, BillingClient.send_invoice])
def test_unknown_payment_blocks_further_billing(card_case, charge_during_outage, bill_case):
    charge_during_outage("timeoutBeforeCharge")

    assert get_problem(bill_case(card_case)) == (409, "paymentUnconfirmed")


def test_repeated_request_is_not_sent_to_the_gateway(card_case, charge_during_outage, gateway):
    payment = charge_during_outage("timeoutAfterCharge")

    card_case.pay_overage(idempotencyKey=payment["id"]).raise_for_status()

    assert gateway.list_transfers() == [75_000, 18_750]


def test_billing_read_settles_a_successful_charge(card_case, charge_during_outage):
    charge_during_outage("timeoutAfterCharge")

    assert card_case.get_billing()["balanceCents"] == 0


def test_payment_read_settles_a_successful_charge(provider, charge_during_outage):
    payment = charge_during_outage("timeoutAfterCharge")

    assert provider.get(f"/payments/{payment['id']}").json()["state"] == "succeeded"


def test_periodic_task_settles_without_a_read(card_case, charge_during_outage, gateway, run_task):
    charge_during_outage("timeoutAfterCharge")

    run_task("settle_payments")
    gateway.set_outcome("timeoutBeforeCharge")

    assert card_case.get_last_payment()["state"] == "succeeded"


def test_not_found_stays_unknown_before_the_deadline(card_case, charge_during_outage):
    charge_during_outage("timeoutBeforeCharge")

    assert card_case.get_last_payment()["state"] == "unknown"


def test_not_found_fails_after_the_deadline(card_case, charge_during_outage, clock):
    charge_during_outage("timeoutBeforeCharge")

    clock.shift(timedelta(minutes=3))

    assert card_case.get_last_payment()["failure"] == "notReceived"


@pytest.mark.parametrize("outcome", ["timeoutBeforeCharge", "rejectKey"])
def test_payment_stays_unknown_until_the_gateway_responds(
    card_case, charge_during_outage, gateway, clock, outcome
):
    charge_during_outage("timeoutAfterCharge")
    gateway.set_outcome(outcome)

    clock.shift(timedelta(minutes=10))

    assert card_case.get_last_payment()["state"] == "unknown"


def test_charge_that_awaits_the_cardholder_is_cancelled(card_case, charge_during_outage, gateway, clock):
    payment = charge_during_outage("timeoutBeforeCharge")
    gateway.set_result(payment, GatewayResult(GatewayStatus.AWAITING_PAYER))

    clock.shift(timedelta(minutes=3))

    assert card_case.get_last_payment()["failure"] == "declined"


def test_charge_is_never_sent_after_the_send_deadline(card_case, gateway, monkeypatch):
    monkeypatch.setattr(settlement, "SEND_DEADLINE", timedelta(0))

    card_case.pay_overage().raise_for_status()

    assert gateway.list_transfers() == [75_000]


def test_request_that_arrives_after_its_expiry_is_refused(card_case):
    response = card_case.pay_overage(expiresAt=get_current_time().isoformat())

    assert get_problem(response) == (409, "paymentRequestExpired")
