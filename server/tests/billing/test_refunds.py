from tests.support.concurrency import run_concurrently
from tests.support.responses import get_problem


def test_full_refund_returns_the_money_to_the_card(card_case, gateway):
    card_case.refund_payment(card_case.get_last_payment(), 75_000)

    assert gateway.list_transfers() == [75_000, -75_000]


def test_partial_refund_leaves_the_rest_refundable(card_case):
    payments = card_case.refund_payment(card_case.get_last_payment(), 25_000).json()["payments"]

    assert [payment["refundableCents"] for payment in payments] == [0, 50_000]


def test_refund_cannot_exceed_its_payment(card_case):
    payment = card_case.get_last_payment() | {"refundableCents": 80_000}

    assert get_problem(card_case.refund_payment(payment, 80_000)) == (409, "amountChanged")


def test_concurrent_partial_refunds_refund_once(card_case, gateway):
    payment = card_case.get_last_payment()

    run_concurrently(*[lambda: card_case.refund_payment(payment, 1_000)] * 10)

    assert gateway.list_transfers() == [75_000, -1_000]


def test_refund_settles_a_credit(card_case):
    card_case.pay_overage()
    card_case.chart.set_times("10:00", "11:10")

    assert card_case.refund_payment(card_case.get_last_payment(), 6_250).json()["balanceCents"] == 0


def test_unknown_refund_is_settled_by_a_read(card_case, gateway):
    gateway.set_outcome("timeoutAfterCharge")
    refund = card_case.refund_payment(card_case.get_last_payment(), 1_000).json()["payments"][0]

    gateway.set_outcome("succeed")

    assert (refund["state"], card_case.get_last_payment()["state"]) == ("unknown", "succeeded")


def test_cash_refund_needs_no_gateway(case):
    case.pay_deposit("cash")

    assert case.refund_payment(case.get_last_payment(), 75_000).json()["depositPaidCents"] == 0


def test_refunded_deposit_of_a_cancelled_appointment_is_not_due(card_case):
    card_case.user.patch(card_case.path, {"status": "cancelled"})

    assert card_case.refund_payment(card_case.get_last_payment(), 75_000).json()["depositDueCents"] == 0


def test_office_staff_cannot_refund_an_overage(card_case, practice):
    card_case.pay_overage()
    card_case.user = practice.add_user("officeStaff")

    assert get_problem(card_case.refund_payment(card_case.get_last_payment(), 100)) == (403, "forbidden")
