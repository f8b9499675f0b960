"""What an appointment owes and has paid. The deposit and the overage are separate debts."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import NamedTuple, TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tidemark.appointments.models import Appointment, AppointmentStatus
from tidemark.appointments.service import lock_appointment
from tidemark.billing.models import Invoice, InvoiceState, Payment, PaymentKind, PaymentState
from tidemark.rates.pricing import CasePrice, compute_charge_cents, price_cases, unfreeze_case_rate

RowT = TypeVar("RowT", Payment, Invoice)


class OverageStatus(StrEnum):
    CANCELLED = "cancelled"
    NOT_ENDED = "notEnded"
    COVERED = "covered"
    NOT_BILLABLE = "notBillable"
    RATE_MISSING = "rateMissing"
    BILLABLE = "billable"


class Debt(NamedTuple):
    """What a payment pays. The fields are columns of `Payment`."""

    appointment_id: UUID
    kind: PaymentKind
    invoice_id: UUID | None = None

    @classmethod
    def from_invoice(cls, invoice: Invoice) -> "Debt":
        return cls(invoice.appointment_id, PaymentKind.INVOICE, invoice.id)

    @classmethod
    def from_payment(cls, payment: Payment) -> "Debt":
        return cls(payment.appointment_id, payment.kind, payment.invoice_id)


class SavedCard(NamedTuple):
    token: str
    card_brand: str | None
    card_last4: str | None
    consent_recorded_at: datetime


@dataclass(frozen=True)
class Ledger:
    """`payments` and `invoices` are ordered newest first."""

    appointment: Appointment
    price: CasePrice
    payments: list[Payment]
    invoices: list[Invoice]

    @property
    def deposit_paid_cents(self) -> int:
        return self._sum_received_cents(PaymentKind.DEPOSIT)

    @property
    def deposit_due_cents(self) -> int:
        due_cents = self.appointment.deposit_cents - self.deposit_paid_cents
        return min(0, due_cents) if self.appointment.status is AppointmentStatus.CANCELLED else due_cents

    @property
    def overage_minutes(self) -> int:
        return max(0, (self.price.minutes or 0) - self.appointment.deposit_covers_min)

    @property
    def overage_status(self) -> OverageStatus:
        if self.appointment.status is AppointmentStatus.CANCELLED:
            return OverageStatus.CANCELLED
        if self.price.minutes is None:
            return OverageStatus.NOT_ENDED
        if self.overage_minutes == 0:
            return OverageStatus.COVERED
        if not self.price.can_bill_overage:
            return OverageStatus.NOT_BILLABLE
        return OverageStatus.RATE_MISSING if self.price.rate is None else OverageStatus.BILLABLE

    @property
    def overage_cents(self) -> int | None:
        if self.overage_status is OverageStatus.RATE_MISSING:
            return None
        if self.overage_status is OverageStatus.BILLABLE and self.price.rate:
            return compute_charge_cents(self.price.rate, self.overage_minutes)
        return 0

    @property
    def overage_paid_cents(self) -> int:
        return self._sum_received_cents(PaymentKind.OVERAGE, PaymentKind.INVOICE)

    @property
    def invoiced_cents(self) -> int:
        return sum(invoice.amount_cents for invoice in self._list_open_invoices())

    @property
    def balance_cents(self) -> int | None:
        billed_cents = self.overage_paid_cents + self.invoiced_cents
        # An end time that was cleared for a correction must not read as a credit.
        if self.overage_cents is None or (billed_cents and self.overage_status is OverageStatus.NOT_ENDED):
            return None
        return self.overage_cents - billed_cents

    @property
    def has_unconfirmed_payment(self) -> bool:
        return any(payment.is_unconfirmed for payment in self.payments)

    @property
    def is_overage_billed(self) -> bool:
        """A failed charge and a void invoice bill nothing."""
        return any(invoice.voided_at is None for invoice in self.invoices) or any(
            payment.kind is not PaymentKind.DEPOSIT and payment.state is not PaymentState.FAILED
            for payment in self.payments
        )

    @property
    def saved_card(self) -> SavedCard | None:
        for link in self.payments:
            if (
                link.id == self.appointment.payment_method_ref
                and link.card_token
                and link.consent_recorded_at
            ):
                return SavedCard(link.card_token, link.card_brand, link.card_last4, link.consent_recorded_at)
        return None

    def get_due_cents(self, debt: Debt) -> int | None:
        if debt.kind is PaymentKind.DEPOSIT:
            return self.deposit_due_cents
        if debt.kind is PaymentKind.OVERAGE:
            return self.balance_cents
        return sum(item.amount_cents for item in self._list_open_invoices() if item.id == debt.invoice_id)

    def is_payable_by_link(self, debt: Debt, amount_cents: int) -> bool:
        """False if less than `amount_cents` is due, or if the case now costs less than was invoiced."""
        if debt.kind is PaymentKind.INVOICE and (self.balance_cents or 0) < 0:
            return False
        return amount_cents <= (self.get_due_cents(debt) or 0)

    def get_refundable_cents(self, payment: Payment) -> int:
        refunds = [item for item in self.payments if item.refunded_payment_id == payment.id]
        return max(0, sum(item.received_cents for item in [payment, *refunds]))

    def get_invoice_state(self, invoice: Invoice) -> InvoiceState:
        if any(payment.invoice_id == invoice.id and payment.received_cents > 0 for payment in self.payments):
            return InvoiceState.PAID
        return InvoiceState.VOID if invoice.voided_at else InvoiceState.OPEN

    def find_open_link(self, debt: Debt) -> Payment | None:
        links = (item for item in self.payments if item.is_open_link and Debt.from_payment(item) == debt)
        return next(links, None)

    def _list_open_invoices(self) -> list[Invoice]:
        return [item for item in self.invoices if self.get_invoice_state(item) is InvoiceState.OPEN]

    def _sum_received_cents(self, *kinds: PaymentKind) -> int:
        return sum(payment.received_cents for payment in self.payments if payment.kind in kinds)


def load_ledgers(db: Session, appointments: Sequence[Appointment]) -> list[Ledger]:
    """Use a fixed number of queries, however many `appointments` there are."""
    prices = price_cases(db, appointments)
    payments = _group_by_appointment(db, Payment, appointments)
    invoices = _group_by_appointment(db, Invoice, appointments)
    return [Ledger(item, prices[item.id], payments[item.id], invoices[item.id]) for item in appointments]


def load_ledger(db: Session, appointment: Appointment) -> Ledger:
    return load_ledgers(db, [appointment])[0]


def lock_ledger(db: Session, appointment_id: UUID) -> Ledger:
    return load_ledger(db, lock_appointment(db, appointment_id))


def unfreeze_unbilled_rate(db: Session, appointment: Appointment) -> None:
    """`appointment` must be locked."""
    if not load_ledger(db, appointment).is_overage_billed:
        unfreeze_case_rate(db, appointment.id)


def _group_by_appointment(
    db: Session, model: type[RowT], appointments: Sequence[Appointment]
) -> defaultdict[UUID, list[RowT]]:
    query = (
        select(model)
        .where(model.appointment_id.in_([appointment.id for appointment in appointments]))
        .order_by(model.created_at.desc())
        # The session may hold rows that it read before it took the appointment's lock.
        .execution_options(populate_existing=True)
    )
    rows_by_appointment_id = defaultdict(list)
    for row in db.scalars(query):
        rows_by_appointment_id[row.appointment_id].append(row)
    return rows_by_appointment_id
