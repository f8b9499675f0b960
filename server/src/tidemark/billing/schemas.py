from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, StringConstraints, model_validator

from tidemark.accounts.schemas import EmailAddress
from tidemark.billing.ledger import OverageStatus
from tidemark.billing.models import (
    BillingEmailState,
    InvoiceState,
    PaymentFailure,
    PaymentKind,
    PaymentMethod,
    PaymentState,
)
from tidemark.core.schemas import ApiModel, Cents, Instant, ShortText
from tidemark.rates.schemas import Rate

PositiveCents = Annotated[Cents, Field(ge=1)]
RecordedMethod = Literal[PaymentMethod.CASH, PaymentMethod.CHECK, PaymentMethod.TERMINAL]


class MoneyRequest(ApiModel):
    idempotency_key: UUID
    amount_cents: PositiveCents
    expires_at: Instant | None = Field(
        default=None,
        description="A later arrival is refused, so a client that then finds no record knows the outcome.",
    )


class InvoiceRequest(MoneyRequest):
    email: EmailAddress | None = Field(default=None, description="Without it, the invoice is not emailed.")


class PartialMoneyRequest(MoneyRequest):
    full_amount_cents: PositiveCents | None = Field(
        default=None, description="The due or refundable amount that the user saw. Defaults to `amountCents`."
    )
    note: ShortText = Field(default_factory=str)

    @property
    def confirmed_cents(self) -> int:
        return self.full_amount_cents or self.amount_cents

    @model_validator(mode="after")
    def check_amount(self) -> Self:
        if self.amount_cents > self.confirmed_cents:
            raise ValueError("amountCents must not exceed fullAmountCents")
        return self


class RefundRequest(PartialMoneyRequest):
    pass


class PaymentRequest(PartialMoneyRequest):
    method: PaymentMethod

    @property
    def can_be_partial(self) -> bool:
        return not self.method.uses_gateway

    @model_validator(mode="after")
    def check_partial_amount(self) -> Self:
        if self.amount_cents < self.confirmed_cents and not self.can_be_partial:
            raise ValueError("amountCents must equal fullAmountCents for an invoice or a gateway payment")
        return self


class DepositPaymentRequest(PaymentRequest):
    method: Literal[RecordedMethod, PaymentMethod.LINK]


class OveragePaymentRequest(PaymentRequest):
    method: Literal[RecordedMethod, PaymentMethod.SAVED_CARD]


class InvoicePaymentRequest(PaymentRequest):
    method: RecordedMethod

    @property
    def can_be_partial(self) -> bool:
        return False


class BillingEmailRequest(ApiModel):
    idempotency_key: UUID = Field(default_factory=uuid4)
    email: EmailAddress


class GatewayKeyRequest(ApiModel):
    api_key: Annotated[str, StringConstraints(strip_whitespace=True, max_length=255, pattern=r"^[!-~]+$")]


class GatewaySettingsResponse(ApiModel):
    is_available: bool = Field(description="Whether the server has a gateway address.")
    is_connected: bool = Field(description="Whether the organization has an API key for it.")


class PaymentFields(ApiModel):
    id: UUID
    idempotency_key: UUID
    appointment_id: UUID
    invoice_id: UUID | None
    refunded_payment_id: UUID | None = Field(description="Set on a refund.")
    kind: PaymentKind
    method: PaymentMethod
    amount_cents: int
    state: PaymentState
    failure: PaymentFailure | None
    note: str
    link_url: str | None = Field(description="Set while the link can be paid.")
    card_brand: str | None
    card_last4: str | None
    created_at: datetime
    settled_at: datetime | None


class PaymentResponse(PaymentFields):
    refundable_cents: int


class InvoiceResponse(ApiModel):
    id: UUID
    number: int
    amount_cents: int
    state: InvoiceState
    created_at: datetime


class BillingEmailResponse(ApiModel):
    subject_id: UUID = Field(description="The id of the invoice, or of the link's payment.")
    recipient: str
    state: BillingEmailState


class SavedCardResponse(ApiModel):
    card_brand: str | None
    card_last4: str | None
    consent_recorded_at: datetime


class BillingTotals(ApiModel):
    deposit_paid_cents: int
    deposit_due_cents: int = Field(description="Negative when more than the deposit was paid.")
    overage_status: OverageStatus
    overage_minutes: int
    overage_cents: int | None = Field(description="Null when there are minutes to bill and no rate.")
    overage_paid_cents: int
    invoiced_cents: int = Field(description="The total of the open invoices.")
    balance_cents: int | None = Field(
        description="The overage less its payments and open invoices. Negative is a credit."
    )
    has_unconfirmed_payment: bool


class BillingResponse(BillingTotals):
    read_at: datetime = Field(description="The response includes every record committed before this time.")
    anes_start: datetime | None
    anes_end: datetime | None
    minutes: int | None
    deposit_cents: int
    deposit_covers_min: int
    payer_name: str
    rate: Rate | None
    overage_unit_count: int | None
    has_gateway: bool
    saved_card: SavedCardResponse | None
    payments: list[PaymentResponse] = Field(description="Every attempt, newest first.")
    invoices: list[InvoiceResponse]
    emails: list[BillingEmailResponse]
