from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, PrimaryKeyConstraint, String, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tidemark.core.clock import get_current_time
from tidemark.core.encrypted_columns import EncryptedText
from tidemark.core.models import TABLE_OPTIONS, Base, OrganizationOwned


class PaymentKind(StrEnum):
    DEPOSIT = "deposit"
    OVERAGE = "overage"
    INVOICE = "invoice"


class PaymentMethod(StrEnum):
    SAVED_CARD = "savedCard"
    LINK = "link"
    CASH = "cash"
    CHECK = "check"
    TERMINAL = "terminal"

    @property
    def uses_gateway(self) -> bool:
        return self in (PaymentMethod.SAVED_CARD, PaymentMethod.LINK)


class PaymentState(StrEnum):
    PENDING = "pending"
    SUCCEEDED = "succeeded"
    FAILED = "failed"
    UNKNOWN = "unknown"


class PaymentFailure(StrEnum):
    DECLINED = "declined"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    NOT_RECEIVED = "notReceived"
    REJECTED = "rejected"


class InvoiceState(StrEnum):
    OPEN = "open"
    PAID = "paid"
    VOID = "void"


class BillingEmailState(StrEnum):
    QUEUED = "queued"
    SENT = "sent"
    FAILED = "failed"


UNSETTLED_STATES = (PaymentState.PENDING, PaymentState.UNKNOWN)


class GatewayAccount(OrganizationOwned, Base):
    __tablename__ = "gateway_accounts"
    __table_args__ = (PrimaryKeyConstraint("org_id"), TABLE_OPTIONS)

    api_key: Mapped[str] = mapped_column(EncryptedText)


class InvoiceCounter(OrganizationOwned, Base):
    __tablename__ = "invoice_counters"
    __table_args__ = (PrimaryKeyConstraint("org_id"), TABLE_OPTIONS)

    last_number: Mapped[int]


class Invoice(OrganizationOwned, Base):
    __tablename__ = "invoices"
    __table_args__ = (UniqueConstraint("org_id", "number"), TABLE_OPTIONS)

    id: Mapped[UUID] = mapped_column(primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"))
    number: Mapped[int]
    amount_cents: Mapped[int]
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    voided_at: Mapped[datetime | None]


class Payment(OrganizationOwned, Base):
    """One attempt to move money. A refund has the kind and method of the payment that it reverses."""

    __tablename__ = "payments"

    id: Mapped[UUID] = mapped_column(primary_key=True, doc="The idempotency key, and the gateway's id.")
    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"))
    invoice_id: Mapped[UUID | None] = mapped_column(ForeignKey("invoices.id"))
    refunded_payment_id: Mapped[UUID | None] = mapped_column(ForeignKey("payments.id"))
    kind: Mapped[PaymentKind]
    method: Mapped[PaymentMethod]
    amount_cents: Mapped[int]
    state: Mapped[PaymentState] = mapped_column(index=True)
    failure: Mapped[PaymentFailure | None]
    note: Mapped[str] = mapped_column(String(255), default="")
    link_url: Mapped[str | None] = mapped_column(EncryptedText, doc="Set only while the link is open.")
    card_brand: Mapped[str | None] = mapped_column(String(40))
    card_last4: Mapped[str | None] = mapped_column(String(4))
    card_token: Mapped[str | None] = mapped_column(EncryptedText)
    consent_recorded_at: Mapped[datetime | None]
    created_by_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    settled_at: Mapped[datetime | None]

    @property
    def idempotency_key(self) -> UUID:
        return self.id

    @property
    def is_refund(self) -> bool:
        return self.refunded_payment_id is not None

    @property
    def is_link(self) -> bool:
        return self.method is PaymentMethod.LINK and not self.is_refund

    @property
    def is_open_link(self) -> bool:
        return self.is_link and self.state in UNSETTLED_STATES

    @property
    def is_unconfirmed(self) -> bool:
        """A charge or refund that may have moved money."""
        return not self.is_link and self.state in UNSETTLED_STATES

    @property
    def received_cents(self) -> int:
        if self.state is not PaymentState.SUCCEEDED:
            return 0
        return -self.amount_cents if self.is_refund else self.amount_cents

    def mark_settled(self, failure: PaymentFailure | None = None) -> None:
        self.state = PaymentState.FAILED if failure else PaymentState.SUCCEEDED
        self.failure = failure
        self.link_url = None
        self.settled_at = get_current_time()


class BillingEmail(OrganizationOwned, Base):
    """An invoice or a deposit link to email. The row outlives a broker or mail server outage."""

    __tablename__ = "billing_emails"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    appointment_id: Mapped[UUID] = mapped_column(ForeignKey("appointments.id"))
    subject_id: Mapped[UUID] = mapped_column(doc="The id of the invoice, or of the link's payment.")
    recipient: Mapped[str] = mapped_column(String(254))
    state: Mapped[BillingEmailState] = mapped_column(index=True)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
