from datetime import timedelta

import pytest

from tests.support.billing_client import BillingClient
from tests.support.concurrency import run_concurrently
from tests.support.pdf_text import extract_pdf_text
from tests.support.practice import generate_id
from tests.support.responses import get_problem


def test_open_invoice_counts_against_the_balance(case):
    billing = case.send_invoice().json()

    assert (billing["invoicedCents"], billing["balanceCents"]) == (18_750, 0)


def test_concurrent_invoices_get_consecutive_numbers(practice):
    responses = run_concurrently(*[BillingClient(practice).send_invoice for _ in range(3)])

    assert sorted(response.json()["invoices"][0]["number"] for response in responses) == [1001, 1002, 1003]


def test_repeated_request_sends_one_email(case, mailer):
    key = generate_id()

    case.send_invoice(idempotencyKey=key)
    case.send_invoice(idempotencyKey=key).raise_for_status()

    assert [message["Subject"] for message in mailer.messages] == ["Invoice 1001 from Test Anesthesia"]


def test_email_has_the_pdf_attached(case, mailer):
    case.send_invoice()

    assert [part.get_filename() for part in mailer.messages[0].iter_attachments()] == ["Invoice 1001.pdf"]


def test_email_has_a_link_when_a_gateway_is_configured(case, gateway, mailer):
    case.send_invoice()

    assert case.get_last_payment()["linkUrl"] in mailer.messages[0].get_body().get_content()


def test_email_is_sent_without_a_link_when_the_gateway_is_down(case, gateway, mailer):
    gateway.set_outcome("timeoutBeforeCharge")

    case.send_invoice()

    assert "Pay by card" not in mailer.messages[0].get_body().get_content()


def test_second_email_reuses_the_open_link(case, gateway, mailer):
    case.send_invoice()

    case.post_invoice_action("emails", {"email": "other@example.com"})

    assert (len(mailer.messages), len(case.get_billing()["payments"])) == (2, 1)


def test_concurrent_task_runs_send_one_email(case, mailer, run_task):
    mailer.is_failing = True
    invoice_id = case.send_invoice().json()["invoices"][0]["id"]
    mailer.is_failing = False

    run_concurrently(*[lambda: run_task("send_billing_email", invoice_id)] * 3)

    assert len(mailer.messages) == 1


def test_periodic_task_sends_an_email_after_an_outage(case, mailer, run_task):
    mailer.is_failing = True
    case.send_invoice()
    mailer.is_failing = False

    run_task("send_queued_emails")

    assert case.get_billing()["emails"][0]["state"] == "sent"


def test_email_fails_after_the_delivery_deadline(case, practice, mailer, run_task, clock):
    mailer.is_failing = True
    case.send_invoice()
    clock.shift(timedelta(hours=7))
    case.user = practice.add_user("provider")

    run_task("send_queued_emails")

    assert case.get_billing()["emails"][0]["state"] == "failed"


def test_pdf_has_the_amount_and_no_clinical_detail(practice):
    case = BillingClient(practice, procedure="Extractions")
    case.send_invoice(email=None)

    text = extract_pdf_text(case.user.get(f"/exports/invoice/{case.get_last_invoice()['id']}").content)

    assert "Amount due $187.50" in text
    assert [detail for detail in ("Extractions", "11:15", "2018") if detail in text] == []


def test_paid_link_pays_the_invoice(case, gateway):
    case.send_invoice()

    gateway.pay_link(case.get_last_payment())

    assert (case.get_last_invoice()["state"], case.get_billing()["balanceCents"]) == ("paid", 0)


def test_link_cannot_be_paid_after_its_invoice_was_paid_another_way(case, gateway):
    case.send_invoice()
    link = case.get_last_payment()

    case.mark_invoice_paid().raise_for_status()

    assert gateway.pay_link(link) is False


def test_invoice_cannot_be_marked_paid_twice(case):
    case.send_invoice()
    case.mark_invoice_paid().raise_for_status()

    assert get_problem(case.mark_invoice_paid()) == (409, "amountChanged")


def test_voiding_restores_the_balance(case):
    case.send_invoice()

    assert case.post_invoice_action("void").json()["balanceCents"] == 18_750


def test_link_cannot_be_paid_after_its_invoice_was_voided(case, gateway):
    case.send_invoice()

    case.post_invoice_action("void").raise_for_status()

    assert gateway.pay_link(case.get_last_payment()) is False


def test_invoice_whose_link_was_just_paid_cannot_be_voided(case, gateway):
    invoice_id = case.send_invoice().json()["invoices"][0]["id"]
    gateway.pay_link(case.get_last_payment())

    assert get_problem(case.user.post(f"/invoices/{invoice_id}/void")) == (409, "linkAlreadyPaid")


@pytest.mark.parametrize("changes", [{"status": "cancelled"}, {"depositCoversMin": 70}])
def test_periodic_task_closes_the_link_of_an_invoice_that_exceeds_the_overage(
    case, gateway, run_task, changes
):
    case.send_invoice()
    link = case.get_last_payment()
    case.user.patch(case.path, changes).raise_for_status()

    run_task("settle_payments")

    assert gateway.pay_link(link) is False


def test_invoice_that_exceeds_the_overage_gets_no_new_link(case, gateway):
    case.send_invoice(email=None)
    case.chart.set_times("10:00", "11:05")

    case.post_invoice_action("emails", {"email": "payer@example.com"}).raise_for_status()

    assert case.get_billing()["payments"] == []
