"""Sends payments to the gateway and stores its answers.

These functions commit. A payment must be durable before the gateway receives it, and no row lock may be
held while the gateway answers, because charting also locks the appointment.
"""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from threading import BoundedSemaphore

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tidemark.accounts.models import Organization
from tidemark.adapters.payment_gateway import (
    LINK_LIFETIME,
    GatewayError,
    GatewayOrder,
    GatewayRejectionError,
    GatewayResult,
    GatewayStatus,
)
from tidemark.appointments.models import Appointment
from tidemark.billing.errors import LinkAlreadyPaidError, LinkNotCancelledError
from tidemark.billing.gateway_accounts import Merchant, find_merchant
from tidemark.billing.ledger import Debt, load_ledger, unfreeze_unbilled_rate
from tidemark.billing.models import UNSETTLED_STATES, Payment, PaymentFailure, PaymentKind, PaymentState
from tidemark.core.clock import get_current_time
from tidemark.core.context import AppContext
from tidemark.core.database import scope_to_organization
from tidemark.core.queries import get_record, lock_record

logger = logging.getLogger(__name__)

# No request starts later than this after its payment was created.
SEND_DEADLINE = timedelta(seconds=10)
# Long after any request has ended, so a payment that the gateway does not have will never arrive.
NOT_FOUND_DEADLINE = timedelta(minutes=2)
MAX_SETTLING_READS = 4

CONSENT_TEXT = (
    "By saving this card, you allow {practice_name} to charge it for time beyond what the deposit covers."
)
FAILURES_BY_STATUS = {
    GatewayStatus.DECLINED: PaymentFailure.DECLINED,
    GatewayStatus.CANCELLED: PaymentFailure.CANCELLED,
    GatewayStatus.EXPIRED: PaymentFailure.EXPIRED,
    GatewayStatus.NOT_FOUND: PaymentFailure.NOT_RECEIVED,
}

_read_semaphore = BoundedSemaphore(MAX_SETTLING_READS)


def submit_link(db: Session, merchant: Merchant, payment: Payment) -> None:
    gateway, api_key = merchant
    name = get_record(db, Organization, payment.org_id).name
    consent_text = CONSENT_TEXT.format(practice_name=name) if payment.kind is PaymentKind.DEPOSIT else None
    order = _build_order(payment)
    _submit_payment(db, payment, lambda: gateway.create_payment_link(api_key, order, name, consent_text))


def submit_charge(db: Session, merchant: Merchant, payment: Payment, card_token: str) -> None:
    gateway, api_key = merchant

    def charge_card() -> GatewayResult:
        result = gateway.charge_saved_card(api_key, _build_order(payment), card_token)
        # The bank asks for the cardholder, who is not present.
        if result.status is GatewayStatus.AWAITING_PAYER:
            return gateway.cancel_payment_link(api_key, payment.id)
        return result

    _submit_payment(db, payment, charge_card)


def submit_refund(db: Session, merchant: Merchant, refund: Payment, payment: Payment) -> None:
    gateway, api_key = merchant
    _submit_payment(
        db, refund, lambda: gateway.refund_payment(api_key, refund.id, payment.id, refund.amount_cents)
    )


def cancel_link(db: Session, merchant: Merchant, link: Payment) -> None:
    """Return only when it is certain that `link` is unpaid and cannot be paid."""
    with _lock_payment(db, link):
        # No payer has received link_url.
        if link.is_open_link and link.link_url is None:
            link.mark_settled(PaymentFailure.CANCELLED)
    if link.is_open_link:
        try:
            _store_result(db, link, merchant.gateway.cancel_payment_link(merchant.api_key, link.id))
        except GatewayError as error:
            raise LinkNotCancelledError(str(error)) from error
    if link.state is PaymentState.SUCCEEDED:
        raise LinkAlreadyPaidError(f"Payment with id={link.id} was paid through its link")
    if link.is_open_link:
        raise LinkNotCancelledError(f"The gateway is processing the payment with id={link.id}")


def settle_before_read(db: Session, merchant: Merchant | None, condition: ColumnElement[bool]) -> None:
    """Skip the gateway while other reads wait for it, so that polling cannot take every request slot."""
    if _read_semaphore.acquire(blocking=False):
        try:
            _settle_payments(db, merchant, condition)
        finally:
            _read_semaphore.release()


def settle_all_payments(context: AppContext) -> None:
    with context.session_factory() as db:
        query = select(Payment.org_id).where(Payment.state.in_(UNSETTLED_STATES)).distinct()
        org_ids = db.scalars(query).all()
    for org_id in org_ids:
        with context.session_factory() as db:
            scope_to_organization(db, org_id)
            _settle_payments(db, find_merchant(db, context.adapters.payment_gateway, org_id))


