"""The card gateway's interface. It receives ids and amounts, and no patient or clinical detail."""

from dataclasses import dataclass, field
from datetime import timedelta
from enum import Enum, auto
from typing import Protocol
from uuid import UUID

LINK_LIFETIME = timedelta(days=30)


class GatewayError(Exception):
    """The gateway gave no usable answer, so the request may have taken effect."""


class GatewayRejectionError(GatewayError):
    """The gateway refused the API key or the request, which had no effect."""


class GatewayStatus(Enum):
    AWAITING_PAYER = auto()
    PROCESSING = auto()
    SUCCEEDED = auto()
    DECLINED = auto()
    CANCELLED = auto()
    EXPIRED = auto()
    NOT_FOUND = auto()


@dataclass(frozen=True)
class GatewayResult:
    status: GatewayStatus
    link_url: str | None = field(default=None, repr=False)
    card_brand: str | None = None
    card_last4: str | None = None
    # Set only when the gateway recorded the payer's consent to later charges.
    consented_card_token: str | None = field(default=None, repr=False)
    # A declined link that still accepts another card.
    can_payer_retry: bool = False


@dataclass(frozen=True)
class GatewayOrder:
    payment_id: UUID
    customer_id: UUID
    amount_cents: int


class PaymentGateway(Protocol):
    """Each method returns the current state of a payment or refund, or raises `GatewayError`."""

    def create_payment_link(
        self, api_key: str, order: GatewayOrder, seller_name: str, consent_text: str | None
    ) -> GatewayResult:
        """With `consent_text`, the link's page asks the payer for permission to save the card."""

    def cancel_payment_link(self, api_key: str, payment_id: UUID) -> GatewayResult:
        """Cancel a payment that awaits its payer. Any other payment keeps its status."""

    def charge_saved_card(self, api_key: str, order: GatewayOrder, card_token: str) -> GatewayResult: ...

    def get_payment_status(self, api_key: str, payment_id: UUID) -> GatewayResult: ...

    def refund_payment(
        self, api_key: str, refund_id: UUID, payment_id: UUID, amount_cents: int
    ) -> GatewayResult: ...

    def get_refund_status(self, api_key: str, refund_id: UUID) -> GatewayResult: ...
