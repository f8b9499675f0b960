from dataclasses import dataclass, replace
from enum import StrEnum
from threading import Lock
from uuid import UUID

from tidemark.adapters.payment_gateway import (
    GatewayError,
    GatewayOrder,
    GatewayRejectionError,
    GatewayResult,
    GatewayStatus,
)

PAID_RESULT = GatewayResult(GatewayStatus.SUCCEEDED, card_brand="Visa", card_last4="4242")
SAVED_CARD_ID = "fake-visa-4242"


class FakeOutcome(StrEnum):
    """During either timeout, every request times out: a payment stays unknown until the outcome changes."""

    SUCCEED = "succeed"
    DECLINE = "decline"
    TIMEOUT_BEFORE_CHARGE = "timeoutBeforeCharge"
    TIMEOUT_AFTER_CHARGE = "timeoutAfterCharge"
    REJECT_KEY = "rejectKey"


@dataclass(frozen=True)
class FakeLink:
    api_key: str
    amount_cents: int
    seller_name: str
    consent_text: str | None


class FakePaymentGateway:
    """Each API key has its own outcome. A repeated id moves money again, so that tests notice a repeat."""

    def __init__(self, server_url: str = "") -> None:
        self.server_url = server_url
        self.outcomes_by_api_key: dict[str, FakeOutcome] = {}
        self.links: dict[UUID, FakeLink] = {}
        self.results: dict[UUID, GatewayResult] = {}
        self._transfers: list[tuple[str, int]] = []
        self._link_lock = Lock()

    def list_transfers(self, api_key: str) -> list[int]:
        """Return the cents that each request moved. A refund is negative."""
        return [amount_cents for key, amount_cents in self._transfers if key == api_key]

    def pay_link(self, payment_id: UUID, *, has_consent: bool) -> bool:
        """Act as the payer, and return whether the link accepted the payment."""
        with self._link_lock:
            if not self.is_link_open(payment_id):
                return False
            link = self.links[payment_id]
            token = SAVED_CARD_ID if has_consent and link.consent_text else None
            self.results[payment_id] = replace(PAID_RESULT, consented_card_token=token)
            self._transfers.append((link.api_key, link.amount_cents))
            return True

    def is_link_open(self, payment_id: UUID) -> bool:
        return payment_id in self.links and self.results[payment_id].status is GatewayStatus.AWAITING_PAYER

    def create_payment_link(
        self, api_key: str, order: GatewayOrder, seller_name: str, consent_text: str | None
    ) -> GatewayResult:
        link_url = f"{self.server_url}/dev/gateway/links/{order.payment_id}"
        self.results[order.payment_id] = GatewayResult(GatewayStatus.AWAITING_PAYER, link_url)
        self.links[order.payment_id] = FakeLink(api_key, order.amount_cents, seller_name, consent_text)
        return self.get_payment_status(api_key, order.payment_id)

    def cancel_payment_link(self, api_key: str, payment_id: UUID) -> GatewayResult:
        with self._link_lock:
            if self.get_payment_status(api_key, payment_id).status is GatewayStatus.AWAITING_PAYER:
                self.results[payment_id] = GatewayResult(GatewayStatus.CANCELLED)
        return self.get_payment_status(api_key, payment_id)

    def charge_saved_card(self, api_key: str, order: GatewayOrder, card_token: str) -> GatewayResult:
        return self._transfer_money(api_key, order.payment_id, order.amount_cents)

    def refund_payment(
        self, api_key: str, refund_id: UUID, payment_id: UUID, amount_cents: int
    ) -> GatewayResult:
        return self._transfer_money(api_key, refund_id, -amount_cents)

    def get_payment_status(self, api_key: str, payment_id: UUID) -> GatewayResult:
        outcome = self.outcomes_by_api_key.get(api_key)
        if outcome is FakeOutcome.REJECT_KEY:
            raise GatewayRejectionError(f"The fake gateway has outcome={outcome}")
        if outcome in (FakeOutcome.TIMEOUT_BEFORE_CHARGE, FakeOutcome.TIMEOUT_AFTER_CHARGE):
            raise GatewayError(f"The fake gateway has outcome={outcome}")
        return self.results.get(payment_id, GatewayResult(GatewayStatus.NOT_FOUND))

    def get_refund_status(self, api_key: str, refund_id: UUID) -> GatewayResult:
        return self.get_payment_status(api_key, refund_id)

    def _transfer_money(self, api_key: str, record_id: UUID, amount_cents: int) -> GatewayResult:
        outcome = self.outcomes_by_api_key.get(api_key, FakeOutcome.SUCCEED)
        if outcome is FakeOutcome.DECLINE:
            self.results[record_id] = GatewayResult(GatewayStatus.DECLINED)
        elif outcome in (FakeOutcome.SUCCEED, FakeOutcome.TIMEOUT_AFTER_CHARGE):
            self._transfers.append((api_key, amount_cents))
            self.results[record_id] = PAID_RESULT
        return self.get_payment_status(api_key, record_id)
