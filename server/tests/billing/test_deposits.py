import pytest

from tests.support.concurrency import run_concurrently
from tests.support.practice import generate_id
from tests.support.responses import get_problem
from tidemark.adapters.payment_gateway import GatewayResult, GatewayStatus


def test_office_staff_record_a_check(case, practice):
    case.user = practice.add_user("officeStaff")

    billing = case.pay_deposit("check", note="No. 204").json()

    assert (billing["depositDueCents"], billing["payments"][0]["note"]) == (0, "No. 204")


def test_concurrent_partial_payments_are_recorded_once(case):
    run_concurrently(*[lambda: case.pay_deposit("cash", 25_000, fullAmountCents=75_000)] * 3)

    assert case.get_billing()["depositDueCents"] == 50_000


def test_more_than_the_amount_due_is_refused(case):
    assert get_problem(case.pay_deposit("cash", 80_000, fullAmountCents=75_000)) == (422, "invalidRequest")


def test_link_needs_a_gateway(case):
    assert get_problem(case.pay_deposit("link")) == (409, "gatewayNotConfigured")
    assert case.get_billing()["payments"] == []


def test_paid_link_saves_the_card(card_case):
    billing = card_case.get_billing()

    assert (billing["depositDueCents"], billing["savedCard"]["cardLast4"]) == (0, "4242")


def test_client_cannot_change_the_payment_method(card_case):
    appointment = card_case.user.patch(card_case.path, {"paymentMethodRef": generate_id()}).json()

    assert appointment["paymentMethodRef"] == card_case.get_last_payment()["id"]


def test_deposit_has_at_most_one_open_link(case, gateway):
    case.create_deposit_link()

    assert get_problem(case.pay_deposit("link")) == (409, "linkAlreadyOpen")


def test_open_link_is_not_a_pending_charge(case, gateway):
    case.create_deposit_link()

    assert case.pay_overage(method="cash").status_code == 200


def test_link_that_timed_out_does_not_block_cash(case, gateway):
    gateway.set_outcome("timeoutAfterCharge")
    case.create_deposit_link()

    assert case.pay_deposit("cash").json()["depositDueCents"] == 0


def test_link_cannot_be_paid_after_cash(case, gateway):
    link = case.create_deposit_link()

    case.pay_deposit("cash").raise_for_status()

    assert gateway.pay_link(link) is False


def test_cash_is_refused_when_the_link_was_just_paid(case, gateway):
    gateway.pay_link(case.create_deposit_link())

    assert get_problem(case.pay_deposit("cash")) == (409, "linkAlreadyPaid")


def test_cash_is_refused_until_the_link_is_confirmed_unpaid(case, gateway):
    case.create_deposit_link()
    gateway.set_outcome("timeoutBeforeCharge")

    assert get_problem(case.pay_deposit("cash")) == (409, "linkNotCancelled")


@pytest.mark.parametrize(
    "result",
    [GatewayResult(GatewayStatus.PROCESSING), GatewayResult(GatewayStatus.DECLINED, can_payer_retry=True)],
)
def test_cash_is_refused_while_the_link_may_still_succeed(case, gateway, result):
    gateway.set_result(case.create_deposit_link(), result)

    assert get_problem(case.pay_deposit("cash")) == (409, "linkNotCancelled")


def test_cancelled_link_cannot_be_paid(case, gateway):
    link = case.create_deposit_link()

    case.user.post(f"/payments/{link['id']}/cancel").raise_for_status()

    assert gateway.pay_link(link) is False


def test_periodic_task_closes_the_link_of_a_cancelled_appointment(case, gateway, run_task):
    link = case.create_deposit_link()
    case.user.patch(case.path, {"status": "cancelled"}).raise_for_status()

    run_task("settle_payments")

    assert gateway.pay_link(link) is False


def test_link_is_emailed(case, gateway, mailer):
    link = case.create_deposit_link()

    case.user.post(f"/payments/{link['id']}/emails", {"email": " Payer@Example.com "})

    [message] = mailer.messages
    assert message["To"] == "payer@example.com"
    assert link["linkUrl"] in message.get_content()


def test_appointment_with_a_payment_cannot_be_deleted(case, practice):
    case.path = f"/appointments/{practice.create_appointment(depositCents=75_000)['id']}"
    case.pay_deposit()

    assert get_problem(case.user.delete(case.path)) == (409, "appointmentNotDeletable")


def test_appointment_with_a_payment_keeps_its_patient(case, practice):
    case.path = f"/appointments/{practice.create_appointment(depositCents=75_000)['id']}"
    case.pay_deposit()

    response = case.user.patch(case.path, {"patientId": practice.create_patient()["id"]})

    assert get_problem(response) == (409, "appointmentHasPayment")