def _submit_payment(db: Session, payment: Payment, send_request: Callable[[], GatewayResult]) -> None:
    db.commit()
    if _is_older_than(payment, SEND_DEADLINE):
        _store_result(db, payment, GatewayResult(GatewayStatus.NOT_FOUND))
        return
    try:
        _store_result(db, payment, send_request())
    except GatewayError as error:
        logger.warning("The request for the payment with id=%s failed: %s", payment.id, error)
        _store_error(db, payment, error)


def _settle_payments(db: Session, merchant: Merchant | None, *conditions: ColumnElement[bool]) -> None:
    """Ask the gateway about each pending or unknown payment that matches `conditions`."""
    if merchant is None:
        return
    query = select(Payment).where(Payment.state.in_(UNSETTLED_STATES), *conditions)
    for payment in db.scalars(query).all():
        try:
            _settle_payment(db, merchant, payment)
        except GatewayError as error:
            logger.warning("Payment with id=%s is still unsettled: %s", payment.id, error)


def _settle_payment(db: Session, merchant: Merchant, payment: Payment) -> None:
    gateway, api_key = merchant
    # Both are evaluated first: a "not found" from before the deadline proves nothing after it.
    is_past_deadline = _is_older_than(payment, NOT_FOUND_DEADLINE)
    should_cancel = _is_link_obsolete(db, payment) if payment.is_link else is_past_deadline
    db.commit()
    get_status = gateway.get_refund_status if payment.is_refund else gateway.get_payment_status
    result = get_status(api_key, payment.id)
    if result.status is GatewayStatus.AWAITING_PAYER and should_cancel:
        result = gateway.cancel_payment_link(api_key, payment.id)
    if result.status is not GatewayStatus.NOT_FOUND or is_past_deadline:
        _store_result(db, payment, result)


def _is_link_obsolete(db: Session, link: Payment) -> bool:
    if _is_older_than(link, LINK_LIFETIME):
        return True
    # The process that created it exited before it stored link_url.
    if link.link_url is None:
        return _is_older_than(link, NOT_FOUND_DEADLINE)
    ledger = load_ledger(db, get_record(db, Appointment, link.appointment_id))
    return not ledger.is_payable_by_link(Debt.from_payment(link), link.amount_cents)


def _store_result(db: Session, payment: Payment, result: GatewayResult) -> None:
    with _lock_payment(db, payment) as appointment:
        if payment.state not in UNSETTLED_STATES:
            return
        if result.status is GatewayStatus.SUCCEEDED:
            payment.mark_settled()
            if payment.is_link:
                _store_card(appointment, payment, result)
        elif failure := _find_failure(payment, result):
            payment.mark_settled(failure)
        elif payment.is_link:
            payment.link_url = payment.link_url or result.link_url


def _find_failure(payment: Payment, result: GatewayResult) -> PaymentFailure | None:
    if payment.is_link and result.status is GatewayStatus.DECLINED and result.can_payer_retry:
        return None
    if not payment.is_link and result.status is GatewayStatus.CANCELLED:
        return PaymentFailure.DECLINED
    return FAILURES_BY_STATUS.get(result.status)


def _store_card(appointment: Appointment, link: Payment, result: GatewayResult) -> None:
    link.card_brand, link.card_last4 = result.card_brand, result.card_last4
    if link.kind is PaymentKind.DEPOSIT and result.consented_card_token:
        link.card_token = result.consented_card_token
        link.consent_recorded_at = get_current_time()
        appointment.payment_method_ref = link.id


def _store_error(db: Session, payment: Payment, error: GatewayError) -> None:
    with _lock_payment(db, payment):
        # A concurrent read has already received the gateway's answer.
        if payment.state not in UNSETTLED_STATES or payment.link_url:
            return
        if isinstance(error, GatewayRejectionError):
            payment.mark_settled(PaymentFailure.REJECTED)
        elif payment.is_link:
            # Even if the gateway created the link, no payer has its link_url.
            payment.mark_settled(PaymentFailure.NOT_RECEIVED)
        else:
            payment.state = PaymentState.UNKNOWN


@contextmanager
def _lock_payment(db: Session, payment: Payment) -> Iterator[Appointment]:
    """Refresh `payment` under its appointment's row lock, and commit. A failed charge unfreezes the rate."""
    appointment = lock_record(db, Appointment, payment.appointment_id)
    db.refresh(payment)
    yield appointment
    if payment.kind is PaymentKind.OVERAGE and payment.state is PaymentState.FAILED:
        unfreeze_unbilled_rate(db, appointment)
    db.commit()


def _build_order(payment: Payment) -> GatewayOrder:
    # One customer per appointment, because the payer's consent covers only that appointment.
    return GatewayOrder(payment.id, payment.appointment_id, payment.amount_cents)


def _is_older_than(payment: Payment, age: timedelta) -> bool:
    return get_current_time() > payment.created_at + age
