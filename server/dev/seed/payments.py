"""Deposits for the sample schedule, and settled overages for the days before today."""

from datetime import timedelta
from itertools import cycle

from sqlalchemy import select

from dev.fakes.payment_gateway import PAID_RESULT, SAVED_CARD_ID
from dev.seed.appointments import find_appointment, get_appointment_id
from dev.seed.patients import GRACE, NOAH
from dev.seed.practice import Practice
from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.billing.invoices import allocate_invoice_number
from tidemark.billing.ledger import load_ledgers
from tidemark.billing.models import GatewayAccount, Invoice, Payment, PaymentKind, PaymentMethod, PaymentState
from tidemark.core.queries import insert_once

FAKE_GATEWAY_KEY = "development"
NOAH_DEPOSIT_CENTS = 75_000
DEPOSIT_LEAD_TIME = timedelta(days=7)
OVERAGE_DELAY = timedelta(hours=3)


def seed_payments(practice: Practice) -> None:
    """Later days stay unpaid: a run on such a day replaces its cases, which a payment would prevent."""
    insert_once(practice.db, GatewayAccount(api_key=FAKE_GATEWAY_KEY), practice.org_id)
    appointments = _list_unpaid_appointments(practice)
    noah = find_appointment(practice, practice.today, NOAH)
    if noah and noah in appointments:
        noah.deposit_cents = NOAH_DEPOSIT_CENTS
    for appointment in appointments:
        deposit = _add_payment(practice, appointment, PaymentKind.DEPOSIT, appointment.deposit_cents)
        _save_card(appointment, deposit)
        if appointment.status is AppointmentStatus.CANCELLED:
            _add_payment(practice, appointment, PaymentKind.DEPOSIT, deposit.amount_cents, deposit)
    _seed_overages(practice, [item for item in appointments if item.status is AppointmentStatus.COMPLETED])


def _list_unpaid_appointments(practice: Practice) -> list[Appointment]:
    """Return the sample appointments up to today, except the one whose deposit stays due."""
    query = select(Appointment).where(
        Appointment.scheduled_start < practice.day_start + timedelta(days=1),
        Appointment.deposit_cents > 0,
        Appointment.has_payment.is_(False),
        Appointment.deleted_at.is_(None),
    )
    grace = find_appointment(practice, practice.today, GRACE)
    return [
        item
        for item in practice.db.scalars(query.order_by(Appointment.scheduled_start)).all()
        if item is not grace and item.id == get_appointment_id(practice, item.local_date, item.patient_id)
    ]


def _seed_overages(practice: Practice, appointments: list[Appointment]) -> None:
    outcomes = cycle(["openInvoice", "charged", "paidInvoice", "charged"])
    for ledger in load_ledgers(practice.db, appointments):
        if not ledger.balance_cents:
            continue
        outcome = next(outcomes)
        if outcome == "charged":
            _add_payment(practice, ledger.appointment, PaymentKind.OVERAGE, ledger.balance_cents)
            continue
        invoice = _add_invoice(practice, ledger.appointment, ledger.balance_cents)
        if outcome == "paidInvoice":
            payment = _add_payment(practice, ledger.appointment, PaymentKind.INVOICE, invoice.amount_cents)
            payment.invoice_id = invoice.id


def _add_payment(
    practice: Practice,
    appointment: Appointment,
    kind: PaymentKind,
    amount_cents: int,
    refunded_payment: Payment | None = None,
) -> Payment:
    is_advance = kind is PaymentKind.DEPOSIT and refunded_payment is None
    offset = -DEPOSIT_LEAD_TIME if is_advance else OVERAGE_DELAY
    paid_at = min(practice.now, appointment.scheduled_start + offset)
    payment = Payment(
        id=practice.derive_id("refund" if refunded_payment else "payment", appointment.id, kind),
        appointment_id=appointment.id,
        refunded_payment_id=refunded_payment.id if refunded_payment else None,
        kind=kind,
        method=PaymentMethod.SAVED_CARD if kind is PaymentKind.OVERAGE else PaymentMethod.LINK,
        amount_cents=amount_cents,
        state=PaymentState.SUCCEEDED,
        card_brand=PAID_RESULT.card_brand,
        card_last4=PAID_RESULT.card_last4,
        created_at=paid_at,
        settled_at=paid_at,
    )
    appointment.has_payment = True
    return insert_once(practice.db, payment, payment.id)


def _save_card(appointment: Appointment, deposit: Payment) -> None:
    deposit.card_token = SAVED_CARD_ID
    deposit.consent_recorded_at = deposit.created_at
    appointment.payment_method_ref = deposit.id


def _add_invoice(practice: Practice, appointment: Appointment, amount_cents: int) -> Invoice:
    invoice = Invoice(
        id=practice.derive_id("invoice", appointment.id),
        appointment_id=appointment.id,
        number=allocate_invoice_number(practice.db, practice.org_id),
        amount_cents=amount_cents,
        created_at=min(practice.now, appointment.scheduled_start + OVERAGE_DELAY),
    )
    return insert_once(practice.db, invoice, invoice.id)
