"""Reads billing for the API."""

from datetime import date
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.date_ranges import build_date_range_filter
from tidemark.appointments.models import Appointment
from tidemark.billing.gateway_accounts import Merchant
from tidemark.billing.ledger import Ledger, load_ledgers, lock_ledger
from tidemark.billing.models import BillingEmail, Invoice, Payment
from tidemark.billing.schemas import (
    BillingEmailResponse,
    BillingResponse,
    BillingTotals,
    InvoiceResponse,
    PaymentFields,
    PaymentResponse,
    SavedCardResponse,
)
from tidemark.core.clock import get_current_time
from tidemark.rates.pricing import count_units


def get_billing(db: Session, merchant: Merchant | None, appointment_id: UUID) -> BillingResponse:
    read_at = get_current_time()
    # The lock waits for a request that has passed its expiry check, which makes `read_at` exact.
    ledger = lock_ledger(db, appointment_id)
    price, card = ledger.price, ledger.saved_card
    emails = db.scalars(
        select(BillingEmail)
        .where(BillingEmail.appointment_id == appointment_id)
        .order_by(BillingEmail.created_at.desc())
    )
    return BillingResponse(
        **dict(BillingTotals.model_validate(ledger)),
        read_at=read_at,
        anes_start=price.anes_start,
        anes_end=price.anes_end,
        minutes=price.minutes,
        deposit_cents=ledger.appointment.deposit_cents,
        deposit_covers_min=ledger.appointment.deposit_covers_min,
        payer_name=price.payer.name,
        rate=price.rate,
        overage_unit_count=count_units(price.rate.unit, ledger.overage_minutes) if price.rate else None,
        has_gateway=merchant is not None,
        saved_card=SavedCardResponse.model_validate(card._asdict()) if card and merchant else None,
        payments=[build_payment_response(ledger, payment) for payment in ledger.payments],
        invoices=[_build_invoice_response(ledger, invoice) for invoice in ledger.invoices],
        emails=[BillingEmailResponse.model_validate(email) for email in emails],
    )


def list_day_ledgers(db: Session, local_date: date) -> list[Ledger]:
    is_on_date = build_date_range_filter(db, local_date, local_date)
    return load_ledgers(db, db.scalars(select(Appointment).join(Appointment.office).where(is_on_date)).all())


def build_payment_response(ledger: Ledger, payment: Payment) -> PaymentResponse:
    return PaymentResponse(
        **dict(PaymentFields.model_validate(payment)), refundable_cents=ledger.get_refundable_cents(payment)
    )


def _build_invoice_response(ledger: Ledger, invoice: Invoice) -> InvoiceResponse:
    return InvoiceResponse(
        id=invoice.id,
        number=invoice.number,
        amount_cents=invoice.amount_cents,
        state=ledger.get_invoice_state(invoice),
        created_at=invoice.created_at,
    )
