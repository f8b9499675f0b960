"""Collects and refunds money. Every decision is made under the appointment's row lock."""

from uuid import UUID

from sqlalchemy.orm import Session

from tidemark.audit.models import AuditAction
from tidemark.audit.service import AuditActor, record_access
from tidemark.billing import settlement
from tidemark.billing.errors import (
    IdempotencyKeyReusedError,
    LinkAlreadyOpenError,
    LinkClosedError,
    NoSavedCardError,
)
from tidemark.billing.gateway_accounts import Merchant, require_merchant
from tidemark.billing.guards import check_confirmation
from tidemark.billing.ledger import Debt, Ledger, lock_ledger
from tidemark.billing.models import Payment, PaymentKind, PaymentMethod, PaymentState
from tidemark.billing.schemas import PaymentRequest, RefundRequest
from tidemark.core.queries import get_record, insert_once
from tidemark.rates.pricing import freeze_case_rate

IDENTIFYING_COLUMNS = (
    "appointment_id",
    "invoice_id",
    "refunded_payment_id",
    "kind",
    "method",
    "amount_cents",
)


def collect_payment(
    db: Session, actor: AuditActor, merchant: Merchant | None, debt: Debt, request: PaymentRequest
) -> None:
    ledger = lock_ledger(db, debt.appointment_id)
    payment = _build_payment(debt, request.method, request)
    if _is_repeated(db, payment):
        return
    check_confirmation(ledger, request, request.confirmed_cents, ledger.get_due_cents(debt))

    if link := ledger.find_open_link(debt):
        if request.method is PaymentMethod.LINK:
            raise LinkAlreadyOpenError(f"Payment with id={link.id} is an open link for the same debt")
        settlement.cancel_link(db, require_merchant(merchant), link)
        # Cancelling released the row lock, so every check runs again.
        collect_payment(db, actor, merchant, debt, request)
    elif request.method is PaymentMethod.LINK:
        _insert_payment(db, actor, ledger, payment)
        settlement.submit_link(db, require_merchant(merchant), payment)
    elif request.method is PaymentMethod.SAVED_CARD:
        _charge_saved_card(db, actor, require_merchant(merchant), ledger, payment)
    else:
        _insert_payment(db, actor, ledger, payment)


def refund_payment(
    db: Session, actor: AuditActor, merchant: Merchant | None, payment: Payment, request: RefundRequest
) -> None:
    """Money that did not pass through the gateway is returned by hand, and only recorded here."""
    ledger = lock_ledger(db, payment.appointment_id)
    refund = _build_payment(Debt.from_payment(payment), payment.method, request)
    refund.refunded_payment_id = payment.id
    refund.card_brand, refund.card_last4 = payment.card_brand, payment.card_last4
    if _is_repeated(db, refund):
        return
    check_confirmation(ledger, request, request.confirmed_cents, ledger.get_refundable_cents(payment))
    _insert_payment(db, actor, ledger, refund)
    if payment.method.uses_gateway:
        settlement.submit_refund(db, require_merchant(merchant), refund, payment)


def get_deposit_link(db: Session, payment_id: UUID) -> Payment:
    link = get_record(db, Payment, payment_id)
    if not (link.is_link and link.kind is PaymentKind.DEPOSIT):
        raise LinkClosedError(f"Payment with id={payment_id} is not a deposit link")
    return link


def _charge_saved_card(
    db: Session, actor: AuditActor, merchant: Merchant, ledger: Ledger, payment: Payment
) -> None:
    card = ledger.saved_card
    if card is None:
        raise NoSavedCardError(f"Appointment with id={payment.appointment_id} has no card saved with consent")
    payment.card_brand, payment.card_last4 = card.card_brand, card.card_last4
    _insert_payment(db, actor, ledger, payment)
    settlement.submit_charge(db, merchant, payment, card.token)


def _build_payment(debt: Debt, method: PaymentMethod, request: PaymentRequest | RefundRequest) -> Payment:
    return Payment(
        id=request.idempotency_key,
        **debt._asdict(),
        method=method,
        amount_cents=request.amount_cents,
        state=PaymentState.PENDING,
        note=request.note,
    )


def _is_repeated(db: Session, payment: Payment) -> bool:
    stored_payment = db.get(Payment, payment.id)
    if stored_payment is None:
        return False
    if any(getattr(stored_payment, name) != getattr(payment, name) for name in IDENTIFYING_COLUMNS):
        raise IdempotencyKeyReusedError(payment.id)
    return True


def _insert_payment(db: Session, actor: AuditActor, ledger: Ledger, payment: Payment) -> None:
    payment.created_by_id = actor.user.id
    if not payment.method.uses_gateway:
        payment.mark_settled()
    if insert_once(db, payment, payment.id) is not payment:
        raise IdempotencyKeyReusedError(payment.id)
    ledger.appointment.has_payment = True
    if payment.kind is PaymentKind.OVERAGE:
        freeze_case_rate(db, ledger.appointment)
    resource = f"{payment.kind}{'Refund' if payment.is_refund else 'Payment'}"
    record_access(db, actor, AuditAction.PAYMENT, resource, ledger.appointment.patient_id)
